import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { createTestServer } from '../../testing/index.js';
import { startScriptedModel } from './scriptedModel.js';

export const organize = (user, fields, headers) =>
  user.post('/ai/organize', { requestId: randomUUID(), wentWell: 'Read chapter 3.', ...fields }, headers);

export const watchAd = (user, requestId = randomUUID()) => user.post('/ai/ad-bonus', { requestId });

export const creditsOf = async (user) => (await user.get('/ai/quota')).body.creditsLeft;

export const outcomeOf = ({ status, body }) => [status, body.error?.code];

export async function liveRecords(user, type) {
  const { changes } = (await user.get('/sync')).body;
  return changes.filter((record) => record.type === type && !record.deleted);
}

/** A server and a new user, gone when the test `t` ends. */
export async function setUp(t, options) {
  const server = await createTestServer({ logger: false, ...options });
  t.after(() => server.close());
  return { server, user: await server.signUp() };
}

/** The same, with a scripted model as the engine. */
export async function setUpWithModel(t, options) {
  const model = await startScriptedModel();
  t.after(() => model.close());
  return { model, ...(await setUp(t, { ...options, env: { MODEL_URL: model.url, ...options?.env } })) };
}

/** Gives what `read` gives, once that is truthy. */
export async function eventually(read) {
  for (;;) {
    const value = await read();
    if (value) return value;
    await sleep(20);
  }
}
