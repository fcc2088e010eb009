import { LANGUAGES } from '#domain/languages.js';
import { FEELINGS } from '#domain/journal/feelings.js';
import { passagesOf, sideOf } from '../../server/ai/tasks/reflect/reading/chances.js';
import { fluencyState } from '../../server/ai/tasks/reflect/reading/languageModels.js';
import { partsOf } from '../../server/ai/tasks/reflect/reading/worries.js';
import { SITUATIONS, bookOf, pageOf } from '../../server/ai/tasks/reflect/situations.js';
import { readDataSet, readFittingSet } from '../dataSets.js';

/** "other" is a feeling with no situation, and "none" is an entry with neither. */
export const LABELS = {
  situation: [...SITUATIONS, 'other', 'none'],
  side: ['hard', 'pleasant', 'none'],
  feeling: [...FEELINGS, 'none'],
  answer: ['unsure', 'plan', 'helped', 'didNotHelp', 'notTried', 'goodbye', 'work', 'person', 'yesOrNo', 'telling'],
  shape: ['several', 'one'],
  part: ['matter', 'remark'],
};

/** Lemotif as `{fitting, heldOut}`, with every fourth row held out. It is null when the file is not there. */
export function readLemotif() {
  const rows = readDataSet('journal-lemotif.jsonl');
  const isHeldOut = (_row, index) => index % 4 === 3;
  return rows && { fitting: rows.filter((...row) => !isHeldOut(...row)), heldOut: rows.filter(isHeldOut) };
}

const situationExamples = () =>
  LANGUAGES.flatMap((language) =>
    SITUATIONS.flatMap((situation) =>
      pageOf(bookOf(language), situation).examples.map((text) => ({ text, situation })),
    ),
  );

/** Each classifier's right answers for a row, for those that the row has labels for. */
function answersOf({ text, situation, emotions, answer, shape, part }) {
  const feeling = emotions?.length === 0 ? ['none'] : emotions?.filter((label) => FEELINGS.includes(label));
  const listed = (label) => (label ? [label] : undefined);
  // Only an entry that can be cut into parts is ever asked its shape. One about a workload may be a list or not.
  const isOneThing = situation && situation !== 'workload' && partsOf(text).length > 1;
  return {
    situation: listed(situation),
    ...(feeling?.length > 0 && { feeling, side: [...new Set(feeling.map(sideOf))] }),
    answer: listed(answer),
    shape: listed(shape ?? (isOneThing && 'one')),
    part: listed(part),
  };
}

/** Every row to fit on, as a passage with its `answers` and the name of its `set`. */
export async function readExamples(lemotif, models) {
  const own = ['situations', 'longer', 'en-fit', 'ja-fit', 'lists', 'answers', 'parts'].map(
    (name) => `journal-${name}`,
  );
  const sets = [
    ...own.map((set) => [set, readFittingSet(set)]),
    ['examples', situationExamples()],
    ['lemotif', lemotif.fitting],
  ];
  const rows = sets.flatMap(([set, list]) => list.map((row) => ({ ...row, set })));
  const texts = rows.map(({ text }) => text);
  const passages = await passagesOf(texts, { models: { meaning: models.meaning } });
  const nuances = await models.nuance.embed(texts);
  const examples = [];
  for (const [at, row] of rows.entries()) {
    const state = row.part ? undefined : await fluencyState(row.text, models.fluency);
    examples.push({ ...passages[at], state, nuance: nuances[at], set: row.set, answers: answersOf(row) });
  }
  return examples;
}
