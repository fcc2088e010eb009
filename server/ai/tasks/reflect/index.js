import keyBy from 'lodash/keyBy.js';
import { withMemory } from '#domain/journal/memory.js';
import { LANGUAGES } from '#domain/languages.js';
import { costOf } from '#domain/quota.js';
import { entryFingerprint, reflectionRequest } from '#domain/records/reflection.js';
import { refusal } from '../../errors.js';
import { EMPTY_REPLY, reflect } from './builtIn.js';
import { askModel, withBuiltInRules } from './connected.js';
import { languageOf } from './language.js';
import { bookOf } from './situations.js';
import { cannedReply } from './standIn.js';

const hasWording = (language) => LANGUAGES.includes(language);

/** The entry's language. An answer as short as "3" or "TOEIC" is in the language of its thread. */
const languageFor = ({ text, thread = [] }, context) =>
  languageOf(text.length < 20 ? [...thread.map((turn) => turn.text), text].join('\n') : text, context.language);

function crisisResult(written, context) {
  const language = hasWording(written) ? written : context.language;
  return { crisis: true, summary: bookOf(language).crisis, ...EMPTY_REPLY, language };
}

/** A feeling that the student tapped on an earlier reflection of this entry counts as one that they picked. */
const withChosen = ({ chosenFeelings = [], ...input }) => ({
  ...input,
  feelings: [...new Set([...chosenFeelings, ...(input.feelings ?? [])])],
});

const resultOf = (input, language, reflection) => ({
  crisis: false,
  ...reflection,
  language,
  fingerprint: entryFingerprint(input),
});

export default {
  name: 'reflect',
  input: reflectionRequest,
  cost: () => costOf('reflect'),
  isFree: (result) => result.free === true,

  studentWords: (input) => [input, ...(input.thread ?? [])].map(({ text }) => text),

  async precheck(input, context) {
    const language = await languageFor(input, context);
    if (context.concern === 'clear') return crisisResult(language, context);
    if (context.engine !== 'built-in' || hasWording(language)) return undefined;

    const summary = bookOf(context.language).cannotWrite;
    // An error could not carry the quiet offer of help.
    if (context.concern === 'unclear')
      return resultOf(input, context.language, { ...EMPTY_REPLY, summary, free: true });
    throw refusal('unsupported_language', summary);
  },

  async builtIn(input, context) {
    const language = await languageFor(input, context);
    return resultOf(input, language, await reflect(withChosen(input), language, context));
  },

  async connected(input, context) {
    const language = await languageFor(input, context);
    const answer = await askModel(withChosen(input), language, context.ask);
    // Someone who has read the message and said that they are OK can go on, in the gentlest of the written words.
    if (answer.crisis && !(context.saidOk && hasWording(language))) return crisisResult(language, context);
    const concern = answer.crisis ? 'unclear' : context.concern;
    const builtIn = hasWording(language) && (await reflect(withChosen(input), language, { ...context, concern }));
    if (answer.crisis) return { ...resultOf(input, language, builtIn), engine: 'built-in' };
    return resultOf(input, language, builtIn ? withBuiltInRules(answer, builtIn, context) : answer);
  },

  standIn: (input) => resultOf(input, 'en', { ...EMPTY_REPLY, ...cannedReply(input) }),

  /** What is stored holds no word of an earlier entry, so each answer fills its recalls in afresh. */
  async present(result, _input, { readRecords }) {
    if (!result.recalls?.length) return result;
    const records = keyBy([...(await readRecords('mood')), ...(await readRecords('reflection'))], 'id');
    const { recalls: _recalls, ...shown } = withMemory(result, (id) => records[id]);
    return shown;
  },

  record: ({ entryId }, { crisis: _crisis, ...reflection }) => ({
    type: 'reflection',
    data: { sourceId: entryId, ...reflection },
  }),

  sample: { text: 'The chemistry test is on Friday and I keep putting off revising. I feel sick about it.', mood: 2 },
};
