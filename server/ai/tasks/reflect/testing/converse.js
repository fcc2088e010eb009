import { reflect } from '../builtIn.js';
import { languageOf } from '../language.js';

/** Reflects on each text in turn, as answers in one thread. Gives each reply with its `text`. */
export async function converse(texts, { models, concern, now = 1, language, ...picks } = {}) {
  const turns = [];
  for (const text of texts) {
    const written = language ?? (await languageOf(texts[0], 'en'));
    turns.push({ text, ...(await reflect({ text, ...picks, thread: [...turns] }, written, { models, concern, now })) });
  }
  return turns;
}

export const replyTo = async (text, options) => (await converse([text], options))[0];
