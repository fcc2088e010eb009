import { button, expect, pull, shown, TABLET, test } from './support/index.js';

const ESSAY = 'I like to write letters to my friends. I has a pen. It was a gift from my sister.';

const score = (page) => page.getByRole('heading', { name: /^Score \d+ out of 100$/ });
const creditsOf = async (student) => (await student.get('/ai/quota')).body.creditsLeft;

async function write(page) {
  await page.goto('/tools/essay');
  await page.getByRole('textbox', { name: 'Your essay' }).fill(ESSAY);
}

test('after Delete and Undo, grading again is free, as the button says', async ({ page, student }) => {
  await page.setViewportSize(TABLET);
  await write(page);
  await button(page, 'Grade · 2 credits').click();
  await expect(score(page)).toBeVisible({ timeout: 25_000 });
  const [{ id }] = await pull(student, 'essayGrade');

  await page.goto(`/tools/essay/history`);
  await button(page, 'Delete this attempt').click();
  await expect
    .poll(async () => (await student.get('/sync')).body.changes.find((one) => one.id === id).deleted)
    .toBe(true);
  await button(page, 'Undo').click();
  await expect(score(page)).toBeVisible();

  await page.goto('/tools/essay');
  const [answer] = await Promise.all([page.waitForResponse('**/ai/essay'), button(page, 'Regrade · free').click()]);
  expect([(await answer.json()).record.id, await creditsOf(student)]).toEqual([id, 3]);
});

test('a cancel made offline is sent later, and a charge that it came too late for is told', async ({
  page,
  context,
  student,
}) => {
  // The request reaches the server, and its answer is lost.
  await page.route('**/ai/essay', (route) => route.fetch());
  await write(page);
  await button(page, 'Grade · 2 credits').click();
  await expect.poll(() => creditsOf(student), { timeout: 25_000 }).toBe(3);
  await context.setOffline(true);
  await button(page, 'Cancel').click();
  await context.setOffline(false);
  await expect(shown(page, /^That finished before your cancel arrived.*2 credits were used/)).toBeVisible({
    timeout: 15_000,
  });
  await expect(shown(page, '3 credits left')).toBeVisible();
});

test('after a cancel that came in time, the same essay is graded at one press, and charged once', async ({
  page,
  student,
}) => {
  await page.route('**/ai/essay', () => {}, { times: 1 });
  await write(page);
  await button(page, 'Grade · 2 credits').click();
  await Promise.all([page.waitForResponse('**/ai/cancel'), button(page, 'Cancel').click()]);
  await button(page, 'Grade · 2 credits').click();
  await expect(score(page)).toBeVisible({ timeout: 25_000 });
  expect(await creditsOf(student)).toBe(3);
});
