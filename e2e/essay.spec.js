import { gradeRecord } from '#domain/essay/testing/grades.js';
import { button, expect, pull, push, shown, TABLET, test } from './support/index.js';

test.use({ permissions: ['clipboard-read', 'clipboard-write'] });

const ESSAY = 'I like to write letters to my friends. 😀😀 I has a pen. It was a gift from my sister.';

const editor = (page) => page.getByRole('textbox', { name: 'Your essay' });
const tab = (page, name) => page.getByRole('tab', { name, exact: true });
const score = (page) => page.getByRole('heading', { name: /^Score \d+ out of 100$/ });
const box = (page, name) => page.getByRole('checkbox', { name });

async function grade(page, essay) {
  await page.goto('/tools/essay');
  if (essay) await editor(page).fill(essay);
  else await button(page, 'Try a sample').click();
  await button(page, 'Grade · 2 credits').click();
  await expect(score(page)).toBeVisible({ timeout: 25_000 });
}

test('after two emoji, only "has" is marked', async ({ page }) => {
  await grade(page, ESSAY);
  await expect(page.getByTestId('marked-essay').getByTestId('flagged')).toHaveText(['has']);
  await expect(page.getByTestId('sentence')).toHaveCount(1);
  await expect(shown(page, 'has → have')).toBeVisible();
  await expect(shown(page, /^For study support and self-reflection only/)).toBeVisible();
});

test('the same essay graded twice gets the same grade, and is charged once', async ({ page, student }) => {
  await page.setViewportSize(TABLET);
  await grade(page, ESSAY);
  const first = await score(page).textContent();
  await expect(shown(page, '3 credits left')).toBeVisible();
  await Promise.all([page.waitForResponse('**/ai/essay'), button(page, 'Regrade · free').click()]);
  await expect(score(page)).toHaveText(first);
  expect((await student.get('/ai/quota')).body.creditsLeft).toBe(3);
  expect(await pull(student, 'essayGrade')).toHaveLength(1);
});

test('Grade is on screen under a long essay, and the result opens on its score, step, text and Revise', async ({
  page,
  student,
}) => {
  await page.goto('/tools/essay');
  await editor(page).fill(ESSAY.repeat(20));
  await expect(button(page, 'Grade · 2 credits')).toBeInViewport({ ratio: 1 });

  const graded = gradeRecord(1, {
    essay: ESSAY,
    edits: [['has', 'have']],
    nextSteps: ['Support your second reason with an example from your own life.'],
    cefr: { level: 'B1', from: 'A2', to: 'B2' },
    sampleAnswer: 'A fine answer.',
  });
  await push(student, [graded]);
  await page.goto(`/tools/essay/history/${graded.id}`);
  const flagged = page.getByTestId('marked-essay').getByTestId('flagged');
  for (const part of [score(page), shown(page, /^Support your second/), flagged, button(page, 'Revise and regrade')])
    await expect(part).toBeInViewport({ ratio: 1 });
});

test('a student who leaves while it grades comes back to find it grading, and then gets the result', async ({
  page,
}) => {
  let release;
  const released = new Promise((resolve) => (release = resolve));
  await page.route('**/ai/essay', (route) => released.then(() => route.continue()));
  await page.goto('/tools/essay');
  await editor(page).fill(ESSAY);
  await button(page, 'Grade · 2 credits').click();
  await button(page, 'Back').click();
  await button(page, /^Essay grading/).click();
  await expect(button(page, 'Grading…')).toBeVisible();
  release();
  await expect(score(page)).toBeVisible({ timeout: 25_000 });
  await button(page, 'Back').click();
  await expect(button(page, 'See the result')).toBeVisible();
});

