import { LANGUAGES } from '#domain/languages.js';
import { useEffect, useState } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { useLanguage } from '../../stores/language';
import { Button, ButtonRow, Sheet, Stack, Text, translator, useLayout } from '../../ui';
import { Companion } from '../companion';
import { sayOk } from './concern';
import { HelpLines } from './HelpLines';

const after = (language) => LANGUAGES[(LANGUAGES.indexOf(language) + 1) % LANGUAGES.length];

/** Undefined where the script does not tell, as with kanji alone. */
function languageOf(text) {
  if (/[ぁ-ヶ]/.test(text)) return 'ja';
  return /[a-z] [a-z]/i.test(text) ? 'en' : undefined;
}

/**
 * Fixed words, with nothing of the student's `text` in them but its language, which may not be the app's. That they
 * were shown is not stored, logged or sent anywhere. "I'm OK" lets the student go on with that text, and calls `onOk`.
 */
export function CrisisSheet({ text, onClose, onOk = onClose }) {
  const appLanguage = useLanguage();
  const [language, setLanguage] = useState(languageOf(text) ?? appLanguage);
  const t = translator(language);
  // With large text, the words and the help lines need the room.
  const { cramped } = useLayout();
  const kind = cramped ? 'plain' : 'outlined';
  useEffect(() => void Keyboard.dismiss(), []);

  function goOn() {
    sayOk(text);
    onOk();
  }

  const footer = (
    <Stack lang={language}>
      <ButtonRow inline>
        <Button kind={kind} label={t('help.ok')} onPress={goOn} />
        <Button kind={kind} label={t('common.close')} onPress={onClose} />
      </ButtonRow>
    </Stack>
  );

  return (
    <Sheet title={t('help.crisis.title')} footer={footer} onClose={onClose}>
      <Stack gap={0} style={styles.center}>
        {!cramped && <Companion pose="listening" size={56} />}
        <Button
          kind="plain"
          lang={after(language)}
          label={translator(after(language))('help.crisis.readIn')}
          onPress={() => setLanguage(after(language))}
        />
      </Stack>
      <Stack lang={language} gap={14}>
        <Stack role="alert" gap={10}>
          <Text>{t('help.crisis.heard')}</Text>
          <Text>{t('help.crisis.tellSomeone')}</Text>
        </Stack>
        <HelpLines t={t} />
        <Text bold variant="callout">
          {t('help.emergency')}
        </Text>
      </Stack>
    </Sheet>
  );
}

const styles = StyleSheet.create({ center: { alignItems: 'center' } });
