import { isHard, isPleasant } from '#domain/journal/feelings.js';
import { readDataSet, readFittingSet } from '../dataSets.js';
import { clausesOf } from '../../server/ai/tasks/reflect/clauses.js';
import { english } from '../../server/ai/tasks/reflect/english/index.js';
import { japanese } from '../../server/ai/tasks/reflect/japanese/index.js';
import { featuresOf } from '../../server/ai/tasks/reflect/regression.js';

// Lemotif's and GoEmotions' labels that are not among the app's feelings.
const HARD_LABELS =
  /^(?:disgust(?:ed)?|awkward|sadness|remorse|fear|anger|disappointment|embarrassment|annoyance|nervousness|grief)$/;
const PLEASANT_LABELS = /^(?:joy|relief|excitement|pride|gratitude|love|admiration)$/;

/** Labelled rows with their features, and whether any of their labels is `hard` or `pleasant`. */
export const examplesOf = (rows, language) =>
  rows.map(({ text, emotions }) => ({
    text,
    emotions,
    features: featuresOf(clausesOf(text, language), language),
    hard: emotions.some((label) => isHard(label) || HARD_LABELS.test(label)),
    pleasant: emotions.some((label) => isPleasant(label) || PLEASANT_LABELS.test(label)),
  }));

/** What the English model is fitted on, or null when the public sets are not in the folder on the command line. */
export function englishExamples() {
  const [journals, comments] = ['journal-lemotif.jsonl', 'journal-goemotions.jsonl'].map((file) => readDataSet(file));
  if (!journals || !comments) return null;
  return {
    journals: examplesOf(journals, english),
    comments: examplesOf(comments, english),
    students: examplesOf(readFittingSet('journal-en-fit'), english),
  };
}

/** What the Japanese model is fitted on. journal-ja, which was written before the engine, is kept for measuring. */
export const japaneseExamples = () => ({
  students: examplesOf(readFittingSet('journal-ja-fit'), japanese),
});
