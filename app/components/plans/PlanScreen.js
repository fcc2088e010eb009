import { addMonths } from '#domain/dates.js';
import { parseMinutes } from '#domain/numbers.js';
import { editedPlan } from '#domain/plans/progress.js';
import { PLAN_TITLE_LIMIT, plan as planType } from '#domain/records/plan.js';
import { records, useRecord } from '../../stores/records';
import {
  Button,
  DateField,
  Empty,
  Field,
  FormFooter,
  go,
  goBack,
  Screen,
  toast,
  trySaving,
  useForm,
  useT,
  useToday,
} from '../../ui';
import { SubjectPicker } from '../subjects';

/** A form that a link opened has no list behind it. */
function showPlans() {
  goBack();
  go('/plans');
}

function PlanForm({ plan }) {
  const t = useT();
  const today = useToday();
  const saved = plan?.data ?? { title: '', subjectId: null, weeklyTargetMin: 120, endDate: addMonths(today, 1) };

  const form = useForm({
    draft: `plan/${plan?.id ?? 'new'}`,
    initialValues: { ...saved, weeklyTargetMin: String(saved.weeklyTargetMin) },
    schema: planType.schema,
    toData: ({ title, subjectId, weeklyTargetMin, endDate }) => ({
      title: title.trim(),
      subjectId,
      weeklyTargetMin: parseMinutes(weeklyTargetMin),
      endDate,
      status: saved.status === 'archived' ? 'archived' : 'active',
    }),
    // A finished plan can still be renamed, so only a newly chosen date has to lie ahead.
    validate: ({ endDate }) => endDate < today && endDate !== saved.endDate && { endDate: t('plans.form.pastDate') },
    record: plan,
    async onSubmit(data, { opened }) {
      const dated = plan ? editedPlan(plan.data, data, today) : { ...data, startDate: today };
      await records.save({ type: 'plan', id: plan?.id, data: dated, opened });
      showPlans();
    },
  });

  const remove = () =>
    trySaving(async () => {
      const undo = await records.remove(plan.id, { opened: form.opened });
      form.discard();
      showPlans();
      toast(t('plans.deleted'), { undo });
    });

  return (
    <Screen footer={<FormFooter form={form} onDiscard={goBack} />}>
      <Field
        label={t('plans.form.title')}
        placeholder={t('plans.form.titleExample')}
        limit={PLAN_TITLE_LIMIT}
        {...form.field('title')}
      />
      <SubjectPicker {...form.field('subjectId')} />
      <Field
        label={t('plans.form.target')}
        hint={t('plans.form.targetHint')}
        keyboardType="numbers-and-punctuation"
        {...form.field('weeklyTargetMin')}
      />
      <DateField label={t('plans.form.endDate')} {...form.field('endDate')} />
      {plan && <Button destructive kind="outlined" label={t('plans.delete')} onPress={remove} />}
    </Screen>
  );
}

export function PlanScreen({ route }) {
  const t = useT();
  const id = route.params?.id;
  const plan = useRecord(id);
  if (!id || plan?.type === 'plan') return <PlanForm plan={plan} />;
  return (
    <Screen>
      <Empty icon="flag-outline" title={t('plans.gone')} />
    </Screen>
  );
}
