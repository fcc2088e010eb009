import { placeInDay } from '#domain/sessions/history.js';
import { memo, useCallback } from 'react';
import { StyleSheet } from 'react-native';
import { Grouped, GUTTER, Inline, List, SectionTitle, Text, useFormat } from '../../ui';
import { SessionRow } from './SessionRow';

const Item = memo(function Item({ day, daySeconds, last, ...row }) {
  const format = useFormat();
  return (
    <>
      {day && (
        <Inline spread wrap gap={0} style={styles.heading}>
          <SectionTitle>{format.day(day)}</SectionTitle>
          <Text tabular variant="footnote" tone="secondary" style={styles.total}>
            {format.duration(daySeconds)}
          </Text>
        </Inline>
      )}
      <Grouped first={Boolean(day)} last={last}>
        <SessionRow {...row} />
      </Grouped>
    </>
  );
});

/** Sessions, the newest first, under a heading and a total for each day. */
export function SessionList({ sessions, activeId, onPress, ...props }) {
  const renderItem = useCallback(
    ({ item, index }) => (
      <Item session={item} active={item.id === activeId} onPress={onPress} {...placeInDay(sessions, index)} />
    ),
    [sessions, activeId, onPress],
  );
  return <List data={sessions} renderItem={renderItem} initialNumToRender={8} {...props} />;
}

const styles = StyleSheet.create({
  heading: { marginTop: 20, marginBottom: 6 },
  total: { marginHorizontal: GUTTER },
});
