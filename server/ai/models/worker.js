// The process that runs one model. Native code that crashes, as on an unsupported CPU, takes only this with it.
import { worker, workerEmit } from 'workerpool';
import { obtain } from './files/obtain.js';

const RUNNERS = { meaning: 'meaning', nuance: 'meaning', fluency: 'fluency', large: 'large' };

let runner;

async function load({ role, path, threads }) {
  const { getLlama } = await import('node-llama-cpp');
  // The small models make the score, which must not depend on a machine's GPU.
  const llama = await getLlama({
    build: 'never',
    gpu: role === 'large' && 'auto',
    logLevel: 'disabled',
    maxThreads: threads,
  });
  const { [RUNNERS[role]]: makeRunner } = await import(`./runners/${RUNNERS[role]}.js`);
  return makeRunner(await llama.loadModel({ modelPath: path }), threads);
}

// Ctrl-C reaches every process of the group, and the server still has requests to finish.
process.on('SIGINT', () => {});

worker({
  obtain: (model, settings) => obtain(model, settings, workerEmit),
  async load(setup) {
    runner ??= await load(setup);
  },
  call: (method, ...given) => runner[method](...given),
});
