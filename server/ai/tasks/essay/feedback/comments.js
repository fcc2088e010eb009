import sumBy from 'lodash/sumBy.js';
import { TRAIT_OF_KIND } from '#domain/essay/grading.js';
import { levelOf } from '../english/dictionary.js';
import { LONG_PARAGRAPH } from '../scoring/measures.js';
import { wordsIn } from '../scoring/padding.js';

const FEWEST_TO_DESCRIBE = 12;

export const has = (notices, ...kinds) => notices.some(({ kind }) => kinds.includes(kind));

/** Whether there is no connected writing of the student's own to comment on. */
export const isUnreadable = ({ notices, content }) => has(notices, 'scrambled', 'nonsense') || content.length === 0;

function faultsOf(trait, { groups }, { say, quote }) {
  const own = groups.filter(({ kind }) => TRAIT_OF_KIND[kind] === trait);
  if (own.length === 0) return undefined;
  const [{ kind, from, to }] = own;
  const count = sumBy(own, 'count');
  const values = { count, kind: say(`kinds.${kind}`), from: quote(from), to: quote(to) };
  return say(`faults.${count === 1 ? 'one' : own[0].count > 1 ? 'mostly' : 'several'}`, values);
}

function task({ notices, words, wordRange, meaning }, evidence, { say, quote, join }) {
  const { genre, stance, example, reason, explains, first } = evidence;
  if (has(notices, 'offTopic')) return say('task.offTopic', { subject: quote(meaning.subject) });
  if (has(notices, 'saysLittle')) return say('task.saysLittle');
  const inRange = wordRange && !has(notices, 'tooShort', 'tooLong');
  const length = say(`task.${inRange ? 'inRange' : wordRange ? 'outOfRange' : words < 60 ? 'brief' : 'length'}`, {
    words,
  });
  if (!meaning) return join(say('task.unchecked'), length);
  const support = example
    ? say('task.example', { quote: quote(example.text) })
    : genre === 'opinion' && say(reason || explains ? 'task.noExample' : 'task.noReason');
  if (genre === 'opinion')
    return join(stance ? say('task.stance', { quote: quote(stance.text) }) : say('task.noStance'), support, length);
  const subject =
    meaning.nearest && !meaning.doubts.some(({ kind }) => kind === 'offTopic')
      ? say('task.nearest', { quote: quote(meaning.nearest.text) })
      : first && say('task.opens', { quote: quote(first.text) });
  return join(subject, support, length);
}

function organisation(
  { paragraphs, words, notices },
  { genre, links, overlong, first, greets, signsOff },
  { say, quote, quoteAll, join },
) {
  if (has(notices, 'disordered')) return say('organisation.disordered');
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
  const { complex, longest, awkward } = evidence;
  const range = complex
    ? say('grammar.complex', { quote: quote(complex.text) })
    : longest &&
      say(wordsIn([longest]) < 13 ? 'grammar.simple' : 'grammar.longest', {
        quote: quote(longest.text),
        words: wordsIn([longest]),
      });
  const faults = faultsOf('grammar', evidence, voice);
  if (awkward) return join(faults, say('grammar.awkward', { quote: quote(awkward.text) }));
  return join(faults ?? say('grammar.clean'), range);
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
