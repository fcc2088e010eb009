import { join } from 'node:path';
import { expose } from 'comlink';
import mapValues from 'lodash/mapValues.js';
import pLimit from 'p-limit';
import workerpool from 'workerpool';
import { asTyped } from '#domain/essay/pasted.js';

// Harper and the word lists take over 500 MB, so they live in a worker that starts with the first essay.
const IDLE_MS = 30 * 60_000;
/** For the worker's own work. The time that it spends loading, or waiting for a model, does not count. */
const STUCK_MS = 15_000;

const pool = workerpool.pool(join(import.meta.dirname, 'worker.js'), {
  workerType: 'thread',
  maxWorkers: 1,
  workerThreadOpts: { execArgv: [] },
});
const inTurn = pLimit(1);
let idle;

const endWorker = () => pool.terminate(true);

/** Fails the job in hand. Those that wait start another worker, which is ended after them. */
export async function stopWorker() {
  await endWorker();
  await inTurn(endWorker);
}

/** One job at a time, so that a crash or a hang fails only that one. The worker calls the models through a port. */
async function runJob(job, given, { models: { meaning, fluency } = {}, signal } = {}) {
  signal?.throwIfAborted();
  clearTimeout(idle);
  const { port1, port2 } = new MessageChannel();
  const port = meaning && fluency ? port2 : undefined;
  const running = pool.exec('run', [job, given, port], { transfer: port ? [port] : [], on: () => waited() });
  let [waitingFor, modelError] = [1, undefined];
  const watch = setInterval(() => waitingFor === 0 && running.cancel(), STUCK_MS);
  function waited() {
    waitingFor -= 1;
    watch.refresh();
  }
  const watched = (method) => async (texts, options) => {
    waitingFor += 1;
    try {
      return await method(texts, { ...options, signal });
    } catch (error) {
      throw (modelError = error);
    } finally {
      waited();
    }
  };
  if (port) expose(mapValues({ ...meaning, ...fluency }, watched), port1);
  try {
    return await running;
  } catch (error) {
    // WebAssembly that has trapped cannot be trusted again.
    if (error.message.startsWith('RuntimeError')) await endWorker();
    throw modelError ?? error;
  } finally {
    clearInterval(watch);
    port1.close();
    idle = setTimeout(endWorker, IDLE_MS).unref();
  }
}

const ask = (...question) => inTurn(runJob, ...question);

/** Counted by letter, a few Japanese words in an English essay weigh little, and a Japanese essay is settled at once. */
function isMostlyLatin(text) {
  const count = (pattern) => text.match(pattern)?.length ?? 0;
  return count(/[A-Za-z]/g) > 0.75 * count(/\p{L}/gu);
}

export async function isEnglishEssay(essay) {
  const { text } = asTyped(essay);
  return isMostlyLatin(text) && ask('isEnglish', [text]);
}

/** The built-in engine's grade: see grade.js. If a model fails, the language is still graded. */
export async function gradeBuiltIn({ essay, prompt, wordRange }, { language, models, signal }) {
  const grade = (using) => ask('grade', [{ essay, prompt, wordRange }, language], { models: using, signal });
  return grade(models).catch((error) => (error.code === 'model_failed' ? grade() : Promise.reject(error)));
}

/** See closeReading/keep.js. */
export const keptOfRewrite = (sentence, rewritten, context) =>
  ask('closeReading', [sentence, rewritten, context.language], context);
