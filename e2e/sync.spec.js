import { derivedId } from '#domain/ids.js';
import times from 'lodash/times.js';
import fixture from '../app/stores/records/testing/fixtures/device-1.json' with { type: 'json' };
import { button, expect, pull, push, session, shown, subject, test } from './support/index.js';

const HOUR = 3_600_000;
const math = subject('Math');
const earlier = (hours, content) => session(math, Date.now() - hours * HOUR, 30, { content });
const field = (page, name) => page.getByRole('textbox', { name, exact: true });
const contentsOn = async (student) => (await pull(student, 'session')).map(({ data }) => data.content).sort();

async function openHome(page) {
  await page.goto('/');
  await expect(shown(page, 'Synced')).toBeVisible();
  return page;
}

/** From Home, with no page load, so that it works offline. */
async function rewrite(page, from, to) {
  await shown(page, new RegExp(from)).first().click();
  await field(page, 'Content').fill(to);
  await button(page, 'Save').click();
  await expect(page).toHaveURL(({ pathname }) => pathname === '/');
}

/** Reads the account's IndexedDB texts, after putting `texts` there. No app is running on the page that it uses. */
async function storedTexts(page, student, texts = {}) {
  await page.goto('/health');
  return page.evaluate(
    async ([name, entries]) => {
      const done = (request) => new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
      const opening = indexedDB.open(name, 1);
      opening.onupgradeneeded = () => opening.result.createObjectStore('texts');
      const store = (await done(opening)).transaction('texts', 'readwrite').objectStore('texts');
      for (const [key, text] of entries) store.put(text, key);
      const [keys, values] = await Promise.all([done(store.getAllKeys()), done(store.getAll())]);
      await new Promise((resolve) => (store.transaction.oncomplete = resolve));
      return Object.fromEntries(keys.map((key, index) => [key, values[index]]));
    },
    [`records:${derivedId('account', null, student.user.id)}`, Object.entries(texts)],
  );
}

test('a session recorded in airplane mode is on a second device after reconnecting', async ({
  page,
  context,
  student,
  openDevice,
}) => {
  await push(student, [math, earlier(30, 'Fractions')]);
  await openHome(page);
  await context.setOffline(true);
  await button(page, 'Add a past session').click();
  await field(page, 'Content').fill('Read on the plane');
  await button(page, 'Save').click();
  await expect(shown(page, 'Offline. 1 change is saved here and will sync later.')).toBeVisible();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  expect(await contentsOn(student)).toEqual(['Fractions']);

  await context.setOffline(false);
  await expect(shown(page, 'Synced')).toBeVisible();
  await expect(shown(await openHome(await openDevice()), /Read on the plane/).first()).toBeVisible();
});

test('two offline tabs see each other’s edits, and both edits reach the server', async ({ page, context, student }) => {
  await push(student, [math, earlier(3, 'Fractions'), earlier(5, 'Angles')]);
  const tabs = [await openHome(page), await openHome(await context.newPage())];
  await context.setOffline(true);
  await Promise.all([rewrite(tabs[0], 'Fractions', 'First tab'), rewrite(tabs[1], 'Angles', 'Second tab')]);
  await expect(shown(tabs[0], /Second tab/).first()).toBeVisible();
  await expect(shown(tabs[1], /First tab/).first()).toBeVisible();
  await tabs[0].close();
  await context.setOffline(false);
  await expect.poll(() => contentsOn(student)).toEqual(['First tab', 'Second tab']);
});

test('text that lost to another device is offered back, and can be swapped in', async ({
  page,
  context,
  student,
  openDevice,
}) => {
  await push(student, [math, earlier(3, 'Fractions')]);
  const [, tablet] = [await openHome(page), await openHome(await openDevice())];
  await context.setOffline(true);
  await rewrite(page, 'Fractions', 'On the train');
  await rewrite(tablet, 'Fractions', 'At home');
  await expect.poll(() => contentsOn(student)).toEqual(['At home']);

  await context.setOffline(false);
  await shown(page, '1 text was kept for you').click();
  await expect(shown(page, 'On the train')).toBeVisible();
  await button(page, 'Use this text').click();
  await expect(shown(page, 'It now says: On the train')).toBeVisible();
  await expect.poll(() => contentsOn(student)).toEqual(['On the train']);
  await expect
    .poll(async () => (await pull(student, 'keptText')).map(({ data }) => data.fields))
    .toEqual([{ content: 'At home' }]);
});

