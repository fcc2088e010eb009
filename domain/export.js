import keyBy from 'lodash/keyBy.js';
import mapValues from 'lodash/mapValues.js';
import { dayOf, toInstant } from './dates.js';
import { planStatus } from './plans/progress.js';
import { orderOf, RECORD_TYPES } from './records/index.js';

export const EXPORT_FORMAT = 'reading-timer';
export const EXPORT_VERSION = 1;

/** One `field: text` line for each text in these fields. */
const linesOf = (data, fields) =>
  fields.flatMap((field) => [data[field] ?? []].flat().map((text) => `${field}: ${text}`)).join('\n');

/** An AI result is a record of its own. The latest is also shown as text on the record that it was made from. */
export const SHOWN_ON_SOURCE = {
  mood: {
    name: 'aiReflection',
    type: 'reflection',
    fields: ['summary', 'feelings', 'worries', 'inHands', 'outOfHands', 'question', 'step'],
  },
  review: { name: 'aiSummary', type: 'reviewSummary', fields: ['done', 'open', 'tomorrow'] },
};

/** The JSON file of every record: a list for each type, and a line for each record, with its fields beside its `id`. */
export async function exportRecords({ user, records, now }, { each }) {
  const lists = new Map(Object.keys(RECORD_TYPES).map((type) => [type, []]));
  await each(records, (record) => (lists.get(record.type) ?? lists.set(record.type, []).get(record.type)).push(record));
  await each([...lists], ([type, list]) => list.sort(orderOf(type)));
  const latest = mapValues(SHOWN_ON_SOURCE, ({ type }) => keyBy(lists.get(type), 'data.sourceId'));

  function rowOf(record) {
    const { type, id, updatedAt, data } = record;
    const row = { ...data, id, userId: user.id, updatedAt };
    if (type === 'plan') row.status = planStatus(record, dayOf(now));
    if (!Object.hasOwn(SHOWN_ON_SOURCE, type)) return row;
    const [{ name, fields }, result] = [SHOWN_ON_SOURCE[type], latest[type][id]];
    return { ...row, [name]: result ? linesOf(result.data, fields) : (row[name] ?? null) };
  }

  const lines = new Map([...lists.keys()].map((type) => [type, []]));
  await each(
    [].concat(...lists.values()),
    (record) => lines.get(record.type).push(JSON.stringify(rowOf(record))),
    'writing',
  );
  const head = JSON.stringify({ format: EXPORT_FORMAT, version: EXPORT_VERSION, exportedAt: toInstant(now), user });
  const body = [...lines].map(([type, rows]) => `${JSON.stringify(type)}:[\n${rows.join(',\n')}]`).join(',\n');
  return {
    name: `reading-timer-${dayOf(now)}.json`,
    mimeType: 'application/json',
    text: `${head.slice(0, -1)},"records":{\n${body}}}\n`,
  };
}
