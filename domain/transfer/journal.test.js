import assert from 'node:assert/strict';
import { test } from 'node:test';
import { exportJournal } from './journalExport.js';
import { accountOf, AT_ONCE, importFile, reasons } from './testing/importFile.js';

const HEADER = 'full_date,date,weekday,time,mood,activities,note_title,note';
const DAYLIO = `${HEADER}
2026-03-05,5 March,Thursday,6:50 pm,rad,friends | nap,Friday soon,"<b>Good</b> day,<br>tea &amp; cake"
2026-03-04,4 March,Wednesday,14:03,Müde ,,,x<y <3
2026-03-04,4 March,Wednesday,14:03,anxious,exam,,`;
const MATCHES = new Map([
  ['müde', null],
  ['anxious', 2],
]);

const brief = ({ added }) =>
  added('mood').map(({ date, clock, mood, feelings, text }) => [`${date} ${clock}`, mood, feelings, text]);

test('Daylio’s own moods are matched, and the student’s wait for an answer', async () => {
  const { isReady, matches } = await importFile(DAYLIO);
  assert.equal(isReady, false);
  assert.deepEqual(
    matches.map(({ name, value }) => [name, value]),
    [
      ['rad', 5],
      ['Müde', undefined],
      ['anxious', undefined],
    ],
  );
});

test('entries keep their time, title, note and activities, and are added once', async () => {
  const result = await importFile(DAYLIO, { matches: MATCHES });
  assert.deepEqual(brief(result), [
    ['2026-03-05 18:50', 5, [], 'Friday soon\nGood day,\ntea & cake\n\nfriends · nap'],
    ['2026-03-04 14:03', null, [], 'x<y <3\n\nMüde'],
    ['2026-03-04 14:03', 2, ['anxious'], 'exam'],
  ]);
  const again = await importFile(DAYLIO, { records: result.records });
  assert.deepEqual([again.isReady, reasons(again)], [true, ['2 known', '3 known', '4 known']]);
});

test('the oldest files’ translated dates are read', async () => {
  for (const date of [
    'March 4',
    '4 Mar',
    '4. März',
    '4 de marzo',
    '4 mars',
    '4. března',
    '4 марта',
    '3月4日',
    '3월 4일',
  ]) {
    const [[when]] = brief(await importFile(`year,date,weekday,time,mood,activities,note\n2018,${date},,9:05,meh,,`));
    assert.equal(when, '2018-03-04 09:05', date);
  }
});

test('a note that is too long for one entry goes on in the next, and loses no word', async () => {
  for (const note of ['word 😀 '.repeat(700).trim(), 'あ'.repeat(4001)]) {
    const entries = (await importFile(`${HEADER}\n2026-03-04,,,9:00,good,,,${note}`)).added('mood');
    assert.deepEqual(
      entries.map(({ mood }) => mood),
      [4, null, null],
    );
    assert.equal(entries.map(({ text }) => text).join(note.includes(' ') ? ' ' : ''), note);
  }
});

test('the Markdown journal runs from the oldest day, quotes reflections, and keeps typed marks as text', async () => {
  const records = [
    { type: 'mood', id: 'a', data: { date: '2026-03-04', clock: null, text: '# 1 *top*\n1. <b>[x](y)' } },
    {
      type: 'mood',
      id: 'b',
      data: { date: '2026-03-05', clock: '18:50', mood: 2, feelings: ['tired'], text: 'Long day.' },
    },
    { type: 'reflection', id: 'c', data: { sourceId: 'b', summary: 'That was a lot.', question: 'What helped?' } },
  ];
  const words = { title: 'Journal', companion: 'Pip', day: String, mood: () => 'Low', feeling: () => 'Tired' };
  const { text } = await exportJournal(accountOf(records), words, AT_ONCE);
  assert.deepEqual(text.split('\n\n'), [
    ...['# Journal', '## 2026-03-04', '---', '\\# 1 \\*top\\*  \n1\\. \\<b\\>\\[x\\](y)'],
    ...[
      '## 2026-03-05',
      '### 18:50 · Low · Tired',
      'Long day.',
      '> **Pip**\n> \n> That was a lot.\n> \n> What helped?\n',
    ],
  ]);
});
