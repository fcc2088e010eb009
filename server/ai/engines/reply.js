import Ajv from 'ajv';
import attempt from 'lodash/attempt.js';
import isError from 'lodash/isError.js';
import { invalidReply } from '../errors.js';

/** A server that ignores `response_format` lets the model think aloud first, or fence its JSON. */
function jsonIn(content) {
  const answer = content.replace(/^\s*<think>.*?<\/think>/s, '');
  return answer.slice(answer.indexOf('{'), answer.lastIndexOf('}') + 1);
}

/** The JSON in a chat completion, checked against the whole schema, without any field that the schema lacks. */
export function readReply(completion, schema) {
  const choice = completion?.choices?.[0];
  const content = choice?.message?.content;
  if (typeof content !== 'string' || content.trim() === '') {
    throw invalidReply('it is empty, as when a thinking model runs out of tokens');
  }
  if (choice.finish_reason === 'length') throw invalidReply('it was cut off');

  const reply = attempt(JSON.parse, jsonIn(content));
  if (isError(reply)) throw invalidReply('it is not JSON');

  // An Ajv keeps every schema that it has compiled, and a task may make a new one for each request.
  const ajv = new Ajv({ removeAdditional: true, meta: false, validateSchema: false });
  if (ajv.validate(schema, reply)) return reply;
  throw invalidReply(`${ajv.errors[0].instancePath || 'it'} ${ajv.errors[0].message}`);
}
