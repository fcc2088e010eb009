import { isTitleOf } from '#domain/books/shelf.js';
import { SESSION_LIMITS } from '#domain/records/session.js';
import { shownFromPage } from '#domain/sessions/form.js';
import { isIn, recentContents, usualBook } from '#domain/sessions/recent.js';
import { useMemo } from 'react';
import { records } from '../../stores/records';
import { Chip, Field, Inline, Labelled, Segments, Stack, useT } from '../../ui';
import { BookPicker, currentShelf, useShelf } from '../books';
import { currentSubjects, SubjectPicker } from '../subjects';
import { DurationField } from './DurationField';
import { FieldPair } from './FieldPair';
import { WhenFields } from './WhenFields';

const DEPTHS = [1, 2, 3, 4, 5];
const CONTENTS_OFFERED = 4;

/** The id of the book that a new session in a subject starts with, or null. */
export const usualBookId = (subjectId) =>
  usualBook(records.list('session'), currentShelf(), currentSubjects().of(subjectId))?.id ?? null;

function DepthPicker({ value, onChange }) {
  const t = useT();
  const words = (depth) => t(`sessions.depths.${depth}`);
  const options = DEPTHS.map((depth) => ({ value: depth, label: String(depth), name: `${depth}, ${words(depth)}` }));
  return (
    <Labelled label={`${t('sessions.depth')} · ${words(value)}`} hint={t('sessions.depthHint')}>
      <Segments label={t('sessions.depth')} options={options} value={value} onChange={onChange} />
    </Labelled>
  );
}

/** The duration and the pages. With a book, the page that it was left at is filled in. */
function AmountFields({ form }) {
  const t = useT();
  const { book, values } = form;
  const words = (name) => t(`books.units.${book?.unit ?? 'pages'}.${name}`);
  const number = { placeholder: t('sessions.optional'), inputMode: 'numeric', onSubmit: form.submit };
  const duration = <DurationField label={t('sessions.duration')} onSubmit={form.submit} {...form.field('duration')} />;
  const from = book && (
    <Field
      selectTextOnFocus
      label={words('from')}
      {...number}
      {...form.field('fromPage')}
      value={shownFromPage(values, book, form.data.startAt)}
    />
  );
  return (
    <>
      <FieldPair>
        {from || duration}
        <Field label={words('to')} {...number} {...form.field('page')} />
      </FieldPair>
      {book && (
        <FieldPair>
          {duration}
          {form.isNew && book.state !== 'finished' && (
            <Labelled label={t('books.lastSitting')}>
              <Chip
                icon={form.finishes ? 'checkmark-circle' : 'ellipse-outline'}
                label={t('books.moveTo.finished')}
                checked={form.finishes}
                onPress={() => form.set({ finished: !form.finishes })}
              />
            </Labelled>
          )}
        </FieldPair>
      )}
    </>
  );
}

/** The content, with what was last written there for this book, or for this subject without one. */
function ContentField({ form }) {
  const t = useT();
  const shelf = useShelf();
  const { book } = form;
  const { subjectId, content } = form.values;
  const recent = useMemo(() => {
    if (book) return recentContents(book.sessions, ({ data }) => !isTitleOf(book, data.content), CONTENTS_OFFERED);
    const inSubject = isIn(currentSubjects().of(subjectId));
    return recentContents(
      records.list('session'),
      (session) => inSubject(session) && !shelf.of(session),
      CONTENTS_OFFERED,
    );
  }, [shelf, book, subjectId]);
  const offered = recent.filter((text) => text !== content);

  return (
    <Stack gap={8}>
      <Field
        label={t('sessions.content')}
        placeholder={t(book ? 'sessions.contentInBook' : 'sessions.contentHint')}
        lines={1}
        limit={SESSION_LIMITS.content}
        {...form.field('content')}
      />
      {offered.length > 0 && (
        <Inline wrap role="group" aria-label={t('sessions.recentContent')}>
          {offered.map((text) => (
            <Chip key={text} lines={1} icon="time-outline" label={text} onPress={() => form.set({ content: text })} />
          ))}
        </Inline>
      )}
    </Stack>
  );
}

/** The fields of `useSessionForm`. */
export function SessionFields({ form }) {
  const t = useT();
  const { subjectId, bookId, content } = form.values;

  function pickBook(id) {
    if (id === bookId) return;
    // The form hides a content that only repeats the book's title. Without the book it is all that the session says.
    const shownAgain = !id && !content && form.original.content;
    form.set({ bookId: id, fromPage: null, finished: null, ...(shownAgain && { content: shownAgain }) });
  }

  function pickSubject(id) {
    if (form.isNew && id !== subjectId) pickBook(usualBookId(id));
    form.set({ subjectId: id });
  }

  return (
    <>
      <SubjectPicker {...form.field('subjectId')} onChange={pickSubject} />
      {subjectId ? <BookPicker subjectId={subjectId} value={bookId} onChange={pickBook} /> : null}
      {!form.timed && <WhenFields form={form} />}
      <AmountFields form={form} />
      <DepthPicker {...form.field('depth')} />
      <ContentField form={form} />
      {['thoughts', 'notes'].map((name) => (
        <Field
          key={name}
          label={t(`sessions.${name}`)}
          placeholder={t(`sessions.${name}Hint`)}
          lines={2}
          limit={SESSION_LIMITS[name]}
          {...form.field(name)}
        />
      ))}
      {form.timed && <WhenFields form={form} />}
    </>
  );
}
