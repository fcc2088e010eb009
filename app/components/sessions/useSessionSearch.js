import { mentions } from '#domain/sessions/history.js';
import { searchTerms } from '#domain/text.js';
import { startTransition, useEffect, useState } from 'react';
import { currentShelf } from '../books';
import { currentSubjects } from '../subjects';

const SLICE_MS = 12;
const BATCH = 200;

/**
 * The sessions that mention the query. It works in slices, since the first search of ten years would otherwise hold
 * up typing, and the last result stands until the next is ready.
 */
export function useSessionSearch(sessions, query) {
  const [found, setFound] = useState(null);
  const searching = query.trim() !== '';

  useEffect(() => {
    if (!searching) return startTransition(() => setFound(null));
    const terms = searchTerms(query);
    const names = { subjects: currentSubjects(), shelf: currentShelf() };
    const matches = [];
    let index = 0;
    let timeout = setTimeout(function slice() {
      for (const until = performance.now() + SLICE_MS; index < sessions.length && performance.now() < until;) {
        matches.push(...sessions.slice(index, (index += BATCH)).filter((session) => mentions(session, terms, names)));
      }
      timeout = setTimeout(index < sessions.length ? slice : () => startTransition(() => setFound(matches)));
    });
    return () => clearTimeout(timeout);
  }, [sessions, query, searching]);

  return found ?? sessions;
}
