import { createHash } from 'node:crypto';
import { fill } from '../../wording.js';

const LONGEST_QUOTE = 110;

const slotsOf = (phrase) => [...phrase.matchAll(/%\{(\w+)\}/g)].map(([, name]) => name);

/** A quotation that ends in its own ? or ! takes no full stop or comma after it. */
const punctuate = (phrase, values) =>
  phrase.replace(/(%\{(\w+)\}”)[.,]/g, (whole, quotation, name) => (/[?!]$/.test(values[name]) ? quotation : whole));

/** A text as it stands between quotation marks. One that is too long is not quoted, since a part can say the opposite. */
export function quoteOf(text) {
  const quote = text.trim().replace(/(?<![\s.,。、])[\s.,。、]+$/, '');
  return quote.length <= LONGEST_QUOTE && !quote.includes('\n') ? quote : undefined;
}

/**
 * Chooses among ways of saying a thing. `say(phrases, values)` leaves out a phrase when one of its slots has no value
 * or the text `said` has it, and gives undefined when none is left. It takes the first, which is the best, or with a
 * `seed` any: that is for when it cannot know what it has said before.
 */
export const phrasePicker =
  (said, seed) =>
  (phrases = [], values = {}) => {
    const usable = phrases
      .filter((phrase) => slotsOf(phrase).every((name) => values[name]))
      .map((phrase) => fill(punctuate(phrase, values), values))
      .filter((phrase) => !said.includes(phrase));
    return seed ? drawFrom(usable, `${seed} ${phrases[0]}`) : usable[0];
  };

export const drawFrom = (choices, seed) =>
  choices[createHash('sha1').update(seed).digest().readUInt32BE() % choices.length];

/** What the first of the `pages` with anything left to say under `key` says. */
export const sayFirst = (say, pages, key, values) => pages.map((page) => say(page?.[key], values)).find(Boolean);

/** A step from the first page that has one left. Study is suggested only where it `mayStudy`. */
export function stepFrom(say, pages, { mayStudy, values }) {
  for (const page of pages) {
    const study = mayStudy && say(page?.studySteps, values);
    const step = study || say(page?.steps, values);
    if (step) return { step, stepIsStudy: Boolean(study) };
  }
  return {};
}
