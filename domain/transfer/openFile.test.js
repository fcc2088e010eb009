import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { openFile } from './openFile.js';
import { createPacer } from './pacing.js';
import { AT_ONCE, importFile, pickedFile } from './testing/importFile.js';

const SHEET = '日付,科目,分\r\n2026/3/4,英語①,45\r\n';
const ENCODED = {
  'Shift-JIS': Buffer.from('93fa95742c89c896da2c95aa0d0a323032362f332f342c89708cea87402c34350d0a', 'hex'),
  'UTF-16 with tabs': Buffer.from(`\uFEFF${SHEET.replaceAll(',', '\t')}`, 'utf16le'),
  'big-endian UTF-16': Buffer.from(`\uFEFF${SHEET}`, 'utf16le').swap16(),
  'UTF-8 with a control character': `\u0007\n${SHEET}`,
  'UTF-8 with a mark': `\uFEFF${SHEET}`,
};
for (const [name, bytes] of Object.entries(ENCODED)) {
  test(`opens ${name}`, async () => assert.equal((await importFile(bytes)).added('session')[0].subject, '英語①'));
}

test('says what a file is', async () => {
  const files = {
    'sessions forest': 'Start Time,End Time,Tag,Tree Type\n2026-03-04 09:00,10:00,Math,Cedar',
    daylio: 'full_date,date,weekday,time,mood\n2026-03-04,4 March,Wednesday,9:00,rad',
    'library storyGraph': 'Title,Authors,Read Status\nEmma,Jane Austen,read',
    'cards anki': '#separator:tab\ncat\t猫',
    'cards guess': 'cat\t猫\ndog\t犬',
    'sessions guess': 'When,What,How long\n2026-03-04,Math,45',
    'sessions toggl guess': 'Project,Billable,Duration\nMath,No,01:00:00',
    backup: '{"format":"reading-timer","version":1,"records":{}}',
  };
  for (const [expected, text] of Object.entries(files)) {
    const { kind, app, isGuess } = await openFile(pickedFile(text), AT_ONCE);
    assert.equal([kind, app, isGuess && 'guess'].filter(Boolean).join(' '), expected);
  }
});

test('refuses a file that cannot be read, naming the cause', async () => {
  const files = [
    ['empty', ' \n'],
    ['empty', 'Subject,Start,End\n'],
    ['notText', Buffer.from('504b03041400060008000000210062ee9d685e010000', 'hex')],
    ['damaged', '{"format":"reading-timer","version":1,"records":{"session":[{"id'],
    ['otherJson', '[{"name":"Pen"}]'],
    ['newer', '{"format":"reading-timer","version":2,"records":{}}'],
    ['tooLarge', Buffer.alloc(20 * 2 ** 20 + 1)],
  ];
  for (const [problem, content] of files) assert.deepEqual(await importFile(content), { problem });
  assert.deepEqual(await importFile(`${SHEET}2026/3/5,"英語,45`), { problem: 'quotes', row: 3 });
});

test('a long file is read in parts, wherever its quoted cells are cut', async () => {
  const rows = '2026-03-04,45,"Two\r\n""lines"""\r\n'.repeat(13_000);
  for (let shift = 0; shift < 32; shift += 3) {
    const file = await openFile(pickedFile(`Date,Minutes,Content${' '.repeat(shift)}\r\n${rows}`), AT_ONCE);
    assert.deepEqual([file.rows.length, file.rows.at(-1).row], [13_000, 13_001]);
    assert.ok(file.rows.every(({ cells }) => cells[2] === 'Two\r\n"lines"'));
  }
});

test('work that is stopped ends at its next pause', async () => {
  const controller = new AbortController();
  const pacer = createPacer({ signal: controller.signal, onProgress: () => controller.abort() });
  await assert.rejects(openFile(pickedFile(SHEET), pacer), /Stopped/);
});

test('a damaged file of any kind gives a problem or valid records, which a second import does not add again', async () => {
  const files = [
    'full_date,time,mood,activities,note\n2026-03-04,9:00 pm,rad,a | b,<b>Hi</b>\n2026-03-05,9:00,meh,,"a\nb"',
    'year,date,time,mood,note\n2019,4 März,9:00,good,Hi',
    'Title,Author,Number of Pages,Date Read,Exclusive Shelf\nEmma,Austen,400,2026/03/04,read\nUs,,,,own',
    '#separator:tab\n#html:true\n#deck column:1\nA::B\t"{{c1::cat}}<br>"\t猫\nA\tdog\t犬',
    'Word,Reading,Meaning\n猫,ねこ,cat\n犬,いぬ,dog',
    '{"format":"reading-timer","version":1,"records":{"deck":[{"id":"07e46b4f-cb9d-43c3-a22e-9c58c1930b62","name":"A","language":"B"}]}}',
  ];
  const pieces = ['', '"', ',', '\t', '\n', '\r', '0', '99', '-', ':', '<', '#', 'null', '__proto__', 'constructor'];
  const damage = fc.array(fc.tuple(fc.nat(), fc.nat(8), fc.constantFrom(...pieces)), { maxLength: 4 });
  const cut = (text, [position, length, piece]) => {
    const at = position % (text.length + 1);
    return text.slice(0, at) + piece + text.slice(at + length);
  };
  const importsOnce = async (original, cuts) => {
    const file = cuts.reduce(cut, original);
    const { problem, records } = await importFile(file);
    if (!problem) assert.deepEqual((await importFile(file, { records })).changes, []);
  };
  await fc.assert(fc.asyncProperty(fc.constantFrom(...files), damage, importsOnce), { seed: 16, numRuns: 1500 });
});
