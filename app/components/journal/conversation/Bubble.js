import { entryClock } from '#domain/journal/entries.js';
import { StyleSheet, View } from 'react-native';
import { useRecord } from '../../../stores/records';
import { Inline, Tap, Text, useColors, useFormat, useT } from '../../../ui';
import { MoodFace } from '../../mood';
import { useSubjects } from '../../subjects';
import { useQuestion } from '../reflection/useMemory';
import { feelingWords, moodWord } from '../words';

function AfterSession({ sessionId }) {
  const t = useT();
  const session = useRecord(sessionId);
  const subject = useSubjects().of(session?.data.subjectId).name;
  return (
    <Text variant="footnote" tone="secondary">
      {subject ? t('journal.afterSubject', { subject }) : t('journal.afterSession')}
    </Text>
  );
}

/** What the student wrote. A tap opens what can be done with it. */
export function Bubble({ entry, open, onPress }) {
  const t = useT();
  const format = useFormat();
  const colors = useColors();
  const { text, mood, feelings, replyTo, sessionId } = entry.data;
  const question = useQuestion(replyTo);
  const clock = entryClock(entry);
  // Any day without a change of the clocks will do to put `HH:mm` in the reader's words.
  const time = clock && format.time(`2001-01-15T${clock}`);
  const footer = [feelingWords(t, feelings), time].filter(Boolean).join(' · ');

  return (
    <Tap
      testID="entry"
      aria-expanded={open}
      onPress={onPress}
      style={[styles.bubble, { backgroundColor: colors.tint }]}
    >
      {Boolean(question) && (
        <View style={[styles.quote, { borderColor: colors.primary }]}>
          <Text variant="footnote" tone="secondary">
            {question}
          </Text>
        </View>
      )}
      {sessionId && <AfterSession sessionId={sessionId} />}
      {mood && (
        <Inline gap={6}>
          <MoodFace mood={mood} size={text ? 24 : 32} />
          <Text bold variant={text ? 'callout' : 'body'}>
            {moodWord(t, mood)}
          </Text>
        </Inline>
      )}
      {text ? <Text>{text}</Text> : null}
      {footer ? (
        <Text variant="footnote" tone="secondary" style={styles.footer}>
          {footer}
        </Text>
      ) : null}
    </Tap>
  );
}

const styles = StyleSheet.create({
  bubble: {
    alignSelf: 'flex-end',
    maxWidth: '88%',
    gap: 4,
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: 18,
    borderBottomRightRadius: 5,
  },
  quote: { borderLeftWidth: 2, paddingLeft: 8 },
  footer: { textAlign: 'right' },
});
