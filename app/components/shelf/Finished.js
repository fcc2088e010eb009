import { totalSeconds } from '#domain/sessions/range.js';
import { StyleSheet } from 'react-native';
import { Card, Inline, Stack, Text, useFormat, useT } from '../../ui';
import { coverOf } from '../books';
import { Companion, useCompanionName } from '../companion';

/** The companion's few words on a book that has just been finished. */
export function Finished({ book }) {
  const t = useT();
  const format = useFormat();
  const name = useCompanionName();
  const { title, sessions } = book;
  const time = format.duration(totalSeconds(sessions));
  return (
    <Card tinted role="status" style={styles.card}>
      <Inline gap={4} style={styles.pictures}>
        <Companion pose="glad" size={96} />
        {coverOf(book, 44)}
      </Inline>
      <Stack gap={4}>
        <Text center heading variant="headline">
          {t('books.finished.title', { title })}
        </Text>
        <Text center variant="callout">
          {t(sessions.length ? 'books.finished.together' : 'books.finished.glad', { name, time })}
        </Text>
      </Stack>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { alignItems: 'center' }, pictures: { alignItems: 'flex-end' } });
