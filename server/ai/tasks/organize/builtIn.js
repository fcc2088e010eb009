import uniqBy from 'lodash/uniqBy.js';
import { sentencesOf } from '#domain/sentences.js';
import { nameKey } from '#domain/text.js';
import { wording } from '../../wording.js';
import { listFor } from './cues.js';

const MOST_IN_A_LIST = 100;
const phrases = wording('organize');

const TURN = /[,;]?\s(?:but|though|however|so(?= I\b)),?\s+|;\s+|(?:けど|けれども?|ので|(?<=[ただすいる])が)、\s*/i;
const BULLET = /^(?:[-*•]\s+|[・●]\s*|\d+[.)]\s+)/;

const tidy = (text) =>
  text
    .trim()
    .replace(BULLET, '')
    .replace(/(?<![.。])[.。]$/, '')
    .replace(/^[a-z](?=[a-z']+\s)/, (letter) => letter.toUpperCase());

/** A sentence is split at a "but" or a "so" only when its halves belong in different lists. */
function sortSentence(sentence, field) {
  const parts = sentence.split(TURN).map((text) => ({ text, list: listFor(text, field) }));
  const mixed = parts.some(({ list }) => list !== parts[0].list);
  return mixed ? parts : [{ text: sentence, list: parts[0].list }];
}

const sortText = (text, field) =>
  sentencesOf(text)
    .flatMap((sentence) => sortSentence(sentence.text, field))
    .map((item) => ({ ...item, text: tidy(item.text) }))
    .filter((item) => /[\p{L}\p{N}]/u.test(item.text));

/** The student's own lines under done, open and tomorrow. */
export function sortDay({ wentWell, improve, sessions }, language) {
  const say = phrases(language);
  const fromSessions = sessions.flatMap(({ subject, content, notes, followedUp = '' }) =>
    [
      ...[content, ...followedUp.split('\n')].map((text) => ({ text: text.trim(), list: 'done' })),
      ...sortText(notes, 'notes'),
    ]
      .filter(({ text }) => text)
      .map(({ text, list }) => ({ list, text: subject ? say('inSubject', { subject, text }) : text })),
  );
  const items = uniqBy(
    [...sortText(wentWell, 'wentWell'), ...sortText(improve, 'improve'), ...fromSessions],
    ({ text }) => nameKey(text),
  );
  const [done, open, tomorrow] = ['done', 'open', 'tomorrow'].map((name) =>
    items
      .filter(({ list }) => list === name)
      .map(({ text }) => text)
      .slice(0, MOST_IN_A_LIST),
  );
  if (tomorrow.length === 0 && open.length > 0) tomorrow.push(say('startWith', { text: open[0] }));
  return { done, open, tomorrow };
}
