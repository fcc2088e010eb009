import { useState } from 'react';
import { Button, Empty, IconButton, Row, Screen, Section, useT } from '../../ui';
import { NewSubjectSheet } from './NewSubjectSheet';
import { SubjectDot } from './SubjectPicker';
import { useSubjects } from './useSubjects';

const rowOf = (subject) => (
  <Row
    key={subject.id}
    title={subject.name}
    left={<SubjectDot subject={subject} />}
    to={`/settings/subjects/${subject.id}`}
  />
);

export function SubjectsScreen() {
  const t = useT();
  const { all, active } = useSubjects();
  const archived = all.filter((subject) => subject.archived);
  const [adding, setAdding] = useState(false);
  const add = () => setAdding(true);

  return (
    <Screen
      refreshes
      action={active.length > 0 && <IconButton icon="add" size={26} label={t('subjects.new')} onPress={add} />}
    >
      {active.length ? (
        <Section>{active.map(rowOf)}</Section>
      ) : (
        <Empty icon="library-outline" title={t('subjects.none')} message={t('subjects.noneHint')}>
          <Button label={t('subjects.new')} onPress={add} />
        </Empty>
      )}
      {archived.length > 0 && (
        <Section title={t('subjects.archived')} note={t('subjects.archiveNote')}>
          {archived.map(rowOf)}
        </Section>
      )}
      {adding && <NewSubjectSheet onClose={() => setAdding(false)} />}
    </Screen>
  );
}
