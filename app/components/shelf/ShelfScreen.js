import { finishedIn } from '#domain/books/progress.js';
import { BOOK_STATES } from '#domain/records/book.js';
import { bookKeyOf } from '#domain/sessions/history.js';
import { hasTerms, searchTerms } from '#domain/text.js';
import orderBy from 'lodash/orderBy.js';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  Button,
  Card,
  Empty,
  go,
  GUTTER,
  IconButton,
  Inline,
  List,
  RADIUS,
  Screen,
  SearchField,
  Segments,
  Stack,
  Tap,
  Text,
  useFormat,
  useLayout,
  useT,
  useToday,
} from '../../ui';
import { BookProgress, coverOf, useShelf } from '../books';

const GAP = 16;
const SPINES_SHOWN = 7;

const addBook = () => go('/books/new');

function ShelvedBook({ book, width, searching }) {
  const t = useT();
  const format = useFormat();
  const { title, author, state, finishedOn } = book;
  const note = searching
    ? t(`books.states.${state}`)
    : state === 'finished' && finishedOn
      ? format.fullDay(finishedOn)
      : author;
  return (
    <Tap
      label={[title, note].filter(Boolean).join(', ')}
      onPress={() => go(`/books/${book.id}`)}
      style={[styles.book, { width }]}
    >
      {coverOf(book, width)}
      <View>
        <Text bold variant="footnote" numberOfLines={2}>
          {title}
        </Text>
        {state === 'reading' ? (
          <BookProgress book={book} />
        ) : note ? (
          <Text variant="footnote" tone="secondary" numberOfLines={2}>
            {note}
          </Text>
        ) : null}
      </View>
    </Tap>
  );
}

function ThisYear({ books, onPress }) {
  const t = useT();
  const year = useToday().slice(0, 4);
  const finished = finishedIn(books, year);
  if (!finished.length) return null;
  const label = t('books.finishedIn', { year, count: finished.length });
  return (
    <Tap label={label} onPress={onPress} style={styles.year}>
      <Card>
        <Inline spread wrap>
          <Text variant="headline">{label}</Text>
          <Inline gap={3}>
            {finished.slice(0, SPINES_SHOWN).map((book) => (
              <View key={book.id} style={[styles.spine, { backgroundColor: book.color }]} />
            ))}
          </Inline>
        </Inline>
      </Card>
    </Tap>
  );
}

/** How many covers share a row, and how wide each is. */
function useGrid() {
  const { width, rail, cramped } = useLayout();
  const room = Math.min(1120, width - (rail ? 120 : 0)) - 2 * GUTTER;
  const columns = Math.max(2, Math.floor((room + GAP) / ((cramped ? 150 : rail ? 130 : 96) + GAP)));
  return { columns, width: Math.floor((room - GAP * (columns - 1)) / columns) };
}

function Shelf({ books }) {
  const t = useT();
  const { columns, width } = useGrid();
  const [state, setState] = useState(() => BOOK_STATES.find((each) => books.some((book) => book.state === each)));
  const [query, setQuery] = useState('');
  const searching = query.trim() !== '';
  const shown = useMemo(() => {
    const terms = searchTerms(query);
    if (terms.length) return books.filter((book) => hasTerms(bookKeyOf(book), terms));
    const inState = books.filter((book) => book.state === state);
    return state === 'finished' ? orderBy(inState, ({ finishedOn }) => finishedOn ?? '', 'desc') : inState;
  }, [books, state, query]);

  const states = BOOK_STATES.map((value) => ({ value, label: t(`books.states.${value}`) }));
  const header = (
    <Stack>
      <SearchField label={t('books.search')} value={query} onChange={setQuery} />
      {!searching && <ThisYear books={books} onPress={() => setState('finished')} />}
      {!searching && <Segments tabs label={t('books.shelf')} options={states} value={state} onChange={setState} />}
    </Stack>
  );
  return (
    <List
      wide
      key={columns}
      data={shown}
      numColumns={columns}
      initialNumToRender={3}
      maxToRenderPerBatch={2}
      columnWrapperStyle={styles.row}
      renderItem={({ item }) => <ShelvedBook book={item} width={width} searching={searching} />}
      ListHeaderComponent={header}
      ListEmptyComponent={
        <Empty icon="library-outline" title={t(searching ? 'books.noMatch' : `books.empty.${state}`)} />
      }
    />
  );
}

export function ShelfScreen() {
  const t = useT();
  const { all } = useShelf();
  if (all.length) {
    return (
      <Screen scroll={false} action={<IconButton icon="add" size={26} label={t('books.new')} onPress={addBook} />}>
        <Shelf books={all} />
      </Screen>
    );
  }
  return (
    <Screen refreshes>
      <Empty icon="library-outline" title={t('books.empty.shelf')} message={t('books.empty.hint')}>
        <Button label={t('books.new')} onPress={addBook} />
      </Empty>
    </Screen>
  );
}

const styles = StyleSheet.create({
  row: { gap: GAP, marginTop: 20 },
  book: { gap: 8, borderRadius: 2 },
  year: { borderRadius: RADIUS.card },
  spine: { width: 9, height: 26, borderRadius: 2 },
});
