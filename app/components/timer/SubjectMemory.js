import { isIn } from '#domain/sessions/recent.js';
import { useCallback } from 'react';
import { Row, Section, useT } from '../../ui';
import { BookProgress, coverOf, useShelf } from '../books';
import { FollowUpRow, useFollowUps } from '../followUps';
import { useSubjects } from '../subjects';

/** Where the reader stopped in the book, and what they meant to follow up. Other books' follow-ups are left out. */
export function SubjectMemory({ subjectId, bookId }) {
  const t = useT();
  const shelf = useShelf();
  const subject = useSubjects().of(subjectId);
  const book = shelf.get(bookId);
  const wanted = useCallback(
    (session) => (shelf.of(session) ? shelf.of(session) === book : isIn(subject)(session)),
    [shelf, book, subject],
  );
  const followUps = useFollowUps({ wanted, limit: 5 });

  return (
    <>
      {book && (
        <Section>
          <Row title={book.title} titleLines={2} left={coverOf(book, 34)} to={`/books/${book.id}`}>
            <BookProgress book={book} />
          </Row>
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
