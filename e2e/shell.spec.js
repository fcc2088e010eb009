import { expect, test } from './support/index.js';

test('an unknown link opens Home', async ({ page }) => {
  await page.goto('/no/such/screen');
  await expect(page.getByRole('heading', { name: 'Home' })).toBeVisible();
  await expect(page).toHaveTitle('Home · Reading Timer');
});
