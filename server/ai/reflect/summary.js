import maxBy from 'lodash/maxBy.js';
import { isHard, isPleasant } from '#domain/journal/feelings.js';
import { isGoodMood, isLowMood } from './reading.js';
import { GRAVE } from './topics.js';

/** The one or two clauses that the entry turns on, the main one first. */
function keyClauses({ tone, clauses, trouble, absolute, good, hardest, brightest }) {
  const found = {
    hard: GRAVE.includes(trouble?.topic) ? [trouble.clause] : [absolute?.clause ?? hardest, trouble?.clause],
    good: [brightest, good?.clause],
  }[tone] ?? [trouble?.clause];
  const key = found.filter(Boolean);
  return key.length > 0 ? key : [maxBy(clauses, ({ text }) => text.length)];
}

function opening(entry, { book, say, quote, isAnswer }) {
  const key = keyClauses(entry);
  const [first, second] = entry.clauses
    .filter((clause) => key.includes(clause))
    .map(quote)
    .filter(Boolean);
  const main = quote(key[0]);
  // Two quotations from a short entry would only read it back.
  if (second && second !== first && entry.clauses.length > 2)
    return say(book.twoQuotes, { quote: first, other: second });
  if (isAnswer) return say(book.answer, { quote: main });
  return say(entry.clauses.length === 1 || GRAVE.includes(entry.trouble?.topic) ? book.wholeQuote : book.quote, {
    quote: main,
  });
}

/** Only feelings that the student's own words point to are said back to them as theirs. */
function feelingLine({ feelings, stated }, { book, say }) {
  const [first, second] = feelings.filter((feeling) => stated.has(feeling));
  if (!first || isHard(first) !== isHard(feelings[0])) return undefined;
  const names = { first: book.feelings[first].name, second: book.feelings[second]?.name };
  if (isPleasant(first) && isHard(second)) return say(book.bittersweet, names);
  return say(isHard(first) && isHard(second) ? book.twoFeelings : book.feelings[first].heard, names);
}

function hardLines(entry, voice) {
  const { book, say, quote, isNewTopic } = voice;
  const { trouble, absolute, brightest, mood } = entry;
  const aboutTopic = isNewTopic ? say(book.troubles[trouble?.topic]?.heard) : undefined;
  if (aboutTopic && GRAVE.includes(trouble.topic)) return [aboutTopic];

  const insight = absolute ? say(book.absolutes[absolute.kind].heard) : aboutTopic;
  // Beside a thought on the matter itself, a feeling is worth a sentence only if the student named it.
  const feeling = insight
    ? entry.named.has(entry.feelings[0]) && feelingLine(entry, voice)
    : (feelingLine(entry, voice) ?? say(book.guessedHard));
  if (isGoodMood(mood)) return [feeling || insight, say(book.goodMoodAnyway)];
  const hasBrightSpot =
    brightest &&
    !brightest.hard &&
    brightest.emphasis === 1 &&
    !isLowMood(mood) &&
    keyClauses(entry).every(({ sentence }) => sentence !== brightest.sentence) &&
    entry.stated.has(brightest.cues[0].feeling);
  return [feeling, insight ?? (hasBrightSpot ? say(book.alsoGood, { quote: quote(brightest) }) : undefined)];
}

function goodLines(entry, voice) {
  const { book, say, isAnswer } = voice;
  const feeling = feelingLine(entry, voice);
  if (!feeling) return [say(isGoodMood(entry.mood) ? book.goodMood : book.guessedGood)];
  return [feeling, isAnswer || entry.feelings.some(isHard) ? undefined : say(book.good[entry.good?.topic]?.heard)];
}

function linesAfterQuote(entry, voice) {
  const { book, say, isAnswer, isNarrowed } = voice;
  if (isAnswer && !entry.absolute && !voice.isNewTopic) {
    if (isNarrowed) return [say(book.narrowed)];
    if (entry.intention) return [say(book.hasPlan)];
    if (!feelingLine(entry, voice)) return [say(book.followed)];
  }
  if (entry.tone === 'hard') return hardLines(entry, voice);
  if (entry.tone === 'good') return goodLines(entry, voice);
  return [say(entry.tone === 'low' ? book.lowMood : book.unclear)];
}

/** "What I heard": the student's words, the feeling in them, and at most one thought. */
export function summaryOf(entry, voice) {
  const { book, say, isAnswer } = voice;
  if (isAnswer && entry.dontKnow) return say(book.dontKnow);
  return [opening(entry, voice), ...linesAfterQuote(entry, voice)]
    .filter(Boolean)
    .join(book.space)
    .replace(/([?!])”[.,]/g, '$1”');
}
