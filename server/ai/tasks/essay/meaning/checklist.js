import max from 'lodash/max.js';
import { closeness } from '../../../models/vectors.js';
import { ASKS_FOR_LETTER, ENDING, EXAMPLE, GREETING, NEW_POINT, REASON, STANCE, found } from '../scoring/signposts.js';
import { JUDGES, chanceOf } from './judges.js';

const LIKE = { sure: 0.5, unsure: 0.3 };
const PURPOSE = { sure: 0.6, unsure: 0.4 };
const FEWEST_WORDS = 4;

const marked = (pattern) => (sentence) => found(pattern, sentence.text).length > 0;
const asks = ({ text }) =>
  /\?["”]?$|\b(?:like|want|need) to (?:know|ask)\b|\b(?:let me know|tell me) (?:wh|how|if)/i.test(text);
const tellsOfEvent = ({ tokens }) => tokens.some(({ tag, form }) => tag === 'V' && form === 'past');
const givesView = (sentence) => marked(STANCE)(sentence) || /^(?:Yes|No)\b/.test(sentence.text);
const givesReason = (sentence) =>
  marked(NEW_POINT)(sentence) || (marked(REASON)(sentence) && !/\breasons\b/.test(sentence.text));
const givesExample = (sentence) =>
  marked(EXAMPLE)(sentence) || (tellsOfEvent(sentence) && /\b(?:I|[Mm]y|[Ww]e)\b/.test(sentence.text));

/**
 * How each point is told, beside its likeness to the bank's sentences: by a `sign` in the wording, or by the meaning
 * model's judge of a sentence's `purpose`. Where `only` is set, likeness is not enough.
 */
const WAYS = [
  [/^(opinion|choice|proposal)$/, { sign: givesView }],
  [/^(reason|twoReasons|twoCauses|twoPoints)$/, { sign: givesReason, afterView: true }],
  [/^(example|experience|story)$/, { sign: givesExample, only: true }],
  [/^conclusion$/, { sign: marked(ENDING), only: true }],
  [/questions?$/i, { sign: asks, only: true }],
  [/^problem$/, { purpose: 'problem', only: true }],
  [/requests?$/i, { purpose: 'request', only: true }],
  [/^apology$/, { purpose: 'apology', only: true }],
  [/^thanks$/, { purpose: 'thanks', only: true }],
  [/^(suggestion|twoSuggestions|twoTips)$/, { purpose: 'suggestion' }],
];

/** 2 when a sentence surely meets the point, 1 when it may, and 0 when it does not. */
function strengthOf(sentence, vector, { sign, purpose, only }, likes) {
  const graded = (value, { sure, unsure }) => Number(value >= sure) + Number(value >= unsure);
  const likeness = graded(max(likes.map((one) => closeness(one, vector))), LIKE);
  return Math.max(
    sign?.(sentence) ? 2 : 0,
    purpose ? graded(chanceOf(JUDGES[purpose], vector), PURPOSE) : 0,
    only ? Number(likeness === 2) : likeness,
  );
}

/** `{key, met, quote?}` for a point `{key, count, like}`. `met` is null when it cannot be told. */
export async function tick({ key, count = 1, like = [] }, { sentences, vectors }, meaning) {
  const way = WAYS.find(([keys]) => keys.test(key))?.[1] ?? {};
  const likes = like.length > 0 ? await meaning.embed(like) : [];
  const rated = sentences
    .map((sentence, at) => ({ sentence, strength: strengthOf(sentence, vectors[at], way, likes) }))
    .filter(({ sentence }) => !GREETING.test(sentence.text) || sentence.tokens.length > 2 * FEWEST_WORDS)
    .filter(({ sentence }) => sentence.tokens.length >= FEWEST_WORDS || way.sign?.(sentence))
    // A sentence that only states or restates the view is like any reason for it, and is not one.
    .filter(({ sentence }, at, all) => {
      const restates = (at === 0 || at === all.length - 1) && givesView(sentence);
      return !way.afterView || (!marked(ENDING)(sentence) && (!restates || way.sign(sentence)));
    });
  const sure = rated.filter(({ strength }) => strength === 2).map(({ sentence }) => sentence);
  if (sure.length >= count) return { key, met: true, quote: (sure.find(way.sign ?? Boolean) ?? sure[0]).text };
  // Reasons may be any at all, and one sentence may make two requests.
  const possible = rated.filter(({ strength }) => strength > 0 || way.afterView).length;
  return { key, met: possible >= (way.purpose ? 1 : count) ? null : false };
}

const ASKED_IN_LETTER = {
  problem:
    /\b(?:describe|explain|report|mention)\w* (?:\w+ ){0,2}problems?\b|\bcomplain|(?:問題|不具合)点?を.{0,4}(?:説明|述べ|伝え)|苦情/i,
  request: /\bmak\w+ (?:\w+ ){0,2}requests?\b|\bask (?:for|them to)\b|(?:要望|依頼|お願い)を/i,
  question: /\bask\w* (?:\w+ ){0,2}questions?\b|質問を/i,
  apology: /\bapologi[sz](?:e|ing)\b|謝罪|おわび|お詫び/i,
  thanks: /(?:^|[.,] |and |to )thank(?:ing)? (?!you)|お礼|感謝を/i,
};

/** The parts that a letter's prompt asks for by name, and that the letter surely lacks. */
export async function partsMissing(prompt, read, meaning) {
  const asked = Object.keys(ASKED_IN_LETTER).filter(
    (key) => ASKS_FOR_LETTER.test(prompt) && ASKED_IN_LETTER[key].test(prompt),
  );
  const ticks = await Promise.all(asked.map((key) => tick({ key }, read, meaning)));
  return ticks.filter(({ met }) => met === false).map(({ key }) => key);
}
