import { openFollowUps } from '#domain/followUps.js';
import { useMemo } from 'react';
import { useRecords } from '../../stores/records';
import { useJournalLocked } from '../privacy';

/** The open follow-ups, of one `subject` or of all. Those from the journal are left out while it is locked. */
export function useFollowUps({ subject, limit } = {}) {
  const sessions = useRecords('session');
  const followUps = useRecords('followUp');
  const withJournal = !useJournalLocked();
  return useMemo(
    () => openFollowUps({ sessions, followUps, subject, withJournal, limit }),
    [sessions, followUps, subject, withJournal, limit],
  );
}
