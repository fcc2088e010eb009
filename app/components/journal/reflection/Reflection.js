import { feelingsToTap } from '#domain/journal/heardFeelings.js';
import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, Icon, IconButton, Inline, Stack, Tap, Text, useColors, useT } from '../../../ui';
import { AiFootnote } from '../../ai';
import { Companion, useCompanionName } from '../../companion';
import { removeWithUndo } from '../removing';
import { Feelings } from './Feelings';
import { Recall } from './Recall';
import { ReportButton } from './ReportButton';
import { Decision, Hands, Worries } from './Sorted';
import { Speech, SPEECH } from './Speech';
import { Step } from './Step';
import { useQuestion } from './useMemory';

function Outdated() {
  const t = useT();
  return (
    <Text bold variant="footnote" tone="warning">
      {t('journal.reflection.outdated')}
    </Text>
  );
}

function Sender({ reflection }) {
  const t = useT();
  const name = useCompanionName();
  return (
    <Inline gap={0}>
      <Companion pose="listening" size={40} />
      <Text heading variant="headline" style={styles.name}>
        {name}
      </Text>
      <ReportButton reflection={reflection} />
      <IconButton
        icon="trash-outline"
        size={20}
        tone="secondary"
        label={t('journal.reflection.delete')}
        onPress={() => removeWithUndo(reflection.id, t('journal.reflection.deleted'))}
      />
    </Inline>
  );
}

/** The companion's reply, as a few messages. `onShown` gets its view's ref once it has a place, and `children` end it. */
export function Reflection({ entry, reflection, outdated, onAnswer, onShown, children }) {
  const t = useT();
  const view = useRef(null);
  const isShown = useRef(false);
  const question = useQuestion(reflection.id);
  const {
    summary,
    recalls = [],
    worries = [],
    decision,
    inHands,
    outOfHands,
    free,
    language,
    engine,
  } = reflection.data;
  const toTap = feelingsToTap(entry.data, reflection.data);

  function placed() {
    if (!isShown.current) onShown(view);
    isShown.current = true;
  }

  return (
    <View ref={view} testID="reflection" onLayout={placed} style={styles.reply}>
      <Sender reflection={reflection} />
      {outdated && <Outdated />}
      <Speech>
        <Text>{summary}</Text>
      </Speech>
      {recalls.map((recall, place) => (
        <Recall key={place} recall={recall} language={language} />
      ))}
      {worries.length > 0 && <Worries reflection={reflection} />}
      {decision && <Decision decision={decision} />}
      {question && (
        <Speech style={styles.question}>
          <Text>{question}</Text>
          <Button
            kind="plain"
            icon="arrow-undo-outline"
            label={t('journal.reflection.answer')}
            onPress={onAnswer}
            style={styles.answer}
          />
        </Speech>
      )}
      <Step reflection={reflection} />
      {children}
      {toTap.length > 0 && <Feelings reflection={reflection} feelings={toTap} mood={entry.data.mood} />}
      <Hands inHands={inHands} outOfHands={outOfHands} />
      <Stack gap={4} style={styles.notes}>
        {free && (
          <Text bold variant="footnote" tone="good">
            {t('journal.reflection.free')}
          </Text>
        )}
        <AiFootnote engine={engine} />
      </Stack>
    </View>
  );
}

/** A reflection folded to its first lines. */
export function ReflectionPreview({ reflection, outdated, onPress }) {
  const t = useT();
  const { card } = useColors();
  const { summary } = reflection.data;
  return (
    <Tap
      label={t('journal.reflection.openMessage', { summary })}
      onPress={onPress}
      style={[SPEECH, styles.preview, { backgroundColor: card }]}
    >
      <Companion pose="listening" size={40} />
      <Stack gap={2} style={styles.words}>
        {outdated && <Outdated />}
        <Text variant="callout" numberOfLines={2}>
          {summary}
        </Text>
      </Stack>
      <Icon name="chevron-down" size={16} tone="secondary" />
    </Tap>
  );
}

const styles = StyleSheet.create({
  reply: { maxWidth: 560, gap: 4 },
  name: { flex: 1, marginLeft: 8 },
  question: { gap: 0, paddingBottom: 0 },
  answer: { alignSelf: 'flex-start', marginLeft: -9 },
  notes: { paddingHorizontal: 4, paddingVertical: 2 },
  preview: { width: '88%', maxWidth: 560, flexDirection: 'row', alignItems: 'center', gap: 10, padding: 10 },
  words: { flex: 1 },
});
