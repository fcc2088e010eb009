import assert from 'node:assert/strict';
import { test } from 'node:test';
import { importFile, reasons } from './testing/importFile.js';

const GOODREADS = `Book Id,Title,Author,ISBN,Number of Pages,Date Read,Exclusive Shelf
1,Emma,Jane Austen,"=""0141439580""",474,2026/02/20,read
2,"Mort (Discworld, #4)",Terry Pratchett,="",,,currently-reading
3,Poems,Emily Dickinson,,0,,someday
4,Poems,John Keats,,90,,read`;

const STORY_GRAPH = `Title,Authors,Read Status,Date Added,Last Date Read,Dates Read
Mort,"Terry Pratchett, A. Translator",read,2026/01/01,,
Kokoro,Natsume Sōseki,read,2026/01/01,,"2024/01/02-2024/01/09, 2026/01/15-2026/02/03"
Ulysses,James Joyce,did-not-finish,2026/01/01,2026/01/20,
Walden,Henry Thoreau,read,2026/01/01,2021,2021
Total,,,,,`;

const brief = ({ added }) =>
  added('book').map(({ title, state, length, finishedOn }) =>
    [title, state, length, finishedOn].filter(Boolean).join(' '),
  );

test('Goodreads’ books come with their state, length and finish, and a shelf of one’s own can be matched', async () => {
  assert.deepEqual(brief(await importFile(GOODREADS)), [
    'Emma finished 474 2026-02-20',
    'Mort (Discworld, #4) reading',
    'Poems want',
    'Poems finished 90',
  ]);
  const { added } = await importFile(GOODREADS, { subject: 'Novels', matches: new Map([['someday', 'setAside']]) });
  assert.deepEqual(added('book')[2], {
    subject: 'Novels',
    title: 'Poems',
    author: 'Emily Dickinson',
    state: 'setAside',
  });
});

test('StoryGraph adds what the shelf lacks, in whichever subject, and makes up no finish date', async () => {
  const { records } = await importFile(GOODREADS, { subject: 'Novels' });
  const result = await importFile(STORY_GRAPH, { records });
  assert.deepEqual(brief(result), ['Kokoro finished 2026-02-03', 'Ulysses setAside', 'Walden finished']);
  assert.deepEqual(result.skipped, [
    { row: 2, reason: 'known', name: 'Mort' },
    { row: 6, reason: 'noTitle' },
  ]);
});

test('a book that was renamed or taken off the shelf is not added again, unless it is asked back', async () => {
  const { records } = await importFile(GOODREADS);
  const [emma, mort] = records.filter(({ type }) => type === 'book');
  [emma.data.title, mort.data.removed] = ['My Emma', true];
  assert.deepEqual(reasons(await importFile(GOODREADS, { records })), ['2 known', '3 deleted', '4 known', '5 known']);
  assert.equal((await importFile(GOODREADS, { records, withDeleted: true })).added('book')[0].removed, false);
});
