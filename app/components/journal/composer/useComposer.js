import { newEntry } from '#domain/journal/entries.js';
import { ENTRY_LIMIT } from '#domain/records/journal.js';
import { textLength } from '#domain/text.js';
import { useRef } from 'react';
import { draft as draftStore, useDraft } from '../../../stores/drafts';
import { records } from '../../../stores/records';
import { trySaving } from '../../../ui';
import { checkConcern, useConcernCheck } from '../../help';

const NAME = 'journal';
const BLANK = { text: '', mood: null, feelings: [], date: null, replyTo: null };
const DOUBLE_TAP_MS = 600;

/** Changes some fields of the entry that is being written. */
export const changeDraft = (fields) => draftStore(NAME).set({ ...BLANK, ...draftStore(NAME).get(), ...fields });

/** The entry that is being written, and its saving. */
export function useComposer({ onSaved, onCrisis }) {
  const [draft, setDraft] = useDraft(NAME, BLANK);
  const saving = useRef(false);
  const lastTap = useRef({});
  useConcernCheck();
  const hasText = draft.text.trim() !== '';

  async function save(fields) {
    if (saving.current) return;
    saving.current = true;
    const sent = draftStore(NAME).get();
    const data = newEntry({ ...draft, ...fields }, Date.now());
    const entry = await trySaving(() => records.save({ type: 'mood', data }));
    saving.current = false;
    // Keys pressed during the write are not in the entry, so their draft stays.
    if (entry && draftStore(NAME).get() === sent) setDraft(null);
    if (entry) onSaved(entry);
    if ((await checkConcern(data.text)) === 'clear') onCrisis(data.text);
  }

  /** On a blank page a face is a whole entry. Beside words it is their mood. */
  function pickMood(mood) {
    if (hasText || draft.replyTo || draft.feelings.length || !mood) return changeDraft({ mood });
    const doubled = lastTap.current.mood === mood && Math.abs(Date.now() - lastTap.current.at) < DOUBLE_TAP_MS;
    lastTap.current = { mood, at: Date.now() };
    if (!doubled) save({ mood });
  }

  return {
    draft,
    pickMood,
    canSend: (hasText || Boolean(draft.mood)) && textLength(draft.text) <= ENTRY_LIMIT,
    send: () => save(),
  };
}
