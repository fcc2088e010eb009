import max from 'lodash/max.js';
import mean from 'lodash/mean.js';
import pick from 'lodash/pick.js';
import sortBy from 'lodash/sortBy.js';
import { closeness } from '../../../models/vectors.js';
import { between } from '../scoring/measures.js';
import { JUDGES, asChance, oddsOfSentence } from './judges.js';

/** In tokens. A greeting or a name is neither filler nor a point. */
const SHORTEST_SENTENCE = 5;
const BEST_SENTENCES = 3;

/** Two or three sentences may be far apart by chance, so two pairs of the usual closeness are counted with them. */
const meanWithUsual = (closenesses) => mean([...closenesses, 0.35, 0.35]);

/** Nonsense has sound grammar round words that nothing leads up to. A beginner's English surprises in every word. */
export const senseFeatures = ({ flow, measures, vectors }) => ({
  ...pick(flow, 'contentSurprisal', 'nounSurprisal', 'shocks', 'contentFit', 'functionSurprisal'),
  neighbours: meanWithUsual(vectors.slice(1).map((vector, at) => closeness(vector, vectors[at]))),
  ...pick(measures, 'reach', 'richness'),
  faults: Math.sqrt(measures.faults.grammar + measures.faults.mechanics),
});

/** What tells an essay that says something from one that goes round its subject. */
export function substanceFeatures({ sentences, measures, vectors: all }, judges = JUDGES) {
  const full = sentences
    .map((sentence, at) => ({ ...sentence, vector: all[at] }))
    .filter(({ tokens }) => tokens.length >= SHORTEST_SENTENCE);
  const vectors = full.map(({ vector }) => vector);
  const filler = full.map((sentence) => asChance(oddsOfSentence(judges.filler, sentence)));
  const echoes = vectors.map((vector, at) => max(vectors.slice(0, at).map((one) => closeness(one, vector))) ?? 0);
  const emptiness = filler.map((chance, at) => Math.max(chance, between(0.45, 0.95, echoes[at]))).slice(1);
  return {
    filler: mean(filler) || 0,
    variety: measures.variety,
    emptiness: mean(emptiness) || 0,
    // A few sentences that say something are enough, however much formula surrounds them.
    emptinessOfBest: mean(sortBy(emptiness).slice(0, BEST_SENTENCES)) || 0,
  };
}
