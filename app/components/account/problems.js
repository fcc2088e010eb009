import { useQuery } from '@tanstack/react-query';
import { errorCode, serverUrl } from '../../api/http';
import { PasskeyError } from '../../api/passkeys';
import { obstacleTo } from '../../device/server';
import { Button, Loading, Notice, translate, useT } from '../../ui';

function codeOf(error) {
  if (error instanceof PasskeyError) return 'passkey_failed';
  const code = errorCode(error);
  return (code === 'offline' && obstacleTo(serverUrl())) || code;
}

/** Why a call about the account failed, in the student's language. */
export function describeProblem(error) {
  const code = codeOf(error);
  const count = Math.ceil((error.response?.data?.error?.retryAfter ?? 60) / 60);
  const defaultValue = translate('account.problems.unknown');
  return translate(`account.problems.${code}`, { defaultValue, ...(code === 'rate_limited' && { count }) });
}

/** A query that is made even offline, so that its screen shows why it failed and does not wait for ever. */
export const useFetched = (name, queryFn) =>
  useQuery({ queryKey: [name], queryFn, networkMode: 'always', retry: false });

/** The wait for a `useFetched`, or why it failed. */
export function FetchState({ query: { isPending, error, refetch } }) {
  const t = useT();
  if (isPending) return <Loading />;
  return (
    error && (
      <Notice tone="error" message={describeProblem(error)}>
        <Button kind="outlined" label={t('common.tryAgain')} onPress={() => refetch()} />
      </Notice>
    )
  );
}
