import { readFile } from 'node:fs/promises';
import { button, expect, pull, push, session, shown, subject, test } from './support/index.js';

test.use({ timezoneId: 'Asia/Tokyo' });

const TOGGL = `Project,Description,Start date,Start time,End date,End time,Duration
Math,Limits,2026-03-04,10:00:00,2026-03-04,11:00:00,01:00:00
英語,単語,2026-03-05,10:00:00,2026-03-05,10:30:00,00:30:00
Math,,2026-03-06,10:00:00,2026-03-06,10:00:00,00:00:00
`;

async function choose(page, content) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, /Choose a CSV file/).click();
  await (await chooser).setFiles({ name: 'sessions.csv', mimeType: 'text/csv', buffer: Buffer.from(content) });
}

test('S10: a file imported again doubles nothing, and a deleted session stays deleted', async ({ page, student }) => {
  await page.goto('/settings/import');
  await choose(page, TOGGL);
  await expect(shown(page, '2 new subjects')).toBeVisible();
  await expect(shown(page, 'Shorter than a minute')).toBeVisible();
  await expect(shown(page, 'Row 4')).toBeVisible();
  await button(page, 'Add 2 sessions').dblclick();
  await expect(shown(page, '2 sessions were added')).toBeVisible();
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

test('a file that is not a table of sessions is refused with the cause', async ({ page }) => {
  await page.goto('/settings/import');
  await choose(page, 'Name,Price\nPen,2');
  await expect(page.getByRole('alert')).toContainText('No headings for sessions were found');
});
