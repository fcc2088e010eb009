import { TRAIT_OF_KIND } from '#domain/essay/grading.js';
import { has, isUnreadable } from './comments.js';

const ENOUGH_TO_PRAISE = 40;

/** Up to three things that went well, each of them true of this essay. */
export function strengthsOf(reading, evidence, { say, quote, quoteAll }) {
  if (isUnreadable(reading)) return [];
  const { words, wordRange, notices, meaning } = reading;
  const { genre, stance, example, complex, apt, links, greets, signsOff, groups, awkward } = evidence;
  const faultless = (trait) => words >= ENOUGH_TO_PRAISE && groups.every(({ kind }) => TRAIT_OF_KIND[kind] !== trait);
  const quoting = (key, sentence) => sentence?.clean && say(`strengths.${key}`, { quote: quote(sentence.text) });
  const answers = meaning && !has(notices, 'offTopic', 'saysLittle');
  const specific = [
    answers && genre === 'opinion' && quoting('stance', stance),
    genre === 'email' && greets && signsOff && say('strengths.framed'),
    answers && example !== stance && quoting('example', example),
    apt.length > 1 && say('strengths.apt', { words: quoteAll(apt) }),
    complex !== stance && complex !== example && quoting('complex', complex),
    !has(notices, 'disordered') && links.length > 1 && say('strengths.links', { words: quoteAll(links) }),
    faultless('grammar') && !awkward && say('strengths.grammar', { words }),
    faultless('mechanics') && say('strengths.mechanics', { words }),
    wordRange && !has(notices, 'tooShort', 'tooLong') && say('strengths.inRange', { words }),
  ].filter(Boolean);
  return specific.length > 0 ? specific.slice(0, 3) : [say('strengths.started')];
}
