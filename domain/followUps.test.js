import assert from 'node:assert/strict';
import { test } from 'node:test';
import { linesOf, openFollowUps, tickChange } from './followUps.js';
import { sessionRecord, subjectsNamed } from './testing/sessions.js';

const sessions = [
  sessionRecord('Math', '2027-01-01T10:00Z', 30, { notes: 'Redo 7\nAsk about limits' }),
  sessionRecord('English', '2027-01-03T10:00Z', 30, { notes: 'Look up lieu' }),
];
const step = { id: 'step', data: { text: 'Open the book', createdAt: '2027-01-02T10:00:00.000Z', fromJournal: true } };
const open = (options) => openFollowUps({ sessions, followUps: [], ...options });
const texts = (options) => open(options).map(({ text }) => text);

test('each different line of the notes is one follow-up, without its bullet', () => {
  assert.deepEqual(linesOf('- one\r\n\n・二つ目\n one \n-5 is odd'), ['one', '二つ目', '-5 is odd']);
});

test('follow-ups come newest first, for all subjects or for one', () => {
  assert.deepEqual(texts(), ['Look up lieu', 'Redo 7', 'Ask about limits']);
  assert.deepEqual(texts({ limit: 2 }), ['Look up lieu', 'Redo 7']);
  assert.deepEqual(texts({ subject: subjectsNamed('Math').of('Math') }), ['Redo 7', 'Ask about limits']);
});

test('a tick closes one line, is the same record on every device, and can be taken back', () => {
  const [, redo] = open();
  const [tick, untick] = [tickChange(redo, true, 0), tickChange(redo, false, 1000)];
  assert.equal(tick.id, untick.id);
  assert.deepEqual(texts({ followUps: [tick] }), ['Look up lieu', 'Ask about limits']);
  assert.equal(texts({ followUps: [untick] }).length, 3);
});

test("J5: a reflection's step shows only while the journal is open", () => {
  assert.equal(texts({ followUps: [step], withJournal: true })[1], 'Open the book');
  assert.ok(!texts({ followUps: [step], withJournal: false }).includes('Open the book'));
});
