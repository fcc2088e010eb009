import uniq from 'lodash/uniq.js';
import without from 'lodash/without.js';
import { examStyleOf } from '#domain/questions/topics.js';
import { wording } from '../../wording.js';
import { ALGEBRA } from './algebra.js';
import { ARITHMETIC } from './arithmetic.js';
import { fromCards } from './cards.js';
import { CHARTS } from './charts.js';
import { diceFor } from './dice.js';
import { fromPairedTexts } from './reading/index.js';

// A maker gives a draft, `{key, values, answer, wrong, texts?, chart?}`. `key` names its stem and its explanation in
// the wording files. `wrong` lists wrong options, the most tempting first, and may repeat itself or the answer.

const sayIn = wording('questions');

/** Takes the families in turn, and draws again when the dice repeat a question. */
const fromFamilies = (families) => (dice, paper) => {
  const makers = dice.shuffle(families).map((levels) => dice.shuffle(levels[paper.difficulty - 1]));
  const drafts = new Map();
  while (drafts.size < paper.count) {
    const family = makers[drafts.size % makers.length];
    const draft = family[Math.floor(drafts.size / makers.length) % family.length](dice, paper);
    drafts.set(JSON.stringify([draft.key, draft.values]), draft);
  }
  return [...drafts.values()];
};

const DRAFTS = {
  math: fromFamilies([ARITHMETIC, ALGEBRA, CHARTS]),
  arithmetic: fromFamilies([ARITHMETIC]),
  algebra: fromFamilies([ALGEBRA]),
  charts: fromFamilies([CHARTS]),
  reading: fromPairedTexts,
  cards: fromCards,
};

const STYLES = {
  school: { setting: 'school', options: 4 },
  entrance: { setting: 'school', options: 5 },
  toeic: { setting: 'work', options: 4 },
};

/** The built-in engine's questions. `topic` and `cards` come from `builtInTopic`. */
export function makeQuestions({ topic, cards, style, difficulty, count, language, seed }) {
  const [dice, say] = [diceFor(seed), sayIn(language)];
  const { setting, options } = STYLES[examStyleOf(style)];
  const drafts = DRAFTS[topic](dice, { cards, setting, difficulty, count, say });
  return drafts.map(({ key, values, answer, wrong, texts, chart }) => ({
    stem: say(`${key}.stem`, values),
    options: dice.shuffle([answer, ...without(uniq(wrong), answer).slice(0, options - 1)]),
    answer,
    explanation: say(`${key}.why`, { ...values, answer }),
    ...(texts && { texts }),
    ...(chart && { chart }),
  }));
}
