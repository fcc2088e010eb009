// What the two English language models make of an entry.
import mean from 'lodash/mean.js';
import { FEELINGS } from '#domain/journal/feelings.js';

/** One entry for each feeling, in no order of mood, so that the model learns the choices and favours none. */
const EXAMPLES = [
  ['Interview is at nine and I keep checking the clock.', 'anxious'],
  ['Everything on the list is crossed off.', 'satisfied'],
  ['he got full marks without even trying', 'jealous'],
  ['cant be bothered to open the book', 'lazy'],
  ['The lump turned out to be nothing.', 'relieved'],
  ['oh lovely, it crashed again and I get to start over', 'frustrated'],
  ['We sang in the car the whole way home.', 'happy'],
  ['Nobody has spoken to me since Monday.', 'lonely'],
  ['She drove across town to bring me soup.', 'grateful'],
  ['Four things due and the phone keeps ringing.', 'overwhelmed'],
  ['I told him I had done it. I had not.', 'ashamed'],
  ['Warm drink, quiet house, nothing to do.', 'calm'],
  ["I didn't get the place.", 'sad'],
  ['only two days until the festival!!', 'excited'],
  ['up since four, can barely stand', 'tired'],
  ['He read my diary and then laughed about it.', 'angry'],
  ['I came first, and I did it all myself.', 'proud'],
  ['why is it minus here and plus there', 'confused'],
  ['Footsteps behind me all the way down the alley.', 'afraid'],
  ['A bit better each week. It might be enough by June.', 'hopeful'],
  ['Three hours of the same slide.', 'bored'],
];

const PREFIX = `Diary entries, each with the one word that best says how its writer feels.\n\n${EXAMPLES.map(
  ([entry, word]) => `Entry: ${entry}\nFeels: ${word}\n\n`,
).join('')}Entry:`;

// Each word is one token, so that one pass gives them all. "unmotivated" is three.
const WORDS = FEELINGS.map((feeling) => ` ${feeling === 'unmotivated' ? 'lazy' : feeling}`);

const LONGEST = 400;

/** An entry on one line. Of a long one, both ends. */
function shortened(text) {
  const line = text.replace(/\s+/g, ' ').trim();
  return line.length > LONGEST ? `${line.slice(0, LONGEST / 2)} … ${line.slice(-LONGEST / 2)}`.toWellFormed() : line;
}

/** The large model's log-odds for each of `FEELINGS`, around a mean of zero. */
export async function largeModelScores(text, large, signal) {
  const prompt = ` ${shortened(text)}`;
  const surprisals = await large.odds({ prefix: PREFIX, prompt, suffix: '\nFeels:', words: WORDS, signal });
  const average = mean(surprisals);
  return surprisals.map((value) => average - value);
}

export const isEnglishScript = (text) => !/\p{L}{2}/u.test(text.replace(/\p{sc=Latin}/gu, ' '));

/** The fluency model's state when it is about to name the entry's feeling. Undefined for an entry in another script. */
export async function fluencyState(text, fluency, signal) {
  if (!isEnglishScript(text)) return undefined;
  return fluency.stateAfter(`Diary: "${shortened(text)}"\nThis made me feel so`, { signal });
}
