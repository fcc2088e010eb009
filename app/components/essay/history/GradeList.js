import { searchGrades } from '#domain/essay/progress.js';
import { useDeferredValue, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, Divider, Empty, go, List, RADIUS, SearchField, useColors, useT } from '../../../ui';
import { EDITOR } from '../links';
import { useAttempts } from '../useAttempts';
import { GradeRow } from './GradeRow';

export function GradeList({ activeId, onOpen }) {
  const t = useT();
  const { card } = useColors();
  const { grades, attemptsAt } = useAttempts();
  const [query, setQuery] = useState('');
  const sought = useDeferredValue(query);
  const found = useMemo(() => searchGrades(grades, sought), [grades, sought]);

  const empty = grades.length ? (
    <Empty icon="search" title={t('essay.history.noMatch')} message={t('essay.history.noMatchWhy')} />
  ) : (
    <Empty icon="document-text-outline" title={t('essay.history.empty')} message={t('essay.history.emptyWhy')}>
      <Button label={t('essay.history.write')} onPress={() => go(EDITOR)} />
    </Empty>
  );

  return (
    <List
      data={found}
      keyExtractor={({ id }) => id}
      ListHeaderComponent={
        grades.length ? (
          <SearchField label={t('essay.history.search')} value={query} onChange={setQuery} style={styles.search} />
        ) : null
      }
      ListEmptyComponent={empty}
      renderItem={({ item, index }) => (
        <View
          style={[
            styles.cell,
            { backgroundColor: card },
            index === 0 && styles.first,
            index === found.length - 1 && styles.last,
          ]}
        >
          {index > 0 && <Divider />}
          <GradeRow grade={item} attempts={attemptsAt(item.id)} active={item.id === activeId} onOpen={onOpen} />
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({
  search: { marginBottom: 12 },
  cell: { overflow: 'hidden' },
  first: { borderTopLeftRadius: RADIUS.group, borderTopRightRadius: RADIUS.group },
  last: { borderBottomLeftRadius: RADIUS.group, borderBottomRightRadius: RADIUS.group },
});
