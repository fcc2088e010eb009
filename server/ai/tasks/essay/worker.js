import { parentPort } from 'node:worker_threads';
import { isEnglish } from './english/isEnglish.js';

const JOBS = {
  isEnglish,
  // Imported late, so that an essay in another language is turned away without loading Harper.
  grade: async (...given) => (await import('./grade.js')).gradeEssay(...given),
};

parentPort.on('message', async ({ id, job, given }) => {
  try {
    parentPort.postMessage({ id, result: await JOBS[job](...given) });
  } catch (error) {
    // A message could quote the essay, and errors are logged, so only the place is passed on.
    const place = error.stack?.split('\n').filter((line) => /^\s+at .+:\d+:\d+\)?$/.test(line)) ?? [];
    parentPort.postMessage({ id, failure: [`${error.name} while grading an essay`, ...place].join('\n') });
  }
});
