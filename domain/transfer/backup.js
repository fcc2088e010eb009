import attempt from 'lodash/attempt.js';
import isEqual from 'lodash/isEqual.js';
import isError from 'lodash/isError.js';
import isPlainObject from 'lodash/isPlainObject.js';
import { dayOf, toInstant } from '../dates.js';
import { EXPORT_FORMAT, EXPORT_VERSION, SHOWN_ON_SOURCE } from '../export.js';
import { planStatus } from '../plans/progress.js';
import { isInstant } from '../records/fields.js';
import { RECORD_TYPES } from '../records/index.js';
import { isValidRecord } from '../records/validate.js';
import { addChange, emptyPlan, reasonKnown } from './plan.js';

// An entry, its reflection, a step from that, and the step's kept text make the longest chain of sources.
const MAX_DEPTH = 4;

/** The text of our JSON export as `{lists, exportedAt}`, or `{problem}`. */
export function readBackup(text) {
  const file = attempt(JSON.parse, text);
  if (isError(file)) return { problem: 'damaged' };
  if (file?.format !== EXPORT_FORMAT) return { problem: 'otherJson' };
  if (file.version > EXPORT_VERSION) return { problem: 'newer' };
  if (!isPlainObject(file.records) || !Object.values(file.records).every(Array.isArray)) return { problem: 'damaged' };
  return { lists: file.records, exportedAt: isInstant(file.exportedAt) ? file.exportedAt : undefined };
}

/** A row of the export as the record that it was made from. `shown` has the ids of the sources of AI results. */
function recordOf(type, row, shown) {
  const { id, userId, updatedAt, ...data } = isPlainObject(row) ? row : {};
  const copy = SHOWN_ON_SOURCE[type]?.name;
  if (copy && (data[copy] === null || shown.has(id))) delete data[copy];
  // The server that was still reading this essay will never write to this account.
  if (data.closeReading === 'pending') data.closeReading = 'none';
  return { type, id, updatedAt, data };
}

/** Whether the stored record has all that the file's has. A plan is exported as done once its last day has passed. */
function hasAll(stored, { type, data }, today) {
  const here =
    type === 'plan' && data.status === 'done' ? { ...stored.data, status: planStatus(stored, today) } : stored.data;
  return Object.keys(data).every((field) => field === 'closeReading' || isEqual(data[field], here[field]));
}

/** How many sources lie above a record. They are saved first, or sync would delete it with a source that was deleted. */
function depthOf(record, byId) {
  let depth = 0;
  for (let above = record; depth < MAX_DEPTH && (above = byId.get(above.data.sourceId));) depth += 1;
  return depth;
}

/**
 * Our JSON export. Records keep their ids. Of two versions of one record the later is kept, unless `choices.withOlder`
 * asks for the file's. The plan also counts the records that are `older` in the file, and those that it `replaces`.
 */
export async function planBackup({ lists }, choices, account, { each }) {
  const plan = { ...emptyPlan(), older: 0, replaces: 0 };
  const skip = ({ type }, reason) => void plan.skipped.push({ type, reason });
  const shown = new Set(
    Object.values(SHOWN_ON_SOURCE).flatMap(({ type }) => (lists[type] ?? []).map((row) => row?.sourceId)),
  );
  const [byId, staysDeleted, today] = [new Map(), new Set(), dayOf(account.now)];

  function read([type, row]) {
    if (!Object.hasOwn(RECORD_TYPES, type)) return skip({ type }, 'unknownType');
    const record = recordOf(type, row, shown);
    const isOtherType = (account.get(record.id)?.type ?? type) !== type;
    if (isOtherType || !isValidRecord({ ...record, updatedAt: toInstant(account.now) })) return skip(record, 'invalid');
    return byId.has(record.id) ? skip(record, 'repeated') : byId.set(record.id, record);
  }

  function take(record) {
    const { updatedAt, ...change } = record;
    const stored = account.get(record.id);
    if (!stored) {
      const reason = reasonKnown(record.id, plan, { withDeleted: choices.withDeleted ?? true }, account);
      if (!reason && !staysDeleted.has(record.data.sourceId)) return addChange(plan, change);
      staysDeleted.add(record.id);
      return skip(record, 'deleted');
    }
    if (hasAll(stored, record, today)) return skip(record, 'known');
    const isOlder = !(Date.parse(updatedAt) > Date.parse(stored.updatedAt));
    if (isOlder) plan.older += 1;
    if (isOlder && !choices.withOlder) return skip(record, 'changedHere');
    plan.replaces += 1;
    // Saved as by someone who had not seen the stored record, so that text which it replaces is kept and offered back.
    return addChange(plan, { ...change, opened: null });
  }

  await each(
    Object.entries(lists).flatMap(([type, rows]) => rows.map((row) => [type, row])),
    read,
    'reading',
  );
  const levels = Array.from({ length: MAX_DEPTH + 1 }, () => []);
  await each([...byId.values()], (record) => levels[depthOf(record, byId)].push(record));
  await each([].concat(...levels), take, 'checking');
  return plan;
}
