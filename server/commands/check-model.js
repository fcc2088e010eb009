import { LANGUAGES } from '#domain/languages.js';
import { modelEngine } from '../ai/engines/connected.js';
import { askingConnected, sitExam } from '../ai/models/exam/index.js';
import { createModels, rolesFor } from '../ai/models/index.js';
import { printProgress } from '../ai/models/status.js';
import { readInput } from '../ai/request.js';
import { TASKS } from '../ai/tasks/index.js';
import { TIME_LIMIT_MS, withTimeLimit } from '../ai/timeLimit.js';
import { ApiError } from '../errors.js';

export const usage = 'check-model [--show]';
export const summary = 'Score the large model, local or at MODEL_URL; --show prints a connected one’s answers';

/** `{result}` of `work(signal)`, or `{problem}`, with the `seconds` that it took. */
async function attempt(work) {
  const start = performance.now();
  const outcome = await withTimeLimit(async ({ signal }) => ({ result: await work(signal) })).catch((error) => {
    if (!(error instanceof ApiError)) throw error;
    return { problem: error.code === 'timeout' ? `No answer in ${TIME_LIMIT_MS / 1000} s.` : error.message };
  });
  return { ...outcome, seconds: (performance.now() - start) / 1000 };
}

function printScores(scores) {
  for (const { skill, language, right, total, passed } of scores) {
    console.log(
      `${skill.padEnd(14)} ${language}  ${String(right).padStart(2)}/${total}   ${passed ? 'passed' : 'not passed'}`,
    );
  }
}

/** Tries every task in every language, and gives how many tries failed. */
async function tryTasks(engine, models, show) {
  let failures = 0;
  for (const task of TASKS) {
    for (const language of LANGUAGES) {
      const context = { language, engine: engine.name, now: Date.now(), models, readRecords: async () => [] };
      const input = readInput(task, task.sample);
      const { result, problem, seconds } = await attempt((signal) => engine.run(task, input, { ...context, signal }));
      const verdict = problem ? `failed  ${problem}` : 'valid';
      console.log(`${task.name.padEnd(14)} ${language}  ${seconds.toFixed(1).padStart(4)} s  ${verdict}`);
      if (problem) failures += 1;
      else if (show) console.log(JSON.stringify(result, null, 2));
    }
  }
  return failures;
}

async function checkConnected(config, models, show) {
  const engine = modelEngine(config);
  const failures = await tryTasks(engine, models, show);
  const tries = TASKS.length * LANGUAGES.length;
  if (failures < tries) {
    const ask = async (question) =>
      (await attempt((signal) => engine.asking((context) => context.ask(question), { signal }))).result ?? {};
    printScores(await sitExam(askingConnected(ask)));
  }
  if (failures) throw new Error(`${failures} of ${tries} tries failed. A failed call costs a student nothing.`);
  console.log(
    'Every answer was valid and in time. A connected model is used whatever it scores, so read them with --show.',
  );
}

function checkLocal({ large }) {
  if (!large) throw new Error('The large model could not be loaded.');
  printScores(large.scores);
  if (!large.scores.some(({ passed }) => passed)) throw new Error('It passed nothing, so it will not be used.');
  console.log('It is used only for what it passed.');
}

export async function run({ args, config }) {
  if (args.some((arg) => arg !== '--show')) throw new Error(`Usage: reading-timer ${usage}`);
  const roles = rolesFor(config);
  if (!config.modelUrl && !roles.includes('large'))
    throw new Error('There is no large model to check. Set LOCAL_MODEL or MODEL_URL.');
  const models = createModels(config, config.modelUrl ? roles : ['large']);
  printProgress(models);
  try {
    await models.load();
    if (config.modelUrl) await checkConnected(config, models.ready, args.includes('--show'));
    else checkLocal(models.ready);
  } finally {
    await Promise.all([models.close(), ...TASKS.map((task) => task.close?.())]);
  }
}
