import chunk from 'lodash/chunk.js';
import once from 'lodash/once.js';
import { askAfter, prefixKeeper, surprisalsIn, totalSurprisals } from './surprisal.js';

const CONTEXT = 2048;
const MOST_IN_PREFIX = 512;
const MOST_IN_TEXT = CONTEXT - MOST_IN_PREFIX - 8;
const BATCH = 128;
const MOST_IN_STATE = 250;

/** Where each token lies in `text`. The tokens that share a character, as in Japanese or an emoji, share its span. */
function spansOf(model, text, tokens) {
  const spans = [];
  let at = 0;
  for (let next = 1; next <= tokens.length; next += 1) {
    const group = tokens.slice(spans.length, next);
    const piece = model.detokenize(group);
    if (piece.endsWith('\ufffd') && group.length < 4 && next < tokens.length) continue;
    // The vocabulary lacks a few bytes, which the tokenizer leaves out.
    const found = text.indexOf(piece, at);
    const span = found < 0 ? { start: at, end: at } : { start: found, end: found + piece.length };
    spans.push(...group.map(() => span));
    at = span.end;
  }
  return spans;
}

export async function fluency(model, threads) {
  const context = await model.createContext({ contextSize: CONTEXT, batchSize: BATCH, threads });
  const sequence = context.getSequence();
  const keep = prefixKeeper(sequence);
  const stateContext = once(() => model.createEmbeddingContext({ contextSize: 256, batchSize: 256, threads }));
  const [documentStart] = model.tokenize('<|endoftext|>', true);

  /** Reads all but the last token of a prefix, and gives that one: reading it yields the odds of what follows. */
  async function startAfter(prefixTokens) {
    const tokens = [documentStart, ...prefixTokens.slice(-MOST_IN_PREFIX)];
    await keep(tokens.slice(0, -1));
    return tokens.at(-1);
  }

  async function readPart(tokens, before, count) {
    const last = await startAfter(before);
    const answers = await sequence.controlledEvaluate(
      tokens.map((token, at) => askAfter(model, tokens[at - 1] ?? last, [token])),
    );
    return tokens.map((token, at) => {
      const { of, likeliest } = surprisalsIn(answers[at], [token]);
      const described = (other) => ({ text: model.detokenize([other]), surprisal: of(other) });
      return { surprisal: of(token), ...(count > 0 && { alternatives: likeliest(count).map(described) }) };
    });
  }

  return {
    /** `{start, end, surprisal}` for each token of `text`, with that many of the likeliest `alternatives` to it. */
    async read(text, { prefix = '', alternatives = 0 }) {
      const tokens = model.tokenize(text);
      const readings = [];
      let before = model.tokenize(prefix);
      for (const part of chunk(tokens, MOST_IN_TEXT)) {
        readings.push(...(await readPart(part, before, alternatives)));
        before = part;
      }
      return spansOf(model, text, tokens).map((span, at) => ({ ...span, ...readings[at] }));
    },

    /** The total surprisal of each variant. */
    async score(variants, { prefix = '' }) {
      const lists = variants.map((variant) => model.tokenize(variant).slice(0, MOST_IN_TEXT));
      return totalSurprisals(sequence, await startAfter(model.tokenize(prefix)), lists);
    },

    /** The model's last layer once it has read `text`, or the end of a long one: what it expects next, as numbers. */
    async stateAfter(text) {
      const { vector } = await (await stateContext()).getEmbeddingFor(model.tokenize(text).slice(-MOST_IN_STATE));
      return Float32Array.from(vector);
    },
  };
}
