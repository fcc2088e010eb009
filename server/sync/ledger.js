import { randomBytes } from 'node:crypto';
import chunk from 'lodash/chunk.js';
import { LIMITS } from '#domain/sync/limits.js';
import { tombstoneOf } from '#domain/sync/rows.js';
import { justAfter } from '#domain/sync/stamps.js';
import { forgetResults } from '../ai/forget.js';
import { FIRST_HEAD } from './cursor.js';
import { findOrphans } from './orphans.js';
import { readRecord, recordsOf, rowFromVersion, toVersion, VERSION_COLUMNS, versionFromRow } from './rows.js';

// Twelve parameters a row, and SQLite takes 32,766 in a statement.
const ROWS_PER_STATEMENT = 1000;
const REPLACED = ['seq', 'updated_at', 'deleted', 'source_id', 'device', 'base', 'digest', 'bytes', 'data'];

const isLive = (version) => Boolean(version) && !version.deleted;

const lockHead = (trx, userId) =>
  trx
    .insertInto('sync_heads')
    .values({ user_id: userId, ...FIRST_HEAD })
    .onConflict((conflict) => conflict.column('user_id').doUpdateSet({ user_id: userId }))
    .returning(['seq', 'mark', 'live'])
    .executeTakeFirstOrThrow();

/** Locks a user's records until the transaction ends, and gives the only way to change them. */
export async function openLedger(trx, userId) {
  const opened = await lockHead(trx, userId);
  const versions = new Map();
  const staged = new Map();
  let { seq, live } = opened;

  async function store(changed) {
    for (const some of chunk(changed, ROWS_PER_STATEMENT)) {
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
  }

  async function advanceHead() {
    if (seq === opened.seq) return opened;
    const head = { seq, mark: randomBytes(9).toString('base64url') };
    await trx
      .updateTable('sync_heads')
      .set({ ...head, live })
      .where('user_id', '=', userId)
      .execute();
    await trx
      .insertInto('sync_commits')
      .values({ user_id: userId, ...head })
      .execute();
    return head;
  }

  return {
    /** The head before this transaction. */
    opened,

    /** Makes `get` know these ids. It leaves their data in the database, as that could be 256 KB each. */
    async load(ids) {
      const unknown = ids.filter((id) => !versions.has(id));
      if (!unknown.length) return;
      const rows = await recordsOf(trx, userId).select(VERSION_COLUMNS).where('id', 'in', unknown).execute();
      for (const row of rows) versions.set(row.id, versionFromRow(row));
    },

    get: (id) => versions.get(id),

    withData: async (version) =>
      staged.get(version.id) ?? { ...version, ...(await readRecord(trx, userId, version.id)) },

    hasRoomFor: (version) => version.deleted || isLive(versions.get(version.id)) || live < LIMITS.liveRecords,

    put(version) {
      live += Number(isLive(version)) - Number(isLive(versions.get(version.id)));
      versions.set(version.id, version);
      staged.set(version.id, version);
    },

    /** Makes devices pull a stored record again. */
    async repeat(id) {
      await trx.updateTable('records').set({ seq: ++seq }).where('user_id', '=', userId).where('id', '=', id).execute();
    },

    /** Stores what was `put`, and deletes what was made from a deleted record. Gives the new head and those ids. */
    async commit() {
      const changed = [...staged.values()];
      await store(changed);
      const orphans = await findOrphans(trx, userId, changed);
      // Just late enough to beat the version that it replaces, so that the device's undo beats it in turn.
      await store(orphans.map((orphan) => toVersion(tombstoneOf(orphan, justAfter(orphan.updated_at)))));
      live -= orphans.length;
      return { head: await advanceHead(), orphanIds: orphans.map(({ id }) => id) };
    },
  };
}
