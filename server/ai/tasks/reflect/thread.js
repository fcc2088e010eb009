import { fill } from '../../wording.js';
import { isGrave } from './topics.js';

/** Whether the entry is a short answer to a question such as "Which one is due first?". */
function namesWork(entry, question, subject, book) {
  const wasAsked = Object.values(book.troubles).some(({ narrowing = [] }) =>
    narrowing.some((phrase) => fill(phrase, { subject }) === question),
  );
  const isPlain = !entry.dontKnow && !entry.absolute && !isGrave(entry.trouble) && entry.named.size === 0;
  return wasAsked && isPlain && entry.clauses.length === 1;
}

/** "Exam tomorrow" and then "scared" is about the exam. */
const inContext = (entry, earlier) =>
  entry && { ...entry, trouble: entry.trouble ?? earlier.findLast(({ trouble }) => trouble)?.trouble };

const matterOf = (earlier) =>
  earlier.findLast(({ trouble }) => isGrave(trouble)) ??
  earlier.findLast(({ tone, trouble }) => tone === 'hard' && trouble?.isBadNews) ??
  earlier.find(({ tone }) => tone === 'hard') ??
  earlier.findLast(({ tone }) => tone !== 'unclear');

/**
 * Where an entry stands after the `earlier` ones of its thread, the last of which was asked `question`. `about` is the
 * reading that advice should go by: an answer stays on the thread's matter unless it brings up a new one.
 */
export function placeInThread(entry, earlier, question, book) {
  if (earlier.length === 0) return { about: entry, isAnswer: false, isNewMatter: true, isNarrowed: false };

  const before = inContext(matterOf(earlier), earlier);
  const isNarrowed = namesWork(entry, question, before?.subject, book);
  const bringsTrouble =
    entry.trouble?.isBadNews &&
    entry.trouble.topic !== before?.trouble?.topic &&
    !isNarrowed &&
    (isGrave(entry.trouble) || !isGrave(before?.trouble));
  const turnsHard = ['hard', 'low'].includes(entry.tone) && before?.tone === 'good';
  const isNewMatter = !entry.dontKnow && entry.tone !== 'unclear' && Boolean(!before || bringsTrouble || turnsHard);

  return {
    about: isNewMatter ? inContext(entry, earlier) : (before ?? earlier.at(-1)),
    isAnswer: true,
    isNewMatter,
    isNarrowed,
  };
}
