// What can be read from an entry's words alone. It is one source among several, and the only one without the models.
import { isHard } from '#domain/journal/feelings.js';
import { clausesOf } from './clauses.js';
import { english } from './english/index.js';
import { stemsOf } from './english/terms.js';
import { japanese } from './japanese/index.js';
import { isGrave, troubleIn } from './topics.js';

const UNSPACED = /[\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}ー]+/gu;
const TOKEN = /[a-z]+|\d+|[?!+,、]|\p{Extended_Pictographic}/gu;

/** Every run of `length` items. */
const runsOf = (items, length) => items.slice(length - 1).map((_, start) => items.slice(start, start + length));

/** Kinds of term, each with its share of the weight. Pieces of words let a typo count as the word. */
function termSets(text, clauses) {
  const tokens = (english.plain(text).match(TOKEN) ?? []).map((token) => token.replace(/\d+/, (n) => (+n ? '9' : '0')));
  const unspaced = japanese.plain(text).match(UNSPACED) ?? [];
  return [
    [2, clauses.flatMap(({ plain }) => stemsOf(plain).map(({ term }) => term))],
    [1.5, runsOf(['^', ...tokens, '$'], 2).map((pair) => pair.join(' '))],
    [1.5, tokens.filter((token) => !/[a-z]/.test(token))],
    [2, tokens.flatMap((token) => runsOf([...`<${token}>`], 4).map((piece) => `~${piece.join('')}`))],
    [3, unspaced.flatMap((run) => [1, 2, 3].flatMap((length) => runsOf([...run], length).map((one) => one.join(''))))],
  ];
}

/** The weight of the listed feeling words, and of the words that the AFINN list calls good or bad. */
function listedAmounts(clauses) {
  const amounts = new Map();
  const add = (name, amount) => amounts.set(name, (amounts.get(name) ?? 0) + amount);
  for (const { plain, cues, emphasis } of clauses) {
    for (const { valence } of stemsOf(plain))
      if (valence) add(valence > 0 ? '#good words' : '#bad words', Math.abs(valence) * emphasis);
    for (const { feeling, kind, weight } of cues) {
      add(`#${feeling}`, weight * emphasis);
      add(isHard(feeling) ? '#hard' : '#pleasant', weight * emphasis);
      if (kind === 'named') add(`#named ${feeling}`, 1);
    }
  }
  return [...amounts].map(([name, amount]) => [name, Math.log1p(amount)]);
}

/** The side that every clear word is on, if they agree. */
function sideShownBy(cues) {
  const sides = new Set(
    cues.filter(({ kind }) => kind !== 'faint').map(({ feeling }) => (isHard(feeling) ? 'hard' : 'pleasant')),
  );
  return sides.size === 1 ? [...sides][0] : undefined;
}

/**
 * `terms` is a Map of amounts for the fitted weights. `named` has the feelings that the writer calls by name, `hinted`
 * is the side that the listed words are on, and `graveTopic` is set when the words speak of a death, bullying, illness or trouble at home.
 */
export function readWords(text) {
  const lists = /[\p{sc=Han}\p{sc=Hiragana}]/u.test(text) ? [japanese, english] : [english];
  const readings = lists.map((language) => clausesOf(text, language));
  const trouble = lists.map((language, at) => troubleIn(readings[at], language)).find(Boolean);
  const weighted = termSets(text, readings.at(-1)).flatMap(([share, found]) => {
    const terms = [...new Set(found)];
    return terms.map((term) => [term, share / Math.sqrt(terms.length + 4)]);
  });
  const cues = readings.flat().flatMap((clause) => clause.cues);
  return {
    terms: new Map([...weighted, ...listedAmounts(readings.flat()), [`#about ${trouble?.topic}`, 1], ['#bias', 1]]),
    named: [...new Set(cues.filter(({ kind }) => kind === 'named').map(({ feeling }) => feeling))],
    hinted: sideShownBy(cues),
    graveTopic: isGrave(trouble) ? trouble.topic : undefined,
  };
}
