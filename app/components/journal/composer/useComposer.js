import { newEntry } from '#domain/journal/entries.js';
import { ENTRY_LIMIT } from '#domain/records/journal.js';
import { textLength } from '#domain/text.js';
import { draft as draftStore, useDraft } from '../../../stores/drafts';
import { records } from '../../../stores/records';
import { trySaving } from '../../../ui';
import { checkConcern, useConcernCheck } from '../../help';
import { useQuestion } from '../reflection/useMemory';

const NAME = 'journal';
const BLANK = { text: '', mood: null, feelings: [], date: null, replyTo: null };

/** For this long after the companion has asked something, whatever is typed next answers it, as in any chat. */
const CONVERSATION_MS = 30 * 60_000;

/** Changes some fields of the entry that is being written. */
export const changeDraft = (fields) => draftStore(NAME).set({ ...BLANK, ...draftStore(NAME).get(), ...fields });

/**
 * The entry that is being written, and its saving. One that is begun while a `pastDay` is shown is about that day, and
 * one that is typed under the `lastReply` answers its question.
 */
export function useComposer({ pastDay, lastReply, onLeaveDay, onSaved, onCrisis }) {
  const [stored, setStored] = useDraft(NAME, BLANK);
  useConcernCheck();
  // There is no question once its reflection has been deleted, and the draft is then an entry like any other.
  const question = useQuestion(stored.replyTo);
  const lastQuestion = useQuestion(lastReply?.id);
  const hasText = stored.text.trim() !== '';
  const isBlank = !hasText && !question && stored.feelings.length === 0;
  const date = stored.date ?? (isBlank ? (pastDay ?? null) : null);
  const draft = { ...stored, date, replyTo: question ? stored.replyTo : null };
  const change = (fields) => changeDraft({ date, ...fields });

  function setText(text) {
    const isAsked = lastQuestion && Date.now() - Date.parse(lastReply.data.createdAt) < CONVERSATION_MS;
    change({ text, ...(isAsked && isBlank && !stored.text && !date && { replyTo: lastReply.id }) });
  }

  function setDate(day) {
    change({ date: day });
    if (day !== pastDay) onLeaveDay();
  }

  async function save(fields) {
    const sent = draftStore(NAME).get();
    const data = newEntry({ ...draft, ...fields }, Date.now());
    const entry = await trySaving(() => records.save({ type: 'mood', data }));
    // Keys pressed during the write are not in the entry, so their draft stays.
    if (entry && draftStore(NAME).get() === sent) setStored(null);
    if (entry) onSaved(entry);
    if ((await checkConcern(data.text)) === 'clear') onCrisis(data.text);
  }

  return {
    draft,
    question,
    change,
    setText,
    setDate,
    /** On a blank page a face is a whole entry. Beside words it is their mood. */
    pickMood: (mood) => (isBlank && mood ? save({ mood }) : change({ mood })),
    canSend: (hasText || Boolean(draft.mood)) && textLength(draft.text) <= ENTRY_LIMIT,
    send: () => save(),
  };
}
