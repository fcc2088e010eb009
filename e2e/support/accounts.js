import { button, expect, shown } from './index.js';

/** An input of the screen in front. A password's has no role to find it by. */
export const input = (page, label) =>
  page.getByLabel(label, { exact: true }).and(page.locator('input:not([aria-hidden=true] *)'));

export const heading = (page, name) => page.getByRole('heading', { name, exact: true, level: 1 });

export const tab = (page, name) => page.getByRole('tab', { name, exact: true });

export const inDialog = (page, name) => button(page.getByRole('dialog'), name);

export async function signIn(page, { email, password }) {
  await input(page, 'Email').fill(email);
  await input(page, 'Password').fill(password);
  await button(page, 'Sign in').click();
  await expect(tab(page, 'Settings')).toBeVisible();
}

export const removesRecords = (page) => page.getByRole('switch', { name: /^Remove my records from this device/ });

/** Signs out, and leaves the records on the device. */
export async function signOut(page) {
  await page.goto('/settings');
  await button(page, 'Sign out').click();
  // The switch turns itself on once all is sent, but not after it has been touched.
  await removesRecords(page).click();
  await removesRecords(page).setChecked(false);
  await inDialog(page, 'Sign out').click();
  await expect(heading(page, 'Sign in')).toBeVisible();
}

/** Saves today's review, which is the shortest way to make a record by hand. */
export async function writeReview(page, text) {
  await page.goto('/review');
  await page.getByRole('textbox', { name: 'What went well' }).fill(text);
  await button(page, 'Save').click();
  await expect(shown(page, 'Review saved.')).toBeVisible();
}

/** Everything that the page's origin has stored, as text. */
export const storedText = async (page) => JSON.stringify(await page.context().storageState({ indexedDB: true }));
