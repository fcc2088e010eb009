import noop from 'lodash/noop.js';
import { serverUrl } from '../../../api/http';
import { accountValue } from '../../../stores/account';
import { Button, Labelled, Sheet, Stack, Text, useT } from '../../../ui';
import { useQuota } from '../../ai';
import { MemorySwitch } from '../../companion';

/** Whether the student has read, on this device, what a reflection sends, where, and what its memory reads. */
export const consent = accountValue('reflection-memory-consent', false);

export function ConsentSheet({ onAgree, onClose }) {
  const t = useT();
  const engine = useQuota().quota?.engine;
  const server = serverUrl();
  const reader = t(`journal.consent.readers.${engine}`, { defaultValue: t('journal.consent.readers.unknown') });

  function agree() {
    consent.set(true).catch(noop);
    onAgree();
  }

  const part = (name) => (
    <Labelled label={t(`journal.consent.${name}.title`)}>
      <Text variant="callout">{t(`journal.consent.${name}.text`, { server, reader })}</Text>
    </Labelled>
  );

  return (
    <Sheet title={t('journal.consent.title')} onClose={onClose}>
      {part('what')}
      {part('where')}
      <MemorySwitch />
      {part('after')}
      <Stack gap={8}>
        <Button label={t('journal.consent.agree')} onPress={agree} />
        <Button kind="outlined" label={t('journal.consent.decline')} onPress={onClose} />
      </Stack>
    </Sheet>
  );
}
