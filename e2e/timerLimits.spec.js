import { derivedId } from '#domain/ids.js';
import { openAt } from './support/clock.js';
import { button, expect, pull, push, record, shown, subject, TABLET, test } from './support/index.js';

const duration = (page) => page.getByRole('textbox', { name: 'Duration (min)' });

test.beforeEach(({ student }) =>
  push(student, [subject('Math'), record('companion', { name: 'Pip' }, derivedId('companion'))]),
);

async function setUp(page, mode, time) {
  await page.goto('/timer');
  await expect(page.getByRole('radio', { name: 'Math' })).toBeVisible();
  const wait = await openAt(page, time);
  await page.getByRole('radio', { name: mode }).click();
  return wait;
}

async function start(page, mode, time) {
  const wait = await setUp(page, mode, time);
  await button(page, 'Start').click();
  await expect(button(page, 'Pause')).toBeVisible();
  return wait;
}

const expectSaved = (student, data) => expect.poll(() => pull(student, 'session')).toMatchObject([{ data }]);

test('"Too short" left open for 40 minutes does not drop them', async ({ page }) => {
  const wait = await start(page, 'Direct', '2026-03-04T10:00:00Z');
  await button(page, 'Stop').click();
  await expect(page.getByRole('dialog')).toBeVisible();
  await wait(40);
  await button(page, 'Discard').click();
  await expect(duration(page)).toHaveValue('40');
});

test('a longer duration moves the start back', async ({ page, student }) => {
  const wait = await start(page, 'Direct', '2026-03-04T12:35:00Z');
  await wait(10);
  await button(page, 'Stop').click();
  await duration(page).fill('120');
  await button(page, 'Save').click();
  await expectSaved(student, { startAt: '2026-03-04T10:45:00.000Z', durationSec: 7200 });
});

test('a Pomodoro ends when it is stopped, breaks included, and asks how it felt', async ({ page, student }) => {
  const wait = await start(page, 'Pomodoro', '2026-03-04T13:00:00Z');
  await wait(10);
  await expect(page.getByRole('progressbar', { name: 'Time passed' })).toHaveAttribute('aria-valuenow', '40');
  for (const minutes of [23, 33, 33]) {
    await wait(minutes);
    await button(page, 'Next round').click();
    await expect(button(page, 'Pause')).toBeVisible();
  }
  await wait(25);
  await button(page, 'Stop').click();
  await expect(button(page, /1:00.PM – 3:04.PM/)).toBeVisible();
  await button(page, 'Save').click();
  await expect(shown(page, /How did it feel/)).toBeVisible();
  await expectSaved(student, { durationSec: 6000, pausedSec: 1440 });
});

test('a timer forgotten overnight asks before it is saved', async ({ page, student }) => {
  const wait = await start(page, 'Direct', '2026-03-04T22:00:00Z');
  await wait(570);
  await button(page, 'Stop').click();
  await button(page, 'Save').click();
  await expect(page.getByRole('dialog', { name: 'Was the timer left running?' })).toBeVisible();
  await button(page, 'Correct it').click();
  await duration(page).fill('45');
  await button(page, 'Save').click();
  await expectSaved(student, { startAt: '2026-03-04T22:00:00.000Z', durationSec: 2700 });
});

test('a time limit counts down, on a tablet’s whole screen too, beside the companion’s name', async ({ page }) => {
  await page.setViewportSize(TABLET);
  const wait = await setUp(page, 'Direct', '2026-03-04T10:00:00Z');
  await page.getByRole('switch', { name: /Time limit/ }).click();
  await page.getByRole('textbox', { name: 'Time limit (minutes)' }).fill('1:15');
  await button(page, 'Start').click();
  await button(page, 'Full screen').click();
  const view = page.getByRole('dialog');
  await wait(15);
  await expect(view.getByRole('timer')).toHaveText('1:00:00');
  await expect(view).toContainText('Pip is here with you');
  expect(await view.boundingBox()).toMatchObject(TABLET);
  await wait(62);
  await expect(view).toContainText('Time is up');
  await button(view, 'Stop').click();
  await expect(duration(page)).toHaveValue('77');
});
