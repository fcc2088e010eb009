import { activePlans } from '#domain/plans/progress.js';
import { useRecords } from '../../stores/records';
import { Icon, Section, useT, useToday } from '../../ui';
import { useSubjects } from '../subjects';
import { startTimer } from '../timer';
import { PlanRow } from './PlanRow';

/** For Home: a tap on a plan starts its subject's timer. With no active plan it draws nothing. */
export function ActivePlans() {
  const t = useT();
  const subjects = useSubjects();
  const plans = activePlans(useRecords('plan'), useToday());
  if (!plans.length) return null;
  return (
    <Section title={t('plans.thisWeek')}>
      {plans.map((plan) => (
        <PlanRow
          key={plan.id}
          plan={plan}
          note={t('plans.tapToStart')}
          right={<Icon name="play-circle" size={30} />}
          onPress={() => startTimer({ subjectId: subjects.of(plan.data.subjectId).id })}
        />
      ))}
    </Section>
  );
}
