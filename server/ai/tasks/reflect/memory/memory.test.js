import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { MEMORY_ID } from '#domain/journal/memory.js';
import { liveRecords, setUp } from '../../../testing/calls.js';

const WORRY = 'I am worried about the chemistry exam';
const HELPED = 'tried it and it really helped, the zebra notebook especially';

const daysAgo = (days) => new Date(Date.now() - days * 86_400_000).toISOString();
const dateOf = (days) =>
  new Date(daysAgo(days)).toLocaleDateString('en', { day: 'numeric', month: 'long', timeZone: 'UTC' });

async function journal(t) {
  const { user, server } = await setUp(t, { env: { FREE_CREDITS: '50' } });
  const push = (record) => user.post('/sync', { changes: [{ updatedAt: daysAgo(0), data: {}, ...record }] });
  async function write(text, days, more) {
    const id = randomUUID();
    await push({
      type: 'mood',
      id,
      data: { createdAt: daysAgo(days), date: daysAgo(days).slice(0, 10), text, ...more },
    });
    return id;
  }
  const send = async (request) => ({ request, ...(await user.post('/ai/reflect', request)).body });
  const reflect = async (text, days, more) =>
    send({ requestId: randomUUID(), text, entryId: await write(text, days), ...more });
  return { user, server, push, write, send, reflect };
}

test('a repeated worry is noticed, and its last step is asked after', async (t) => {
  const { reflect } = await journal(t);
  const first = await reflect(WORRY, 5);
  const second = await reflect(WORRY, 2);
  assert.ok(second.result.summary.includes(dateOf(5)) && second.result.summary.endsWith(first.result.step));
  assert.equal(second.result.question, second.record.data.recalls[0].question);
});

test('an entry that was never reflected on is remembered too, and one about something else is not', async (t) => {
  const { write, reflect } = await journal(t);
  await write('so nervous about my maths exam', 9);
  await write('I had a fight with my best friend', 3);
  const { summary } = (await reflect(WORRY, 0)).result;
  assert.deepEqual([summary.includes(dateOf(9)), summary.includes(dateOf(3))], [true, false]);
});

test('what helped is recalled, and is forgotten everywhere with its entry', async (t) => {
  const { user, push, write, send, reflect } = await journal(t);
  const first = await reflect(WORRY, 5);
  const answerId = await write(HELPED, 4, { replyTo: first.record.id });
  const second = await reflect(WORRY, 0);
  assert.ok(second.result.summary.includes(`“${HELPED}”`));

  for (const id of [answerId, first.request.entryId]) await push({ type: 'mood', id, deleted: true });
  const left = [await send(second.request), await reflect(WORRY, 0), await liveRecords(user, 'reflection')];
  assert.doesNotMatch(JSON.stringify(left), new RegExp(`zebra|${dateOf(5)}\\b|${dateOf(4)}\\b`));
});

test('an entry that showed a sign of crisis is never brought up again', async (t) => {
  const { write, reflect } = await journal(t);
  await write('So worried about the chemistry exam that I want to die', 3);
  assert.deepEqual((await reflect(WORRY, 0)).record.data.recalls, []);
});

test('with memory off, by the request or by the account, nothing earlier is drawn on', async (t) => {
  const { push, reflect } = await journal(t);
  await reflect(WORRY, 5);
  assert.deepEqual((await reflect(WORRY, 1, { memory: false })).record.data.recalls, []);
  await push({ type: 'journalMemory', id: MEMORY_ID, data: { on: false } });
  assert.deepEqual((await reflect(WORRY, 0)).record.data.recalls, []);
});

test('one student’s entries are not another’s memory', async (t) => {
  const { server, reflect } = await journal(t);
  await reflect(WORRY, 5);
  const other = await server.signUp();
  const { record } = (await other.post('/ai/reflect', { requestId: randomUUID(), text: WORRY })).body;
  assert.deepEqual(record.data.recalls, []);
});

test('the same worry every day for a fortnight never gets the same words', async (t) => {
  const { reflect } = await journal(t);
  const replies = [];
  for (let days = 13; days >= 0; days -= 1) replies.push(await reflect(WORRY, days));
  for (const partOf of [
    ({ record }) => record.data.summary,
    ({ result }) => result.question,
    ({ result }) => result.step,
  ])
    assert.equal(new Set(replies.map(partOf).filter(Boolean)).size, 14);
});
