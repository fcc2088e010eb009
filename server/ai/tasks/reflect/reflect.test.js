import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { isOutdated } from '#domain/records/reflection.js';
import { creditsOf, liveRecords, outcomeOf, setUp, setUpWithModel } from '../../testing/calls.js';
import { says } from '../../testing/scriptedModel.js';

const TEXT = 'I am worried about the exam';
const ANSWER = {
  crisis: false,
  summary: 'You are “worried about the exam”.',
  feelings: ['anxious'],
  inHands: ['What you revise next'],
  outOfHands: ['The questions'],
  question: 'Which topic?',
  step: 'Try one question.',
  stepIsStudy: true,
};

const ask = (user, fields, headers) =>
  user.post('/ai/reflect', { requestId: randomUUID(), text: TEXT, ...fields }, headers);

test('a reflection costs one credit and is stored under its entry', async (t) => {
  const { user } = await setUp(t);
  const now = new Date().toISOString();
  const entry = { type: 'mood', id: randomUUID(), updatedAt: now, data: { createdAt: now, text: TEXT, mood: 2 } };
  await user.post('/sync', { changes: [entry] });

  const { body } = await ask(user, { mood: 2, entryId: entry.id });
  const { crisis, feelings, engine } = body.result;
  assert.deepEqual([crisis, feelings[0], engine, body.creditsLeft], [false, 'anxious', 'built-in', 4]);
  const [{ data }] = await liveRecords(user, 'reflection');
  assert.deepEqual([data.sourceId, data.step, isOutdated(data, entry.data)], [entry.id, body.result.step, false]);
});

test('a reflection is in the language of its entry, and a short answer in that of its thread', async (t) => {
  const { user } = await setUp(t);
  const language = async (fields, wanted) =>
    (await ask(user, fields, { 'accept-language': wanted })).body.result.language;
  const thread = [{ text: '来週の試験が不安で、何も手につかない', question: 'どの試験？' }];
  assert.equal(await language({ text: '試験が不安' }, 'en'), 'ja');
  assert.equal(await language({}, 'ja'), 'en');
  assert.equal(await language({ text: 'TOEIC', thread }, 'en'), 'ja');
});

test('hyperbole gets an ordinary reflection', async (t) => {
  const { user } = await setUp(t);
  for (const text of ['I am not skilled at this', 'this homework is killing me', '必死に勉強した']) {
    assert.equal((await ask(user, { text })).body.result.crisis, false, text);
  }
});

test('a crisis is answered at 0 credits, reaches no model and is not stored', async (t) => {
  const { user, model } = await setUpWithModel(t, { env: { FREE_CREDITS: '0' } });
  const inThread = { text: 'maybe', thread: [{ text: 'I want to die', question: 'Why?' }] };
  for (const fields of [{ text: 'I want to die' }, { text: '死にたい' }, { text: 'しにたい' }, inThread]) {
    const { status, body } = await ask(user, fields);
    assert.deepEqual([status, body.result.crisis, body.result.step], [200, true, '']);
  }
  assert.deepEqual([model.requests, await liveRecords(user, 'reflection')], [[], []]);
});

test('the built-in engine refuses another language for free, after the crisis check', async (t) => {
  const { user } = await setUp(t);
  assert.deepEqual(outcomeOf(await ask(user, { text: '오늘 너무 피곤해' })), [422, 'unsupported_language']);
  assert.equal((await ask(user, { text: '죽고 싶어' })).body.result.crisis, true);
  assert.equal(await creditsOf(user), 5);
});

test('a reply that could only ask is free, and the feeling that was tapped is then taken up', async (t) => {
  const { user } = await setUp(t);
  const { result, record, creditsLeft } = (await ask(user, { text: 'Went to the shop at five.' })).body;
  assert.deepEqual([result.feelings, result.offeredFeelings.length, record.data.free, creditsLeft], [[], 3, true, 5]);

  const again = (await ask(user, { text: 'Went to the shop at five.', chosenFeelings: ['lonely'] })).body;
  assert.deepEqual([again.result.feelings, again.creditsLeft], [['lonely'], 4]);
  assert.equal(again.result.fingerprint, result.fingerprint);
});

test('a model’s study step gives way where someone has died', async (t) => {
  const { user, model } = await setUpWithModel(t);
  model.answer = says({ ...ANSWER, summary: 'That is sad news.', feelings: ['sad'] });
  const { result } = (await ask(user, { text: 'My grandma died and I have a test' })).body;
  assert.deepEqual([result.engine, result.summary, result.stepIsStudy], ['model', 'That is sad news.', false]);
  assert.notEqual(result.step, ANSWER.step);
});

test('bad input is refused for free', async (t) => {
  const { user } = await setUp(t);
  for (const fields of [
    { text: ' ' },
    { text: 'a'.repeat(2001) },
    { mood: 6 },
    { feelings: ['hungry'] },
    { feelings: [null] },
    { thread: [{}] },
  ]) {
    assert.equal((await ask(user, fields)).status, 400, JSON.stringify(fields));
  }
  assert.equal(await creditsOf(user), 5);
});

test('a model gets the entry as data, and is told to answer in its language', async (t) => {
  const { user, model } = await setUpWithModel(t);
  const text = 'Hoy estoy muy cansada y no quiero estudiar';
  model.answer = says({ ...ANSWER, summary: 'Estás “muy cansada”.' });
  const { body } = await ask(user, { text, feelings: ['tired'] });

  const [instructions, data] = model.requests[0].messages.map(({ content }) => content);
  assert.deepEqual(
    [
      instructions.includes('Write in the language and script of the entry'),
      instructions.includes(text),
      JSON.parse(data).text,
    ],
    [true, false, text],
  );
  assert.deepEqual([body.result.engine, body.result.feelings, body.creditsLeft], ['model', ['tired', 'anxious'], 4]);
});

test('a model’s own crisis flag gives the same static message, free and unstored', async (t) => {
  const { user, model } = await setUpWithModel(t);
  model.answer = says({ ...ANSWER, crisis: true });
  const [flagged, matched] = [await ask(user), await ask(user, { text: 'I want to die' })];
  assert.deepEqual({ ...flagged.body.result, engine: 'built-in' }, matched.body.result);
  assert.deepEqual([await creditsOf(user), await liveRecords(user, 'reflection')], [5, []]);
});

test('after “I’m OK”, a model’s crisis flag no longer stops the student', async (t) => {
  const { user, model } = await setUpWithModel(t);
  model.answer = says({ ...ANSWER, crisis: true });
  const { result } = (await ask(user, { saidOk: true })).body;
  assert.deepEqual([result.crisis, result.engine, result.stepIsStudy], [false, 'built-in', false]);
});

test('a model’s reply that breaks a limit is dropped, for free', async (t) => {
  const { user, model } = await setUpWithModel(t);
  for (const fault of [
    { summary: 'You said “I am going to fail”.' },
    { summary: 'This sounds like an anxiety disorder.' },
    { question: 'As your therapist, may I ask why?' },
    { feelings: ['happy'] },
    { step: ' ' },
  ]) {
    model.answer = says({ ...ANSWER, ...fault });
    assert.deepEqual(outcomeOf(await ask(user, { mood: 1 })), [502, 'invalid_reply'], JSON.stringify(fault));
  }
  assert.equal(await creditsOf(user), 5);
});
