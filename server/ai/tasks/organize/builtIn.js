import uniq from 'lodash/uniq.js';
import uniqBy from 'lodash/uniqBy.js';
import { saysNothing } from '#domain/reviews/day.js';
import { sentencesOf } from '#domain/sentences.js';
import { nameKey } from '#domain/text.js';
import { wording } from '../../wording.js';
import { readKinds } from './kinds.js';
import { HOME, isWork, listFor } from './lists.js';

const MOST_IN_A_LIST = 100;
/** Keeps the longest day within the time limit. Lines past it are sorted by their grammar. */
const MOST_LINES_READ = 150;
const phrases = wording('organize');

/** Between two clauses that can each stand alone. "Everything but" and "but also" join none. */
const TURN =
  /(?:[,;]|(?<!thing|\ball|none))\s(?:but(?! also)|so(?= I\b)),?\s+|[,;]\s(?:though|however),?\s+|;\s+|(?:けど|けれども?|な?ので|(?<=[ただすいる])が)、\s*/i;
const BULLET = /^(?:[-*•]\s+|[・●]\s*|\d+[.)]\s+)/;

const tidy = (text) =>
  text
    .trim()
    .replace(BULLET, '')
    .replace(/(?<![.。])[.。]$/, '')
    .replace(/^[a-z](?=[a-z']+\s)/, (letter) => letter.toUpperCase());

const standsAlone = (clause) => /\S\s+\S|[\u3040-\u9fff]{3}/.test(clause);

/** A field's sentences, each with the clauses that it could be split into. */
const sentencesIn = (text, field) =>
  sentencesOf(text)
    .map((sentence) => ({ field, whole: tidy(sentence.text), clauses: sentence.text.split(TURN).map(tidy) }))
    .filter(({ whole }) => !saysNothing(whole))
    .map((sentence) => (sentence.clauses.every(standsAlone) ? sentence : { ...sentence, clauses: [sentence.whole] }));

/** A sentence is split only where its clauses belong in different lists, and none is a setback that was overcome. */
function sortSentence({ field, whole, clauses }, kinds) {
  const parts = clauses.map((line) => ({ line, list: listFor(line, field, kinds.get(line)) }));
  const [first, last] = [parts[0].list, parts.at(-1).list];
  if (parts.every(({ list }) => list === first)) return [{ line: whole, list: first }];
  if (first === 'tomorrow') return [{ line: whole, list: first }];
  if (last === 'done' && first === 'open') return [{ line: whole, list: HOME[field] }];
  return parts;
}

/** The student's own lines under done, open and tomorrow. */
export async function sortDay({ wentWell, improve, sessions }, context) {
  const say = phrases(context.language);
  const review = [...sentencesIn(wentWell, 'wentWell'), ...sentencesIn(improve, 'improve')];
  const notes = sessions.map((session) => sentencesIn(session.notes, 'notes'));
  const lines = uniq([...review, ...notes.flat()].flatMap(({ clauses }) => clauses));
  const kinds = await readKinds(lines.slice(0, MOST_LINES_READ), context);
  const sort = (sentences) => sentences.flatMap((sentence) => sortSentence(sentence, kinds));

  const fromSessions = sessions.flatMap(({ subject, content, followedUp = '' }, index) =>
    [
      ...[content, ...followedUp.split('\n')].map((line) => ({ line: line.trim(), list: 'done' })),
      ...sort(notes[index]),
    ]
      .filter(({ line }) => line)
      .map((item) => ({ ...item, subject })),
  );
  const items = uniqBy(
    [...sort(review), ...fromSessions].map(({ line, list, subject }) => ({
      list,
      text: subject ? say('inSubject', { subject, text: line }) : line,
      chances: kinds.get(line),
    })),
    ({ text }) => nameKey(text),
  );
  const [done, open, tomorrow] = ['done', 'open', 'tomorrow'].map((name) =>
    items
      .filter(({ list }) => list === name)
      .map(({ text }) => text)
      .slice(0, MOST_IN_A_LIST),
  );
  const work = items.find(({ list, chances }) => list === 'open' && isWork(chances));
  if (tomorrow.length === 0 && work) tomorrow.push(say('startWith', work));
  return { done, open, tomorrow };
}
