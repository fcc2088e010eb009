import { hash } from 'node:crypto';
import { mkdirSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { deserialize, serialize } from 'node:v8';
import Database from 'better-sqlite3';
import chunk from 'lodash/chunk.js';
import mapValues from 'lodash/mapValues.js';
import omit from 'lodash/omit.js';
import pick from 'lodash/pick.js';
import { CATALOG } from '../server/ai/models/catalog.js';
import { openModels } from '../server/ai/models/index.js';

const FOLDER = join(tmpdir(), 'reading-timer-fitting');
const METHODS = ['embed', 'read', 'score', 'stateAfter', 'generate', 'odds'];
const MOST_IN_A_CALL = 32;

/** Without its time limit: a busy machine must not change an answer. */
const untimed = (value) => (typeof value === 'object' ? omit(value, 'signal') : value);

/** `recall(method, items, options, answerAll)` for one model. Several processes may share its file. */
function answersOf(role) {
  mkdirSync(FOLDER, { recursive: true });
  const file = join(FOLDER, `${role}-${hash('sha1', JSON.stringify(CATALOG[role]), 'base64url')}.db`);
  const db = new Database(file, { timeout: 60_000 });
  db.pragma('journal_mode = WAL');
  db.exec('CREATE TABLE IF NOT EXISTS answers (question TEXT PRIMARY KEY, answer BLOB)');
  const find = db.prepare('SELECT answer FROM answers WHERE question = ?').pluck();
  const keep = db.prepare('INSERT OR REPLACE INTO answers VALUES (?, ?)');

  return async (method, items, options, answerAll) => {
    const given = Object.keys(options).length > 0 ? [options] : [];
    const questionOf = (item) => hash('sha256', JSON.stringify([method, [item, ...given]]));
    const unknown = [...new Set(items)].filter((item) => !find.get(questionOf(item)));
    for (const some of chunk(unknown, MOST_IN_A_CALL)) {
      (await answerAll(some)).forEach((answer, at) => keep.run(questionOf(some[at]), serialize(answer)));
    }
    return items.map((item) => deserialize(find.get(questionOf(item))));
  };
}

/** A method that takes a list is saved item by item. */
function saved(model, role) {
  const recall = answersOf(role);
  const methods = mapValues(pick(model, METHODS), (method, name) => async (first, all = {}) => {
    const options = untimed(all);
    if (Array.isArray(first)) return recall(name, first, options, (items) => method(items, options));
    return (await recall(name, [untimed(first)], options, async ([item]) => [await method(item, options)]))[0];
  });
  return { ...model, ...methods };
}

/**
 * `openModels`, never asked the same thing twice: answers are kept in the temporary folder, since reading the data sets
 * takes hours. For data sets only, not for users' text.
 */
export async function openSavedModels(roles) {
  const { close, ...models } = await openModels(roles);
  return { ...mapValues(models, saved), close };
}
