import { subjectTotals } from '#domain/stats/totals.js';
import { useMemo } from 'react';
import { useSubjectName, useSubjects } from '../subjects';

/** The rows of `subjectTotals`, each with the `label` and `color` that a chart takes. */
export function useSubjectTotals(sessions) {
  const subjects = useSubjects();
  const nameOf = useSubjectName();
  const totals = useMemo(() => subjectTotals(sessions, subjects), [sessions, subjects]);
  return totals.map((row) => ({ ...row, label: nameOf(row.subject), color: row.subject.color }));
}
