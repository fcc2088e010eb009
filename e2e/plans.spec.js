import { button, expect, pull, push, record, session, shown, subject, test } from './support/index.js';

const english = subject('English');
const plan = (title, endDate) =>
  record('plan', { title, subjectId: english.id, weeklyTargetMin: 120, endDate, status: 'active' });

test.beforeEach(({ page }) => page.clock.setFixedTime('2026-03-11T18:00Z'));

test('a plan for 120 min a week with 30 min logged shows 25%', async ({ page, student }) => {
  await push(student, [english, session(english, '2026-03-09T09:00Z', 30), session(english, '2026-03-08T09:00Z', 50)]);
  await page.goto('/plans');
  await button(page, 'New plan').click();
  await page.getByLabel('Title').fill('Daily English');
  await page.getByRole('radio', { name: 'English' }).click();
  await page.getByLabel('Minutes per week').fill('5');
  await button(page, 'Save').click();
  await expect(shown(page, 'Enter a whole number from 10 to 3000.')).toBeVisible();

  await page.getByLabel('Minutes per week').fill('１２０');
  await button(page, 'Save').click();
  await expect(page.getByRole('progressbar', { name: 'Daily English' })).toHaveAttribute('aria-valuenow', '25');
  await expect(shown(page, '25%')).toBeVisible();
  await expect.poll(() => pull(student, 'plan')).toMatchObject([{ data: { weeklyTargetMin: 120 } }]);
});

test('a plan is done after its end date, can be taken up again, deleted and brought back', async ({
  page,
  student,
}) => {
  await push(student, [english, plan('Winter', '2026-03-10')]);
  await page.goto('/plans');
  await button(page, /Winter.*Done/).click();
  await page.getByLabel('End date').fill('2026-03-11');
  await button(page, 'Save').click();
  await button(page, /Winter.*0 of 120 min/).click();

  await button(page, 'Delete plan').click();
  await expect(shown(page, 'No plans yet')).toBeVisible();
  await button(page, 'Undo').click();
  await expect(button(page, /Winter.*0 of 120 min/)).toBeVisible();
});

test("Home lists the active plans, and a tap starts that subject's timer", async ({ page, student }) => {
  await push(student, [english, plan('Spring', '2026-03-11'), plan('Winter', '2026-03-10')]);
  await page.goto('/');
  await expect(button(page, /Spring/)).toBeVisible();
  await expect(shown(page, 'Winter')).toHaveCount(0);
  await button(page, /Spring/).click();
  await expect(button(page, 'Pause')).toBeVisible();
  await expect(shown(page, 'English')).toBeVisible();
});
