import { bookChanges, inState, readingAgain } from '#domain/books/changes.js';
import { StyleSheet } from 'react-native';
import { haptics } from '../../device/haptics';
import { records } from '../../stores/records';
import {
  Button,
  Chip,
  Columns,
  Empty,
  go,
  IconButton,
  Inline,
  Screen,
  Stack,
  Text,
  toast,
  trySaving,
  useFormat,
  useLayout,
  useT,
  useToday,
} from '../../ui';
import { BookProgress, coverOf, useShelf } from '../books';
import { SubjectDot, useSubjectName, useSubjects } from '../subjects';
import { RejectedMark } from '../sync';
import { startTimer } from '../timer';
import { BookFigures } from './BookFigures';
import { BookNotes } from './BookNotes';
import { Finished } from './Finished';

const NEXT_STATES = {
  reading: ['finished', 'setAside'],
  want: ['reading', 'finished'],
  setAside: ['reading', 'finished'],
  finished: [],
};
const ICONS = { reading: 'book-outline', finished: 'checkmark', setAside: 'bed-outline' };

function Heading({ book }) {
  const t = useT();
  const format = useFormat();
  const { cramped } = useLayout();
  const nameOf = useSubjectName();
  const subject = useSubjects().of(book.subjectId);
  const { title, author, state, finishedOn } = book;
  const finished = state === 'finished';
  const status =
    finished && finishedOn ? t('books.finishedOn', { day: format.fullDay(finishedOn) }) : t(`books.states.${state}`);
  const Box = cramped ? Stack : Inline;
  return (
    <Box gap={16}>
      {coverOf(book, 96)}
      <Stack gap={4} style={!cramped && styles.words}>
        <Text heading variant="title">
          {title}
        </Text>
        {author ? <Text tone="secondary">{author}</Text> : null}
        <Inline gap={6}>
          <SubjectDot subject={subject} />
          <Text variant="callout" tone="secondary">
            {state === 'reading' ? nameOf(subject) : `${nameOf(subject)} · ${status}`}
          </Text>
        </Inline>
        {!finished && <BookProgress book={book} variant="callout" />}
      </Stack>
    </Box>
  );
}

function Book({ book }) {
  const t = useT();
  const today = useToday();
  const {
    id,
    subjectId,
    state,
    finishedOn = null,
    records: [record],
  } = book;
  const change = (fields) => records.save(bookChanges(book, fields));

  async function moveTo(next) {
    const changed = await change(inState(book, next, Date.now()));
    const undo = () =>
      records.save(changed.map((each) => ({ type: 'book', id: each.id, data: { state, finishedOn } })));
    if (next === 'finished') haptics.success();
    toast(t(`books.moved.${next}`), { undo });
  }

  async function start() {
    if (state !== 'reading') await change(state === 'finished' ? readingAgain(Date.now()) : { state: 'reading' });
    startTimer({ subjectId, bookId: id });
  }

  const again = state === 'finished';
  return (
    <Screen
      wide
      action={<IconButton icon="create-outline" label={t('books.edit')} onPress={() => go(`/books/${id}/edit`)} />}
      footer={
        <Button
          large
          icon="play"
          kind={again ? 'outlined' : 'filled'}
          label={t(again ? 'books.readAgain' : 'timer.start')}
          onPress={() => trySaving(start)}
        />
      }
    >
      <Columns
        left={
          <>
            {again && finishedOn === today && <Finished book={book} />}
            <Heading book={book} />
            {record && <RejectedMark record={record} />}
            <Inline wrap>
              {NEXT_STATES[state].map((next) => (
                <Chip
                  key={next}
                  icon={ICONS[next]}
                  label={t(`books.moveTo.${next}`)}
                  onPress={() => trySaving(() => moveTo(next))}
                />
              ))}
              <Chip icon="add" label={t('sessions.add')} onPress={() => go(`/sessions/new?book=${id}`)} />
            </Inline>
            {book.sessions.length > 0 && <BookFigures book={book} />}
            {!book.sessions.length && !again && <Text tone="secondary">{t('books.noSessions')}</Text>}
          </>
        }
        right={<BookNotes book={book} />}
      />
    </Screen>
  );
}

export function MissingBook() {
  const t = useT();
  return (
    <Screen>
      <Empty icon="book-outline" title={t('books.missing')} message={t('books.missingHint')}>
        <Button label={t('books.shelf')} onPress={() => go('/books', { replace: true })} />
      </Empty>
    </Screen>
  );
}

export function BookScreen({ route }) {
  const book = useShelf().get(route.params.id);
  return book ? <Book book={book} /> : <MissingBook />;
}

const styles = StyleSheet.create({ words: { flex: 1 } });
