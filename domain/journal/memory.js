import { derivedId } from '../ids.js';
import { textLength } from '../text.js';
import { entryDay } from './entries.js';

export const MEMORY_ID = derivedId('journalMemory');

const LONGEST_QUOTE = 140;

/** `recordOf(id)` finds a live record, here and below. */
export const isMemoryOn = (recordOf) => recordOf(MEMORY_ID)?.data.on !== false;

/** An entry is quoted whole or not at all, since a part can say the opposite. */
export function quoteOfEntry({ data }) {
  const text = (data.text ?? '').replace(/\s+/g, ' ').trim();
  return text && textLength(text) <= LONGEST_QUOTE ? text : undefined;
}

/** One of a reflection's `recalls` in words, or undefined once what it recalls is gone. */
export function recalledLine({ entryId, reflectionId, wording }, language, recordOf) {
  const entry = recordOf(entryId);
  if (!entry?.data.text) return undefined;
  const values = {
    date: new Date(entryDay(entry)).toLocaleDateString(language, { day: 'numeric', month: 'long', timeZone: 'UTC' }),
    quote: quoteOfEntry(entry),
    step: reflectionId && recordOf(reflectionId)?.data.step,
  };
  const slot = /%\{(\w+)\}/g;
  const isWhole = [...wording.matchAll(slot)].every(([, name]) => values[name]);
  return isWhole ? wording.replace(slot, (_slot, name) => values[name]) : undefined;
}

/**
 * A reflection's `data` as it reads now. Its `recalls` are filled in from the earlier entries as they stand and join
 * the `summary`, and one may bring its own `question`. A recall whose entry is gone is left out.
 */
export function withMemory(data, recordOf) {
  const live = (data.recalls ?? [])
    .map((recall) => ({ ...recall, line: recalledLine(recall, data.language, recordOf) }))
    .filter(({ line }) => line);
  if (live.length === 0) return data;
  return {
    ...data,
    summary: [data.summary, ...live.map(({ line }) => line)].join('\n\n'),
    question: live.find(({ question }) => question)?.question ?? data.question,
  };
}
