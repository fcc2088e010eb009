import { MODES } from '#domain/records/session.js';
import { parseMinutes } from '#domain/numbers.js';
import { lastChoices } from '#domain/sessions/recent.js';
import { pomodoroSchema } from '#domain/timer/schemas.js';
import { POMODORO } from '#domain/timer/timer.js';
import mapValues from 'lodash/mapValues.js';
import { useState } from 'react';
import { records } from '../../stores/records';
import { pomodoroLengths } from '../../stores/timer';
import { Button, Columns, Icon, PickList, Screen, useForm, useT } from '../../ui';
import { DurationField } from '../sessions';
import { currentSubjects, SubjectPicker } from '../subjects';
import { useStartTimer } from './actions';
import { SubjectMemory } from './SubjectMemory';

const ICONS = { direct: 'stopwatch-outline', pomodoro: 'hourglass-outline', campfire: 'bonfire-outline' };

export function TimerSetUp() {
  const t = useT();
  const start = useStartTimer();
  const [last] = useState(() => lastChoices(records.list('session'), currentSubjects()));
  const [subjectId, setSubjectId] = useState(last.subjectId);
  const [mode, setMode] = useState(last.mode);
  const begin = () => start({ subjectId, mode });

  const lengths = useForm({
    initialValues: mapValues(pomodoroLengths.get(), String),
    schema: pomodoroSchema,
    toData: (values) => mapValues(values, parseMinutes),
    onSubmit: (minutes) => Promise.all([pomodoroLengths.set(minutes), begin()]),
  });
  const modes = MODES.map((value) => ({
    value,
    label: t(`timer.modes.${value}`),
    detail: t(`timer.modeHints.${value}`),
    left: <Icon name={ICONS[value]} size={26} />,
  }));

  return (
    <Screen
      wide
      footer={
        <Button large icon="play" label={t('timer.start')} onPress={mode === 'pomodoro' ? lengths.submit : begin} />
      }
    >
      <Columns
        left={
          <>
            <PickList title={t('timer.mode')} options={modes} value={mode} onChange={setMode} />
            {mode === 'pomodoro' &&
              ['workMin', 'breakMin'].map((name) => (
                <DurationField key={name} label={t(`timer.${name}`)} limits={POMODORO} {...lengths.field(name)} />
              ))}
          </>
        }
        right={
          <>
            <SubjectPicker value={subjectId} onChange={setSubjectId} />
            {subjectId ? <SubjectMemory subjectId={subjectId} /> : null}
          </>
        }
      />
    </Screen>
  );
}
