import once from 'lodash/once.js';
import { ApiError } from '../../errors.js';
import { refusal } from '../errors.js';
import { grammarSafe, messagesFor } from './prompt.js';

// The first try is nearly fixed, so that a grade holds still. The second has to differ from the first to be of use.
const TEMPERATURES = [0.1, 0.6];

/** `http://host:11434` and `http://host:11434/v1` name the same server. */
const apiBase = (url) => (new URL(url).pathname === '/' ? new URL('/v1', url).href : url);

/** A model server's error can quote the prompt or the reply, so only its status is passed on. */
function toFailure({ status, message }) {
  if (status === 400 && /context|too long/i.test(message)) {
    return refusal('too_long_for_model', 'That is more text than the model can read at once.');
  }
  if (!status) return new ApiError(503, 'model_unavailable', 'The model server cannot be reached.');
  if (status === 503) return new ApiError(503, 'model_unavailable', 'The model server is still loading, or is full.');
  return new ApiError(502, 'model_error', `The model server answered with status ${status}.`);
}

/** The operator's own llama.cpp, Ollama or vLLM server. */
export function modelEngine({ modelUrl, modelName = 'default', modelKey, modelConcurrency }) {
  // Loaded on first use, so that a server with no model does not carry them.
  const load = once(async () => {
    const [{ OpenAI }, { readReply }] = await Promise.all([import('openai'), import('./reply.js')]);
    // Each option is given, since the client would take a missing one from an OPENAI_* variable.
    const options = { apiKey: modelKey ?? 'none', organization: null, project: null, logLevel: 'off' };
    return { client: new OpenAI({ baseURL: apiBase(modelUrl), maxRetries: 2, ...options }), readReply };
  });

  async function ask(question, temperature, signal) {
    const { client, readReply } = await load();
    const request = {
      model: modelName,
      messages: messagesFor(question),
      response_format: { type: 'json_schema', json_schema: { name: 'reply', schema: grammarSafe(question.reply) } },
      // Ollama does not read `max_completion_tokens`.
      max_tokens: question.maxTokens,
      temperature: question.temperature ?? temperature,
      chat_template_kwargs: { enable_thinking: false },
    };
    const completion = await client.chat.completions.create(request, { signal }).catch((error) => {
      signal.throwIfAborted();
      throw toFailure(error);
    });
    return readReply(completion, question.reply);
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
