import { filterSessions } from '#domain/sessions/history.js';
import { totalSeconds } from '#domain/sessions/range.js';
import { memo, useCallback, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useRecord, useRecords } from '../../stores/records';
import {
  Button,
  Empty,
  go,
  GUTTER,
  IconButton,
  Screen,
  SearchField,
  Stack,
  Text,
  useColors,
  useFormat,
  useLayout,
  useT,
} from '../../ui';
import { useSubjects } from '../subjects';
import { SessionEditor } from './SessionEditor';
import { SessionFilters } from './SessionFilters';
import { SessionList } from './SessionList';
import { useSessionSearch } from './useSessionSearch';

const addSession = () => go('/sessions/new');

function Detail({ id, onDone }) {
  const t = useT();
  const { border } = useColors();
  const session = useRecord(id);
  return (
    <View style={[styles.pane, styles.detail, { borderColor: border }]}>
      {session ? (
        <SessionEditor session={session} onDone={onDone} />
      ) : (
        <Empty icon="reader-outline" title={t('sessions.pickOne')} />
      )}
    </View>
  );
}

const Results = memo(function Results({ sessions, filter, onFilter, onClear, ...list }) {
  const t = useT();
  const format = useFormat();
  const seconds = useMemo(() => totalSeconds(sessions), [sessions]);
  const header = (
    <Stack>
      <SessionFilters filter={filter} onChange={onFilter} />
      <Text role="status" variant="callout" tone="secondary">
        {`${t('sessions.count', { count: sessions.length })} · ${format.duration(seconds)}`}
      </Text>
    </Stack>
  );
  const nothing = (
    <Empty icon="search-outline" title={t('sessions.noMatch')}>
      <Button kind="outlined" label={t('sessions.showAll')} onPress={onClear} />
    </Empty>
  );
  return <SessionList sessions={sessions} ListHeaderComponent={header} ListEmptyComponent={nothing} {...list} />;
});

function History({ all, subjectId }) {
  const t = useT();
  const { wide } = useLayout();
  const subjects = useSubjects();
  const [query, setQuery] = useState('');
  const [filter, setFilter] = useState({ subjectId });
  const [activeId, setActiveId] = useState(null);

  const filtered = useMemo(
    () => filterSessions(all, { ...filter, subject: filter.subjectId && subjects.of(filter.subjectId) }),
    [all, filter, subjects],
  );
  const sessions = useSessionSearch(filtered, query);
  const select = useCallback(({ id }) => setActiveId(id), []);
  const narrow = useCallback((fields) => setFilter((current) => ({ ...current, ...fields })), []);
  const clear = useCallback(() => {
    setQuery('');
    setFilter({});
  }, []);

  return (
    <View style={styles.panes}>
      <View style={styles.pane}>
        <SearchField label={t('sessions.search')} value={query} onChange={setQuery} style={styles.search} />
        <Results
          sessions={sessions}
          filter={filter}
          onFilter={narrow}
          onClear={clear}
          {...(wide && { activeId, onPress: select })}
        />
      </View>
      {wide && <Detail id={activeId} onDone={() => setActiveId(null)} />}
    </View>
  );
}

export function SessionsScreen({ route }) {
  const t = useT();
  const all = useRecords('session');
  const subjectId = route.params?.subject;
  if (all.length) {
    return (
      <Screen
        scroll={false}
        action={<IconButton icon="add" size={26} label={t('sessions.add')} onPress={addSession} />}
      >
        <History key={subjectId} all={all} subjectId={subjectId} />
      </Screen>
    );
  }
  return (
    <Screen refreshes>
      <Empty icon="time-outline" title={t('sessions.none')} message={t('sessions.noneHint')}>
        <Button label={t('sessions.add')} onPress={addSession} />
        <Button kind="plain" label={t('sessions.import')} onPress={() => go('/settings/import')} />
      </Empty>
    </Screen>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row' },
  pane: { flex: 1 },
  detail: { justifyContent: 'center', borderLeftWidth: StyleSheet.hairlineWidth },
  search: { width: '100%', maxWidth: 680, alignSelf: 'center', paddingHorizontal: GUTTER, paddingTop: 12 },
});
