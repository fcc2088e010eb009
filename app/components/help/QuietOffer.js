import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Button, Icon, Sheet, Stack, Tap, Text, TOUCH, useT } from '../../ui';
import { HelpLines } from './HelpLines';

/** One line for an unclear sign. It claims nothing about the student, and opens the same lines as the crisis message. */
export function QuietOffer({ style }) {
  const t = useT();
  const [open, setOpen] = useState(false);
  const close = () => setOpen(false);
  return (
    <Stack role="status" style={style}>
      <Tap label={`${t('help.quiet.line')} ${t('help.quiet.open')}`} onPress={() => setOpen(true)} style={styles.line}>
        <Icon name="heart-outline" size={18} tone="primary" />
        <Stack gap={2} style={styles.words}>
          <Text variant="callout" tone="secondary">
            {t('help.quiet.line')}
          </Text>
          <Text variant="callout" tone="primary">
            {t('help.quiet.open')}
          </Text>
        </Stack>
      </Tap>
      {open && (
        <Sheet
          title={t('help.title')}
          onClose={close}
          footer={<Button kind="outlined" label={t('common.close')} onPress={close} />}
        >
          <Text>{t('help.intro')}</Text>
          <HelpLines t={t} />
          <Text bold variant="callout">
            {t('help.emergency')}
          </Text>
        </Sheet>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  line: { minHeight: TOUCH, flexDirection: 'row', alignItems: 'center', gap: 10, padding: 8 },
  words: { flex: 1 },
});
