import { pinWait } from '#domain/journal/pin.js';
import { useEffect, useReducer, useState } from 'react';
import { StyleSheet } from 'react-native';
import { haptics } from '../../device/haptics';
import { unlockJournal, useJournalLocked, useSealedPin } from '../../stores/pin';
import { Button, go, Screen, Stack, useT } from '../../ui';
import { ForgotPin } from './ForgotPin';
import { PinPad } from './PinPad';

function Unlock() {
  const t = useT();
  const [wrong, setWrong] = useState(false);
  const [forgot, setForgot] = useState(false);
  const [, redraw] = useReducer((ticks) => ticks + 1, 0);
  const wait = pinWait(useSealedPin(), Date.now());
  const waiting = wait > 0;

  useEffect(() => {
    if (!waiting) return;
    const interval = setInterval(redraw, 1000);
    return () => clearInterval(interval);
  }, [waiting]);

  function enter(pin) {
    if (unlockJournal(pin)) return;
    haptics.error();
    setWrong(true);
  }

  const problem = waiting ? t('privacy.wait', { count: Math.ceil(wait / 60_000) }) : wrong ? t('privacy.wrong') : null;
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
        <PinPad
          title={t('privacy.locked')}
          message={t('privacy.enter')}
          problem={problem}
          disabled={waiting}
          onEnter={enter}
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
