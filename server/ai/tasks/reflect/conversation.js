// The reply to an answer: it builds on what was answered, and closes the thread before it can go round in circles.
import { isLowMood } from './mood.js';
import { firstReply, isUnderstood, pagesFor } from './firstReply.js';
import { quoteOf, sayFirst, stepFrom } from './phrases.js';
import { chancesOf, ranked } from './reading/chances.js';
import { kindOf, pageOf } from './situations.js';

/** An answer after this many turns gets the closing reply. */
const TURNS_BEFORE_CLOSING = 2;
const SURE_OF_ANSWER = 0.6;
/** For a report on a step that nobody asked about: "it was too hard" is more often about the work. */
const SURE_UNASKED = 0.85;
const STEP_KINDS = ['helped', 'didNotHelp', 'notTried'];
const SURE_OF_NEW_MATTER = 0.7;
/** Longer than this, an answer says more than "yes", "thanks" or a name. */
const SHORT = 60;
const SHORT_KINDS = ['unsure', 'goodbye', 'work', 'person', 'yesOrNo'];

/** What sort of answer a reading is: a label of fitting/data/journal-answers.jsonl. "telling" is any other. */
export function answerKindOf(answer, wasAskedOfStep) {
  const chances = chancesOf('answer', answer);
  const [kind] = ranked(chances);
  const isRuledOut =
    (SHORT_KINDS.includes(kind) && answer.text.length > SHORT) ||
    (kind === 'helped' && (answer.tone === 'hard' || isLowMood(answer.mood))) ||
    (kind === 'didNotHelp' && answer.tone === 'pleasant');
  const needed = STEP_KINDS.includes(kind) && !wasAskedOfStep ? SURE_UNASKED : SURE_OF_ANSWER;
  return chances[kind] >= needed && !isRuledOut ? kind : 'telling';
}

export const asksOfStep = (question, { memory }) => [...memory.howItWent, ...memory.didItHelp].includes(question);

const needsCare = ({ situation }) => kindOf(situation) === 'care';

/** What the thread is about: whatever calls for care, or else the first hard thing. Good news lasts while all is well. */
function matterOf(earlier, answer) {
  const understood = earlier.filter(isUnderstood);
  const hard = understood.filter(({ tone }) => tone !== 'pleasant');
  const matter = earlier.findLast(needsCare) ?? hard.find(({ situation }) => situation) ?? hard[0];
  const hasTurned = answer.tone === 'hard' || isLowMood(answer.mood);
  return matter ?? (hasTurned ? { tone: 'hard', feelings: [] } : understood[0]);
}

function bringsNewMatter(answer, kind, matter) {
  if (needsCare(answer)) return !needsCare(matter);
  if (needsCare(matter) || kind !== 'telling') return false;
  const isClear = answer.chances.situations[answer.situation] > SURE_OF_NEW_MATTER;
  const isSame = answer.situation === matter.situation || kindOf(matter.situation) === 'choice';
  return isClear && !isSame && answer.tone === 'hard';
}

/** The kind whose wording suits this thread. A name is no piece of work when the matter is a quarrel. */
function fittingKind(kind, matter, wasAskedWho) {
  const isStudy = kindOf(matter.situation) === 'study';
  if (['unsure', 'yesOrNo', 'goodbye'].includes(kind)) return kind;
  if (matter.tone === 'pleasant') return kind === 'person' && wasAskedWho ? 'someoneToTell' : 'shared';
  if (kindOf(matter.situation) === 'choice' && kind !== 'plan') return 'leaning';
  if (kind === 'person' && wasAskedWho) return kind;
  if (needsCare(matter)) return 'confided';
  return kind === 'person' || (kind === 'work' && !isStudy) ? 'telling' : kind;
}

function closingOf(kind, matter, book) {
  if (needsCare(matter)) return book.closing.gentle;
  return kind === 'goodbye' ? book.closing.goodbye : book.closing[matter.tone ?? 'hard'];
}

/** `earlier` has a reading of each earlier turn, with its `question`. One of them at least `isUnderstood`. */
export function replyToAnswer(answer, earlier, voice) {
  const { book, say, sayAgain } = voice;
  const matter = matterOf(earlier, answer);
  const { question } = earlier.at(-1);
  const answerKind = answerKindOf(answer, asksOfStep(question, book));
  const isLast = earlier.length >= TURNS_BEFORE_CLOSING;
  if (bringsNewMatter(answer, answerKind, matter) && (!isLast || needsCare(answer))) {
    const reply = firstReply(answer, voice);
    return { ...reply, lines: [!needsCare(answer) && say(book.answers.newMatter.heard), ...reply.lines] };
  }

  const kind = fittingKind(answerKind, matter, new RegExp(book.patterns.asksWho, 'i').test(question));
  const close = () => sayAgain(closingOf(kind, matter, book));
  if (kind === 'goodbye') return { lines: [close()], ended: true, free: true };

  const own = book.answers[kind];
  const quote = quoteOf(answer.text);
  const isName = ['work', 'person'].includes(kind);
  const values = { quote: isName ? quote?.replace(new RegExp(book.patterns.hedge, 'gi'), '') : quote };
  // A few words out of their context show little, unless they name a feeling or a situation, or were read closely.
  const isClear = answer.named.length > 0 || Boolean(answer.situation) || Boolean(answer.nuance);
  const showsFeeling = isClear && ['telling', 'confided', 'shared'].includes(kind) && answer.tone === matter.tone;
  const feelings = showsFeeling || answer.picked.length > 0 ? answer.feelings : [];
  // What the answer itself is about comes first, so that the second step is not just another for the first entry.
  const isOnTopic = kind === 'telling' && showsFeeling && answer.tone === 'hard';
  const fresh = isOnTopic ? [pageOf(book, answer.situation), book.feelings[feelings[0]]] : [];
  const pages = [...fresh, ...pagesFor(matter, book)];
  const onlyAsks = ['unsure', 'yesOrNo'].includes(kind);
  const takesStep = matter.tone !== 'pleasant' && !onlyAsks && !['helped', 'notTried'].includes(kind);
  const mayStudy = kindOf(matter.situation) === 'study' && !answer.mayNeedCare && feelings[0] !== 'tired';
  // The matter's other questions would ask again what has just been answered.
  const deeper = needsCare(matter) ? pages : [...fresh, pages.at(-1)];

  return {
    situation: matter.situation,
    feelings,
    offeredFeelings: feelings.length > 0 ? answer.offeredFeelings : [],
    lines: [sayFirst(say, [...fresh, own, pages.at(-1)], 'heard', values)],
    closing: isLast && close(),
    question: isLast ? '' : sayFirst(say, [own, ...deeper], 'questions'),
    ...(takesStep && stepFrom(say, [own, ...pages], { mayStudy, values })),
    ended: isLast,
    free: onlyAsks,
  };
}
