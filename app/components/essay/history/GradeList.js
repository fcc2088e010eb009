import { searchGrades } from '#domain/essay/progress.js';
import { useDeferredValue, useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Button, Empty, go, Grouped, List, SearchField, useT } from '../../../ui';
import { EDITOR } from '../links';
import { useAttempts } from '../useAttempts';
import { GradeRow } from './GradeRow';

export function GradeList({ activeId, onOpen }) {
  const t = useT();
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
        <Grouped first={index === 0} last={index === found.length - 1}>
          <GradeRow grade={item} attempts={attemptsAt(item.id)} active={item.id === activeId} onOpen={onOpen} />
        </Grouped>
      )}
    />
  );
}

const styles = StyleSheet.create({ search: { marginBottom: 12 } });
