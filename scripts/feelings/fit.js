import { join } from 'node:path';
import countBy from 'lodash/countBy.js';
import { isHard, isPleasant } from '#domain/journal/feelings.js';
import { readDataSet } from '../../bench/report.js';
import { clausesOf } from '../../server/ai/reflect/clauses.js';
import { chance, featuresOf } from '../../server/ai/reflect/english/features.js';
import { english } from '../../server/ai/reflect/english/index.js';

const PASSES = 12;
const STEP = 0.08;
const DECAY = 0.002;
const FEWEST_USES = 3;
const SMALLEST_WEIGHT = 0.05;

/** The feelings that enough of Lemotif's writers chose for a model to learn them. */
const FITTED = ['happy', 'satisfied', 'calm', 'proud', 'excited', 'frustrated', 'anxious', 'sad'];

const HARD_LABELS = [
  'disgusted',
  'awkward',
  'sadness',
  'remorse',
  'fear',
  'anger',
  'disappointment',
  'embarrassment',
  'annoyance',
  'disgust',
  'nervousness',
  'grief',
];
const PLEASANT_LABELS = ['joy', 'relief', 'excitement', 'pride', 'gratitude', 'love', 'admiration'];

export const isHardLabel = (label) => isHard(label) || HARD_LABELS.includes(label);
const isPleasantLabel = (label) => isPleasant(label) || PLEASANT_LABELS.includes(label);

/** A labelled row, ready for `fitFeelings`. */
export function exampleOf({ text, emotions }) {
  const clauses = clausesOf(text, english);
  const [hard, pleasant] = [isHardLabel, isPleasantLabel].map((isOnSide) => emotions.some(isOnSide));
  return { text, emotions, clauses, features: featuresOf(clauses), hard, pleasant };
}

/** One of the project's own model-labelled sets. */
export const readOwnSet = (file) => readDataSet(file, join(import.meta.dirname, '../../bench/data'));

/** What the model is fitted on, or null when the public sets are not in the folder given on the command line. */
export function readExamples() {
  const [journals, comments] = ['journal-lemotif.jsonl', 'journal-goemotions.jsonl'].map((file) => readDataSet(file));
  if (!journals || !comments) return null;
  const students = readOwnSet('journal-en.jsonl');
  return { journals: journals.map(exampleOf), comments: comments.map(exampleOf), students: students.map(exampleOf) };
}

/** Logistic regression by AdaGrad. The order of the rows is fixed, so the same data gives the same weights. */
function fitLogistic(groups, isPositive) {
  const rows = groups
    .flatMap(([examples, weight]) =>
      examples.map((example, index) => ({ example, weight, place: index / examples.length })),
    )
    .sort((a, b) => a.place - b.place);
  const uses = countBy(rows.flatMap(({ example }) => [...example.features.keys()]).map((name) => ` ${name}`));
  const weights = new Map();
  const squares = new Map();

  for (let pass = 0; pass < PASSES; pass += 1) {
    for (const { example, weight } of rows) {
      const error = (chance(weights, example.features) - Number(isPositive(example))) * weight;
      for (const [name, amount] of example.features) {
        if (uses[` ${name}`] < FEWEST_USES) continue;
        const slope = error * amount + DECAY * (weights.get(name) ?? 0);
        squares.set(name, (squares.get(name) ?? 1) + slope ** 2);
        weights.set(name, (weights.get(name) ?? 0) - (STEP * slope) / Math.sqrt(squares.get(name)));
      }
    }
  }
  const kept = [...weights].filter(([, weight]) => Math.abs(weight) >= SMALLEST_WEIGHT);
  return Object.fromEntries(kept.map(([name, weight]) => [name, Number(weight.toFixed(2))]));
}

/** The weights for `feelingModel`, from journal entries, forum comments and students' entries. */
export function fitFeelings({ journals, comments, students }) {
  const hardOnly = (examples) => examples.filter(({ hard, pleasant }) => hard && !pleasant);
  const pleasantOnly = (examples) => examples.filter(({ hard, pleasant }) => pleasant && !hard);
  const felt = (examples) => examples.filter(({ hard, pleasant }) => hard || pleasant);
  const neutralComments = comments.filter(({ emotions }) => emotions.join() === 'neutral');
  const neutralStudents = students.filter(({ emotions }) => emotions.length === 0);

  const shown = fitLogistic(
    [
      [felt(journals), 0.5],
      [felt(students), 1],
      [felt(comments), 0.2],
      [neutralComments, 0.2],
      [neutralStudents, 4],
    ],
    ({ hard, pleasant }) => hard || pleasant,
  );
  // Lemotif is mostly happy and a stuck student is not, so its hard days count for more.
  const hard = fitLogistic(
    [
      [hardOnly(journals), 2.5],
      [pleasantOnly(journals), 1],
      [felt(students), 1.5],
      [[...hardOnly(comments), ...pleasantOnly(comments)], 0.4],
    ],
    (example) => example.hard,
  );
  // Each feeling is learnt among the days of its own side, since the side is settled first.
  const each = FITTED.map((feeling) => {
    const onSide = (examples) => examples.filter((example) => (isHard(feeling) ? example.hard : example.pleasant));
    const groups = [
      [onSide(journals), 1],
      [onSide(students), 1],
    ];
    return [feeling, fitLogistic(groups, ({ emotions }) => emotions.includes(feeling))];
  });
  return { shown, hard, ...Object.fromEntries(each) };
}
