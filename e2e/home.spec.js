import { derivedId } from '#domain/ids.js';
import { newCard } from '#domain/vocabulary/schedule.js';
import { openAt } from './support/clock.js';
import { button, expect, pull, push, record, session, shown, subject, test } from './support/index.js';

const math = subject('Math');

test('Home shows the due cards, the companion’s name and a book on a phone’s first screen', async ({
  page,
  student,
}) => {
  const deck = record('deck', { name: 'Words', language: 'en' });
  await push(student, [
    math,
    deck,
    record('companion', { name: 'Pip' }, derivedId('companion')),
    record('book', { title: 'Algebra', subjectId: math.id }),
    ...['calm', 'gentle'].map((term) => record('card', newCard(deck.id, { term, meaning: 'kind' }, 0))),
  ]);
  await page.goto('/');
  for (const part of [button(page, 'Vocabulary, 2 due'), button(page, 'Start: Algebra'), shown(page, 'Pip')]) {
    await expect(part).toBeInViewport({ ratio: 1 });
  }
});

test('with a day that starts at 4:00, Sunday 22:00 to 01:00 is one evening, on another device too', async ({
  page,
  student,
  openDevice,
}) => {
  const plan = { title: 'Finals', subjectId: math.id, weeklyTargetMin: 200, endDate: '2026-04-01', status: 'active' };
  await push(student, [
    math,
    record('plan', plan),
    session(math, '2026-03-01T22:00Z', 60),
    session(math, '2026-03-02T00:20Z', 40),
  ]);
  await openAt(page, '2026-03-02T01:30:00Z', '/');
  await expect(page.getByTestId('today-total')).toHaveText('40 min');
  await page.getByRole('tab', { name: 'Stats' }).click();
  await expect(button(page, /March 2, 2026, 40 min/)).toBeVisible();
  await page.getByRole('tab', { name: 'Settings' }).click();
  await button(page, 'My day starts at').click();
  await page.getByRole('radio', { name: /^4:00/ }).click();
  await page.getByRole('tab', { name: 'Stats' }).click();
  await expect(button(page, /March 1, 2026, 1 h 40 min/)).toBeVisible();
  await page.getByRole('tab', { name: 'Home' }).click();
  await expect(page.getByTestId('today-total')).toHaveText('1 h 40 min');
  await expect(shown(page, '50%')).toBeVisible();

  await expect.poll(() => pull(student, 'dayStart')).toHaveLength(1);
  const other = await openDevice();
  await openAt(other, '2026-03-02T01:30:00Z', '/');
  await expect(other.getByTestId('today-total')).toHaveText('1 h 40 min');
});

test('a goal date shows on Home until it has passed', async ({ page }) => {
  await openAt(page, '2026-03-04T10:00:00Z', '/goal');
  await page.getByRole('textbox', { name: 'What is on that day?' }).fill('TOEIC');
  await page.getByLabel('Date', { exact: true }).fill('2026-03-14');
  await button(page, 'Save').click();
  await expect(button(page, /TOEIC · Mar 14 · in 10 days/)).toBeVisible();
  await openAt(page, '2026-03-15T10:00:00Z', '/');
  await expect(button(page, 'Start')).toBeVisible();
  await expect(button(page, /TOEIC ·/)).toBeHidden();
});
