// The two protocols of a model server. Each takes `{messages, schema, maxTokens, temperature}` and gives a chat completion.
import { OpenAI } from 'openai';
import { tooLong } from './failures.js';

// Ollama's own default is too short for a long essay and its grade.
const OLLAMA_CONTEXT = 8192;

/** `http://host:11434` and `http://host:11434/v1` name the same server. */
const apiBase = (url) => (new URL(url).pathname === '/' ? new URL('/v1', url).href : url.replace(/\/$/, ''));

/** Ollama's OpenAI endpoint silently drops the start of a prompt that is too long. Its own can be told to refuse. */
const ollama =
  (client, model) =>
  async ({ messages, schema, maxTokens, temperature }, signal) => {
    const options = { num_predict: maxTokens, num_ctx: OLLAMA_CONTEXT, temperature };
    const body = {
      model,
      messages,
      format: schema,
      options,
      stream: false,
      think: false,
      truncate: false,
      shift: false,
    };
    const answer = await client.post('/../api/chat', { body, signal });
    return { choices: [{ message: answer?.message, finish_reason: answer?.done_reason }] };
  };

/** Ollama behind a proxy that passes only /v1: a prompt that was cut fills its context exactly. */
const wasCut = (completion) =>
  completion?.system_fingerprint === 'fp_ollama' && completion.usage?.prompt_tokens % 1024 === 0;

function openAi(client, model) {
  // llama.cpp and vLLM stop thinking for the first, and other servers for the second, which an older vLLM rejects.
  const noThinking = { chat_template_kwargs: { enable_thinking: false }, reasoning_effort: 'none' };

  return async function complete(question, signal) {
    const { messages, schema, maxTokens, temperature } = question;
    const format = { type: 'json_schema', json_schema: { name: 'reply', schema } };
    const request = { model, messages, response_format: format, max_tokens: maxTokens, temperature, ...noThinking };
    const completion = await client.chat.completions.create(request, { signal }).catch(async (error) => {
      if (
        ![400, 422].includes(error.status) ||
        !request.reasoning_effort ||
        /context length|context size/i.test(error.message)
      )
        throw error;
      const { reasoning_effort: _effort, ...plainer } = request;
      const answer = await client.chat.completions.create(plainer, { signal });
      delete noThinking.reasoning_effort;
      return answer;
    });
    if (wasCut(completion)) throw tooLong();
    return completion;
  };
}

/** Finds which protocol the server speaks, and gives `complete(question, signal)`. It rejects while the server is away. */
export async function connect({ modelUrl, modelName, modelKey }, signal) {
  // Each option is given, since the client would take a missing one from an OPENAI_* variable.
  const options = { apiKey: modelKey ?? 'none', organization: null, project: null, logLevel: 'off' };
  const client = new OpenAI({ baseURL: apiBase(modelUrl), maxRetries: 2, ...options });
  const about = await client.get('/../api/version', { signal }).catch((error) => {
    if (!error.status || error.status > 501) throw error;
  });
  return (about?.version ? ollama : openAi)(client, modelName);
}
