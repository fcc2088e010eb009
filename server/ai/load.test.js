// One student, or one class, must not hold up the rest.
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import range from 'lodash/range.js';
import sumBy from 'lodash/sumBy.js';
import times from 'lodash/times.js';
import { rowFromVersion, toVersion } from '../sync/rows.js';
import { recordsReader } from './recordsReader.js';
import reflect from './tasks/reflect/index.js';
import { creditsOf, eventually, outcomeOf, setUp } from './testing/calls.js';
import { readingTask, sendEssay } from './testing/readingTask.js';

test('forty essays each learn their place and get a grade, and a reflection waits for none of them', async (t) => {
  let open;
  const gate = new Promise((resolve) => (open = resolve));
  const graded = [];
  let begun = false;
  async function builtIn({ essay }) {
    begun = true;
    await gate;
    graded.push(essay);
    return { score: 50 };
  }
  const precheck = t.mock.fn();
  const config = { aiTasks: [{ ...readingTask, precheck, builtIn }, reflect] };
  const { user } = await setUp(t, { config, env: { FREE_CREDITS: '81' } });
  const ids = times(40, () => randomUUID());
  const send = (n, fields) => sendEssay(user, `Essay ${n}`, { requestId: ids[n], ...fields });

  const first = send(0);
  await eventually(() => begun);
  const places = [];
  for (const n of range(1, 40)) places.push((await send(n, { waitSeconds: 0 })).body.error.place);
  assert.deepEqual(places, range(1, 40));

  const reflection = await user.post('/ai/reflect', { requestId: randomUUID(), ...reflect.sample });
  assert.deepEqual([reflection.status, graded], [200, []]);

  open();
  const answers = await Promise.all([first, ...range(1, 40).map((n) => send(n))]);
  assert.deepEqual([answers.filter(({ status }) => status === 200).length, graded.length], [40, 40]);
  assert.equal(await creditsOf(user), reflection.body.creditsLeft - 80);
  assert.equal(precheck.mock.callCount(), 40);
});

test('with 5,000 cards of 40 KB, questions read no card that they do not need, and never over 4 MB', async (t) => {
  const { server, user } = await setUp(t);
  const [large, small] = [randomUUID(), randomUUID()];
  const row = (type, id, data, seq) =>
    rowFromVersion(toVersion({ type, id, data, updatedAt: new Date(seq).toISOString() }), user.user.id, seq);
  const insert = (rows) => server.db.insertInto('records').values(rows).execute();
  const card = (deckId, n, extra) =>
    row('card', randomUUID(), { deckId, term: `term ${n}`, meaning: `sense ${n}`, extra }, n);
  await insert([row('deck', large, { name: 'Heavy' }, 1), row('deck', small, { name: 'Kanji' }, 2)]);
  await insert(range(3, 9).map((n) => card(small, n)));
  // Only the latest 200 are written at full size. The rest just say that they are, which is all that may be read of them.
  for (const from of range(10, 5010, 100)) {
    const cards = range(from, from + 100).map((n) => card(large, n, n >= 4810 && 'x'.repeat(40_000)));
    await insert(cards.map((one) => ({ ...one, bytes: 40_100 })));
  }

  const ask = (subject) =>
    user.post('/ai/questions', { requestId: randomUUID(), subject, style: 'school', difficulty: 1, count: 3 });
  assert.deepEqual(outcomeOf(await ask('Biology')), [422, 'unsupported_subject']);
  for (const subject of ['Heavy', 'Kanji', 'Vocabulary'])
    assert.equal((await ask(subject)).body.result.items.length, 3);
  const read = await recordsReader(server.db, user.user.id)('card');
  assert.equal(read.length, 104);
  assert.ok(sumBy(read, ({ data }) => data.extra.length) < 4 * 2 ** 20);
});
