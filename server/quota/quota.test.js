import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import countBy from 'lodash/countBy.js';
import times from 'lodash/times.js';
import { TEST_RECEIPT } from '#domain/quota.js';
import { creditsOf, organize, outcomeOf, setUp, setUpWithModel, watchAd } from '../ai/testing/calls.js';
import { cli } from '../testing/index.js';

const buy = (user, receipt = TEST_RECEIPT) => user.post('/account/subscription', { receipt });

test('at 0 credits a call is a 402, and one ad gives one credit however often it is reported', async (t) => {
  const { user } = await setUp(t, { env: { FREE_CREDITS: '0' } });
  const { status, body } = await organize(user);
  assert.deepEqual([status, body.error.creditsLeft, body.error.cost], [402, 0, 1]);
  const requestId = randomUUID();
  await Promise.all(times(4, () => watchAd(user, requestId)));
  assert.equal(await creditsOf(user), 1);
  assert.equal((await organize(user)).body.creditsLeft, 0);
});

test('days and months turn in the time zone of sign-up, and ad credits end with their month', async (t) => {
  let time = Date.parse('2026-03-30T14:59:00Z');
  const { server, user: utc } = await setUp(t, { now: () => time });
  const tokyo = await server.signUp({ timeZone: 'Asia/Tokyo' });
  for (const user of [utc, tokyo]) {
    assert.deepEqual(countBy(await Promise.all(times(8, () => watchAd(user))), 'status'), { 200: 5, 429: 3 });
    await organize(user);
  }

  time = Date.parse('2026-03-30T15:00:00Z');
  assert.deepEqual(outcomeOf(await watchAd(utc)), [429, 'ad_limit']);
  assert.equal((await watchAd(tokyo)).body.creditsLeft, 10);

  time = Date.parse('2026-03-31T15:00:00Z');
  assert.equal(await creditsOf(utc), 9);
  const { result, creditsLeft } = (await tokyo.get('/ai/quota')).body;
  assert.deepEqual([creditsLeft, result.periodStart, result.renewsOn], [5, '2026-04-01', '2026-05-01']);
});

test('a call that runs over midnight is charged to the month that it was reserved in', async (t) => {
  let time = Date.parse('2026-03-31T23:59:58Z');
  const { user, model } = await setUpWithModel(t, { now: () => time });
  const open = model.hold();
  const call = organize(user);
  await model.received(1);
  time += 5000;
  open();
  assert.equal((await call).body.creditsLeft, 5);
});

test('nobody subscribes by the app’s word, and ads can be turned off', async (t) => {
  const { user } = await setUp(t, { env: { ADS: 'off' } });
  assert.deepEqual(outcomeOf(await buy(user)), [403, 'no_store']);
  assert.deepEqual(outcomeOf(await watchAd(user)), [403, 'no_ads']);
  const { result, creditsLeft } = (await user.get('/ai/quota')).body;
  assert.deepEqual([result.tier, result.ads, result.offer.testPurchases, creditsLeft], ['free', false, false, 5]);
});

test('a test purchase gives 200 credits and no ads; after it ends, an ad still gives a credit', async (t) => {
  const { user } = await setUp(t, { env: { TEST_PURCHASES: 'on' } });
  assert.deepEqual(outcomeOf(await buy(user, 'made up')), [403, 'bad_receipt']);
  assert.equal((await buy(user)).body.creditsLeft, 200);
  assert.deepEqual(outcomeOf(await watchAd(user)), [403, 'no_ads']);
  await Promise.all(times(8, () => organize(user)));
  assert.equal((await user.delete('/account/subscription')).body.creditsLeft, 0);
  assert.equal((await watchAd(user)).body.creditsLeft, 1);
});

test('reading-timer tier changes an account on a running server', async (t) => {
  const { server, user } = await setUp(t);
  const tier = (...args) => cli(['tier', ...args], server.env);
  await tier(user.email.toUpperCase(), 'sub');
  assert.equal(await creditsOf(user), 200);
  await assert.rejects(tier('nobody@example.com', 'sub'), /No account has the email/);
  await assert.rejects(tier(user.email, 'gold'), /Usage/);
  await tier(user.email, 'free');
  assert.equal(await creditsOf(user), 5);
});
