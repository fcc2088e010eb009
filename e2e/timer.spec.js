import { openAt } from './support/clock.js';
import { button, expect, pull, push, session, shown, SMALL_PHONE, subject, test } from './support/index.js';

const face = (page) => page.getByRole('timer');
const duration = (page) => page.getByRole('textbox', { name: 'Duration (min)' });
const notes = (page) => page.getByRole('textbox', { name: 'Follow-up notes' });
const radio = (page, name) => page.getByRole('radio', { name });
const today = (page) => page.getByTestId('today-total');

async function startIn(page, mode, time = '2026-03-04T10:00:00Z') {
  const wait = await openAt(page, time);
  await radio(page, mode).click();
  await button(page, 'Start').click();
  await expect(button(page, 'Pause')).toBeVisible();
  return wait;
}

async function save(page, student) {
  await button(page, 'Save').click();
  await expect(today(page)).toBeVisible();
  await expect.poll(() => pull(student, 'session')).not.toEqual([]);
  return (await pull(student, 'session')).map(({ data }) => data);
}

test('ten minutes, saved as Math at depth 3, show in the list and on the calendar', async ({ page }) => {
  const wait = await openAt(page, '2026-03-04T10:00:00Z', '/');
  await button(page, 'Start').click();
  await wait(10);
  await button(page, 'Stop').click();
  await expect(duration(page)).toHaveValue('10');
  await button(page, 'Save').click();
  await expect(shown(page, 'Pick a subject, or add one.')).toBeVisible();

  await button(page, 'New subject').click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Math');
  await button(page, 'Add').click();
  await radio(page, '3, Steady').click();
  await button(page, 'Save').click();
  await expect(today(page)).toHaveText('10 min');
  await button(page, 'All sessions').click();
  await expect(button(page, /Math.*Steady.*10 min/)).toBeVisible();
  await page.getByRole('tab', { name: 'Stats' }).click();
  await button(page, /March 4, 2026, 10 min/).click();
  await expect(button(page, /Math.*Steady.*10 min/)).toBeVisible();
});

test('Stop after 30 s asks "Too short — discard?"', async ({ page }) => {
  const wait = await startIn(page, 'Direct');
  await wait(0.5);
  await button(page, 'Stop').click();
  await expect(page.getByRole('dialog', { name: 'Too short — discard?' })).toBeVisible();
  await button(page, 'Keep going').click();
  await expect(face(page)).toHaveText('00:30');
  await button(page, 'Stop').click();
  await button(page, 'Discard').click();
  await expect(button(page, 'Start')).toBeVisible();
  await expect(today(page)).toHaveText('0 min');
});

