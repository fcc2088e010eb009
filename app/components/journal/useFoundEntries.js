import { entrySearch } from '#domain/journal/entries.js';
import { writtenIn } from '#domain/journal/lookingBack.js';
import { useDeferredValue, useMemo } from 'react';
import { useT } from '../../ui';
import { feelingWords, moodWord } from './words';

/** The entries that hold the words of `query`, in their text, mood or feelings, or else those of one `day`. */
export function useFoundEntries(entries, { query, day }) {
  const t = useT();
  const words = useDeferredValue(query);
  const search = useMemo(
    () =>
      entrySearch(
        ({ data }) => `${data.text ?? ''} ${data.mood ? moodWord(t, data.mood) : ''} ${feelingWords(t, data.feelings)}`,
      ),
    [t],
  );
  return useMemo(() => {
    if (words !== null) return search(entries, words);
    return day ? writtenIn(entries, { from: day, to: day }) : entries;
  }, [entries, words, day, search]);
}
