import { newCard } from '#domain/vocabulary/schedule.js';
import { button, expect, pull, push, record, shown, SMALL_PHONE, test } from './support/index.js';

async function makeDeck(page) {
  await page.goto('/vocabulary');
  await button(page, 'New deck').click();
  await page.getByLabel('Name').fill('Kanji');
  await page.getByLabel('Language').fill('Japanese');
  await button(page, 'Save').click();
}

test('a card answered Again is due tomorrow, with its ease down by 0.2', async ({ page, student }) => {
  await page.clock.setFixedTime('2026-03-11T23:30Z');
  await makeDeck(page);
  await button(page, 'Add card').click();
  await page.getByLabel('Term').fill('約束');
  await page.getByRole('textbox', { name: 'Reading' }).fill('やくそく');
  await page.getByLabel('Meaning').fill('promise');
  await page.getByLabel('Examples').fill('約束があります。\n\n約束しましょう。');
  await page.getByLabel('Collocations').fill('約束を守る');
  await button(page, 'Save').click();

  await button(page, 'Review 1 card').click();
  await expect(shown(page, 'promise')).toHaveCount(0);
  await button(page, 'Show answer').click();
  for (const text of ['やくそく', 'promise', '約束しましょう。', '約束を守る'])
    await expect(shown(page, text)).toBeVisible();
  for (const name of ['Hard, 2 days', 'Good, 3 days', 'Easy, 4 days']) await expect(button(page, name)).toBeVisible();
  await button(page, 'Again, 1 day').click();

  await expect(shown(page, 'Next review: Thu, Mar 12')).toBeVisible();
  await expect
    .poll(() => pull(student, 'card'))
    .toMatchObject([{ data: { ease: 2.3, intervalDays: 1, dueAt: '2026-03-12T00:00:00.000Z' } }]);
});

test('a pasted list names its bad line, survives a reload, and goes with its deck', async ({ page, student }) => {
  await makeDeck(page);
  await button(page, 'Paste a list').click();
  const rows = page.getByLabel('Terms and meanings');
  await rows.fill('山\tmountain, hill\n川');
  await button(page, 'Add 1 card').click();
  await expect(shown(page, /^Check line 2/)).toBeVisible();

  await page.reload();
  await expect(rows).toHaveValue('山\tmountain, hill\n川');
  await rows.fill('山\tmountain, hill\n川\triver');
  await button(page, 'Add 2 cards').click();
  await expect(button(page, /山\s*mountain, hill/)).toBeVisible();
  await expect.poll(() => pull(student, 'card')).toHaveLength(2);

  await button(page, 'Edit deck').click();
  await button(page, 'Delete deck').click();
  await button(page, 'Delete').click();
  await expect(shown(page, 'No decks yet')).toBeVisible();
  await button(page, 'Undo').click();
  await expect(button(page, /Kanji.*2 cards/)).toBeVisible();
  await expect.poll(() => pull(student, 'card')).toHaveLength(2);
});

async function reviewCards(page, student, ...cards) {
  const deck = record('deck', { name: 'Words', language: 'English' });
  await push(student, [deck, ...cards.map((fields, index) => record('card', newCard(deck.id, fields, index)))]);
  await page.goto('/vocabulary/review');
  await button(page, 'Show answer').click();
}

test('answers can be undone one by one, from the last card too', async ({ page, student }) => {
  await reviewCards(page, student, { term: 'cat', meaning: '猫' }, { term: 'dog', meaning: '犬' });
  const stored = async () =>
    (await pull(student, 'card')).map(({ data }) => [data.ease, data.intervalDays, data.dueAt]).sort();
  const before = await stored();
  await button(page, 'Again, 1 day').click();
  await button(page, 'Show answer').click();
  await button(page, 'Easy, 4 days').click();
  await expect.poll(stored).not.toEqual(before);
  for (const meaning of ['犬', '猫']) {
    await button(page, 'Undo the last answer').click();
    await expect(shown(page, meaning)).toBeVisible();
  }
  await expect(shown(page, '2 to go')).toBeVisible();
  await expect.poll(stored).toEqual(before);
});

test.describe('at 200% on a small phone', () => {
  test.use({ viewport: SMALL_PHONE, settings: { textScale: 200 } });

  test('Show answer brings the answer into view', async ({ page, student }) => {
    await reviewCards(page, student, {
      term: 'to make a promise to someone',
      reading: 'やくそく',
      meaning: '約束する',
    });
    await expect(shown(page, '約束する')).toBeInViewport({ ratio: 1 });
  });
});
