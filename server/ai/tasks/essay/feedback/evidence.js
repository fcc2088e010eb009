import groupBy from 'lodash/groupBy.js';
import maxBy from 'lodash/maxBy.js';
import sumBy from 'lodash/sumBy.js';
import uniq from 'lodash/uniq.js';
import uniqBy from 'lodash/uniqBy.js';
import { levelOf } from '../english/dictionary.js';
import { setOf } from '../english/lists.js';
import { flowOf } from '../scoring/flow.js';
import { LONG_SENTENCE, kindOf, richnessOf, weightOf } from '../scoring/measures.js';
import { wordsIn } from '../scoring/padding.js';
import { awkwardnessOf } from '../scoring/score.js';
import {
  ASKS_FOR_LETTER,
  CLAUSE_OPENERS,
  ENDING,
  EXAMPLE,
  GREETING,
  LINKS,
  REASON,
  SIGN_OFF,
  STANCE,
  found,
} from '../scoring/signposts.js';

const PLAIN_WORDS = setOf('good bad nice big thing very fun happy interesting important many');
const PLAIN_LINKS = setOf('but so also then because since while');
const ASKS_OPINION = /\b(agree|opinion|should|prefer|better|advantages?|support|do you think)\b|賛成|反対|意見|べき/i;

const NOTICEABLY_AWKWARD = 0.25;

const oddness = (sentence) => flowOf([sentence]).functionSurprisal;

function genreOf({ essay, prompt, text }) {
  if (GREETING.test(essay) || ASKS_FOR_LETTER.test(prompt)) return 'email';
  if (
    /\b(graphs?|charts?|diagrams?|tables?|maps?|plans) (below|shows?|illustrates?)\b|グラフ/i.test(`${prompt} ${text}`)
  )
    return 'chart';
  return ASKS_OPINION.test(prompt) || (!prompt.trim() && found(STANCE, text).length > 1) ? 'opinion' : 'description';
}

/** The faulty words with a word on each side, as written and as mended, so that the student can find the place. */
function inContext(essay, { start, end, replacement }) {
  const lead = essay.slice(Math.max(0, start - 20), start).match(/(?<![\p{L}'’])[\p{L}'’]+ $/u)?.[0] ?? '';
  const tail = essay.slice(end, end + 20).match(/^ [\p{L}'’]+(?![\p{L}'’])/u)?.[0] ?? '';
  return { lead, tail, from: essay.slice(start, end), to: replacement };
}

/** "many → a lot of" makes sense only beside "informations → information". */
function withNextChange(fault, changes) {
  const next = changes.find(({ start }) => start === fault.end + 1);
  return next ? { ...fault, end: next.end, replacement: `${fault.replacement} ${next.replacement}` } : fault;
}

function faultGroups({ essay, faults, changes }) {
  const touched = (from, to) => changes.some(({ start, end }) => start < to && from < end);
  return Object.entries(groupBy(faults, kindOf))
    .map(([kind, all]) => {
      const first = withNextChange(
        maxBy(all, (fault) => weightOf(fault) + Number(fault.alone)),
        changes,
      );
      const { lead, tail, from, to } = inContext(essay, first);
      const alone = kind === 'spelling' && first.why !== 'spelling.confused';
      const left = alone || touched(first.start - lead.length, first.start) ? '' : lead;
      const right = alone || touched(first.end, first.end + tail.length) ? '' : tail;
      return {
        kind,
        count: all.length,
        weight: sumBy(all, weightOf),
        from: left + from + right,
        to: left + to + right,
      };
    })
    .sort((a, b) => b.weight - a.weight);
}

function mostRepeated({ content, keywords }) {
  const given = new Set(keywords.map(({ root }) => root));
  const own = content.filter(({ root, tag }) => !given.has(root) && tag !== 'NAME');
  const uses = maxBy(Object.values(groupBy(own, 'root')), 'length');
  return uses?.length >= Math.max(4, content.length / 14) ? { word: uses[0].word, count: uses.length } : undefined;
}

/** The places in this essay that feedback can point at. Anything may be missing. Praise quotes only what was right. */
export function evidenceIn(reading) {
  const { essay, text, content, keywords } = reading;
  const sentences = reading.sentences.filter((sentence) => wordsIn([sentence]) >= 3 && !GREETING.test(sentence.text));
  const holding = (pattern, among = sentences) => among.find((sentence) => found(pattern, sentence.text).length > 0);
  const mended = new Set(reading.faults.flatMap(({ replacement }) => replacement.toLowerCase().split(' ')));
  const written = new Set(essay.toLowerCase().match(/[a-z]+/g));
  const given = new Set(keywords.map(({ root }) => root));
  const apt = content.filter(
    ({ word, root, tag }) =>
      tag !== 'NAME' &&
      written.has(word) &&
      !mended.has(word) &&
      !given.has(root) &&
      levelOf(root) > 10 &&
      richnessOf({ root }) >= 0.7,
  );
  const hasClause = ({ tokens }) =>
    tokens.length > 9 &&
    tokens.some(({ tag, word }) => (tag === 'SUB' || tag === 'REL') && found(CLAUSE_OPENERS, word).length > 0);
  const links = uniq(found(LINKS, text));
  // A sentence that states a view or counts the reasons is short on purpose.
  const isShort = (sentence) =>
    sentence && wordsIn([sentence]) <= 8 && !holding(STANCE, [sentence]) && !holding(REASON, [sentence]);

  return {
    genre: genreOf(reading),
    first: sentences[0],
    last: sentences.at(-1),
    stance: holding(STANCE, [...sentences.slice(0, 3), ...sentences.slice(-2)]),
    reason: holding(
      REASON,
      sentences.filter(({ text }) => !/\breasons\b/i.test(text)),
    ),
    // The sentence after the position usually gives the reason, whether or not a word marks it.
    explains: sentences.length >= 4,
    example: holding(EXAMPLE),
    ending: holding(ENDING, sentences.slice(-3)) ?? holding(STANCE, sentences.slice(2).slice(-1)),
    greets: GREETING.test(essay),
    signsOff: SIGN_OFF.test(essay.slice(-120)),
    links: [...links.filter((link) => !PLAIN_LINKS.has(link)), ...links.filter((link) => PLAIN_LINKS.has(link))].slice(
      0,
      3,
    ),
    apt: uniqBy(apt, 'root')
      .sort((a, b) => richnessOf(b) - richnessOf(a))
      .slice(0, 3)
      .map(({ word }) => word),
    plain: reading.sentences
      .flatMap(({ tokens }) => tokens)
      .find(
        ({ lemma, word, tag, prev, next }) =>
          PLAIN_WORDS.has(lemma) &&
          PLAIN_WORDS.has(word.replace(/s$/, '')) &&
          !given.has(lemma) &&
          (lemma !== 'fun' || tag === 'ADJ' || prev.lemma === 'be') &&
          next.word !== 'much',
      ),
    repeated: mostRepeated(reading),
    complex: maxBy(
      sentences.filter((sentence) => sentence.clean && hasClause(sentence) && wordsIn([sentence]) <= 30),
      (sentence) => Math.min(14, wordsIn([sentence])),
    ),
    longest: maxBy(sentences, (sentence) => wordsIn([sentence])),
    overlong: sentences.find((sentence) => wordsIn([sentence]) > LONG_SENTENCE),
    shortPair: sentences.map((sentence, index) => [sentence, sentences[index + 1]]).find((pair) => pair.every(isShort)),
    awkward: awkwardnessOf(reading.measures) > NOTICEABLY_AWKWARD ? maxBy(sentences, oddness) : undefined,
    groups: faultGroups(reading),
  };
}
