import { bankPromptOf } from '../prompts.js';
import eiken from './eiken.js';
import email from './email.js';
import entrance from './entrance.js';
import ielts from './ielts.js';
import opinion from './opinion.js';
import school from './school.js';

const GUIDES = { ...opinion, ...email, ...school, ...entrance, ...ielts, ...eiken };

/**
 * What a prompt of the bank asks for, and one good answer: `{id, sampleAnswer, checklist: [{key, count, like}]}`.
 * `like` holds sentences that would meet a point, from either side of the question, and `count` is how many different
 * sentences it takes. `key` names the point's label in the app.
 */
export function guideFor(prompt) {
  const id = bankPromptOf(prompt)?.id;
  if (!id) return undefined;
  const { points, sampleAnswer } = GUIDES[id];
  const checklist = Object.entries(points).map(([key, like]) => ({ key, count: key.startsWith('two') ? 2 : 1, like }));
  return { id, sampleAnswer, checklist };
}
