import { button, expect, pull, push, session, shown, subject, TABLET, test } from './support/index.js';

const field = (page, name) => page.getByRole('textbox', { name });
const math = subject('Math');
const reading = subject('Reading', { color: '#1F9D46' });
const history = [
  session(reading, '2026-03-01T09:00Z', 30, { content: 'ハリー・ポッター', page: 40 }),
  session(math, '2026-03-02T09:00Z', 50, { mode: 'pomodoro', content: 'Vectors', notes: 'Redo 7\nAsk about limits' }),
  session(reading, '2026-03-02T20:00Z', 45, { content: 'ハリー・ポッター', page: 95 }),
];

test('a first launch is empty and offers subjects', async ({ page, student }) => {
  await page.goto('/');
  await page.getByRole('checkbox', { name: 'Reading' }).click();
  await page.getByRole('checkbox', { name: 'Math' }).click();
  await button(page, 'Add subjects').click();
  await expect(shown(page, 'What are you studying?')).toBeHidden();
  await expect
    .poll(async () => (await pull(student, 'subject')).map(({ data }) => data.name).sort())
    .toEqual(['Math', 'Reading']);
  await page.goto('/sessions');
  await expect(shown(page, 'No sessions yet')).toBeVisible();
});

test.describe('with some history', () => {
  test.beforeEach(async ({ page, student }) => {
    await push(student, [math, reading, ...history]);
    await page.clock.setFixedTime(new Date('2026-03-04T12:00:00Z'));
    await page.goto('/');
    await expect(button(page, 'All sessions')).toBeVisible();
  });

  test('a past session takes two taps, cannot end in the future, and warns of an overlap', async ({ page }) => {
    await button(page, 'Add a past session').click();
    await button(page, 'Save').click();
    await expect(button(page, /Reading.*Today 11:30.AM.*30 min/)).toBeVisible();

    await button(page, 'Add a past session').click();
    await page.getByLabel('Start time').fill('11:45');
    await button(page, 'Save').click();
    await expect(shown(page, /would end in the future/)).toBeVisible();
    await page.getByLabel('Date', { exact: true }).fill('2026-03-02');
    await page.getByLabel('Start time').fill('09:40');
    await button(page, 'Save').click();
    await expect(page.getByRole('dialog')).toContainText(/Math, Mon, Mar 2, 9:00.AM to 9:50.AM/);
    await button(page, 'Save anyway').click();
    await expect(shown(page, 'This week 2 h 35 min')).toBeVisible();
  });

  test('a Home that was left open turns its days at midnight', async ({ page }) => {
    await page.clock.install({ time: new Date('2026-03-02T23:58:00Z') });
    await page.reload();
    await expect(button(page, /Vectors.*Today/)).toBeVisible();
    await page.clock.fastForward('05:00');
    await expect(button(page, /Vectors.*Yesterday/)).toBeVisible();
    await expect(page.getByTestId('today-total')).toHaveText('0 min');
  });

  test('history is searched and filtered, with totals for each day and for the filter', async ({ page }) => {
    await button(page, 'All sessions').click();
    await expect(shown(page, '3 sessions · 2 h 5 min')).toBeVisible();
    await expect(shown(page, '1 h 35 min')).toBeVisible();
    await page.getByRole('searchbox').fill('ぽったー');
    await expect(shown(page, '2 sessions · 1 h 15 min')).toBeVisible();
    await button(page, 'Dates').click();
    await button(page, 'This week').click();
    await expect(shown(page, '1 session · 45 min')).toBeVisible();
    await button(page, 'Mode').click();
    await page.getByRole('radio', { name: 'Pomodoro' }).click();
    await button(page, 'Show all sessions').click();
    await button(page, 'Subject').click();
    await page.getByRole('radio', { name: 'Math' }).click();
    await page.getByRole('searchbox').fill('LIMITS');
    await expect(shown(page, '1 session · 50 min')).toBeVisible();
  });

  test('a session leads to its book, and Back and reload work', async ({ page }) => {
    await button(page, /ハリー.*45 min/)
      .first()
      .click();
    await button(page, /1 h 15 min · 2 sessions/).click();
    await expect(shown(page, 'Page 95')).toBeVisible();
    await page.goBack();
    await expect(page).toHaveURL(`/sessions/${history[2].id}`);
    await page.reload();
    await expect(field(page, 'Up to page')).toHaveValue('95');
    await button(page, 'Back').click();
    await expect(page).toHaveURL('/');
  });

  test('every field can be edited, and a delete can be undone', async ({ page, student }) => {
    const stored = async () => (await pull(student, 'session')).find(({ id }) => id === history[1].id)?.data;
    await button(page, /Vectors/).click();
    await field(page, 'Duration (min)').fill('721');
    await button(page, 'Save').click();
    await expect(shown(page, /Enter 1 to 720 minutes/)).toBeVisible();
    for (const name of ['Reading', 'Campfire', '5, Deep study']) await page.getByRole('radio', { name }).click();
    for (const [name, value] of [
      ['Duration (min)', '1:05'],
      ['Up to page', '7'],
      ['Content', 'Matrices'],
      ['Follow-up notes', ''],
    ]) {
      await field(page, name).fill(value);
    }
    await page.getByLabel('Start time').fill('07:15');
    await button(page, 'Save').click();
    const edited = {
      subjectId: reading.id,
      mode: 'campfire',
      depth: 5,
      durationSec: 3900,
      page: 7,
      content: 'Matrices',
      notes: '',
      startAt: '2026-03-02T07:15:00.000Z',
    };
    await expect.poll(stored).toEqual(edited);

    await button(page, /Matrices Reading/).click();
    await button(page, 'Delete session').click();
    await expect.poll(stored).toBeUndefined();
    await button(page, 'Undo').click();
    await expect.poll(stored).toEqual(edited);
  });

  test('a follow-up starts its own subject and mode, and is ticked off beside the timer', async ({ page }) => {
    await button(page, 'Start: Redo 7').click();
    await expect(page.getByRole('heading', { name: 'Pomodoro' })).toBeVisible();
    await expect(button(page, 'Subject: Math')).toBeVisible();
    await page.getByRole('checkbox', { name: 'Redo 7' }).click();
    await expect(shown(page, 'Checked off')).toBeVisible();
    await page.goto('/follow-ups');
    await expect(page.getByRole('checkbox')).toHaveText([/Ask about limits/]);
  });

  test('a subject is renamed, coloured, merged and archived, and no session is rewritten', async ({
    page,
    student,
  }) => {
    const before = await pull(student, 'session');
    await page.goto('/settings/subjects');
    await button(page, 'Math').click();
    await field(page, 'Name').fill('Algebra');
    await page.getByRole('radio', { name: 'Purple' }).click();
    await button(page, 'Save').click();
    await expect
      .poll(() => pull(student, 'subject'))
      .toContainEqual(expect.objectContaining({ data: { name: 'Algebra', color: '#AF52DE', archived: false } }));

    await button(page, 'Algebra').click();
    await button(page, 'Merge into another subject').click();
    await button(page, 'Reading').click();
    await button(page, 'Merge').click();
    await button(page, 'Dismiss message').click();
    await expect(button(page, 'Algebra')).toBeHidden();
    await button(page, 'Reading').click();
    await button(page, 'Archive').click();
    await button(page, 'Dismiss message').click();
    await expect(page.getByRole('heading', { name: 'Archived' })).toBeVisible();
    await button(page, 'Reading').click();
    await button(page, 'Sessions').click();
    await expect(shown(page, '3 sessions · 2 h 5 min')).toBeVisible();
    expect(await pull(student, 'session')).toEqual(before);
  });

  test('a rename that was left unsaved is forgotten', async ({ page, student }) => {
    await page.goto('/settings/subjects');
    await button(page, 'Math').click();
    await field(page, 'Name').fill('Algebra');
    await button(page, 'Back').click();
    await button(page, 'Math').click();
    await page.getByRole('radio', { name: 'Purple' }).click();
    await button(page, 'Save').click();
    await expect
      .poll(async () => (await pull(student, 'subject')).find(({ id }) => id === math.id).data)
      .toMatchObject({ name: 'Math', color: '#AF52DE' });
  });

  test('merging into an archived subject says so first', async ({ page, student }) => {
    await push(student, [subject('Latin', { archived: true })]);
    await page.goto(`/settings/subjects/${math.id}`);
    await button(page, 'Merge into another subject').click();
    await button(page, /Latin.*Archived/).click();
    await expect(page.getByRole('dialog')).toContainText('Latin is archived, so Math will go under Archived');
  });

  test('a ticked follow-up stays ticked when its typo is mended, and can be opened again', async ({ page }) => {
    await page.getByRole('checkbox', { name: 'Ask about limits' }).click();
    await button(page, /Vectors/).click();
    await field(page, 'Follow-up notes').fill('Redo 7\nAsk about the limits');
    await button(page, 'Save').click();
    await button(page, 'All follow-ups').click();
    await button(page, 'Keep as a thought: Redo 7').click();
    await expect(shown(page, 'Nothing to follow up')).toBeVisible();
    await button(page, 'Dismiss message').click();
    await page.getByRole('tab', { name: 'Checked off' }).click();
    await page.getByRole('checkbox', { name: 'Ask about the limits', checked: true }).click();
    await expect(shown(page, 'Nothing is checked off yet')).toBeVisible();
    await page.goto(`/sessions/${history[1].id}`);
    await expect(field(page, 'Quotes and thoughts')).toHaveValue('Redo 7');
  });

  test('on a tablet the list and the detail sit side by side', async ({ page }) => {
    await page.setViewportSize(TABLET);
    await button(page, 'All sessions').click();
    await button(page, /Vectors/).click();
    await field(page, 'Content').fill('Matrices');
    const [list, detail] = await Promise.all(
      [page.getByRole('searchbox'), field(page, 'Content')].map((part) => part.boundingBox()),
    );
    expect(detail.x).toBeGreaterThan(list.x + list.width);
    await button(page, 'Save').click();
    await expect(button(page, /Matrices Math/)).toBeVisible();
    await expect(page).toHaveURL('/sessions');
  });
});
