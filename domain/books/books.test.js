import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import sumBy from 'lodash/sumBy.js';
import { indexSubjects } from '../subjects.js';
import { sessionRecord, shelfOf, subjectRecord } from '../testing/sessions.js';
import { addBookChanges, bookChanges, changesAfterSession, inState, readingAgain } from './changes.js';
import { bookProgress, finishedIn, positionOf, shareRead, thoughtsOf } from './progress.js';
import { indexShelf } from './shelf.js';

process.env.TZ = 'UTC';

const read = (day, data, minutes = 30) =>
  sessionRecord('Reading', Date.parse('2026-12-31T10:00Z') + day * 86_400_000, minutes, data);
const emma = (day, data, minutes) => read(day, { content: 'Emma', ...data }, minutes);
const record = (data, id = 'emma') => ({ id, data: { subjectId: 'Reading', title: 'Emma', ...data } });
const summary = ({ all }) => all.map(({ title, sessions, state }) => [title, sessions.length, state]);
const progress = (sessions, data) => bookProgress(shelfOf(sessions, [record(data)]).all[0], '2027-01-10');

test('a title with a page or a second sitting becomes a book, and an old one is set aside', () => {
  const sessions = [
    read(-90, { content: 'Kokoro', page: 40 }),
    read(1, { content: 'Drills' }),
    read(2, { content: 'Vectors' }),
    read(3, { content: ' ＤRILLS' }),
    read(4, { content: 'Drills', bookId: false }),
  ];
  assert.deepEqual(summary(shelfOf(sessions)), [
    ['Drills', 2, 'reading'],
    ['Kokoro', 1, 'setAside'],
  ]);
});

test('a page that was typed alone carries on the last book, unless it goes back', () => {
  const shelf = shelfOf([emma(1, { page: 300 }), read(2, { page: 310 }), read(3, { page: 12 })]);
  assert.deepEqual([shelf.all[0].sessions.length, positionOf(shelf.all[0])], [2, 310]);
});

test('one title in two subjects is two books, until the subjects are merged', () => {
  const sessions = [
    emma(1, { page: 5 }),
    sessionRecord('English', '2027-01-02T10:00Z', 30, { content: 'Emma', page: 9 }),
  ];
  const books = [record({ length: 400 }), record({ subjectId: 'English', state: 'finished' }, 'other')];
  const merged = indexSubjects([subjectRecord('Reading', 'English'), subjectRecord('English', 'English')]);
  assert.equal(shelfOf(sessions, books).all.length, 2);
  const shelf = shelfOf(sessions, books, merged);
  assert.deepEqual([summary(shelf), shelf.get('other').length], [[['Emma', 2, 'finished']], 400]);
});

test('a renamed book keeps its sessions, and those still written under its old title', () => {
  const sessions = [emma(1, { page: 5 })];
  const [found] = shelfOf(sessions).all;
  const renamed = bookChanges(found, { title: 'Emma (Penguin)' });
  const shelf = shelfOf([...sessions, emma(2, { page: 9 })], renamed);
  assert.deepEqual([summary(shelf), shelf.all[0].id], [[['Emma (Penguin)', 2, 'reading']], found.id]);
  assert.notEqual(addBookChanges(shelf, { subjectId: 'Reading', title: 'Emma' })[0].id, found.id);
});

test('a misspelt title joins its book once it is given the same title', () => {
  const sessions = [emma(1, { page: 5 }), read(2, { content: 'Emam', page: 9 })];
  const book = record({ author: 'Jane Austen' });
  const mended = bookChanges(shelfOf(sessions, [book]).named('Reading', 'Emam'), { title: 'Emma' });
  assert.deepEqual(summary(shelfOf(sessions, [book, ...mended])), [['Emma', 2, 'reading']]);
});

test('one title by two authors is two books', () => {
  const books = [record({ author: 'Keats' })];
  books.push(...addBookChanges(shelfOf([], books), { subjectId: 'Reading', title: 'Emma', author: 'Yeats' }));
  assert.equal(shelfOf([], books).all.length, 2);
  assert.equal(
    addBookChanges(shelfOf([], books), { subjectId: 'Reading', title: 'Emma', author: 'Keats' })[0].id,
    'emma',
  );
});

test('a removed book stays off the shelf until it is added again', () => {
  const sessions = [emma(1, { page: 5 }), emma(2)];
  const [removal] = bookChanges(shelfOf(sessions).all[0], { removed: true });
  const shelf = shelfOf(sessions, [removal]);
  assert.deepEqual([shelf.all, shelf.of(sessions[0])], [[], undefined]);
  assert.deepEqual(addBookChanges(shelf, { subjectId: 'Reading', title: 'Emma' }), [
    { type: 'book', id: removal.id, data: { removed: false } },
  ]);
});