test('a first sync shows its progress, and until it ends nothing passes for the whole account', async ({
  page,
  student,
}) => {
  await push(student, [math, ...times(999, (index) => earlier(80_000 + index, 'Long ago'))]);
  await push(student, [earlier(3, 'Fractions')]);
  await page.route('**/sync?since=*', function holdSecondPage() {});
  await page.goto('/');
  await expect(shown(page, 'Getting your records… 99%')).toBeVisible();
  await expect(page.getByRole('progressbar', { name: 'Getting your records' })).toBeVisible();
  await expect(shown(page, 'Recent sessions')).toHaveCount(0);

  await page.goto('/settings/export');
  await page.getByRole('button', { name: /JSON/ }).first().click();
  await expect(shown(page, 'Some records are not on this device yet')).toBeVisible();
  await page.unrouteAll({ behavior: 'ignoreErrors' });
  await openHome(page);
  await expect(shown(page, 'Recent sessions')).toBeVisible();
});

test('a failing server shows no dialog, and the edit goes by itself once it is back', async ({ page, student }) => {
  await push(student, [math, earlier(3, 'Fractions')]);
  await openHome(page);
  await page.route('**/sync*', (route) => route.fulfill({ status: 502, body: 'Bad Gateway' }));
  await rewrite(page, 'Fractions', 'Decimals');
  await expect(shown(page, '1 change is saved here and will sync later.')).toBeVisible();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await page.unrouteAll();
  await expect.poll(() => contentsOn(student), { timeout: 40_000 }).toEqual(['Decimals']);
});

test('with the browser’s storage full, Save says so, keeps the typing and damages nothing', async ({
  page,
  context,
  student,
}) => {
  await push(student, [math, earlier(3, 'Fractions')]);
  await openHome(page);
  await page.evaluate(() => {
    window.realPut = IDBObjectStore.prototype.put;
    IDBObjectStore.prototype.put = function (text, key) {
      const request = window.realPut.call(this, text, key);
      // A browser finds that it is out of space only as it commits, and then aborts the transaction.
      if (key === 'head') request.addEventListener('success', () => this.transaction.abort());
      return request;
    };
  });
  await shown(page, /Fractions/)
    .first()
    .click();
  await field(page, 'Content').fill('Decimals');
  await button(page, 'Save').click();
  await expect(shown(page, /Could not save/)).toBeVisible();
  await expect(field(page, 'Content')).toHaveValue('Decimals');
  const stored = Object.values(await storedTexts(await context.newPage(), student)).join();
  expect([stored.includes('Fractions'), stored.includes('Decimals')]).toEqual([true, false]);

  await page.evaluate(() => void (IDBObjectStore.prototype.put = window.realPut));
  await button(page, 'Save').click();
  await expect.poll(() => contentsOn(student)).toEqual(['Decimals']);
});

test('a corrupt bucket is set aside and its records are pulled again', async ({ page, student }) => {
  await push(student, [math, ...times(300, (index) => earlier(index + 2, `Chapter ${index}.`))]);
  await openHome(page);
  const [key] = Object.entries(await storedTexts(page, student)).find(([, text]) => text.includes('Chapter 0.'));
  await storedTexts(page, student, { [key]: '[{"rec' });
  await openHome(page);
  await expect(shown(page, /Chapter 0\./).first()).toBeVisible();
  await expect(shown(page, 'Some records on this device were damaged')).toBeVisible();
  expect((await storedTexts(page, student))[key]).toBe('[{"rec');
});

test('a link to an old record opens once a large store has loaded behind its preview', async ({
  page,
  context,
  student,
}) => {
  const oldest = earlier(9000, 'The oldest');
  await push(student, [math, oldest, ...times(2500, (index) => earlier(index + 2, `Chapter ${index}.`))]);
  await openHome(page);
  const reader = await context.newPage();
  await expect.poll(async () => (await storedTexts(reader, student)).preview).toContain('Chapter 0.');
  await page.route('**/sync*', (route) => route.abort());
  await page.goto(`/sessions/${oldest.id}`);
  await expect(field(page, 'Content')).toHaveValue('The oldest');
});

test('a browser’s store of the first release opens and syncs', async ({ page, student }) => {
  await storedTexts(page, student, fixture.texts);
  await page.goto('/');
  await expect(shown(page, '1 record is only on this device')).toBeVisible();
  await expect(shown(page, 'Only on this device')).toBeVisible();
  expect(await contentsOn(student)).toEqual(['Not sent yet', 'Sent, with no reply', 'Synced']);
});

test.describe('with the service worker', () => {
  test.use({ serviceWorkers: 'allow' });

  test('the app reloads offline with its records and its queue', async ({ page, context, student }) => {
    await push(student, [math, earlier(3, 'Fractions')]);
    await openHome(page);
    await page.evaluate(() => navigator.serviceWorker.ready.then(() => {}));
    await context.setOffline(true);
    await rewrite(page, 'Fractions', 'Decimals');
    await page.reload();
    await expect(shown(page, /Decimals/).first()).toBeVisible();
    await expect(shown(page, /1 change is saved here/)).toBeVisible();
    await context.setOffline(false);
    await expect.poll(() => contentsOn(student), { timeout: 40_000 }).toEqual(['Decimals']);
  });
});
