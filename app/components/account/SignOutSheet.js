import { useState } from 'react';
import { Platform } from 'react-native';
import { hasUnsavedWork } from '../../api/keptRecords';
import { signOut } from '../../api/signOut';
import { useSyncStatus } from '../../api/sync';
import { useAccountKey } from '../../stores/account';
import { Button, Section, Sheet, Stack, SwitchRow, Text, trySaving, useT } from '../../ui';
import { describeUnsent } from './KeptAccounts';

/** A browser is often shared, so there the records go by default, as long as that loses nothing. */
export function SignOutSheet({ onClose }) {
  const t = useT();
  const unsent = useSyncStatus(({ waiting, rejected }) => waiting + rejected);
  const unsaved = hasUnsavedWork(useAccountKey());
  const [chosen, setChosen] = useState(null);
  const isAllSent = unsent === 0 && !unsaved;
  const removeRecords = chosen ?? (Platform.OS === 'web' && isAllSent);
  const loses = removeRecords && !isAllSent;

  return (
    <Sheet title={t('account.signOut.question')} onClose={onClose}>
      <Text center variant="callout" tone="secondary">
        {describeUnsent(unsent, unsaved)}
      </Text>
      <Section>
        <SwitchRow
          title={t('account.signOut.remove')}
          detail={t(`account.signOut.${loses ? 'loses' : removeRecords ? 'comeBack' : 'stay'}`)}
          value={removeRecords}
          onChange={setChosen}
        />
      </Section>
      <Stack gap={8}>
        <Button
          label={t('account.signOut.action')}
          destructive={loses}
          onPress={() => trySaving(() => signOut({ removeRecords }))}
        />
        <Button kind="outlined" label={t('common.cancel')} onPress={onClose} />
      </Stack>
    </Sheet>
  );
}
