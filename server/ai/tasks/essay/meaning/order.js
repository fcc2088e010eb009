import mean from 'lodash/mean.js';
import sum from 'lodash/sum.js';
import sumBy from 'lodash/sumBy.js';
import { closeness } from '../../../models/vectors.js';
import { GREETING } from '../scoring/signposts.js';
import { HEADING } from '../surprisal.js';

export const FEWEST_TO_ORDER = 5;
export const SIGNS_OF_DISORDER = [
  'outOfOrder',
  'endsEarly',
  'opensLate',
  'greetsLate',
  'endsWithOpening',
  'sumsUpEarly',
];
const MOST_CHARACTERS_AGAIN = 520;

/** Openings that say where their sentence belongs, from the earliest to the latest. */
const PLACES = [
  GREETING,
  /^(?:First(?:ly| of all)?\b|To begin with|(?:One|The first|The main) \w+ is|On the one hand)/,
  /^(?:Second(?:ly)?\b|(?:Another|The second) \w+ is|On the other hand)/,
  /^(?:Third(?:ly)?\b|Lastly)/,
  /^(?:In conclusion|To (?:conclude|sum up)|In summary|For these reasons|All in all)/,
  /^(?:(?:Best|Kind) (?:regards|wishes)|Best,|Sincerely|Yours)/,
];
const LOOKS_BACK =
  /^(?:For (?:example|instance|these)|However|But|So|And|Also|Then|Therefore|Moreover|Furthermore|In (?:addition|conclusion)|As a result|That is why|Second|Third|Finally|After that|Another|Besides|Of course|Admittedly|Overall|On the other|He|She|They|Such|Now|Instead|Yet)\b/;
const OPENS_WITH_VIEW = /^(?:Yes|No|In my (?:opinion|view)|I (?:\w+ ){0,2}(?:think|believe|agree|disagree|prefer))\b/;
const SUMS_UP = /^(?:(?:So|Therefore),? I|That(?: is|'s) why|For th(?:is|ese) reasons?|Overall, (?!it can|the))/;

/** How much less likely, in nats, the first sentences are in the reverse order. A shuffled essay loses nothing by it. */
async function lossInReverse(sentences, fluency) {
  const first = sentences.filter(({ end }, at) => at < 3 || end - sentences[0].start <= MOST_CHARACTERS_AGAIN);
  const [forward, backward] = [first, first.toReversed()].map((some) => some.map(({ text }) => text).join(' '));
  if (forward.length > 2 * MOST_CHARACTERS_AGAIN) return 0;
  const [given, reversed] = await fluency.score([forward, backward], { prefix: HEADING });
  return reversed - given;
}

/** What shows, at no cost, whether each sentence follows from the one before. */
export function orderFeatures({ sentences, vectors }, subject) {
  const places = sentences.map(({ text }) => PLACES.findIndex((opening) => opening.test(text)));
  const marked = places.filter((place) => place >= 0);
  const pairs = marked.flatMap((place, at) => marked.slice(at + 1).map((later) => Math.sign(later - place)));
  const views = sentences.map(({ text }) => OPENS_WITH_VIEW.test(text));
  const between = (gap) => vectors.slice(gap).map((vector, at) => closeness(vector, vectors[at]));
  const further = vectors.slice(2).flatMap((_vector, at) => between(at + 2));
  const toSubject = vectors.map((vector) => (subject ? closeness(vector, subject.vector) : 0));
  const openings = sentences.map(({ tokens }) => sumBy(tokens.slice(0, 2), ({ surprisal }) => surprisal ?? 4));
  return {
    inOrder: Math.min(2, pairs.filter((sign) => sign > 0).length),
    outOfOrder: Math.min(2, pairs.filter((sign) => sign < 0).length),
    endsEarly: Number(places.some((place, at) => place >= 4 && at < 0.6 * (places.length - 1))),
    opensLate: Number(LOOKS_BACK.test(sentences[0].text) || places[0] > 1),
    greetsLate: Number(places.indexOf(0) > 1),
    viewOnlyInMiddle: Number(views.includes(true) && !views.slice(0, 2).includes(true) && !views.at(-1)),
    endsWell: Number(places.at(-1) >= 4 || places.at(-2) >= 4 || SUMS_UP.test(sentences.at(-1).text)),
    sumsUpEarly: Number(sentences.slice(0, -2).some(({ text }) => SUMS_UP.test(text))),
    endsWithOpening: Number([0, 1].includes(places.at(-1))),
    neighbours: (mean(between(1)) - mean(further)) * Math.sqrt(sentences.length),
    opensOnSubject: toSubject[0] - mean(toSubject),
    openingSurprisal: sum(openings) / openings.length,
  };
}

/** The same, with the fluency model's second reading. */
export const closerOrderFeatures = async (features, { sentences }, fluency) => ({
  ...features,
  lossInReverse: await lossInReverse(sentences, fluency),
});
