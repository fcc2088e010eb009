import { useQuery } from '@tanstack/react-query';
import { fetchModels } from '../../api/ai';
import { useOnline } from '../../device/network';
import { useUser } from '../../stores/account';
import { Progress, Stack, Text, useT } from '../../ui';

const POLL_MS = 3000;

/** The server fetches them in this order. */
const groupLoading = (status) => ['small', 'nuance', 'large'].find((name) => status?.[name]?.state === 'loading');

function useStatus() {
  const [online, user] = [useOnline(), useUser()];
  const { data } = useQuery({
    queryKey: ['models'],
    queryFn: fetchModels,
    enabled: online && Boolean(user),
    staleTime: POLL_MS,
    retry: false,
    refetchInterval: ({ state }) => Boolean(groupLoading(state.data)) && POLL_MS,
  });
  return online ? data : undefined;
}

/** Whether the server has the models that read for meaning: "loading", "ready", "unavailable", or undefined until known. */
export const useModels = () => useStatus()?.small?.state;

/** How far the server's download of its models has come. At other times it shows nothing. */
export function ModelsBanner() {
  const t = useT();
  const status = useStatus();
  const group = groupLoading(status);
  const percent = status?.[group]?.percent;
  if (percent === undefined || (group !== 'small' && status.small.state !== 'ready')) return null;
  return (
    <Stack gap={6}>
      <Text variant="footnote" tone="secondary">
        {t(`ai.models.${group}`, { percent })}
      </Text>
      <Progress label={t('ai.models.progress')} value={percent / 100} />
    </Stack>
  );
}
