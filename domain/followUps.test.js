import assert from 'node:assert/strict';
import { test } from 'node:test';
import { keepAsThoughtChange, linesOf, listFollowUps, tickChange } from './followUps.js';
import { isIn } from './sessions/recent.js';
import { sessionRecord, subjectsNamed } from './testing/sessions.js';

const sessions = [
  sessionRecord('Math', '2027-01-01T10:00Z', 30, { notes: 'Redo 7\nAsk about limits' }),
  sessionRecord('English', '2027-01-03T10:00Z', 30, { notes: 'Look up lieu' }),
];
const step = { id: 'step', data: { text: 'Open the book', createdAt: '2027-01-02T10:00:00.000Z', fromJournal: true } };
const open = (options) => listFollowUps({ sessions, followUps: [], ...options });
const texts = (options) => open(options).map(({ text }) => text);

test('each different line of the notes is one follow-up, without its bullet', () => {
  assert.deepEqual(linesOf('- one\r\n\n・二つ目\n one \n-5 is odd'), ['one', '二つ目', '-5 is odd']);
});

test('follow-ups come newest first, for all subjects or for one', () => {
  assert.deepEqual(texts(), ['Look up lieu', 'Redo 7', 'Ask about limits']);
  assert.deepEqual(texts({ limit: 2 }), ['Look up lieu', 'Redo 7']);
  assert.deepEqual(texts({ wanted: isIn(subjectsNamed('Math').of('Math')) }), ['Redo 7', 'Ask about limits']);
});

test('a tick closes one line, is the same record on every device, and can be taken back', () => {
  const [, redo] = open();
  const [tick, untick] = [tickChange(redo, true, 0), tickChange(redo, false, 1000)];
  assert.equal(tick.id, untick.id);
  assert.deepEqual(texts({ followUps: [tick] }), ['Look up lieu', 'Ask about limits']);
  assert.equal(texts({ followUps: [untick] }).length, 3);
});

const withNotes = (notes) => [{ ...sessions[0], data: { ...sessions[0].data, notes } }];

test('ticked follow-ups are listed apart', () => {
  const followUps = [tickChange(open()[1], true, 0)];
  assert.deepEqual(texts({ followUps, done: true }), ['Redo 7']);
});

test('a tick stays when a typo is mended, and does not pass to another task', () => {
  const ticked = (before, after) => {
    const tick = tickChange(open({ sessions: withNotes(before) })[0], true, 0);
    return texts({ sessions: withNotes(after), followUps: [tick], done: true });
  };
  assert.deepEqual(ticked('Ask abuot limits', 'Ask about limits\nAsk about lists'), ['Ask about limits']);
  assert.deepEqual(ticked('ベクトルを複習する', 'ベクトルを復習する'), ['ベクトルを復習する']);
  assert.deepEqual(ticked('Redo 7', 'Redo 8'), []);
  assert.deepEqual(ticked('Ask about limits', 'Ask about vectors'), []);
  assert.deepEqual(ticked('Ask about limits', 'Ask about limits\nAsk about lists'), ['Ask about limits']);
});

test('a mended line can be opened again', () => {
  const mended = withNotes('Ask about limits');
  const tick = tickChange(open({ sessions: withNotes('Ask abuot limits') })[0], true, 0);
  const reopen = tickChange(open({ sessions: mended, followUps: [tick], done: true })[0], false, 1);
  assert.deepEqual(texts({ sessions: mended, followUps: [tick, reopen] }), ['Ask about limits']);
});

test('a quotation in the notes is no follow-up, while a quoted word to look up is', () => {
  const quotes = [
    '“It is never too late to be wise.” (p. 12)',
    '"Call me Ishmael" — Melville',
    '「精神的に向上心のないものは馬鹿だ」',
  ];
  const tasks = ['"in lieu of"', 'Look up "the unexamined life"', '"To be or not to be" is in which act?'];
  assert.deepEqual(texts({ sessions: withNotes([...quotes, ...tasks].join('\n')) }), tasks);
});

test('a follow-up can be moved to the thoughts of its session', () => {
  const [line] = open({ sessions: withNotes('- Lovely chapter\nRedo 7') });
  assert.deepEqual(keepAsThoughtChange(line).data, { notes: 'Redo 7', thoughts: 'Lovely chapter' });
});

test("a reflection's step shows only while the journal is open", () => {
  assert.equal(texts({ followUps: [step], withJournal: true })[1], 'Open the book');
  assert.ok(!texts({ followUps: [step], withJournal: false }).includes('Open the book'));
});
