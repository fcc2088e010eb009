import { bookChanges } from '#domain/books/changes.js';
import { colorFor, COVER_COLORS } from '#domain/books/shelf.js';
import { BOOK_LIMITS, BOOK_STATES, BOOK_UNITS } from '#domain/records/book.js';
import { lastChoices } from '#domain/sessions/recent.js';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { records } from '../../stores/records';
import {
  Button,
  DateField,
  Field,
  FormFooter,
  go,
  goBack,
  Inline,
  Labelled,
  Screen,
  Segments,
  Stack,
  toast,
  trySaving,
  useLayout,
  useT,
  useToday,
} from '../../ui';
import { coverOf, useBookForm, useShelf } from '../books';
import { ColorPicker, currentSubjects, SubjectPicker } from '../subjects';
import { KeptTexts } from '../sync';
import { MissingBook } from './BookScreen';

function BookFields({ form, isNew }) {
  const t = useT();
  const today = useToday();
  const { cramped } = useLayout();
  const { title, author, unit, state } = form.values;
  const color = form.values.color ?? colorFor(title.trim());
  const options = (values, key) => values.map((value) => ({ value, label: t(key(value)) }));
  const optional = { placeholder: t('sessions.optional'), onSubmit: form.submit };
  return (
    <>
      <Inline gap={16}>
        {!cramped && coverOf({ title, author, color }, 96)}
        <Stack style={styles.names}>
          <Field
            autoFocus={isNew}
            label={t('books.fields.title')}
            limit={BOOK_LIMITS.title}
            onSubmit={form.submit}
            {...form.field('title')}
          />
          <Field label={t('books.fields.author')} limit={BOOK_LIMITS.author} {...optional} {...form.field('author')} />
        </Stack>
      </Inline>
      <SubjectPicker {...form.field('subjectId')} />
      <Labelled label={t('books.fields.state')}>
        <Segments
          label={t('books.fields.state')}
          options={options(BOOK_STATES, (value) => `books.states.${value}`)}
          {...form.field('state')}
        />
      </Labelled>
      {state === 'finished' && (
        <DateField label={t('books.fields.finishedOn')} max={today} {...form.field('finishedOn')} />
      )}
      <Labelled label={t('books.fields.unit')}>
        <Segments
          label={t('books.fields.unit')}
          options={options(BOOK_UNITS, (value) => `books.units.${value}.name`)}
          {...form.field('unit')}
        />
      </Labelled>
      {unit !== 'percent' && (
        <Field label={t(`books.units.${unit}.length`)} inputMode="numeric" {...optional} {...form.field('length')} />
      )}
      <Field
        label={t(`books.units.${unit}.startPage`)}
        hint={t('books.fields.startPageHint')}
        inputMode="numeric"
        {...optional}
        {...form.field('startPage')}
      />
      <ColorPicker colors={COVER_COLORS} {...form.field('color')} value={color} />
    </>
  );
}

export function NewBookScreen() {
  const [{ subjectId }] = useState(() => lastChoices(records.list('session'), currentSubjects()));
  const form = useBookForm({
    initial: { subjectId },
    draft: 'newBook',
    onSaved: (id) => go(`/books/${id}`, { replace: true }),
  });
  return (
    <Screen footer={<FormFooter form={form} onDiscard={goBack} />}>
      <BookFields isNew form={form} />
    </Screen>
  );
}

function Editor({ book, navigation }) {
  const t = useT();
  const form = useBookForm({ book, draft: `book/${book.id}`, onSaved: goBack });

  async function remove() {
    const mark = (removed) => records.save(bookChanges(book, { removed }));
    let undo = () => mark(false);
    if (book.sessions.length) await mark(true);
    else undo = await records.remove(book.records.map(({ id }) => id));
    form.discard();
    toast(t(book.sessions.length ? 'books.removedKeepingSessions' : 'books.removed'), { undo });
    // Back past the book's own page, which a link straight here never opened.
    const { routes } = navigation.getState();
    navigation.pop(routes.at(-2).name === '/books/:id' ? 2 : 1);
  }

  return (
    <Screen footer={<FormFooter form={form} onDiscard={goBack} />}>
      <KeptTexts sourceId={book.id} onUsed={goBack} />
      <BookFields form={form} />
      <Button destructive icon="trash-outline" label={t('books.remove')} onPress={() => trySaving(remove)} />
    </Screen>
  );
}

export function EditBookScreen({ route, navigation }) {
  const live = useShelf().get(route.params.id);
  // The form stays when its book is removed: it is sliding away, or it holds typing that must not be lost.
  const [book, setBook] = useState(live);
  if (live && live !== book) setBook(live);
  return book ? <Editor book={book} navigation={navigation} /> : <MissingBook />;
}

const styles = StyleSheet.create({ names: { flex: 1 } });
