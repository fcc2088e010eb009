import { TRAITS, essayRequest } from '#domain/essay/grading.js';
import { costOf } from '#domain/quota.js';
import { refusal } from '../../errors.js';
import { gradeBuiltIn, isEnglishEssay, stopWorker } from './builtIn.js';
import { gradeWithModel } from './connected.js';

export default {
  name: 'essay',
  input: essayRequest.shape({ prompt: essayRequest.fields.prompt.default('') }),
  cost: () => costOf('essay'),

  // The word range is part of what was asked, and changes the grade, so it belongs with the prompt.
  reuseKey: ({ prompt, essay, wordRange }) => [prompt, essay, wordRange?.min ?? null, wordRange?.max ?? null],

  async precheck({ essay }, { engine }) {
    if (!/\p{L}/u.test(essay)) throw refusal('nothing_to_grade', 'The essay has no words to grade.');
    if (engine === 'built-in' && !(await isEnglishEssay(essay))) {
      throw refusal('english_only', 'The built-in engine grades English essays only. Nothing was charged.');
    }
  },

  builtIn: (input, { language }) => gradeBuiltIn(input, language),

  async connected(input, context) {
    const measured = (await isEnglishEssay(input.essay)) ? await gradeBuiltIn(input, context.language) : undefined;
    return gradeWithModel(input, measured, context);
  },

  standIn: ({ essay }) => ({
    score: 72,
    traits: Object.fromEntries(TRAITS.map((name) => [name, { score: 72, comment: 'A canned comment.' }])),
    comments: 'A canned grade from the stand-in engine.',
    strengths: ['Your position is clear.'],
    nextSteps: ['Add an example.', 'Link your reasons.', 'Read it aloud.'],
    notices: [],
    corrections: [],
    revision: essay,
  }),

  record: (input, result) => ({ type: 'essayGrade', data: { ...input, ...result } }),

  close: stopWorker,

  sample: {
    prompt: 'Should students have a part-time job?',
    essay:
      'I think students should have a part-time job. My friends is working at a cafe, and they learn how to talk with customers. It also teach them the value of money.',
  },
};
