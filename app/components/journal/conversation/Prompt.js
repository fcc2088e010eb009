import { ofTheDay } from '#domain/journal/greeting.js';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Card, IconButton, Inline, Stack, Text, useLayout, useT, useToday } from '../../../ui';
import { LiveCompanion, useCompanionName, useCompanionReply } from '../../companion';

/** A gentle question for a blank page. It answers a `mood` just tapped, and `first` adds what the journal is. */
export function Prompt({ first, mood }) {
  const t = useT();
  const name = useCompanionName();
  const { cramped } = useLayout();
  const [skipped, setSkipped] = useState(0);
  const { reply, next, clear } = useCompanionReply();
  const keys = Object.keys(t('journal.prompts'));
  const key = keys[(keys.indexOf(ofTheDay(keys, useToday())) + skipped) % keys.length];

  function skip() {
    clear();
    setSkipped(skipped + 1);
  }

  return (
    <Stack gap={16} style={styles.prompt}>
      {first && (
        <Stack gap={6} style={styles.welcome}>
          <LiveCompanion pose={reply?.pose ?? 'listening'} size={150} onPress={next} />
          <Text center variant="title">
            {t('journal.welcome.title', { name })}
          </Text>
          <Text center variant="callout" tone="secondary">
            {t('journal.welcome.message')}
          </Text>
        </Stack>
      )}
      <Inline style={styles.line}>
        {!first && !cramped && (
          <LiveCompanion pose={reply?.pose ?? (mood > 3 ? 'glad' : 'listening')} size={64} onPress={next} />
        )}
        <Card style={styles.speech}>
          <Text aria-live="polite" style={styles.words}>
            {reply?.line ?? t(mood && !skipped ? `journal.afterMood.${mood}` : `journal.prompts.${key}`)}
          </Text>
          <IconButton icon="shuffle" size={20} label={t('journal.anotherPrompt')} onPress={skip} />
        </Card>
      </Inline>
    </Stack>
  );
}

const styles = StyleSheet.create({
  prompt: { paddingTop: 16 },
  welcome: { alignItems: 'center', paddingBottom: 24 },
  line: { alignItems: 'flex-end' },
  speech: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 0,
    paddingVertical: 10,
    paddingRight: 4,
    borderRadius: 18,
    borderBottomLeftRadius: 5,
  },
  words: { flex: 1 },
});
