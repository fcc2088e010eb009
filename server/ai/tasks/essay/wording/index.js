import { wording } from '../../../wording.js';

const QUOTED_WORDS = 18;
const QUOTED_CHARACTERS = 140;

function shortened(text) {
  const whole = text.trim().split(/\s+/).join(' ');
  if (whole.split(' ').length <= QUOTED_WORDS + 3 && whole.length <= QUOTED_CHARACTERS) return whole;
  const kept = [...whole.split(' ').slice(0, QUOTED_WORDS).join(' ')].slice(0, QUOTED_CHARACTERS).join('');
  return `${kept.replace(/[,;:]$/, '')}…`;
}

/** The engine's sentences in one language, and how that language quotes, lists and joins. */
export function voiceIn(language) {
  const say = wording('essay')(language);
  const list = (texts) => (say('betweenSentences') ? new Intl.ListFormat(language).format(texts) : texts.join(''));
  const quote = (text) => say('quote', { text: shortened(text) });
  return {
    say,
    quote,
    reason: ({ why, values }) => say(`reasons.${why}`, values),
    list,
    quoteAll: (texts) => list(texts.map(quote)),
    join: (...sentences) => sentences.filter(Boolean).join(say('betweenSentences')),
  };
}
