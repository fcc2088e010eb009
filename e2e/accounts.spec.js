import { readFile } from 'node:fs/promises';
import {
  heading,
  inDialog,
  input,
  removesRecords,
  signIn,
  signOut,
  storedText,
  tab,
  writeReview,
} from './support/accounts.js';
import { button, expect, pull, shown, test } from './support/index.js';

const NEW_PASSWORD = 'another chapter before bed';
const reviewsOf = async (client) => (await pull(client, 'review')).map(({ data }) => data.wentWell);
const blockSync = (page) => page.route('**/sync*', (route) => route.abort());

test.use({ signedIn: false });
test.beforeEach(({ page }) => page.goto('/'));

test('a student signs up, saves the recovery codes, and later gets back in with one', async ({ page }) => {
  const email = `${crypto.randomUUID()}@example.com`;
  await button(page, 'Create an account').click();
  await input(page, 'Name (optional)').fill('Mei');
  await input(page, 'Email').fill(email);
  await input(page, 'Password').fill('short');
  await button(page, 'Create account').click();
  await expect(shown(page, 'Use at least 8 characters.')).toBeVisible();
  await input(page, 'Password').fill('soon to be forgotten');
  await button(page, 'Create account').click();

  const [download] = await Promise.all([page.waitForEvent('download'), button(page, 'Save file').click()]);
  const codes = (await readFile(await download.path(), 'utf8')).match(/^\w{4}(-\w{4}){3}$/gm);
  expect(codes).toHaveLength(8);
  await button(page, 'I have saved them').click();
  await expect(tab(page, 'Home')).toHaveAttribute('aria-selected', 'true');
  expect(await storedText(page)).not.toMatch(new RegExp(`forgotten|${codes[0]}`));

  await signOut(page);
  await button(page, 'Forgot password?').click();
  await input(page, 'Email').fill(email);
  await input(page, 'Recovery code').fill(codes[0].toLowerCase());
  await input(page, 'New password').fill(NEW_PASSWORD);
  await button(page, 'Set new password').click();
  await tab(page, 'Settings').click();
  await button(page, 'Recovery codes').click();
  await expect(shown(page, '7')).toBeVisible();

  await button(page, 'Make new codes').click();
  await input(page, 'Password').fill(NEW_PASSWORD);
  await inDialog(page, 'Continue').click();
  await expect(shown(page, /^\w{4}(-\w{4}){3}$/)).toHaveCount(8);
  await button(page, 'Back').click();
  await inDialog(page, 'I have saved them').click();
  await expect(shown(page, '8')).toBeVisible();
});

test('Back on the recovery codes asks before it leaves them, and then signs the student in', async ({ page }) => {
  await button(page, 'Create an account').click();
  await input(page, 'Email').fill('typo@gmail,com');
  await input(page, 'Password').fill(NEW_PASSWORD);
  await button(page, 'Create account').click();
  await expect(input(page, 'Email')).toHaveAttribute('aria-invalid', 'true');
  await input(page, 'Email').fill(`${crypto.randomUUID()}@example.com`);
  await button(page, 'Create account').click();
  await expect(heading(page, 'Recovery codes')).toBeVisible();

  await page.goBack();
  await inDialog(page, 'Not yet').click();
  await expect(shown(page, /^\w{4}(-\w{4}){3}$/)).toHaveCount(8);
  await button(page, 'Back').click();
  await inDialog(page, 'I have saved them').click();
  await expect(tab(page, 'Home')).toHaveAttribute('aria-selected', 'true');
});

test('a student changes their name, and with the password their email', async ({ page, server, student }) => {
  const [other, email] = [await server.signUp(), `${crypto.randomUUID()}@example.com`];
  async function saveWith(typed) {
    await input(page, 'Email').fill(typed);
    await button(page, 'Save').click();
    await input(page, 'Password').fill(student.password);
    await inDialog(page, 'Continue').click();
  }
  await signIn(page, student);
  await page.goto('/settings/profile');
  await input(page, 'Name (optional)').fill('Mei');
  await saveWith(other.email);
  await expect(shown(page, 'Another account has this email.')).toBeVisible();
  await saveWith(email);
  await expect(shown(page, email)).toBeVisible();
  expect((await student.get('/account')).body.user).toMatchObject({ email, displayName: 'Mei' });
});

