import { FEELINGS, isHard } from '#domain/journal/feelings.js';
import { fitLogistic } from '../logistic.js';

/** The feelings that enough of Lemotif's writers chose for a model to learn them. */
const COMMON_IN_LEMOTIF = ['happy', 'satisfied', 'calm', 'proud', 'excited', 'frustrated', 'anxious', 'sad'];

const isFelt = ({ hard, pleasant }) => hard || pleasant;
const felt = (examples) => examples.filter(isFelt);
const neutral = (examples) => examples.filter(({ emotions }) => emotions.every((label) => label === 'neutral'));
const hardOnly = (examples) => examples.filter(({ hard, pleasant }) => hard && !pleasant);
const pleasantOnly = (examples) => examples.filter(({ hard, pleasant }) => pleasant && !hard);

/** Each feeling is learnt among the days of its own side, since the side is settled first. */
function fitEach(feelings, examples, settings) {
  const fitOne = (feeling) => {
    const onSide = examples.filter((example) => (isHard(feeling) ? example.hard : example.pleasant));
    return fitLogistic([[onSide, 1]], ({ emotions }) => emotions.includes(feeling), settings);
  };
  return Object.fromEntries(feelings.map((feeling) => [feeling, fitOne(feeling)]));
}

/** The weights for `feelingModel`, from journal entries, forum comments and students' entries. */
export function fitEnglish({ journals, comments, students }) {
  const settings = { step: 0.08, fewestUses: 3 };
  const shown = [
    [felt(journals), 0.5],
    [felt(students), 1],
    [felt(comments), 0.2],
    [neutral(comments), 0.2],
    [neutral(students), 4],
  ];
  // Lemotif is mostly happy and a stuck student is not, so its hard days count for more.
  const hard = [
    [hardOnly(journals), 2.5],
    [pleasantOnly(journals), 1],
    [felt(students), 1.5],
    [hardOnly(comments), 0.4],
    [pleasantOnly(comments), 0.4],
  ];
  return {
    shown: fitLogistic(shown, isFelt, settings),
    hard: fitLogistic(hard, (example) => example.hard, settings),
    ...fitEach(COMMON_IN_LEMOTIF, [...students, ...journals], settings),
  };
}

export function fitJapanese({ students }) {
  const settings = { step: 0.25, fewestUses: 2 };
  return {
    shown: fitLogistic(
      [
        [felt(students), 1],
        [neutral(students), 6],
      ],
      isFelt,
      settings,
    ),
    hard: fitLogistic([[felt(students), 1]], (example) => example.hard, settings),
    ...fitEach(FEELINGS, students, settings),
  };
}
