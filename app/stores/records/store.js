import { toInstant } from '#domain/dates.js';
import { validateRecord } from '#domain/records/validate.js';
import { applyEdit, keptBefore } from '#domain/sync/edits.js';
import { editedRow, resentRow, tombstoneOf, undeletedRow } from '#domain/sync/rows.js';
import castArray from 'lodash/castArray.js';
import omit from 'lodash/omit.js';
import { ValidationError } from 'yup';
import { createTable } from './table.js';

/** A private copy of `data`, exactly as a restart or another device will read it. */
const asStored = (data) => JSON.parse(JSON.stringify(data));

/** Saving and deleting on an open table. */
export function createRecordStore(table, { now, newId }) {
  const { rows } = table;

  function get(id) {
    const record = rows.get(id)?.record;
    return record?.deleted ? undefined : record;
  }

  const all = () => Array.from(rows.values(), (row) => row.record).filter((record) => !record.deleted);

  function withDerived(ids) {
    const found = new Set(ids.filter(get));
    for (let size = 0; size < found.size;) {
      size = found.size;
      for (const { record } of rows.values()) if (found.has(record.data.sourceId)) found.add(record.id);
    }
    return [...found].map((id) => rows.get(id));
  }

  /** The row that keeps the text which `record` replaces, if the student had not seen it. */
  function keptRows(previous, record, opened) {
    const kept = keptBefore(previous, record, opened);
    return kept ? [editedRow(rows.get(kept.id), kept)] : [];
  }

  async function save(input) {
    const edits = castArray(input).map((edit) => ({ ...edit, id: edit.id ?? newId() }));
    const changed = new Map();
    await table.commit(() => {
      const updatedAt = toInstant(now());
      for (const edit of edits) {
        const { type, id, opened } = edit;
        const previous = changed.get(id) ?? rows.get(id);
        if (previous && previous.record.type !== type) {
          throw new ValidationError('id belongs to a record of another type', id, 'id', 'record');
        }
        const record = { type, id, updatedAt, data: asStored(applyEdit(previous?.record, edit)) };
        validateRecord(record);
        for (const row of [...keptRows(previous, record, opened), editedRow(previous, record)]) {
          changed.set(row.record.id, row);
        }
      }
      return { rows: [...changed.values()] };
    });
    const saved = edits.map(({ id }) => changed.get(id).record);
    return Array.isArray(input) ? saved : saved[0];
  }

  async function remove(ids, { opened } = {}) {
    let removed;
    await table.commit(() => {
      const updatedAt = toInstant(now());
      removed = withDerived(castArray(ids));
      const rowsOf = (row) => {
        const tombstone = tombstoneOf(row.record, updatedAt);
        return [...(opened?.id === tombstone.id ? keptRows(row, tombstone, opened) : []), editedRow(row, tombstone)];
      };
      return { rows: removed.flatMap(rowsOf) };
    });
    return async function undo() {
      await table.commit(() => {
        const stillDeleted = removed.filter(({ record }) => !get(record.id));
        return { rows: stillDeleted.map((row) => undeletedRow(row, rows.get(row.record.id), toInstant(now()))) };
      });
    };
  }

  /**
   * Stores records that came in an AI reply. They are marked unsent: the cursor does not cover them, so if the server
   * were restored from a backup, nothing else would tell this device to send them.
   */
  async function receive(records) {
    const isNews = ({ id, updatedAt }) => {
      const row = rows.get(id);
      return !row || (!row.unsent && Date.parse(row.record.updatedAt) < Date.parse(updatedAt));
    };
    const isOrphan = ({ data }) => rows.get(data.sourceId)?.record.deleted;
    await table.commit(() => ({
      rows: records.filter((record) => isNews(record) && !isOrphan(record)).map((record) => resentRow({ record })),
    }));
  }

  const rejectedRows = () => [...table.rejected].map((id) => rows.get(id));

  return {
    table,
    get,
    knows: (id) => rows.has(id),
    list: table.list,
    all,
    save,
    remove,
    receive,
    isDamaged: () => Boolean(table.state().damageUntold),
    dismissDamage: () => table.commit(() => ({ state: omit(table.state(), 'damageUntold') })),
    rejected: () => rejectedRows().map(({ record }) => record),
    resendRejected: () => table.commit(() => ({ rows: rejectedRows().map(resentRow) })),
  };
}

/** Opens one account's records, whole. It is given its storage, clock and ids, so that Node can run it. */
export async function openRecordStore({ storage, ...sources }) {
  const table = createTable(storage);
  await table.load();
  return createRecordStore(table, sources);
}
