import { lengthOf, positionOf, shareRead } from '#domain/books/progress.js';
import { StyleSheet } from 'react-native';
import { Progress, Stack, Text, useT } from '../../ui';

/** Where the reader is in a book, in words: "Page 310 of 880". */
export function usePlace(book) {
  const t = useT();
  const [page, length] = [positionOf(book), lengthOf(book)];
  if (!page)
    return book.length && book.unit !== 'percent' ? t(`books.units.${book.unit}.count`, { count: length }) : '';
  return t(`books.units.${book.unit}.${length ? 'atOf' : 'at'}`, { page, length });
}

/** A book's bar, if it has a length, and its place. */
export function BookProgress({ book, variant = 'footnote' }) {
  const place = usePlace(book);
  const share = shareRead(book);
  if (share === null && !place) return null;
  return (
    <Stack gap={4} style={styles.progress}>
      {share !== null && <Progress label={book.title} value={share} />}
      {place ? (
        <Text tabular variant={variant} tone="secondary">
          {place}
        </Text>
      ) : null}
    </Stack>
  );
}

const styles = StyleSheet.create({ progress: { marginTop: 4 } });
