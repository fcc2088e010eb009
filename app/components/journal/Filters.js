import { ScrollView, StyleSheet } from 'react-native';
import { Button, Empty, GUTTER, Inline, SearchField, Text, useFormat, useT, useToday } from '../../ui';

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

export function EmptyDay({ day, onWrite }) {
  const t = useT();
  const today = useToday();
  return (
    <ScrollView style={styles.fill}>
      <Empty icon="moon-outline" title={t('journal.emptyDay')}>
        {day < today && <Button kind="outlined" label={t('journal.writeAboutDay')} onPress={onWrite} />}
      </Empty>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  search: { paddingHorizontal: GUTTER, paddingVertical: 8 },
  day: { paddingLeft: GUTTER, paddingRight: 8 },
});
