import assert from 'node:assert/strict';
import { test } from 'node:test';
import { derivedId } from '../../ids.js';
import { accountOf, AT_ONCE, importFile, reasons } from '../testing/importFile.js';
import { exportSessions } from './export.js';

process.env.TZ = 'America/New_York';

// The ids that version 1.0 gave the rows of each file.
const IMPORTED_BEFORE = {
  'Project,Description,Start date,Start time,End time\nMath,a,2026-03-04,10:23:10,11:00\n-,-,2026-03-05,10:00,11:00\n,,2026-03-06,10:00,11:00\nMath,b,2026-03-04,10:23:40,12:00':
    [
      '6bb5bae7-bac5-58a9-a1df-ffdb4ac790b1',
      'bc08ea97-f895-5d72-b09d-2c9a8a4792a1',
      '610a9394-655d-5b9d-834f-87c61b87b2e3',
      '38f912cc-0341-5257-9612-f2ecbe54f742',
    ],
  'Activity,Start Time,End Time\nMath,2026-03-07 09:00,10:00\nArt,2026-03-07 09:00,10:30': [
    '85ce2eeb-bfc2-55fb-9cfb-537eb10f569a',
    '0a959869-196f-547c-8053-265916491f1d',
  ],
};

const local = (instant) => new Date(instant).toLocaleString('sv').slice(5, 16);
const brief = ({ added }) =>
  added('session').map((row) => `${row.subject} ${local(row.startAt)} ${row.durationSec / 60}`);
const read = async (file, choices) => brief(await importFile(file, choices));

test('rows that version 1.0 imported are known, also where it took no subject, and stay deleted', async () => {
  const subject = { type: 'subject', id: derivedId('subject'), data: { name: 'Renamed' } };
  const data = { subjectId: subject.id, startAt: '2020-01-01T00:00:00.000Z', durationSec: 60 };
  for (const [file, ids] of Object.entries(IMPORTED_BEFORE)) {
    const [deleted, ...kept] = ids.map((id) => ({ type: 'session', id, data }));
    const result = await importFile(file, { records: [subject, ...kept], deleted: [deleted] });
    assert.deepEqual(reasons(result), ['2 deleted', ...kept.map((_, at) => `${at + 3} known`)]);
  }
});

const SHEETS = {
  'an Activity column': ['Activity,Start Time,End Time\nMath,2026-03-04 09:00,2026-03-04 10:00', 'Math 03-04 09:00 60'],
  'Japanese headings': ['日付,開始時刻,科目,学習時間（分）\n2026/3/4,19:30,英語,45', '英語 03-04 19:30 45'],
  '時間 as a start': ['日付,時間,教科,分\n2026年3月4日,9時半,英語,45', '英語 03-04 09:30 45'],
  '時間 as a length': ['日付,開始,教科,時間\n2026年3月4日,午後2時,英語,1時間30分', '英語 03-04 14:00 90'],
  'a dot in a time': ['Date,Start,End,Subject\n2026-03-04,08.15,9.45,Art', 'Art 03-04 08:15 90'],
  'dots in a date and its time': ['Start;End;Subject\n24.03.2026 08.15;24.03.2026 09.00.00;Art', 'Art 03-24 08:15 45'],
  'a dot just after midnight': ['Date,Start,Minutes,Subject\n2026-03-04,0.30,45,Art', 'Art 03-04 00:30 45'],
  'whole hours': ['Date,Start,End,Subject\n2026-03-04,9 am,1pm,Art', 'Art 03-04 09:00 240'],
  'a range in one cell': ['Date,Time,Subject\n2026-03-04,09:00-10:00,Art', 'Art 03-04 09:00 60'],
  'a bare length that can only be minutes': [
    'Date,Time,Subject,Duration\n2026-03-04,9:00,Art,45',
    'Art 03-04 09:00 45',
  ],
  'decimal hours': ['Date;Time;Subject;Hours\n2026-03-04;9:00;Art;1,25', 'Art 03-04 09:00 75'],
  'an end and a length': ['Date,End,Minutes,Subject\n2026-03-04,00:20,45,Art', 'Art 03-03 23:35 45'],
  'a time in the date’s cell': ['Date,Minutes,Subject\n2026-03-04 9:00,45,Art', 'Art 03-04 09:00 45'],
  'the night that the clocks go back': [
    'Project,Start Date,Start Time,End Date,End Time,Duration (h)\nArt,2026-11-01,01:40,2026-11-01,01:20,00:40:00',
    'Art 11-01 01:40 40',
  ],
};
for (const [name, [file, session]] of Object.entries(SHEETS)) {
  test(`reads ${name}`, async () => assert.deepEqual(await read(file), [session]));
}

