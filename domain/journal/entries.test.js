import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { mood } from '../records/journal.js';
import { reflectionRequest, THREAD_TURNS } from '../records/reflection.js';
import { averageMood, editedEntry, entryClock, entryDay, entrySearch, journalDays, newEntry } from './entries.js';
import { reflectionRequestFor } from './thread.js';

const MONDAY_IN_TOKYO = Date.parse('2026-03-01T22:30:00Z');
const write = (fields, now = MONDAY_IN_TOKYO) => ({ id: crypto.randomUUID(), data: newEntry(fields, now) });

test.beforeEach(() => {
  process.env.TZ = 'Asia/Tokyo';
});

test('an entry written on Monday 07:30 in Tokyo reads so in Los Angeles, also after an edit there', () => {
  const entry = write({ text: 'Early start' });
  process.env.TZ = 'America/Los_Angeles';
  assert.deepEqual([entryDay(entry), entryClock(entry)], ['2026-03-02', '07:30']);
  const { date, clock } = editedEntry(entry, { text: 'Very early', date: entryDay(entry) });
  assert.deepEqual([date, clock], ['2026-03-02', '07:30']);
});

test('an entry about yesterday, or moved there, stands under that day with no time', () => {
  const late = write({ text: 'About Sunday', date: '2026-03-01' });
  const today = write({ mood: 3 }, MONDAY_IN_TOKYO - 1000);
  assert.equal(entryClock(late), null);
  assert.deepEqual(journalDays([today, late]), [
    { day: '2026-03-02', entries: [today] },
    { day: '2026-03-01', entries: [late] },
  ]);
  assert.equal(editedEntry(today, { text: '', mood: 3, date: '2026-02-27' }).clock, null);
});

test('wherever an entry is moved, it has its time on the day of its writing and on no other', () => {
  const days = fc.array(fc.constantFrom('2026-03-02', '2026-03-01', '2025-12-31'));
  const keepsItsTime = (moves) => {
    let entry = write({ mood: 3 });
    process.env.TZ = 'America/Los_Angeles';
    for (const date of moves) {
      entry = { data: { ...entry.data, ...editedEntry(entry, { text: '', mood: 3, date }) } };
      mood.schema.validateSync(entry.data, { strict: true });
      assert.deepEqual([entryDay(entry), entryClock(entry)], [date, date === '2026-03-02' ? '07:30' : null]);
    }
    process.env.TZ = 'Asia/Tokyo';
  };
  fc.assert(fc.property(days, keepsItsTime), { seed: 5 });
});

test('moods 2 and 4 and an entry with none are three entries that average 3', () => {
  const [{ entries }] = journalDays([write({ mood: 2 }), write({ mood: 4 }), write({ text: 'Hm', mood: null })]);
  assert.deepEqual([entries.length, averageMood(entries)], [3, 3]);
  assert.equal(averageMood([write({ text: 'Hm' })]), null);
});

test('an entry needs text or a mood, and takes 2,000 code points', () => {
  const valid = (fields) => mood.schema.isValidSync(write(fields).data, { strict: true });
  assert.deepEqual([{ mood: 1 }, { text: '😀'.repeat(2000) }].map(valid), [true, true]);
  const refused = [{ text: ' \n' }, { feelings: ['calm'] }, { text: 'あ'.repeat(2001) }, { mood: 6 }];
  assert.deepEqual(refused.map(valid), [false, false, false, false]);
});

test('an entry with a time that no clock shows is refused', () => {
  const valid = (clock) => mood.schema.isValidSync({ ...write({ mood: 3 }).data, clock }, { strict: true });
  assert.deepEqual(['23:59', null, '24:00', 'noon', ''].map(valid), [true, true, false, false, false]);
});

test('every entry stands under exactly one day, the latest day first', () => {
  const times = fc.array(fc.integer({ min: 0, max: 20 * 86_400_000 }));
  const isGroupedByDay = (offsets) => {
    const entries = offsets.map((offset) => write({ mood: 3 }, MONDAY_IN_TOKYO + offset));
    const days = journalDays(entries);
    assert.equal(days.flatMap((day) => day.entries).length, entries.length);
    assert.ok(days.every(({ day }, index) => !index || day < days[index - 1].day));
    assert.ok(days.every((group) => group.entries.every((entry) => entryDay(entry) === group.day)));
  };
  fc.assert(fc.property(times, isGroupedByDay), { seed: 5 });
});

test('search finds accents and curly quotes however they are typed', () => {
  const entries = ['Café with Zoë, I can’t “focus”', "cafe, can't"].map((text) => write({ text }));
  const search = entrySearch(({ data }) => data.text);
  for (const query of ["cafe can't", 'café can’t']) assert.deepEqual(search(entries, query), entries);
  assert.deepEqual(search(entries, 'zoe "focus"'), [entries[0]]);
});

test('search wants every word, and ignores case, width and the kana script', () => {
  const entries = ['Mock EXAM (.*) went badly', 'テストが不安', 'exam'].map((text) => write({ text }));
  const search = entrySearch(({ data }) => data.text);
  assert.deepEqual(search(entries, 'ｅｘａｍ  mock'), [entries[0]]);
  assert.deepEqual(search(entries, 'てすと'), [entries[1]]);
  assert.deepEqual(search(entries, '.*'), [entries[0]]);
  assert.equal(search(entries, ' '), entries);
});

function conversation(turns) {
  const records = new Map();
  let entry = write({ text: 'entry 0' });
  for (let turn = 0; turn < turns; turn++) {
    const data = { sourceId: entry.id, question: `question ${turn}`, step: `step ${turn}` };
    const reflection = { id: crypto.randomUUID(), data };
    records.set(entry.id, entry).set(reflection.id, reflection);
    entry = write({ text: `entry ${turn + 1}`, replyTo: reflection.id });
  }
  return { entry, records };
}

test('an answer is sent with the latest turns of its thread, oldest first', () => {
  const { entry, records } = conversation(THREAD_TURNS + 1);
  const request = reflectionRequestFor(entry, (id) => records.get(id));
  assert.equal(request.thread.length, THREAD_TURNS);
  assert.deepEqual(request.thread[0], { text: 'entry 1', question: 'question 1', step: 'step 1' });
  assert.ok(reflectionRequest.isValidSync(request, { strict: true }));
});

test('an answer whose reflection was deleted is sent alone', () => {
  const { entry, records } = conversation(2);
  records.delete(entry.data.replyTo);
  assert.deepEqual(reflectionRequestFor(entry, (id) => records.get(id)).thread, []);
});
