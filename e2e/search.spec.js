import { button, expect, shown, test } from './support/index.js';
import { screensOnTheWeb } from './support/screens.js';

const LINKS = screensOnTheWeb().flatMap(({ search, path }) => (search ? path : []));

test('"radar" finds Stats › Radar, which opens the radar tab', async ({ page }) => {
  await page.goto('/');
  await button(page, 'Find a tool').click();
  await page.getByRole('searchbox').fill('xylophone');
  await expect(shown(page, 'No matching tool')).toBeVisible();
  await page.getByRole('searchbox').fill('radar');
  await button(page, 'Stats › Radar').click();
  await expect(page.getByRole('tab', { name: 'Radar', selected: true })).toBeVisible();
  await page.getByRole('tab', { name: 'Home' }).click();
  await expect(button(page, 'Start')).toBeVisible();
});

test('every entry leads to its screen', async ({ page }) => {
  test.slow();
  await page.goto('/');
  for (const [index, link] of LINKS.entries()) {
    await button(page, 'Find a tool').click();
    const results = page.getByRole('main').getByRole('button');
    await expect(results).toHaveCount(LINKS.length);
    await results.nth(index).click();
    await expect(page).toHaveURL(link);
    await expect(page.getByRole('heading', { level: 1 })).not.toHaveText(/Find a tool|^Home$|^$/);
    await page.getByRole('tab', { name: 'Home' }).click();
  }
});
