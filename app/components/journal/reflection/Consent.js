import noop from 'lodash/noop.js';
import { serverUrl } from '../../../api/http';
import { accountValue } from '../../../stores/account';
import { Button, Labelled, Sheet, Stack, Text, useT } from '../../../ui';
import { useQuota } from '../../ai';

/** Whether the student has read, on this device, what a reflection sends and where. */
export const consent = accountValue('reflection-consent', false);

export function ConsentSheet({ onAgree, onClose }) {
  const t = useT();
  const engine = useQuota().quota?.engine;
  const server = serverUrl();
  const reader = t(`journal.consent.readers.${engine}`, { defaultValue: t('journal.consent.readers.unknown') });

  function agree() {
    consent.set(true).catch(noop);
    onAgree();
  }

  return (
    <Sheet title={t('journal.consent.title')} onClose={onClose}>
      {['what', 'where', 'after'].map((part) => (
        <Labelled key={part} label={t(`journal.consent.${part}.title`)}>
          <Text variant="callout">{t(`journal.consent.${part}.text`, { server, reader })}</Text>
        </Labelled>
      ))}
      <Stack gap={8}>
        <Button label={t('journal.consent.agree')} onPress={agree} />
        <Button kind="outlined" label={t('journal.consent.decline')} onPress={onClose} />
      </Stack>
    </Sheet>
  );
}
