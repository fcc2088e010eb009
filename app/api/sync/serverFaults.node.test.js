import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { copyFileSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import keyBy from 'lodash/keyBy.js';
import sortBy from 'lodash/sortBy.js';
import times from 'lodash/times.js';
import { sqliteFile } from '../../../server/db/sqlite.js';
import { entry, pullAll, session } from '../../../server/sync/testing/records.js';
import { CLI, createTestDatabase, createTestServer, spawnServer } from '../../../server/testing/index.js';
import { openDevice, requestsTo } from './testing/device.js';

const KILLS = Number(process.env.KILLS ?? 6);
const CREDITS = 1_000_000;
const SETTINGS = { AI_ENGINE: 'standin', FREE_CREDITS: String(CREDITS) };

const organize = (client, requestId) => client.post('/ai/organize', { requestId, wentWell: `Read ${requestId}` });

/** Repeats `work` until the connection breaks. */
async function untilKilled(work) {
  try {
    for (;;) await work();
  } catch (error) {
    const broken = error.isAxiosError ? !error.response : /^(fetch failed|terminated)$/.test(error.message);
    if (!broken) throw error;
  }
}

test(`${KILLS} kill -9s during sync and AI calls lose no acknowledged write and charge no failed call`, async (context) => {
  const database = await createTestDatabase();
  const start = () => spawnServer({ ...database.env, ...SETTINGS });
  let server = await start();
  const opened = [];
  context.after(async () => {
    await Promise.all([server.stop('SIGKILL'), ...opened.map((each) => each.close())]);
    await database.remove();
  });
  const { token } = await server.signUp();
  const device = await openDevice({ requests: requestsTo(() => server.url, token) });
  const [acknowledged, asked, answered] = [[], [], []];

  // The device would send a lost write again, and so hide the loss. It must never be told to.
  device.around = async (name, send, [changes]) => {
    const reply = await send();
    assert.equal(reply.reset, undefined);
    if (name === 'push') acknowledged.push(...changes);
    return reply;
  };
  const write = () => device.store.save(times(10, () => session())).then(device.sync);
  async function ask() {
    asked.push(randomUUID());
    const requestId = asked.at(-1);
    assert.equal((await organize(server.as(token), requestId)).status, 200);
    answered.push(requestId);
  }

  for (let kill = 0; kill < KILLS; kill++) {
    const work = Promise.all([
      untilKilled(write),
      ...times(5, (index) => sleep(index * 60).then(() => untilKilled(ask))),
    ]);
    // However slow the machine, each kill comes once both kinds of work are flowing, at a different point in them.
    const [writes, answers] = [acknowledged.length, answered.length];
    while (acknowledged.length === writes || answered.length === answers) {
      await Promise.race([work.then(() => assert.fail('The server went away by itself.')), sleep(5)]);
    }
    await sleep((kill * 37) % 120);
    await Promise.all([server.stop('SIGKILL'), work]);
    server = await start();
  }

  // Five minutes on, every reservation that a kill left behind has lapsed.
  const reader = await createTestServer({ database, env: SETTINGS, now: () => Date.now() + 300_000 });
  opened.push(reader);
  const user = reader.as(token);
  const charged = async () => CREDITS - (await user.get('/ai/quota')).body.creditsLeft;
  const stored = keyBy(await pullAll(user), 'id');
  const results = Object.values(stored).filter(({ type }) => type === 'reviewSummary').length;
  assert.ok(answered.length < asked.length);
  for (const { id, updatedAt } of acknowledged) assert.equal(stored[id]?.updatedAt, updatedAt);
  assert.ok(results >= answered.length);
  assert.equal(await charged(), results);

  await Promise.all(answered.map((requestId) => organize(user, requestId)));
  assert.equal(await charged(), results);
  await device.sync();
  assert.deepEqual(device.contents(), sortBy(await pullAll(user), 'id'));
  context.diagnostic(
    `${acknowledged.length} writes acknowledged; ${asked.length} AI calls, ${answered.length} answered, ${results} stored and charged`,
  );
});

test('after `reading-timer backup` is restored, a device sends again what the server lost', async (context) => {
  const [live, restored] = times(2, () => mkdtempSync(join(tmpdir(), 'reading-timer-')));
  let server = await spawnServer({ DATA_DIR: live, ...SETTINGS });
  context.after(async () => {
    await server.stop();
    for (const folder of [live, restored]) rmSync(folder, { recursive: true });
  });
  const user = await server.signUp();
  const device = await openDevice({ requests: requestsTo(() => server.url, user.token) });
  const early = await device.store.save(entry());
  await device.sync();
  execFileSync(process.execPath, [CLI, 'backup', join(live, 'backup')], { env: { DATA_DIR: live } });

  await device.store.remove(early.id);
  await device.store.save(session());
  await organize(user, randomUUID());
  await device.sync();
  const before = device.contents();
  assert.equal(before.length, 3);

  await server.stop();
  copyFileSync(join(live, 'backup'), sqliteFile(restored));
  server = await spawnServer({ DATA_DIR: restored, ...SETTINGS });
  await device.sync();
  assert.deepEqual(sortBy(await pullAll(server.as(user.token)), 'id'), before);
  assert.equal((await server.as(user.token).get('/ai/quota')).body.creditsLeft, CREDITS);
});
