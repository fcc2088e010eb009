// Draws the README's pictures from the demo account. Run `npm run build` first.
import { chromium } from '@playwright/test';
import { launchOptions, PHONE, signedInState, TABLET } from '../e2e/support/browser.js';
import { pull } from '../e2e/support/records.js';
import { spawnDemo } from '../e2e/support/screens.js';

// A zone in which it is now evening, so that today has sessions. The sign of an Etc zone is reversed.
const offset = ((new Date().getUTCHours() - 20 + 38) % 24) - 14;
const timezoneId = `Etc/GMT${offset < 0 ? '' : '+'}${offset}`;

const demo = await spawnDemo({ ...process.env, TZ: timezoneId, PORT: '0', MODELS: 'on', LOCAL_MODEL: 'off' });
const browser = await chromium.launch(launchOptions);

async function shoot(link, { viewport = PHONE, colorScheme, settings, then } = {}) {
  const storageState = signedInState(demo.url, demo.student, settings);
  const page = await browser.newPage({
    baseURL: demo.url,
    viewport,
    colorScheme,
    timezoneId,
    storageState,
    locale: 'en-US',
    deviceScaleFactor: 2,
  });
  await page.goto('/stats/subjects');
  await page.getByText('Math').first().waitFor();
  await page.goto(link);
  await then?.(page);
  await page.mouse.move(0, 0);
  await page.waitForTimeout(2000);
  return (await page.screenshot()).toString('base64');
}

async function sideBySide(file, height, shots) {
  const page = await browser.newPage();
  const style = `height: ${height}px; border-radius: 20px; border: 1px solid #8884`;
  const images = shots.map((shot) => `<img style="${style}" src="data:image/png;base64,${shot}">`);
  await page.setContent(`<div style="display: flex; width: max-content; gap: 16px">${images.join('')}</div>`);
  await page.locator('div').screenshot({ path: `docs/images/${file}`, omitBackground: true });
}

const press = (page, name) => page.getByRole('button', { name, exact: true }).click();

async function sitByTheFire(page) {
  await page.getByRole('radio', { name: 'Campfire' }).click();
  await page.getByRole('radio', { name: 'Reading' }).click();
  await press(page, 'Start');
  await press(page, 'I started earlier');
  await press(page, 'Add');
  await page.getByTestId('campfire').evaluate((fire) => fire.scrollIntoView({ block: 'end' }));
}

try {
  const [essay] = (await pull(demo.student, 'essayGrade')).sort((a, b) =>
    b.data.createdAt.localeCompare(a.data.createdAt),
  );
  await sideBySide('phones.png', 700, [
    await shoot('/'),
    await shoot('/timer', { colorScheme: 'dark', then: sitByTheFire }),
    await shoot('/timer', { then: (page) => sitByTheFire(page).then(() => press(page, 'Stop')) }),
    await shoot('/books'),
    await shoot('/companion', { colorScheme: 'dark' }),
    await shoot(`/tools/essay/history/${essay.id}`),
  ]);
  await sideBySide('tablets.png', 620, [
    await shoot('/sessions', {
      viewport: TABLET,
      then: (page) => page.getByRole('button', { name: 'Middlemarch' }).first().click(),
    }),
    await shoot('/stats/radar', { viewport: TABLET, colorScheme: 'dark', settings: { language: 'ja' } }),
  ]);
} finally {
  await browser.close();
  await demo.stop();
}
