// A recall points to an earlier entry and copies nothing from it. #domain/journal/memory.js fills it in.
import { entryDay } from '#domain/journal/entries.js';
import { quoteOfEntry } from '#domain/journal/memory.js';
import { closeness } from '../../../models/vectors.js';
import { answerKindOf } from '../conversation.js';
import { drawFrom } from '../phrases.js';
import { ranked } from '../reading/chances.js';
import { kindOf } from '../situations.js';
import { readLikely, turnsIn } from './history.js';

/** How close in meaning two entries must be: to be one matter whatever their situations, to be called the same, and so on. */
const CLOSE = { anyway: 0.8, same: 0.55, turned: 0.55, similar: 0.25 };
/** An answer shorter than this, such as "that worked", does not say what did. */
const SAYS_WHAT = 30;

/** The last reflection with a step in the thread that a turn opens. It is often the student's own plan. */
function lastWithStep({ reflection }, turns) {
  const next = reflection && turns.find(({ answered }) => answered === reflection);
  const later =
    next &&
    lastWithStep(
      next,
      turns.filter((turn) => turn !== next),
    );
  return later ?? (reflection?.data.step ? reflection : undefined);
}

const isRecalledIn = (reflections, isIt) => reflections.some(({ data }) => data.recalls?.some(isIt));

const wasRecalledLately = ({ entry }, history) => isRecalledIn(history.lately, ({ entryId }) => entryId === entry.id);

/** "You wrote about this on…", and how the step of the reflection `stepId` went, unless that has been asked. */
function noticing(turn, { stepId, history }, { book, say, seed }) {
  const { memory } = book;
  const isToday = entryDay(turn.entry) === history.today;
  const noticed = drawFrom(memory[(isToday && 'today') || (turn.nearness >= CLOSE.same ? 'same' : 'similar')], seed);
  const isDone = history.doneSteps.includes(stepId);
  const mayAsk = stepId && !isRecalledIn(history.reflections, ({ reflectionId }) => reflectionId === stepId);
  const question = mayAsk && say(isDone ? memory.didItHelp : memory.howItWent);
  if (!question) return { entryId: turn.entry.id, wording: noticed };
  const wording = [noticed, drawFrom(isDone ? memory.stepDone : memory.lastStep, seed)].join(book.space);
  return { entryId: turn.entry.id, reflectionId: stepId, wording, question };
}

/** What a turn says helped: in an answer about this situation, or in an entry of its own that is close to this one. */
function helpIn({ entry, answered, reading, nearness }, { book, seed }) {
  const isAnswer = Boolean(answered) && answerKindOf(reading, true) === 'helped';
  const asked = isAnswer && answered.data.recalls?.find(({ question }) => question);
  const isTip = reading.situation === 'whatHelps' && (answered ? !asked : nearness >= CLOSE.similar);
  if ((isTip || (isAnswer && reading.text.length >= SAYS_WHAT)) && quoteOfEntry(entry))
    return { entryId: entry.id, wording: drawFrom(book.memory.helped, seed) };
  const reflectionId = isAnswer && (asked?.reflectionId ?? (answered.data.step && answered.id));
  return reflectionId && { entryId: entry.id, reflectionId, wording: drawFrom(book.memory.stepHelped, seed) };
}

/** On a good day: the trouble with study that it has come out of. */
function turning(openers, history, { book, seed }) {
  const before = openers.find(
    ({ entry, reading, nearness }) =>
      kindOf(reading.situation) === 'study' &&
      nearness >= CLOSE.turned &&
      quoteOfEntry(entry) &&
      entryDay(entry) !== history.today,
  );
  const isNew = before && !isRecalledIn(history.lately, (one) => one.entryId === before.entry.id && !one.question);
  return isNew ? [{ entryId: before.entry.id, wording: drawFrom(book.memory.turned, seed) }] : [];
}

/** A reflection's `recalls`, for an entry that was understood as `situation`. */
export async function recallsFor(entry, situation, history, voice, context) {
  const turns = turnsIn(history);
  const likely = (await readLikely(turns, situation ?? ranked(entry.chances.situations).find(kindOf), context)).map(
    (turn) => ({
      ...turn,
      nearness: entry.vector && turn.reading.vector && closeness(entry.vector, turn.reading.vector),
    }),
  );
  const openers = likely.filter((turn) => !turn.entry.data.replyTo);
  if (entry.tone === 'pleasant') return turning(openers, history, voice);

  const isAlike = ({ reading, reflection, nearness = CLOSE.similar }) =>
    (nearness >= (situation ? CLOSE.anyway : CLOSE.same) && reading.tone === 'hard') ||
    (situation && nearness >= CLOSE.similar && [reading.situation, reflection?.data.situation].includes(situation));
  const last = openers.find(isAlike);
  const mayAdvise = Boolean(situation ?? last) && !entry.mayNeedCare;
  const unsaid = mayAdvise ? likely.filter((turn) => !wasRecalledLately(turn, history)) : [];
  const helped = unsaid.map((turn) => helpIn(turn, voice)).find(Boolean);
  // Nobody is asked about a step in their grief, or beside their own word on what helped.
  const stepId = last && !helped && situation !== 'loss' && lastWithStep(last, turns)?.id;
  return [last && noticing(last, { stepId, history }, voice), helped].filter(Boolean);
}
