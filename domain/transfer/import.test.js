import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { IMPORT_LIMIT_MB } from './readTable.js';
import { importFile } from './testing/importFile.js';

process.env.TZ = 'America/New_York';

const TOGGL = `User,Project,Description,Start date,Start time,End date,End time,Duration,Tags
Aki,Math,"Limits, again",2026-03-04,10:23:00,2026-03-04,11:23:01,01:00:01,
Aki,英語,単語,2026-03-20,23:40:00,2026-03-21,00:20:00,00:40:00,exam
`;
const TOGGL_SESSIONS = [
  ['Math', '2026-03-04T15:23:00.000Z', 3601, 'Limits, again'],
  ['英語', '2026-03-21T03:40:00.000Z', 2400, '単語'],
];

const brief = ({ added }) => added.map((row) => [row.subject, row.startAt, row.durationSec, row.content]);
const reasons = ({ skipped }) => skipped.map(({ row, reason }) => `${row} ${reason}`);
const spans = (...rows) => `Subject,Start,End\n${rows.map((row) => `Math,${row}`).join('\n')}`;

describe('other apps', () => {
  test('Toggl', () => assert.deepEqual(brief(importFile(TOGGL)), TOGGL_SESSIONS));

  test('Toggl saved again by a spreadsheet, where 20 minutes reads as a time of day', () => {
    const file = `Project,Start date,Start time,End date,End time,Duration
Math,2026-01-19,11:50:49 AM,2026-01-19,12:10:49 PM,12:20:00 AM`;
    assert.deepEqual(brief(importFile(file)), [['Math', '2026-01-19T16:50:49.000Z', 1200, '']]);
  });

  test('Forest, where the time before a tree withered still counts', () => {
    const file = `Start Time,End Time,Tag,Note,Tree Type,Is Success
2021-05-03T14:03:00.996-0500,2021-05-03T14:28:00.996-0500,Study,Unit 3,Cedar,True
Tue May 04 09:00:00 GMT+09:00 2021,Tue May 04 09:10:00 GMT+09:00 2021,Study,,Cedar,False`;
    assert.deepEqual(brief(importFile(file)), [
      ['Study', '2021-05-03T19:03:00.996Z', 1500, 'Unit 3'],
      ['Study', '2021-05-04T00:00:00.000Z', 600, ''],
    ]);
  });

  test('Simple Time Tracker, on the night that the clocks go back', () => {
    const file = `activity name,time started,time ended,comment,categories,record tags,duration,duration minutes
"Reading",2026-11-01 01:30:00,2026-11-01 01:30:00,"Emma","","",1:00:00,60`;
    assert.deepEqual(brief(importFile(file)), [['Reading', '2026-11-01T05:30:00.000Z', 3600, 'Emma']]);
  });

  test('a sheet kept by hand, with a length in place of an end', () => {
    const file = 'Date;Time;Subject;Minutes;Duration;Page\n2026-03-04;9:05;Math;22,5;;1.200\n2026-03-05;9:05;;;1h30m;';
    const result = importFile(file);
    assert.deepEqual(brief(result), [
      ['Math', '2026-03-04T14:05:00.000Z', 1350, ''],
      ['Imported', '2026-03-05T14:05:00.000Z', 5400, ''],
    ]);
    assert.equal(result.added[0].page, 1200);
  });
});

describe('the same sessions, saved another way', () => {
  const withDelimiter = (delimiter) => TOGGL.replace(/,(?! )/g, delimiter);
  const files = {
    'a byte order mark and CRLF': `\uFEFF${TOGGL.replaceAll('\n', '\r\n')}`,
    'CR alone': TOGGL.replaceAll('\n', '\r'),
    'mixed line endings': TOGGL.replace('\n', '\r\n'),
    tabs: withDelimiter('\t'),
    'semicolons under a title': `Detailed report, March\n\n${withDelimiter(';')}\n;;;\n`,
    'headings in another case': TOGGL.replace(/.*/, (line) => line.toUpperCase().replaceAll(' ', '_')),
    'Japanese dates': TOGGL.replace(/(\d{4})-0(\d)-(\d\d)/g, '$1年$2月$3日'),
    'month names': TOGGL.replace(/2026-03-(\d\d)/g, '$1-Mar-26'),
    'month first': TOGGL.replace(/2026-03-(\d\d)/g, '3/$1/2026'),
    'day first': TOGGL.replace(/2026-03-(\d\d)/g, '$1.03.2026'),
    'serial dates': TOGGL.replace(/2026-03-(\d\d)/g, (_, day) => 46081 + Number(day)),
  };
  for (const [name, file] of Object.entries(files)) {
    test(name, () => assert.deepEqual(brief(importFile(file)), TOGGL_SESSIONS));
  }
});

