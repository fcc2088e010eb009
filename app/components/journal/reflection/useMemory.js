// A reflection holds no word of the entries that it recalls, so these follow each edit and deletion of them.
import { recalledLine, withMemory } from '#domain/journal/memory.js';
import { useSyncExternalStore } from 'react';
import { records } from '../../../stores/records';

/** The question that a reflection asks. Undefined if it asks none or has been deleted. */
export const useQuestion = (reflectionId) =>
  useSyncExternalStore(records.subscribe, () => {
    const reflection = records.get(reflectionId);
    return (reflection && withMemory(reflection.data, records.get).question) || undefined;
  });

export const useRecalledLine = (recall, language) =>
  useSyncExternalStore(records.subscribe, () => recalledLine(recall, language, records.get));
