import { randomUUID } from 'node:crypto';
import { builtInTopic, decksFor, MIN_CARDS } from '#domain/questions/topics.js';
import { costOf } from '#domain/quota.js';
import { questionRequest } from '#domain/records/questionSet.js';
import { refusal } from '../../errors.js';
import { questionsFromModel } from './connected.js';
import { makeQuestions } from './builtIn.js';

const REFUSALS = {
  unsupported_subject:
    'The built-in engine takes Math, Arithmetic, Algebra, Chart reading, English reading, Vocabulary or the name of a deck.',
  too_few_cards: `Questions from cards need at least ${MIN_CARDS} cards with different terms and meanings.`,
};

const FEW_DECKS = 3;

async function topicOf(subject, { readRecords }) {
  const decks = decksFor(subject, await readRecords('deck'));
  // Looking for many decks would be slower than taking the latest cards of all.
  const mentioning = decks.length <= FEW_DECKS ? decks.map(({ id }) => id) : undefined;
  const cards = decks.length > 0 ? await readRecords('card', { mentioning }) : [];
  return builtInTopic(subject, { decks, cards });
}

async function takenTopic(subject, context) {
  const found = await topicOf(subject, context);
  if (found.refusal) throw refusal(found.refusal, REFUSALS[found.refusal]);
  return found;
}

export default {
  name: 'questions',
  input: questionRequest,
  cost: (input) => costOf('questions', input),

  async precheck({ subject }, context) {
    if (context.engine === 'built-in') await takenTopic(subject, context);
  },

  async builtIn(input, context) {
    const topic = await takenTopic(input.subject, context);
    return { items: makeQuestions({ ...input, ...topic, language: context.language, seed: randomUUID() }) };
  },

  async connected(input, context) {
    const { cards } = await topicOf(input.subject, context);
    return { items: await questionsFromModel(input, { ...context, cards, seed: randomUUID() }) };
  },

  standIn: ({ count }) => ({
    items: Array.from({ length: count }, (_, at) => ({
      stem: `What is ${at + 1} + 1?`,
      options: [1, 2, 3, 4].map((more) => String(at + more)),
      answer: String(at + 2),
      explanation: `${at + 1} + 1 = ${at + 2}`,
    })),
  }),

  record: ({ subject, style, difficulty }, { items, engine }) => ({
    type: 'questionSet',
    data: { subject, style, difficulty, items, engine },
  }),

  sample: { subject: 'Biology', style: 'school', difficulty: 2, count: 3 },
};