test('a timeout offers "Try again", and keeps the essay and the credits', async ({ page, student }) => {
  await page.route('**/ai/essay', (route) => route.fulfill({ status: 504, json: { error: { code: 'timeout' } } }), {
    times: 1,
  });
  await page.goto('/tools/essay');
  await editor(page).fill(ESSAY);
  await button(page, 'Grade · 2 credits').click();
  await expect(button(page, /^Try again/)).toBeVisible();
  await expect(shown(page, '5 credits left')).toBeVisible();
  await button(page, /^Try again/).click();
  await expect(score(page)).toBeVisible({ timeout: 25_000 });
  expect((await student.get('/ai/quota')).body.creditsLeft).toBe(3);
});

test('a prompt from the bank and a half-written essay survive a kill', async ({ page }) => {
  await page.goto('/tools/essay');
  await button(page, 'Choose a prompt').click();
  await tab(page, 'School').click();
  await page.getByRole('radio', { name: /Which season/ }).click();
  await editor(page).fill('I like autumn');
  await page.reload();
  await expect(editor(page)).toHaveValue('I like autumn');
  await expect(page.getByRole('textbox', { name: /Prompt/ })).toHaveValue(/Which season/);
  await expect(shown(page, '3 words · 47 words to go')).toBeVisible();
});

test('a Japanese essay is told before it is sent, and counted in characters', async ({ page }) => {
  await page.goto('/tools/essay');
  await page.evaluate(() => navigator.clipboard.writeText('私は秋が好きです。'));
  await button(page, 'Paste').click();
  await expect(page.getByRole('alert')).toContainText('English only');
  await expect(shown(page, '9 characters')).toBeVisible();
  await expect(button(page, 'Grade · 2 credits')).toBeDisabled();
});

test('the exam clock runs on through a restart, and locks nothing when time is up', async ({ page }) => {
  const start = Date.now() - 3_600_000;
  const minutesOn = (minutes) => page.clock.setFixedTime(start + minutes * 60_000);
  await minutesOn(0);
  await page.goto('/tools/essay');
  await button(page, 'Exam clock').click();
  await page.getByRole('radio', { name: '10 min' }).click();
  await button(page, 'Start 10 min').click();
  await minutesOn(4);
  await page.reload();
  await expect(page.getByRole('timer')).toHaveText('06:00 left');
  await minutesOn(12);
  await expect(shown(page, 'Time is up')).toBeVisible();
  await editor(page).fill(ESSAY);
  await button(page, 'Grade · 2 credits').click();
  await expect(score(page)).toBeVisible({ timeout: 25_000 });
  await button(page, 'Back').click();
  await expect(shown(page, 'Written in 12 min')).toBeVisible();
});

test("returning errors become a drill of the student's own sentences, which asks the missed one first next time", async ({
  page,
  student,
}) => {
  const edits = [['has', 'have', 'agreement']];
  await push(student, [
    gradeRecord(1, { essay: 'I has a pen.', edits }),
    gradeRecord(2, { essay: 'We has tablets.', edits }),
  ]);
  await page.goto('/tools/essay/history');
  await tab(page, 'Progress').click();
  await button(page, /^Practice your returning errors/).click();
  const [sentence, answer] = [page.getByTestId('drill-sentence'), page.getByRole('textbox', { name: 'Correct “has”' })];
  await expect(sentence).toHaveText('We has tablets.');
  await answer.fill('had');
  await button(page, 'Check').click();
  await expect(shown(page, 'Not the correction you were given')).toBeVisible();
  await answer.fill('have');
  await answer.press('Enter');
  await button(page, 'Next').click();
  await button(page, 'Show answer').click();
  await button(page, 'Finish').click();
  await button(page, 'Another round').click();
  await expect(sentence).toHaveText('I has a pen.');
});

