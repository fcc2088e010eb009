import { readFile } from 'node:fs/promises';
import { heading, writeReview } from './support/accounts.js';
import { button, expect, push, record, session, shown, subject, TABLET, test } from './support/index.js';

const fontSize = (text) => text.evaluate((element) => parseFloat(getComputedStyle(element).fontSize));

/** The texts on screen that run past its side, or out of a box that hides them. */
const clippedTexts = (page) =>
  page.locator('[dir=auto]:not([aria-hidden=true] *, [aria-hidden=true])').evaluateAll((texts) =>
    texts
      .filter((text) => {
        const box = text.getBoundingClientRect();
        for (let outer = text; outer && box.width; outer = outer.parentElement) {
          const [{ left, right, bottom }, { overflowX, overflowY }] = [
            outer.getBoundingClientRect(),
            getComputedStyle(outer),
          ];
          if (
            overflowX === 'hidden' &&
            (box.left < left - 1 || box.right > right + 1 || text.scrollWidth > outer.clientWidth + 1)
          )
            return true;
          if (overflowY === 'auto') return false;
          if (overflowY === 'hidden' && box.bottom > bottom + 1) return true;
        }
        return false;
      })
      .map((text) => text.textContent),
  );

test('at 200% the reading and card text double, and nothing clips on a tablet', async ({ page, student }) => {
  const [term, entry] = [
    'pneumonoultramicroscopicsilicovolcanoconiosis',
    'I read two chapters on the train and lost track of the stops.',
  ];
  const now = new Date().toISOString();
  const deck = record('deck', { name: 'Long words', language: 'English' });
  const card = {
    deckId: deck.id,
    term,
    meaning: 'A disease of the lungs',
    ease: 2.5,
    intervalDays: 1,
    dueAt: '2020-01-01T00:00:00.000Z',
  };
  await push(student, [deck, record('card', card), record('mood', { createdAt: now, text: entry, mood: 4 })]);
  await page.setViewportSize(TABLET);

  async function measure() {
    const sizes = [];
    for (const [link, text] of [
      ['/vocabulary/review', term],
      ['/companion', entry],
      ['/settings/text-size', /^Your notes, cards/],
    ]) {
      await page.goto(link);
      sizes.push(await fontSize(shown(page, text).first()));
      expect(await clippedTexts(page), link).toEqual([]);
    }
    return sizes;
  }

  const usual = await measure();
  for (let step = 0; step < 10; step += 1) await button(page, 'Larger text').click();
  await expect(shown(page, '200%')).toBeVisible();
  await expect(button(page, 'Larger text')).toBeDisabled();
  expect(await measure()).toEqual(usual.map((size) => size * 2));
});

test('the slider sets the text size in steps of 10%, down to 50%', async ({ page }) => {
  await page.goto('/settings/text-size');
  const slider = page.getByRole('slider', { name: 'Text size' });
  const { width } = await slider.boundingBox();
  await slider.click({ position: { x: width * 0.72, y: 22 } });
  await expect(shown(page, '160%')).toBeVisible();
  await slider.click({ position: { x: 1, y: 22 } });
  await expect(shown(page, '50%')).toBeVisible();
  await button(page, 'Back to 100%').click();
  await expect(shown(page, '100%')).toBeVisible();
});

test('the language changes at once, stays after a reload, and goes to the server', async ({ page }) => {
  await page.goto('/settings/language');
  await page.getByRole('radio', { name: '日本語' }).click();
  await expect(heading(page, '言語')).toBeVisible();
  const [request] = await Promise.all([page.waitForRequest('**/account'), page.reload()]);
  expect(request.headers()['accept-language']).toBe('ja');
  await expect(heading(page, '言語')).toBeVisible();
});

test('every row of Settings opens its own screen', async ({ page }) => {
  await page.goto('/settings');
  await expect(heading(page, 'Settings')).toBeVisible();
  const rows = page.getByRole('main').getByRole('button').filter({ hasNotText: 'Sign out' });
  const links = new Set();
  for (const row of await rows.all()) {
    await row.click();
    await expect(page).not.toHaveURL('/settings');
    links.add(page.url());
    await button(page, 'Back').click();
    await expect(heading(page, 'Settings')).toBeVisible();
  }
  expect(links.size).toBe(await rows.count());
  expect(links.size).toBeGreaterThan(10);
});

test('the export holds every record, unsent ones too, and is made offline', async ({ page, context, student }) => {
  const math = subject('数学');
  await push(student, [math, session(math, Date.now(), 25)]);
  await page.route('**/sync*', (route) => (route.request().method() === 'POST' ? route.abort() : route.continue()));
  await page.goto('/review');
  await expect(shown(page, '25 min in 1 session')).toBeVisible();
  await writeReview(page, 'Not sent yet');
  await page.goto('/settings/export');
  await expect(heading(page, 'Export')).toBeVisible();
  await context.setOffline(true);

  const [download] = await Promise.all([page.waitForEvent('download'), button(page, /^Everything, as JSON/).click()]);
  const text = await readFile(await download.path(), 'utf8');
  expect(JSON.parse(text)).toMatchObject({
    version: 1,
    user: { email: student.email, textScale: 100, locale: 'en' },
    records: {
      subject: [{ name: '数学' }],
      session: [{ subjectId: math.id, durationSec: 1500 }],
      review: [{ wentWell: 'Not sent yet' }],
    },
  });
  expect(text).not.toContain(student.token);
});
