import { readFileSync } from 'node:fs';
import { wording } from '../../wording.js';

const QUOTED_WORDS = 18;
const QUOTED_CHARACTERS = 140;

const IN_ENGLISH = new Intl.ListFormat('en-US');

const books = (name) =>
  Object.fromEntries(
    ['en', 'ja'].map((language) => [
      language,
      JSON.parse(readFileSync(new URL(`${name}.${language}.json`, import.meta.url), 'utf8')),
    ]),
  );

export const BOOKS = { feedback: books('feedback'), reasons: books('reasons') };

function shortened(text) {
  const whole = text.trim().split(/\s+/).join(' ');
  if (whole.split(' ').length <= QUOTED_WORDS + 3 && whole.length <= QUOTED_CHARACTERS) return whole;
  const kept = [...whole.split(' ').slice(0, QUOTED_WORDS).join(' ')].slice(0, QUOTED_CHARACTERS).join('');
  return `${kept.replace(/[,;:]$/, '')}…`;
}

/** The engine's sentences in one language, and how that language quotes, lists and joins. */
export function voiceIn(language) {
  const say = wording(BOOKS.feedback)(language);
  const explain = wording(BOOKS.reasons)(language);
  const quote = (text) => say('quote', { text: shortened(text) });
  return {
    say,
    quote,
    reason: ({ why, values }) => explain(why, values),
    quoteAll: (texts) => (language === 'ja' ? texts.map(quote).join('') : IN_ENGLISH.format(texts.map(quote))),
    join: (...sentences) => sentences.filter(Boolean).join(say('betweenSentences')),
  };
}
