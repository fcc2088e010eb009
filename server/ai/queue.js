import sortBy from 'lodash/sortBy.js';
import { busy } from './errors.js';
import { untilAborted } from './timeLimit.js';

const MOST_WAITING = 500;
const PLACE_KEPT_MS = 30_000;

/**
 * The line for the engine: `concurrency` calls run at once, and `concurrencyOfTask` of any one task. Tasks take turns,
 * so that a class's essays do not hold up a reflection, and within a task a user with fewer calls `ahead` goes first.
 * Nothing in here holds a transaction or a connection, so sync goes on however long the line is.
 */
export function createQueue({ concurrency, concurrencyOfTask = concurrency, mostWaiting = MOST_WAITING }) {
  // A ticket has `start` while its caller is waiting. Without one, it only keeps a place for a caller who will be back.
  const tickets = new Map();
  const running = [];
  const lastTurn = new Map();
  let counter = 0;

  const inOrder = () => sortBy([...tickets.values()], ({ task }) => lastTurn.get(task) ?? 0, 'ahead', 'number');
  const hasRoomFor = (task) =>
    running.length < concurrency && running.filter((other) => other === task).length < concurrencyOfTask;

  function startNext() {
    const next = inOrder().find(({ task, start }) => start && hasRoomFor(task));
    if (!next) return;
    tickets.delete(next.key);
    running.push(next.task);
    lastTurn.set(next.task, ++counter);
    next.start();
  }

  function ticketFor({ key, task, ahead, inputHash }) {
    for (const old of tickets.values()) if (!old.start && old.keptUntil < Date.now()) tickets.delete(old.key);
    if (!tickets.has(key)) {
      if (tickets.size >= mostWaiting) throw busy();
      tickets.set(key, { key, task, ahead, inputHash, number: ++counter });
    }
    return tickets.get(key);
  }

  const placeOf = (ticket) =>
    inOrder()
      .filter(({ task }) => task === ticket.task)
      .indexOf(ticket) + 1;

  function waitForTurn({ signal, waitMs, ...call }) {
    signal.throwIfAborted();
    const ticket = ticketFor(call);
    return new Promise((resolve, reject) => {
      function stopWaiting() {
        clearTimeout(timer);
        signal.removeEventListener('abort', leave);
        Object.assign(ticket, { start: undefined, keptUntil: Date.now() + PLACE_KEPT_MS });
      }
      function leave() {
        stopWaiting();
        tickets.delete(ticket.key);
        reject(signal.reason);
      }
      const timer = setTimeout(() => {
        stopWaiting();
        reject(busy(placeOf(ticket)));
      }, waitMs);
      signal.addEventListener('abort', leave);
      ticket.start = () => resolve(stopWaiting());
      startNext();
    });
  }

  return {
    /**
     * Runs `work` in its turn. A call that has not started after `waitMs` is refused as busy, with its place, which is
     * kept for the next call with the same `key`.
     */
    async run(work, call) {
      await waitForTurn(call);
      try {
        call.signal.throwIfAborted();
        return await untilAborted(work(), call.signal);
      } finally {
        running.splice(running.indexOf(call.task), 1);
        startNext();
      }
    },

    hasPlace: (key, inputHash) => tickets.has(key) && tickets.get(key).inputHash === inputHash,

    giveUpPlace: (key) => !tickets.get(key)?.start && tickets.delete(key),

    isIdle: () => running.length === 0,
  };
}
