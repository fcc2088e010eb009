import { planStatus } from '#domain/plans/progress.js';
import partition from 'lodash/partition.js';
import { useRecords } from '../../stores/records';
import { Button, Empty, go, IconButton, Row, Screen, Section, useFormat, useT, useToday } from '../../ui';
import { PlanRow } from './PlanRow';

const add = () => go('/plans/new');

export function PlansScreen() {
  const t = useT();
  const format = useFormat();
  const today = useToday();
  const plans = useRecords('plan');
  const [active, past] = partition(plans, (plan) => planStatus(plan, today) === 'active');
  const until = ({ data }) => t('plans.until', { day: format.fullDay(data.endDate) });

  return (
    <Screen
      refreshes
      action={plans.length > 0 && <IconButton icon="add" size={28} label={t('plans.new')} onPress={add} />}
    >
      {!plans.length && (
        <Empty icon="flag-outline" title={t('plans.empty')} message={t('plans.emptyHint')}>
          <Button label={t('plans.new')} onPress={add} />
        </Empty>
      )}
      {active.length > 0 && (
        <Section title={t('plans.status.active')} note={t('plans.weekNote')}>
          {active.map((plan) => (
            <PlanRow key={plan.id} plan={plan} note={until(plan)} to={`/plans/${plan.id}`} />
          ))}
        </Section>
      )}
      {past.length > 0 && (
        <Section title={t('plans.past')}>
          {past.reverse().map((plan) => (
            <Row
              key={plan.id}
              title={plan.data.title}
              detail={until(plan)}
              value={t(`plans.status.${planStatus(plan, today)}`)}
              to={`/plans/${plan.id}`}
            />
          ))}
        </Section>
      )}
    </Screen>
  );
}
