import AxeBuilder from '@axe-core/playwright';
import { button, expect, pull, push, shown, SMALL_PHONE, test } from './support/index.js';
import { bubbles, composer, entry, reflectionOn, write } from './support/journal.js';

// The stand-in gives each kind of reply by a tag in the entry.
test.use({ serverEnv: { AI_ENGINE: 'standin' } });

const reflection = (page) => page.getByTestId('reflection');
const feeling = (page, name) => page.getByRole('checkbox', { name, exact: true });
const worries = (page) => reflection(page).getByRole('listitem');

async function reflectOn(page, text) {
  await page.goto('/companion');
  await write(page, text);
  await button(page, /^Help me sort this/).click();
  await button(page, 'Send and reflect').click();
  await reflection(page).waitFor();
}

async function openReply(page, student, fields) {
  const written = entry({ text: 'A long week' });
  await push(student, [written, reflectionOn(written, fields)]);
  await page.goto('/companion');
  await reflection(page).waitFor();
}

test('an unsure reply is free, claims no feeling, and reflects again on the one tapped', async ({ page, student }) => {
  await reflectOn(page, 'Four hours #unsure');
  await expect(shown(page, 'This reply was free.')).toBeVisible();
  await expect(page.getByRole('checkbox', { checked: true })).toHaveCount(0);
  await expect(button(page, /Reflect again|Start 10|follow-up/)).toHaveCount(0);
  expect((await student.get('/ai/quota')).body.creditsLeft).toBe(5);

  await feeling(page, 'Bored').click();
  const asked = page.waitForRequest('**/ai/reflect');
  await button(page, /^Reflect again/).click();
  expect((await asked).postDataJSON()).toMatchObject({ chosenFeelings: ['bored'] });
});

test('only a feeling as the student put it right reaches Looking back', async ({ page, student }) => {
  await openReply(page, student, { feelings: ['satisfied'], offeredFeelings: ['frustrated', 'tired'] });
  await feeling(page, 'Frustrated').click();
  await expect(feeling(page, 'Satisfied')).not.toBeChecked();
  await button(page, 'Something else').click();
  await page.getByRole('dialog').getByRole('checkbox', { name: 'Lonely' }).click();
  await button(page, 'Done').click();
  await expect(reflection(page)).not.toContainText('Outdated');

  await button(page, 'Looking back').click();
  await expect(page.getByRole('listitem').filter({ hasText: '1 entry' })).toHaveText([/^Frustrated/, /^Lonely/]);
});

test('worries are put in order, and the first becomes a follow-up or starts a timer', async ({ page, student }) => {
  await reflectOn(page, 'So much #worries');
  await button(page, 'Put first: work shifts this week').click();
  await button(page, 'Move up: a presentation').click();
  await expect(worries(page)).toHaveText([/work shifts/, /a presentation/, /3 assignments/]);
  expect((await new AxeBuilder({ page }).withTags(['wcag2a', 'wcag2aa']).analyze()).violations).toEqual([]);

  await button(page, 'Keep as a follow-up').click();
  await expect.poll(() => pull(student, 'followUp')).toMatchObject([{ data: { text: 'work shifts this week' } }]);
  await page.reload();
  await expect(worries(page).first()).toContainText('work shifts');
  await button(page, 'Start 10 minutes').click();
  await expect(page).toHaveURL(/\/timer/);
});

test('a decision has its two sides and no timer, and a good day has no step', async ({ page }) => {
  await reflectOn(page, 'Should I? #decision');
  await expect(reflection(page)).toContainText(/Drop chemistryorCarry on for nowWhat would settle it/);
  await expect(button(page, 'Start 10 minutes')).toHaveCount(0);

  await composer(page).fill('Passed! #good');
  await button(page, 'Stop answering').click();
  await button(page, 'Save entry').click();
  await button(page, /^Help me sort this/).click();
  await expect(reflection(page)).toContainText('really good news');
  await expect(button(page, /Start 10|follow-up/)).toHaveCount(0);
});

test('what is typed under a question answers it, until the thread ends', async ({ page }) => {
  await reflectOn(page, 'The test is on Friday');
  for (const answer of ['Geometry', 'The proofs']) {
    await reflection(page).waitFor();
    await write(page, answer);
    await expect(bubbles(page).last()).toContainText('Which topic');
    await button(page, /^Reflect again/).click();
  }
  await expect(reflection(page)).toContainText('Let’s leave it there');
  await expect(button(page, 'Answer')).toHaveCount(0);
  await write(page, 'Dinner was good');
  await expect(button(page, /^Help me sort this/)).toBeVisible();
});

test('what it remembers leads to that day, and goes when that entry is deleted', async ({ page, student }) => {
  const earlier = entry({ text: 'Dreading the oral', date: '2020-05-03' }, 2);
  await push(student, [earlier]);
  const recalls = [{ entryId: earlier.id, wording: 'On %{date} you wrote “%{quote}”.', question: 'How did it go?' }];
  await openReply(page, student, { language: 'en', recalls });
  await expect(reflection(page)).toContainText('How did it go?');
  await button(page, /On May 3 you wrote “Dreading the oral”/).click();
  await expect(bubbles(page)).toHaveText(['Dreading the oral']);
  await bubbles(page).click();
  await button(page, 'Delete entry').click();
  await button(page, 'Show all days').click();
  await button(page, /^Open the reflection/).click();
  await expect(reflection(page)).toContainText('What comes first?');
  await expect(page.getByRole('main')).not.toContainText('Dreading');
});

test('memory is explained before the first reflection, and can be turned off there', async ({ page, student }) => {
  const memory = page.getByRole('switch', { name: 'Remember earlier entries' });
  await page.goto('/companion');
  await write(page, 'The test is on Friday');
  await button(page, /^Help me sort this/).click();
  await expect(page.getByRole('dialog')).toContainText('the last 90 days');
  await memory.click();
  await expect(memory).not.toBeChecked();
  const asked = page.waitForRequest('**/ai/reflect');
  await button(page, 'Send and reflect').click();
  expect((await asked).postDataJSON()).toMatchObject({ memory: false });

  await page.goto('/settings');
  await page.getByRole('main').getByRole('button', { name: 'Companion' }).click();
  await memory.click();
  await expect.poll(() => pull(student, 'journalMemory')).toMatchObject([{ data: { on: true } }]);
});

test.describe('on a small phone at 200% text', () => {
  test.use({ settings: { textScale: 200 }, viewport: SMALL_PHONE });

  test('a reply opens at its top: when it arrives, after a restart and when it is unfolded', async ({ page }) => {
    const sender = reflection(page).getByRole('heading', { name: 'Tomo' });
    await reflectOn(page, 'So much #worries');
    await expect(sender).toBeInViewport({ ratio: 1 });
    await page.reload();
    await expect(sender).toBeInViewport({ ratio: 1 });
    await bubbles(page).click();
    await button(page, /^Open the reflection/).click();
    await expect(sender).toBeInViewport({ ratio: 1 });
  });
});
