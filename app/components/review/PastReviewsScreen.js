import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { useRecords } from '../../stores/records';
import { Empty, List, Row, Screen, Section, useFormat, useT } from '../../ui';
import { MoodFace } from '../mood';
import { PinGate } from '../privacy';

function PastReviews() {
  const t = useT();
  const format = useFormat();
  const stored = useRecords('review');
  const reviews = useMemo(() => [...stored].reverse(), [stored]);

  const row = ({ item: { data } }) => (
    <Section>
      <Row
        title={format.day(data.date)}
        detail={data.wentWell || data.improve || (data.mood && t(`mood.levels.${data.mood}`))}
        lines={2}
        right={data.mood && <MoodFace mood={data.mood} size={28} />}
        to={`/review?date=${data.date}`}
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
