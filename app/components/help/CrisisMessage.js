import { StyleSheet } from 'react-native';
import { Button, Sheet, Stack, Text, useT } from '../../ui';
import { Companion } from '../companion';
import { HelpLines } from './HelpLines';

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
  return (
    <Sheet title={t('help.crisis.title')} onClose={onClose}>
      <Stack style={styles.centre}>
        <Companion pose="listening" size={72} />
      </Stack>
      <Words />
      <Button kind="outlined" label={t('common.close')} onPress={onClose} />
    </Sheet>
  );
}

const styles = StyleSheet.create({ centre: { alignItems: 'center' } });
