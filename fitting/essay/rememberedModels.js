import { createHash } from 'node:crypto';
import { deserialize, serialize } from 'node:v8';
import Database from 'better-sqlite3';
import mapValues from 'lodash/mapValues.js';
import { openModels } from '../../server/ai/models/index.js';

/**
 * `openModels`, with every answer kept in the SQLite file that ANSWERS_FILE names, if it names one. Reading the public
 * essays takes most of an hour, and a second fit needs little that the first did not ask.
 */
export async function openRememberedModels(roles, file = process.env.ANSWERS_FILE) {
  const { close, ...models } = await openModels(roles);
  if (!file) return { ...models, close };
  const db = new Database(file, { timeout: 60_000 });
  db.pragma('journal_mode = WAL');
  db.exec('CREATE TABLE IF NOT EXISTS answers (question TEXT PRIMARY KEY, answer BLOB)');
  const find = db.prepare('SELECT answer FROM answers WHERE question = ?').pluck();
  const keep = db.prepare('INSERT OR REPLACE INTO answers VALUES (?, ?)');

  async function recall(name, items, options, answerAll) {
    const questions = items.map((item) =>
      createHash('sha256')
        .update(JSON.stringify([name, [item, ...options]]))
        .digest('hex'),
    );
    const unknown = [...items.keys()].filter((at) => !find.get(questions[at]));
    const answers = unknown.length > 0 ? await answerAll(unknown.map((at) => items[at])) : [];
    unknown.forEach((at, index) => keep.run(questions[at], serialize(answers[index])));
    return questions.map((question) => deserialize(find.get(question)));
  }

  /** A method that takes a list is remembered item by item. */
  const remembered =
    (method, name) =>
    async (first, ...options) =>
      Array.isArray(first)
        ? recall(name, first, options, (items) => method(items, ...options))
        : (await recall(name, [first], options, async () => [await method(first, ...options)]))[0];
  const wrap = (model) => mapValues(model, (method, name) => (name === 'passed' ? method : remembered(method, name)));
  return { ...mapValues(models, wrap), close };
}
