import { subjectsByUse } from '#domain/sessions/recent.js';
import { useMemo, useState } from 'react';
import { View } from 'react-native';
import { records } from '../../stores/records';
import { Chip, Inline, Labelled, useT } from '../../ui';
import { NewSubjectSheet } from './NewSubjectSheet';
import { useSubjectName, useSubjects } from './useSubjects';

export const SubjectDot = ({ subject, color = subject.color, size = 10 }) => (
  <View style={{ width: size, height: size, borderRadius: size / 2, backgroundColor: color }} />
);

const AT_FIRST = 7;

/** Picks a subject's id, or makes a new subject. The most recently used come first. */
export function SubjectPicker({ value, onChange, error, label }) {
  const t = useT();
  const subjects = useSubjects();
  const nameOf = useSubjectName();
  const [adding, setAdding] = useState(false);
  const [showsAll, setShowsAll] = useState(false);
  const byUse = useMemo(() => subjectsByUse(records.list('session'), subjects), [subjects]);

  const chosen = value ? subjects.of(value) : null;
  const offered = byUse.slice(0, showsAll ? undefined : AT_FIRST);
  if (chosen && !offered.includes(chosen)) offered.push(chosen);

  return (
    <Labelled label={label ?? t('subjects.subject')} error={error}>
      <Inline wrap role="group" aria-label={label ?? t('subjects.subject')}>
        {offered.map((subject) => (
          <Chip
            key={subject.id}
            role="radio"
            label={nameOf(subject)}
            left={<SubjectDot subject={subject} />}
            checked={subject === chosen}
            onPress={() => onChange(subject.id)}
          />
        ))}
        {byUse.some((subject) => !offered.includes(subject)) && (
          <Chip label={t('subjects.more')} onPress={() => setShowsAll(true)} />
        )}
        <Chip icon="add" label={t('subjects.new')} onPress={() => setAdding(true)} />
      </Inline>
      {adding && <NewSubjectSheet onAdded={onChange} onClose={() => setAdding(false)} />}
    </Labelled>
  );
}
