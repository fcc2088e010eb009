import AxeBuilder from '@axe-core/playwright';
import { reviewId } from '#domain/reviews/day.js';
import {
  button,
  expect,
  pull,
  push,
  record,
  session,
  shown,
  SMALL_PHONE,
  subject,
  TABLET,
  test,
} from './support/index.js';
import { bubbles, composer, entry, face, write } from './support/journal.js';

const stored = async (student) => (await pull(student, 'mood')).map(({ data }) => data);
const heading = (page, name) => page.getByRole('heading', { name, exact: true });

test('an entry written on Monday 07:30 in Tokyo is on Monday in Los Angeles', async ({ openDevice, student }) => {
  const tokyo = await openDevice({ timezoneId: 'Asia/Tokyo' });
  await tokyo.clock.install({ time: new Date('2025-03-03T07:30:00+09:00') });
  await tokyo.goto('/companion');
  await write(tokyo, 'Up early');
  await expect.poll(() => stored(student)).toHaveLength(1);

  const losAngeles = await openDevice({ timezoneId: 'America/Los_Angeles' });
  await losAngeles.clock.install({ time: new Date('2025-03-10T12:00:00-07:00') });
  await losAngeles.goto('/companion');
  await expect(heading(losAngeles, 'Mon, Mar 3')).toBeVisible();
  await expect(bubbles(losAngeles)).toContainText(/7:30\sAM/);
});

test('an entry can be about yesterday, and its date can be changed afterwards', async ({ page, student }) => {
  await page.goto('/companion');
  await button(page, 'Change the date').click();
  await button(page, 'Yesterday').click();
  await write(page, 'Forgot to write this down');
  await expect(heading(page, 'Yesterday')).toBeVisible();

  await button(page, 'Edit entry').click();
  await page.getByLabel('Date', { exact: true }).fill('2999-01-01');
  await button(page, 'Save').click();
  await expect(shown(page, 'Choose today or an earlier day.')).toBeVisible();
  await page.getByLabel('Date', { exact: true }).fill('2020-05-04');
  await button(page, 'Save').click();
  await expect(heading(page, 'May 4, 2020')).toBeVisible();
  await expect.poll(() => stored(student)).toMatchObject([{ date: '2020-05-04' }]);
});

test('an entry that is moved to another day and back has its time again', async ({ page, student }) => {
  const written = entry({ text: 'Wandering', clock: '07:30' });
  await push(student, [written]);
  await page.goto('/companion');
  await bubbles(page).waitFor();
  for (const [date, text] of [
    ['2020-05-04', /^Wandering$/],
    [written.data.date, /7:30\sAM/],
  ]) {
    await page.goto(`/companion/entries/${written.id}`);
    await page.getByLabel('Date', { exact: true }).fill(date);
    await button(page, 'Save').click();
    await expect(bubbles(page)).toHaveText(text);
  }
});

test('a face or words on a past day’s page are saved under that day', async ({ page, student }) => {
  await page.goto('/companion?day=2020-05-04');
  await face(page, 'Low').click();
  await expect(bubbles(page)).toHaveCount(1);
  await write(page, 'It rained');
  await expect(button(page, 'Show all days')).toBeVisible();
  await button(page, 'Go back to today').click();
  await face(page, 'Good').click();
  await expect(heading(page, 'Today')).toBeVisible();
  const then = async () => (await stored(student)).filter(({ date }) => date === '2020-05-04');
  await expect.poll(then).toHaveLength(2);
  expect(await then()).toEqual(
    expect.arrayContaining([{ mood: 2 }, { text: 'It rained' }].map((part) => expect.objectContaining(part))),
  );
});

test('a day with only a daily review shows it, and leads to it', async ({ page, student }) => {
  await push(student, [
    record('review', { date: '2020-05-04', wentWell: 'Fractions', mood: 4 }, reviewId('2020-05-04')),
  ]);
  await page.goto('/companion?day=2020-05-04');
  await expect(button(page, /Daily review.*Fractions/)).toBeVisible();
  await expect(shown(page, /Nothing written/)).toHaveCount(0);
  await button(page, /Daily review/).click();
  await expect(page).toHaveURL('/review?date=2020-05-04');
});

test('moods 2 and 4, a tap each, and text alone are 3 entries that average 3', async ({ page }) => {
  await page.goto('/companion');
  await face(page, 'Low').dblclick();
  await expect(shown(page, /weighing on you/)).toBeVisible();
  await face(page, 'Good').click();
  await expect(bubbles(page)).toHaveCount(2);
  await write(page, 'Only words');
  await expect(shown(page, '3 entries · average mood 3')).toBeVisible();
});

