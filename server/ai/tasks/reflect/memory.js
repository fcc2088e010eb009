// What the companion remembers. It keeps nothing of its own: each time, it reads the student's live records.
import keyBy from 'lodash/keyBy.js';
import orderBy from 'lodash/orderBy.js';
import uniq from 'lodash/uniq.js';
import { entryDay } from '#domain/journal/entries.js';
import { quoteOfEntry } from '#domain/journal/memory.js';
import { isOutdated } from '#domain/records/reflection.js';
import { closeness } from '../../models/vectors.js';
import { answerKindOf } from './conversation.js';
import { drawFrom } from './phrases.js';
import { chancesOf, passagesOf } from './reading/chances.js';
import { readPassage } from './reading/index.js';
import { kindOf } from './situations.js';

const DAY_MS = 86_400_000;
const REMEMBERED_DAYS = 90;
const UNREPEATED_DAYS = 14;

// The words of this many entries are glanced at, to choose the few that the meaning model reads.
const GLANCED_AT = 60;
const GLANCE_LENGTH = 300;
const READ = { alike: 8, helpful: 4, answers: 4 };

/** How close in meaning two entries must be, to be about the same thing whatever their situations, and so on. */
const CLOSE = { anyway: 0.8, same: 0.55, turned: 0.55, similar: 0.25 };

const NOTHING = { entries: [], reflections: [], doneSteps: [], said: '' };

/** The student's recent entries and reflections, the latest first, and all that was `said` in the last fortnight. */
export async function readHistory({ memory, entryId, text }, { readRecords, now }) {
  if (memory === false || !readRecords) return NOTHING;
  if ((await readRecords('journalMemory')).some(({ data }) => !data.on)) return NOTHING;

  const within = (days) => (record) => now - Date.parse(record.data.createdAt) <= days * DAY_MS;
  const recent = async (type) =>
    orderBy((await readRecords(type)).filter(within(REMEMBERED_DAYS)), 'data.createdAt', 'desc');
  const [entries, reflections, followUps] = await Promise.all(['mood', 'reflection', 'followUp'].map(recent));
  const own = entries.find((entry) => (entryId ? entry.id === entryId : within(1)(entry) && entry.data.text === text));
  const wordsOf = ({ data }) => [
    data.summary,
    data.question,
    data.step,
    ...(data.recalls ?? []).map((one) => one.question),
  ];
  return {
    today: own && entryDay(own),
    entries: entries.filter(
      (entry) => entry !== own && entry.data.text?.trim() && !(own && entryDay(entry) > entryDay(own)),
    ),
    reflections,
    doneSteps: followUps.filter(({ data }) => data.done).map(({ data }) => data.sourceId),
    said: reflections.filter(within(UNREPEATED_DAYS)).flatMap(wordsOf).join('\n'),
  };
}

/** The earlier entries that may bear on this situation, the latest first, each with its `reflection` and `reading`. */
async function readLikely(situation, { entries, reflections }, context) {
  const reflectionOf = keyBy(reflections.toReversed(), 'data.sourceId');
  const reflectionsById = keyBy(reflections, 'id');
  const all = entries.map((entry) => {
    const reflection = reflectionOf[entry.id];
    const isCurrent = reflection && !isOutdated(reflection.data, entry.data);
    return { entry, reflection: isCurrent ? reflection : undefined, answers: reflectionsById[entry.data.replyTo] };
  });
  const isAbout = (reflection) => Boolean(situation) && reflection?.data.situation === situation;

  const openers = all.filter(({ entry }) => !entry.data.replyTo);
  const glanced = openers.slice(0, GLANCED_AT);
  const glances = await passagesOf(
    glanced.map(({ entry }) => entry.data.text.slice(0, GLANCE_LENGTH)),
    {},
  );
  const chances = glances.map((passage) => chancesOf('situation', passage));
  const likeliest = (name, count) =>
    orderBy(glanced, (one) => -chances[glanced.indexOf(one)][name] || 0).slice(0, count);
  const chosen = uniq([
    ...openers.filter(({ reflection }) => isAbout(reflection)).slice(0, 2),
    ...likeliest(situation, READ.alike),
    ...likeliest('whatHelps', READ.helpful),
    ...all.filter(({ answers }) => isAbout(answers)).slice(0, READ.answers),
  ]).sort((a, b) => all.indexOf(a) - all.indexOf(b));

  const passages = await passagesOf(
    chosen.map(({ entry }) => entry.data.text),
    context,
  );
  return chosen.map((one, at) => ({ ...one, reading: readPassage(passages[at], { mood: one.entry.data.mood }) }));
}

