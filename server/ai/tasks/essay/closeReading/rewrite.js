import { fields, words } from '../../../replySchema.js';

const LONGEST = 600;

const TASK = `Correct the errors of grammar and word choice in a learner's sentence. Change as little as possible, and \
copy a correct sentence exactly.`;

const EXAMPLES = [
  [
    'The sleep is important for childrens, because it help them grow.',
    'Sleep is important for children because it helps them grow.',
  ],
  ['Our neighbour Keiko practises judo on Sundays.', 'Our neighbour Keiko practises judo on Sundays.'],
  ['If I would have car, I could went there for see my aunt.', 'If I had a car, I could go there to see my aunt.'],
  [
    'Nobody knew where was the key, so we are very annoying.',
    'Nobody knew where the key was, so we were very annoyed.',
  ],
  [
    'In other hand people who lives in city they use often the train to going at work.',
    'On the other hand, people who live in the city often use the train to go to work.',
  ],
];

const PREFIX = `${TASK}\n\n${EXAMPLES.map(([wrong, right]) => `Learner: ${wrong}\nCorrect: ${right}\n\n`).join('')}Learner:`;

/** The sentence as the large model would correct it, or else the connected one, through `ask`. */
export async function rewrite(sentence, { models, ask, signal }) {
  if (ask) {
    const reply = fields({ corrected: words(2 * LONGEST, 'the whole sentence, in English') });
    return (await ask({ instructions: TASK, data: { sentence }, reply, maxTokens: LONGEST })).corrected;
  }
  const maxTokens = Math.ceil(sentence.length / 3) + 12;
  const request = { prefix: PREFIX, prompt: ` ${sentence}`, suffix: '\nCorrect:', maxTokens, stop: ['\n'], signal };
  return (await models.large.generate(request)).trim();
}

export const isWorthRewriting = (sentence) => sentence.length <= LONGEST && /[a-z] \S+ \S/.test(sentence);
