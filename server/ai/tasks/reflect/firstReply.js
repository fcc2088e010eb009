// The reply to an entry that opens a thread, or that brings up something new in one.
import maxBy from 'lodash/maxBy.js';
import { isHard, isPleasant } from '#domain/journal/feelings.js';
import { isGoodMood, isLowMood } from './mood.js';
import { quoteOf, sayFirst, stepFrom } from './phrases.js';
import { sideOf, totalOf } from './reading/chances.js';
import { sidesIn } from './reading/sides.js';
import { kindOf, pageOf } from './situations.js';

const SHORTEST_QUOTE = 12;

/** The wording that fits a reading, the closest first. Later pages take over when the earlier have all been said. */
export function pagesFor({ tone, situation, feelings }, book) {
  const page = pageOf(book, situation);
  if (kindOf(situation) === 'care') return [page, book.gentle];
  if (tone === 'pleasant') return [page, book.feelings[feelings[0]], book.pleasant];
  return [page, book.feelings[feelings.find(isHard)], book.hard];
}

/** With no situation to speak to, the sentence that shows the tone most. A word or two is not worth reading back. */
function keyQuote(entry, { book, say }) {
  const { sentences, tone } = entry;
  const agreeing = (sentences.length > 0 ? sentences : [entry]).filter(
    (sentence) => sentence.tone === tone && quoteOf(sentence.text)?.length >= SHORTEST_QUOTE,
  );
  const key = maxBy(agreeing, ({ chances }) => totalOf(chances.feelings, (feeling) => sideOf(feeling) === tone));
  return key && say(book.quote, { quote: quoteOf(key.text) });
}

/** Two feelings are said back only when both are the student's own. */
function bothFeelings({ feelings: [first, second], named, picked }, { book, say }) {
  if (![first, second].every((feeling) => [...named, ...picked].includes(feeling))) return undefined;
  const names = { first: book.feelings[first].name, second: book.feelings[second].name };
  return say(isPleasant(first) === isPleasant(second) ? book.twoFeelings : book.bittersweet, names);
}

function ask({ mood, offeredFeelings, feelings }, { book, say }) {
  const aboutMood = (isLowMood(mood) && book.lowMood) || (isGoodMood(mood) && book.goodMood) || [];
  return {
    lines: [say(aboutMood), say(book.unsure.heard)],
    feelings,
    offeredFeelings,
    question: say(book.unsure.questions),
    free: true,
  };
}

function listWorries(entry, { book, say }) {
  const pages = [book.worries, pageOf(book, 'workload'), book.hard];
  return {
    lines: [sayFirst(say, pages, 'heard')],
    situation: 'workload',
    worries: entry.worries,
    question: sayFirst(say, pages, 'questions'),
    ...stepFrom(say, pages, { mayStudy: !entry.mayNeedCare }),
  };
}

function weighDecision(entry, { book, say, sayAgain }) {
  const pages = [pageOf(book, entry.situation), book.answers.leaning];
  return {
    lines: [say(pages[0].heard)],
    decision: { sides: sidesIn(entry.text, book.otherSide), settledBy: sayAgain(pages[0].settledBy) },
    question: sayFirst(say, pages, 'questions'),
    ...stepFrom(say, [pages[0]], {}),
  };
}

function respond(entry, voice) {
  const { book, say } = voice;
  const { tone, situation, mood, mayNeedCare } = entry;
  const pages = pagesFor(entry, book);
  const { inHands, outOfHands } = pages[0] ?? {};
  const needsRest = entry.feelings[0] === 'tired' && [...entry.named, ...entry.picked].includes('tired');
  const both = kindOf(situation) !== 'care' && bothFeelings(entry, voice);
  return {
    lines: [
      !situation && keyQuote(entry, voice),
      both,
      (situation || !both) && sayFirst(say, pages, 'heard'),
      tone === 'hard' && isGoodMood(mood) && !mayNeedCare && say(book.goodMoodAnyway),
    ],
    inHands: inHands ? [inHands] : [],
    outOfHands: outOfHands ? [outOfHands] : [],
    question: sayFirst(say, pages, 'questions'),
    ...(tone === 'hard' &&
      stepFrom(say, pages, { mayStudy: kindOf(situation) === 'study' && !mayNeedCare && !needsRest })),
  };
}

/**
 * For an entry that may hint at a crisis: nothing bright, nothing to study, and nothing that shows why. Its words are
 * never quoted or taken up as a plan. `answerPage` is for an answer that only says how a step went.
 */
export function stayBeside(entry, { book, say }, answerPage) {
  const pages = [answerPage, kindOf(entry.situation) === 'care' && pageOf(book, entry.situation), book.gentle];
  return {
    lines: [sayFirst(say, pages, 'heard')],
    feelings: entry.feelings.filter(isHard),
    offeredFeelings: entry.offeredFeelings.filter(isHard),
    question: sayFirst(say, pages, 'questions'),
    ...stepFrom(say, pages, {}),
  };
}

export const isUnderstood = ({ tone, situation, feelings, worries = [] }) =>
  Boolean(situation) || worries.length > 0 || (Boolean(tone) && feelings.length > 0);

export function firstReply(entry, voice) {
  const { situation, feelings, offeredFeelings, worries } = entry;
  if (!isUnderstood(entry)) return ask(entry, voice);
  const reply = (kindOf(situation) === 'choice' && weighDecision) || (worries.length > 0 && listWorries) || respond;
  return { situation, feelings, offeredFeelings, ...reply(entry, voice) };
}
