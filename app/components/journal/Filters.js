import { reviewId, reviewIsEmpty, reviewWords } from '#domain/reviews/day.js';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useRecord } from '../../stores/records';
import { Button, Empty, GUTTER, Inline, Row, SearchField, Section, Text, useFormat, useT, useToday } from '../../ui';
import { MoodFace } from '../mood';
import { moodWord } from './words';

export function SearchBar({ query, onChange, count }) {
  const t = useT();
  const hint = query.trim() && t('journal.entries', { count });
  return (
    <SearchField
      autoFocus
      label={t('journal.search')}
      hint={hint}
      value={query}
      onChange={onChange}
      style={styles.search}
    />
  );
}

export function NoMatch() {
  const t = useT();
  return (
    <ScrollView style={styles.fill}>
      <Empty icon="search" title={t('journal.noMatch')} message={t('journal.noMatchHint')} />
    </ScrollView>
  );
}

export function DayBar({ day, onClear }) {
  const t = useT();
  const format = useFormat();
  return (
    <Inline spread wrap style={styles.day}>
      <Text bold>{format.day(day)}</Text>
      <Button kind="plain" label={t('journal.allDays')} onPress={onClear} />
    </Inline>
  );
}

/** The data of a day's daily review, if anything is written in it. */
export function useReviewOf(day) {
  const review = useRecord(reviewId(day))?.data;
  return review && !reviewIsEmpty(review) ? review : undefined;
}

/** A daily review gives its day a face in the calendar, so that day's page shows it too. */
export function DayReview({ day }) {
  const t = useT();
  const review = useReviewOf(day);
  if (!review) return null;
  return (
    <View style={styles.review}>
      <Section>
        <Row
          left={review.mood && <MoodFace mood={review.mood} size={32} />}
          title={t('review.title')}
          detail={reviewWords(review).trim() || moodWord(t, review.mood)}
          lines={4}
          to={`/review?date=${day}`}
        />
      </Section>
    </View>
  );
}

/** A day that has no entry. */
export function EmptyDay({ day, onWrite }) {
  const t = useT();
  const today = useToday();
  const review = useReviewOf(day);
  const write = day < today && <Button kind="outlined" label={t('journal.writeAboutDay')} onPress={onWrite} />;
  return (
    <ScrollView style={styles.fill} contentContainerStyle={review && styles.reviewed}>
      {review ? (
        <>
          <DayReview day={day} />
          {write}
        </>
      ) : (
        <Empty icon="moon-outline" title={t('journal.emptyDay')}>
          {write}
        </Empty>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  review: { paddingTop: 12 },
  reviewed: { width: '100%', maxWidth: 680, alignSelf: 'center', paddingHorizontal: GUTTER, gap: 12 },
  search: { paddingHorizontal: GUTTER, paddingVertical: 8 },
  day: { paddingLeft: GUTTER, paddingRight: 8 },
});
