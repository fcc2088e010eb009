import { indexAttempts } from '#domain/essay/attempts.js';
import { useMemo } from 'react';
import { useRecords } from '../../stores/records';

/** Every grade, oldest first, and `attemptsAt(id)`: all the attempts at that grade's essay. */
export function useAttempts() {
  const grades = useRecords('essayGrade');
  return useMemo(() => {
    const index = indexAttempts(grades);
    return { grades, attemptsAt: (id) => index.get(id) ?? [] };
  }, [grades]);
}
