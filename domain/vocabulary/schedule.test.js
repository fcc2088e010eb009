import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { addDays, dayOf, daysBetween, timeAt, toInstant } from '../dates.js';
import { derivedId } from '../ids.js';
import { card } from '../records/vocabulary.js';
import { ANSWERS, answerCard, dueCards, newCard, nextInterval, queuedCard, withDailyLimit } from './schedule.js';

process.env.TZ = 'America/New_York';

const now = timeAt('2026-10-31', '23:30');
const fresh = newCard(derivedId('deck'), { term: 'gentle', meaning: '優しい' }, now);

test('a new card is due now, and its next intervals are 1, 2, 3 and 4 days', () => {
  assert.equal(dueCards([{ data: fresh }], dayOf(now)).length, 1);
  assert.deepEqual(
    ANSWERS.map((answer) => nextInterval(fresh, answer)),
    [1, 2, 3, 4],
  );
});

test('Again makes a card due tomorrow and drops its ease by 0.2, to no less than 1.3', () => {
  assert.deepEqual(answerCard({ ease: 2.5, intervalDays: 40 }, 'again', now), {
    ease: 2.3,
    intervalDays: 1,
    dueAt: toInstant(timeAt('2026-11-01')),
  });
  assert.equal(answerCard({ ease: 2.3, intervalDays: 1 }, 'again', now).ease, 2.1);
  assert.equal(answerCard({ ease: 1.4, intervalDays: 1 }, 'again', now).ease, 1.3);
});

test('a card is due from the start of its local day', () => {
  const cards = [{ data: { dueAt: toInstant(timeAt('2026-11-01', '23:59')) } }];
  assert.deepEqual(dueCards(cards, '2026-10-31'), []);
  assert.deepEqual(dueCards(cards, '2026-11-01'), cards);
});

test('intervals equal the products worked in whole numbers', () => {
  for (let tenths = 13; tenths <= 25; tenths += 1) {
    for (let intervalDays = 1; intervalDays <= 1000; intervalDays += 1) {
      const hundredths = { hard: 120, good: tenths * 10, easy: tenths * 13 };
      for (const [answer, factor] of Object.entries(hundredths)) {
        const expected = Number((BigInt(intervalDays * factor) + 99n) / 100n);
        assert.equal(nextInterval({ intervalDays, ease: tenths / 10 }, answer), expected);
      }
    }
  }
});

test('any run of answers leaves a valid card, due after the interval that its button showed', () => {
  const staysValid = (answers) => {
    let data = fresh;
    for (const answer of answers) {
      const shown = nextInterval(data, answer);
      data = { ...data, ...answerCard(data, answer, now) };
      card.schema.validateSync(data, { strict: true });
      assert.equal(daysBetween(dayOf(now), dayOf(data.dueAt)), shown);
    }
  };
  const runs = fc.array(fc.constantFrom(...ANSWERS), { maxLength: 40, size: 'max' });
  fc.assert(fc.property(runs, staysValid), { seed: 1, examples: [[Array(30).fill('easy')]] });
});

const deckId = derivedId('deck');
const listOf = (length) =>
  Array.from({ length }, (_, id) => ({
    id,
    data: queuedCard(deckId, { term: `${id}`, meaning: 'x' }, now - 999 + id),
  }));
const dueOn = (day, cards, newPerDay) =>
  dueCards(withDailyLimit(cards, [{ id: deckId, data: { newPerDay } }], day), day).map(({ id }) => id);

test('of 300 listed cards 20 are due, also after a month off, and a card added by hand is due beside them', () => {
  const cards = [...listOf(300), { id: 'by hand', data: fresh }];
  for (const day of [dayOf(now), addDays(dayOf(now), 30)]) {
    assert.deepEqual(dueOn(day, cards), [...Array(20).keys(), 'by hand']);
  }
  assert.equal(dueOn(dayOf(now), cards, 50).length, 51);
});

test('answered cards use up the day’s number, and an answer taken back gives its place back', () => {
  const today = dayOf(now);
  const answering = fc.property(fc.integer({ min: 1, max: 9 }), fc.nat(12), (perDay, answered) => {
    const cards = listOf(40);
    for (const { data } of cards.slice(0, answered)) Object.assign(data, answerCard(data, 'easy', now));
    cards.forEach(({ data }) => card.schema.validateSync(data, { strict: true }));
    assert.equal(dueOn(today, cards, perDay).length, Math.max(0, perDay - answered));
    assert.equal(dueOn(addDays(today, 1), cards, perDay).length, perDay);

    for (const { data } of cards) data.dueAt = data.queuedAt;
    assert.equal(dueOn(today, cards, perDay).length, perDay);
  });
  fc.assert(answering, { seed: 1 });
});
