import { reviewId } from '#domain/reviews/day.js';
import { button, expect, pull, push, record, session, shown, subject, test } from './support/index.js';
import { openWithCrisisCheck } from './support/journal.js';

const field = (page, name) => page.getByRole('textbox', { name });
const list = (page, name) => page.getByRole('group', { name });
const organize = (page) => button(page, 'Organize with AI · 1 credit');
const DISCLAIMER = /^For study support and self-reflection only/;

test('a review survives a reload as a draft, is organized with the day’s notes, and is one record', async ({
  page,
  student,
}) => {
  const math = subject('Math');
  await push(student, [math, session(math, Date.now(), 40, { content: 'Chapter 3', notes: 'Ask about question 7' })]);
  await page.goto('/review');
  await field(page, 'What went well').fill('I finished the worksheet, but I still mix up the signs.');
  await page.reload();
  await expect(field(page, 'What went well')).toHaveValue(/^I finished the worksheet/);
  await expect(shown(page, '40 min in 1 session')).toBeVisible();
  await field(page, 'What to improve').fill('Tomorrow I will redo page 12.');
  await organize(page).click();

  await expect(list(page, 'Done')).toContainText(/I finished the worksheet.*Math: Chapter 3/);
  await expect(list(page, 'Still open')).toContainText(/I still mix up the signs.*Math: Ask about question 7/);
  await expect(list(page, 'Tomorrow')).toContainText('Tomorrow I will redo page 12');
  await expect(shown(page, DISCLAIMER)).toBeInViewport();
  await expect(shown(page, '4 credits left')).toBeVisible();

  await page.getByRole('radio').last().click();
  await button(page, 'Save').click();
  await expect.poll(async () => (await pull(student, 'review')).map(({ data }) => data.mood)).toEqual([5]);
  expect(await pull(student, 'keptText')).toEqual([]);
});

test('a deleted review takes its summary along, and its day can be written and organized anew', async ({
  page,
  student,
}) => {
  await page.goto('/review');
  await field(page, 'What went well').fill('First words');
  await organize(page).click();
  await expect(list(page, 'Done')).toContainText('First words');
  await button(page, 'Delete this review').click();
  await expect(field(page, 'What went well')).toHaveValue('');
  await expect(list(page, 'Done')).toBeHidden();
  await expect.poll(() => pull(student, 'reviewSummary')).toEqual([]);

  await field(page, 'What went well').fill('Second words');
  await organize(page).click();
  await expect(list(page, 'Done')).toContainText('Second words');
});

test('an edit marks the summary outdated, and deleting it leaves no earlier one', async ({ page, student }) => {
  const outdated = shown(page, /^Your review has changed/);
  await page.goto('/review');
  await field(page, 'What went well').fill('First words');
  await organize(page).click();
  await expect(list(page, 'Done')).toContainText('First words');
  await expect(outdated).toBeHidden();
  await field(page, 'What went well').fill('Second words');
  await expect(outdated).toBeVisible();
  await organize(page).click();
  await expect(list(page, 'Done')).toContainText('Second words');
  await expect(outdated).toBeHidden();

  await button(page, 'Delete this summary').click();
  await expect(list(page, 'Done')).toBeHidden();
  await expect.poll(() => pull(student, 'reviewSummary')).toEqual([]);
  await expect(field(page, 'What went well')).toHaveValue('Second words');
});

test('Back from a past review returns to the list', async ({ page, student }) => {
  await push(student, [record('review', { date: '2026-03-02', wentWell: 'Old words' }, reviewId('2026-03-02'))]);
  await page.goto('/review');
  await button(page, 'Past reviews').click();
  await button(page, /Old words/).click();
  await expect(field(page, 'What went well')).toHaveValue('Old words');
  await button(page, 'Back').click();
  await expect(page).toHaveURL('/review/past');
});

test('a review that suggests crisis is saved offline, and shows the message', async ({ page, context, student }) => {
  await openWithCrisisCheck(page, '/review');
  await field(page, 'What to improve').fill('しにたい');
  await context.setOffline(true);
  await button(page, 'Save').click();
  await expect(page.getByRole('dialog')).toContainText('findahelpline.com');
  await context.setOffline(false);
  await expect.poll(async () => (await pull(student, 'review')).length).toBe(1);
});

