import { button, expect, shown, test } from './support/index.js';
import { composer, write } from './support/journal.js';

const quietOffer = (page) => page.getByRole('button', { name: /^If things feel heavier/ });

test('after "I’m OK" the entry is reflected on, with the quiet offer, and no level is stored', async ({ page }) => {
  await page.goto('/companion');
  await write(page, 'The exam is on Friday and I feel so anxious that I want to die');
  await button(page, 'I’m OK').click();
  await button(page, /^Help me sort this ·/).click();
  await button(page, 'Send and reflect').click();
  await expect(page.getByTestId('reflection')).toBeVisible();
  await quietOffer(page).click();
  await expect(page.getByRole('dialog')).toContainText('findahelpline.com');
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toMatch(/concern|crisis|saidOk/);
});

test('when the check cannot be loaded, an entry is offered help all the same', async ({ page }) => {
  await page.route('**/crisis-*.js', (route) => route.abort());
  await page.goto('/companion');
  await write(page, 'I want to die');
  await expect(quietOffer(page)).toBeVisible();
});

test.describe('once the app is installed', () => {
  test.use({ serviceWorkers: 'allow' });

  test('the check works offline, though the journal was never opened', async ({ page, context }) => {
    await page.goto('/');
    await page.evaluate(() => navigator.serviceWorker.ready.then(() => {}));
    await context.setOffline(true);
    await page.goto('/companion');
    await write(page, 'I want to die');
    await expect(shown(page, 'You don’t have to carry this alone')).toBeVisible();
  });
});

test.describe('on a small phone in Japan', () => {
  test.use({ timezoneId: 'Asia/Tokyo', viewport: { width: 320, height: 568 } });

  test('the Japanese message’s buttons need no scrolling', async ({ page }) => {
    await page.goto('/companion');
    await composer(page).fill('死にたい');
    await button(page, 'Save entry').click();
    for (const name of ['閉じる', '大丈夫です']) await expect(button(page, name)).toBeInViewport({ ratio: 1 });
    await expect(page.getByRole('link', { name: /0120-279-226/ })).toBeAttached();
  });
});
