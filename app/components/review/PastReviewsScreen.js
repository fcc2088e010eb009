import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { reviewIsEmpty } from '#domain/reviews/day.js';
import { useRecords } from '../../stores/records';
import { Empty, List, Row, Screen, Section, useFormat, useT } from '../../ui';
import { MoodFace } from '../mood';
import { PinGate } from '../privacy';

/** The newest first. A day on which only session notes were organized has an empty review, and shows its summary. */
function withPreviews(reviews, summaries) {
  const firstLines = new Map(
    summaries.map(({ data: { sourceId, done, open, tomorrow } }) => [
      sourceId,
      done?.[0] ?? open?.[0] ?? tomorrow?.[0],
    ]),
  );
  return reviews
    .map(({ id, data }) => ({ id, data, preview: data.wentWell?.trim() || data.improve?.trim() || firstLines.get(id) }))
    .filter(({ data, preview }) => preview || !reviewIsEmpty(data))
    .reverse();
}

function PastReviews() {
  const t = useT();
  const format = useFormat();
  const stored = useRecords('review');
  const summaries = useRecords('reviewSummary');
  const reviews = useMemo(() => withPreviews(stored, summaries), [stored, summaries]);

  const row = ({ item: { data, preview } }) => (
    <Section>
      <Row
        title={format.day(data.date)}
        detail={preview ?? t(`mood.levels.${data.mood}`)}
        lines={2}
        right={data.mood && <MoodFace mood={data.mood} size={28} />}
        to={`/review/day?date=${data.date}`}
      />
    </Section>
  );

  return (
    <Screen scroll={false}>
      <List
        data={reviews}
        renderItem={row}
        contentContainerStyle={styles.rows}
        ListEmptyComponent={<Empty icon="moon-outline" title={t('review.none')} message={t('review.noneDetail')} />}
      />
    </Screen>
  );
}

export const PastReviewsScreen = () => (
  <PinGate>
    <PastReviews />
  </PinGate>
);

const styles = StyleSheet.create({ rows: { gap: 8 } });
