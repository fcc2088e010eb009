import { firstBatch, sendingOrder } from '#domain/sync/batches.js';
import { LIMITS } from '#domain/sync/limits.js';
import { answeredRow, changeOf, holds, resentRow, stampedRow, takesPulled } from '#domain/sync/rows.js';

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
  const settle = (since, reply, rowsOf) =>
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

  /** Pulls every page. Gives a reading of the server's clock. */
  async function pull() {
    for (;;) {
      const since = table.state().cursor;
      const askedAt = now();
      const reply = await requests.pull(since);
      const ahead = Date.parse(reply.serverTime) - now();
      // After a reset every row counts as unsent, so the server's older version cannot replace it.
      const isTaken = (record) => {
        const row = rows.get(record.id);
        return reply.reset && row ? holds(row, record) : takesPulled(row, record);
      };
      const pulled = () => reply.changes.filter(isTaken).map((record) => ({ record }));
      const settled = reply.cursor === since || (await settle(since, reply, pulled));
      if (settled && !reply.more) return { askedAt, ahead };
    }
  }

  const stampEdits = (queue, { askedAt, ahead }) =>
    table.commit(() => {
      const fresh = queue.map((id) => rows.get(id)).filter((row) => row.unsent?.fresh);
      const age = now() - askedAt;
      if (!fresh.length || age < 0 || age > CLOCK_TRUSTED_MS) return undefined;
      const clock = { ahead, serverTime: now() + ahead };
      return { rows: fresh.map((row) => stampedRow(row, clock)), state: { device: newId(), ...table.state() } };
    });

  function answered(sent, rejected) {
    const reasons = new Map(rejected.map(({ id, reason }) => [id, reason]));
    return sent
      .filter((record) => holds(rows.get(record.id), record))
      .map(({ id }) => answeredRow(rows.get(id), reasons.get(id)));
  }

  /** Sends the queue. Gives false when it stopped short, or the server has more to pull. */
  async function push(queue) {
    let more = false;
    for (let start = 0; start < queue.length;) {
      const next = queue.slice(start, start + LIMITS.pushRecords).map((id) => rows.get(id));
      // An edit or another tab has changed the queue, so its order and stamps must be worked out again.
      if (next.some(({ unsent, record }) => !unsent || unsent.fresh || record.rejected)) return false;
      const { cursor: since, device } = table.state();
      const changes = firstBatch(next.map((row) => changeOf(row, device)));
      const sent = next.slice(0, changes.length).map((row) => row.record);
      const reply = await requests.push(changes, since);
      if (!(await settle(since, reply, () => answered(sent, reply.rejected))) || reply.reset) return false;
      start += changes.length;
      more = reply.more;
    }
    return !more;
  }

  /** Resolves when nothing is left to send or to pull. Rejects at the first request or write that fails. */
  return async function sync() {
    for (let done = false; !done;) {
      if (table.state().damaged) await recover();
      const clock = await pull();
      if (!waiting.size) return;
      const queue = sendingOrder(waiting, (id) => rows.get(id)?.record);
      await stampEdits(queue, clock);
      done = (await push(queue)) && !waiting.size;
    }
  };
}
