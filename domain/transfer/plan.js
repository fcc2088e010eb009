import { freshColor } from '../subjects.js';
import { nameKey, textLength } from '../text.js';

// What every importer shares. An importer is `async (file, choices, account, pacer)`, and gives a plan without writing:
// - `changes`: what to save, in order; `counts`: how many of them are of each type;
// - `skipped`: a `{row, reason, name?}` for each row that adds nothing;
// - `deleted`: how many rows were deleted here earlier, which `choices.withDeleted` brings back;
// - `questions`: `{name, example, options}` for each way of reading that `choices[name]` must settle;
// - `isReady`: false while an answer is missing.
// The `account` is `{get, knows, list}` of the record store, `subjects`, `shelf`, `now`, `newId` and the `words` for
// what a file leaves unnamed.

// A file may name thousands of subjects, and comparing each with all the others would take minutes.
const COLOURS_COMPARED = 9;

export const emptyPlan = () => ({ changes: [], counts: {}, skipped: [], deleted: 0, questions: [], isReady: true });

export function addChange(plan, change) {
  plan.changes.push(change);
  plan.counts[change.type] = (plan.counts[change.type] ?? 0) + 1;
}

/** Why a record with this id is not to be added, if the account has or had one. */
export function reasonKnown(id, plan, { withDeleted }, { get, knows }) {
  if (!knows(id)) return undefined;
  if (get(id)) return 'known';
  plan.deleted += 1;
  return withDeleted ? undefined : 'deleted';
}

/** Takes each row of a table through `take`, which adds it to the plan or returns why not: `{reason, name?}`. */
export const takeRows = (rows, plan, take, { each }) =>
  each(
    rows,
    (source) => {
      const skip = source.overflows ? { reason: 'extraCells' } : take(source);
      if (skip?.reason) plan.skipped.push({ row: source.row, ...skip });
    },
    'checking',
  );

/** Gives a function from a subject's name to its id, which adds the subject to the plan if it is a new one. */
export function subjectFinder(plan, { subjects, newId }) {
  const created = new Map();
  const coloured = [...subjects.all];
  return (name) => {
    const known = subjects.named(name) ?? created.get(nameKey(name));
    if (known) return known.id;
    const data = { name, color: freshColor(coloured.slice(-COLOURS_COMPARED)), archived: false };
    const subject = { type: 'subject', id: newId(), data };
    coloured.push(data);
    created.set(nameKey(name), subject);
    addChange(plan, subject);
    return subject.id;
  };
}

export const shorten = (text, limit) =>
  textLength(text) <= limit
    ? text
    : `${[...text]
        .slice(0, limit - 1)
        .join('')
        .trimEnd()}…`;
