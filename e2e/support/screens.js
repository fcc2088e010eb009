import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { spawnServer } from '../../server/testing/index.js';
import { pull } from './records.js';

const ROOT = join(import.meta.dirname, '../..');
const ROUTES = join(ROOT, 'app/tabs/routes');

// The type of record that each `:param` names, by the part of the path before it.
const TYPES = {
  sessions: 'session',
  subjects: 'subject',
  plans: 'plan',
  vocabulary: 'deck',
  cards: 'card',
  entries: 'mood',
  history: 'essayGrade',
  questions: 'questionSet',
  'weekly-report': 'weeklyReport',
};
const STATS_TABS = ['calendar', 'hourly', 'subjects', 'radar', 'matrix'];

const pathsIn = (file) =>
  [...readFileSync(join(ROUTES, file), 'utf8').matchAll(/path: '([^']+)'/g)].map(([, path]) => path);

export const SIGNED_OUT_LINKS = pathsIn('account.js');

/** What `npm run demo` serves, with its account's `student`. */
export async function spawnDemo(timeZone = 'UTC') {
  const server = await spawnServer({ TZ: timeZone }, [process.execPath, join(ROOT, 'scripts/demo.js')]);
  const { body } = await server.post('/auth/signin', { email: 'demo@example.com', password: 'reading-timer' });
  return { ...server, student: { ...server.as(body.token), ...body } };
}

/** A link to every screen that the web app has after sign-in, with `:params` filled from the student's records. */
export async function signedInLinks(student) {
  const files = readdirSync(ROUTES).filter((file) => !['account.js', 'focusLock.js', 'stats.js'].includes(file));
  const links = STATS_TABS.map((tab) => `/stats/${tab}`);
  for (const path of files.flatMap(pathsIn)) {
    const parts = path.split('/');
    for (const [index, part] of parts.entries()) {
      if (!part.startsWith(':')) continue;
      const records = await pull(student, TYPES[parts[index - 1]]);
      parts[index] = (records.find(({ data }) => parts.includes(data.deckId)) ?? records.at(-1)).id;
    }
    links.push(parts.join('/'));
  }
  return links;
}
