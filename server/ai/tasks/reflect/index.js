import { costOf } from '#domain/quota.js';
import { entryFingerprint, reflectionRequest } from '#domain/records/reflection.js';
import { refusal } from '../../errors.js';
import { canRead, reflect } from './builtIn.js';
import { languageOf } from './language.js';
import { cannedReply } from './standIn.js';
import { BOOKS } from './wording/index.js';
import { askModel } from './connected.js';

/** The entry's language. An answer as short as "3" or "TOEIC" is in the language of its thread. */
const languageFor = ({ text, thread = [] }, context) =>
  languageOf(text.length < 20 ? [...thread.map((turn) => turn.text), text].join('\n') : text, context.language);

function crisisResult(input, context) {
  const code = languageFor(input, context);
  const language = canRead(code) ? code : context.language;
  const nothing = { feelings: [], inHands: [], outOfHands: [], question: '', step: '', stepIsStudy: false };
  return { crisis: true, summary: BOOKS[language].crisis, ...nothing, language };
}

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

  studentWords: (input) => [input, ...(input.thread ?? [])].map(({ text }) => text),

  precheck(input, context) {
    if (context.concern === 'clear') return crisisResult(input, context);
    if (context.engine === 'built-in' && !canRead(languageFor(input, context))) {
      throw refusal('unsupported_language', 'The built-in engine reads English and Japanese only.');
    }
  },

  builtIn(input, context) {
    const language = languageFor(input, context);
    return resultOf(input, language, reflect(input, language, context.now));
  },

  async connected(input, context) {
    const language = languageFor(input, context);
    const reflection = await askModel(input, language, context.ask);
    return reflection.crisis ? crisisResult(input, context) : resultOf(input, language, reflection);
  },

  standIn: (input) => resultOf(input, 'en', cannedReply(input)),

  record: ({ entryId }, { crisis: _crisis, ...reflection }) => ({
    type: 'reflection',
    data: { sourceId: entryId, ...reflection },
  }),

  sample: { text: 'The chemistry test is on Friday and I keep putting off revising. I feel sick about it.', mood: 2 },
};
