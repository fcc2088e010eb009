import chunk from 'lodash/chunk.js';
import { LIMITS, ROW_BYTES } from '#domain/sync/limits.js';
import { forgetResults } from '../ai/forget.js';
import { noteCommit } from './commits.js';
import { FIRST_HEAD } from './cursor.js';
import { accountFull, accountTooLarge } from './refusals.js';
import { recordsOf, rowFromVersion, VERSION_COLUMNS, versionFromRow } from './rows.js';

// Twelve parameters a row, and SQLite takes 32,766 in a statement.
const ROWS_PER_STATEMENT = 1000;
const BYTES_IN_MEMORY = 2 * 1024 * 1024;
const REPLACED = ['seq', 'updated_at', 'deleted', 'source_id', 'device', 'history', 'digest', 'bytes', 'data'];

const isLive = (version) => Boolean(version) && !version.deleted;
const sizeOf = (version) => (version ? version.bytes + ROW_BYTES : 0);

const lockHead = (trx, userId) =>
  trx
    .insertInto('sync_heads')
    .values({ user_id: userId, ...FIRST_HEAD })
    .onConflict((conflict) => conflict.column('user_id').doUpdateSet({ user_id: userId }))
    .returning(['seq', 'mark', 'live', 'bytes'])
    .executeTakeFirstOrThrow();

/** Splits items, in order, so that the stored data of one group fits in memory. */
function groupsBySize(items, sizes) {
  const groups = [];
  let bytes = Infinity;
  for (const item of items) {
    if (bytes > BYTES_IN_MEMORY) {
      groups.push([]);
      bytes = 0;
    }
    groups.at(-1).push(item);
    bytes += sizes.get(item.id) ?? 0;
  }
  return groups;
}

/** Locks a user's records until the transaction ends, and gives the only way to change them. */
export async function openLedger(trx, userId) {
  const opened = await lockHead(trx, userId);
  const loaded = new Map();
  const staged = new Map();
  const touchedSources = new Set();
  let { seq, live, bytes } = opened;

  const select = (columns, ids) => recordsOf(trx, userId).select(columns).where('id', 'in', ids).execute();

  async function flush() {
    for (const some of chunk([...staged.values()], ROWS_PER_STATEMENT)) {
      await trx
        .insertInto('records')
        .values(some.map((version) => rowFromVersion(version, userId, ++seq)))
        .onConflict((conflict) =>
          conflict
            .columns(['user_id', 'id'])
            .doUpdateSet((row) => Object.fromEntries(REPLACED.map((name) => [name, row.ref(`excluded.${name}`)]))),
        )
        .execute();
      await forgetResults(trx, userId, some);
    }
    staged.clear();
    loaded.clear();
  }

  async function visitGroups(items, visit) {
    const sizeRows = await select(
      ['id', 'bytes'],
      items.map(({ id }) => id),
    );
    const sizes = new Map(sizeRows.map((row) => [row.id, row.bytes]));
    for (const group of groupsBySize(items, sizes)) {
      const ids = group.map(({ id }) => id).filter((id) => sizes.has(id));
      for (const row of ids.length ? await select(VERSION_COLUMNS, ids) : []) loaded.set(row.id, versionFromRow(row));
      for (const item of group) await visit(item, loaded.get(item.id));
      for (const version of staged.values()) sizes.set(version.id, version.bytes);
      await flush();
    }
  }

  return {
    /** The head before this transaction. */
    opened,

    /** The ids that were deleted, or named as a source, in this transaction. */
    touchedSources,

    /** Calls `visit(item, stored)` for each `{id}` in turn, with the version that is stored for it, if any. */
    async forEach(items, visit) {
      for (const some of chunk(items, ROWS_PER_STATEMENT)) await visitGroups(some, visit);
    },

    has: async (id) => staged.has(id) || (await select(['id'], [id])).length > 0,

    /** Why the account cannot take `version` and the `added` records beside it. A live record can always be deleted. */
    refusalOf(version, added = []) {
      const stored = loaded.get(version.id);
      if (version.deleted && isLive(stored)) return undefined;
      if (isLive(version) && !isLive(stored) && live >= LIMITS.liveRecords) return accountFull();
      const growth = [version, ...added].reduce((sum, each) => sum + sizeOf(each), -sizeOf(stored));
      return growth > 0 && bytes + growth > LIMITS.accountBytes ? accountTooLarge() : undefined;
    },

    /** Call it inside `visit`, for the record visited or for one that is not stored yet. */
    put(version) {
      const stored = loaded.get(version.id);
      live += Number(isLive(version)) - Number(isLive(stored));
      bytes += sizeOf(version) - sizeOf(stored);
      loaded.set(version.id, version);
      staged.delete(version.id);
      staged.set(version.id, version);
      const source = version.deleted ? version.id : version.data.sourceId;
      if (source) touchedSources.add(source);
    },

    /** Gives the new head. */
    async commit() {
      if (seq === opened.seq) return opened;
      const head = { seq, mark: await noteCommit(trx, userId, opened, seq) };
      await trx
        .updateTable('sync_heads')
        .set({ ...head, live, bytes })
        .where('user_id', '=', userId)
        .execute();
      return head;
    },
  };
}
