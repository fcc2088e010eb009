import { isPleasant } from '#domain/journal/feelings.js';
import { patternsOf } from './patterns.js';

const WEIGHTS = { named: 2, implied: 1, faint: 0.3 };
const FAINT = { kind: 'faint', weight: WEIGHTS.faint };
const CONTEXT = 60;

/** What is left when a feeling is denied: "not happy" is sad, "not nervous" is a little calm, "not bored" is nothing. */
const WHEN_NEGATED = {
  happy: 'sad',
  calm: 'anxious',
  satisfied: 'frustrated',
  proud: 'sad',
  excited: 'unmotivated',
  relieved: 'anxious',
  hopeful: 'anxious',
  anxious: 'calm',
  afraid: 'calm',
};

const SLIPS = ['unmotivated', 'frustrated', 'ashamed'];

/** Where phrases overlap the longest is meant: "tired of" is not "tired", and "oh great" is not "great". Faint signs give way to all others. */
function longestMatches(plain, language) {
  const matches = patternsOf(language)
    .feelings.flatMap(({ pattern, ...word }) =>
      [...plain.matchAll(pattern)].map(({ index, 0: found }) => ({ ...word, start: index, end: index + found.length })),
    )
    .sort((a, b) => (a.kind === 'faint') - (b.kind === 'faint') || b.end - b.start - (a.end - a.start));
  const taken = new Uint8Array(plain.length);
  return matches.filter(({ start, end }) => !taken.subarray(start, end).includes(1) && taken.fill(1, start, end));
}

function cueOf({ feeling, kind, start, end }, plain, language) {
  const before = plain.slice(Math.max(0, start - CONTEXT), start);
  const pleasant = isPleasant(feeling);
  const stance = language.stance(before, plain.slice(end, end + CONTEXT), pleasant);
  if (stance === 'meant') {
    const degree = (language.strong.test(before) && 1.25) || (language.slight.test(before) && 0.75) || 1;
    return { feeling, kind, weight: WEIGHTS[kind] * degree };
  }
  if (stance === 'negated' && WHEN_NEGATED[feeling] && (pleasant || kind === 'named')) {
    return {
      feeling: WHEN_NEGATED[feeling],
      ...(pleasant ? { kind: kind === 'faint' ? kind : 'implied', weight: WEIGHTS[kind] * 0.9 } : FAINT),
    };
  }
  if (stance === 'unreal' && pleasant && kind === 'named') return { feeling: 'sad', ...FAINT };
  // A slip that did not happen is a small win: "I didn't procrastinate".
  if (stance === 'negated' && kind === 'implied' && SLIPS.includes(feeling))
    return { feeling: 'satisfied', kind, weight: WEIGHTS.implied * 0.8 };
  // Someone else's anger or grief is not the writer's, but it does weigh on their day.
  if (stance === 'theirs' && !pleasant) return { feeling: kind === 'named' ? 'anxious' : feeling, ...FAINT };
  return null;
}

/** The feelings that a clause's `plain` text points to, as `{feeling, kind, weight}`. */
export function cuesIn(plain, language) {
  const cues = longestMatches(plain, language)
    .sort((a, b) => a.start - b.start)
    .map((match) => cueOf(match, plain, language))
    .filter(Boolean);
  // Beside bad news a cheer is sarcasm: "failed again, amazing".
  const hasBadNews = cues.some(({ feeling, kind }) => !isPleasant(feeling) && kind === 'implied');
  return hasBadNews ? cues.filter(({ feeling, kind }) => feeling !== 'happy' || kind === 'named') : cues;
}
