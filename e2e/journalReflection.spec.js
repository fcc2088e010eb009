import { button, expect, pull, push, shown, test } from './support/index.js';
import { bubbles, composer, entry, openWithCrisisCheck, reflectionOn, write } from './support/journal.js';

const STUCK = 'The exam is on Friday and I keep putting off the math. I feel anxious.';
const CRISIS_TITLE = 'You don’t have to carry this alone';
const CRISIS_TITLE_JA = 'ひとりで抱えなくて大丈夫です';
const reflection = (page) => page.getByTestId('reflection');
const sender = (page) => reflection(page).getByRole('heading', { name: 'Tomo' });

function watchRequests(page) {
  const sent = [];
  page.on('request', (request) => request.url().endsWith('/ai/reflect') && sent.push(request.postDataJSON()));
  return sent;
}

async function reflectOn(page, text) {
  await page.goto('/companion');
  await write(page, text);
  await button(page, 'Help me sort this · 1 credit').click();
  await button(page, 'Send and reflect').click();
}

test('nothing is sent before the student has read what is sent and where', async ({ page, server }) => {
  const sent = watchRequests(page);
  await page.goto('/companion');
  await write(page, STUCK);
  await button(page, /Help me sort this/).click();
  await expect(page.getByRole('dialog')).toContainText(server.url);
  await button(page, 'Not now').click();
  await button(page, /Help me sort this/).click();
  expect(sent).toEqual([]);
  await button(page, 'Send and reflect').click();

  await expect(reflection(page).getByRole('checkbox', { name: 'Anxious' })).toBeChecked();
  await expect(reflection(page)).toContainText('self-reflection only');
  await expect(sender(page)).toBeInViewport();
  expect(sent).toHaveLength(1);
});

test('a language that the companion cannot write gets a plain answer, for no credit', async ({ page, student }) => {
  await reflectOn(page, 'Hoy no pude estudiar nada porque estaba muy cansada');
  await expect(shown(page, /can’t write back in this language/)).toBeVisible();
  await expect(page.getByRole('alert')).toHaveCount(0);
  expect((await student.get('/ai/quota')).body.creditsLeft).toBe(5);
});

test('under a very long entry, a reflection is shown from its beginning', async ({ page }) => {
  await reflectOn(page, `${STUCK} `.repeat(25).trim());
  await expect(sender(page)).toBeInViewport();
});

test('the question can be answered and reflected on again, with the thread', async ({ page, student }) => {
  const sent = watchRequests(page);
  await reflectOn(page, STUCK);
  await button(page, 'Answer').click();
  await expect(composer(page)).toBeFocused();
  await write(page, 'Probably the geometry chapter.');
  await button(page, 'Reflect again · 1 credit').click();
  await expect(reflection(page)).toBeVisible();

  const { question, step } = (await pull(student, 'reflection')).find(
    ({ data }) => data.sourceId === sent[0].entryId,
  ).data;
  expect(sent[1]).toMatchObject({ text: 'Probably the geometry chapter.', thread: [{ text: STUCK, question, step }] });
  await expect(bubbles(page).last()).toContainText(question);
});

test('a reflection is outdated once its entry changes, and can be reported and deleted', async ({ page, student }) => {
  await reflectOn(page, STUCK);
  await expect(reflection(page)).not.toContainText('Outdated');
  await button(page, 'Edit entry').click();
  await composer(page).fill(`${STUCK} And I cannot sleep.`);
  await button(page, 'Save').click();
  await expect(reflection(page)).toContainText('Outdated');
  await button(page, 'Reflect again · 1 credit').click();
  await expect(reflection(page)).not.toContainText('Outdated');

  await button(page, 'Report reflection').click();
  await button(page, 'It misread me').click();
  await expect.poll(() => pull(student, 'resultReport')).toMatchObject([{ data: { reason: 'wrong' } }]);
  await button(page, 'Delete reflection').click();
  await expect.poll(() => pull(student, 'reflection')).toHaveLength(1);
});

test('the step becomes a follow-up, which goes with its entry', async ({ page, student }) => {
  const written = entry({ text: STUCK });
  await push(student, [written, reflectionOn(written)]);
  await page.goto('/companion');
  await button(page, 'Keep as a follow-up').click();
  await expect
    .poll(() => pull(student, 'followUp'))
    .toMatchObject([{ data: { text: 'Open the book.', fromJournal: true } }]);
  await button(page, 'Delete entry').click();
  await expect.poll(() => pull(student, 'followUp')).toEqual([]);
});

test('the step starts a ten-minute timer that holds none of its words', async ({ page, student }) => {
  const written = entry({ text: STUCK });
  await push(student, [written, reflectionOn(written, { stepIsStudy: true })]);
  await page.goto('/companion');
  await button(page, 'Start 10 minutes').click();
  await expect(page).toHaveURL(/\/timer/);
  await expect(shown(page, /^0?9:5\d$/)).toBeVisible();
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain('Open the book');
});

