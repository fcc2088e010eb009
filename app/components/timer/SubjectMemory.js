import { recentTitles } from '#domain/sessions/recent.js';
import { useMemo } from 'react';
import { useRecords } from '../../stores/records';
import { Row, Section, useT } from '../../ui';
import { FollowUpRow, useFollowUps } from '../followUps';
import { useSubjects } from '../subjects';

/** Where the reader stopped in a subject, and what they meant to follow up. */
export function SubjectMemory({ subjectId }) {
  const t = useT();
  const sessions = useRecords('session');
  const subject = useSubjects().of(subjectId);
  const [last] = useMemo(() => recentTitles(sessions, subject, 1), [sessions, subject]);
  const followUps = useFollowUps({ subject, limit: 5 });
  const page = last?.page && t('sessions.lastPage', { page: last.page });

  return (
    <>
      {last && (
        <Section title={t('timer.lastTime')}>
          <Row icon="bookmark-outline" title={last.content || page} detail={last.content && page} />
        </Section>
      )}
      {followUps.length > 0 && (
        <Section title={t('followUps.title')}>
          {followUps.map((followUp) => (
            <FollowUpRow key={followUp.key} followUp={followUp} />
          ))}
        </Section>
      )}
    </>
  );
}
