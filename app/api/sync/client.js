import { firstBatch, sendingOrder } from '#domain/sync/batches.js';
import { LIMITS } from '#domain/sync/limits.js';
import { answeredRow, changeOf, holds, isWaiting, resentRow, stampedRow, takesPulled } from '#domain/sync/rows.js';
import { pipeline } from './pipeline.js';

// A reading of the server's clock is older than this only if the app slept, or the device's clock was set meanwhile.
const CLOCK_TRUSTED_MS = 35_000;

/**
 * Brings a table of records and the server into agreement. It is given its `requests`, clock and ids, so that Node
 * can run it. Every step is one commit, so it can be cut off anywhere, and several tabs can run it at once.
 */
export function createSyncClient({ table, requests, now, newId }) {
  const { rows, waiting } = table;
  const allAgain = () => [...rows.values()].filter((row) => !row.unsent).map((row) => resentRow(row.record));

  /** Stores what a reply taught. It is dropped if another tab has moved on since the request was made. */
  const settle = ({ since, reply }, rowsOf) =>
    table.commit(() => {
      const state = table.state();
      if (state.cursor !== since) return undefined;
      return { rows: [...(reply.reset ? allAgain() : []), ...rowsOf()], state: { ...state, cursor: reply.cursor } };
    });

  /** With part of the store lost, neither the cursor nor what the server has acknowledged can be trusted. */
  const recover = () =>
    table.commit(() => {
      const { damaged, device } = table.state();
      return damaged && { rows: allAgain(), state: { device } };
    });

  async function fetchPage(since) {
    const askedAt = now();
    const reply = await requests.pull(since);
    return { since, reply, askedAt, ahead: Date.parse(reply.serverTime) - now() };
  }

  function storePage(page) {
    const { changes, cursor, reset } = page.reply;
    // After a reset every row counts as unsent, so the server's older version cannot replace it.
    const isTaken = (record) => {
      const row = rows.get(record.id);
      return reset && row ? holds(row, record) : takesPulled(row, record);
    };
    return cursor === page.since || settle(page, () => changes.filter(isTaken).map((record) => ({ record })));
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
      return { rows: fresh.map((row) => stampedRow(row, clock)), state: { device: newId(), ...table.state() } };
    });

  /** Sends nothing at the queue's end, or when an edit or another tab has put its order or stamps out of date. */
  function sendBatch(queue, start, since) {
    const next = queue.slice(start, start + LIMITS.pushRecords).map((id) => rows.get(id));
    if (!next.length || next.some((row) => !isWaiting(row) || row.unsent.fresh)) return undefined;
    const { device } = table.state();
    const changes = firstBatch(next.map((row) => changeOf(row, device)));
    const sent = next.slice(0, changes.length).map((row) => row.record);
    return requests.push(changes, since).then((reply) => ({ since, reply, sent, end: start + sent.length }));
  }

  function storeAnswers(batch) {
    const reasons = new Map(batch.reply.rejected.map(({ id, reason }) => [id, reason]));
    const unedited = () => batch.sent.filter((record) => holds(rows.get(record.id), record));
    return settle(batch, () => unedited().map(({ id }) => answeredRow(rows.get(id), reasons.get(id))));
  }

  const push = (queue) =>
    pipeline(
      sendBatch(queue, 0, table.state().cursor),
      ({ reply, end }) => !reply.reset && sendBatch(queue, end, reply.cursor),
      storeAnswers,
    );

  /** Resolves when nothing is left to send or to pull. Rejects at the first request or write that fails. */
  return async function sync() {
    for (;;) {
      if (table.state().damaged) await recover();
      const lastPage = await pull();
      if (!lastPage) continue;
      if (!waiting.size) return;
      const queue = sendingOrder(waiting, (id) => rows.get(id)?.record);
      await stampEdits(queue, lastPage);
      const lastBatch = await push(queue);
      if (lastBatch && !lastBatch.reply.more && !waiting.size) return;
    }
  };
}
