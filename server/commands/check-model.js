import { LANGUAGES } from '#domain/languages.js';
import { modelEngine } from '../ai/engines/connected.js';
import { readInput } from '../ai/request.js';
import { TASKS } from '../ai/tasks/index.js';
import { TIME_LIMIT_MS, withTimeLimit } from '../ai/timeLimit.js';
import { ApiError } from '../errors.js';

export const usage = 'check-model [--show]';
export const summary = 'Try the model at MODEL_URL on every task; --show prints its answers';

async function attempt(engine, task, language) {
  const start = performance.now();
  const outcome = await withTimeLimit(async ({ signal }) => {
    const context = { language, engine: engine.name, now: Date.now(), signal, readRecords: async () => [] };
    return { result: await engine.run(task, readInput(task, task.sample), context) };
  }).catch((error) => {
    if (!(error instanceof ApiError)) throw error;
    return { problem: error.code === 'timeout' ? `No answer in ${TIME_LIMIT_MS / 1000} s.` : error.message };
  });
  return { ...outcome, seconds: (performance.now() - start) / 1000 };
}

export async function run({ args, config }) {
  if (args.some((arg) => arg !== '--show')) throw new Error(`Usage: reading-timer ${usage}`);
  if (!config.modelUrl) throw new Error('Set MODEL_URL, and MODEL_NAME if the server has several models.');
  const engine = modelEngine(config);
  const trials = TASKS.flatMap((task) => LANGUAGES.map((language) => ({ task, language })));

  let failures = 0;
  try {
    for (const { task, language } of trials) {
      const { result, problem, seconds } = await attempt(engine, task, language);
      const verdict = problem ? `failed  ${problem}` : 'valid';
      console.log(`${task.name.padEnd(14)} ${language}  ${seconds.toFixed(1).padStart(4)} s  ${verdict}`);
      if (problem) failures += 1;
      else if (args.includes('--show')) console.log(JSON.stringify(result, null, 2));
    }
  } finally {
    await Promise.all(TASKS.map((task) => task.close?.()));
  }
  if (failures) throw new Error(`${failures} of ${trials.length} tries failed. A failed call costs a student nothing.`);
  console.log('Every answer was valid and in time. Valid is not the same as good: read them with --show.');
}
