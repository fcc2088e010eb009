// A tablet on the local network gets a page with no secure context, which 127.0.0.1 would hide.
import { signIn, writeReview } from './support/accounts.js';
import { launchOptions } from './support/browser.js';
import { button, expect, pull, test } from './support/index.js';

test.use({
  signedIn: false,
  serviceWorkers: 'allow',
  launchOptions: {
    ...launchOptions,
    args: [...launchOptions.args, '--host-resolver-rules=MAP tablet.test 127.0.0.1', '--no-proxy-server'],
  },
  baseURL: ({ server }, use) => use(server.url.replace('127.0.0.1', 'tablet.test')),
});

test('on a plain-http origin a student signs in, saves, syncs and exports', async ({ page, student }) => {
  await page.goto('/');
  await expect(button(page, 'Sign in')).toBeVisible();
  expect(await page.evaluate(() => window.isSecureContext)).toBe(false);
  await expect(button(page, 'Use a passkey')).toBeHidden();

  await signIn(page, student);
  await writeReview(page, 'From the tablet');
  await expect.poll(async () => (await pull(student, 'review'))[0]?.data.wentWell).toBe('From the tablet');

  await page.goto('/settings/notifications');
  await page.getByRole('switch', { name: /^Daily study reminder/ }).click();
  await expect(page.getByText(/^Notifications are not allowed/)).toBeVisible();

  await page.goto('/settings/export');
  const [download] = await Promise.all([page.waitForEvent('download'), button(page, /^Everything, as JSON/).click()]);
  expect(download.suggestedFilename()).toMatch(/\.json$/);
});
