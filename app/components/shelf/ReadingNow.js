import { IconButton, Row, Section, useT } from '../../ui';
import { BookProgress, coverOf, useShelf } from '../books';
import { startTimer } from '../timer';

const SHOWN = 4;

/** For Home: the books being read, each one tap from its timer. With none it draws nothing. */
export function ReadingNow() {
  const t = useT();
  const books = useShelf().all.filter(({ state }) => state === 'reading');
  if (!books.length) return null;
  return (
    <Section title={t('books.readingNow')}>
      {books.slice(0, SHOWN).map((book) => (
        <Row
          key={book.id}
          title={book.title}
          titleLines={1}
          left={coverOf(book, 34)}
          to={`/books/${book.id}`}
          chevron={false}
          aside={
            <IconButton
              icon="play-circle"
              size={34}
              label={t('books.start', { title: book.title })}
              onPress={() => startTimer({ subjectId: book.subjectId, bookId: book.id })}
            />
          }
        >
          <BookProgress book={book} />
        </Row>
      ))}
      {books.length > SHOWN && (
        <Row tone="primary" title={t('books.moreReading', { count: books.length - SHOWN })} to="/books" />
      )}
    </Section>
  );
}
