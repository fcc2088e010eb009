import { readFile } from 'node:fs/promises';
import { reviewId } from '#domain/reviews/day.js';
import { inDialog, input, signIn, signOut, storedText, tab, writeReview } from './support/accounts.js';
import { button, expect, pull, push, record, shown, test } from './support/index.js';
import { composer, write } from './support/journal.js';

const PIN = '2580';
const entriesOf = async (client) => (await pull(client, 'mood')).map(({ data }) => data.text);

async function startAsGuest(page) {
  await button(page, 'Start without an account').click();
  await tab(page, 'Companion').click();
  await write(page, 'Before any account');
}

async function leaveGuest(page) {
  await page.goto('/settings');
  await button(page, 'Sign in or create an account').click();
}

async function typePin(page, pin) {
  await expect(page.getByRole('img', { name: '0 of 4 digits entered' })).toBeVisible();
  await page.keyboard.type(pin);
}

async function setPin(page) {
  await page.goto('/settings/pin');
  await button(page, 'Set a PIN').click();
  await typePin(page, PIN);
  await typePin(page, PIN);
  await expect(shown(page, /^PIN set/)).toBeVisible();
}

async function prove(page, password) {
  await input(page, 'Password').fill(password);
  await button(page, 'Continue').click();
}

test.use({ signedIn: false });
test.beforeEach(({ page }) => page.goto('/'));

test('a guest calls no server, and signing up takes their records and draft along', async ({ page, server }) => {
  const calls = [];
  page.on('request', (request) => request.resourceType() === 'xhr' && calls.push(request.url()));
  await startAsGuest(page);
  await composer(page).fill('Half a thought');
  await tab(page, 'Home').click();
  await expect(shown(page, /Sync needs an account/)).toBeVisible();
  await page.goto('/tools/essay');
  await button(page, 'Try a sample').click();
  await button(page, /Needs an account$/).click();
  expect(calls).toEqual([]);

  const credentials = { email: `${crypto.randomUUID()}@example.com`, password: 'a quiet evening' };
  await inDialog(page, 'Sign in or create an account').click();
  await button(page, 'Create an account').click();
  await input(page, 'Email').fill(credentials.email);
  await input(page, 'Password').fill(credentials.password);
  await button(page, 'Create account').click();
  await button(page, 'I have saved them').click();
  await tab(page, 'Companion').click();
  await expect(composer(page)).toHaveValue('Half a thought');
  const student = server.as((await server.post('/auth/signin', credentials)).body.token);
  await expect.poll(() => entriesOf(student)).toEqual(['Before any account']);
  expect(await storedText(page)).not.toMatch(/guest/);
});

test('with no connection, a guest’s timer is two taps away, and it runs on into their account', async ({
  page,
  context,
  student,
}) => {
  await expect(button(page, 'Start without an account')).toBeVisible();
  await context.setOffline(true);
  await button(page, 'Start without an account').click();
  await button(page, /^Start/).click();
  await expect(button(page, 'Pause')).toBeVisible();
  await context.setOffline(false);
  await leaveGuest(page);
  await signIn(page, student);
  await page.goto('/timer');
  await expect(button(page, 'Pause')).toBeVisible();
});

test('where a guest and the account both have today’s review, neither text is lost', async ({ page, student }) => {
  const date = new Date().toISOString().slice(0, 10);
  await push(student, [{ ...record('review', { date, wentWell: 'From the account' }), id: reviewId(date) }]);
  await button(page, 'Start without an account').click();
  await writeReview(page, 'From the guest');
  await leaveGuest(page);
  await signIn(page, student);
  const everything = async () => JSON.stringify((await student.get('/sync')).body.changes);
  await expect.poll(everything).toContain('From the guest');
  expect(await everything()).toContain('From the account');
});

test('someone else can sign in and leave a guest’s records where they are', async ({ page, student }) => {
  await startAsGuest(page);
  await leaveGuest(page);
  await page.getByRole('switch', { name: /^Take my records along/ }).click();
  await signIn(page, student);
  await signOut(page);
  await button(page, 'Continue without an account').click();
  await tab(page, 'Companion').click();
  await expect(shown(page, 'Before any account')).toBeVisible();
  expect(await entriesOf(student)).toEqual([]);
});

test('a guest’s records go along only with their PIN, which then locks them in the account', async ({
  page,
  student,
}) => {
  await startAsGuest(page);
  await setPin(page);
  await leaveGuest(page);
  await input(page, 'Email').fill(student.email);
  await input(page, 'Password').fill(student.password);
  await button(page, 'Sign in').click();
  await inDialog(page, 'Continue').click();
  await typePin(page, '0000');
  await expect(shown(page, /isn’t the PIN/)).toBeVisible();
  expect(await entriesOf(student)).toEqual([]);
  await typePin(page, PIN);
  await button(page, 'Add to my account').click();
  await expect.poll(() => entriesOf(student)).toEqual(['Before any account']);
  await tab(page, 'Companion').click();
  await expect(shown(page, 'Your journal is locked')).toBeVisible();
});

test('the records of an account that is gone are exported, and taken into another, with its password and PIN', async ({
  page,
  server,
  student,
}) => {
  await signIn(page, student);
  await page.route('**/sync*', (route) => route.abort());
  await tab(page, 'Companion').click();
  await write(page, 'Never sent');
  await setPin(page);
  await student.delete('/account', { password: student.password });
  await page.unrouteAll();
  await page.reload();
  await expect(shown(page, /^This account is no longer on the server/)).toBeVisible();

  await button(page, `Remove ${student.email} from this device`).click();
  await expect(shown(page, /^1 change has not been sent/)).toBeVisible();
  await inDialog(page, 'Cancel').click();
  await button(page, student.email).click();
  await prove(page, 'not the password');
  await expect(shown(page, 'That isn’t the password last used here.')).toBeVisible();
  await prove(page, student.password);
  await typePin(page, PIN);
  const [download] = await Promise.all([page.waitForEvent('download'), button(page, 'Export as JSON').click()]);
  expect(JSON.parse(await readFile(await download.path(), 'utf8')).records.mood).toMatchObject([
    { text: 'Never sent' },
  ]);

  const successor = await server.signUp({ password: 'another chapter before bed' });
  await button(page, 'Back').click();
  await signIn(page, successor);
  await tab(page, 'Settings').click();
  await button(page, 'Kept on this device').click();
  await button(page, student.email).click();
  await prove(page, student.password);
  await typePin(page, PIN);
  await button(page, 'Add to my account').click();
  await expect.poll(() => entriesOf(successor)).toEqual(['Never sent']);
  await expect.poll(() => storedText(page)).not.toContain(student.email);
});
