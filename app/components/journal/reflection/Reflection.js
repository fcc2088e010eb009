import { StyleSheet } from 'react-native';
import { Button, Card, Icon, IconButton, Inline, Labelled, Stack, Tap, Text, useColors, useT } from '../../../ui';
import { AiFootnote } from '../../ai';
import { Companion, useCompanionName } from '../../companion';
import { removeWithUndo } from '../removing';
import { feelingWords } from '../words';
import { ReportButton } from './ReportButton';
import { Step } from './Step';

function Points({ label, icon, tone, points = [] }) {
  if (!points.length) return null;
  return (
    <Labelled label={label}>
      {points.map((point, index) => (
        <Inline key={index} style={styles.point}>
          <Icon name={icon} size={18} tone={tone} style={styles.bullet} />
          <Text>{point}</Text>
        </Inline>
      ))}
    </Labelled>
  );
}

function Outdated() {
  const t = useT();
  return (
    <Text bold variant="footnote" tone="warning">
      {t('journal.reflection.outdated')}
    </Text>
  );
}

export function Reflection({ reflection, outdated, onAnswer, onLayout }) {
  const t = useT();
  const name = useCompanionName();
  const { summary, feelings, inHands, outOfHands, question, engine } = reflection.data;
  const say = (key) => t(`journal.reflection.${key}`);

  return (
    <Card testID="reflection" onLayout={onLayout} style={[styles.reply, styles.whole]}>
      <Inline gap={0} style={styles.top}>
        <Companion pose="listening" size={40} />
        <Text heading variant="headline" style={styles.name}>
          {name}
        </Text>
        <ReportButton reflection={reflection} />
        <IconButton
          icon="trash-outline"
          size={20}
          tone="secondary"
          label={say('delete')}
          onPress={() => removeWithUndo(reflection.id, say('deleted'))}
        />
      </Inline>
      {outdated && <Outdated />}
      <Labelled label={say('heard')}>
        <Text>{summary}</Text>
      </Labelled>
      {feelings?.length > 0 && (
        <Labelled label={say('feelings')}>
          <Text>{feelingWords(t, feelings)}</Text>
        </Labelled>
      )}
      <Points label={say('inHands')} icon="hand-left-outline" tone="good" points={inHands} />
      <Points label={say('outOfHands')} icon="cloud-outline" tone="secondary" points={outOfHands} />
      <Labelled label={say('question')}>
        <Text bold>{question}</Text>
        <Button kind="outlined" icon="return-down-forward" label={say('answer')} onPress={onAnswer} />
      </Labelled>
      <Labelled label={say('step')}>
        <Step reflection={reflection} />
      </Labelled>
      <AiFootnote engine={engine} />
    </Card>
  );
}

/** A reflection folded to its step. */
export function ReflectionPreview({ reflection, outdated, onPress }) {
  const t = useT();
  const { card } = useColors();
  return (
    <Tap
      label={t('journal.reflection.open', { step: reflection.data.step })}
      onPress={onPress}
      style={[styles.reply, styles.preview, { backgroundColor: card }]}
    >
      <Companion pose="listening" size={40} />
      <Stack gap={2} style={styles.words}>
        {outdated && <Outdated />}
        <Text variant="callout" tone="secondary" numberOfLines={2}>
          {reflection.data.step}
        </Text>
      </Stack>
      <Icon name="chevron-down" size={16} tone="secondary" />
    </Tap>
  );
}

const styles = StyleSheet.create({
  reply: { borderRadius: 18, borderTopLeftRadius: 5 },
  whole: { maxWidth: 560, gap: 16 },
  preview: { width: '88%', maxWidth: 560, flexDirection: 'row', alignItems: 'center', gap: 10, padding: 10 },
  top: { margin: -8, marginLeft: -2 },
  name: { flex: 1, marginLeft: 8 },
  words: { flex: 1 },
  point: { alignItems: 'flex-start' },
  bullet: { marginTop: 2 },
});