/** "You wrote about this on…", and how its step went, unless that has been asked already. */
function noticing({ entry, reflection, nearness }, situation, history, { book, say, seed }) {
  const { memory } = book;
  const isToday = entryDay(entry) === history.today;
  const noticed = drawFrom(memory[(isToday && 'today') || (nearness >= CLOSE.same ? 'same' : 'similar')], seed);
  const wasAsked = history.reflections.some(({ data }) =>
    data.recalls?.some((one) => one.reflectionId === reflection?.id),
  );
  const isDone = history.doneSteps.includes(reflection?.id);
  const question =
    reflection?.data.step && !wasAsked && situation !== 'loss' && say(isDone ? memory.didItHelp : memory.howItWent);
  if (!question) return { entryId: entry.id, wording: noticed };
  const wording = [noticed, drawFrom(isDone ? memory.stepDone : memory.lastStep, seed)].join(book.space);
  return { entryId: entry.id, reflectionId: reflection.id, wording, question };
}

/** What helped: by an answer in a thread on this situation, or by an entry of its own that is close to this one. */
function whatHelped(earlier, { book, seed }) {
  for (const { entry, answers, reading, nearness } of earlier) {
    const isAnswer = answers && answerKindOf(reading) === 'helped';
    const asked = isAnswer && answers.data.recalls?.find(({ question }) => question);
    const saysWhat = reading.situation === 'whatHelps' && (isAnswer || nearness >= CLOSE.similar);
    if ((saysWhat || (isAnswer && !asked)) && quoteOfEntry(entry))
      return { entryId: entry.id, wording: drawFrom(book.memory.helped, seed) };
    if (asked)
      return { entryId: entry.id, reflectionId: asked.reflectionId, wording: drawFrom(book.memory.stepHelped, seed) };
  }
  return undefined;
}

/** A reflection's `recalls` (see #domain/journal/memory.js) for an entry that was understood as `situation`. */
export async function recallsFor(entry, situation, history, voice, context) {
  const earlier = (await readLikely(situation, history, context)).map((one) => ({
    ...one,
    nearness: entry.vector && one.reading.vector ? closeness(entry.vector, one.reading.vector) : undefined,
  }));
  const openers = earlier.filter((one) => !one.entry.data.replyTo);

  if (entry.tone === 'pleasant') {
    const before = openers.find(
      ({ reading, nearness, entry: old }) =>
        kindOf(reading.situation) === 'study' &&
        nearness >= CLOSE.turned &&
        quoteOfEntry(old) &&
        entryDay(old) !== history.today,
    );
    return before ? [{ entryId: before.entry.id, wording: drawFrom(voice.book.memory.turned, voice.seed) }] : [];
  }

  const isAlike = ({ reading, reflection, nearness = CLOSE.similar }) =>
    (nearness >= CLOSE.anyway && reading.tone !== 'pleasant') ||
    (situation && nearness >= CLOSE.similar && [reading.situation, reflection?.data.situation].includes(situation));
  const last = openers.find(isAlike);
  const helped = kindOf(situation) !== 'care' && situation && whatHelped(earlier, voice);
  const noticed = last && noticing(last, situation, history, voice);
  return [helped, noticed]
    .filter(Boolean)
    .sort((a, b) => Boolean(a.question) - Boolean(b.question) || (a === noticed ? -1 : 1));
}
