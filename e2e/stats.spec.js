import { button, expect, push, session, shown, subject, test } from './support/index.js';

const TABS = ['Calendar', 'Hourly', 'Subjects', 'Radar', 'Matrix'];
const [math, english, art] = [subject('Math'), subject('English', { color: '#D96C00' }), subject('Art')];

const openTab = (page, name) => page.getByRole('tab', { name, exact: true }).click();
const chart = (page, name) => page.getByRole('img', { name });

test.beforeEach(({ page }) => page.clock.setFixedTime('2026-03-11T18:00Z'));

test('a new account sees "No sessions yet" on every tab', async ({ page }) => {
  await page.goto('/stats');
  for (const name of TABS) {
    await openTab(page, name);
    await expect(page.getByRole('tab', { name, exact: true })).toHaveAttribute('aria-selected', 'true');
    await expect(shown(page, 'No sessions yet')).toBeVisible();
  }
  await expect(page).toHaveURL('/stats/matrix');
});

test('60 min of Math and 30 of English show as 67% and 33%', async ({ page, student }) => {
  await push(student, [
    math,
    english,
    session(math, '2026-03-10T09:00Z', 60),
    session(english, '2026-03-10T11:00Z', 30),
  ]);
  await page.goto('/stats/subjects');
  await expect(chart(page, 'Time by subject')).toHaveAccessibleName('Time by subject. Math: 67%; English: 33%');
  await expect(page.getByRole('listitem')).toHaveText(['Math1 h · 67%', 'English30 min · 33%']);
});

test('a late Sunday session is on Sunday, in hour 23, in the week that ends', async ({ page, student }) => {
  await push(student, [math, session(math, '2026-03-08T23:40Z', 40, { content: 'Vectors' })]);
  await page.goto('/stats/calendar');
  await button(page, 'Sunday, March 8, 2026, 40 min').click();
  await expect(shown(page, /Vectors/)).toBeVisible();

  await openTab(page, 'Hourly');
  await page.getByRole('radio', { name: 'Week' }).click();
  await expect(shown(page, 'No sessions yet')).toBeVisible();
  await button(page, 'Previous week').click();
  await expect(chart(page, 'Minutes by start hour')).toHaveAccessibleName(/\. 11:00\sPM: 40 min$/);
});

test('a custom range carries over to the radar and the matrix', async ({ page, student }) => {
  await push(student, [
    ...[math, english, art],
    session(math, '2026-03-02T09:00Z', 90, { depth: 5 }),
    session(english, '2026-03-03T09:00Z', 60, { depth: 2 }),
    session(art, '2026-01-15T09:00Z', 20, { depth: 4 }),
  ]);
  await page.goto('/stats/radar');
  await expect(page.getByRole('listitem')).toHaveText(['English2.0', 'Math5.0']);
  await expect(chart(page, 'Average depth')).toHaveCount(0);

  await page.getByRole('radio', { name: 'Custom' }).click();
  await page.getByLabel('From', { exact: true }).fill('2026-01-15');
  await expect(chart(page, 'Average depth')).toHaveAccessibleName('Average depth. Art: 4.0; English: 2.0; Math: 5.0');
  await expect(shown(page, /Strongest\s*Math$/)).toBeVisible();
  await expect(shown(page, /One to improve\s*English$/)).toBeVisible();

  await openTab(page, 'Matrix');
  await expect(chart(page, 'Time and depth')).toHaveAccessibleName(
    'Time and depth. Short and deep: Art; Long and deep: Math; Long and light: English',
  );
});

test('a week that spans two months shows all its days', async ({ page, student }) => {
  await push(student, [
    math,
    session(math, '2026-02-24T09:00Z', 25, { content: 'Vectors' }),
    session(math, '2026-03-01T09:00Z', 40),
  ]);
  await page.goto('/stats/calendar');
  await page.getByRole('radio', { name: 'Week' }).click();
  await button(page, 'Previous week').click();
  await button(page, 'Previous week').click();
  await button(page, 'Tuesday, February 24, 2026, 25 min').click();
  await expect(shown(page, /Vectors/)).toBeVisible();
  await expect(button(page, 'Sunday, March 1, 2026, 40 min')).toBeEnabled();
});
