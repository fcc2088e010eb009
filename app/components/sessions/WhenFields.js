import { calendarDayOf, clockOf, dayOf } from '#domain/dates.js';
import { MODES } from '#domain/records/session.js';
import { endOf } from '#domain/sessions/range.js';
import { useState } from 'react';
import { DateField, Labelled, Row, Section, Segments, TimeField, useFormat, useT } from '../../ui';
import { FieldPair } from './FieldPair';

/** A session's start and mode. For a timed one they are known, so they wait behind one row. */
export function WhenFields({ form }) {
  const t = useT();
  const format = useFormat();
  const [open, setOpen] = useState(!form.timed);
  const { startAt, durationSec } = form.data;

  if (!open && !form.errors.clock) {
    const end = durationSec > 0 ? ` – ${format.time(endOf(form))}` : '';
    const when = `${format.day(dayOf(startAt))} ${format.time(startAt)}${end}`;
    return (
      <Section>
        <Row chevron title={t('sessions.when')} detail={when} onPress={() => setOpen(true)} />
      </Section>
    );
  }

  const start = { day: calendarDayOf(startAt), clock: clockOf(startAt) };
  const part = (name) => ({ value: start[name], onChange: (value) => form.set({ ...start, [name]: value }) });
  const modes = MODES.map((mode) => ({ value: mode, label: t(`timer.modes.${mode}`) }));
  return (
    <>
      <Labelled error={form.errors.clock}>
        <FieldPair>
          <DateField label={t('sessions.date')} max={calendarDayOf(Date.now())} {...part('day')} />
          <TimeField label={t('sessions.startTime')} {...part('clock')} />
        </FieldPair>
      </Labelled>
      <Labelled label={t('timer.mode')}>
        <Segments label={t('timer.mode')} options={modes} {...form.field('mode')} />
      </Labelled>
    </>
  );
}
