import { handsOf, pagesFor, questionOf, stepOf } from './advice.js';
import { english } from './english/index.js';
import { feelingModel } from './english/model.js';
import fitted from './english/weights.json' with { type: 'json' };
import { japanese } from './japanese/index.js';
import { fill, phrasePicker } from './phrases.js';
import { quoteOf } from './quote.js';
import { readEntry } from './reading.js';
import { summaryOf } from './summary.js';
import { GRAVE } from './topics.js';
import { BOOKS } from './wording/index.js';

const READERS = {
  en: { language: english, model: feelingModel(fitted.models) },
  ja: { language: japanese },
};

export const canRead = (code) => Object.hasOwn(READERS, code);

/** Whether the entry is a short answer to a question such as "Which one is due first?". */
function namesWork(entry, question, book, subject) {
  const wasAsked = Object.values(book.troubles).some(({ narrowing }) =>
    narrowing?.some((phrase) => fill(phrase, { subject }) === question),
  );
  return (
    wasAsked &&
    entry.clauses.length === 1 &&
    !entry.dontKnow &&
    !entry.absolute &&
    !entry.clauses[0].cues.some(({ kind }) => kind === 'named')
  );
}

/**
 * The built-in engine's reflection on a request (see #domain/records/reflection.js) in a language that it `canRead`.
 * The same `seed` gives the same wording.
 */
export function reflect({ thread = [], ...request }, code, seed) {
  const { language, model } = READERS[code];
  const book = BOOKS[code];
  const entry = readEntry(request, language, model);
  const earlier = thread.map(({ text }) => readEntry({ text }, language, model));

  // An answer stays on the thread's matter unless it brings up a new one.
  const before =
    earlier.findLast(({ trouble }) => GRAVE.includes(trouble?.topic)) ??
    earlier.findLast(({ tone, trouble }) => tone === 'hard' && trouble) ??
    earlier.findLast(({ tone }) => tone !== 'unclear');
  const isNarrowed =
    namesWork(entry, thread.at(-1)?.question, book, before?.subject) && !GRAVE.includes(entry.trouble?.topic);
  const bringsTrouble = entry.trouble?.isBadNews && entry.trouble.topic !== before?.trouble?.topic && !isNarrowed;
  const turnsHard = ['hard', 'low'].includes(entry.tone) && before?.tone === 'good';
  const startsAfresh = entry.dontKnow ? thread.length === 0 : !before || bringsTrouble || turnsHard;
  const about = startsAfresh ? entry : (before ?? earlier.at(-1));

  const voice = {
    book,
    about,
    isNarrowed,
    isAnswer: thread.length > 0,
    isNewTopic: about === entry && (thread.length === 0 || entry.tone !== 'unclear'),
    say: phrasePicker(
      `${seed} ${request.text}`,
      thread.flatMap(({ question, step }) => [question, step]),
    ),
    quote: (clause) => quoteOf(clause, language),
  };
  const pages = pagesFor(about, book);
  return {
    summary: summaryOf(entry, voice),
    feelings: startsAfresh ? entry.feelings : entry.feelings.filter((feeling) => entry.named.has(feeling)),
    ...handsOf(pages, voice),
    question: questionOf(entry, pages, voice),
    ...stepOf(entry, pages, voice),
  };
}
