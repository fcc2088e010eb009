import { toUnitLength } from '../vectors.js';

const MOST_TOKENS = 256;

export async function meaning(model, threads) {
  const size = MOST_TOKENS + 8;
  const context = await model.createEmbeddingContext({ contextSize: size, batchSize: size, threads });

  return {
    /** A unit vector for each text. Each is read alone, so that it does not depend on the others. */
    async embed(texts) {
      const vectors = [];
      for (const text of texts) {
        const tokens = model.tokenize(text.replace(/\s+/g, ' ').trim()).slice(0, MOST_TOKENS);
        const { vector } = await context.getEmbeddingFor([model.tokens.bos, ...tokens]);
        vectors.push(toUnitLength(vector));
      }
      return vectors;
    },
  };
}
