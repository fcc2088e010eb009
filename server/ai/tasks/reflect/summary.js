import maxBy from 'lodash/maxBy.js';
import { isHard, isPleasant } from '#domain/journal/feelings.js';
import { isGoodMood, isLowMood } from './mood.js';
import { isGrave } from './topics.js';

const SHORT_ENTRY = 40;

/** The one or two clauses that the entry turns on, in the order written. */
function keyClauses({ tone, clauses, trouble, absolute, good, hardest, brightest }) {
  const byTone = {
    hard: isGrave(trouble) ? [trouble.clause] : [absolute?.clause ?? hardest, trouble?.clause],
    good: [brightest, good?.clause],
  };
  const found = byTone[tone] ?? [trouble?.clause ?? hardest];
  const key = clauses.filter((clause) => found.includes(clause));
  return key.length > 0 ? key : [maxBy(clauses, ({ text }) => text.length)];
}

function opening(entry, { book, say, quote, isAnswer }) {
  const isShort = entry.text.length <= SHORT_ENTRY && !entry.text.trim().includes('\n');
  const [first, second] = isShort ? [quote({ text: entry.text, sentence: entry.text })] : keyClauses(entry).map(quote);
  if (second && second !== first) return say(book.twoQuotes, { quote: first, other: second });
  if (isAnswer) return say(book.answer, { quote: first });
  const isWhole = isShort || entry.clauses.every(({ sentence }) => sentence === entry.clauses[0].sentence);
  return say(isWhole || isGrave(entry.trouble) ? book.wholeQuote : book.quote, { quote: first });
}

function feelingLine({ voiced, named, tone, mood }, { book, say }) {
  const [first, second] = voiced;
  if (!first || isHard(first) !== (tone !== 'good')) return undefined;

  const names = { first: book.feelings[first].name, second: book.feelings[second]?.name };
  if (!named.has(second) || (isPleasant(second) && (isPleasant(first) || isLowMood(mood))))
    return say(book.feelings[first].heard);
  return say(isHard(first) && isHard(second) ? book.twoFeelings : book.bittersweet, names);
}

function brightSpot(entry, { book, say, quote }) {
  const { brightest, mood } = entry;
  if (!brightest || brightest.hard || brightest.emphasis < 1 || isLowMood(mood)) return undefined;
  const isApart =
    entry.text.length > SHORT_ENTRY && keyClauses(entry).every(({ sentence }) => sentence !== brightest.sentence);
  const matters = brightest.cues.some(
    ({ feeling, kind }) => kind === 'named' || (kind === 'implied' && feeling !== 'happy'),
  );
  return isApart && matters ? say(book.alsoGood, { quote: quote(brightest) }) : undefined;
}

function hardLines(entry, voice) {
  const { book, say, about, isNewMatter } = voice;
  const aboutTopic = isNewMatter ? say(book.troubles[about.trouble?.topic]?.heard) : undefined;
  if (aboutTopic && isGrave(about.trouble)) return [aboutTopic];

  const insight = entry.absolute ? say(book.absolutes[entry.absolute.kind].heard) : aboutTopic;
  if (isGoodMood(entry.mood)) return [insight, say(book.goodMoodAnyway)];
  // Beside a thought on the matter itself, a feeling is worth a sentence only if the student named it.
  if (insight) return [entry.named.has(entry.voiced[0]) && feelingLine(entry, voice), insight];
  return [feelingLine(entry, voice) ?? say(book.guessedHard), brightSpot(entry, voice)];
}

function goodLines(entry, voice) {
  const { book, say, isAnswer } = voice;
  const feeling = feelingLine(entry, voice);
  if (!feeling) return [say(isGoodMood(entry.mood) ? book.goodMood : book.guessedGood)];
  return [feeling, !isAnswer && !entry.feelings.some(isHard) && say(book.good[entry.good?.topic]?.heard)];
}

/** What to say to an answer that stays on its thread's matter, unless it has a feeling of its own to answer. */
function replyToAnswer(entry, voice) {
  const { book, about, isNarrowed } = voice;
  if (isGrave(about.trouble)) return book.confided;
  if (entry.absolute) return undefined;
  if (entry.intention) return book.hasPlan;
  if (isNarrowed) return book.narrowed;
  if (entry.named.size > 0 && feelingLine(entry, voice)) return undefined;
  return about.tone === 'good' ? book.confided : book.followed;
}

function linesAfterQuote(entry, voice) {
  const { book, say, isNewMatter } = voice;
  const reply = !isNewMatter && replyToAnswer(entry, voice);
  if (reply) return [say(reply)];
  if (entry.tone === 'hard') return hardLines(entry, voice);
  if (entry.tone === 'good') return goodLines(entry, voice);
  if (entry.tone === 'low') return [say(book.lowMood)];
  const [guess] = entry.feelings;
  return [say(guess ? book[isHard(guess) ? 'guessedHard' : 'guessedGood'] : book.unclear)];
}

/** "What I heard": the student's words, the feeling in them, and at most one thought. */
export function summaryOf(entry, voice) {
  const { book, say, isAnswer } = voice;
  if (isAnswer && entry.dontKnow) return say(book.dontKnow);
  return [opening(entry, voice), ...linesAfterQuote(entry, voice)].filter(Boolean).join(book.space);
}
