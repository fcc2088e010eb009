import { test as base, expect } from '@playwright/test';
import { createTestDatabase, spawnServer } from '../../server/testing/index.js';
import { signedInState } from './browser.js';

export { PHONE, SMALL_PHONE, TABLET } from './browser.js';
export { pull, push, record, session, subject } from './records.js';
export { expect };

/**
 * Each worker runs the real server, and each test gets a new `student` (an API client) who is signed in on `page`.
 * A file or describe block may `test.use({signedIn: false})` or `({settings: {textScale: 200, language: 'ja'}})`, and a
 * file may `test.use({serverEnv})`. An uncaught error on the page fails the test.
 */
export const test = base.extend({
  serverEnv: [{}, { scope: 'worker', option: true }],
  signedIn: [true, { option: true }],
  settings: [null, { option: true }],

  server: [
    async ({ serverEnv }, use) => {
      const database = await createTestDatabase();
      const server = await spawnServer({ ...database.env, ...serverEnv });
      await use({ ...server, env: database.env });
      await server.stop();
      await database.remove();
    },
    { scope: 'worker' },
  ],
  baseURL: ({ server }, use) => use(server.url),
  student: async ({ server }, use) => use(await server.signUp()),
  storageState: ({ server, student, signedIn, settings }, use) =>
    use(signedIn ? signedInState(server.url, student, settings) : undefined),

  page: async ({ page }, use) => {
    const faults = [];
    page.on('pageerror', (error) => faults.push(error.stack));
    await use(page);
    expect(faults).toEqual([]);
  },

  /** Opens a page on another device of the same student. */
  openDevice: async ({ browser, server, student }, use) => {
    const contexts = [];
    await use(async (options) => {
      contexts.push(await browser.newContext({ storageState: signedInState(server.url, student), ...options }));
      return contexts.at(-1).newPage();
    });
    await Promise.all(contexts.map((context) => context.close()));
  },
});

export const button = (page, name) => page.getByRole('button', { name, exact: typeof name === 'string' });

/** Text on the screen in front. Screens further back in a stack or in another tab stay in the page, hidden. */
export const shown = (page, text) =>
  page
    .getByText(text, { exact: typeof text === 'string' })
    .and(page.locator(':not([aria-hidden=true] *)'))
    .filter({ visible: true });
