import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useDeviceValue } from '../../stores/deviceValues';
import {
  lockJournal,
  pinOpensByBiometrics,
  unlockJournal,
  unlockJournalByBiometrics,
  useJournalLocked,
  useSealedPin,
} from '../../stores/pin';
import { Button, go, IconButton, Screen, Stack, useT } from '../../ui';
import { ForgotPin } from './ForgotPin';
import { PinPrompt } from './PinPrompt';

function Unlock() {
  const t = useT();
  const [forgot, setForgot] = useState(false);
  const byBiometrics = useDeviceValue(pinOpensByBiometrics);
  // It waits for a tap: asked at once, Face ID would undo "Lock now" before the phone had changed hands.
  const askSystem = () =>
    unlockJournalByBiometrics({ prompt: t('privacy.biometrics.prompt'), cancel: t('common.cancel') });

  return (
    <Screen>
      <Button
        kind="plain"
        icon="help-buoy-outline"
        label={t('help.title')}
        onPress={() => go('/help')}
        style={styles.help}
      />
      <Stack style={styles.centre}>
        <PinPrompt
          title={t('privacy.locked')}
          message={t('privacy.enter')}
          sealed={useSealedPin()}
          onTry={unlockJournal}
          onBiometrics={byBiometrics ? askSystem : undefined}
        />
        <Button kind="plain" label={t('privacy.forgot.link')} onPress={() => setForgot(true)} />
      </Stack>
      {forgot && <ForgotPin onClose={() => setForgot(false)} />}
    </Screen>
  );
}

/** Goes around a Screen. While the journal is locked, that is not mounted and the keypad stands in its place. */
export const PinGate = ({ children }) => (useJournalLocked() ? <Unlock /> : children);

const styles = StyleSheet.create({
  centre: { flexGrow: 1, justifyContent: 'center' },
  help: { alignSelf: 'flex-end', marginTop: -16, marginBottom: -20, marginRight: -8 },
});

/** For handing the phone over without leaving the app. It is there only when a PIN is set. */
export function LockButton() {
  const t = useT();
  return useSealedPin() && <IconButton icon="lock-closed-outline" label={t('privacy.lockNow')} onPress={lockJournal} />;
}