test('two devices that shelve the same titles offline end with one book each, and every session in it once', () => {
  const step = fc.record({
    device: fc.constantFrom('a', 'b', 'released'),
    title: fc.constantFrom('Emma', 'emma ', 'Kokoro', 'こころ'),
    action: fc.constantFrom('add', 'edit', 'read', 'readChapter'),
  });
  fc.assert(
    fc.property(fc.array(step, { maxLength: 20 }), (steps) => {
      const devices = Object.fromEntries(
        ['a', 'b', 'released'].map((name) => [name, { sessions: [], books: new Map() }]),
      );
      steps.forEach(({ device, title, action }, day) => {
        const { sessions, books } = devices[device];
        const save = (changes) =>
          changes.forEach(({ id, data }) => books.set(id, { id, data: { ...books.get(id)?.data, ...data } }));
        const shelf = shelfOf(sessions, [...books.values()]);
        const book = shelf.named('Reading', title);
        if (device !== 'released' && action === 'add')
          return save(addBookChanges(shelf, { subjectId: 'Reading', title }));
        if (device === 'released' || !book)
          return sessions.push(read(day, { content: title, page: day + 1, thoughts: title }));
        if (action === 'edit') return save(bookChanges(book, { length: 500 }));
        sessions.push(
          read(day, { bookId: book.id, content: action === 'read' ? book.title : 'Ch. 1', thoughts: title }),
        );
        save(changesAfterSession(book, sessions.at(-1).data));
      });
      const sessions = Object.values(devices)
        .flatMap((each) => each.sessions)
        .sort((a, b) => a.id.localeCompare(b.id));
      const shelf = shelfOf(sessions, [...new Map([...devices.a.books, ...devices.b.books]).values()]);
      assert.equal(shelf.all.length, new Set(steps.map(({ title }) => title.trim().toLowerCase())).size);
      assert.equal(sumBy(shelf.all, 'sessions.length'), sessions.length);
      for (const session of sessions) assert.equal(shelf.of(session), shelf.named('Reading', session.data.thoughts));
    }),
    { seed: 1, numRuns: 300 },
  );
});

test('a shelf that carries on from the last is the same as one made afresh', () => {
  const data = fc.record(
    { content: fc.constantFrom('Emma', 'Kokoro', ''), page: fc.nat(9), bookId: fc.constantFrom('emma', false) },
    { requiredKeys: [] },
  );
  const fixed = { books: [record()], subjects: indexSubjects([]) };
  const contents = ({ all }) => all.map(({ id, sessions }) => [id, sessions]);
  fc.assert(
    fc.property(fc.array(fc.tuple(data, fc.nat(4))), (steps) => {
      let [sessions, shelf] = [[]];
      steps.forEach(([fields, dropped], day) => {
        sessions = [...sessions.filter((_, at) => dropped || at), read(day, fields)];
        shelf = indexShelf({ ...fixed, sessions }, shelf);
        assert.deepEqual(contents(shelf), contents(indexShelf({ ...fixed, sessions })));
      });
    }),
    { seed: 1 },
  );
});

test('a book begun at page 300 and read to 310 counts 10 pages, however the start was noted', () => {
  assert.equal(progress([emma(1, { fromPage: 300, page: 310 })]).pages, 10);
  assert.equal(progress([emma(1, { page: 310 })], { startPage: 300 }).pages, 10);
  assert.equal(progress([emma(1, { page: 300 }), emma(2, { page: 310 })]).pages, 10);
  assert.equal(progress([emma(1, { page: 40 }), emma(2, { page: 95 })]).pages, 95);
});

test('going back takes no pages away, and rereading counts', () => {
  assert.equal(progress([emma(1, { page: 50 }), emma(2, { page: 20 }), emma(3, { page: 30 })]).pages, 60);
  assert.equal(progress([emma(1, { page: 50 }), emma(2, { fromPage: 10, page: 20 })]).pages, 60);
});

test('the pace includes sittings with no page noted, and gives the time left and a day', () => {
  const sessions = [emma(1, { fromPage: 0, page: 20 }), emma(5), emma(10, { fromPage: 20, page: 60 })];
  const { perHour, secondsLeft, finishDay } = progress(sessions, { length: 120 });
  assert.deepEqual([perHour, secondsLeft, finishDay], [40, 5400, '2027-01-20']);
  assert.equal(progress(sessions.slice(0, 1), { length: 120 }).finishDay, null);
  assert.equal(progress(sessions).secondsLeft, null);
});

test('a second reading starts from nothing and keeps the finish, while taking a finish back forgets it', () => {
  const finished = { length: 100, state: 'finished', finishedOn: '2027-01-01' };
  const after = (fields) => shelfOf([emma(1, { page: 100 })], [record({ ...finished, ...fields })]).all;
  const again = after(readingAgain(Date.parse('2027-01-05')));
  assert.deepEqual([shareRead(again[0]), finishedIn(again, '2027').length], [0, 1]);
  assert.deepEqual(finishedIn(after(inState(finished, 'reading', 0)), '2027'), []);
});

test("a book's thoughts include the quotations among its notes, the newest first", () => {
  const sessions = [
    emma(1, { notes: 'Look up gig\n“Badly done, Emma! Badly done!”' }),
    emma(2, { thoughts: 'Poor Harriet' }),
  ];
  assert.deepEqual(
    thoughtsOf(shelfOf(sessions).all[0]).map(({ text }) => text),
    ['Poor Harriet', '“Badly done, Emma! Badly done!”'],
  );
});
