import AxeBuilder from '@axe-core/playwright';
import { test as base, expect } from '@playwright/test';
import { signedInState, SMALL_PHONE, TABLET } from './support/browser.js';
import { SIGNED_OUT_LINKS, signedInLinks, spawnDemo } from './support/screens.js';

const test = base.extend({
  demo: [
    async ({ browser: _ }, use) => {
      const demo = await spawnDemo();
      await use(demo);
      await demo.stop();
    },
    { scope: 'worker', timeout: 120_000 },
  ],
});

/** Runs in the page. Text is clipped when it reaches past the window, or past a box that hides what overflows. */
function clippedTexts() {
  const clipped = [];
  const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  for (let node; (node = walker.nextNode());) {
    const range = document.createRange();
    range.selectNode(node);
    const text = range.getBoundingClientRect();
    if (!node.data.trim() || !text.width || node.parentElement.closest('[aria-hidden=true], textarea')) continue;

    let scrollsDown = false;
    for (let box = node.parentElement; box; box = box.parentElement) {
      const style = getComputedStyle(box);
      // An ellipsis is a cut that was asked for, and sideways scrolling reaches the rest.
      if (style.textOverflow === 'ellipsis' || /auto|scroll/.test(style.overflowX)) break;
      scrollsDown ||= /auto|scroll/.test(style.overflowY);
      if (style.overflowX === 'visible' && box !== document.body) continue;
      const edge = box.getBoundingClientRect();
      const slack = parseFloat(getComputedStyle(node.parentElement).fontSize) / 5;
      const sideways = text.left < edge.left - 1 || text.right > edge.right + 1;
      if (sideways || (!scrollsDown && (text.top < edge.top - slack || text.bottom > edge.bottom + slack))) {
        clipped.push(node.data.slice(0, 40));
        break;
      }
    }
  }
  return clipped;
}

async function inspect(page, link) {
  await page.goto(link);
  await expect(page.getByRole('heading', { level: 1 })).toBeVisible();
  await page.evaluate(() => document.fonts.ready);
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  const html = await page.locator('#root').innerHTML();
  return {
    link: new URL(page.url()).pathname,
    clipped: await page.evaluate(clippedTexts),
    untranslated: html.match(/\[missing [^\]]*\]|%\{\w+\}|\[object Object\]|\b(undefined|NaN)\b/g) ?? [],
    axe: violations
      .filter(({ impact }) => ['serious', 'critical'].includes(impact))
      .map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 160)}`),
  };
}

for (const [device, viewport, language, colorScheme] of [
  ['a 320 dp phone', SMALL_PHONE, 'en', 'light'],
  ['a 320 dp phone', SMALL_PHONE, 'ja', 'dark'],
  ['a tablet', TABLET, 'en', 'dark'],
  ['a tablet', TABLET, 'ja', 'light'],
]) {
  test(`every screen is whole at 200% on ${device}, ${language}, ${colorScheme}`, async ({ browser, demo }) => {
    test.setTimeout(900_000);
    const storageState = signedInState(demo.url, demo.student, { textScale: 200, language });
    const context = await browser.newContext({
      baseURL: demo.url,
      viewport,
      colorScheme,
      storageState,
      reducedMotion: 'reduce',
    });
    const page = await context.newPage();
    const errors = [];
    page.on('pageerror', (error) => errors.push(`${page.url()}: ${error.message}`));
    page.on('console', (message) => message.type() === 'error' && errors.push(`${page.url()}: ${message.text()}`));

    async function visit(links) {
      for (const link of links)
        expect.soft(await inspect(page, link)).toEqual({ link, clipped: [], untranslated: [], axe: [] });
    }

    await page.goto('/');
    await expect(page.getByText('The Secret Garden').or(page.getByRole('checkbox')).first()).toBeAttached();
    await visit(await signedInLinks(demo.student));
    await page.evaluate(() => {
      localStorage.removeItem('value:account');
      // Text size belongs to an account, so Sign in needs one of its own.
      localStorage.setItem('value:null/settings', JSON.stringify({ textScale: 200 }));
    });
    await visit(SIGNED_OUT_LINKS);
    expect(errors).toEqual([]);
    await context.close();
  });
}
