import { Worker } from 'node:worker_threads';

// Harper and the word lists take over 500 MB, so they live in a worker that starts with the first essay.
const IDLE_MS = 30 * 60_000;
const STUCK_MS = 60_000;

let running;
let lastId = 0;

function start() {
  const worker = new Worker(new URL('worker.js', import.meta.url), { execArgv: [] });
  const waiting = new Map();
  let timer;

  /** The worker keeps the process alive only while it has work, and is ended when long idle or stuck. */
  function watch() {
    clearTimeout(timer);
    timer = setTimeout(stop, waiting.size > 0 ? STUCK_MS : IDLE_MS).unref();
    if (waiting.size > 0) worker.ref();
    else worker.unref();
  }

  function stop(cause) {
    clearTimeout(timer);
    if (running?.stop === stop) running = undefined;
    for (const { reject } of waiting.values()) reject(new Error('The essay worker stopped.', { cause }));
    waiting.clear();
    return worker.terminate();
  }

  worker.on('error', stop).on('exit', stop);
  worker.on('message', ({ id, result, failure }) => {
    const asker = waiting.get(id);
    waiting.delete(id);
    watch();
    if (!failure) return asker?.resolve(result);
    asker?.reject(new Error(failure));
    // WebAssembly that has trapped cannot be trusted again.
    if (failure.startsWith('RuntimeError')) stop();
  });

  const ask = (job, ...given) =>
    new Promise((resolve, reject) => {
      lastId += 1;
      waiting.set(lastId, { resolve, reject });
      worker.postMessage({ id: lastId, job, given });
      if (waiting.size === 1) watch();
    });
  return { ask, stop };
}

const ask = (...question) => (running ??= start()).ask(...question);

/** Counted by letter, a few Japanese words in an English essay weigh little, and a Japanese essay is settled at once. */
function isMostlyLatin(text) {
  const count = (pattern) => text.match(pattern)?.length ?? 0;
  return count(/[A-Za-z]/g) > 0.75 * count(/\p{L}/gu);
}

export const isEnglishEssay = async (essay) => isMostlyLatin(essay) && ask('isEnglish', essay);

/** The built-in engine's grade: see grade.js. */
export const gradeBuiltIn = ({ essay, prompt, wordRange }, language) =>
  ask('grade', { essay, prompt, wordRange }, language);

export const stopWorker = async () => running?.stop();
