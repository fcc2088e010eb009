import PQueue from 'p-queue';
import { busy } from './errors.js';

const MOST_WAITING = 500;

/**
 * Runs engine calls a few at a time, and refuses at once when too many wait. Nothing in here holds a transaction or a
 * connection, so sync goes on however long the line is. A user with fewer calls `ahead` goes first.
 */
export function createQueue({ concurrency, mostWaiting = MOST_WAITING }) {
  const queue = new PQueue({ concurrency });
  return async (work, { signal, ahead }) => {
    if (queue.size >= mostWaiting) throw busy();
    return queue.add(work, { signal, priority: -ahead });
  };
}
