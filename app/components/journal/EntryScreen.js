import { editedEntry, entryDay } from '#domain/journal/entries.js';
import { ENTRY_LIMIT, mood } from '#domain/records/journal.js';
import isEqual from 'lodash/isEqual.js';
import { useState } from 'react';
import { records, useRecord } from '../../stores/records';
import {
  Button,
  Columns,
  confirm,
  DateField,
  Empty,
  Field,
  go,
  goBack,
  IconButton,
  Screen,
  useForm,
  useLayout,
  useT,
  useToday,
} from '../../ui';
import { checkConcern, CrisisSheet, useConcernCheck } from '../help';
import { FeelingPicker, MoodPicker } from '../mood';
import { PinGate } from '../privacy';
import { editDraftName, removeEntry } from './removing';

const valuesOf = (entry) => ({
  text: entry.data.text ?? '',
  mood: entry.data.mood ?? null,
  feelings: entry.data.feelings ?? [],
  date: entryDay(entry),
});

function EntryForm({ opened }) {
  const t = useT();
  const today = useToday();
  const { wide } = useLayout();
  const [crisis, setCrisis] = useState(null);
  useConcernCheck();
  const { id } = opened;
  // An entry that was written further east can already be dated tomorrow.
  const lastDay = [today, entryDay(opened)].sort()[1];

  const form = useForm({
    initialValues: valuesOf(opened),
    schema: mood.schema,
    toData: (values) => ({ ...opened.data, ...editedEntry(opened, values) }),
    validate: ({ date }) => (date > lastDay ? { date: t('journal.notAhead') } : {}),
    draft: editDraftName(id),
    record: opened,
    async onSubmit(data, { opened: seen }) {
      const worrying = data.text !== opened.data.text && (await checkConcern(data.text)) === 'clear';
      if (worrying) setCrisis({ saved: false });
      await records.save({ type: 'mood', id, data, opened: seen });
      if (worrying) setCrisis({ saved: true });
      else goBack();
    },
  });

  async function remove() {
    if (await removeEntry(id, { opened: form.opened })) goBack();
  }

  async function discard() {
    if (!(await confirm({ title: t('journal.discardQuestion'), action: t('common.discard'), destructive: true })))
      return;
    form.discard();
    goBack();
  }

  return (
    <Screen
      wide={wide}
      action={<IconButton icon="trash-outline" tone="error" label={t('journal.delete')} onPress={remove} />}
      footer={<Button label={t('common.save')} onPress={form.submit} />}
    >
      <Columns
        left={
          <>
            <MoodPicker {...form.field('mood')} />
            <Field
              label={t('journal.entry')}
              lines={4}
              limit={ENTRY_LIMIT}
              {...form.field('text')}
              error={form.errors.text ?? form.errors.form}
            />
            <DateField label={t('journal.date')} max={lastDay} {...form.field('date')} />
          </>
        }
        right={<FeelingPicker mood={opened.data.mood} {...form.field('feelings')} />}
      />
      {!isEqual(form.values, valuesOf(opened)) && (
        <Button kind="plain" label={t('journal.discardChanges')} onPress={discard} />
      )}
      {crisis && <CrisisSheet text={form.values.text} onClose={crisis.saved ? goBack : () => setCrisis(null)} />}
    </Screen>
  );
}

function Entry({ id }) {
  const t = useT();
  const entry = useRecord(id);
  // The form stays if another device deletes the entry meanwhile, so that what is being typed can still be saved.
  const [opened, setOpened] = useState(null);
  if (!opened && entry?.type === 'mood') setOpened(entry);
  if (opened) return <EntryForm opened={opened} />;
  return (
    <Screen>
      <Empty icon="document-outline" title={t('journal.gone')}>
        <Button kind="outlined" label={t('journal.open')} onPress={() => go('/companion', { replace: true })} />
      </Empty>
    </Screen>
  );
}

export const EntryScreen = ({ route }) => (
  <PinGate>
    <Entry id={route.params.id} />
  </PinGate>
);
