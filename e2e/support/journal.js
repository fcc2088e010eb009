import { button, expect, record } from './index.js';

export const composer = (page) => page.getByRole('textbox', { name: 'Journal entry' });
export const face = (page, name) => page.getByRole('radio', { name, exact: true });

/** The entries on screen, the latest day first, and each day in the order of writing. */
export const bubbles = (page) => page.getByTestId('entry');

export async function write(page, text) {
  await composer(page).fill(text);
  await button(page, 'Save entry').click();
  await expect(bubbles(page).filter({ hasText: text })).toBeVisible();
}

/** An entry of this moment, or of `daysAgo`, in a test's time zone of UTC. */
export function entry(data, daysAgo = 0) {
  const createdAt = new Date(Date.now() - daysAgo * 86_400_000).toISOString();
  return record('mood', { createdAt, date: createdAt.slice(0, 10), ...data });
}

export const reflectionOn = ({ id }, data) =>
  record('reflection', {
    createdAt: new Date().toISOString(),
    sourceId: id,
    summary: 'It has been a heavy week.',
    question: 'What comes first?',
    step: 'Open the book.',
    engine: 'built-in',
    ...data,
  });

/** Opens a screen that checks for a crisis, and waits for the check. With no service worker, nothing else keeps it. */
export async function openWithCrisisCheck(page, path) {
  const loaded = page.waitForEvent('requestfinished', (request) => /\/crisis-\w+\.js/.test(request.url()));
  await page.goto(path);
  await loaded;
}
