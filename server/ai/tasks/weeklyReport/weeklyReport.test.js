import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import fc from 'fast-check';
import { BOOK_UNITS } from '#domain/records/book.js';
import { weeklyReport as recordType } from '#domain/records/review.js';
import { createTestServer } from '../../../testing/index.js';
import { readInput } from '../../request.js';
import task from './index.js';
import { withoutFigures } from './figures.js';

const weekWith = (fields) => readInput(task, { ...task.sample, ...fields });
const byKey = ({ sections }) => Object.fromEntries(sections.map(({ key, text }) => [key, text]));
const contextWith = (earlier, language = 'en') => ({
  language,
  readRecords: async () => earlier.map((data) => ({ data })),
});
const report = async (fields, language) => byKey(await task.builtIn(weekWith(fields), contextWith([], language)));
const fromModel = (reply, earlier = []) =>
  task.connected(weekWith(), { ...contextWith(earlier), ask: async () => reply });

async function stepsInARow(count, fields) {
  const reports = [];
  while (reports.length < count) {
    const made = await task.builtIn(weekWith(fields), contextWith(reports));
    reports.push({ ...made, createdAt: new Date(reports.length).toISOString() });
  }
  return reports.map((made) => byKey(made).next);
}

test('a report gives time against last week and the plans, two subjects and one step', async () => {
  assert.deepEqual(await report(), {
    time: 'You studied for 4 h 15 min in 7 sessions over 4 days. That is 45 min more than the week before.',
    plans: 'TOEIC listening: 1 h 15 min of 2 h.',
    strongest: 'Math went deepest: an average depth of 4.3 out of 5, over 3 h.',
    improve: 'English has the most room to grow: an average depth of 2.0, over 1 h 15 min.',
    mood: 'Your mood averaged 3.7 out of 5, from 3 entries. Something in this week suited you.',
    next: 'Give your next 25 min to “TOEIC listening”. If its target feels too big, it is fine to lower it.',
  });
  assert.equal((await report({}, 'ja')).time, '4日間で7回、合計4時間15分学習しました。前の週より45分増えました。');
});

test('a week under way is held only to the days so far, and a heavy one is told to rest', async () => {
  const { time, plans, next } = await report({ daysSoFar: 4 });
  assert.match(time, /than the same days of last week/);
  assert.match(plans, /with 45 min to go/);
  assert.match(next, /^English: end your next session/);
  assert.match((await report({ moods: [1, 2] })).mood, /Rest counts/);
});

test('seconds are summed before they are rounded, and a lone subject is not also the one to improve', async () => {
  const subject = { name: 'Math', seconds: 89, count: 1, depth: 3 };
  assert.match((await report({ subjects: [subject, subject] })).time, /for 3 min in 2 sessions/);
  assert.equal((await report({ subjects: [subject] })).improve, undefined);
});

test('a model adds words and changes no number', async () => {
  const written = await fromModel({ overview: 'You did 99 hours! Math went well.', next: 'Study for three hours.' });
  assert.deepEqual(byKey(written), { overview: 'Math went well.', ...(await report()) });
  await assert.rejects(fromModel({ overview: 'Twice as much.', next: '５時間やろう。' }), { code: 'invalid_reply' });
});

test('an amount is caught in digits or words, in both languages, but not inside a name', () => {
  for (const text of [
    'Up 20%.',
    'Nearly an hour more.',
    'Forty minutes.',
    '三時間学びました。',
    '３回できました。',
    '半分です。',
  ]) {
    assert.equal(withoutFigures(text, ['Math 2', '3']), '');
  }
  for (const text of ['Math 2 went well.', 'Pick one topic.', '十分がんばりました。', '一歩ずつ進みましょう。']) {
    assert.equal(withoutFigures(text, ['Math 2']), text);
  }
});

