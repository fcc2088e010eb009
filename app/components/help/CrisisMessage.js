import { useEffect, useState } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { Button, Sheet, Stack, Text, useT } from '../../ui';
import { Companion } from '../companion';
import { HelpLines } from './HelpLines';

/** The second half of a double tap on Save must not close the message unread. */
const HOLD_MS = 800;

// Fixed words, with nothing of the entry in them. That they were shown is not stored, logged or sent anywhere.

function Words() {
  const t = useT();
  return (
    <>
      <Stack role="alert" gap={10}>
        <Text>{t('help.crisis.heard')}</Text>
        <Text>{t('help.crisis.tellSomeone')}</Text>
      </Stack>
      <HelpLines />
      <Text bold variant="callout">
        {t('help.emergency')}
      </Text>
    </>
  );
}

/** The message in place, as part of a screen. */
export function CrisisMessage() {
  const t = useT();
  return (
    <Stack>
      <Stack gap={4} style={styles.centre}>
        <Companion pose="listening" size={80} />
        <Text heading center variant="headline">
          {t('help.crisis.title')}
        </Text>
      </Stack>
      <Words />
    </Stack>
  );
}

/** The message over a screen, where it could otherwise be scrolled out of sight. */
export function CrisisSheet({ onClose }) {
  const t = useT();
  const [held, setHeld] = useState(true);
  useEffect(() => {
    Keyboard.dismiss();
    const timeout = setTimeout(() => setHeld(false), HOLD_MS);
    return () => clearTimeout(timeout);
  }, []);

  return (
    <Sheet title={t('help.crisis.title')} onClose={() => held || onClose()}>
      <Stack style={styles.centre}>
        <Companion pose="listening" size={72} />
      </Stack>
      <Words />
      <Button kind="outlined" label={t('common.close')} disabled={held} onPress={onClose} />
    </Sheet>
  );
}

const styles = StyleSheet.create({ centre: { alignItems: 'center' } });
