import { isTitleOf } from '#domain/books/shelf.js';
import { dayOf } from '#domain/dates.js';
import { memo } from 'react';
import { Row, useFormat, useT } from '../../ui';
import { currentShelf, useShelf } from '../books';
import { SubjectDot, useSubjectName, useSubjects } from '../subjects';
import { RejectedMark } from '../sync';

/** A session's book. The shelf is made anew at each save, so this redraws only when what a row shows has changed. */
function useBookOf(session) {
  useShelf((shelf) => `${shelf.of(session)?.title} ${shelf.of(session)?.unit}`);
  return currentShelf().of(session);
}

/**
 * A session in a list. It opens the session unless it has an `onPress`. `dated` adds the day to its time, and `inBook`
 * leaves out the book and the subject.
 */
export const SessionRow = memo(function SessionRow({ session, dated, inBook, onPress, active }) {
  const t = useT();
  const format = useFormat();
  const nameOf = useSubjectName();
  const book = useBookOf(session);
  const { subjectId, startAt, durationSec, depth, content, page } = session.data;
  const subject = useSubjects().of(subjectId);
  const [title, ...facts] = [
    !inBook && book?.title,
    !(book && isTitleOf(book, content)) && content,
    !inBook && nameOf(subject),
    dated ? `${format.day(dayOf(startAt))} ${format.time(startAt)}` : format.time(startAt),
    !dated && t(`sessions.depths.${depth}`),
    page && t(`books.units.${book?.unit ?? 'pages'}.short`, { page }),
  ].filter(Boolean);

  return (
    <Row
      title={title}
      titleLines={2}
      detail={facts.join(' · ')}
      lines={3}
      value={format.duration(durationSec)}
      left={!inBook && <SubjectDot subject={subject} />}
      active={active}
      {...(onPress ? { onPress: () => onPress(session), chevron: true } : { to: `/sessions/${session.id}` })}
    >
      <RejectedMark record={session} />
    </Row>
  );
});