test('a half-written entry is back after a kill, with its mood and feelings', async ({ page, student }) => {
  await page.goto('/companion');
  await composer(page).fill('I was about to say');
  await face(page, 'Low').click();
  await button(page, 'Feeling words').click();
  await page.getByRole('checkbox', { name: 'Tired' }).click();
  await page.reload();

  await expect(composer(page)).toHaveValue('I was about to say');
  await button(page, 'Save entry').dblclick();
  await expect
    .poll(() => stored(student))
    .toMatchObject([{ text: 'I was about to say', mood: 2, feelings: ['tired'] }]);
  await page.reload();
  await expect(composer(page)).toHaveValue('');
});

test('an IME composes across the limit, and the Enter that confirms it sends nothing', async ({ page }) => {
  await page.goto('/companion');
  const start = 'あ'.repeat(1998);
  await composer(page).fill(start);
  const ime = await page.context().newCDPSession(page);
  for (const text of ['し', 'しけ', 'しけん']) {
    await ime.send('Input.imeSetComposition', { text, selectionStart: text.length, selectionEnd: text.length });
  }
  await expect(composer(page)).toHaveValue(`${start}しけん`);
  await expect(shown(page, '2001 / 2000')).toBeVisible();
  await expect(button(page, 'Save entry')).toBeDisabled();

  await ime.send('Input.imeSetComposition', { text: '試験', selectionStart: 2, selectionEnd: 2 });
  await ime.send('Input.dispatchKeyEvent', { type: 'rawKeyDown', key: 'Enter', windowsVirtualKeyCode: 229 });
  await ime.send('Input.insertText', { text: '試験' });
  await expect(composer(page)).toHaveValue(`${start}試験`);
  await expect(bubbles(page)).toHaveCount(0);
  await button(page, 'Save entry').click();
  await expect(bubbles(page)).toContainText('あ試験');
});

test('a screen reader meets each day’s heading, and then its entries in order', async ({ page, student }) => {
  const at = (date, hour, text) => entry({ date, createdAt: `${date}T${hour}:00:00.000Z`, text });
  await push(student, [at('2020-05-04', 10, 'Eve'), at('2020-05-05', 10, 'First'), at('2020-05-05', 11, 'Second')]);
  await page.goto('/companion');
  await expect(page.getByRole('main')).toContainText(/May 5, 2020.*First.*Second.*May 4, 2020.*Eve/);
});

test('the Tab key reaches the composer before any entry', async ({ page, student }) => {
  await push(student, [entry({ text: 'Earlier' }, 1)]);
  await page.goto('/companion');
  await expect(bubbles(page)).toHaveCount(1);
  await button(page, 'Get help').focus();
  await page.keyboard.press('Tab');
  await expect(face(page, 'Awful')).toBeFocused();
});

test('an entry is edited, deleted and brought back', async ({ page, student }) => {
  await page.goto('/companion');
  await face(page, 'Okay').click();
  await button(page, 'Add words').click();
  await face(page, 'Okay').click();
  await button(page, 'Save').click();
  await expect(shown(page, 'Add a few words or a mood.')).toBeVisible();
  await composer(page).fill('<b>Better</b> now');
  await button(page, 'Save').click();
  await expect(bubbles(page)).toContainText('<b>Better</b> now');

  await button(page, 'Delete entry').click();
  await expect(bubbles(page)).toHaveCount(0);
  await button(page, 'Undo').click();
  await expect.poll(() => stored(student)).toMatchObject([{ text: '<b>Better</b> now', mood: null }]);
});

test('search reaches the oldest of 5,000 entries, of which few are drawn', async ({ page, student }) => {
  const filler = Array.from({ length: 4999 }, (_, index) => entry({ text: `Day ${index}` }, index / 2));
  await push(student, [...filler, entry({ text: 'はじめてのテスト', feelings: ['anxious'] }, 3000)]);
  await page.goto('/companion');
  await button(page, 'Search the journal').click();
  for (const query of ['てすと', 'ANXIOUS']) {
    await page.getByRole('searchbox').fill(query);
    await expect(bubbles(page)).toHaveText([/はじめてのテスト/]);
  }
  await page.getByRole('searchbox').fill('zebra');
  await expect(shown(page, 'Nothing found')).toBeVisible();
  await button(page, 'Close the search').click();
  await expect(shown(page, 'Day 0')).toBeInViewport();
  expect(await bubbles(page).count()).toBeLessThan(100);
});

