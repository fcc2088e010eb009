import { chromium } from '@playwright/test';
import { reviewId } from '#domain/reviews/day.js';
import { launchOptions, signedInState } from './support/browser.js';
import { button, expect, push, record, shown, test } from './support/index.js';
import { bubbles, composer, entry, reflectionOn } from './support/journal.js';

const LOCKED = 'Your journal is locked';

async function tap(page, digits) {
  for (const digit of digits) await button(page, digit).click();
}

async function setPin(page, origin = '') {
  await page.goto(`${origin}/settings/pin`);
  await button(page, 'Set a PIN').click();
  await tap(page, '25802580');
  await expect(shown(page, 'PIN set. Your journal is locked.')).toBeVisible();
}

test('with a PIN set, no journal text is anywhere in the page, on any screen', async ({ page, student }) => {
  test.slow();
  const written = entry({ text: 'secret entry', mood: 2 });
  const { createdAt, date } = written.data;
  const reflected = reflectionOn(written, { summary: 'secret summary', step: 'secret step' });
  await push(student, [
    written,
    reflected,
    record('followUp', { text: 'secret step', createdAt, sourceId: reflected.id, fromJournal: true }),
    record('review', { date, wentWell: 'secret review' }, reviewId(date)),
  ]);
  await page.goto('/companion');
  await expect(bubbles(page)).toContainText('secret entry');
  await composer(page).fill('secret draft');
  await setPin(page);

  for (const link of [
    '/companion',
    `/companion/entries/${written.id}`,
    '/companion/looking-back',
    '/review',
    '/settings/export',
    '/settings/pin',
  ]) {
    await page.goto(link);
    await expect(shown(page, LOCKED)).toBeVisible();
    expect(await page.content()).not.toContain('secret');
  }
  for (const link of ['/', '/follow-ups', '/sessions', '/tools/weekly-report', '/search']) {
    await page.goto(link);
    await expect(page.getByRole('main')).toBeVisible();
    expect(await page.content()).not.toContain('secret');
  }
  await page.getByRole('searchbox').fill('secret');
  await expect(shown(page, 'No matching tool')).toBeVisible();

  await page.goto('/companion');
  await button(page, 'Get help').click();
  await expect(page.getByRole('link', { name: /findahelpline/ })).toBeVisible();
  await button(page, 'Back').click();
  await tap(page, '2580');
  await expect(composer(page)).toHaveValue('secret draft');
});

test('it locks when the app is left, and on request', async ({ page }) => {
  await setPin(page);
  await page.goto('/companion');
  await expect(shown(page, LOCKED)).toBeVisible();
  await page.keyboard.type('2580');
  await button(page, 'Lock now').click();
  await tap(page, '2580');
  await expect(composer(page)).toBeVisible();
  await page.evaluate(() => {
    Object.defineProperty(document, 'visibilityState', { value: 'hidden' });
    document.dispatchEvent(new Event('visibilitychange'));
  });
  await expect(shown(page, LOCKED)).toBeVisible();
});

test('five wrong tries start a wait that a restart does not end', async ({ page }) => {
  await page.clock.install();
  await setPin(page);
  await page.goto('/companion');
  await tap(page, '1111'.repeat(5));
  await page.reload();
  await expect(shown(page, /Too many tries/)).toBeVisible();
  await page.keyboard.type('2580');
  await expect(button(page, '2')).toBeDisabled();
  await page.clock.fastForward(31_000);
  await tap(page, '2580');
  await expect(composer(page)).toBeVisible();
});

test('a forgotten PIN is removed with the account password, and with no other', async ({ page, student }) => {
  await setPin(page);
  await page.goto('/companion');
  await button(page, 'Forgot PIN?').click();
  await page.getByLabel('Account password').pressSequentially('2580 is a guess');
  await button(page, 'Remove PIN').click();
  await expect(shown(page, 'That isn’t your password.')).toBeVisible();
  await page.getByLabel('Account password').fill(student.password);
  await button(page, 'Remove PIN').click();
  await expect(composer(page)).toBeVisible();
});

test('the PIN works on plain http, and is not stored as typed', async ({ server, student }) => {
  const origin = server.url.replace('127.0.0.1', 'tablet.test');
  const args = [...launchOptions.args, '--no-proxy-server', '--host-resolver-rules=MAP tablet.test 127.0.0.1'];
  const browser = await chromium.launch({ ...launchOptions, args });
  try {
    const page = await browser.newPage({ storageState: signedInState(origin, student) });
    await setPin(page, origin);
    expect(await page.evaluate(() => isSecureContext)).toBe(false);
    const [, kept] = (await page.evaluate(() => Object.entries(localStorage))).find(([key]) => key.endsWith('/pin'));
    expect(JSON.parse(kept)).toEqual({
      salt: expect.stringMatching(/^.{36}$/),
      hash: expect.stringMatching(/^[\da-f]{64}$/),
      failures: 0,
      failedAt: 0,
    });
    await page.goto(`${origin}/companion`);
    await tap(page, '2580');
    await expect(composer(page)).toBeVisible();
  } finally {
    await browser.close();
  }
});
