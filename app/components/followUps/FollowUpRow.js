import { dayOf } from '#domain/dates.js';
import { keepAsThoughtChange, listFollowUps, tickChange } from '#domain/followUps.js';
import { SESSION_LIMITS } from '#domain/records/session.js';
import { textLength } from '#domain/text.js';
import { memo, useMemo } from 'react';
import { haptics } from '../../device/haptics';
import { records, useRecords } from '../../stores/records';
import { Icon, IconButton, Row, toast, trySaving, useFormat, useT } from '../../ui';
import { currentShelf, useShelf } from '../books';
import { useSubjectName, useSubjects } from '../subjects';
import { useJournalLocked } from '../privacy';

// The list is worked out anew at each save, and most of it stays as it was.
const sameRow = ({ followUp: a }, { followUp: b }) =>
  a.key === b.key && a.done === b.done && a.session === b.session && a.step === b.step;

/**
 * A tap ticks it off, or opens it again. With `onStart` it also has a button that starts its session's subject, book and
 * mode, and if it is `movable` one that makes it a thought.
 */
export const FollowUpRow = memo(function FollowUpRow({ followUp, onStart, movable }) {
  const t = useT();
  const format = useFormat();
  const subjects = useSubjects();
  const nameOf = useSubjectName();
  const { text, at, done, session } = followUp;
  const { subjectId, mode, notes, thoughts = '' } = session?.data ?? {};
  const bookTitle = useShelf((shelf) => shelf.of(session)?.title);
  const origin = session ? (bookTitle ?? nameOf(subjects.of(subjectId))) : t('followUps.fromJournal');

  async function toggle() {
    const mark = (ticked) => records.save(tickChange(followUp, ticked, Date.now()));
    await mark(!done);
    haptics.success();
    toast(t(done ? 'followUps.reopened' : 'followUps.ticked'), { undo: () => mark(done) });
  }

  async function keepAsThought() {
    const change = keepAsThoughtChange(followUp);
    if (textLength(change.data.thoughts) > SESSION_LIMITS.thoughts) return toast(t('followUps.noRoom'));
    await records.save(change);
    toast(t('followUps.kept'), { undo: () => records.save({ ...change, data: { notes, thoughts } }) });
  }

  const start = () => onStart({ subjectId, mode, bookId: session && (currentShelf().of(session)?.id ?? null) });
  const buttons = onStart && !done && (
    <>
      {movable && session && (
        <IconButton
          icon="bookmark-outline"
          label={t('followUps.keep', { text })}
          onPress={() => trySaving(keepAsThought)}
        />
      )}
      <IconButton icon="play-circle" size={30} label={t('followUps.start', { text })} onPress={start} />
    </>
  );

  return (
    <Row
      role="checkbox"
      checked={done}
      title={text}
      tone={done ? 'secondary' : undefined}
      detail={`${origin} · ${format.day(dayOf(at))}`}
      left={<Icon name={done ? 'checkmark-circle' : 'ellipse-outline'} size={24} tone={done ? 'good' : 'secondary'} />}
      onPress={() => trySaving(toggle)}
      aside={buttons}
    />
  );
}, sameRow);

/**
 * The open follow-ups, or the `done` ones: all of them, or those in some `sessions` or in the `wanted` ones. Those from
 * the journal are left out while it is locked.
 */
export function useFollowUps({ sessions: some, wanted, done, limit } = {}) {
  const all = useRecords('session');
  const followUps = useRecords('followUp');
  const sessions = some ?? all;
  const withJournal = !useJournalLocked() && !some && !wanted;
  return useMemo(
    () => listFollowUps({ sessions, followUps, wanted, withJournal, done, limit }),
    [sessions, followUps, wanted, withJournal, done, limit],
  );
}