test('text that another device wrote while this one was typing is offered back', async ({ page, student }) => {
  await page.goto('/review');
  await field(page, 'What went well').fill('Typed here');
  const date = new Date().toISOString().slice(0, 10);
  const theirs = record('review', { date, wentWell: 'Typed on the tablet', improve: 'Sleep earlier' }, reviewId(date));
  await push(student, [{ ...theirs, device: crypto.randomUUID() }]);
  await page.reload();
  await expect(field(page, 'What to improve')).toHaveValue('Sleep earlier');
  await expect(field(page, 'What went well')).toHaveValue('Typed here');
  await button(page, 'Save').click();
  await expect(shown(page, 'Typed on the tablet')).toBeVisible();
});

test('a weekly report is sent totals and mood numbers, no text, and is there offline', async ({
  page,
  context,
  student,
}) => {
  const [math, english] = [subject('Math'), subject('English')];
  const now = Date.now();
  await push(student, [
    math,
    english,
    session(math, now, 60, { depth: 5, content: 'private', notes: 'private' }),
    session(english, now, 30, { depth: 2 }),
    record('mood', { createdAt: new Date(now).toISOString(), text: 'private', mood: 4 }),
    record('plan', {
      title: 'TOEIC',
      subjectId: english.id,
      weeklyTargetMin: 120,
      endDate: '2099-01-01',
      status: 'active',
    }),
  ]);
  await page.goto('/tools/weekly-report');
  await expect(shown(page, '1 h 30 min in 2 sessions')).toBeVisible();
  const [request] = await Promise.all([page.waitForRequest('**/ai/weekly-report'), button(page, /^Generate/).click()]);
  expect(request.postData()).not.toContain('private');
  for (const words of [
    /^Math went deepest/,
    /^English has the most room/,
    /^TOEIC: 30 min of 2 h/,
    /averaged 4\.0/,
    DISCLAIMER,
  ]) {
    await expect(shown(page, words)).toBeVisible();
  }

  await context.setOffline(true);
  await button(page, 'Back').click();
  await button(page, /^This week.*Made/).click();
  await expect(shown(page, /^Math went deepest/)).toBeVisible();
});

test('last week’s report has its books, its days, and the target from before an edit', async ({ page, student }) => {
  await page.clock.setFixedTime('2026-03-11T18:00Z');
  const english = subject('English');
  const terms = { subjectId: english.id, weeklyTargetMin: 60, endDate: '2026-06-01' };
  const plan = record('plan', { title: 'Reading', status: 'active', ...terms });
  await push(student, [
    english,
    { ...plan, updatedAt: '2026-03-01T00:00:00Z' },
    session(english, '2026-03-03T09:00Z', 45, { content: 'Emma', page: 30 }),
    session(english, '2026-03-07T09:00Z', 20, { content: 'Emma', page: 42 }),
  ]);
  await page.goto(`/plans/${plan.id}`);
  await page.getByRole('textbox', { name: /minutes/i }).fill('300');
  await button(page, 'Save').click();
  await expect(page).toHaveURL('/plans');

  await page.goto('/tools/weekly-report');
  await button(page, /^Generate/).click();
  await expect(shown(page, 'Reading: 1 h 5 min of 1 h. Target reached.')).toBeVisible();
  await expect(shown(page, 'Emma: 42 pages in 1 h 5 min.')).toBeVisible();
  await expect(
    page.getByRole('img', { name: /^Minutes by day\. Mon: 0 min; Tue: 45 min;.*Sat: 20 min/ }),
  ).toBeVisible();
});

test('a week with no sessions is refused for free', async ({ page }) => {
  await page.goto('/tools/weekly-report');
  await button(page, /^Generate/).click();
  await expect(shown(page, /^That week has no sessions/)).toBeVisible();
  await expect(shown(page, '5 credits left')).toBeVisible();
});

test('with no store connected, the offer says so and has no buy button', async ({ page }) => {
  await page.goto('/settings/subscription');
  await expect(shown(page, 'Subscriptions are not on sale here')).toBeVisible();
  await expect(shown(page, '200 AI credits a month')).toBeVisible();
  await expect(button(page, 'Subscribe')).toBeHidden();
});
