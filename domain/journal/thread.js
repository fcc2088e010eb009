import { THREAD_TURNS, isOutdated } from '../records/reflection.js';
import { isMemoryOn, withMemory } from './memory.js';

/** The turns that an entry answers, oldest first. They end where a reflection or an entry has been deleted. */
function threadOf(entry, recordOf) {
  const turns = [];
  let answer = entry;
  while (answer.data.replyTo && turns.length < THREAD_TURNS) {
    const reflection = recordOf(answer.data.replyTo);
    answer = reflection && recordOf(reflection.data.sourceId);
    if (!answer?.data.text?.trim()) break;
    const { question, step } = withMemory(reflection.data, recordOf);
    turns.unshift({ text: answer.data.text, question, step });
  }
  return turns;
}

/**
 * Everything that leaves the device when the student asks for a reflection. `recordOf(id)` finds a live record, and
 * `reflection` is the entry's last one, if it has any: a feeling that was tapped on it is not asked about again.
 */
export function reflectionRequestFor(entry, recordOf, reflection) {
  const { text, mood = null, feelings = [] } = entry.data;
  const chosenFeelings = reflection && !isOutdated(reflection.data, entry.data) && reflection.data.chosenFeelings;
  return {
    entryId: entry.id,
    text,
    mood,
    feelings,
    ...(chosenFeelings && { chosenFeelings }),
    thread: threadOf(entry, recordOf),
    memory: isMemoryOn(recordOf),
  };
}

/** Each entry's latest reflection by the entry's id, from reflections in the order of their making. */
export const latestReflections = (reflections) =>
  new Map(reflections.map((reflection) => [reflection.data.sourceId, reflection]));