test('a dash is an empty project or description', async () => {
  const { added } = await importFile('Project,Description,Start,End\n-,-,2026-03-04 09:00,10:00');
  assert.deepEqual(
    added('session').map(({ subject, content }) => [subject, content]),
    [['Imported', '']],
  );
});

test('a long subject gets a short name of its own, which the student can change, and is known by its long one', async () => {
  const long = 'Introduction to Organic Chemistry';
  const file = `Project,Start,End\n${long},2026-03-04 09:00,10:00\n${long} II,2026-03-05 09:00,10:00`;
  const { shortened } = await importFile(file);
  assert.deepEqual([...shortened.values()], ['Introduction to Organic Chemi…', 'Introduction to Organic Che… 2']);
  const named = await importFile(file, { shortNames: new Map([[long, 'Orgo']]) });
  assert.equal(brief(named)[0], 'Orgo 03-04 09:00 60');
  assert.deepEqual(reasons(await importFile(file, { records: named.records })), ['2 known', '3 known']);
});

test('asks once what a bare length counts, when it could be either', async () => {
  const file = 'Date,Time,Subject,Duration\n2026-03-04,9:00,Art,2\n2026-03-05,9:00,Art,1.5';
  const { isReady, questions } = await importFile(file);
  assert.deepEqual(
    [isReady, questions],
    [false, [{ name: 'unit', example: '2', options: [{ value: 'minutes' }, { value: 'hours' }] }]],
  );
  assert.deepEqual(await read(file, { unit: 'hours' }), ['Art 03-04 09:00 120', 'Art 03-05 09:00 90']);
});

test('sessions with no time follow each other from noon, end by now, and are added once', async () => {
  const file = 'Date,Subject,Minutes\n2026-03-04,Art,25\n2026-03-04,Art,25\n2026-03-05,Math,60\n2026-03-06,Math,60';
  const now = Date.parse('2026-03-05T09:00');
  const first = await importFile(file, { now });
  assert.deepEqual(brief(first), ['Art 03-04 12:00 25', 'Art 03-04 12:25 25', 'Math 03-05 08:00 60']);
  assert.deepEqual(reasons(first), ['5 future']);
  const longer = file.replace('\n', '\n2026-03-04,Art,10\n');
  assert.deepEqual(await read(longer, { records: first.records, now }), ['Art 03-04 12:00 10']);
});

test('a row typed into our own export is added', async () => {
  const { records } = await importFile('Subject,Start,End\nMath,2026-03-04 09:00,10:00');
  const { text } = await exportSessions(accountOf(records), AT_ONCE);
  assert.deepEqual(await read(`${text}2026-03-05,19:30,Math,45`, { records }), ['Math 03-05 19:30 45']);
});

test('unknown headings, or none, wait for the student’s columns', async () => {
  for (const header of ['Tag des Lernens;Fach;Dauer\n', '']) {
    const file = `${header}2026-03-04;Kunst;45`;
    const { isReady, missing, columns } = await importFile(file);
    assert.deepEqual(
      [isReady, missing, columns.all.map(({ sample }) => sample)],
      [false, 'start', ['2026-03-04', 'Kunst', '45']],
    );
    assert.deepEqual(await read(file, { columns: { startDate: 0, subject: 1, minutes: 2 } }), ['Kunst 03-04 12:00 45']);
  }
});

test('asks which twelve months dates with no year are in, and follows them over the new year', async () => {
  const now = Date.parse('2027-01-06T20:00');
  for (const [first, second] of [
    ['12月30日(水)', '1月6日'],
    ['12/30', '1/6'],
    ['30-Dec', 'Jan 6th'],
  ]) {
    const file = `Date,Minutes\n${first},30\n${second},30`;
    const { isReady, questions } = await importFile(file, { now });
    assert.deepEqual([isReady, questions.map(({ options }) => options[0].day)], [false, ['2026-12-30']]);
    const { added } = await importFile(file, { now, year: 'before' });
    assert.deepEqual(
      added('session').map(({ startAt }) => startAt.slice(0, 10)),
      ['2025-12-30', '2026-01-06'],
    );
  }
});
