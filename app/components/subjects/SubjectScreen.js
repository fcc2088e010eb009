import { SESSION_LIMITS, subject as subjectType } from '#domain/records/session.js';
import { mergeChanges, SUBJECT_COLORS, subjectChanges, undoChanges } from '#domain/subjects.js';
import { useState } from 'react';
import { records } from '../../stores/records';
import {
  Button,
  confirm,
  Empty,
  Field,
  goBack,
  Row,
  Screen,
  Section,
  Sheet,
  toast,
  trySaving,
  useForm,
  useT,
} from '../../ui';
import { ColorPicker } from './ColorPicker';
import { SubjectDot } from './SubjectPicker';
import { useSubjects } from './useSubjects';

function SubjectForm({ subject, subjects }) {
  const t = useT();
  const [merging, setMerging] = useState(false);
  const [opened] = useState(subject);
  const others = subjects.all.filter((other) => other !== subject);

  async function saveWithUndo(changes, message) {
    await records.save(changes);
    toast(message, { undo: () => records.save(undoChanges(subject)) });
    goBack();
  }

  async function merge(target) {
    setMerging(false);
    const names = { from: subject.name, into: target.name };
    const message = t(target.archived ? 'subjects.mergeArchivedNote' : 'subjects.mergeNote', names);
    const question = { title: t('subjects.mergeQuestion', names), message };
    if (!(await confirm({ ...question, action: t('subjects.mergeAction') }))) return false;
    await saveWithUndo(
      mergeChanges(subject, target),
      t(target.archived ? 'subjects.mergedArchived' : 'subjects.merged', names),
    );
  }

  const form = useForm({
    initialValues: { name: subject.name, color: subject.color },
    schema: subjectType.schema,
    toData: ({ name, color }) => ({ name: name.trim(), color }),
    async onSubmit(fields) {
      // Two subjects with one name are one subject, so taking another's name is a merge.
      const namesake = subjects.named(fields.name);
      if (namesake && namesake !== subject) return merge(namesake);
      const openedOf = (id) => opened.members.find((member) => member.id === id);
      await records.save(subjectChanges(subject, fields).map((change) => ({ ...change, opened: openedOf(change.id) })));
      goBack();
    },
  });

  const { archived } = subject;
  const toggleArchive = () =>
    saveWithUndo(
      subjectChanges(subject, { archived: !archived }),
      t(archived ? 'subjects.restored' : 'subjects.nowArchived'),
    );

  return (
    <Screen footer={<Button label={t('common.save')} onPress={form.submit} />}>
      <Field label={t('subjects.name')} limit={SESSION_LIMITS.name} onSubmit={form.submit} {...form.field('name')} />
      <ColorPicker colors={SUBJECT_COLORS} {...form.field('color')} />
      <Section note={t('subjects.archiveNote')}>
        <Row icon="time-outline" title={t('sessions.title')} to={`/sessions?subject=${subject.id}`} />
        {others.length > 0 && (
          <Row icon="git-merge-outline" title={t('subjects.merge')} onPress={() => setMerging(true)} />
        )}
        <Row
          icon="archive-outline"
          title={t(archived ? 'subjects.restore' : 'subjects.archive')}
          onPress={() => trySaving(toggleArchive)}
        />
      </Section>
      {merging && (
        <Sheet title={t('subjects.merge')} onClose={() => setMerging(false)}>
          <Section>
            {others.map((other) => (
              <Row
                key={other.id}
                title={other.name}
                value={other.archived ? t('subjects.archived') : null}
                left={<SubjectDot subject={other} />}
                onPress={() => trySaving(() => merge(other))}
              />
            ))}
          </Section>
          <Button kind="outlined" label={t('common.cancel')} onPress={() => setMerging(false)} />
        </Sheet>
      )}
    </Screen>
  );
}

export function SubjectScreen({ route }) {
  const t = useT();
  const subjects = useSubjects();
  const subject = subjects.of(route.params.id);
  if (subject.name) return <SubjectForm subject={subject} subjects={subjects} />;
  return (
    <Screen>
      <Empty icon="library-outline" title={t('subjects.missing')} />
    </Screen>
  );
}
