import { useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { GUTTER, useToday } from '../../../ui';
import { Feelings, Trend } from './Cards';
import { MoodCalendar } from './MoodCalendar';
import { useMoodMonth } from './useMoodMonth';

/** The month beside the journal, on a tablet. */
export function Overview({ selected, onSelect }) {
  const today = useToday();
  const [month, setMonth] = useState(selected ?? today);
  const { feelings, moods, written } = useMoodMonth(month);
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <MoodCalendar
        moods={moods}
        written={written}
        month={month}
        onMonthChange={setMonth}
        selected={selected}
        onSelect={onSelect}
      />
      <Trend month={month} />
      <Feelings feelings={feelings} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({ content: { padding: GUTTER, paddingTop: 0, gap: GUTTER } });