test('Settings lists the devices that are signed in, and signs one out', async ({ page, server }) => {
  const phone = await server.signUp({ deviceName: 'Pixel 9' });
  await signIn(page, phone);
  await page.goto('/settings/devices');
  await expect(shown(page, /^This device/)).toBeVisible();
  await button(page, 'Sign out Pixel 9').click();
  await inDialog(page, 'Sign out').click();
  await expect(shown(page, 'Pixel 9')).toBeHidden();
  expect((await phone.get('/account')).status).toBe(401);
});

test('signing out of a browser counts what is unsent, and removes the records once there is none', async ({
  page,
  student,
}) => {
  await signIn(page, student);
  await blockSync(page);
  await writeReview(page, 'A private line');
  await page.goto('/settings');
  await button(page, 'Sign out').click();
  await expect(shown(page, '1 change has not been sent to the server yet.')).toBeVisible();
  await expect(removesRecords(page)).not.toBeChecked();

  await page.unrouteAll();
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  await expect(removesRecords(page)).toBeChecked();
  await inDialog(page, 'Sign out').click();
  await expect.poll(() => storedText(page)).not.toMatch(/A private line|@example|token\./);
  expect(await reviewsOf(student)).toEqual(['A private line']);
});

test('a sign-out made offline is sent when the connection is back', async ({ page, context, student }) => {
  const countDevices = async () => (await student.get('/account/devices')).body.devices.length;
  await signIn(page, student);
  await page.goto('/settings');
  await button(page, 'Sign out').click();
  await context.setOffline(true);
  await inDialog(page, 'Sign out').click();
  await expect(heading(page, 'Sign in')).toBeVisible();
  expect(await countDevices()).toBe(2);
  await context.setOffline(false);
  await expect.poll(countDevices).toBe(1);
});

test('a deletion whose reply is lost ends as a deletion, at the next start if need be', async ({ page, student }) => {
  await signIn(page, student);
  await writeReview(page, 'A private line');
  await page.goto('/settings/delete-account');
  await page.route(/\/(sync|auth)/, (route) => route.abort());
  await page.route('**/account', async (route) => {
    if (route.request().method() === 'DELETE') await route.fetch();
    await route.abort();
  });
  await button(page, 'Delete my account').click();
  await input(page, 'Password').fill(student.password);
  await inDialog(page, 'Delete everything').click();
  await expect(shown(page, /^Can’t reach the server/)).toBeVisible();

  await page.unrouteAll();
  await page.reload();
  await expect(shown(page, 'Your account has been deleted.')).toBeVisible();
  await expect(shown(page, /^Please sign in again/)).toBeHidden();
  await expect.poll(() => storedText(page)).not.toMatch(/A private line|@example|token\./);
});

test('a deletion that never arrived wipes nothing when the device is later signed out', async ({ page, student }) => {
  await signIn(page, student);
  await writeReview(page, 'A private line');
  await page.goto('/settings/delete-account');
  await page.route(/\/(sync|auth|account$)/, (route) => route.abort());
  await button(page, 'Delete my account').click();
  await input(page, 'Password').fill(student.password);
  await inDialog(page, 'Delete everything').click();
  await expect(shown(page, /^Can’t reach the server/)).toBeVisible();

  await student.post('/account/password', { password: student.password, newPassword: NEW_PASSWORD });
  await page.unrouteAll();
  await page.reload();
  await expect(shown(page, /^Please sign in again/)).toBeVisible();
  expect(await storedText(page)).toContain('A private line');
});

test('a device whose time zone the server does not know can still sign up', async ({ page }) => {
  await button(page, 'Create an account').click();
  await input(page, 'Email').fill(`${crypto.randomUUID()}@example.com`);
  await input(page, 'Password').fill(NEW_PASSWORD);
  await page.evaluate(() => void (Intl.DateTimeFormat.prototype.resolvedOptions = () => ({ timeZone: 'Etc/Unknown' })));
  await button(page, 'Create account').click();
  await expect(heading(page, 'Recovery codes')).toBeVisible();
});

