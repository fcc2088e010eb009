import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { useRecords } from '../../../stores/records';
import { Card, Empty, IconButton, List, Row, Section, Stack, Text, useT } from '../../../ui';
import { unstar } from '../actions';
import { SentenceChange } from '../marks';
import { changeWords } from '../result/CorrectionRow';

function Starred({ saved: { id, data } }) {
  const t = useT();
  return (
    <Card style={styles.card}>
      <Stack gap={6} style={styles.words}>
        <SentenceChange {...data} />
        <Text variant="callout" tone="secondary">
          {data.reason}
        </Text>
      </Stack>
      <IconButton
        icon="star"
        tone="warningFill"
        label={`${t('essay.starred.unstar')}: ${changeWords(data, t)}`}
        onPress={() => unstar(id)}
      />
    </Card>
  );
}

export function StarredList() {
  const t = useT();
  const saved = useRecords('savedCorrection');
  const newestFirst = useMemo(() => [...saved].reverse(), [saved]);
  const toCards = (
    <Section>
      <Row icon="albums-outline" title={t('essay.starred.review')} to="/vocabulary" />
    </Section>
  );
  return (
    <List
      data={newestFirst}
      keyExtractor={({ id }) => id}
      ListHeaderComponent={saved.length ? toCards : null}
      ListEmptyComponent={
        <Empty icon="star-outline" title={t('essay.starred.empty')} message={t('essay.starred.emptyWhy')} />
      }
      renderItem={({ item }) => <Starred saved={item} />}
    />
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'flex-start', gap: 4, marginTop: 12, paddingRight: 4 },
  words: { flex: 1 },
});
