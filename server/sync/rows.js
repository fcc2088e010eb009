import { hash } from 'node:crypto';

// A "version" is a record with its `device`, `base` and `digest`. One read for comparing has no `data`.

export const recordsOf = (db, userId) => db.selectFrom('records').where('user_id', '=', userId);

export const VERSION_COLUMNS = ['id', 'type', 'updated_at', 'deleted', 'device', 'base', 'digest'];

export const versionFromRow = ({ updated_at, deleted, ...rest }) => ({
  ...rest,
  updatedAt: updated_at,
  deleted: Boolean(deleted),
});

/** A tombstone keeps nothing of what it replaces. */
export function toVersion({ type, id, updatedAt, deleted, data, device, base }) {
  const content = deleted ? { deleted: true, data: {} } : { deleted: false, data, base };
  const json = JSON.stringify(content.data);
  return { type, id, updatedAt, device, ...content, json, digest: hash('sha256', json, 'base64url').slice(0, 22) };
}

export const rowFromVersion = (version, userId, seq) => ({
  user_id: userId,
  id: version.id,
  seq,
  type: version.type,
  updated_at: version.updatedAt,
  deleted: Number(version.deleted),
  source_id: version.data.sourceId ?? null,
  device: version.device ?? null,
  base: version.base ?? null,
  digest: version.digest,
  bytes: Buffer.byteLength(version.json),
  data: version.json,
});

export const RECORD_COLUMNS = ['type', 'id', 'updated_at', 'deleted', 'data'];

/** A row as the API's JSON, without parsing its data. The type, id and stamp were checked, and need no escapes. */
export const recordJson = (row) =>
  `{"type":"${row.type}","id":"${row.id}","updatedAt":"${row.updated_at}",${row.deleted ? '"deleted":true,' : ''}"data":${row.data}}`;

/** One record or tombstone, or undefined. */
export async function readRecord(db, userId, id) {
  const row = await recordsOf(db, userId).select(RECORD_COLUMNS).where('id', '=', id).executeTakeFirst();
  return row && JSON.parse(recordJson(row));
}
