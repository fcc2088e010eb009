import { isSameGrader } from '#domain/essay/attempts.js';
import { bandOf, BANDS } from '#domain/essay/grading.js';
import { StyleSheet, View } from 'react-native';
import { GUTTER, Inline, Section, Stack, Text, useColors, useT } from '../../../ui';
import { ScoreChange, signed } from '../marks';
import { PromptGuide } from './PromptGuide';

const TOP_SCORE = 100;
const SPANS = BANDS.map(({ from }, index) => ({ from, width: (BANDS[index - 1]?.from ?? TOP_SCORE) - from })).reverse();

/** The five bands, each as wide as its scores, filled as far as this one. */
function BandScale({ score }) {
  const { pressed, primaryFill } = useColors();
  return (
    <Inline aria-hidden gap={3}>
      {SPANS.map(({ from, width }) => (
        <View key={from} style={[styles.band, { flex: width, backgroundColor: pressed }]}>
          <View
            style={{ flex: 1, width: `${Math.max(0, (score - from) / width) * 100}%`, backgroundColor: primaryFill }}
          />
        </View>
      ))}
    </Inline>
  );
}

function SinceLast({ grade, previous }) {
  const t = useT();
  const change = grade.data.score - previous.data.score;
  return isSameGrader(previous.data, grade.data) ? (
    <ScoreChange variant="callout" change={change}>
      {t('essay.sinceLast', { change: signed(change) })}
    </ScoreChange>
  ) : (
    <Text variant="callout" tone="secondary">
      {t('essay.otherGrader')}
    </Text>
  );
}

/** What a result opens with: the score, the level, and the one step that would help most. */
export function ScoreCard({ grade, previous }) {
  const t = useT();
  const { score, cefr, nextSteps: [nextStep] = [], checklist, sampleAnswer } = grade.data;

  return (
    <Section>
      <Stack gap={8} style={styles.part}>
        <Inline wrap spread>
          <Text heading tabular variant="large" aria-label={t('essay.scoreOf', { score })} aria-live="polite">
            {score}
            <Text variant="callout" tone="secondary">{` / ${TOP_SCORE}`}</Text>
          </Text>
          <Text variant="title">{t(`essay.bands.${bandOf(score)}.name`)}</Text>
        </Inline>
        <BandScale score={score} />
        <Stack gap={2}>
          {previous && <SinceLast grade={grade} previous={previous} />}
          {cefr && (
            <Text variant="callout">{t(cefr.from === cefr.to ? 'essay.cefr.level' : 'essay.cefr.range', cefr)}</Text>
          )}
          <Text variant="footnote" tone="secondary">
            {t(cefr ? 'essay.cefr.rough' : 'essay.practiceScore')}
          </Text>
        </Stack>
      </Stack>
      {nextStep ? (
        <Stack gap={2} style={styles.part}>
          <Text heading bold variant="footnote" tone="secondary">
            {t('essay.nextStep')}
          </Text>
          <Text>{nextStep}</Text>
        </Stack>
      ) : null}
      {Boolean(checklist?.length || sampleAnswer) && <PromptGuide grade={grade} />}
    </Section>
  );
}

const styles = StyleSheet.create({
  part: { paddingHorizontal: GUTTER, paddingVertical: 12 },
  band: { height: 8, borderRadius: 4, overflow: 'hidden' },
});
