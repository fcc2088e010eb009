import compact from 'lodash/compact.js';
import map from 'lodash/map.js';
import mapValues from 'lodash/mapValues.js';
import meanBy from 'lodash/meanBy.js';
import pick from 'lodash/pick.js';
import { feelingSources, withLarge } from '../../server/ai/tasks/reflect/reading/chances.js';
import { blend, blendName, scaled, sourcesOf } from '../../server/ai/tasks/reflect/reading/classifier.js';
import { LABELS } from './examples.js';
import { fitBlend, fitDirections, fitWords } from './regressions.js';

const FOLDS = 5;

/** The size of a step in each regression, and how many passes it makes over the rows. */
const SETTINGS = {
  situation: { words: [0.35, 6], meaning: [2, 6], fluency: [2, 6], nuance: [2, 6] },
  side: { words: [0.08, 8], meaning: [1, 15], fluency: [0.4, 15], nuance: [0.5, 12] },
  feeling: { words: [0.1, 10], meaning: [0.35, 14], fluency: [0.5, 8], nuance: [0.5, 10] },
  answer: { words: [0.25, 12], meaning: [1.5, 14], fluency: [1.5, 12], nuance: [1.5, 14] },
  shape: { words: [0.3, 8], meaning: [1.5, 12], nuance: [1, 12] },
  part: { words: [0.4, 6], meaning: [2, 12], nuance: [2, 12] },
};

/** The sources that a server can have: no model, the meaning model, and with it the fluency or the nuance model. */
const MODES = {
  bare: ['words'],
  meaning: ['words', 'meaning'],
  small: ['words', 'meaning', 'fluency'],
  nuance: ['words', 'meaning', 'nuance'],
};

/**
 * Most of our rows are hard days and most of Lemotif's are good ones. Unless each set is evened out, the fit learns that
 * whatever sounds like a student is a complaint.
 */
function evenness({ set, answers: { side = [] } }) {
  if (side.length !== 1) return 1;
  return (set === 'lemotif' ? { hard: 2, pleasant: 0.7 } : { hard: 0.8, pleasant: 1.5, none: 1.5 })[side[0]];
}

/** A row with several right answers weighs more, so that the likeliest label is the one that is most often among them. */
function forFitting(name, example) {
  const right = example.answers[name];
  const shares = right.map((_, at) => (at === 0 && example.set !== 'lemotif' ? 1.5 : 1));
  const total = shares.reduce((sum, share) => sum + share);
  const target = LABELS[name].map((label) => (shares[right.indexOf(label)] ?? 0) / total);
  return { ...example, target, weight: evenness(example) * (name === 'feeling' ? (1 + right.length) / 2.5 : 1) };
}

const labelled = (name, examples) =>
  examples.filter(({ answers }) => answers[name]).map((one) => forFitting(name, one));

function fitSources(name, examples) {
  const rows = labelled(name, examples);
  const { words, meaning, fluency, nuance } = SETTINGS[name];
  const readBy = (field) => rows.filter((row) => row[field]).map((row) => ({ ...row, vector: row[field] }));
  return {
    labels: LABELS[name],
    words: fitWords(rows, ...words),
    meaning: fitDirections(rows, ...meaning),
    fluency: fluency && fitDirections(readBy('state'), ...fluency),
    nuance: fitDirections(readBy('nuance'), ...nuance),
  };
}

/** Each example's sources, from weights that were fitted without it. */
function crossFitted(name, examples) {
  const folds = Array.from({ length: FOLDS }, (_, fold) =>
    fitSources(
      name,
      examples.filter((_example, at) => at % FOLDS !== fold),
    ),
  );
  return examples.map((example, at) => sourcesOf(folds[at % FOLDS], example));
}

/** A blend for each mode's list of every example's sources, and the chances that it gives them. */
function fitBlends(name, examples, lists) {
  const blends = {};
  for (const list of Object.values(lists)) {
    const rows = labelled(
      name,
      examples.map((example, at) => ({ ...example, sources: list[at] })),
    );
    const usable = rows.filter(({ sources }) => sources);
    if (usable.length > 0) blends[blendName(usable[0].sources)] = fitBlend(usable);
  }
  return { blends, unseen: mapValues(lists, (list) => list.map((sources) => sources && blend(blends, sources))) };
}

const byMode = (all) =>
  mapValues(MODES, (names) => all.map((sources) => names.every((name) => sources[name]) && pick(sources, names)));

function fitClassifier(name, examples) {
  const { blends, unseen } = fitBlends(name, examples, byMode(crossFitted(name, examples)));
  return { classifier: { ...fitSources(name, examples), blends }, unseen };
}

function scaleOf(states) {
  const means = Array.from(states[0], (_, at) => meanBy(states, (state) => state[at]));
  const spreads = means.map((mean, at) => Math.sqrt(meanBy(states, (state) => (state[at] - mean) ** 2)));
  return mapValues({ means, spreads }, (list) => list.map((value) => Number(value.toPrecision(4))));
}

/** For each situation, each feeling's share of the labels of its entries. */
function usualFeelingsIn(examples) {
  const rows = labelled('feeling', examples);
  return LABELS.situation.map((situation) => {
    const own = rows.filter(({ answers }) => answers.situation?.[0] === situation);
    return LABELS.feeling.map((_, at) => Number((meanBy(own, ({ target }) => target[at]) || 0).toFixed(2)));
  });
}

/**
 * The `weights` for server/ai/tasks/reflect/reading/. `unseen` has, for each mode, the chances that each of the
 * `entries` got from weights fitted without it: the thresholds are set by those.
 */
export function fitAll(given) {
  const scales = mapValues({ state: 0, nuance: 0 }, (_none, field) => scaleOf(compact(map(given, field))));
  const examples = given.map((one) => ({
    ...one,
    ...mapValues(scales, (scale, field) => one[field] && scaled(one[field], scale)),
  }));
  const entries = examples.filter(({ answers }) => answers.situation || answers.feeling);
  const [situation, side] = ['situation', 'side'].map((name) => fitClassifier(name, entries));
  const [answer, shape, part] = ['answer', 'shape', 'part'].map((name) =>
    fitClassifier(name, labelled(name, examples)),
  );
  const weights = {
    ...mapValues({ situation, side, answer, shape, part }, 'classifier'),
    feeling: fitSources('feeling', entries),
    usualFeelings: usualFeelingsIn(entries),
    scales,
  };

  const lists = mapValues(byMode(crossFitted('feeling', entries)), (list, mode) =>
    list.map(
      (own, at) =>
        own && feelingSources({ own, situations: situation.unseen[mode][at], sides: side.unseen[mode][at] }, weights),
    ),
  );
  const andLarge = (list) =>
    list.map((sources, at) => sources && entries[at].large && withLarge(sources, entries[at].large));
  const feeling = fitBlends('feeling', entries, {
    ...lists,
    large: andLarge(lists.small),
    all: andLarge(lists.nuance),
  });
  weights.feeling.blends = feeling.blends;
  return { weights, entries, unseen: mapValues({ feeling, situation, answer, shape, part }, 'unseen') };
}