test('any week gives a storable report with every slot filled, in both languages', async () => {
  const count = (min, max) => fc.integer({ min, max });
  const subject = fc.record({
    name: fc.constantFrom('', 'Math', '英語'),
    seconds: count(1, 1e9),
    count: count(1, 1e6),
    depth: fc.double({ min: 1, max: 5, noNaN: true }),
  });
  const plan = fc.record({ title: fc.constant('あ'.repeat(100)), minutes: count(0, 4000), targetMin: count(10, 3000) });
  const book = fc.record({
    title: fc.constant('あ'.repeat(500)),
    seconds: count(1, 1e9),
    amount: count(0, 3),
    unit: fc.constantFrom(...BOOK_UNITS),
    reading: fc.boolean(),
    finished: fc.boolean(),
  });
  const week = fc.record({
    daysSoFar: count(1, 7),
    daysStudied: fc.option(count(0, 7), { nil: undefined }),
    previousSeconds: count(0, 1e9),
    subjects: fc.array(subject, { minLength: 1 }),
    plans: fc.array(plan, { maxLength: 20, size: 'max' }),
    books: fc.array(book, { maxLength: 10, size: 'max' }),
    daySeconds: fc.option(fc.array(count(0, 1e9), { minLength: 7, maxLength: 7 }), { nil: undefined }),
    moods: fc.array(count(1, 5)),
  });
  const isStorable = async (fields, language) => {
    const reports = [];
    while (reports.length < 7) {
      const result = await task.builtIn(weekWith(fields), contextWith(reports, language));
      assert.doesNotMatch(result.body, /undefined|NaN|%\{|-\d/);
      assert.notEqual(byKey(result).next, reports[0] && byKey(reports[0]).next);
      reports.unshift(
        recordType.schema.validateSync({ ...result, createdAt: '2026-03-09T00:00:00Z' }, { strict: true }),
      );
    }
  };
  await fc.assert(fc.asyncProperty(week, fc.constantFrom('en', 'ja'), isStorable), { seed: 1, numRuns: 40 });
});

test('only the section that the PIN covers depends on the moods, with either engine', async () => {
  const uncovered = async (moods, language) => {
    let told;
    const ask = async (question) => ((told = question), { overview: 'A steady week.', next: 'Carry on.' });
    const written = byKey(await task.connected(weekWith({ moods }), { ...contextWith([], language), ask }));
    return [told, ...[written, await report({ moods }, language)].map(({ mood: _mood, ...rest }) => rest)];
  };
  for (const language of ['en', 'ja'])
    for (const moods of [[1, 1], [5]])
      assert.deepEqual(await uncovered(moods, language), await uncovered([], language));
});

test('a plan that has ended is reported, and is never the next step', async () => {
  const fields = { daysSoFar: 6, plans: [{ title: 'Mock exam', minutes: 0, targetMin: 120, over: true }] };
  assert.equal((await report(fields)).plans, 'Mock exam: 0 min of 2 h. This plan has ended.');
  assert.doesNotMatch((await stepsInARow(8, fields)).join(), /Mock exam/);
});

test('with over 8 subjects, it names those that the radar does', async () => {
  const depths = [5, 1, 3, 3, 2, 3, 4, 3, 3, 3];
  const subjects = depths.map((depth, index) => ({ name: `S${index}`, seconds: 600 * (index + 1), count: 1, depth }));
  const { strongest, improve } = await report({ subjects });
  assert.deepEqual([strongest.slice(0, 2), improve.slice(0, 2)], ['S6', 'S4']);
});

test('six reports in a row give six steps, even on the plainest week', async (t) => {
  const server = await createTestServer();
  t.after(server.close);
  const user = await server.signUp();
  const send = async () => (await user.post('/ai/weekly-report', { requestId: randomUUID(), ...task.sample })).body;
  assert.notEqual(byKey((await send()).result).next, byKey((await send()).result).next);

  const subjects = [{ name: 'Math', seconds: 1500, count: 1, depth: 5 }];
  assert.equal(new Set(await stepsInARow(6, { subjects, plans: [] })).size, 6);
});

test('a step is not repeated after a report that has only its text, nor by a connected model', async () => {
  const { sections } = await task.builtIn(weekWith(), contextWith([]));
  assert.match(byKey(await task.builtIn(weekWith(), contextWith([{ sections }]))).next, /^English: end/);
  const earlier = [{ sections: [{ key: 'next', text: 'Carry on.' }] }];
  assert.match(byKey(await fromModel({ overview: 'Steady.', next: 'Carry on.' }, earlier)).next, /^Give your next/);
});

test('the step is drawn from the week: a finished book, one crammed day, long sessions', async () => {
  const subjects = [{ name: 'Math', seconds: 10_800, count: 2, depth: 5 }];
  const books = [{ title: 'Emma', seconds: 600, finished: true }];
  const steps = await stepsInARow(3, { subjects, books, plans: [], daySeconds: [0, 0, 0, 0, 0, 10_800, 0] });
  assert.match(steps.join('\n'), /^You finished “Emma”.*\n.*fell on Saturday.*\n.*1 h 30 min on average/);
});

test('it lists the week’s books and keeps its days, and a connected model is told no title', async () => {
  const books = [
    { title: 'Emma', seconds: 3600, amount: 42, finished: true },
    { title: 'Drills', seconds: 600, amount: 1, unit: 'problems' },
    { title: 'Poems', seconds: 300 },
  ];
  let told;
  const ask = async (question) => ((told = question), { overview: 'A steady week.', next: 'Carry on.' });
  const week = weekWith({ books, plans: [], daySeconds: [90, 0, 0, 0, 0, 0, 3600] });
  const result = await task.connected(week, { ...contextWith([]), ask });
  assert.equal(
    byKey(result).books,
    'Emma: 42 pages in 1 h. You finished it.\nDrills: 1 problem in 10 min.\nPoems: 5 min.',
  );
  assert.deepEqual(result.dayMinutes, [2, 0, 0, 0, 0, 0, 60]);
  assert.doesNotMatch(JSON.stringify(told), /Emma/);
});
