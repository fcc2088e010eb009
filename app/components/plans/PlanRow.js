import { planProgress } from '#domain/plans/progress.js';
import { useRecords } from '../../stores/records';
import { Inline, Progress, Row, Stack, Text, useT, useToday } from '../../ui';
import { useSubjects } from '../subjects';
import { RejectedMark } from '../sync';

/** An active plan with this week's progress. Other props go to the Row. */
export function PlanRow({ plan, note, ...props }) {
  const t = useT();
  const subjects = useSubjects();
  const progress = planProgress(plan, { sessions: useRecords('session'), subjects, day: useToday() });
  const { title, subjectId } = plan.data;
  const subject = subjects.of(subjectId);
  return (
    <Row title={title} detail={[subject.name, note].filter(Boolean).join(' · ')} {...props}>
      <Stack gap={4} style={{ marginTop: 8 }}>
        <Progress label={title} value={progress.filled} color={subject.color} />
        <Inline spread wrap gap={0} style={{ columnGap: 12 }}>
          <Text tabular variant="footnote" tone="secondary">
            {t('plans.progress', progress)}
          </Text>
          <Text bold tabular variant="footnote">
            {`${progress.percent}%`}
          </Text>
        </Inline>
        <RejectedMark record={plan} />
      </Stack>
    </Row>
  );
}
