import omit from 'lodash/omit.js';
import { TRAITS, essayRequest } from '#domain/essay/grading.js';
import { costOf } from '#domain/quota.js';
import { refusal } from '../../errors.js';
import { gradeBuiltIn, isEnglishEssay, keptOfRewrite, stopWorker } from './builtIn.js';
import { rewrite } from './closeReading/rewrite.js';
import { sentencesToRead, withCloseReading } from './closeReading/steps.js';
import { gradeWithModel } from './connected.js';

/** Change this when scores stop being comparable with those that students have saved. */
const GRADER = '3';

/** Whether words of two letters or more make up a third of what is written, as they do not in "a, a, a". */
function hasWords(essay) {
  const written = essay.replace(/[\s\p{Cf}]/gu, '');
  const inWords = essay.replace(/\p{Cf}/gu, '').match(/[\p{L}\p{M}]{2,}/gu) ?? [];
  return 3 * inWords.join('').length >= Math.max(1, written.length);
}

export default {
  name: 'essay',
  input: essayRequest.shape({ prompt: essayRequest.fields.prompt.default('') }),
  cost: () => costOf('essay'),

  // The word range is part of what was asked, and changes the grade, so it belongs with the prompt.
  reuseKey: ({ prompt, essay, wordRange }) => [prompt, essay, wordRange?.min ?? null, wordRange?.max ?? null, GRADER],

  isPartial: ({ meaningChecked }) => meaningChecked === false,

  async precheck({ essay }, { engine }) {
    if (!hasWords(essay))
      throw refusal('nothing_to_grade', 'The essay has too few words to grade. Nothing was charged.');
    if (engine === 'built-in' && !(await isEnglishEssay(essay))) {
      throw refusal('english_only', 'The built-in engine grades English essays only. Nothing was charged.');
    }
  },

  builtIn: async (input, context) => ({ ...omit(await gradeBuiltIn(input, context), 'forLanguage'), grader: GRADER }),

  async connected(input, context) {
    const measured = (await isEnglishEssay(input.essay)) ? await gradeBuiltIn(input, context) : undefined;
    return { ...(await gradeWithModel(input, measured, context)), grader: GRADER };
  },

  followUp: {
    field: 'closeReading',
    skill: 'correct',
    language: 'en',
    // Only a grade of English says whether its meaning was checked.
    wanted: (input, result) =>
      'meaningChecked' in result &&
      !result.notices.some(({ kind }) => kind === 'scrambled' || kind === 'nonsense') &&
      sentencesToRead(input, result).length > 0,
    steps: sentencesToRead,
    step: async (sentence, _input, context) => keptOfRewrite(sentence, await rewrite(sentence.text, context), context),
    merge: withCloseReading,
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
