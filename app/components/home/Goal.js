import { daysBetween } from '#domain/dates.js';
import { derivedId } from '#domain/ids.js';
import { GOAL_TITLE_LIMIT, goal as goalType } from '#domain/records/preferences.js';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { records, useRecord } from '../../stores/records';
import {
  Button,
  DateField,
  Field,
  FormFooter,
  go,
  goBack,
  Icon,
  RADIUS,
  Screen,
  Tap,
  Text,
  toast,
  TOUCH,
  trySaving,
  useForm,
  useFormat,
  useT,
  useToday,
} from '../../ui';

const GOAL_ID = derivedId('goal');

/** For Home: the goal and how far off it is. Once it has passed, or with none, it draws nothing. */
export function GoalLine() {
  const t = useT();
  const format = useFormat();
  const today = useToday();
  const { title, date } = useRecord(GOAL_ID)?.data ?? {};
  if (!date || date < today) return null;
  const count = daysBetween(today, date);
  const when = count ? `${format.shortDay(date)} · ${t('goal.inDays', { count })}` : t('common.today');
  return (
    <Tap onPress={() => go('/goal')} style={styles.line}>
      <Icon name="calendar-outline" size={16} tone="secondary" />
      <Text variant="callout" tone="secondary">{`${title} · ${when}`}</Text>
    </Tap>
  );
}

export function GoalScreen() {
  const t = useT();
  const today = useToday();
  const [opened] = useState(() => records.get(GOAL_ID));
  const form = useForm({
    initialValues: { title: '', ...opened?.data },
    schema: goalType.schema,
    toData: ({ title, date }) => ({ title: title.trim(), date }),
    validate: ({ date }) => (date < today ? { date: t('goal.past') } : {}),
    draft: 'goal',
    record: opened ?? null,
    onSubmit: (data, { opened: seen }) => records.save({ type: 'goal', id: GOAL_ID, data, opened: seen }).then(goBack),
  });

  async function remove() {
    toast(t('goal.removed'), { undo: await records.remove(GOAL_ID) });
    form.discard();
    goBack();
  }

  return (
    <Screen footer={<FormFooter form={form} onDiscard={goBack} />}>
      <Text tone="secondary">{t('goal.about')}</Text>
      <Field
        label={t('goal.name')}
        placeholder={t('goal.nameHint')}
        limit={GOAL_TITLE_LIMIT}
        onSubmit={form.submit}
        {...form.field('title')}
      />
      <DateField label={t('sessions.date')} min={today} {...form.field('date')} />
      {opened && <Button destructive icon="trash-outline" label={t('goal.remove')} onPress={() => trySaving(remove)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  line: {
    minHeight: TOUCH,
    marginVertical: -12,
    paddingVertical: 12,
    overflow: 'visible',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    borderRadius: RADIUS.button,
  },
});
