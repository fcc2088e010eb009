import { dayOf } from '#domain/dates.js';
import { memo } from 'react';
import { Row, useFormat, useT } from '../../ui';
import { SubjectDot, useSubjectName, useSubjects } from '../subjects';
import { RejectedMark } from '../sync';

/** A session in a list. It opens the session unless it has an `onPress`. `dated` adds the day to its time. */
export const SessionRow = memo(function SessionRow({ session, dated, onPress, active }) {
  const t = useT();
  const format = useFormat();
  const nameOf = useSubjectName();
  const { subjectId, startAt, durationSec, depth, content, page } = session.data;
  const subject = useSubjects().of(subjectId);
  const when = dated ? `${format.day(dayOf(startAt))} ${format.time(startAt)}` : format.time(startAt);
  const facts = [
    content && nameOf(subject),
    when,
    !dated && t(`sessions.depths.${depth}`),
    page && t('sessions.page', { page }),
  ];

  return (
    <Row
      title={content || nameOf(subject)}
      titleLines={2}
      detail={facts.filter(Boolean).join(' · ')}
      value={format.duration(durationSec)}
      left={<SubjectDot subject={subject} />}
      active={active}
      {...(onPress ? { onPress: () => onPress(session), chevron: true } : { to: `/sessions/${session.id}` })}
    >
      <RejectedMark record={session} />
    </Row>
  );
});
