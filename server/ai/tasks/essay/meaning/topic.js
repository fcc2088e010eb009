import clamp from 'lodash/clamp.js';
import max from 'lodash/max.js';
import mean from 'lodash/mean.js';
import { sentencesOf } from '#domain/sentences.js';
import { closeness } from '../../../models/vectors.js';
import { ASKS_FOR_LETTER, GREETING } from '../scoring/signposts.js';
import { JUDGES, chanceOf } from './judges.js';

/** Sentences of a prompt that say how to answer, and not what about. The meaning model matches them in any language. */
const DIRECTIONS = [
  'Give your opinion and two reasons.',
  'Support your opinion with reasons and examples.',
  'To what extent do you agree or disagree?',
  'Discuss both views and give your own opinion.',
  'Discuss the advantages and disadvantages.',
  'Use an example from your own experience.',
  'Write an introduction, a body and a conclusion.',
  'Write at least 250 words.',
  'Answer in English in about 80 words.',
  'Write an essay on any topic you like.',
  'Please check my essay.',
  'Explain your answer.',
  'Explain why.',
  'Which do you prefer?',
  'What do you think?',
  'Discuss.',
];
const SAME_DIRECTION = 0.66;
const MOST_SENTENCES = 12;
/** "Essay 3" and "Homework" are labels. */
const FEWEST_WORDS = 3;

let directions;
const segmenter = new Intl.Segmenter(undefined, { granularity: 'word' });
const wordsIn = (text) => [...segmenter.segment(text)].filter(({ isWordLike }) => isWordLike).length;

/** What a prompt is about, as `{text, vector, whole}`, where `whole` takes in its directions. Undefined if nothing. */
export async function subjectOf(prompt, meaning) {
  const sentences = sentencesOf(prompt)
    .slice(0, MOST_SENTENCES)
    .map(({ text }) => text);
  if (wordsIn(prompt) < FEWEST_WORDS) return undefined;
  directions ??= await meaning.embed(DIRECTIONS);
  const vectors = await meaning.embed(sentences);
  const text = sentences
    .filter((_text, at) => directions.every((one) => closeness(one, vectors[at]) < SAME_DIRECTION))
    .join(' ');
  if (wordsIn(text) < FEWEST_WORDS) return undefined;
  const [vector, whole] = await meaning.embed([text, prompt]);
  return { text, vector, whole };
}

/** A prompt counts as a set question only when the judge is fairly sure, since that asks more of an answer. */
const MOST_OPEN = 0.3;
/** The best of many sentences is nearer by luck alone: by this much for each e times as many. */
const LUCK = 0.06;
/** A long essay has had room to come to the point, so more is asked of it. */
const DUE_TO_LENGTH = 0.05;

/**
 * `[judge, features]`: how near an essay comes to its prompt's subject. A set question is answered in its own terms,
 * and the longer the essay, the surer that is. An open prompt ("describe a custom") leaves the subject to the writer,
 * so only an essay of another kind altogether can be told from an answer.
 */
export function topicFeatures({ vectors, whole, words, text, prompt }, subject, judges = JUDGES) {
  const each = vectors.map((vector) => closeness(vector, subject.vector));
  const near = {
    whole: closeness(whole, subject.vector),
    usual: mean(each) - DUE_TO_LENGTH * Math.log(clamp(words, 40, 250) / 80),
    best: max(each) - LUCK * Math.log(each.length),
  };
  if (chanceOf(judges.openPrompt, subject.whole) < MOST_OPEN) return ['offQuestion', near];
  const isLetter = ASKS_FOR_LETTER.test(prompt);
  return [
    'offOpenPrompt',
    { ...near, isLetter: Number(isLetter), lacksGreeting: Number(isLetter && !GREETING.test(text)) },
  ];
}

/** Whether an essay far from an open prompt is of the wrong kind too: a letter is asked for, or it opens an argument. */
export const mayMissOpenPrompt = ({ prompt, sentences: [first] }) =>
  ASKS_FOR_LETTER.test(prompt) || /\b(?:(?<![Yy]ou |I )should|agree|disagree|advantages|argue)\b/.test(first.text);
