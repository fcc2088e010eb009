import { Empty, go, Row, Section, useT } from '../../../ui';
import { GradeRow } from '../history/GradeRow';
import { gradeLink, HISTORY } from '../links';
import { useAttempts } from '../useAttempts';

const SHOWN = 3;

/** What stands in the result's place until there is one. */
export function RecentGrades() {
  const t = useT();
  const { grades, attemptsAt } = useAttempts();
  if (!grades.length)
    return <Empty icon="document-text-outline" title={t('essay.intro.title')} message={t('essay.intro.message')} />;
  return (
    <Section title={t('essay.history.recent')}>
      {grades
        .slice(-SHOWN)
        .reverse()
        .map((grade) => (
          <GradeRow key={grade.id} grade={grade} attempts={attemptsAt(grade.id)} onOpen={(id) => go(gradeLink(id))} />
        ))}
      <Row tone="primary" title={t('essay.history.all')} to={HISTORY} />
    </Section>
  );
}
