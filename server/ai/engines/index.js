import { modelEngine } from './connected.js';
import { standInEngine } from './standIn.js';

// An engine is `{name, id, concurrency, run(task, input, context)}`. A saved result is reused only under the same `id`.

const builtInEngine = {
  name: 'built-in',
  id: 'built-in',
  concurrency: 4,
  run: (task, input, context) => task.builtIn(input, context),
};

export function chooseEngine(config) {
  if (config.aiEngine === 'standin') return standInEngine;
  return config.modelUrl ? modelEngine(config) : builtInEngine;
}
