import { wrap } from 'comlink';
import { worker, workerEmit } from 'workerpool';
import { isEnglish } from './english/isEnglish.js';

// Imported late, so that an essay in another language is turned away without loading Harper.
const JOBS = {
  isEnglish: async () => isEnglish,
  grade: async () => (await import('./grade.js')).gradeEssay,
  closeReading: async () => (await import('./closeReading/keep.js')).correctionsFromRewrite,
};

/** The main thread's models, as a job calls them. */
function modelsAt(port) {
  const { embed, read, score } = wrap(port);
  return {
    meaning: { embed: (texts) => embed(texts) },
    fluency: { read: (text, options) => read(text, options), score: (variants, options) => score(variants, options) },
  };
}

worker({
  async run(job, given, port) {
    try {
      const work = await JOBS[job]();
      workerEmit('loaded');
      return await work(...given, port && modelsAt(port));
    } catch (error) {
      // A message could quote the essay, and errors are logged, so only the place is passed on.
      const place = error.stack?.split('\n').filter((line) => /^\s+at .+:\d+:\d+\)?$/.test(line)) ?? [];
      throw new Error([`${error.name} while grading an essay`, ...place].join('\n'));
    }
  },
});
