import { countWords, placeInRange } from '#domain/essay/grading.js';
import { spanInText } from './corrections/draft.js';
import { correct } from './corrections/index.js';
import { contentWords } from './english/contentWords.js';
import { parse } from './english/parse.js';
import { tokenize } from './english/tokenize.js';
import { flowOf } from './scoring/flow.js';
import { measure } from './scoring/measures.js';
import { isScrambled, paddingIn, wordsIn } from './scoring/padding.js';
import { rangeFor } from './scoring/wordRange.js';

const FEWEST_WORDS = 25;

/** A sentence said twice is ordinary. It earns nothing, and only more is remarked on. */
const REMARKED_FROM = { repeated: 0.15, promptCopied: 0, wordList: 0, instruction: 0 };

/** The `share` of a short essay is how far it falls below the few sentences that any answer needs. */
function lengthNotices(words, wordRange) {
  const place = placeInRange(words, wordRange ?? { min: FEWEST_WORDS });
  const share = Math.max(0, 1 - Math.sqrt(words / Math.min(FEWEST_WORDS, wordRange?.min ?? FEWEST_WORDS)));
  return { under: [{ kind: 'tooShort', share, ...wordRange }], over: [{ kind: 'tooLong', ...wordRange }], within: [] }[
    place
  ];
}

const within = (sentences, { start }) => sentences.some((sentence) => sentence.start <= start && start < sentence.end);

/**
 * All that is found in the language of an English essay, before any of it is put into words. `sentences`, `text`,
 * `content`, `words` and `faults` are those of the revision without its padding, so that padding can earn nothing.
 * `options` are those of `correct`.
 */
export async function readEssay({ essay, prompt = '', ...request }, options = {}) {
  const wordRange = rangeFor({ ...request, prompt });
  const draft = await correct(essay, { prompt, ...options });
  const textOf = ({ start, end }) => draft.text.slice(start, end);
  const padding = paddingIn(draft.sentences, prompt);
  const padded = new Set(Object.values(padding).flat());
  const sentences = draft.sentences.filter((sentence) => !padded.has(sentence));
  const changes = draft.corrections.map((change) => ({ ...change, span: spanInText(draft, change) }));
  const content = contentWords(sentences.flatMap(({ tokens }) => tokens));
  const words = Math.max(0, countWords(essay) - countWords([...padded].map(textOf).join(' ')));
  const text = sentences.map(textOf).join(' ');

  const paddingNotices = Object.entries(padding)
    .map(([kind, found]) => ({
      kind,
      share: wordsIn(found) / wordsIn(draft.sentences),
      quote: found[0] && textOf(found[0]),
    }))
    .filter(({ kind, share }) => share > REMARKED_FROM[kind]);
  const scrambled =
    padding.wordList.length < draft.sentences.length &&
    isScrambled(parse(essay)) &&
    !paddingNotices.some(({ kind, share }) => kind === 'wordList' && share > 0.3);
  const notices = [
    ...(scrambled ? [{ kind: 'scrambled' }] : []),
    ...paddingNotices,
    ...lengthNotices(words, wordRange),
  ];

  const gapBefore = (sentence, index) => draft.text.slice(sentences[index - 1]?.end ?? sentence.start, sentence.start);
  const reading = {
    essay,
    prompt,
    wordRange,
    // Rules of grammar have nothing true to say of words in no order.
    changes: scrambled
      ? changes.filter(({ faults }) => faults.every(({ why }) => /^spelling\.(word|guess)$/.test(why)))
      : changes,
    sentences: sentences.map((sentence) => ({
      ...sentence,
      text: textOf(sentence),
      clean: !changes.some(({ span }) => span.start < sentence.end && sentence.start < span.end),
    })),
    text,
    paragraphs: 1 + sentences.filter((sentence, index) => gapBefore(sentence, index).includes('\n')).length,
    content,
    words,
    keywords: contentWords(tokenize(prompt)),
    flow: options.fluency && flowOf(sentences),
    faults: changes
      .filter(({ span }) => within(sentences, span))
      .flatMap(({ start, end, replacement, faults }) =>
        faults.map((fault) => ({ ...fault, start, end, replacement, alone: faults.length === 1 })),
      ),
    notices,
  };
  return { ...reading, measures: measure(reading) };
}