test('looking back waits for enough days, then sets mood beside study and leads to a day', async ({
  page,
  student,
}) => {
  await page.clock.install({ time: new Date('2025-03-20T12:00:00Z') });
  await page.goto('/companion/looking-back');
  await expect(shown(page, /This appears once/)).toHaveCount(3);

  const [math, art] = [subject('Math'), subject('Art')];
  const days = Array.from({ length: 10 }, (_, index) => `2025-03-${10 + index}`);
  const study = (day, index) => (index < 4 ? session(math, `${day}T10:00Z`, 150) : session(art, `${day}T10:00Z`, 30));
  const wrote = (date, index) =>
    entry({ date, text: date, ...(index < 4 ? { mood: 2, feelings: ['tired'] } : { mood: 4 }) });
  await push(student, [math, art, ...days.map(study), ...days.map(wrote)]);
  await page.reload();

  for (const row of [/Tired4 entries/, /Over 2 hoursLow \(2\) · 4 days/, /ArtGood \(4\) · 6 days/]) {
    await expect(page.getByRole('listitem').filter({ hasText: row })).toBeVisible();
  }
  await expect(shown(page, /doesn’t mean one caused the other/)).toHaveCount(2);
  await button(page, 'Tuesday, March 11, 2025, Low').click();
  await button(page, /1 entry · 2 h 30 min of study/).click();
  await expect(bubbles(page)).toHaveText([/2025-03-11/]);
  await button(page, 'Show all days').click();
  await expect(bubbles(page).first()).toContainText('2025-03-19');
});

test('the companion says something new to each tap, in the journal and on Home', async ({ page }) => {
  await page.goto('/companion');
  const hello = button(page, 'Say hello to Tomo').first();
  const said = page.getByRole('main').getByRole('status');
  await hello.click();
  const first = await said.textContent();
  await hello.click();
  await expect(said).not.toHaveText(first);
  await button(page, 'Dismiss message').click();
  await expect(said).toHaveCount(0);

  await page.goto('/');
  await expect(shown(page, /Start whenever you like/)).toBeVisible();
  await hello.click();
  await expect(shown(page, /Start whenever you like/)).toHaveCount(0);
  await expect(page).toHaveURL('/');
});

test('the companion can be renamed, and is motionless when the system asks', async ({ page, openDevice }) => {
  await page.goto('/companion');
  await button(page, 'Say hello to Tomo').first().click();
  await button(page, 'Name and memory').click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Hazel');
  await button(page, 'Save').click();
  await expect(shown(page, 'Hazel is listening')).toBeVisible();

  const moving = (on) => on.evaluate(() => document.getAnimations().length);
  await expect.poll(() => moving(page)).toBeGreaterThan(0);
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await expect.poll(() => moving(page)).toBe(0);

  const other = await openDevice({ reducedMotion: 'reduce' });
  await other.goto('/companion');
  await expect(shown(other, 'Hazel is listening')).toBeVisible();
  expect(await moving(other)).toBe(0);
});

test('a tablet has the month beside the journal, and nothing that axe objects to', async ({ page, student }) => {
  await page.setViewportSize(TABLET);
  await push(student, [entry({ mood: 5, text: 'Today' }), entry({ mood: 1, text: 'Long ago' }, 90)]);
  await page.goto('/companion');
  await expect(bubbles(page)).toHaveCount(2);
  await button(page, /, Great$/).click();
  await expect(bubbles(page)).toHaveText([/Today/]);
  expect((await new AxeBuilder({ page }).withTags(['wcag2a', 'wcag2aa']).analyze()).violations).toEqual([]);
});

test.describe('at 200% text', () => {
  test.use({ settings: { textScale: 200 }, viewport: { ...SMALL_PHONE, height: 320 } });

  test('at 320 dp, in the room that a keyboard leaves, a long entry can be saved', async ({ page }) => {
    await page.goto('/companion');
    await composer(page).fill('A long thought. '.repeat(20));
    await expect(button(page, 'Save entry')).toBeInViewport({ ratio: 1 });
    await expect(button(page, 'Get help')).toBeInViewport({ ratio: 1 });
    await button(page, 'Save entry').click();
    await expect(composer(page)).toHaveValue('');
  });
});
