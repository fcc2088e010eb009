import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import countBy from 'lodash/countBy.js';
import times from 'lodash/times.js';
import { RESERVATION_MS } from '../quota/reservations.js';
import { createTestDatabase, createTestServer, spawnServer } from '../testing/index.js';
import { creditsOf, liveRecords, organize, outcomeOf, watchAd } from './testing/calls.js';
import { startScriptedModel } from './testing/scriptedModel.js';

/** One user, as seen through each of `count` server processes on one database. */
async function setUpProcesses(t, count, settings) {
  const [database, model] = await Promise.all([createTestDatabase(), startScriptedModel()]);
  const env = { ...database.env, MODEL_URL: model.url, ...settings };
  const servers = [];
  t.after(async () => {
    await Promise.all([model.close(), ...servers.map((server) => server.stop('SIGKILL'))]);
    await database.remove();
  });
  while (servers.length < count) servers.push(await spawnServer(env));
  const { token } = await servers[0].signUp();
  return { database, env, model, servers, token, users: servers.map((server) => server.as(token)) };
}

test('two processes behave as one', async (t) => {
  const { model, users } = await setUpProcesses(t, 2);
  const spread = (count, call) => Promise.all(times(count, (index) => call(users[index % 2])));

  await t.test('a cancel through one stops the charge in the other', async () => {
    const requestId = randomUUID();
    const open = model.hold();
    const call = organize(users[0], { requestId });
    await model.received(1);
    await users[1].post('/ai/cancel', { requestId });
    open();
    assert.deepEqual(outcomeOf(await call), [409, 'cancelled']);
    assert.equal(await creditsOf(users[1]), 5);
  });

  await t.test('copies of a request are answered once', async () => {
    const requestId = randomUUID();
    const answers = await spread(10, (user) => organize(user, { requestId }));
    for (const { body } of answers) assert.deepEqual(body, { ...answers[0].body, creditsLeft: 4 });
    assert.equal(model.requests.length, 2);
  });

  await t.test('ads stop at five, and fifty requests at the balance', async () => {
    assert.deepEqual(countBy(await spread(12, (user) => watchAd(user)), 'status'), { 200: 5, 429: 7 });
    assert.deepEqual(countBy(await spread(50, organize), 'status'), { 200: 9, 402: 41 });
    assert.equal((await liveRecords(users[0], 'reviewSummary')).length, 10);
  });
});

test('a crash charges nothing, and its reservation lapses', async (t) => {
  const { database, env, model, servers, token, users } = await setUpProcesses(t, 1, { FREE_CREDITS: '1' });
  const requestId = randomUUID();
  const open = model.hold();
  const lost = assert.rejects(organize(users[0], { requestId }));
  await model.received(1);
  let time = Date.now();
  await servers[0].stop('SIGKILL');
  await lost;
  open();

  const restarted = await createTestServer({ database, env, now: () => time });
  try {
    const user = restarted.as(token);
    assert.equal(await creditsOf(user), 1);
    time += RESERVATION_MS;
    const { status, body } = await organize(user, { requestId });
    assert.deepEqual([status, body.creditsLeft], [200, 0]);
  } finally {
    await restarted.close();
  }
});
