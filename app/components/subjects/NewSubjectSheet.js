import { SESSION_LIMITS, subject } from '#domain/records/session.js';
import { Button, ButtonRow, Field, Sheet, useForm, useT } from '../../ui';
import { ensureSubject } from './useSubjects';

export function NewSubjectSheet({ onAdded, onClose }) {
  const t = useT();
  const form = useForm({
    initialValues: { name: '' },
    schema: subject.schema,
    toData: ({ name }) => ({ name: name.trim() }),
    async onSubmit({ name }) {
      const id = await ensureSubject(name);
      onAdded?.(id);
      onClose();
    },
  });

  return (
    <Sheet title={t('subjects.new')} onClose={onClose}>
      <Field
        autoFocus
        label={t('subjects.name')}
        limit={SESSION_LIMITS.name}
        onSubmit={form.submit}
        {...form.field('name')}
      />
      <ButtonRow>
        <Button kind="outlined" label={t('common.cancel')} onPress={onClose} />
        <Button label={t('common.add')} onPress={form.submit} />
      </ButtonRow>
    </Sheet>
  );
}
