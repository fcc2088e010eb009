import { createHash } from 'node:crypto';
import { fill } from '../../wording.js';

const slotsOf = (phrase) => [...phrase.matchAll(/%\{(\w+)\}/g)].map(([, name]) => name);

/** A quotation that ends in its own ? or ! takes no full stop or comma after it. */
const punctuate = (phrase, values) =>
  phrase.replace(/(%\{(\w+)\}”)[.,]/g, (whole, quotation, name) => (/[?!]$/.test(values[name]) ? quotation : whole));

/**
 * Chooses among ways of saying a thing: the same for one seed, and varied between seeds. A phrase is left out when
 * one of its slots has no value or it is among the `said`. Gives undefined when none is left.
 */
export const phrasePicker =
  (seed, said = []) =>
  (phrases = [], values = {}) => {
    const usable = phrases
      .filter((phrase) => slotsOf(phrase).every((name) => values[name]))
      .map((phrase) => fill(punctuate(phrase, values), values))
      .filter((phrase) => !said.includes(phrase));
    const draw = createHash('sha1').update(`${seed} ${phrases[0]}`).digest().readUInt32BE();
    return usable[draw % usable.length];
  };