test('a refused or unreachable sign-in says why, and keeps what was typed', async ({ page, context, student }) => {
  await input(page, 'Email').fill(student.email);
  await input(page, 'Password').fill('not the password');
  await page.keyboard.press('Enter');
  await expect(shown(page, 'That email and password don’t match.')).toBeVisible();
  await context.setOffline(true);
  await button(page, 'Sign in').click();
  await expect(shown(page, /^Can’t reach the server/)).toBeVisible();
  await expect(input(page, 'Email')).toHaveValue(student.email);
});

test('after a 401, another account neither sees nor uploads unsent records, and they upload for their owner', async ({
  page,
  server,
  student,
}) => {
  const other = await server.signUp();
  await signIn(page, student);
  await blockSync(page);
  await writeReview(page, 'Only mine');
  await student.post('/account/password', { password: student.password, newPassword: NEW_PASSWORD });
  await page.unrouteAll();
  await page.reload();
  await expect(shown(page, /^Please sign in again/)).toBeVisible();
  await expect(input(page, 'Email')).toHaveValue(student.email);

  await signIn(page, other);
  await page.goto('/review');
  await expect(page.getByRole('textbox', { name: 'What went well' })).toHaveValue('');
  await writeReview(page, 'Someone else’s');
  await expect.poll(() => reviewsOf(other)).toEqual(['Someone else’s']);
  expect([await reviewsOf(student), await pull(other, 'keptText')]).toEqual([[], []]);

  await signOut(page);
  await signIn(page, { ...student, password: NEW_PASSWORD });
  await expect.poll(() => reviewsOf(student)).toEqual(['Only mine']);
});

test('signing out revokes the token and signs other tabs out; Sign in then removes what was kept', async ({
  page,
  context,
  server,
  student,
}) => {
  await signIn(page, student);
  await writeReview(page, 'A private line');
  const token = await page.evaluate(() => Object.entries(localStorage).find(([key]) => key.startsWith('token.'))[1]);
  const second = await context.newPage();
  await second.goto('/settings');
  await expect(heading(second, 'Settings')).toBeVisible();

  await signOut(page);
  await expect(heading(second, 'Sign in')).toBeVisible();
  await expect.poll(async () => (await server.as(token).get('/account')).status).toBe(401);
  expect(await storedText(page)).toContain('A private line');

  await button(page, `Remove ${student.email} from this device`).click();
  await inDialog(page, 'Remove').click();
  await expect(shown(page, student.email)).toBeHidden();
  expect(await storedText(page)).not.toMatch(/A private line|@example/);
});

test('a password change needs the current one, and leaves this device signed in', async ({ page, server, student }) => {
  await signIn(page, student);
  await page.goto('/settings/password');
  await input(page, 'Current password').fill('not the password');
  await input(page, 'New password').fill(NEW_PASSWORD);
  await button(page, 'Change password').click();
  await expect(shown(page, 'That isn’t your password.')).toBeVisible();
  await input(page, 'Current password').fill(student.password);
  await button(page, 'Change password').click();
  await expect(heading(page, 'Settings')).toBeVisible();
  expect((await server.post('/auth/signin', { email: student.email, password: NEW_PASSWORD })).status).toBe(200);
});

test('deleting the account needs the password, and wipes this device', async ({ page, student }) => {
  await signIn(page, student);
  await writeReview(page, 'A private line');
  await page.goto('/settings/delete-account');
  await button(page, 'Delete my account').click();
  await input(page, 'Password').fill('not the password');
  await inDialog(page, 'Delete everything').click();
  await expect(shown(page, 'That isn’t your password.')).toBeVisible();
  await input(page, 'Password').fill(student.password);
  await inDialog(page, 'Delete everything').click();

  await expect(heading(page, 'Sign in')).toBeVisible();
  await expect(shown(page, student.email)).toBeHidden();
  expect(await storedText(page)).not.toMatch(/A private line|@example|token\./);
  expect((await student.get('/account')).status).toBe(401);
});
