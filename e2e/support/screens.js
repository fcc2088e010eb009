import { join } from 'node:path';
import { signedOutScreens } from '../../app/components/account/screens.js';
import { tabsOn } from '../../app/tabs/table.js';
import { spawnServer } from '../../server/testing/index.js';
import { pull } from './records.js';

const ROOT = join(import.meta.dirname, '../..');

export const screensOnTheWeb = () =>
  tabsOn('web').flatMap((tab) => tab.screens.flatMap((screen) => screen.views ?? screen));

export const SIGNED_OUT_LINKS = signedOutScreens.map(({ path }) => path);

/** What `npm run demo` serves, with its account's `student`. */
export async function spawnDemo(env) {
  const server = await spawnServer({ TZ: 'UTC', ...env }, [process.execPath, join(ROOT, 'scripts/demo.js')]);
  const { body } = await server.post('/auth/signin', { email: 'demo@example.com', password: 'reading-timer' });
  return { ...server, student: { ...server.as(body.token), ...body } };
}

/** A link to every screen that the web app has after sign-in, with `:params` filled from the student's records. */
export async function signedInLinks(student) {
  const links = [];
  for (const { path, records: types } of screensOnTheWeb()) {
    const parts = path.split('/');
    for (const [index, part] of parts.entries()) {
      if (!part.startsWith(':')) continue;
      const records = await pull(student, types[part.slice(1)]);
      parts[index] = (records.find(({ data }) => parts.includes(data.deckId)) ?? records.at(-1)).id;
    }
    links.push(parts.join('/'));
  }
  return links;
}