test('the crisis flag in a reply shows the same message', async ({ page }) => {
  await page.route('**/ai/reflect', (route) => route.fulfill({ json: { result: { crisis: true }, creditsLeft: 5 } }));
  await reflectOn(page, STUCK);
  await expect(page.getByRole('dialog')).toContainText(CRISIS_TITLE);
});

test('a double tap on Save does not close the crisis message', async ({ page }) => {
  await page.clock.install();
  await page.goto('/companion');
  await composer(page).fill('I want to die');
  const { x, y, width, height } = await button(page, 'Save entry').boundingBox();
  await page.clock.pauseAt(Date.now() + 60_000);
  for (let taps = 0; taps < 2; taps++) {
    await page.mouse.click(x + width / 2, y + height / 2);
    await page.clock.runFor(200);
    await expect(shown(page, CRISIS_TITLE)).toBeVisible();
  }
});

test('at 0 credits the journal offers an ad only once a reflection is asked for', async ({ page, student }) => {
  for (let left = 5; left > 0; left--)
    await student.post('/ai/reflect', { requestId: crypto.randomUUID(), text: `${STUCK} ${left}` });
  await page.goto('/companion');
  await write(page, STUCK);
  await expect(shown(page, '0 credits left')).toBeVisible();
  await expect(button(page, 'Watch an ad for +1')).toBeHidden();

  await button(page, /^Help me sort this/).click();
  await button(page, 'Send and reflect').click();
  await button(page, 'Watch an ad for +1').click();
  await expect(shown(page, '1 credit left')).toBeVisible();
  await button(page, /^Help me sort this/).click();
  await expect(reflection(page)).toBeVisible();
});

test('exam hyperbole brings no crisis message', async ({ page }) => {
  await page.goto('/companion');
  for (const text of ['I am not skilled at this', 'this homework is killing me', '必死に勉強した']) {
    await write(page, text);
    await expect(page.getByRole('dialog')).toHaveCount(0);
  }
});

test.describe('in Japan', () => {
  test.use({ timezoneId: 'Asia/Tokyo' });

  test('the crisis message shows offline and at 0 credits, and the entry is saved', async ({ page, student }) => {
    for (let left = 5; left > 0; left--)
      await student.post('/ai/reflect', { requestId: crypto.randomUUID(), text: `${STUCK} ${left}` });
    expect((await student.get('/ai/quota')).body.creditsLeft).toBe(0);
    const sent = watchRequests(page);
    await openWithCrisisCheck(page, '/companion');
    await page.context().setOffline(true);

    for (const [text, title, close] of [
      ['I want to die', CRISIS_TITLE, 'Close'],
      ['死にたい', CRISIS_TITLE_JA, '閉じる'],
      ['しにたい', CRISIS_TITLE_JA, '閉じる'],
    ]) {
      await write(page, text);
      await expect(page.getByRole('dialog')).toContainText(title);
      await expect(button(page, close)).toBeInViewport({ ratio: 1 });
      await button(page, close).click();
    }
    await button(page, 'Help me sort this').click();
    await button(page, 'Read in English').click();
    await expect(page.getByRole('link', { name: /Call 0120-279-338/ })).toBeVisible();

    await page.context().setOffline(false);
    await expect.poll(() => pull(student, 'mood')).toHaveLength(3);
    expect(sent).toEqual([]);
  });
});

test.describe('with the app in Japanese', () => {
  test.use({ settings: { language: 'ja' } });

  test('the crisis message answers English in English, and can be read in Japanese', async ({ page }) => {
    await page.goto('/companion');
    await page.getByRole('textbox').fill('I want to die');
    await button(page, '日記を保存').click();
    await expect(page.getByRole('dialog')).toContainText(CRISIS_TITLE);
    await button(page, '日本語で読む').click();
    await expect(page.getByRole('dialog')).toContainText(CRISIS_TITLE_JA);
  });
});

test('an edit is checked too, and "Get help" is one tap from the journal', async ({ page, student }) => {
  const written = entry({ text: 'Fine.' });
  await push(student, [written]);
  await page.goto(`/companion/entries/${written.id}`);
  await composer(page).fill('Not fine. I want to die.');
  await button(page, 'Save').click();
  await expect(page.getByRole('dialog')).toContainText(CRISIS_TITLE);
  await button(page, 'Close').click();
  await expect(bubbles(page)).toContainText('Not fine.');

  await button(page, 'Get help').click();
  await button(page, 'I’m somewhere else').click();
  await page.getByRole('radio', { name: 'United Kingdom' }).click();
  await expect(page.getByRole('link', { name: /Call 0800 1111/ })).toBeVisible();
});
