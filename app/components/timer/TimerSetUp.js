import { MODES } from '#domain/records/session.js';
import { parseMinutes } from '#domain/numbers.js';
import { lastChoices } from '#domain/sessions/recent.js';
import { limitSchema, pomodoroSchema, POMODORO } from '#domain/timer/timer.js';
import mapValues from 'lodash/mapValues.js';
import { useState } from 'react';
import { records } from '../../stores/records';
import { pomodoroLengths } from '../../stores/timer';
import { Button, Columns, Icon, PickList, Screen, Section, SwitchRow, useForm, useT } from '../../ui';
import { BookPicker } from '../books';
import { DurationField, usualBookId } from '../sessions';
import { currentSubjects, SubjectPicker } from '../subjects';
import { startTimer } from './actions';
import { SubjectMemory } from './SubjectMemory';

const ICONS = { direct: 'stopwatch-outline', pomodoro: 'hourglass-outline', campfire: 'bonfire-outline' };

export function TimerSetUp() {
  const t = useT();
  const [last] = useState(() => lastChoices(records.list('session'), currentSubjects()));
  const [subjectId, setSubjectId] = useState(last.subjectId);
  const [mode, setMode] = useState(last.mode);
  const [bookId, setBookId] = useState(() => usualBookId(last.subjectId));
  const [limited, setLimited] = useState(false);
  const begin = (options) => startTimer({ subjectId, bookId, mode, ...options });

  function pickSubject(id) {
    if (id !== subjectId) setBookId(usualBookId(id));
    setSubjectId(id);
  }

  const limit = useForm({
    initialValues: { limitMin: '60' },
    schema: limitSchema,
    toData: (values) => mapValues(values, parseMinutes),
    onSubmit: begin,
  });

  const lengths = useForm({
    initialValues: mapValues(pomodoroLengths.get(), String),
    schema: pomodoroSchema,
    toData: (values) => mapValues(values, parseMinutes),
    onSubmit: (minutes) => Promise.all([pomodoroLengths.set(minutes), begin()]),
  });
  const form = { pomodoro: lengths, direct: limited && limit }[mode];
  const modes = MODES.map((value) => ({
    value,
    label: t(`timer.modes.${value}`),
    detail: t(`timer.modeHints.${value}`),
    left: <Icon name={ICONS[value]} size={26} />,
  }));

  return (
    <Screen
      wide
      footer={<Button large icon="play" label={t('timer.start')} onPress={form ? form.submit : () => begin()} />}
    >
      <Columns
        left={
          <>
            <PickList title={t('timer.mode')} options={modes} value={mode} onChange={setMode} />
            {mode === 'pomodoro' &&
              ['workMin', 'breakMin'].map((name) => (
                <DurationField key={name} label={t(`timer.${name}`)} limits={POMODORO} {...lengths.field(name)} />
              ))}
            {mode === 'direct' && (
              <Section>
                <SwitchRow
                  title={t('timer.limit')}
                  detail={t('timer.limitHint')}
                  value={limited}
                  onChange={setLimited}
                />
              </Section>
            )}
            {form === limit && <DurationField label={t('timer.limitMin')} {...limit.field('limitMin')} />}
          </>
        }
        right={
          <>
            <SubjectPicker value={subjectId} onChange={pickSubject} />
            {subjectId ? <BookPicker subjectId={subjectId} value={bookId} onChange={setBookId} /> : null}
            {subjectId ? <SubjectMemory subjectId={subjectId} bookId={bookId} /> : null}
          </>
        }
      />
    </Screen>
  );
}
