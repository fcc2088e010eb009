import { dayOf, monthOf, weekOf } from '#domain/dates.js';
import { MODES } from '#domain/records/session.js';
import { useState } from 'react';
import { Button, ButtonRow, Chip, DateField, Inline, PickList, Sheet, useFormat, useT } from '../../ui';
import { SubjectDot, useSubjectName, useSubjects } from '../subjects';

const ANY_DATES = { from: undefined, to: undefined };

function DatesSheet({ filter: { from, to }, onChange, onClose }) {
  const t = useT();
  const pick = (range) => () => {
    onChange(range);
    onClose();
  };
  const today = dayOf(Date.now());
  return (
    <Sheet title={t('sessions.filter.dates')} onClose={onClose}>
      <Inline wrap>
        <Chip label={t('sessions.filter.week')} onPress={pick(weekOf(today))} />
        <Chip label={t('sessions.filter.month')} onPress={pick(monthOf(today))} />
      </Inline>
      <DateField
        label={t('sessions.filter.from')}
        value={from}
        onChange={(day) => onChange({ from: day, to: to < day ? day : to })}
      />
      <DateField
        label={t('sessions.filter.to')}
        value={to}
        onChange={(day) => onChange({ to: day, from: from > day ? day : from })}
      />
      <ButtonRow>
        <Button kind="outlined" label={t('sessions.filter.anyDates')} onPress={pick(ANY_DATES)} />
        <Button label={t('common.done')} onPress={onClose} />
      </ButtonRow>
    </Sheet>
  );
}

/** Chips for `{subjectId, mode, from, to}`. `onChange` gets the fields that changed. */
export function SessionFilters({ filter, onChange }) {
  const t = useT();
  const format = useFormat();
  const subjects = useSubjects();
  const nameOf = useSubjectName();
  const [open, setOpen] = useState(null);
  const close = () => setOpen(null);
  const { subjectId, mode, from, to } = filter;

  const options = {
    subjectId: subjects.all.map((subject) => ({
      value: subject.id,
      label: subject.name,
      left: <SubjectDot subject={subject} />,
    })),
    mode: MODES.map((value) => ({ value, label: t(`timer.modes.${value}`) })),
  };
  const chosen = {
    subjectId: subjectId && nameOf(subjects.of(subjectId)),
    mode: mode && t(`timer.modes.${mode}`),
    dates: (from || to) && [from, to].map((day) => (day ? format.shortDay(day) : '…')).join(' – '),
  };

  return (
    <Inline wrap>
      {Object.entries(chosen).map(([name, value]) => {
        const label = t(`sessions.filter.${name}`);
        return (
          <Chip
            key={name}
            right="chevron-down"
            label={value || label}
            name={value && `${label}: ${value}`}
            lit={Boolean(value)}
            onPress={() => setOpen(name)}
          />
        );
      })}
      {open === 'dates' && <DatesSheet filter={filter} onChange={onChange} onClose={close} />}
      {options[open] && (
        <Sheet title={t(`sessions.filter.${open}`)} onClose={close}>
          <PickList
            options={[{ value: undefined, label: t('sessions.filter.all') }, ...options[open]]}
            value={filter[open]}
            onChange={(value) => {
              onChange({ [open]: value });
              close();
            }}
          />
        </Sheet>
      )}
    </Inline>
  );
}
