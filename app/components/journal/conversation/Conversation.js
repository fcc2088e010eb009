import { averageMood, journalDays } from '#domain/journal/entries.js';
import { latestReflections } from '#domain/journal/thread.js';
import noop from 'lodash/noop.js';
import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { useRecords } from '../../../stores/records';
import { List } from '../../../ui';
import { DayHeading } from './DayHeading';
import { EntryRow } from './EntryRow';
import { useReveal } from './useReveal';

/** From the foot of the screen upwards: each day's entries, the latest first, and then its heading. */
const rowsOf = (entries) => journalDays(entries).flatMap((day) => [...[...day.entries].reverse(), day]);

const keyOf = (row) => row.id ?? row.day;

/** The journal as a chat that rests on its latest entry. `partial` says that days may lack some of their entries. */
export function Conversation({ entries, partial, openId, on, footer, listRef }) {
  const reflections = useRecords('reflection');
  const reflectionOf = useMemo(() => latestReflections(reflections), [reflections]);
  const rows = useMemo(() => rowsOf(entries), [entries]);

  const placeReflection = useReveal({ listRef, rows, openId, reflectionId: reflectionOf.get(openId)?.id });

  const draw = ({ item }) =>
    item.day ? (
      <DayHeading
        day={item.day}
        {...(!partial && { count: item.entries.length, average: averageMood(item.entries) })}
      />
    ) : (
      <EntryRow
        entry={item}
        reflection={reflectionOf.get(item.id)}
        open={item.id === openId}
        on={on}
        onReflectionLayout={placeReflection}
      />
    );

  return (
    <List
      inverted
      ref={listRef}
      data={rows}
      keyExtractor={keyOf}
      renderItem={draw}
      ListHeaderComponent={footer}
      refreshControl={undefined}
      keyboardDismissMode="interactive"
      onScrollToIndexFailed={noop}
      style={styles.list}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  content: { paddingTop: 10, paddingBottom: 8 },
});
