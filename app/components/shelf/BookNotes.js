import { thoughtsOf } from '#domain/books/progress.js';
import { dayOf } from '#domain/dates.js';
import { useMemo, useState } from 'react';
import { Row, Section, useFormat, useT } from '../../ui';
import { FollowUpRow, useFollowUps } from '../followUps';
import { SessionRow } from '../sessions';

const AT_FIRST = 3;
const MORE = 20;

/** A section that shows the first few of `items`, and more at each tap. */
function Growing({ title, items, more, children: draw }) {
  const [limit, setLimit] = useState(AT_FIRST);
  if (!items.length) return null;
  return (
    <Section title={title}>
      {items.slice(0, limit).map(draw)}
      {items.length > limit && <Row tone="primary" title={more} onPress={() => setLimit(limit + MORE)} />}
    </Section>
  );
}

/** What was written in a book's sessions, and the sessions themselves. */
export function BookNotes({ book }) {
  const t = useT();
  const format = useFormat();
  const thoughts = useMemo(() => thoughtsOf(book), [book]);
  const sessions = useMemo(() => [...book.sessions].reverse(), [book]);
  const followUps = useFollowUps({ sessions: book.sessions });
  const whereAndWhen = ({ page, startAt }) =>
    [page && t(`books.units.${book.unit}.short`, { page }), format.day(dayOf(startAt))].filter(Boolean).join(' · ');

  return (
    <>
      <Growing title={t('sessions.thoughts')} items={thoughts} more={t('books.moreThoughts')}>
        {({ key, text, session }) => (
          <Row
            key={key}
            title={text}
            detail={whereAndWhen(session.data)}
            to={`/sessions/${session.id}`}
            chevron={false}
          />
        )}
      </Growing>
      <Growing title={t('followUps.title')} items={followUps} more={t('books.moreFollowUps')}>
        {(followUp) => <FollowUpRow key={followUp.key} followUp={followUp} />}
      </Growing>
      <Growing title={t('sessions.title')} items={sessions} more={t('books.moreSessions')}>
        {(session) => <SessionRow key={session.id} dated inBook session={session} />}
      </Growing>
    </>
  );
}
