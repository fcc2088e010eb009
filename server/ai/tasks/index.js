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
 * - `isFree(result)`, optional: true for a result that is stored and not charged.
 * - `isPartial(result)`, optional: true for one that lacks what the small models add. Once they are ready, an equal
 *   request gets a new result for free.
 * - `present(result, input, context)`, optional: what is answered, on a replay too. It is never stored.
 * - `followUp`, optional: free work on the stored result by the large or the connected model (../followUps/), as
 *   `{field, skill, language, wanted(input, result), steps(input, result), step(item, input, context), merge(result,
 *   outputs, input, context)}`. The result's `field` is "pending", "done" or "none". A local model must have passed
 *   `skill` in `language`. Steps and their outputs are JSON, and one that failed gives null. The record must hold the
 *   input and the result as they are, since they are read back from it.
 * - `sample`: an input for `reading-timer check-model`.
 * - `close()`, optional: stops any worker when the server closes.
 *
 * `context` is `{language, engine, now, signal, models, readRecords}`: a language by Accept-Language; "model", "built-in" or
 * "stand-in"; the time in milliseconds; an AbortSignal that fires on a cancel or at the time limit; those of the
 * trained models `meaning`, `fluency` and `large` that are ready (../models/); and a reader of the user's records
 * (../recordsReader.js).
 *
 * `connected` also gets `context.ask({instructions, data, reply, maxTokens})`, which resolves to the model's valid reply.
 * `instructions` is our own text and never holds the user's; `data` is any JSON, and is given to the model as data;
 * `reply` is a JSON Schema (see ../replySchema.js), which is shown to the model and checked in full. Throw
 * `invalidReply()` (../errors.js) for a reply that fits the schema and is still of no use.
 */
const folders = readdirSync(import.meta.dirname, { withFileTypes: true }).filter((entry) => entry.isDirectory());

export const TASKS = await Promise.all(folders.map(async ({ name }) => (await import(`./${name}/index.js`)).default));
