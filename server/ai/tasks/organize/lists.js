import { saysNothing } from '#domain/reviews/day.js';
import { cuesOf } from './cues.js';

// A line is moved only when its grammar and its meaning agree. The weaker the cue, the surer the model must be.
const LIKELY = 0.5;
const SURE = 0.8;
const CERTAIN = 0.95;
const WORTH_SUGGESTING = 0.7;

/** Where a line stays unless it plainly belongs elsewhere. */
export const HOME = { wentWell: 'done', improve: 'open', notes: 'open' };

function byGrammar(cues, field) {
  if (cues.ahead && !cues.forecast && !cues.goingTo) return 'tomorrow';
  if (field === 'wentWell' && (cues.unfinished || (cues.ahead && cues.forecast))) return 'open';
  return field === 'notes' && cues.finished && !cues.unfinished ? 'done' : HOME[field];
}

function byMeaning(cues, field, { done, task, remark, plan, nothing }) {
  if (field !== 'notes' && cues.negative && nothing > SURE) return null;
  if (cues.ahead && plan + task > (cues.forecast ? SURE : LIKELY)) return 'tomorrow';
  if (field === 'wentWell') {
    const isSetback = (cues.ahead && task + remark > SURE) || (cues.negative && task + remark > CERTAIN);
    return isSetback || (cues.unfinished && done < CERTAIN) ? 'open' : 'done';
  }
  if (cues.unfinished) return 'open';
  if (field === 'improve') return cues.finished && done > CERTAIN ? 'done' : 'open';
  return (cues.finished && done > LIKELY) || (cues.past && done > SURE) ? 'done' : 'open';
}

/** The list for a line of a field, or null for one that says nothing. `chances` is absent without the meaning model. */
export function listFor(line, field, chances) {
  if (saysNothing(line)) return null;
  return chances ? byMeaning(cuesOf(line), field, chances) : byGrammar(cuesOf(line), field);
}

/** Whether a line is something to do, as against a feeling. Only the meaning model can tell. */
export const isWork = (chances) => chances?.task + chances?.plan > WORTH_SUGGESTING;
