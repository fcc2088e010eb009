import groupBy from 'lodash/groupBy.js';
import keyBy from 'lodash/keyBy.js';
import mapValues from 'lodash/mapValues.js';
import sortBy from 'lodash/sortBy.js';
import { dayOf, toInstant } from './dates.js';
import { planStatus } from './plans/progress.js';
import { RECORD_TYPES } from './records/index.js';

const EXPORT_VERSION = 1;

/** One `field: text` line for each text in these fields. */
const linesOf = (data, fields) =>
  fields.flatMap((field) => [data[field] ?? []].flat().map((text) => `${field}: ${text}`)).join('\n');

/** An AI result is a record of its own. The latest is also shown as text on the record that it was made from. */
const SHOWN_ON_SOURCE = {
  mood: {
    name: 'aiReflection',
    type: 'reflection',
    fields: ['summary', 'feelings', 'worries', 'inHands', 'outOfHands', 'question', 'step'],
  },
  review: { name: 'aiSummary', type: 'reviewSummary', fields: ['done', 'open', 'tomorrow'] },
};

/** Every record, in a list for each type, with its fields beside its `id`, `userId` and `updatedAt`. */
export function buildExport({ user, records, now }) {
  const byType = { ...mapValues(RECORD_TYPES, () => []), ...groupBy(records, 'type') };
  const lists = mapValues(byType, (list, type) => {
    const rows = list.map(({ id, updatedAt, data }) => ({ ...data, id, userId: user.id, updatedAt }));
    return sortBy(rows, [RECORD_TYPES[type]?.orderBy ?? 'id', 'id']);
  });

  for (const [sourceType, { name, type, fields }] of Object.entries(SHOWN_ON_SOURCE)) {
    const latest = keyBy(lists[type], 'sourceId');
    for (const row of lists[sourceType])
      row[name] = latest[row.id] ? linesOf(latest[row.id], fields) : (row[name] ?? null);
  }
  for (const row of lists.plan) row.status = planStatus({ data: row }, dayOf(now));
  return { format: 'reading-timer', version: EXPORT_VERSION, exportedAt: toInstant(now), user, records: lists };
}
