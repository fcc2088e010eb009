import { LONG_PARAGRAPH } from '../scoring/measures.js';
import { awkwardnessOf } from '../scoring/score.js';
import { has, isUnreadable } from './comments.js';
import { meaningValues } from './summary.js';

// Each step is `[worth, sentence]`, where worth is roughly the points that it could bring.

function noticeSteps(reading, voice) {
  const { notices, words, meaning } = reading;
  // A doubt that is too weak for a notice still costs points, so the student is told how to clear it.
  const doubts = (meaning?.doubts ?? []).filter(({ isSure }) => !isSure);
  return [...notices, ...doubts].map(({ kind, min, max, weight, isSure = true }) => {
    const key = (kind === 'tooShort' && !min && 'develop') || (kind === 'nonsense' && !isSure && 'connect') || kind;
    const worth = isSure ? ({ tooLong: 8, tooShort: 30 }[kind] ?? 50) : 100 * weight;
    const count = kind === 'tooLong' ? words - max : min - words;
    return [worth, voice.say(`steps.${key}`, { count, ...meaningValues(reading, voice) })];
  });
}

const faultSteps = ({ words }, { groups }, { say, quote }) =>
  groups.map(({ kind, weight, from, to }) => [
    (kind === 'punctuation' || kind === 'capitalisation' ? 1 : 2) + (300 * weight) / Math.max(words, 60),
    say('steps.fix', { advice: say(`advice.${kind}`), from: quote(from), to: quote(to) }),
  ]);

function contentSteps({ words, wordRange, paragraphs, notices }, evidence, { say, quote }) {
  const { genre, stance, reason, explains, example, ending, first, last, greets, signsOff } = evidence;
  const opinion = genre === 'opinion';
  const about = (key, sentence) => sentence && say(`steps.${key}`, { quote: quote(sentence.text) });
  return [
    [9, !wordRange && words < 60 && !has(notices, 'tooShort') && about('extend', first)],
    [2.5, !wordRange && words >= 60 && words < 120 && say('steps.fuller')],
    [7, opinion && !stance && say('steps.stance')],
    [6, opinion && !reason && !explains && about('reason', stance ?? first)],
    [5, opinion && !example && about('example', reason === stance || reason === ending ? undefined : reason)],
    [4.9, opinion && !example && (!reason || reason === stance || reason === ending) && say('steps.anyExample')],
    [4, opinion && !ending && about('ending', last)],
    [6, genre === 'email' && !(greets && signsOff) && say('steps.frame')],
    [5, genre === 'chart' && !/\b(overall|in general|to sum)/i.test(evidence.text) && say('steps.overview')],
    [4, paragraphs === 1 && words > LONG_PARAGRAPH && say('steps.paragraphs')],
    [1.5, opinion && about('otherSide', stance)],
    [1.5, genre === 'description' && words >= 60 && about('detail', last)],
    [1, genre === 'email' && say('steps.checkRequests')],
    [1, genre === 'chart' && say('steps.checkFigures')],
  ];
}

function styleSteps(
  { measures },
  { overlong, shortPair, repeated, plain, links, genre, complex, awkward },
  { say, quote },
) {
  const short = (measure) => 1 - measures[measure];
  return [
    [25 * awkwardnessOf(measures), awkward && say('steps.reword', { quote: quote(awkward.text) })],
    [5, overlong && say('steps.split', { quote: quote(overlong.text) })],
    [
      4.5 * short('complexity'),
      shortPair && say('steps.combine', { first: quote(shortPair[0].text), second: quote(shortPair[1].text) }),
    ],
    [2, !complex && !shortPair && measures.complexity < 0.5 && say('steps.clause')],
    [4 * short('linking'), links.length < 2 && say(genre === 'opinion' ? 'steps.linkReasons' : 'steps.link')],
    [3, repeated && say('steps.vary', { word: quote(repeated.word), count: repeated.count })],
    [
      1 + 2.5 * short('richness'),
      plain && say('steps.sharpen', { word: quote(plain.word), ideas: say(`sharper.${plain.lemma}`) }),
    ],
    [0.5, say('steps.readAloud')],
    [0.2, say('steps.timed')],
    [0.1, say('steps.anotherPrompt')],
  ];
}

/** The three steps that would do most for this essay, the most useful first. */
export function nextStepsFor(reading, evidence, voice) {
  const steps = isUnreadable(reading)
    ? [...noticeSteps(reading, voice), ...['startOne', 'startTwo'].map((key) => [1, voice.say(`steps.${key}`)])]
    : [
        ...noticeSteps(reading, voice),
        ...faultSteps(reading, evidence, voice),
        ...contentSteps(reading, { ...evidence, text: reading.text }, voice),
        ...styleSteps(reading, evidence, voice),
      ];
  return steps
    .filter(([, sentence]) => sentence)
    .sort((a, b) => b[0] - a[0])
    .slice(0, 3)
    .map(([, sentence]) => sentence);
}
