import omit from 'lodash/omit.js';
import { answerKindOf, asksOfStep, replyToAnswer } from './conversation.js';
import { firstReply, isUnderstood, stayBeside } from './firstReply.js';
import { readHistory } from './memory/history.js';
import { recallsFor } from './memory/recalls.js';
import { drawFrom, phrasePicker } from './phrases.js';
import { readEntry } from './reading/index.js';
import { worriesIn } from './reading/worries.js';
import { bookOf, kindOf } from './situations.js';

export const EMPTY_REPLY = { feelings: [], inHands: [], outOfHands: [], question: '', step: '', stepIsStudy: false };

/** `say` never gives what was said lately. `sayAgain` does when nothing else is left, for what cannot be left out. */
function voiceFor({ text, thread }, language, history, now) {
  const seed = `${now} ${text}`;
  const said = [history.said, ...thread.flatMap(({ question, step }) => [question, step])].join('\n');
  const say = phrasePicker(said, history.isOff && seed);
  return { book: bookOf(language), seed, say, sayAgain: (phrases) => say(phrases) ?? drawFrom(phrases, seed) };
}

async function readWithWorries(input, language, context) {
  const entry = await readEntry(input, language, context);
  const isOneThing = ['care', 'choice'].includes(kindOf(entry.situation)) && entry.chances.situations.workload < 0.3;
  return { ...entry, worries: isOneThing || entry.situation === 'loss' ? [] : await worriesIn(entry, context) };
}

async function replyTo(input, language, history, voice, context) {
  let entry = await readWithWorries(input, language, context);
  if (context.concern === 'unclear') {
    const kind = input.thread.length > 0 && answerKindOf(entry, asksOfStep(input.thread.at(-1).question, voice.book));
    return stayBeside(entry, voice, ['didNotHelp', 'notTried'].includes(kind) && voice.book.answers[kind]);
  }

  const quickly = { ...context, models: omit(context.models, 'large') };
  const earlier = await Promise.all(input.thread.map(({ text }) => readWithWorries({ text }, language, quickly)));
  const inThread = earlier.map((turn, at) => ({
    ...turn,
    question: input.thread[at].question,
    ...(turn.worries.length > 0 && { situation: 'workload' }),
  }));
  if (inThread.some(isUnderstood)) return replyToAnswer(entry, inThread, voice);

  if (earlier.length > 0 && !entry.situation) {
    // So far it could only ask. "Exam on Monday" and then "scared" are about the exam.
    const text = [...input.thread, input].map((turn) => turn.text).join('\n');
    const { situation, tone } = await readEntry({ ...input, text }, language, quickly);
    if (tone && tone === entry.tone && kindOf(situation) !== 'choice') entry = { ...entry, situation };
  }
  const reply = firstReply(entry, voice);
  if (!reply.free) return { ...reply, recalls: await recallsFor(entry, reply.situation, history, voice, context) };
  return earlier.length > 1 ? { lines: [voice.sayAgain(voice.book.closing.goodbye)], ended: true, free: true } : reply;
}

/** The built-in engine's reflection on a request, in a language that has wording. docs/reflection.md has both shapes. */
export async function reflect(request, language, context) {
  // After a thread has ended, whatever follows begins anew.
  const turns = request.thread ?? [];
  const input = { ...request, thread: turns.slice(turns.findLastIndex(({ question }) => !question) + 1) };
  const history = await readHistory(input, context);
  const voice = voiceFor(input, language, history, context.now);
  const { lines, closing, question = '', ...reply } = await replyTo(input, language, history, voice, context);

  const { book, sayAgain } = voice;
  const heard = lines.filter(Boolean).join(book.space) || sayAgain(reply.free ? book.unsure.heard : book.listening);
  return { ...EMPTY_REPLY, summary: [heard, closing].filter(Boolean).join('\n\n'), question, ...reply };
}
