import { ROMAJI, isWord, levelOf } from '../english/dictionary.js';
import { pluralOf, stemsOf } from '../english/inflect.js';
import { IRREGULAR_PLURALS, IRREGULAR_VERBS } from '../english/irregular.js';
import { oftenIs, readingsOf } from '../english/lexicon.js';
import { mapOf } from '../english/lists.js';
import { UNCOUNTABLE } from '../english/nouns.js';
import { before, opensSentence } from '../english/phrases.js';
import { tokenize } from '../english/tokenize.js';
import { usesOf } from '../english/wordnet.js';
import { rewrite, swap } from './edits.js';
import { guessWord } from './guess.js';
import { PROPER_WORDS, nearProperWord } from './properWords.js';

const APOSTROPHES = mapOf(`
  dont:don't doesnt:doesn't didnt:didn't isnt:isn't arent:aren't wasnt:wasn't werent:weren't havent:haven't hasnt:hasn't
  hadnt:hadn't cant:can't wont:won't couldnt:couldn't shouldnt:shouldn't wouldnt:wouldn't im:I'm ive:I've thats:that's
  whats:what's theres:there's theyre:they're youre:you're youve:you've shes:she's hes:he's todays:today's
  everyones:everyone's someones:someone's dosen't:doesn't dosent:doesn't does'nt:doesn't did'nt:didn't do'nt:don't
`);

const FLAT_ADVERBS = mapOf('fastly:fast oftenly:often longly:long seldomly:seldom');

const PAST_FORMS = new Map(
  [...IRREGULAR_VERBS].flatMap(([verb, { past, participle }]) => [...past, ...participle].map((form) => [form, verb])),
);

/** The nats by which the fluency model must prefer "born" to the usual "borne". */
const CLEARLY_BETTER = 3;

/** "Oni wa soto": a phrase of Japanese. */
const isAmongLoans = ({ word, prev, next }) =>
  ROMAJI.test(word) &&
  [prev, next].some((other) => other.word.length > 1 && ROMAJI.test(other.word) && !isWord(other.word));

/** A form made by the regular rule from a word that does not follow it: "goed", "stucked", "childs", "informations". */
function regularised(token) {
  const { word } = token;
  const verb = stemsOf(word, 'ed').find((stem) => IRREGULAR_VERBS.has(stem) && stem.length > word.length - 4);
  if (verb) {
    const form = ['have', 'be'].includes(before(token).lemma) ? 'participle' : 'past';
    const [usual, ...others] = IRREGULAR_VERBS.get(verb)[form].map((one) =>
      swap(token, one, 'verbForm.irregular', { verb }),
    );
    return { ...usual, rivals: others.map((other) => ({ ...other, handicap: CLEARLY_BETTER })) };
  }
  const doubled = stemsOf(word, 'ed').find((stem) => stem.length > 3 && PAST_FORMS.has(stem));
  if (doubled) return swap(token, doubled, 'verbForm.irregular', { verb: PAST_FORMS.get(doubled) });
  const stems = stemsOf(word, 's');
  const mass = stems.find((stem) => UNCOUNTABLE.has(stem) || stem === 'data');
  if (mass) return swap(token, mass, 'nounNumber.uncountable', { noun: mass });
  if (/[^aeiou]ys$/.test(word) && isWord(pluralOf(stems[0]))) return swap(token, pluralOf(stems[0]), 'spelling.ies');
  const noun = [...IRREGULAR_PLURALS].find((forms) => forms.includes(stems[0]))?.[0];
  return noun && swap(token, pluralOf(noun), 'nounNumber.irregular', { noun });
}

const isRare = (word) => levelOf(word) < Infinity || readingsOf(word).some(({ lemma }) => usesOf(lemma));

/** Past this, a guess that neither sounds nor looks like the word is more often wrong than right. */
const FURTHEST_UNLIKE = 2.1;

/** The furthest that a guess may be from what was typed. Names and loans get the benefit of the doubt. */
function reachFor(token, { word: guess, soundsAlike }) {
  const { word, text } = token;
  const loan = ROMAJI.test(word);
  if (text !== word)
    return loan || word.length < (opensSentence(token) ? 5 : 9) ? 0 : soundsAlike && opensSentence(token) ? 1.6 : 1.1;
  if (isRare(word)) return levelOf(word) < Infinity && word.length > 7 ? 0.7 : 1;
  if (loan) return levelOf(guess) === 10 && word.length > 5 ? 1.25 : 0.85;
  const looksAlike = levelOf(guess) <= 20 && guess[0] === word[0] && guess.at(-1) === word.at(-1);
  return Math.min(soundsAlike || looksAlike ? 3 : FURTHEST_UNLIKE, 0.6 + word.length * 0.24);
}

