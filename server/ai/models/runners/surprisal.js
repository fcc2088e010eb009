import { TokenBias } from 'node-llama-cpp';

// Handing the odds of a whole vocabulary to JavaScript takes longer than the model does. So only the likeliest tokens
// are asked for, which hold nearly all of the odds, and the wanted ones are lifted into them by a known amount.
const LIKELIEST = 1000;
const LIFT = 30;

/** An item for `controlledEvaluate`: read `token`, and report the odds of each of `wanted` coming next. */
export function askAfter(model, token, wanted) {
  const tokenBias = new TokenBias(model.tokenizer).set(wanted, { logit: LIFT });
  const options = { temperature: 1, topK: LIKELIEST, topP: 1, tokenBias };
  return [token, { generateNext: { probabilities: true, options } }];
}

/** From the answer to `askAfter`: `of(token)` in nats, and `likeliest(count)`, the tokens that were most expected. */
export function surprisalsIn({ next: { probabilities } }, wanted) {
  const weightOf = (token) => (probabilities.get(token) ?? 0) * (wanted.includes(token) ? Math.exp(-LIFT) : 1);
  let total = 0;
  for (const token of probabilities.keys()) total += weightOf(token);
  const of = (token) => Math.min(LIFT, Math.log(total / weightOf(token)));
  const likeliest = (count) =>
    [...probabilities.keys()]
      .slice(0, count + wanted.length)
      .sort((a, b) => of(a) - of(b))
      .slice(0, count);
  return { of, likeliest };
}

export function sharedLength(a, b) {
  let length = 0;
  while (length < a.length && a[length] === b[length]) length += 1;
  return length;
}

export const keepFirst = (sequence, length) =>
  sequence.eraseContextTokenRanges([{ start: length, end: sequence.nextTokenIndex }]);

/**
 * Leaves just `tokens` in the sequence. They are read again unless all are there already, since arithmetic differs a
 * little with the size of a batch, and an answer must not depend on the calls before it.
 */
export function prefixKeeper(sequence) {
  let kept = [];
  return async (tokens) => {
    if (kept.length === tokens.length && sharedLength(kept, tokens) === tokens.length) {
      return keepFirst(sequence, tokens.length);
    }
    kept = [];
    await sequence.clearHistory();
    if (tokens.length > 0) await sequence.evaluateWithoutGeneratingNewTokens(tokens);
    kept = tokens;
  };
}

/**
 * The total surprisal of each list of tokens, after what the sequence holds and then `last`. Lists are taken in sorted
 * order, as the paths of a tree, so that a start which several share is read once.
 */
export async function totalSurprisals(sequence, last, lists) {
  const base = sequence.nextTokenIndex;
  const order = [...lists.keys()].sort((a, b) => {
    const at = sharedLength(lists[a], lists[b]);
    return (lists[a][at] ?? -1) - (lists[b][at] ?? -1);
  });
  const totals = [];
  let previous = [];
  // `places[i]` has the odds of the token at `i`, for every list that reaches that place by the same tokens.
  let places = [];
  for (const index of order) {
    const tokens = lists[index];
    places = places.slice(0, sharedLength(previous, tokens) + 1);
    if (places.length < tokens.length) {
      const reach = lists.map((other) => sharedLength(other, tokens));
      const wantedAt = (at) => [
        ...new Set(lists.filter((other, i) => reach[i] >= at && at < other.length).map((other) => other[at])),
      ];
      const unread = [...tokens.keys()].slice(places.length).map((at) => ({ at, wanted: wantedAt(at) }));
      await keepFirst(sequence, base + places.length);
      const answers = await sequence.controlledEvaluate(
        unread.map(({ at, wanted }) => askAfter(sequence.model, tokens[at - 1] ?? last, wanted)),
      );
      places.push(...unread.map(({ wanted }, i) => surprisalsIn(answers[i], wanted)));
    }
    totals[index] = tokens.reduce((sum, token, at) => sum + places[at].of(token), 0);
    previous = tokens;
  }
  return totals;
}
