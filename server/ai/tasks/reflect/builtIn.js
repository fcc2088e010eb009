import { handsOf, pagesFor, questionOf, stepOf } from './advice.js';
import { english } from './english/index.js';
import englishFit from './english/weights.json' with { type: 'json' };
import { japanese } from './japanese/index.js';
import japaneseFit from './japanese/weights.json' with { type: 'json' };
import { feelingModel } from './regression.js';
import { phrasePicker } from './phrases.js';
import { quoteOf } from './quote.js';
import { readEntry } from './reading.js';
import { summaryOf } from './summary.js';
import { placeInThread } from './thread.js';
import { BOOKS } from './wording/index.js';

const READERS = {
  en: { language: english, model: feelingModel(englishFit.models, english) },
  ja: { language: japanese, model: feelingModel(japaneseFit.models, japanese) },
};

export const canRead = (code) => Object.hasOwn(READERS, code);

/**
 * The built-in engine's reflection on a request (see #domain/records/reflection.js) in a language that it `canRead`.
 * The same `seed` gives the same wording.
 */
export function reflect({ thread = [], ...request }, code, seed) {
  const { language, model } = READERS[code];
  const book = BOOKS[code];
  const entry = readEntry(request, language, model);
  const earlier = thread.map(({ text }) => readEntry({ text }, language, model));
  const place = placeInThread(entry, earlier, thread.at(-1)?.question, book);

  const said = thread.flatMap(({ question, step }) => [question, step]);
  const voice = {
    ...place,
    book,
    say: phrasePicker(`${seed} ${request.text}`, said),
    quote: (clause) => quoteOf(clause, language),
  };
  const pages = pagesFor(place.about, book);
  return {
    summary: summaryOf(entry, voice),
    feelings: place.isNewMatter ? entry.feelings : entry.feelings.filter((feeling) => entry.named.has(feeling)),
    ...handsOf(pages, voice),
    question: questionOf(entry, pages, voice),
    ...stepOf(entry, pages, voice),
  };
}
