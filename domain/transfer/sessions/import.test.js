import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { importFile, reasons } from '../testing/importFile.js';

process.env.TZ = 'America/New_York';

const TOGGL = `User,Project,Description,Start date,Start time,End date,End time,Duration,Tags
Aki,Math,"Limits, again",2026-03-04,10:23:00,2026-03-04,11:23:01,01:00:01,
Aki,英語,単語,2026-03-20,23:40:00,2026-03-21,00:20:00,00:40:00,exam
`;
const TOGGL_SESSIONS = [
  ['Math', '2026-03-04T15:23:00.000Z', 3601, 'Limits, again'],
  ['英語', '2026-03-21T03:40:00.000Z', 2400, '単語'],
];

const brief = ({ added }) => added('session').map((row) => [row.subject, row.startAt, row.durationSec, row.content]);
const spans = (...rows) => `Subject,Start,End\n${rows.map((row) => `Math,${row}`).join('\n')}`;

describe('other apps', () => {
  test('Toggl', async () => assert.deepEqual(brief(await importFile(TOGGL)), TOGGL_SESSIONS));

  test('Toggl saved again by a spreadsheet, where 20 minutes reads as a time of day', async () => {
    const file = `Project,Start date,Start time,End date,End time,Duration
Math,2026-01-19,11:50:49 AM,2026-01-19,12:10:49 PM,12:20:00 AM`;
    assert.deepEqual(brief(await importFile(file)), [['Math', '2026-01-19T16:50:49.000Z', 1200, '']]);
  });

  test('Forest, where the time before a tree withered still counts', async () => {
    const file = `Start Time,End Time,Tag,Note,Tree Type,Is Success
2021-05-03T14:03:00.996-0500,2021-05-03T14:28:00.996-0500,Study,Unit 3,Cedar,True
Tue May 04 09:00:00 GMT+09:00 2021,Tue May 04 09:10:00 GMT+09:00 2021,Study,,Cedar,False`;
    assert.deepEqual(brief(await importFile(file)), [
      ['Study', '2021-05-03T19:03:00.996Z', 1500, 'Unit 3'],
      ['Study', '2021-05-04T00:00:00.000Z', 600, ''],
    ]);
  });

  test('Simple Time Tracker, on the night that the clocks go back', async () => {
    const file = `activity name,time started,time ended,comment,categories,record tags,duration,duration minutes
"Reading",2026-11-01 01:30:00,2026-11-01 01:30:00,"Emma","","",1:00:00,60`;
    assert.deepEqual(brief(await importFile(file)), [['Reading', '2026-11-01T05:30:00.000Z', 3600, 'Emma']]);
  });

  test('a sheet kept by hand, with a length in place of an end', async () => {
    const file = 'Date;Time;Subject;Minutes;Duration;Page\n2026-03-04;9:05;Math;22,5;;1.200\n2026-03-05;9:05;;;1h30m;';
    const result = await importFile(file);
    assert.deepEqual(brief(result), [
      ['Math', '2026-03-04T14:05:00.000Z', 1350, ''],
      ['Imported', '2026-03-05T14:05:00.000Z', 5400, ''],
    ]);
    assert.equal(result.added('session')[0].page, 1200);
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
    test(name, async () => assert.deepEqual(brief(await importFile(file)), TOGGL_SESSIONS));
  }
});

test('asks when day and month could be either way round, and follows the answer', async () => {
  const file = spans('01/01/2026 09:00,10:00', '03/04/2026 09:00,10:00');
  assert.deepEqual((await importFile(file)).questions[0], {
    name: 'order',
    example: '03/04/2026',
    options: [
      { value: 'dmy', day: '2026-04-03' },
      { value: 'mdy', day: '2026-03-04' },
    ],
  });
  assert.equal((await importFile(file, { order: 'dmy' })).added('session')[1].startAt, '2026-04-03T13:00:00.000Z');
  assert.equal((await importFile(file, { order: 'mdy' })).added('session')[1].startAt, '2026-03-04T14:00:00.000Z');
});

test('says why each row is skipped, by its number in a spreadsheet', async () => {
  const file = `Subject,Start,End,Content,Depth
Math,2026-03-04 09:00,2026-03-04 09:00

Math,2026-03-04 09:00,2026-03-04 21:01
Math,2026-03-04 09:00,2026-03-03 09:00
Math,2026-02-30 09:00,10:00
Math,2026-03-04 09:00,soon
Math,2030-03-04 09:00,10:00
Math,2026-03-04 25:70,10:00
Math,2026-03-04 09:00,10:00,${'c'.repeat(501)}
Math,2026-03-04 09:00,10:00,,9
Math,2026-03-04 09:00,10:00,one,2,three
Math,2026-03-04 09:00,10:00,${'😀'.repeat(500)}
Math,2026-03-04 09:00,10:00,${'😀'.repeat(500)}`;
  assert.deepEqual(reasons(await importFile(file)), [
    ...['2 tooShort', '4 tooLong', '5 endsBeforeStart', '6 noStart', '7 noLength', '8 future', '9 noStart'],
    ...['10 longContent', '11 badDepth', '12 extraCells', '14 repeated'],
  ]);
});

test('importing again adds nothing, and a deleted session stays deleted', async () => {
  const { records } = await importFile(TOGGL);
  const gone = records.find(({ type }) => type === 'session');
  const again = await importFile(TOGGL, { records: records.filter((record) => record !== gone), deleted: [gone] });
  assert.deepEqual([again.changes, reasons(again)], [[], ['2 deleted', '3 known']]);
  const broughtBack = await importFile(TOGGL, { records: again.records, deleted: [gone], withDeleted: true });
  assert.deepEqual(brief(broughtBack), [TOGGL_SESSIONS[0]]);
});

test('adds nothing after a spreadsheet dropped the seconds, or in another time zone', async (t) => {
  const { records } = await importFile(TOGGL);
  t.after(() => (process.env.TZ = 'America/New_York'));
  process.env.TZ = 'Asia/Tokyo';
  assert.deepEqual(reasons(await importFile(TOGGL.replace(/(\d\d:\d\d):\d\d/g, '$1'), { records })), [
    '2 known',
    '3 known',
  ]);
});

test('keeps two different sessions that start in the same minute', async () => {
  const file = spans('2026-03-04 09:00:05,09:30', '2026-03-04 09:00:50,10:00');
  const first = await importFile(file);
  assert.equal(first.added('session').length, 2);
  assert.deepEqual((await importFile(file, { records: first.records })).added('session'), []);
});

test('uses the subject that has the same name, and makes each new one once', async () => {
  const records = [{ type: 'subject', id: '00000000-0000-4000-8000-000000000000', data: { name: 'ＭＡＴＨ' } }];
  const { changes } = await importFile(`${TOGGL}Aki, 英語 ,,2026-03-22,9:00,,10:00`, { records });
  const [newSubjects, newSessions] = ['subject', 'session'].map((kind) => changes.filter(({ type }) => type === kind));
  assert.deepEqual(
    newSubjects.map(({ data }) => data.name),
    ['英語'],
  );
  assert.deepEqual(
    newSessions.map(({ data }) => data.subjectId),
    [records[0].id, newSubjects[0].id, newSubjects[0].id],
  );
});

test('counts the new sessions that overlap recorded ones, and not those that only touch them', async () => {
  const { records } = await importFile(spans('2026-03-04 09:00,10:00'));
  const file = spans('2026-03-04 08:00,09:00', '2026-03-04 09:59,10:30', '2026-03-04 10:00,11:00');
  assert.equal((await importFile(file, { records })).overlapping, 1);
});
