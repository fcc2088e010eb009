import maxBy from 'lodash/maxBy.js';
import minBy from 'lodash/minBy.js';
import sumBy from 'lodash/sumBy.js';
import { isWord, levelOf } from './dictionary.js';
import { functionReadings } from './functionWords.js';
import { conjugate, pluralOf, stemsOf, withSuffix } from './inflect.js';
import { IRREGULAR_PLURALS, IRREGULAR_VERBS } from './irregular.js';
import { setOf } from './lists.js';
import { usesOf } from './wordnet.js';

const SINGULARS = new Map([...IRREGULAR_PLURALS].map(([singular, plural]) => [plural, singular]));
const PLURAL_ONLY = setOf('clothes stairs goods jeans trousers pants scissors surroundings belongings earnings thanks');
const NEVER_PLURAL = setOf('aids diabetes measles news physics mathematics maths economics politics series species');

/** The share of a lemma's uses that each form takes, roughly. */
const SHARE = { singular: 0.7, plural: 0.3, base: 0.4, third: 0.15, past: 0.2, participle: 0.2, ing: 0.15 };

/** The roles that a verb form can play, with the cost of each. The costly ones are learners' errors. */
const ROLES = {
  base: { V: 0, INF: 0, PART: 3.5 },
  third: { V: 0, INF: 3 },
  past: { V: 0, INF: 3, PART: 3 },
  participle: { PART: 0, V: 4 },
  ing: { ING: 0 },
};

const weightOf = (lemma, wordClass) => usesOf(lemma)?.[wordClass] ?? 0;
const likeliest = (lemmas, wordClass) => maxBy(lemmas, (lemma) => weightOf(lemma, wordClass));

const irregularForms = new Map();
for (const [lemma, forms] of IRREGULAR_VERBS) {
  for (const form of ['past', 'participle']) {
    for (const word of forms[form]) irregularForms.set(word, [...(irregularForms.get(word) ?? []), { lemma, form }]);
  }
}

/** British English doubles more consonants than `withSuffix` does: travelled, focussed. */
const stemOf = (word, suffix, wordClass) =>
  likeliest(
    stemsOf(word, suffix).filter(
      (stem) => withSuffix(stem, suffix) === word || (stem + stem.at(-1) + suffix === word && isWord(word)),
    ),
    wordClass,
  );

function verbForms(word) {
  const stems = word === 'has' ? ['have'] : stemsOf(word, 's').filter((stem) => conjugate(stem, 'third') === word);
  // "Bed" and "seed" are not past forms of "be" and "see".
  const regular = [stemOf(word, 'ed', 'verb')].find((stem) => stem !== 'be' && !IRREGULAR_VERBS.has(stem));
  return [
    { lemma: word, form: 'base' },
    { lemma: likeliest(stems, 'verb'), form: 'third' },
    { lemma: stemOf(word, 'ing', 'verb'), form: 'ing' },
    ...(irregularForms.get(word) ?? ['past', 'participle'].map((form) => ({ lemma: regular, form }))),
  ];
}

function nounForm(word) {
  const stems = stemsOf(word, 's').filter((stem) => pluralOf(stem) === word || `${stem}s` === word);
  const singular = SINGULARS.get(word) ?? likeliest(stems, 'noun');
  const inflected = SINGULARS.has(word) || weightOf(singular, 'noun') > weightOf(word, 'noun') / 4;
  if (inflected && !NEVER_PLURAL.has(word) && !/(ss|us|is)$/.test(word)) return { lemma: singular, form: 'plural' };
  return { lemma: word, form: PLURAL_ONLY.has(word) ? 'plural' : 'singular' };
}

/** A word that WordNet lacks is most likely a noun, unless its ending says otherwise. */
function guessedReadings(word) {
  const tag = [
    [/ly$/, 'ADV'],
    [/(ed|al|ous|ive|able|ful|less|ic)$/, 'ADJ'],
  ].find(([ending]) => ending.test(word))?.[1];
  const asNoun = { tag: 'N', lemma: word, cost: tag ? 2 : 0 };
  return [asNoun, { tag: tag ?? 'ADJ', lemma: word, cost: tag ? 0 : 1.5 }];
}

function openReadings(word) {
  const noun = nounForm(word);
  const compared = stemOf(word, 'er', 'adjective') ?? stemOf(word, 'est', 'adjective');
  const uses = [
    { roles: { N: 0 }, ...noun, weight: weightOf(noun.lemma, 'noun') * SHARE[noun.form] },
    { roles: { ADJ: 0 }, lemma: word, weight: weightOf(word, 'adjective') + weightOf(compared, 'adjective') / 10 },
    { roles: { ADV: 0 }, lemma: word, weight: weightOf(word, 'adverb') },
    ...verbForms(word).map((verb) => ({
      roles: ROLES[verb.form],
      ...verb,
      weight: weightOf(verb.lemma, 'verb') * SHARE[verb.form],
    })),
  ].filter(({ weight }) => weight > 0);
  if (uses.length === 0) return guessedReadings(word);

  // The counts come from a small corpus of the 1960s, so their verdict is softened.
  const total = sumBy(uses, 'weight');
  const all = uses.flatMap(({ roles, weight, ...reading }) =>
    Object.entries(roles).map(([tag, cost]) => ({ ...reading, tag, cost: cost - 0.75 * Math.log(weight / total) })),
  );
  return all.filter((reading) => reading === minBy(all, ({ tag, cost }) => (tag === reading.tag ? cost : Infinity)));
}

const remembered = new Map();

/** What a lower-case word can be: `[{tag, lemma, form?, cost}]`, one for each tag. The likeliest costs least. */
export function readingsOf(word) {
  const readings = functionReadings(word) ?? remembered.get(word) ?? openReadings(word);
  // Only dictionary words are kept, so that no essay can grow this.
  if (levelOf(word) < Infinity) remembered.set(word, readings);
  return readings;
}

export const readingAs = (word, tag) => readingsOf(word).find((reading) => reading.tag === tag);

/** Whether a word is often enough this part of speech for a rule to rely on it. */
export const oftenIs = (word, tag) => readingAs(word, tag)?.cost < 0.6;

/** One root for all of a word's forms, whatever its context: "studies", "studied" and "study" give "study". */
export function rootOf(word) {
  const readings = readingsOf(word).filter(({ cost }) => cost < 3);
  return (minBy(readings, ({ lemma, cost }) => cost + (lemma === word ? 2 : 0)) ?? { lemma: word }).lemma;
}