test.describe('with a subject', () => {
  const math = subject('Math');
  test.beforeEach(({ student }) => push(student, [math]));
  const withMath = async (page, ...options) => {
    await page.goto('/timer');
    await expect(radio(page, 'Math')).toBeVisible();
    return startIn(page, ...options);
  };

  test('the time is right after a sleep and a reload, in the title and on other screens', async ({ page }) => {
    const wait = await withMath(page, 'Campfire');
    await wait(18);
    await page.reload();
    await expect(face(page)).toHaveText('18:00');
    await page.getByRole('tab', { name: 'Settings' }).click();
    await wait(22);
    await expect(page).toHaveTitle('40:00 · Settings · Reading Timer');
    await page.reload();
    await button(page, 'Math · Studying. Open the timer').click();
    await expect(face(page)).toHaveText('40:00');
  });

  test('a double tap on Start runs one timer, and one on Save makes one session', async ({ page, student }) => {
    await page.goto('/timer');
    await expect(radio(page, 'Math')).toBeVisible();
    const wait = await openAt(page, '2026-03-04T10:00:00Z');
    await button(page, 'Start').dblclick({ position: { x: 300, y: 20 } });
    await wait(10);
    await expect(face(page)).toHaveText('10:00');
    await button(page, 'Stop').click();
    await button(page, 'Save').dblclick();
    await expect.poll(() => pull(student, 'session')).toHaveLength(1);
  });

  test('a break starts by itself, the next round waits, and only rounds count', async ({ page, student }) => {
    const wait = await withMath(page, 'Pomodoro');
    await wait(29);
    await expect(face(page)).toHaveText('01:00');
    await expect(shown(page, 'Round 1 · 25 min studied')).toBeVisible();
    await wait(1);
    await button(page, 'Next round').click();
    await wait(10);
    await button(page, 'Stop').click();
    expect(await save(page, student)).toMatchObject([{ mode: 'pomodoro', durationSec: 35 * 60 }]);
  });

  test('rounds take 5 to 90 minutes, five more, a skipped break and "I kept studying"', async ({ page }) => {
    const wait = await openAt(page, '2026-03-04T10:00:00Z');
    await radio(page, 'Pomodoro').click();
    const round = page.getByRole('textbox', { name: 'Round (minutes)' });
    await round.fill('91');
    await button(page, 'Start').click();
    await expect(shown(page, 'Enter a whole number from 5 to 90.')).toBeVisible();
    await round.fill('１０');
    await button(page, 'Start').click();
    await button(page, '+5 min').click();
    await expect(face(page)).toHaveText('15:00');
    await wait(15);
    await button(page, 'Skip break').click();
    await wait(22);
    await button(page, 'I kept studying (+12 min)').click();
    await expect(shown(page, 'Round 3 · 37 min studied')).toBeVisible();
  });

  test('a timer left overnight is capped, and must be confirmed or corrected', async ({ page, student }) => {
    const wait = await withMath(page, 'Direct', '2026-03-04T21:00:00Z');
    await wait(13 * 60);
    await button(page, 'Stop').click();
    await expect(duration(page)).toHaveValue('720');
    await button(page, 'Save').click();
    await button(page, 'Correct it').click();
    await duration(page).fill('1h30');
    expect(await save(page, student)).toMatchObject([{ startAt: '2026-03-04T21:00:00.000Z', durationSec: 5400 }]);
  });

  test.describe('in New York', () => {
    test.use({ timezoneId: 'America/New_York' });

    test('the hour that repeats is 60 min, and editing the notes keeps the start', async ({ page, student }) => {
      const wait = await withMath(page, 'Direct', '2026-11-01T05:30:00Z');
      await wait(60);
      await button(page, 'Stop').click();
      await save(page, student);
      await button(page, /Math.*1 h/).click();
      await notes(page).fill('Redo 7');
      await button(page, 'Save').click();
      await expect
        .poll(() => pull(student, 'session'))
        .toMatchObject([{ data: { startAt: '2026-11-01T05:30:00.000Z', durationSec: 3600, notes: 'Redo 7' } }]);
    });

    test('Sunday 23:40 to 00:20 counts for Sunday, and not for the new week', async ({ page, student }) => {
      const wait = await withMath(page, 'Direct', '2026-03-02T04:40:00Z');
      await wait(40);
      await button(page, 'Stop').click();
      await save(page, student);
      await expect(today(page)).toHaveText('0 min');
      await expect(shown(page, 'This week 0 min')).toBeVisible();
      await expect(button(page, /Yesterday 11:40.PM.*40 min/)).toBeVisible();
    });
  });

  test('Space pauses and resumes, but not while a note is being typed', async ({ page }) => {
    await withMath(page, 'Direct');
    await page.keyboard.press('Space');
    await button(page, 'Resume').click();
    await page.keyboard.press('Space');
    await expect(page).toHaveTitle(/^00:00 Paused/);
    await page.getByRole('textbox', { name: 'Jot a follow-up' }).pressSequentially('a b');
    await expect(page.getByRole('textbox', { name: 'Jot a follow-up' })).toHaveValue('a b');
    await expect(button(page, 'Resume')).toBeVisible();
  });

  test('a jotted note, an earlier start and the whole draft outlive a kill', async ({ page, student }) => {
    const wait = await withMath(page, 'Direct');
    await page.getByRole('textbox', { name: 'Jot a follow-up' }).fill('Ask about limits');
    await button(page, 'I started earlier').click();
    await button(page, 'Add').click();
    await wait(5);
    await button(page, 'Stop').click();
    await button(page, 'Duration (min): 5 more').click();
    await page.getByRole('textbox', { name: 'Content' }).fill('Chapter 2');

    await page.goto('/');
    await button(page, 'Record it').click();
    await expect(notes(page)).toHaveValue('Ask about limits');
    expect(await save(page, student)).toMatchObject([
      { startAt: '2026-03-04T09:45:00.000Z', durationSec: 1200, content: 'Chapter 2', notes: 'Ask about limits' },
    ]);
  });

  test('Discard asks first, and the timer can be resumed from Quick Record', async ({ page, student }) => {
    const wait = await withMath(page, 'Direct');
    await wait(5);
    await button(page, 'Stop').click();
    await button(page, 'Discard').click();
    await button(page, 'Cancel').click();
    await wait(30);
    await button(page, 'Resume the timer').click();
    await wait(2);
    await button(page, 'Stop').click();
    await expect(duration(page)).toHaveValue('7');
    await button(page, 'Discard').click();
    await page.getByRole('dialog').getByRole('button', { name: 'Discard' }).click();
    await expect(button(page, 'Start')).toBeVisible();
    expect(await pull(student, 'session')).toEqual([]);
  });

  test('Japanese typed up to a limit is not cut, and the Enter that confirms it sends nothing', async ({ page }) => {
    await page.goto('/settings/subjects');
    await button(page, 'New subject').first().click();
    const name = page.getByRole('textbox', { name: 'Name' });
    await name.fill('あ'.repeat(28));
    const ime = await page.context().newCDPSession(page);
    await ime.send('Input.imeSetComposition', { text: 'すうがく', selectionStart: 4, selectionEnd: 4 });
    await expect(name).toHaveValue(`${'あ'.repeat(28)}すうがく`);
    await ime.send('Input.imeSetComposition', { text: '数学', selectionStart: 2, selectionEnd: 2 });
    await ime.send('Input.dispatchKeyEvent', { type: 'rawKeyDown', key: 'Enter', windowsVirtualKeyCode: 229 });
    await ime.send('Input.insertText', { text: '数学' });
    await expect(shown(page, '30 / 30')).toBeVisible();
    await name.press('Enter');
    await expect(button(page, `${'あ'.repeat(28)}数学`)).toBeVisible();
  });

  test.describe('at 200% on a small phone', () => {
    test.use({ settings: { textScale: 200 }, viewport: SMALL_PHONE });

    test('with the keyboard open, the field and Save are both in reach', async ({ page, student }) => {
      const wait = await withMath(page, 'Direct');
      await wait(10);
      await button(page, 'Stop').click();
      await page.setViewportSize({ width: SMALL_PHONE.width, height: 340 });
      await notes(page).fill('Redo 7');
      await expect(notes(page)).toBeInViewport();
      await expect(button(page, 'Save')).toBeInViewport({ ratio: 1 });
      expect(await save(page, student)).toMatchObject([{ notes: 'Redo 7' }]);
    });
  });
});

test('Start, Stop and Save repeat the last session, which shows where the reader stopped', async ({
  page,
  student,
}) => {
  const [math, reading] = [subject('Math'), subject('Reading')];
  await push(student, [
    math,
    reading,
    session(math, '2026-03-02T10:00Z', 30),
    session(reading, '2026-03-03T10:00Z', 30, { mode: 'campfire', depth: 2, content: 'Kokoro', page: 42 }),
  ]);
  const wait = await openAt(page, '2026-03-04T10:00:00Z', '/');
  await expect(button(page, /^Kokoro · Campfire/)).toBeVisible();
  await button(page, 'Start').click();
  await expect(shown(page, 'Page 42')).toBeVisible();
  await wait(20);
  await button(page, 'Stop').click();
  await expect(page.getByRole('group', { name: 'Subject' }).getByRole('radio')).toHaveText(['Reading', 'Math']);
  await page.getByRole('textbox', { name: 'Up to page' }).fill('６０');
  await button(page, 'Save').click();
  await expect
    .poll(async () => (await pull(student, 'session')).at(-1).data)
    .toMatchObject({
      subjectId: reading.id,
      mode: 'campfire',
      depth: 2,
      durationSec: 1200,
      content: 'Kokoro',
      page: 60,
    });
});
