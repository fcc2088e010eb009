import { titleTotals } from '#domain/sessions/titles.js';
import { useMemo } from 'react';
import { useRecords } from '../../stores/records';
import { Row, Section, useFormat, useT } from '../../ui';
import { useSubjects } from '../subjects';

/** The `titleTotals` of a session's title, with a `summary` in words. */
export function useTitleTotals({ data: { subjectId, content = '' } }) {
  const t = useT();
  const format = useFormat();
  const sessions = useRecords('session');
  const subjects = useSubjects();
  const totals = useMemo(
    () => titleTotals(sessions, subjects.of(subjectId), content),
    [sessions, subjects, subjectId, content],
  );
  const summary = [
    format.duration(totals.seconds),
    t('sessions.count', { count: totals.sessions.length }),
    totals.pages && t('sessions.pages', { count: totals.pages }),
  ];
  return { ...totals, summary: summary.filter(Boolean).join(' · ') };
}

export function TitleSummary({ session }) {
  const { summary } = useTitleTotals(session);
  return (
    <Section>
      <Row icon="book-outline" title={session.data.content} detail={summary} to={`/sessions/${session.id}/title`} />
    </Section>
  );
}
