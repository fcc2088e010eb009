import { bandOf, BANDS, TRAITS } from '#domain/essay/grading.js';
import { StyleSheet, View } from 'react-native';
import { Card, Inline, Stack, Text, useColors, useT } from '../../../ui';
import { RadarChart } from '../../../ui/charts';
import { ScoreChange, signed } from '../marks';

const TOP_SCORE = 100;
// Turned by one place, so that the shortest names stand at the radar's sides, where a phone has the least room.
const AXES = [TRAITS.at(-1), ...TRAITS.slice(0, -1)];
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

export function ScoreCard({ grade, previous }) {
  const t = useT();
  const { score, traits } = grade.data;
  const band = bandOf(score);
  const change = previous && score - previous.data.score;
  const axes = AXES.filter((key) => traits?.[key]).map((key) => ({
    label: t(`essay.traits.${key}`),
    value: traits[key].score,
  }));

  return (
    <Card>
      <Inline wrap spread>
        <Text heading tabular variant="large" aria-label={t('essay.scoreOf', { score })} aria-live="polite">
          {score}
          <Text variant="callout" tone="secondary">{` / ${TOP_SCORE}`}</Text>
        </Text>
        <Text variant="title">{t(`essay.bands.${band}.name`)}</Text>
      </Inline>
      <BandScale score={score} />
      <Stack gap={4}>
        {previous && (
          <ScoreChange variant="callout" change={change}>
            {t('essay.sinceLast', { change: signed(change) })}
          </ScoreChange>
        )}
        <Text variant="callout">{t(`essay.bands.${band}.meaning`)}</Text>
      </Stack>
      {axes.length === TRAITS.length && (
        <RadarChart label={t('essay.traitsTitle')} axes={axes} max={TOP_SCORE} legend={false} />
      )}
      <Text variant="footnote" tone="secondary">
        {t('essay.practiceScore')}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({ band: { height: 8, borderRadius: 4, overflow: 'hidden' } });
