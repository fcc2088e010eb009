import { join } from 'node:path';
import PQueue from 'p-queue';
import workerpool from 'workerpool';
import { modelFailed } from '../errors.js';
import { untilAborted } from '../timeLimit.js';

const LOADING_MS = 5 * 60_000;
const STUCK_MS = { meaning: 60_000, nuance: 60_000, fluency: 60_000, large: LOADING_MS };

/** A model in a process of its own, which is started again after a crash or a hang. Only the call at fault fails. */
export function modelProcess(role, threads) {
  const pool = workerpool.pool(join(import.meta.dirname, 'worker.js'), {
    workerType: 'process',
    maxWorkers: 1,
    // Only so that a list of processes says which is which.
    forkArgs: [role],
    // With an arena for each thread, glibc keeps up to 200 MB that loading has freed.
    forkOpts: { serialization: 'advanced', execArgv: [], env: { MALLOC_ARENA_MAX: '1', ...process.env } },
  });
  const queue = new PQueue({ concurrency: 1 });
  let path;

  const load = () => pool.exec('load', [{ role, path, threads }]).timeout(LOADING_MS);

  return {
    async start(model, settings, onProgress) {
      path = await pool.exec('obtain', [model, settings], { on: onProgress });
      // Packing leaves a process larger than running needs.
      await pool.terminate();
      await load();
      return path;
    },

    /** When `signal` fires, the call rejects at once, and is dropped if it has not begun. */
    call(method, given, signal) {
      const answer = queue.add(async () => {
        signal?.throwIfAborted();
        try {
          // The pool learns that an idle process has died only when it is next asked for something.
          await load().catch(load);
          return await pool.exec('call', [method, ...given]).timeout(STUCK_MS[role]);
        } catch {
          // The error could quote a student's text.
          throw modelFailed();
        }
      });
      return signal ? untilAborted(answer, signal) : answer;
    },

    isBusy: () => queue.pending > 0,

    async close() {
      queue.pause();
      await pool.terminate(true);
    },
  };
}
