import { randomUUID } from 'node:crypto';
import { TEST_RECEIPT } from '#domain/quota.js';
import { TASKS } from '../ai/tasks/index.js';
import { entry, session } from '../sync/testing/records.js';
import { createAuthenticator } from './authenticator.js';

// A passkey needs a host name, and `fetch` cannot set the Host header.
const HOST = { 'x-forwarded-host': 'localhost' };

async function newPasskey(user) {
  const { body } = await user.post('/account/passkeys/options', { password: user.password }, HOST);
  return createAuthenticator('http://localhost').create(body);
}

const proof = ({ password }) => ({ password });
const requestId = () => ({ requestId: randomUUID() });

/** A body that each route accepts from `user`. A route that is not here takes none. */
const BODIES = {
  'POST /auth/signup': ({ password }) => ({
    email: `${randomUUID()}@example.com`,
    password,
    displayName: 'Mei',
    timeZone: 'Asia/Tokyo',
  }),
  'POST /auth/signin': ({ email, password }) => ({ email, password }),
  'POST /auth/recover': ({ email, password, recoveryCodes }) => ({
    email,
    code: recoveryCodes[0],
    newPassword: password,
  }),
  'POST /auth/exists': ({ user }) => ({ id: user.id }),
  'POST /account/name': () => ({ displayName: 'Mei' }),
  'POST /account/email': ({ email, password }) => ({ email, password }),
  'DELETE /account/devices': () => ({ id: 'no-such-device' }),
  'POST /account/verify': proof,
  'POST /account/password': ({ password }) => ({ password, newPassword: password }),
  'POST /account/recovery-codes': proof,
  'POST /account/passkeys/options': proof,
  'POST /account/passkeys': async (user) => ({ passkey: await newPasskey(user) }),
  'DELETE /account/passkeys': () => ({ id: 'bm8tc3VjaC1rZXk' }),
  'DELETE /account': proof,
  'POST /account/subscription': () => ({ receipt: TEST_RECEIPT }),
  'POST /sync': () => ({ changes: [session(), entry()] }),
  'POST /ai/ad-bonus': requestId,
  'POST /ai/cancel': requestId,
  'POST /ai/follow-up': () => ({ recordId: randomUUID() }),
  ...Object.fromEntries(TASKS.map(({ name, sample }) => [`POST /ai/${name}/price`, () => sample])),
  ...Object.fromEntries(TASKS.map(({ name, sample }) => [`POST /ai/${name}`, () => ({ ...requestId(), ...sample })])),
  // That task's own sample is of a subject that only a model can do.
  'POST /ai/questions': () => ({ ...requestId(), subject: 'Math', style: 'school', difficulty: 3, count: 10 }),
};

/** Settings under which every route works, as often as it is called. */
export const EVERYTHING_ON = {
  TEST_PURCHASES: 'on',
  TRUST_PROXY: '127.0.0.1',
  FREE_CREDITS: '1000000',
  SUBSCRIBER_CREDITS: '1000000',
  IOS_APP_ID: 'ABCDE12345.app.readingtimer',
  ANDROID_APP_ID: 'app.readingtimer',
};

export const nameOf = ({ method, url }) => `${method} ${url}`;

export const sampleBody = async (route, user) => BODIES[nameOf(route)]?.(user);

export const callRoute = (client, { method, url }, body, headers) =>
  client.call(method, url, body, { ...HOST, ...headers });

/** Whether a route, when it succeeds, leaves the caller's token dead. */
export const endsSession = (route) =>
  ['POST /auth/signout', 'POST /auth/recover', 'DELETE /account'].includes(nameOf(route));