test('asks when day and month could be either way round, and follows the answer', () => {
  const file = spans('01/01/2026 09:00,10:00', '03/04/2026 09:00,10:00');
  assert.deepEqual(importFile(file).question, {
    example: '03/04/2026',
    choices: [
      { order: 'dmy', day: '2026-04-03' },
      { order: 'mdy', day: '2026-03-04' },
    ],
  });
  assert.equal(importFile(file, { order: 'dmy' }).added[1].startAt, '2026-04-03T13:00:00.000Z');
  assert.equal(importFile(file, { order: 'mdy' }).added[1].startAt, '2026-03-04T14:00:00.000Z');
});

test('says why each row is skipped, by its number in a spreadsheet', () => {
  const file = `Subject,Start,End,Content,Depth
Math,2026-03-04 09:00,2026-03-04 09:00

Math,2026-03-04 09:00,2026-03-04 21:01
Math,2026-03-04 09:00,2026-03-03 09:00
Math,2026-02-30 09:00,10:00
Math,2026-03-04 09:00,soon
Math,2030-03-04 09:00,10:00
${'M'.repeat(31)},2026-03-04 09:00,10:00
Math,2026-03-04 09:00,10:00,${'c'.repeat(501)}
Math,2026-03-04 09:00,10:00,,9
Math,2026-03-04 09:00,10:00,one,2,three
Math,2026-03-04 09:00,10:00,${'😀'.repeat(500)}
Math,2026-03-04 09:00,10:00,${'😀'.repeat(500)}`;
  assert.deepEqual(reasons(importFile(file)), [
    ...['2 tooShort', '4 tooLong', '5 endsBeforeStart', '6 noStart', '7 noLength', '8 future', '9 longSubject'],
    ...['10 longContent', '11 badDepth', '12 extraCells', '14 repeated'],
  ]);
});

test('refuses a file that cannot be read, naming the cause', () => {
  assert.deepEqual(importFile(' \n'), { problem: 'empty' });
  assert.deepEqual(importFile('Subject,Start,End\n'), { problem: 'empty' });
  assert.deepEqual(importFile('Name,Price\nPen,2'), { problem: 'columns' });
  assert.deepEqual(importFile(Buffer.from(`${TOGGL}é`, 'latin1')), { problem: 'encoding' });
  assert.deepEqual(importFile(Buffer.from(`\uFEFF${TOGGL}`, 'utf16le')), { problem: 'encoding' });
  assert.deepEqual(importFile(TOGGL.replace('単語', '"単語')), { problem: 'quotes', row: 3 });
  assert.deepEqual(importFile(Buffer.alloc(IMPORT_LIMIT_MB * 2 ** 20 + 1)), { problem: 'tooLarge' });
});

test('S10: importing again adds nothing, and a deleted session stays deleted', () => {
  const { records, newSessions } = importFile(TOGGL);
  const [gone] = newSessions;
  const again = importFile(TOGGL, { records: records.filter((record) => record !== gone), deleted: [gone] });
  assert.deepEqual([again.newSessions, again.newSubjects, reasons(again)], [[], [], ['2 deleted', '3 known']]);
});

test('adds nothing after a spreadsheet dropped the seconds, or in another time zone', (t) => {
  const { records } = importFile(TOGGL);
  t.after(() => (process.env.TZ = 'America/New_York'));
  process.env.TZ = 'Asia/Tokyo';
  assert.deepEqual(reasons(importFile(TOGGL.replace(/(\d\d:\d\d):\d\d/g, '$1'), { records })), ['2 known', '3 known']);
});

test('keeps two different sessions that start in the same minute', () => {
  const file = spans('2026-03-04 09:00:05,09:30', '2026-03-04 09:00:50,10:00');
  const first = importFile(file);
  assert.equal(first.added.length, 2);
  assert.deepEqual(importFile(file, first).added, []);
});

test('uses the subject that has the same name, and makes each new one once', () => {
  const records = [{ type: 'subject', id: '0'.repeat(8), data: { name: 'ＭＡＴＨ' } }];
  const { newSubjects, newSessions } = importFile(`${TOGGL}Aki, 英語 ,,2026-03-22,9:00,,10:00`, { records });
  assert.deepEqual(
    newSubjects.map(({ data }) => data.name),
    ['英語'],
  );
  assert.deepEqual(
    newSessions.map(({ data }) => data.subjectId),
    [records[0].id, newSubjects[0].id, newSubjects[0].id],
  );
});

test('counts the new sessions that overlap recorded ones, and not those that only touch them', () => {
  const { records } = importFile(spans('2026-03-04 09:00,10:00'));
  const file = spans('2026-03-04 08:00,09:00', '2026-03-04 09:59,10:30', '2026-03-04 10:00,11:00');
  assert.equal(importFile(file, { records }).overlapping, 1);
});
