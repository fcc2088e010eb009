import { StyleSheet } from 'react-native';
import { Inline, Text, useFormat, useT, useToday } from '../../../ui';
import { MoodFace } from '../../mood';
import { moodNumber } from '../words';

/** `count` and `average` are left out over search results, which are not the whole day. */
export function DayHeading({ day, count, average }) {
  const t = useT();
  const format = useFormat();
  // "Today" becomes "Yesterday" at midnight.
  useToday();
  const summary = count > 1 && [
    t('journal.entries', { count }),
    average && t('journal.average', { mood: moodNumber(average) }),
  ];

  return (
    <Inline wrap gap={6} style={styles.heading}>
      <Text heading bold variant="footnote" tone="secondary">
        {format.day(day)}
      </Text>
      {summary && (
        <Text center variant="footnote" tone="secondary">
          {summary.filter(Boolean).join(' · ')}
        </Text>
      )}
      {summary && average && <MoodFace mood={average} size={18} />}
    </Inline>
  );
}

const styles = StyleSheet.create({ heading: { justifyContent: 'center', paddingTop: 14, paddingBottom: 2 } });
