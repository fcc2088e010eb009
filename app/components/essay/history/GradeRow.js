import { dayOf } from '#domain/dates.js';
import { isSameGrader } from '#domain/essay/attempts.js';
import { StyleSheet } from 'react-native';
import { GUTTER, Icon, Stack, Tap, Text, useColors, useFormat, useLayout, useT } from '../../../ui';
import { ScoreChange } from '../marks';

// Two lines are shown, but a screen reader would read out all that is there.
const TITLE_LENGTH = 140;

export function GradeRow({ grade, attempts, active, onOpen }) {
  const t = useT();
  const format = useFormat();
  const { tint } = useColors();
  const { cramped } = useLayout();
  const { prompt, essay, score, createdAt, previousId } = grade.data;
  const previous = attempts.find(({ id }) => id === previousId);
  const title = [...(prompt?.trim() || essay.trim())].slice(0, TITLE_LENGTH).join('').replace(/\s+/g, ' ');
  const attempt = attempts.length > 1 && t('essay.attempt', { number: attempts.indexOf(grade) + 1 });

  return (
    <Tap
      onPress={() => onOpen(grade.id)}
      aria-current={active}
      style={[styles.row, active && { backgroundColor: tint }]}
    >
      <Stack gap={2} style={styles.words}>
        <Text numberOfLines={cramped ? 3 : 2}>{title}</Text>
        <Text variant="footnote" tone="secondary">
          {[format.day(dayOf(createdAt)), attempt].filter(Boolean).join(' · ')}
        </Text>
      </Stack>
      <Stack gap={0} style={styles.score}>
        <Text tabular variant="title">
          {score}
        </Text>
        {previous && isSameGrader(previous.data, grade.data) && (
          <ScoreChange variant="footnote" change={score - previous.data.score} />
        )}
      </Stack>
      {!cramped && <Icon name="chevron-forward" size={16} tone="secondary" />}
    </Tap>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 10, paddingHorizontal: GUTTER, paddingVertical: 10 },
  words: { flex: 1 },
  score: { alignItems: 'flex-end' },
});
