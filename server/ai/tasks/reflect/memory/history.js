// The companion keeps nothing of its own. Each time, it reads the student's live records.
import keyBy from 'lodash/keyBy.js';
import orderBy from 'lodash/orderBy.js';
import pick from 'lodash/pick.js';
import uniq from 'lodash/uniq.js';
import { concernOf } from '#domain/journal/crisis.js';
import { entryDay } from '#domain/journal/entries.js';
import { isOutdated } from '#domain/records/reflection.js';
import { chancesOf, passagesOf } from '../reading/chances.js';
import { readPassage } from '../reading/index.js';
import { readWords } from '../words/index.js';

const DAY_MS = 86_400_000;
const REMEMBERED_DAYS = 90;
const UNREPEATED_DAYS = 14;

// The words of this many entries are glanced at, to choose the few that the meaning model reads.
const GLANCED_AT = 60;
const GLANCE_LENGTH = 300;
const READ = { reflectedOn: 2, alike: 8, helpful: 4, answers: 4 };

const NOTHING = { isOff: true, entries: [], reflections: [], lately: [], doneSteps: [], said: '' };

const placeOf = (entry) => `${entryDay(entry)} ${entry.data.createdAt}`;

const wordsOf = ({ data }) => [
  data.summary,
  data.question,
  data.step,
  ...(data.recalls ?? []).map((one) => one.question),
];

/**
 * The `entries` before this one and the recent `reflections`, the latest first. `lately` has the reflections of the last
 * fortnight, and `said` all their words. `doneSteps` are the ids of those whose step was ticked off.
 */
export async function readHistory({ memory, entryId, text }, { readRecords, now }) {
  if (memory === false || !readRecords) return NOTHING;
  if ((await readRecords('journalMemory')).some(({ data }) => !data.on)) return NOTHING;

  const within = (days) => (record) => now - Date.parse(record.data.createdAt) <= days * DAY_MS;
  const [entries, reflections, followUps] = await Promise.all(
    ['mood', 'reflection', 'followUp'].map((type) => readRecords(type)),
  );
  const own = entries.find((entry) => (entryId ? entry.id === entryId : within(1)(entry) && entry.data.text === text));
  const isEarlier = (entry) => entry !== own && (!own || placeOf(entry) <= placeOf(own));
  const lately = reflections.filter(within(UNREPEATED_DAYS));
  return {
    today: own && entryDay(own),
    entries: orderBy(
      entries.filter((entry) => within(REMEMBERED_DAYS)(entry) && isEarlier(entry) && entry.data.text?.trim()),
      placeOf,
      'desc',
    ),
    reflections: orderBy(reflections.filter(within(REMEMBERED_DAYS)), 'data.createdAt', 'desc'),
    lately,
    said: lately.flatMap(wordsOf).join('\n'),
    doneSteps: followUps.filter(({ data }) => data.done).map(({ data }) => data.sourceId),
  };
}

/** Each entry as `{entry, reflection, answered}`: its latest reflection if that is current, and the one it answers. */
export function turnsIn({ entries, reflections }) {
  const [bySource, byId] = [keyBy(reflections.toReversed(), 'data.sourceId'), keyBy(reflections, 'id')];
  return entries.map((entry) => {
    const reflection = bySource[entry.id];
    const isCurrent = reflection && !isOutdated(reflection.data, entry.data);
    return { entry, reflection: isCurrent ? reflection : undefined, answered: byId[entry.data.replyTo] };
  });
}

/** The turns that may bear on a situation, in their order, each with a `reading`. A dark moment is not brought up again. */
export async function readLikely(turns, situation, context) {
  const isAbout = (reflection) => Boolean(situation) && reflection?.data.situation === situation;
  const openers = turns.filter(({ entry }) => !entry.data.replyTo);
  const glances = openers.slice(0, GLANCED_AT).map((turn) => ({
    turn,
    chances: chancesOf('situation', readWords(turn.entry.data.text.slice(0, GLANCE_LENGTH))),
  }));
  const likeliest = (name) => orderBy(glances, ({ chances }) => chances[name] ?? 0, 'desc').map(({ turn }) => turn);
  const likely = uniq([
    ...openers.filter(({ reflection }) => isAbout(reflection)).slice(0, READ.reflectedOn),
    ...likeliest(situation).slice(0, READ.alike),
    ...likeliest('whatHelps').slice(0, READ.helpful),
    ...turns.filter(({ answered }) => isAbout(answered)).slice(0, READ.answers),
  ]);

  const chosen = turns.filter((turn) => likely.includes(turn) && concernOf(turn.entry.data.text) === 'none');
  const passages = await passagesOf(
    chosen.map(({ entry }) => entry.data.text),
    { ...context, models: pick(context.models, 'meaning') },
  );
  return chosen.map((turn, at) => ({ ...turn, reading: readPassage(passages[at], { mood: turn.entry.data.mood }) }));
}
