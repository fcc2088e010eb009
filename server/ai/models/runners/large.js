import { InputLookupTokenPredictor } from 'node-llama-cpp';
import { prefixKeeper, totalSurprisals } from './surprisal.js';

const CONTEXT = 1536;
const ROOM_FOR_WORDS = 16;

export async function large(model, threads) {
  const context = await model.createContext({ contextSize: CONTEXT, sequences: 2, batchSize: 256, threads });
  // A correction mostly repeats its input, so several tokens are guessed from the input and checked in one pass.
  const tokenPredictor = new InputLookupTokenPredictor({ patternLength: { min: 1 }, predictionLength: { max: 7 } });
  // Each kind of call keeps its own examples, so that a reflection does not cost a close reading its prefix.
  const [writer, chooser] = [context.getSequence({ tokenPredictor }), context.getSequence()];
  const [keepForWriter, keepForChooser] = [writer, chooser].map(prefixKeeper);
  const opening = model.tokens.shouldPrependBosToken ? [model.tokens.bos] : [];

  /** Control tokens work in our own `prefix` and `suffix`. In `prompt`, the student's, they stay text. */
  function tokensOf({ prefix = '', prompt, suffix = '' }, reserved) {
    const head = [...opening, ...model.tokenize(prefix, true)];
    const [body, tail] = [
      model.tokenize(prompt, false, 'trimLeadingSpace'),
      model.tokenize(suffix, true, 'trimLeadingSpace'),
    ];
    return { head, body, tail, room: CONTEXT - head.length - tail.length - reserved };
  }

  return {
    /** The likeliest continuation, up to the first of `stop`. It is empty when the prompt is too long to read. */
    async generate({ maxTokens = 128, stop = [], ...texts }) {
      const { head, body, tail, room } = tokensOf(texts, maxTokens + ROOM_FOR_WORDS);
      if (body.length > room) return '';
      await keepForWriter(head);
      const written = [];
      let text = '';
      for await (const token of writer.evaluate([...body, ...tail])) {
        written.push(token);
        text = model.detokenize(written);
        const ends = stop.map((mark) => text.indexOf(mark)).filter((at) => at >= 0);
        if (ends.length > 0) return text.slice(0, Math.min(...ends));
        if (written.length >= maxTokens) break;
      }
      return text;
    },

    /** The surprisal of each of `words` as what comes next. The end of a prompt that is too long is left out. */
    async odds({ words, ...texts }) {
      const { head, body, tail, room } = tokensOf(texts, ROOM_FOR_WORDS);
      const tokens = [...body.slice(0, room), ...tail];
      await keepForChooser(head);
      if (tokens.length > 1) await chooser.evaluateWithoutGeneratingNewTokens(tokens.slice(0, -1));
      const lists = words.map((word) => model.tokenize(word, false, 'trimLeadingSpace'));
      return totalSurprisals(chooser, tokens.at(-1), lists);
    },
  };
}
