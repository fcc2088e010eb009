import { readdirSync } from 'node:fs';

/**
 * A task is a folder here, whose index.js exports this by default; organize/ is a short one to read first. The
 * pipeline (../pipeline.js) owns request ids, credits, the queue, the time limit and the transaction.
 *
 * - `name`: the task is served at `POST /ai/<name>`.
 * - `input`: the yup object of the request's body, without `requestId`. Types are strict, unknown fields are dropped
 *   and defaults are filled in.
 * - `cost(input)`: its price in credits, from `#domain/quota.js`.
 * - `studentWords(input)`, optional: the texts for the crisis check (../crisis/), whose level is `context.concern`. For
 *   "unclear" the pipeline adds `concern: true` to the answer's result, and never to what is stored.
 * - `precheck(input, context)`, optional: runs before the balance is looked at. It may throw a `refusal` (../errors.js),
 *   or return a result, which is then answered for free and not stored. Undefined lets the request go on.
 * - `reuseKey(input, context)`, optional: any JSON. When the same engine has already answered this user for an equal
 *   key, that result and its record come back for free.
 * - `builtIn(input, context)`, `connected(input, context)`, `standIn(input, context)`: the result from each engine. They
 *   may be async, and may throw a `refusal`. A failure of any kind costs nothing. The pipeline adds `engine` to the result.
 *   One with `crisis: true` is free and is not stored.
 * - `record(input, result, context)`: the `{type, data}` to store. The pipeline adds the id and `data.createdAt`.
 * - `sample`: an input for `reading-timer check-model`.
 * - `close()`, optional: stops any worker when the server closes.
 *
 * `context` is `{language, engine, now, signal, readRecords}`: a language by Accept-Language; "model", "built-in" or
 * "stand-in"; the time in milliseconds; an AbortSignal that fires on a cancel or at the time limit; and
 * `await readRecords(type)`, the user's live records of one type.
 *
 * `connected` also gets `context.ask({instructions, data, reply, maxTokens})`, which resolves to the model's valid reply.
 * `instructions` is our own text and never holds the user's; `data` is any JSON, and is given to the model as data;
 * `reply` is a JSON Schema (see ../replySchema.js), which is shown to the model and checked in full. Throw
 * `invalidReply()` (../errors.js) for a reply that fits the schema and is still of no use.
 */
const folders = readdirSync(import.meta.dirname, { withFileTypes: true }).filter((entry) => entry.isDirectory());

export const TASKS = await Promise.all(folders.map(async ({ name }) => (await import(`./${name}/index.js`)).default));
