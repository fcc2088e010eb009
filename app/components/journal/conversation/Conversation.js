import { averageMood, journalDays } from '#domain/journal/entries.js';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { List } from '../../../ui';
import { DayHeading } from './DayHeading';
import { EntryRow } from './EntryRow';
import { useReveal } from './useReveal';

const keyOf = ({ day }) => day;

/**
 * The journal as a chat that rests on its latest entry. `partial` says that days may lack some of their entries.
 * A row of the upturned list is a whole day, so that a screen reader meets its heading first, then its entries in order.
 */
export function Conversation({ entries, reflectionOf, partial, openId, on, footer, listRef }) {
  const days = useMemo(() => journalDays(entries), [entries]);
  const { frameRef, onScroll, reveal } = useReveal(listRef);

  const draw = ({ item }) => (
    <View>
      <DayHeading
        day={item.day}
        {...(!partial && { count: item.entries.length, average: averageMood(item.entries) })}
      />
      {item.entries.map((entry) => (
        <EntryRow
          key={entry.id}
          entry={entry}
          reflection={reflectionOf.get(entry.id)}
          open={entry.id === openId}
          on={on}
          reveal={reveal}
        />
      ))}
    </View>
  );

  return (
    <View ref={frameRef} collapsable={false} style={styles.list}>
      <List
        inverted
        ref={listRef}
        data={days}
        keyExtractor={keyOf}
        renderItem={draw}
        initialNumToRender={5}
        maxToRenderPerBatch={2}
        ListHeaderComponent={footer}
        refreshControl={undefined}
        keyboardDismissMode="interactive"
        onScroll={onScroll}
        style={styles.list}
        contentContainerStyle={styles.content}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  content: { paddingTop: 10, paddingBottom: 8 },
});
