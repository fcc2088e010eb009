import { usePreventRemove } from '@react-navigation/native';
import { Platform, StyleSheet } from 'react-native';
import { copyText } from '../../device/clipboard';
import { shareFile } from '../../device/files';
import { Button, ButtonRow, confirm, Screen, Section, Text, toast, trySaving, useT } from '../../ui';

/** A whole screen, as this is the one time that the codes can be shown. Back asks first, and then is `onDone` too. */
export function RecoveryCodes({ codes, email, onDone }) {
  const t = useT();
  const text = [t('account.codes.fileTitle', { email }), '', ...codes, ''].join('\n');
  const copy = async () => toast(t((await copyText(text)) ? 'account.codes.copied' : 'account.codes.notCopied'));
  const save = () =>
    trySaving(() => shareFile({ name: 'reading-timer-recovery-codes.txt', mimeType: 'text/plain', text }));

  usePreventRemove(true, async () => {
    const saved = await confirm({
      title: t('account.codes.leaveTitle'),
      message: t('account.codes.leaveMessage'),
      action: t('account.codes.done'),
      cancel: t('account.codes.stay'),
    });
    if (saved) await onDone();
  });

  return (
    <Screen title={t('account.codes.title')} footer={<Button label={t('account.codes.done')} onPress={onDone} />}>
      <Text>{t('account.codes.intro')}</Text>
      <Section>
        {codes.map((code) => (
          <Text key={code} center selectable style={styles.code}>
            {code}
          </Text>
        ))}
      </Section>
      <ButtonRow>
        <Button kind="outlined" icon="copy-outline" label={t('account.codes.copy')} onPress={copy} />
        <Button kind="outlined" icon="download-outline" label={t('account.codes.save')} onPress={save} />
      </ButtonRow>
    </Screen>
  );
}

const styles = StyleSheet.create({
  code: { padding: 8, fontFamily: Platform.select({ ios: 'Menlo', default: 'monospace' }) },
});
