import { modelEngine } from './connected.js';
import { standInEngine } from './standIn.js';

// An engine is `{name, id, concurrency, run(task, input, context)}`. A saved result is reused only under the same `id`.
// A connected one also has `asking(work, context)`, which runs `work` with `ask` added to its context.

const builtInEngine = {
  name: 'built-in',
  id: 'built-in',
  // Two calls of one task would share the same worker and models, and each take twice as long.
  concurrency: Infinity,
  concurrencyOfTask: 1,
  run: (task, input, context) => task.builtIn(input, context),
};

export function chooseEngine(config) {
  if (config.aiEngine === 'standin') return standInEngine;
  return config.modelUrl ? modelEngine(config) : builtInEngine;
}
