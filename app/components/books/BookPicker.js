import { booksIn } from '#domain/books/shelf.js';
import { BOOK_LIMITS } from '#domain/records/book.js';
import { bookKeyOf } from '#domain/sessions/history.js';
import { hasTerms, searchTerms } from '#domain/text.js';
import { useMemo, useState } from 'react';
import {
  Button,
  ButtonRow,
  Chip,
  Field,
  Inline,
  Labelled,
  Row,
  SearchField,
  Section,
  Sheet,
  Text,
  useT,
} from '../../ui';
import { useSubjects } from '../subjects';
import { coverOf } from './Cover';
import { useBookForm } from './useBookForm';
import { useShelf } from './useShelf';

const AS_CHIPS = 4;
const IN_SHEET = 20;

function NewBookSheet({ subjectId, onAdded, onClose }) {
  const t = useT();
  const form = useBookForm({ initial: { subjectId }, onSaved: onAdded });
  return (
    <Sheet title={t('books.new')} onClose={onClose}>
      <Field
        autoFocus
        label={t('books.fields.title')}
        limit={BOOK_LIMITS.title}
        onSubmit={form.submit}
        {...form.field('title')}
      />
      <Field
        label={t('books.units.pages.length')}
        placeholder={t('sessions.optional')}
        inputMode="numeric"
        onSubmit={form.submit}
        {...form.field('length')}
      />
      <ButtonRow>
        <Button kind="outlined" label={t('common.cancel')} onPress={onClose} />
        <Button label={t('common.add')} onPress={form.submit} />
      </ButtonRow>
    </Sheet>
  );
}

function AllBooksSheet({ books, onPick, onClose }) {
  const t = useT();
  const [query, setQuery] = useState('');
  const terms = searchTerms(query);
  const found = books.filter((book) => !terms.length || hasTerms(bookKeyOf(book), terms)).slice(0, IN_SHEET);
  return (
    <Sheet title={t('books.choose')} onClose={onClose}>
      <SearchField label={t('books.search')} value={query} onChange={setQuery} />
      {found.length ? (
        <Section>
          {found.map((book) => (
            <Row
              key={book.id}
              title={book.title}
              titleLines={2}
              detail={t(`books.states.${book.state}`)}
              left={coverOf(book, 28)}
              onPress={() => onPick(book.id)}
            />
          ))}
        </Section>
      ) : (
        <Text center tone="secondary">
          {t('books.noMatch')}
        </Text>
      )}
      <Button kind="outlined" label={t('common.cancel')} onPress={onClose} />
    </Sheet>
  );
}

/** Picks the id of one of a subject's books, or null for none, or shelves a new one. */
export function BookPicker({ subjectId, value, onChange }) {
  const t = useT();
  const shelf = useShelf();
  const subject = useSubjects().of(subjectId);
  const [open, setOpen] = useState(null);
  const close = () => setOpen(null);
  const books = useMemo(() => booksIn(shelf, subject), [shelf, subject]);

  const chosen = shelf.get(value);
  const offered = books.slice(0, AS_CHIPS).filter(({ state }) => state === 'reading');
  if (chosen && !offered.includes(chosen)) offered.push(chosen);

  function pick(id) {
    close();
    onChange(id);
  }

  return (
    <Labelled label={t('books.book')}>
      <Inline wrap role="group" aria-label={t('books.book')}>
        {offered.map((book) => (
          <Chip
            key={book.id}
            role="radio"
            lines={1}
            label={book.title}
            left={coverOf(book, 15)}
            checked={book === chosen}
            onPress={() => pick(book.id)}
          />
        ))}
        {offered.length > 0 && (
          <Chip role="radio" label={t('books.none')} checked={!chosen} onPress={() => pick(null)} />
        )}
        {books.some((book) => !offered.includes(book)) && (
          <Chip label={t('books.more')} onPress={() => setOpen('all')} />
        )}
        <Chip icon="add" label={t('books.new')} onPress={() => setOpen('new')} />
      </Inline>
      {open === 'new' && <NewBookSheet subjectId={subjectId} onAdded={pick} onClose={close} />}
      {open === 'all' && <AllBooksSheet books={books} onPick={pick} onClose={close} />}
    </Labelled>
  );
}
