import { readFile } from 'node:fs/promises';
import { signedInState } from './support/browser.js';
import { button, expect, pull, push, record, session, shown, subject, test } from './support/index.js';

test.use({ timezoneId: 'Asia/Tokyo' });

const TOGGL = `Project,Description,Start date,Start time,End date,End time,Duration
Math,Limits,2026-03-04,10:00:00,2026-03-04,11:00:00,01:00:00
英語,単語,2026-03-05,10:00:00,2026-03-05,10:30:00,00:30:00
Math,,2026-03-06,10:00:00,2026-03-06,10:00:00,00:00:00
`;

async function choose(page, content, name = 'sessions.csv') {
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Choose a file').click();
  await (await chooser).setFiles({ name, mimeType: 'text/csv', buffer: Buffer.from(content) });
}

test('a file imported again doubles nothing, and a deleted session stays deleted', async ({ page, student }) => {
  await page.goto('/settings/import');
  await choose(page, TOGGL);
  await expect(shown(page, '2 new subjects')).toBeVisible();
  await expect(shown(page, 'Shorter than a minute')).toBeVisible();
  await expect(shown(page, 'Row 4')).toBeVisible();
  await button(page, 'Add 2 sessions').dblclick();
  await expect(shown(page, '2 sessions, 2 subjects')).toBeVisible();
  await expect.poll(() => pull(student, 'session')).toHaveLength(2);

  const limits = (await pull(student, 'session')).find(({ data }) => data.content === 'Limits');
  expect(limits.data).toMatchObject({ startAt: '2026-03-04T01:00:00.000Z', durationSec: 3600 });
  await push(student, [{ type: 'session', id: limits.id, deleted: true }]);
  await page.reload();
  await expect(shown(page, '1 session')).toBeVisible();

  await choose(page, TOGGL);
  await expect(shown(page, 'There is nothing new to add from this file.')).toBeVisible();
  await expect(shown(page, 'Deleted here earlier')).toBeVisible();
  await expect(shown(page, 'Already here')).toBeVisible();
  expect(await pull(student, 'subject')).toHaveLength(2);
});

test('the export keeps Japanese, runs no formula, and adds nothing when imported', async ({ page, student }) => {
  const japanese = subject('国語');
  await push(student, [japanese, session(japanese, '2026-03-04T01:00:00Z', 25, { content: '=1+1', notes: 'こころ' })]);
  await page.goto('/settings/import');
  await expect(shown(page, '1 session')).toBeVisible();
  const download = page.waitForEvent('download');
  await button(page, /Export sessions as CSV/).click();
  const text = await readFile(await (await download).path(), 'utf8');
  expect(text).toMatch(/^\uFEFFDate,Time,Subject/);
  expect(text).toContain(`2026-03-04,10:00,国語,25,3,direct,"'=1+1",こころ`);

  await choose(page, text);
  await expect(shown(page, 'Already here')).toBeVisible();
});

async function exported(page, name) {
  await page.goto('/settings/export');
  const [download] = await Promise.all([page.waitForEvent('download'), button(page, name).click()]);
  return readFile(await download.path(), 'utf8');
}

async function pickFor(page, row, option) {
  await button(page, row).click();
  await page.getByRole('radio', { name: option, exact: true }).click();
}

test('a workbook is refused with what to do', async ({ page }) => {
  await page.goto('/settings/import');
  await choose(page, Buffer.from('504b03041400060008000000210062ee', 'hex'), 'log.xlsx');
  await expect(page.getByRole('alert')).toContainText('save it as CSV');
});

test('a Shift-JIS sheet is read by its Japanese headings, and a column can be taken for something else', async ({
  page,
  student,
}) => {
  await page.goto('/settings/import');
  // 日付,科目,分 and 2026/3/4,英語,45
  await choose(page, Buffer.from('93fa95742c89c896da2c95aa0d0a323032362f332f342c89708cea2c3435', 'hex'));
  await pickFor(page, /^科目.*Subject/, 'Content');
  await expect(shown(page, /^No column is taken for the subject/)).toBeVisible();
  await button(page, 'Add 1 session').click();
  await expect
    .poll(() => pull(student, 'session'))
    .toMatchObject([{ data: { content: '英語', durationSec: 2700, startAt: '2026-03-04T03:00:00.000Z' } }]);
});

test('Daylio’s moods are matched, and the journal leaves as Markdown', async ({ page }) => {
  await page.goto('/settings/import');
  await choose(page, 'full_date,time,mood,activities,note\n2026-03-04,6:50 pm,まあまあ,walk | tea,A <b>slow</b> day');
  await expect(button(page, 'Add')).toBeDisabled();
  await pickFor(page, /^まあまあ/, 'Okay');
  await button(page, 'Add 1 entry').click();
  await button(page, 'See the journal').click();
  await expect(shown(page, /A slow day/)).toBeVisible();
  expect(await exported(page, /^The journal, as Markdown/)).toContain('### 18:50 · Okay\n\nA slow day\n\nwalk · tea');
});

test('a deck from Anki comes in at its daily number, which can be changed', async ({ page }) => {
  await page.goto('/settings/import');
  const notes = Array.from({ length: 60 }, (_, at) => `term ${at}[sound:${at}.mp3]\t<i>meaning</i>`);
  await choose(page, ['#separator:tab', '#html:true', ...notes].join('\n'), 'Verbs.txt');
  await page.getByRole('radio', { name: '10', exact: true }).click();
  await button(page, 'Add 60 cards').click();
  await button(page, 'See the decks').click();
  await button(page, /^Verbs.*10 due/).click();
  await button(page, /^50 new cards wait their turn/).click();
  await page.getByRole('radio', { name: '30', exact: true }).click();
  await button(page, 'Save').click();
  await expect(button(page, /^30 new cards wait their turn/)).toBeVisible();
});

test('the JSON export restores a deleted entry, and fills another account', async ({
  page,
  student,
  server,
  openDevice,
}) => {
  const math = subject('Math');
  const entry = record('mood', { createdAt: '2026-03-04T01:00:00.000Z', text: 'A good day' });
  const reflection = record('reflection', {
    createdAt: entry.data.createdAt,
    sourceId: entry.id,
    summary: 'Glad of it.',
  });
  await push(student, [math, session(math, '2026-03-04T01:00:00Z', 25), entry, reflection]);
  await page.goto('/settings/import');
  await expect(shown(page, '1 session')).toBeVisible();
  const backup = await exported(page, /^Everything, as JSON/);

  await push(student, [{ type: 'mood', id: entry.id, deleted: true }]);
  await page.reload();
  await expect(shown(page, 'No entries yet')).toBeVisible();
  const other = await server.signUp();
  const otherPage = await openDevice({ storageState: signedInState(server.url, other) });
  for (const [account, device, count] of [
    [student, page, 2],
    [other, otherPage, 4],
  ]) {
    await device.goto('/settings/import');
    await choose(device, backup, 'backup.json');
    await button(device, `Restore ${count} records`).click();
    await expect.poll(() => pull(account, 'reflection')).toMatchObject([{ id: reflection.id, data: reflection.data }]);
    expect(await pull(account, 'mood')).toMatchObject([{ data: entry.data }]);
    expect(await pull(account, 'session')).toHaveLength(1);
  }
});
