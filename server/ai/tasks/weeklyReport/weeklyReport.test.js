import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { weeklyReport as recordType } from '#domain/records/review.js';
import { readInput } from '../../request.js';
import task from './index.js';
import { withoutFigures } from './figures.js';

const weekWith = (fields) => readInput(task, { ...task.sample, ...fields });
const byKey = ({ sections }) => Object.fromEntries(sections.map(({ key, text }) => [key, text]));
const report = (fields, language = 'en') => byKey(task.builtIn(weekWith(fields), { language }));
const fromModel = (reply) => task.connected(weekWith(), { language: 'en', ask: async () => reply });

test('a report gives time against last week and the plans, two subjects and one step', () => {
  assert.deepEqual(report(), {
    time: 'You studied for 4 h 15 min in 7 sessions over 4 days. That is 45 min more than the week before.',
    plans: 'TOEIC listening: 1 h 15 min of 2 h.',
    strongest: 'Math went deepest: an average depth of 4.3 out of 5, over 3 h.',
    improve: 'English has the most room to grow: an average depth of 2.0, over 1 h 15 min.',
    mood: 'Your mood averaged 3.7 out of 5, from 3 entries. Something in this week suited you.',
    next: 'Give your next 25 min to “TOEIC listening”. If its target feels too big, it is fine to lower it.',
  });
  assert.equal(report({}, 'ja').time, '4日間で7回、合計4時間15分学習しました。前の週より45分増えました。');
});

test('a week under way is held only to the days so far, and a heavy one is told to rest', () => {
  const { time, plans, next } = report({ daysSoFar: 4 });
  assert.match(time, /than the same days of last week/);
  assert.match(plans, /with 45 min to go/);
  assert.match(next, /^English: end your next session/);
  assert.match(report({ moods: [1, 2] }).mood, /Rest counts/);
});

test('seconds are summed before they are rounded, and a lone subject is not also the one to improve', () => {
  const subject = { name: 'Math', seconds: 89, count: 1, depth: 3 };
  assert.match(report({ subjects: [subject, subject] }).time, /for 3 min in 2 sessions/);
  assert.equal(report({ subjects: [subject] }).improve, undefined);
});

test('a model adds words and changes no number', async () => {
  const written = await fromModel({ overview: 'You did 99 hours! Math went well.', next: 'Study for three hours.' });
  assert.deepEqual(byKey(written), { overview: 'Math went well.', ...report() });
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

test('any week gives a storable report with every slot filled, in both languages', () => {
  const count = (min, max) => fc.integer({ min, max });
  const subject = fc.record({
    name: fc.constantFrom('', 'Math', '英語'),
    seconds: count(1, 1e9),
    count: count(1, 1e6),
    depth: fc.double({ min: 1, max: 5, noNaN: true }),
  });
  const plan = fc.record({ title: fc.constant('あ'.repeat(100)), minutes: count(0, 4000), targetMin: count(10, 3000) });
  const week = fc.record({
    daysSoFar: count(1, 7),
    daysStudied: fc.option(count(0, 7), { nil: undefined }),
    previousSeconds: count(0, 1e9),
    subjects: fc.array(subject, { minLength: 1 }),
    plans: fc.array(plan, { maxLength: 20, size: 'max' }),
    moods: fc.array(count(1, 5)),
  });
  const holds = (fields, language) => {
    const result = task.builtIn(weekWith(fields), { language });
    assert.doesNotMatch(result.body, /undefined|NaN|%\{|-\d/);
    recordType.schema.validateSync({ ...result, createdAt: '2026-03-09T00:00:00Z' }, { strict: true });
  };
  fc.assert(fc.property(week, fc.constantFrom('en', 'ja'), holds), { seed: 1 });
});

test('J5: only the section that the PIN covers depends on the moods, with either engine', async () => {
  const uncovered = async (moods, language) => {
    let told;
    const ask = async (question) => ((told = question), { overview: 'A steady week.', next: 'Carry on.' });
    const written = byKey(await task.connected(weekWith({ moods }), { language, ask }));
    return [told, ...[written, report({ moods }, language)].map(({ mood: _mood, ...rest }) => rest)];
  };
  for (const language of ['en', 'ja'])
    for (const moods of [[1, 1], [5]])
      assert.deepEqual(await uncovered(moods, language), await uncovered([], language));
});
