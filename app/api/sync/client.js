import { firstBatch, sendingOrder } from '#domain/sync/batches.js';
import { LIMITS } from '#domain/sync/limits.js';
import { answeredRow, changeOf, isUnchanged, isWaiting, pulledRow, resentRow, stampedRow } from '#domain/sync/rows.js';
import omit from 'lodash/omit.js';
import { StorageError } from '../../stores/records/table.js';
import { pipeline } from './pipeline.js';

// A reading of the server's clock is older than this only if the app slept, or the device's clock was set meanwhile.
const CLOCK_TRUSTED_MS = 35_000;

function ignoreFullStorage(error) {
  if (!(error instanceof StorageError)) throw error;
}

/**
 * Brings a table of records and the server into agreement. It is given its `requests` and clock, so that Node can run
 * it. Every step is one commit, so it can be cut off anywhere, and several tabs can run it at once.
 */
export function createSyncClient({ table, requests, now }) {
  const { rows, waiting } = table;
  const everyRowResent = () => [...rows.values()].filter((row) => !row.unsent).map(resentRow);
  const queueOf = (ids) => sendingOrder(ids, (id) => rows.get(id)?.record);

  /** Stores a reply's cursor and rows. It is dropped if another tab has moved on since the request was made. */
  const storeReply = ({ since, reply }, rowsOf, progress) =>
    table.commit(() => {
      const state = table.state();
      if (state.cursor !== since) return undefined;
      return {
        rows: [...(reply.reset ? everyRowResent() : []), ...rowsOf()],
        state: { ...state, cursor: reply.cursor, ...progress },
      };
    });

  /** With part of the store lost, neither the cursor nor what the server has acknowledged can be trusted. */
  const startOver = () =>
    table.commit(
      () => table.state().damaged && { rows: everyRowResent(), state: omit(table.state(), 'damaged', 'cursor') },
    );

  async function fetchPage(since) {
    const askedAt = now();
    const reply = await requests.pull(since);
    return { since, reply, askedAt, ahead: Date.parse(reply.serverTime) - now() };
  }

  function storePage(page) {
    const { changes, cursor, reset, more, progress } = page.reply;
    // An unsent edit stays, and the server merges it when it arrives. After a reset every row counts as unsent.
    const isTaken = ({ record }) => {
      const row = rows.get(record.id);
      return !row || !(reset || row.unsent) || isUnchanged(row, record);
    };
    const taken = () => changes.map(pulledRow).filter(isTaken);
    return cursor === page.since || storeReply(page, taken, { progress: more ? (progress ?? 0) : undefined });
  }

  /** Gives the last page, which is also a reading of the server's clock. */
  const pull = () =>
    pipeline(fetchPage(table.state().cursor), ({ reply }) => reply.more && fetchPage(reply.cursor), storePage);

  const stampEdits = (queue, { askedAt, ahead }) =>
    table.commit(() => {
      const fresh = queue.map((id) => rows.get(id)).filter((row) => row.unsent?.fresh);
      const age = now() - askedAt;
      if (!fresh.length || age < 0 || age > CLOCK_TRUSTED_MS) return undefined;
      const clock = { ahead, serverTime: now() + ahead };
      return { rows: fresh.map((row) => stampedRow(row, clock)), worthHolding: true };
    });

  /** Sends nothing at the queue's end, or when an edit or another tab has put its order or stamps out of date. */
  function sendBatch(queue, start, since) {
    const next = queue.slice(start, start + LIMITS.pushRecords).map((id) => rows.get(id));
    if (!next.length || next.some((row) => !isWaiting(row) || row.unsent.fresh)) return undefined;
    const { device } = table.state();
    const changes = firstBatch(next.map((row) => changeOf(row, device)));
    const sent = next.slice(0, changes.length);
    return requests.push(changes, since).then((reply) => ({ since, reply, sent, end: start + sent.length }));
  }

  function storeAnswers(batch) {
    const reasons = new Map(batch.reply.rejected.map(({ id, reason }) => [id, reason]));
    const unedited = () =>
      batch.sent.map(({ record }) => record).filter((record) => isUnchanged(rows.get(record.id), record));
    return storeReply(batch, () => unedited().map(({ id }) => answeredRow(rows.get(id), reasons.get(id))));
  }

  const push = (queue) =>
    pipeline(
      sendBatch(queue, 0, table.state().cursor),
      ({ reply, end }) => !reply.reset && sendBatch(queue, end, reply.cursor),
      storeAnswers,
    );

  async function pullAndPush() {
    await table.ready();
    for (;;) {
      if (table.state().damaged) await startOver();
      const lastPage = await pull();
      if (!lastPage) continue;
      if (!waiting.size) return;
      const queue = queueOf(waiting);
      await stampEdits(queue, lastPage);
      const lastBatch = await push(queue);
      if (lastBatch && !lastBatch.reply.more && !waiting.size) return;
    }
  }

  // Rows that the server has, though this device had no room to note that. They go again once it has.
  const uploaded = new WeakSet();

  /** A device that can store nothing more still gets its edits to the server. */
  async function uploadOnly() {
    const queue = queueOf([...waiting].filter((id) => !uploaded.has(rows.get(id))));
    if (!queue.length) return;
    await stampEdits(queue, await fetchPage(table.state().cursor)).catch(ignoreFullStorage);
    for (let start = 0; start < queue.length;) {
      const batch = await sendBatch(queue, start, table.state().cursor);
      if (!batch) return;
      batch.sent.forEach((row) => uploaded.add(row));
      await storeAnswers(batch).catch(ignoreFullStorage);
      start = batch.end;
    }
  }

  /** Resolves when nothing is left to send or to pull. Rejects at the first request or write that fails. */
  return () =>
    pullAndPush().catch(async (error) => {
      if (error instanceof StorageError) await uploadOnly();
      throw error;
    });
}
