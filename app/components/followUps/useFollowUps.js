import { listFollowUps } from '#domain/followUps.js';
import { useMemo } from 'react';
import { useRecords } from '../../stores/records';
import { useJournalLocked } from '../privacy';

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
