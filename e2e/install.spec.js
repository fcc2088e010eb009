import { cpSync, mkdtempSync, readFileSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { writeServiceWorker } from '../scripts/serviceWorker.js';
import { createTestServer } from '../server/testing/index.js';
import { button, expect, shown, test as base } from './support/index.js';

/** A server with a copy of the built app, which `upgrade(version)` turns into another build. */
const test = base.extend({
  site: async ({ signedIn: _ }, use) => {
    const webDir = mkdtempSync(join(tmpdir(), 'reading-timer-web-'));
    cpSync('dist/web', webDir, { recursive: true });
    const server = await createTestServer({ config: { webDir } });

    async function upgrade(version) {
      const page = readFileSync(join(webDir, 'index.html'), 'utf8');
      const [script] = /\/_expo\/[^"]*index-\w+\.js/.exec(page);
      const next = script.replace(/\w{32}/, String(version).repeat(32));
      renameSync(join(webDir, script), join(webDir, next));
      writeFileSync(join(webDir, next), `\nwindow.build = ${version};`, { flag: 'a' });
      writeFileSync(join(webDir, 'index.html'), page.replace(script, next));
      await writeServiceWorker(webDir);
    }
    await use({ url: await server.listen(), upgrade });
    await server.close();
    rmSync(webDir, { recursive: true });
  },
});

test.use({ signedIn: false, serviceWorkers: 'allow' });

const controlled = (page) => page.waitForFunction(() => navigator.serviceWorker.controller);

test('the companion shows before any script has come', async ({ page }) => {
  await page.route('**/*.js', (route) => route.abort());
  await page.goto('/');
  await expect(page.locator('#companion svg')).toBeInViewport();
});

test('the app can be installed, and asks to keep its storage', async ({ page, context, request }) => {
  await page.addInitScript(() => (navigator.storage.persist = async () => (window.askedToPersist = true)));
  await page.goto('/');
  await button(page, 'Start without an account').click();
  await page.waitForFunction(() => window.askedToPersist);
  await expect(page.locator('#companion')).toBeHidden();

  const { errors, data } = await (await context.newCDPSession(page)).send('Page.getAppManifest');
  const { display, icons } = JSON.parse(data);
  expect([errors, display]).toEqual([[], 'standalone']);
  for (const { src, sizes } of icons) {
    const png = await (await request.get(src)).body();
    expect(`${png.readUInt32BE(16)}x${png.readUInt32BE(20)}`).toBe(sizes);
  }
});

test('after one visit to Sign in, all that is loaded late is there offline', async ({ page, context }) => {
  await page.goto('/');
  await controlled(page);
  await (await context.newCDPSession(page)).send('Network.clearBrowserCache');
  await context.setOffline(true);
  await page.reload();
  await button(page, 'Start without an account').click();
  await button(page, 'Find a tool').click();
  await page.getByRole('searchbox').fill('I want to die');
  await expect(button(page, /Get help/)).toBeVisible();
  expect(await page.evaluate(async () => (await document.fonts.load('1em Ionicons', '\uf101')).length)).toBe(1);
});

test('an open tab is told of a new version, and the first reload after an upgrade runs it', async ({ page, site }) => {
  const build = () => page.evaluate(() => window.build);
  await page.goto(site.url);
  await controlled(page);
  await expect(shown(page, 'A new version is ready.')).toHaveCount(0);

  await site.upgrade(2);
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  await Promise.all([page.waitForEvent('load'), button(page, 'Reload').click()]);
  expect(await build()).toBe(2);

  await site.upgrade(3);
  await page.reload();
  expect(await build()).toBe(3);
});
