import { toInstant } from '#domain/dates.js';
import { validateRecord } from '#domain/records/validate.js';
import { editedRow, resentRow, tombstoneOf } from '#domain/sync/rows.js';
import castArray from 'lodash/castArray.js';
import groupBy from 'lodash/groupBy.js';
import { ValidationError } from 'yup';
import { openTable } from './table.js';

/** A private copy of `data`, exactly as a restart or another device will read it. */
const asStored = (data) => JSON.parse(JSON.stringify(data));

/** Opens one account's records. It is given its storage, clock and ids, so that Node can run it. */
export async function openRecordStore({ storage, now, newId }) {
  const table = await openTable(storage);

  function get(id) {
    const record = table.rows.get(id)?.record;
    return record?.deleted ? undefined : record;
  }

  const all = () => Array.from(table.rows.values(), (row) => row.record).filter((record) => !record.deleted);

  function withDerived(ids) {
    const bySource = groupBy(
      all().filter((record) => record.data.sourceId),
      'data.sourceId',
    );
    const found = new Set(ids.map(get).filter(Boolean));
    for (const record of found) bySource[record.id]?.forEach((derived) => found.add(derived));
    return [...found];
  }

  async function save(input) {
    const edits = castArray(input).map((edit) => ({ ...edit, id: edit.id ?? newId() }));
    const changed = new Map();
    await table.commit(() => {
      const updatedAt = toInstant(now());
      for (const { type, id, data, opened } of edits) {
        const previous = changed.get(id) ?? table.rows.get(id);
        if (previous && previous.record.type !== type) {
          throw new ValidationError('id belongs to a record of another type', id, 'id', 'record');
        }
        const record = { type, id, updatedAt, data: asStored({ ...previous?.record.data, ...data }) };
        validateRecord(record);
        changed.set(id, editedRow(previous, record, opened));
      }
      return { rows: [...changed.values()] };
    });
    const saved = edits.map(({ id }) => changed.get(id).record);
    return Array.isArray(input) ? saved : saved[0];
  }

  async function remove(ids) {
    let removed;
    const rewrite = (records) => ({ rows: records.map((record) => editedRow(table.rows.get(record.id), record)) });
    await table.commit(() => {
      const updatedAt = toInstant(now());
      removed = withDerived(castArray(ids));
      return rewrite(removed.map((record) => tombstoneOf(record, updatedAt)));
    });
    return async function undo() {
      await table.commit(() => {
        const updatedAt = toInstant(now());
        const stillDeleted = removed.filter(({ id }) => !get(id));
        return rewrite(stillDeleted.map(({ type, id, data }) => ({ type, id, updatedAt, data })));
      });
    };
  }

  /** These come with no cursor, so only sending them back shows that a restore has not lost them. */
  async function receive(records) {
    const isNews = ({ id, updatedAt }) => {
      const row = table.rows.get(id);
      return !row || (!row.unsent && Date.parse(row.record.updatedAt) < Date.parse(updatedAt));
    };
    const isOrphan = ({ data }) => table.rows.get(data.sourceId)?.record.deleted;
    await table.commit(() => ({
      rows: records.filter((record) => isNews(record) && !isOrphan(record)).map(resentRow),
    }));
  }

  return { table, get, knows: (id) => table.rows.has(id), list: table.list, all, save, remove, receive };
}
