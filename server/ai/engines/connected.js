import { ApiError } from '../../errors.js';
import { toFailure } from './failures.js';
import { grammarSafe, messagesFor } from './prompt.js';

// The first try is nearly fixed, so that a grade holds still. The second has to differ from the first to be of use.
const TEMPERATURES = [0.1, 0.6];

/** The operator's own llama.cpp, Ollama or vLLM server. */
export function modelEngine({ modelUrl, modelName = 'default', modelKey, modelConcurrency }) {
  let complete;

  async function ask(question, temperature, signal) {
    // Loaded on first use, so that a server with no model does not carry them.
    const [{ connect }, { readReply }] = await Promise.all([import('./modelServer.js'), import('./reply.js')]);
    const request = {
      messages: messagesFor(question),
      schema: grammarSafe(question.reply),
      maxTokens: question.maxTokens,
      temperature: question.temperature ?? temperature,
    };
    try {
      complete ??= await connect({ modelUrl, modelName, modelKey }, signal);
      return readReply(await complete(request, signal), question.reply);
    } catch (error) {
      signal.throwIfAborted();
      throw error instanceof ApiError ? error : toFailure(error);
    }
  }

  function asking(work, context) {
    const runAt = async (temperature) =>
      work({ ...context, ask: (question) => ask(question, temperature, context.signal) });
    return runAt(TEMPERATURES[0]).catch((error) => {
      if (error.code !== 'invalid_reply') throw error;
      return runAt(TEMPERATURES[1]);
    });
  }

  const run = (task, input, context) => asking((given) => task.connected(input, given), context);

  return { name: 'model', id: `model ${modelName}`, concurrency: modelConcurrency, run, asking };
}
