import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { newCard } from '#domain/vocabulary/schedule.js';
import { creditsOf, liveRecords, outcomeOf, setUp, setUpWithModel } from '../../testing/calls.js';
import { says } from '../../testing/scriptedModel.js';

const generate = (user, fields, headers) =>
  user.post(
    '/ai/questions',
    { requestId: randomUUID(), subject: 'Math', style: 'school', difficulty: 2, count: 5, ...fields },
    headers,
  );

async function pushDeck(user, name, terms) {
  const id = randomUUID();
  const cards = terms.map((term) => ({
    type: 'card',
    id: randomUUID(),
    data: newCard(id, { term, meaning: `to ${term}` }, Date.now()),
  }));
  const made = [{ type: 'deck', id, data: { name, language: 'English' } }, ...cards];
  await user.post('/sync', { changes: made.map((record) => ({ ...record, updatedAt: new Date().toISOString() })) });
}

const VERBS = ['eat', 'sleep', 'read', 'swim', 'sing'];

test('five questions cost 1 credit and six cost 2, and each set is saved', async (t) => {
  const { user } = await setUp(t);
  const five = (await generate(user)).body;
  const six = (await generate(user, { subject: '英語', count: 6 }, { 'accept-language': 'ja' })).body;
  assert.deepEqual([five.result.items.length, five.result.engine, five.creditsLeft], [5, 'built-in', 4]);
  assert.deepEqual([six.result.items.length, six.result.items[0].texts.length, six.creditsLeft], [6, 2, 2]);
  assert.match(six.result.items[0].explanation, /[ぁ-ん]/);
  const saved = await liveRecords(user, 'questionSet');
  assert.deepEqual(
    saved.map(({ data }) => data.items),
    [five.result.items, six.result.items],
  );
});

test('the built-in engine refuses what it cannot get right, before it looks at the balance', async (t) => {
  const { user } = await setUp(t, { env: { FREE_CREDITS: '0' } });
  assert.deepEqual(outcomeOf(await generate(user, { subject: 'History' })), [422, 'unsupported_subject']);
  assert.deepEqual(outcomeOf(await generate(user, { subject: 'Vocabulary' })), [422, 'too_few_cards']);
  assert.equal((await generate(user)).status, 402);
});

test('a count or a difficulty out of range is a 400, and free', async (t) => {
  const { user } = await setUp(t);
  for (const fields of [{ count: 0 }, { count: 11 }, { count: 1.5 }, { difficulty: 6 }, { subject: ' ' }])
    assert.equal((await generate(user, fields)).status, 400);
  assert.equal(await creditsOf(user), 5);
});

test("questions from cards use the student's own deck and nobody else's", async (t) => {
  const { server, user } = await setUp(t);
  await pushDeck(user, 'Verbs', VERBS);
  const { items } = (await generate(user, { subject: 'verbs', difficulty: 3 })).body.result;
  assert.deepEqual(items.map(({ answer }) => answer).sort(), VERBS.toSorted());
  assert.equal((await generate(await server.signUp(), { subject: 'Verbs' })).status, 422);
});

test('the stand-in gives as many questions as were asked for', async (t) => {
  const { user } = await setUp(t, { env: { AI_ENGINE: 'standin' } });
  assert.equal((await generate(user, { subject: 'History', count: 3 })).body.result.items.length, 3);
});

const ITEM = {
  uses: 'nothing',
  stem: 'When?',
  explanation: 'Because.',
  answer: '1868',
  wrong: ['1603', '1853', '1912'],
};
const TEXTS = [{ title: 'Diary', body: 'The ships came.' }];
const CHART = { kind: 'bar', title: 'Ships', points: ['1853', '1854'].map((label, at) => ({ label, value: 4 + at })) };

test('the model takes any subject as data, and each question gets the material that it uses', async (t) => {
  const { user, model } = await setUpWithModel(t);
  const items = ['nothing', 'texts', 'chart'].map((uses) => ({ ...ITEM, uses }));
  model.answer = says({ texts: TEXTS, charts: [CHART], items });
  const { result } = (await generate(user, { subject: 'Meiji history', count: 3 })).body;
  assert.deepEqual(
    result.items.map(({ texts, chart }) => texts ?? chart),
    [undefined, TEXTS, CHART],
  );
  assert.deepEqual(result.items[0].options.toSorted(), ['1603', '1853', '1868', '1912']);
  const [instructions, data] = model.requests[0].messages;
  assert.doesNotMatch(instructions.content, /Meiji/);
  assert.match(data.content, /Meiji/);
});

test('a model set that cannot be answered is refused, and free', async (t) => {
  const { user, model } = await setUpWithModel(t);
  for (const items of [[{ ...ITEM, answer: '1853 ' }], [{ ...ITEM, uses: 'chart' }], [ITEM, ITEM]]) {
    model.answer = says({ texts: [], charts: [], items });
    assert.deepEqual(outcomeOf(await generate(user, { count: 1 })), [502, 'invalid_reply']);
  }
  assert.equal(await creditsOf(user), 5);
});
