import sumBy from 'lodash/sumBy.js';
import { TRAIT_OF_KIND } from '#domain/essay/grading.js';
import { levelOf } from '../english/dictionary.js';
import { LONG_PARAGRAPH } from '../scoring/measures.js';
import { wordsIn } from '../scoring/padding.js';

const FEWEST_TO_DESCRIBE = 12;

export const has = (notices, ...kinds) => notices.some(({ kind }) => kinds.includes(kind));

/** Whether there is no connected writing of the student's own to comment on. */
export const isUnreadable = ({ notices, content }) => has(notices, 'scrambled') || content.length === 0;

function faultsOf(trait, { groups }, { say, quote }) {
  const own = groups.filter(({ kind }) => TRAIT_OF_KIND[kind] === trait);
  if (own.length === 0) return undefined;
  const [{ kind, from, to }] = own;
  const count = sumBy(own, 'count');
  const values = { count, kind: say(`kinds.${kind}`), from: quote(from), to: quote(to) };
  return say(`faults.${count === 1 ? 'one' : own[0].count > 1 ? 'mostly' : 'several'}`, values);
}

function task({ notices, words, wordRange, relevance }, evidence, { say, quote, quoteAll, join }) {
  const { genre, stance, example, reason, explains, first } = evidence;
  const keywords = (list) => quoteAll(list.slice(0, 3).map(({ text }) => text));
  if (relevance.offTopic) return say('task.offTopic', { words: keywords(relevance.missed) });
  const inRange = wordRange && !has(notices, 'tooShort', 'tooLong');
  const length = say(`task.${inRange ? 'inRange' : wordRange ? 'outOfRange' : words < 60 ? 'brief' : 'length'}`, {
    words,
  });
  const support = example
    ? say('task.example', { quote: quote(example.text) })
    : genre === 'opinion' && say(reason || explains ? 'task.noExample' : 'task.noReason');
  if (genre === 'opinion')
    return join(stance ? say('task.stance', { quote: quote(stance.text) }) : say('task.noStance'), support, length);
  const subject =
    relevance.used.length > 0
      ? say('task.keywords', { words: keywords(relevance.used) })
      : first && say('task.opens', { quote: quote(first.text) });
  return join(subject, support, length);
}

function organisation(
  { paragraphs, words },
  { genre, links, overlong, first, greets, signsOff },
  { say, quote, quoteAll, join },
) {
  const linking =
    links.length > 0
      ? say(links.length > 1 ? 'organisation.links' : 'organisation.oneLink', { words: quoteAll(links) })
      : first && say('organisation.noLinks', { quote: quote(first.text) });
  const layout =
    genre === 'email'
      ? say(greets && signsOff ? 'organisation.framed' : 'organisation.unframed')
      : paragraphs > 1
        ? paragraphs <= 6 && say('organisation.paragraphs', { count: paragraphs })
        : words > LONG_PARAGRAPH && say('organisation.oneBlock');
  return (
    join(
      linking,
      overlong ? say('organisation.overlong', { quote: quote(overlong.text), words: wordsIn([overlong]) }) : layout,
    ) || say('tooLittle')
  );
}

function vocabulary({ content }, evidence, voice) {
  const { say, quote, quoteAll, join } = voice;
  const { apt, repeated } = evidence;
  const everyday = [
    ...new Set(
      content
        .filter(({ tag, root }) => (tag === 'ADJ' || tag === 'V') && levelOf(root) === 10 && root !== 'last')
        .map(({ word }) => word),
    ),
  ].slice(0, 3);
  return (
    join(
      apt.length > 0
        ? say(apt.length > 1 ? 'vocabulary.apt' : 'vocabulary.oneApt', { words: quoteAll(apt) })
        : everyday.length > 0 && say('vocabulary.everyday', { words: quoteAll(everyday) }),
      repeated && say('vocabulary.repeated', { word: quote(repeated.word), count: repeated.count }),
      faultsOf('vocabulary', evidence, voice),
    ) || say('tooLittle')
  );
}

function grammar(_reading, evidence, voice) {
  const { say, quote, join } = voice;
  const { complex, longest } = evidence;
  const range = complex
    ? say('grammar.complex', { quote: quote(complex.text) })
    : longest &&
      say(wordsIn([longest]) < 13 ? 'grammar.simple' : 'grammar.longest', {
        quote: quote(longest.text),
        words: wordsIn([longest]),
      });
  return join(faultsOf('grammar', evidence, voice) ?? say('grammar.clean'), range);
}

const mechanics = ({ words }, evidence, voice) =>
  faultsOf('mechanics', evidence, voice) ?? voice.say('mechanics.clean', { words });

const COMMENTS = { task, organisation, vocabulary, grammar, mechanics };

/** A comment for each trait. */
export const commentsOn = (reading, evidence, voice) =>
  Object.fromEntries(
    Object.entries(COMMENTS).map(([trait, comment]) => [
      trait,
      isUnreadable(reading) || reading.words < FEWEST_TO_DESCRIBE
        ? (faultsOf(trait, evidence, voice) ?? voice.say('tooLittle'))
        : comment(reading, evidence, voice),
    ]),
  );
