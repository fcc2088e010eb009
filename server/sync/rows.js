import { hash } from 'node:crypto';

// On the server a version also has its data as `json`, the `digest` that breaks a tie, and its size in `bytes`.

export const recordsOf = (db, userId) => db.selectFrom('records').where('user_id', '=', userId);

/** A tombstone keeps no data of what it replaces. */
export function toVersion({ type, id, updatedAt, deleted: isDeleted, data: given, device, base, history }) {
  const deleted = Boolean(isDeleted);
  const data = deleted ? {} : given;
  const json = JSON.stringify(data);
  const historyJson = history ? JSON.stringify(history) : null;
  const digest = hash('sha256', json, 'base64url').slice(0, 22);
  const bytes = Buffer.byteLength(json) + (historyJson?.length ?? 0);
  return { type, id, updatedAt, deleted, data, device, base, history, json, historyJson, digest, bytes };
}

export const RECORD_COLUMNS = ['type', 'id', 'updated_at', 'deleted', 'data'];
export const VERSION_COLUMNS = [...RECORD_COLUMNS, 'device', 'history', 'digest', 'bytes'];

export const versionFromRow = ({ updated_at, deleted, data, history, ...rest }) => ({
  ...rest,
  updatedAt: updated_at,
  deleted: Boolean(deleted),
  data: JSON.parse(data),
  history: history ? JSON.parse(history) : undefined,
});

export const rowFromVersion = (version, userId, seq) => ({
  user_id: userId,
  id: version.id,
  seq,
  type: version.type,
  updated_at: version.updatedAt,
  deleted: Number(version.deleted),
  source_id: version.data.sourceId ?? null,
  device: version.device ?? null,
  history: version.historyJson,
  digest: version.digest,
  bytes: version.bytes,
  data: version.json,
});

/** A row as the API's JSON, without parsing its data. The type, id and stamp were checked, and need no escapes. */
export function recordJson({ type, id, updated_at, deleted, data, history }) {
  const optional = `${deleted ? '"deleted":true,' : ''}${history ? `"history":${history},` : ''}`;
  return `{"type":"${type}","id":"${id}","updatedAt":"${updated_at}",${optional}"data":${data}}`;
}

/** One record or tombstone, or undefined. */
export async function readRecord(db, userId, id) {
  const row = await recordsOf(db, userId).select(RECORD_COLUMNS).where('id', '=', id).executeTakeFirst();
  return row && JSON.parse(recordJson(row));
}
