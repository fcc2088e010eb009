import { button, expect, pull, push, session, shown, subject, test } from './support/index.js';

test.use({ serverEnv: { AI_ENGINE: 'standin', FREE_CREDITS: '0', TEST_PURCHASES: 'on' } });

const generate = (page) => button(page, 'Generate · 1 credit');
const subscribe = (student) => student.post('/account/subscription', { receipt: 'test-purchase' });
const creditsOf = async (student) => (await student.get('/ai/quota')).body.creditsLeft;

test.beforeEach(({ student }) => {
  const math = subject('Math');
  return push(student, [math, session(math, Date.now(), 30)]);
});

async function openReports(page) {
  await page.goto('/tools/weekly-report');
  await expect(shown(page, '30 min in 1 session')).toBeVisible();
}

test('at 0 credits Generate offers an ad, and a completed ad gives 1 credit', async ({ page, student }) => {
  await openReports(page);
  await generate(page).click();
  await expect(shown(page, 'There are not enough credits for this.')).toBeVisible();
  await button(page, 'Watch an ad for +1').click();
  await expect(shown(page, '1 credit left')).toBeVisible();
  await expect(shown(page, 'There are not enough credits for this.')).toBeHidden();
  expect(await creditsOf(student)).toBe(1);

  await generate(page).click();
  await expect(shown(page, 'A canned answer from the test stand-in.')).toBeVisible();
  expect(await creditsOf(student)).toBe(0);
});

test('a timeout shows "Try again" and leaves the credits alone', async ({ page, student }) => {
  test.slow();
  await subscribe(student);
  const ids = [];
  page.on(
    'request',
    (request) => request.url().endsWith('/ai/weekly-report') && ids.push(request.postDataJSON().requestId),
  );
  await openReports(page);
  await page.setExtraHTTPHeaders({ 'X-Stand-In': 'timeout' });
  await generate(page).click();
  await expect(button(page, /^Try again/)).toBeVisible({ timeout: 40_000 });
  await expect(shown(page, '200 credits left')).toBeVisible();
  expect(await creditsOf(student)).toBe(200);

  await page.setExtraHTTPHeaders({});
  await button(page, /^Try again/).click();
  await expect(shown(page, 'A steady week of study.')).toBeVisible();
  expect(ids).toEqual([ids[0], ids[0]]);
  expect(await creditsOf(student)).toBe(199);
});

test('an answer that is lost on its way is fetched again, and paid for once', async ({ page, student }) => {
  await subscribe(student);
  await openReports(page);
  await page.route('**/ai/weekly-report', (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await generate(page).click();
  await button(page, /^Try again/).click();
  await expect(shown(page, 'A steady week of study.')).toBeVisible();
  expect([await creditsOf(student), (await pull(student, 'weeklyReport')).length]).toEqual([199, 1]);
});

test('Cancel frees the only credit for the next try', async ({ page, student }) => {
  await openReports(page);
  await button(page, 'Watch an ad for +1').click();
  await expect(shown(page, '1 credit left')).toBeVisible();
  await page.setExtraHTTPHeaders({ 'X-Stand-In': 'timeout' });
  await generate(page).click();
  await Promise.all([page.waitForResponse('**/ai/cancel'), button(page, 'Cancel').click()]);

  await page.setExtraHTTPHeaders({});
  await generate(page).click();
  await expect(shown(page, 'A steady week of study.')).toBeVisible();
  expect(await pull(student, 'weeklyReport')).toHaveLength(1);
});

test('offline, the button is disabled and says "Needs connection"', async ({ page, context }) => {
  await openReports(page);
  await context.setOffline(true);
  await expect(button(page, 'Generate, Needs connection')).toBeDisabled();
  await context.setOffline(false);
  await expect(generate(page)).toBeEnabled();
});

test('the banner leads to a test purchase, which gives 200 credits and no ads', async ({ page }) => {
  await page.goto('/tools');
  await button(page, 'See the subscription').click();
  await expect(shown(page, 'No money is taken.')).toBeVisible();
  await button(page, 'Subscribe').click();
  await expect(shown(page, 'Subscriber')).toBeVisible();
  await button(page, 'Back').click();
  await expect(shown(page, '200 credits left')).toBeVisible();
  await expect(button(page, 'Watch an ad for +1')).toBeHidden();
});