test('accept, dismiss, copy, revise and regrade, then compare the attempts', async ({ page, student }) => {
  await grade(page);
  await box(page, /^Dismiss: beleive/).click();
  await button(page, 'Accept the rest').click();
  await tab(page, 'Revision').click();
  await button(page, 'Copy').click();
  const copied = await page.evaluate(() => navigator.clipboard.readText());
  expect(copied).toMatch(/my friends are good[^]*beleive/);

  await button(page, 'Revise and regrade').click();
  await expect(editor(page)).toHaveValue(copied);
  await expect(shown(page, /^Attempt 2, after a score of/)).toBeInViewport();
  await button(page, 'Regrade · 2 credits').click();
  await expect(shown(page, /^\+\d+ since the attempt before$/)).toBeInViewport();
  await tab(page, 'Attempts').click();
  await expect(page.getByTestId('diff')).toContainText(/my friends is\sare good/);
  await expect(page.getByTestId('diff').getByRole('deletion')).toContainText(['is']);
  await expect(page.getByTestId('diff').getByRole('insertion')).toContainText(['are']);
  const [first, second] = await pull(student, 'essayGrade');
  expect([first.data.previousId, second.data.previousId].filter(Boolean)).toHaveLength(1);

  await page.reload();
  await expect(shown(page, /since the attempt before$/)).toBeVisible();
});

test('a starred correction is kept, becomes a card, and reaches another device', async ({
  page,
  student,
  openDevice,
}) => {
  await grade(page, ESSAY);
  await box(page, 'Star: has → have').click();
  await expect.poll(() => pull(student, 'savedCorrection')).toHaveLength(1);
  expect(await pull(student, 'card')).toHaveLength(1);

  const other = await openDevice();
  await other.goto('/tools/essay/history');
  await tab(other, 'Starred').click();
  await expect(button(other, 'Remove star: has → have')).toBeVisible();
});

test('on a tablet, offline: search, the detail beside the list, progress, delete and undo', async ({
  page,
  context,
  student,
}) => {
  const edits = [['has', 'have', 'agreement']];
  await push(student, [
    gradeRecord(1, { prompt: 'Your best gift', essay: 'I has a pen.', edits, score: 52 }),
    gradeRecord(2, { prompt: 'タブレットの是非', essay: 'We has tablets.', edits, score: 71 }),
  ]);
  await page.setViewportSize(TABLET);
  await page.goto('/tools/essay/history');
  await expect(score(page)).toHaveText('71 / 100');
  await context.setOffline(true);

  await page.getByRole('searchbox').fill('GIFT');
  await expect(button(page, /タブレット/)).toBeHidden();
  await button(page, /Your best gift/).click();
  await expect(score(page)).toHaveText('52 / 100');
  await tab(page, 'Progress').click();
  await expect(shown(page, 'In 2 of your last 2 essays')).toBeVisible();

  await button(page, 'Delete this attempt').click();
  await expect(shown(page, 'A trend needs two grades')).toBeVisible();
  await button(page, 'Undo').click();
  await expect(score(page)).toHaveText('52 / 100');
});

test('choices made on two devices, one of them offline, and a late correction all end up together', async ({
  page,
  context,
  student,
  openDevice,
}) => {
  const essay = 'I has a old pen. It are blue.';
  const edits = [
    ['has', 'have'],
    ['a old', 'an old'],
    ['are', 'is'],
  ];
  const graded = gradeRecord(1, { essay, edits: edits.slice(1) });
  await push(student, [graded]);
  const other = await openDevice();
  for (const device of [page, other]) await device.goto(`/tools/essay/history/${graded.id}`);
  await expect(score(page)).toBeVisible();
  await context.setOffline(true);
  await box(page, 'Accept: a old → an old').click();
  await box(other, 'Dismiss: are → is').click();
  await expect.poll(() => pull(student, 'essayChoices')).toHaveLength(1);

  const { updatedAt: _, ...closelyRead } = gradeRecord(1, { essay, edits, closeReading: 'done' });
  closelyRead.data.corrections[0].late = true;
  await push(student, [closelyRead]);
  await context.setOffline(false);
  await expect(shown(page, 'The close reading added 1 correction.')).toBeVisible();
  await expect(box(page, 'Dismissed: are → is')).toBeChecked();
  await expect(box(page, 'Accepted: a old → an old')).toBeChecked();
  await expect(box(page, 'Accept: has → have')).not.toBeChecked();
});
