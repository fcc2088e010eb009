import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import Papa from 'papaparse';
import { listFollowUps, tickChange } from '../../followUps.js';
import { MAX_SESSION_SEC, MIN_SESSION_SEC, MODES } from '../../records/session.js';
import { accountOf, AT_ONCE, importFile, NOW } from '../testing/importFile.js';
import { exportSessions } from './export.js';

const RUNS = { seed: 20260301, numRuns: 300 };
const subjectRecords = ['国語', '=SUM(A1)', "'+1", 'a,"b"'].map((name, index) => ({
  type: 'subject',
  id: `00000000-0000-4000-8000-00000000000${index}`,
  data: { name },
}));

const awkward = fc.string({ unit: fc.constantFrom(...`=+-@＝'",;\t\r\n 😀こa1`), maxLength: 8 });
const session = fc.record({
  type: fc.constant('session'),
  id: fc.uuid(),
  data: fc.record(
    {
      subjectId: fc.constantFrom(...subjectRecords.map(({ id }) => id)),
      mode: fc.constantFrom(...MODES),
      startAt: fc.integer({ min: 1e12, max: NOW - MAX_SESSION_SEC * 1000 }).map((time) => new Date(time).toISOString()),
      durationSec: fc.integer({ min: MIN_SESSION_SEC, max: MAX_SESSION_SEC }),
      depth: fc.integer({ min: 1, max: 5 }),
      content: awkward,
      notes: awkward,
      thoughts: awkward.filter(Boolean),
      pausedSec: fc.nat(3600),
      bookId: fc.constant(false),
      fromPage: fc.nat(99999),
      page: fc.integer({ min: 1, max: 99999 }),
    },
    { requiredKeys: ['subjectId', 'mode', 'startAt', 'durationSec', 'depth', 'content', 'notes', 'bookId'] },
  ),
});
const sessions = fc.uniqueArray(session, { selector: ({ id }) => id, minLength: 1, maxLength: 6 });
const csvOf = async (records) => (await exportSessions(accountOf([...subjectRecords, ...records]), AT_ONCE)).text;

test('our export comes back exactly, and adds nothing to the account that it came from', async () => {
  await fc.assert(
    fc.asyncProperty(sessions, async (list) => {
      const file = await csvOf(list);
      assert.deepEqual((await importFile(file, { records: subjectRecords })).changes, JSON.parse(JSON.stringify(list)));
      assert.deepEqual((await importFile(file, { records: [...subjectRecords, ...list] })).added('session'), []);
    }),
    RUNS,
  );
});

test('ticked follow-ups and books come back in an empty account', async () => {
  const [first, second] = fc.sample(session, { ...RUNS, numRuns: 2 });
  const { subjectId } = first.data;
  const book = { type: 'book', id: subjectId.replace('8000', '9000'), data: { subjectId, title: '=Emma' } };
  Object.assign(first.data, { bookId: book.id, content: 'Ch. 1', notes: '- Redo 7\n=2x?\nAsk why' });
  Object.assign(second.data, { bookId: book.id, subjectId, notes: '' });
  const ticks = ['Redo 7', '=2x?'].map((text) => tickChange({ text, session: first }, true, NOW));

  const account = accountOf((await importFile(await csvOf([first, second, book, ...ticks]))).records);
  const texts = (done) =>
    listFollowUps({ sessions: account.list('session'), followUps: account.list('followUp'), done }).map(
      ({ text }) => text,
    );
  assert.deepEqual([texts(true), texts(false)], [['Redo 7', '=2x?'], ['Ask why']]);
  assert.deepEqual(
    account.shelf.all.map(({ title, sessions }) => [title, sessions.length]),
    [['=Emma', 2]],
  );
});

test('an export whose ids were removed still adds nothing', async () => {
  const list = fc.sample(session, { ...RUNS, numRuns: 5 });
  list.forEach(({ data }) => (data.subjectId = subjectRecords[0].id));
  const { skipped } = await importFile((await csvOf(list)).replace('Session ID', 'Other'), {
    records: [...subjectRecords, ...list],
  });
  assert.deepEqual(
    skipped.map(({ reason }) => reason),
    Array(5).fill('known'),
  );
});

test('the export starts with a byte order mark, and no cell in it runs as a formula', async () => {
  await fc.assert(
    fc.asyncProperty(sessions, async (list) => {
      const file = await csvOf(list);
      assert.equal(file[0], '\uFEFF');
      for (const cell of Papa.parse(file, { delimiter: ',' }).data.flat()) assert.doesNotMatch(cell, /^\s*[=+\-@＝]/);
    }),
    RUNS,
  );
});

test('a damaged file is refused whole, or each of its rows is added as a valid record or given a reason', async () => {
  const pieces = ['', '"', ',', ';', '\n', '\r', '\0', '\uFFFD', '99', '/', ':', '-', 'T', 'pm', 'may', '__proto__'];
  const damage = fc.array(fc.tuple(fc.nat(), fc.nat(6), fc.constantFrom(...pieces)), { maxLength: 6 });
  const foreign = 'Project,Start date,Start time,End time\nMath,3/4/26,9:00 AM,10:00 AM\nArt,46085,0.5,13:00\n';
  await fc.assert(
    fc.asyncProperty(fc.option(sessions, { freq: 2 }), damage, async (list, cuts) => {
      const original = list ? await csvOf(list) : foreign;
      const file = cuts.reduce((text, [position, length, piece]) => {
        const at = position % (text.length + 1);
        return text.slice(0, at) + piece + text.slice(at + length);
      }, original);
      const result = await importFile(file, { order: 'dmy', year: 'last', unit: 'minutes', as: 'sessions' });
      if (result.problem) return assert.ok(['empty', 'notText', 'quotes'].includes(result.problem));
      if (result.missing) return assert.deepEqual(result.changes, []);
      assert.equal(result.added('session').length + result.skipped.length, result.file.rows.length);
      assert.deepEqual(
        (
          await importFile(file, {
            order: 'dmy',
            year: 'last',
            unit: 'minutes',
            as: 'sessions',
            records: result.records,
          })
        ).added('session'),
        [],
      );
    }),
    { ...RUNS, numRuns: 800 },
  );
});
