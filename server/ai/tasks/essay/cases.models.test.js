// Essays that an earlier grader got wrong. testing/cases.jsonl says what is expected of each.
import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import keyBy from 'lodash/keyBy.js';
import memoize from 'lodash/memoize.js';
import { testModels } from '../../testing/models.js';
import { gradeEssay } from './grade.js';

const lines = readFileSync(new URL('testing/cases.jsonl', import.meta.url), 'utf8')
  .trim()
  .split('\n');
const CASES = keyBy(
  lines.map((line) => JSON.parse(line)),
  'id',
);
const models = await testModels();

const regrade = (id, changes) => gradeEssay({ ...CASES[id], ...changes }, 'en', models);
const grade = memoize((id) => regrade(id));
const acceptAll = memoize(async (id) => regrade(id, { essay: (await grade(id)).revision }));
const kindsOf = ({ notices }) => notices.map(({ kind }) => kind);

for (const id of ['aquarium', 'cooking', 'setsubun']) {
  test(`an answer to an open prompt scores as it would with no prompt: ${id}`, async () => {
    const [prompted, bare] = [await grade(id), await regrade(id, { prompt: '' })];
    assert.deepEqual(prompted.notices, []);
    assert.ok(Math.abs(prompted.score - bare.score) <= 2, `${prompted.score} and ${bare.score}`);
  });
}

for (const id of ['setsubun', 'initials', 'fast-internet']) {
  test(`correct English is left alone, with its names and Japanese words, with or without the models: ${id}`, async () => {
    assert.deepEqual((await grade(id)).corrections, []);
    assert.deepEqual((await gradeEssay(CASES[id], 'en')).corrections, []);
  });
}

test('unreadable English scores low, and well below simple correct English, before and after Accept all', async () => {
  for (const graded of [grade, acceptAll]) {
    const [unreadable, simple] = [await graded('unreadable'), await graded('simple-correct')];
    assert.ok(
      unreadable.score < 45 && unreadable.score + 12 <= simple.score,
      `${unreadable.score} and ${simple.score}`,
    );
    assert.deepEqual(unreadable.notices, []);
  }
});

const MENDED_BY_HAND = `Nowadays, education is a very important topic all over the world. Some people think that university must be free for everybody, while other people think that students have to pay. In this essay I will discuss both views and give my opinion.

On the one hand, free university has a lot of advantages. There are many young people who are very intelligent but whose families don't have enough money, so they can't attend university. If the government paid, these students could get a degree and later they would pay more taxes. For example, in Germany university has been free for many years and the economy is very good. Also, students can concentrate on their studies instead of working in a bar at night.

On the other hand, universities need a lot of money to pay for teachers and laboratories. If it is free, the money comes from taxes, and it is not fair that a person who never went to university has to pay for it. Moreover, when something is free, people don't value it. Currently, in my country there are many students who spend seven years finishing a four-year degree, because it is very cheap and they are under no pressure.

In conclusion, I think that both views have good points and bad points. It depends on the situation in each country. The government should think about this problem and make a good decision for the future of young people, because they are very important to society.`;

test('after Accept all an intermediate essay is below an advanced one, and mending what is left raises it', async () => {
  const accepted = await acceptAll('b1-tuition');
  assert.ok(accepted.score < (await grade('c1-tuition')).score);
  assert.ok((await regrade('b1-tuition', { essay: MENDED_BY_HAND })).score > accepted.score);
});

test('the advanced essay is the best under its prompt, and "beared" becomes "borne"', async () => {
  const { score, revision } = await grade('c1-tuition');
  assert.match(revision, /is borne by/);
  for (const id of ['b1-tuition', 'campus-life']) assert.ok(score > (await grade(id)).score + 10, id);
});

test('a fluent essay on a nearby topic is told that it does not answer the prompt', async () => {
  assert.deepEqual(kindsOf(await grade('campus-life')), ['offTopic']);
});

test('a letter of praise is told that it describes no problem and makes no request', async () => {
  const { notices } = await grade('no-complaint');
  assert.match(notices.find(({ kind }) => kind === 'partMissing').text, /the problem and a request/);
});

test('a correct start of a sentence is left alone, however much it surprises', async () => {
  for (const essay of [
    'Could I give you a piece of advice?',
    'Biodiversity, once lost, is almost impossible to restore.',
  ])
    assert.deepEqual((await gradeEssay({ essay }, 'en', models)).corrections, [], essay);
});

test('an indirect question is put in order', async () => {
  const { revision, notices } = await grade('meeting-email');
  assert.match(revision, /know when the deadline (of the report )?is/);
  assert.deepEqual(notices, []);
});
