import { button, expect, pull, push, record, session, shown, subject, test } from './support/index.js';

const GAPS_MS = [40, 200];
const HOUR_MS = 3_600_000;

/**
 * Two taps on one spot, whatever has come to be there. The page's animations, which time the guard, stand still in
 * between, so that a busy machine cannot make two separate taps of them.
 */
async function tapTwice(control, gapMs) {
  const page = control.page();
  await control.click({ trial: true });
  const { x, y, width, height } = await control.boundingBox();
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Animation.setPlaybackRate', { playbackRate: 0 });
  await page.mouse.click(x + width / 2, y + height / 2);
  await page.waitForTimeout(gapMs);
  await page.mouse.click(x + width / 2 + 6, y + height / 2 - 4);
  await devTools.send('Animation.setPlaybackRate', { playbackRate: 1 });
}

async function seedSession(student, data) {
  const math = subject('Math');
  const studied = session(math, Date.now() - 3 * HOUR_MS, 30, data);
  await push(student, [math, studied]);
  return studied;
}

for (const gap of GAPS_MS) {
  test.describe(`with taps ${gap} ms apart`, () => {
    test('Delete session leaves an Undo that restores it', async ({ page, student }) => {
      await seedSession(student);
      await page.goto('/sessions');
      await button(page, /Math.*30 min/).click();
      await tapTwice(button(page, 'Delete session'), gap);
      await button(page, 'Undo').click();
      await expect(button(page, /Math.*30 min/)).toBeVisible();
    });

    test('Skip break starts a round that keeps running', async ({ page }) => {
      await page.clock.setFixedTime('2026-03-04T10:00:00Z');
      await page.goto('/timer');
      await page.getByRole('radio', { name: 'Pomodoro' }).click();
      await button(page, 'Start').click();
      await expect(button(page, 'Pause')).toBeVisible();
      await page.clock.setFixedTime('2026-03-04T10:26:00Z');
      await tapTwice(button(page, 'Skip break'), gap);
      await page.clock.setFixedTime('2026-03-04T10:36:00Z');
      await expect(page.getByRole('timer')).toHaveText('15:00');
    });

    test('one follow-up is ticked, and not the one that moves up', async ({ page, student }) => {
      await seedSession(student, { notes: 'Redo question 1\nRedo question 2\nRedo question 3' });
      await page.goto('/');
      const open = page.getByRole('checkbox', { checked: false });
      await expect(open).toHaveCount(3);
      await tapTwice(open.first(), gap);
      await expect.poll(() => pull(student, 'followUp')).toHaveLength(1);
      await expect(open).toHaveCount(2);
    });

    test('Show answer does not grade the card', async ({ page, student }) => {
      const deck = record('deck', { name: 'Kanji', language: 'Japanese' });
      const card = { deckId: deck.id, term: '山', meaning: 'mountain', examples: [], collocations: [] };
      await push(student, [deck, record('card', { ...card, ease: 2.5, intervalDays: 1, dueAt: new Date(0) })]);
      await page.goto('/vocabulary/review');
      await tapTwice(button(page, 'Show answer'), gap);
      await expect(shown(page, 'mountain')).toBeVisible();
      await expect(button(page, /^Good/)).toBeVisible();
    });

    test('Generate answers no question', async ({ page }) => {
      await page.goto('/tools/questions');
      await page.getByRole('radio', { name: 'Algebra', exact: true }).click();
      await tapTwice(button(page, /^Generate/), gap);
      await expect(page.getByRole('group').first()).toBeVisible();
      await expect(page.getByRole('group').getByRole('radio', { checked: true })).toHaveCount(0);
    });

    test('+ takes both', async ({ page }) => {
      await page.goto('/sessions/new');
      const minutes = page.getByRole('textbox', { name: 'Duration (min)' });
      await minutes.fill('20');
      await tapTwice(button(page, /5 more$/), gap);
      await expect(minutes).toHaveValue('30');
    });
  });
}