/** "Priya likes…", "Minh and I…": a word that opens a sentence as a name would. */
const actsAsName = ({ next }, guess) =>
  (next.tag === 'POS' || next.tag === 'NAME' || next.word === 'and' || next.tag === 'V') &&
  levelOf(guess) > 10 &&
  !oftenIs(guess, 'ADV');

/** What may be a name or a loan is changed only when the fluency model finds the guess this much likelier, in nats. */
const SURELY_A_SLIP = 5;

function respelt(token, nearby) {
  if (FLAT_ADVERBS.has(token.word)) return swap(token, FLAT_ADVERBS.get(token.word), 'spelling.general');
  const afterSelf = token.word.match(/^self(.{4,})/)?.[1];
  if (isWord(afterSelf)) return swap(token, `self-${afterSelf}`, 'spelling.general');
  const guess = guessWord(token, nearby);
  if (!guess || guess.cost > reachFor(token, guess)) return undefined;
  const doubtful = token.text !== token.word || isRare(token.word);
  if (doubtful && !guess.word.split(' ').every((word) => levelOf(word) <= 20)) return undefined;
  if (token.text !== token.word && actsAsName(token, guess.word)) return undefined;
  const isLoan = ROMAJI.test(token.word);
  const mayBeMeant = isLoan ? levelOf(guess.word) > 10 || token.word.length < 6 : doubtful && !guess.sure;
  const editTo = (word, sure) =>
    swap(token, word, word.includes(' ') ? 'spelling.twoWords' : sure ? 'spelling.word' : 'spelling.guess');
  return {
    ...editTo(guess.word, guess.sure),
    rivals: guess.others.map(({ word, handicap }) => ({ ...editTo(word), handicap })),
    ...(mayBeMeant && { leastGain: SURELY_A_SLIP }),
  };
}

/** English makes new words freely: "multitasker", "phoneless". */
function isDerived(word) {
  const stems = [/^(?:non|over|under|multi|inter|anti|post|micro|eco)(.{5,})$/, /^(.{4,})(?:less|like|free)$/];
  return stems.some((affixed) => levelOf(word.match(affixed)?.[1]) <= 20);
}

/** Each part of "self-confidnce" is checked as a word. Short parts are mostly prefixes. */
function partsOf(token) {
  if (!/^[a-z]+(-[a-z]+)+$/.test(token.text)) return [token];
  return [...token.text.matchAll(/[a-z]{6,}/g)].map(({ 0: text, index }) => ({
    ...token,
    text,
    word: text,
    start: token.start + index,
    end: token.start + index + text.length,
  }));
}

/**
 * Edits for misspelt words. `lookUp(words)` asks a second dictionary, and gives a map from each word that it knows to
 * its spelling there, so a word is changed only if neither dictionary has it.
 */
export async function spellingEdits(sentences, prompt, lookUp) {
  const tokens = sentences.flatMap((sentence) => sentence.tokens).flatMap(partsOf);
  const given = new Set(tokenize(prompt).map(({ word }) => word));
  const nearby = new Set([...given, ...tokens.map(({ word }) => word)]);
  const names = new Set(
    tokens.filter((token) => token.tag === 'NAME' && !opensSentence(token)).map(({ word }) => word),
  );

  const edits = [];
  const unknown = [];
  for (const token of tokens.filter(({ text }) => /^[A-Za-z][a-z'’]{1,24}$/.test(text))) {
    const { word } = token;
    if (APOSTROPHES.has(word) && !names.has(word) && !['DET', 'V'].includes(token.prev.tag)) {
      edits.push(swap(token, APOSTROPHES.get(word), 'spelling.apostrophe'));
    } else if (
      !isWord(word) &&
      !given.has(word) &&
      !PROPER_WORDS.has(word) &&
      !word.includes("'") &&
      !isAmongLoans(token)
    )
      unknown.push(token);
  }

  const known = await lookUp([...new Set(unknown.map(({ text }) => text))]);
  for (const token of unknown) {
    const { text, word } = token;
    const spelling = known.get(text);
    const proper = spelling ? undefined : nearProperWord(word);
    if (proper) edits.push(rewrite(token, token, proper, 'spelling.word'));
    else if (
      names.has(word) &&
      (text === word || word.length < 9 || [token.prev, token.next].some(({ tag }) => tag === 'NAME'))
    )
      continue;
    else if (spelling === text)
      edits.push(stemsOf(word, 's').some((stem) => UNCOUNTABLE.has(stem)) && regularised(token));
    else {
      const edit = regularised(token) ?? (isDerived(word) ? undefined : respelt(token, nearby));
      const isName = spelling && (!edit || word.length > 4);
      edits.push(isName ? rewrite(token, token, spelling, 'capitalisation.name') : edit);
    }
  }
  return edits.filter(Boolean);
}
