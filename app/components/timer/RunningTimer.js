import { SESSION_LIMITS } from '#domain/records/session.js';
import { nextRound, pause, resume } from '#domain/timer/timer.js';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { onSpaceBar } from '../../device/page';
import { useDraft } from '../../stores/drafts';
import { useTimer } from '../../stores/timer';
import { Button, ButtonRow, Columns, Field, Notice, Screen, useT } from '../../ui';
import { act, RECORD_DRAFT, stopTimer } from './actions';
import { Adjustments } from './Adjustments';
import { phaseOf } from './phase';
import { Stage } from './Stage';
import { SubjectMemory } from './SubjectMemory';

const SKIP = { label: 'timer.skipBreak', icon: 'play-skip-forward', action: nextRound };
const MAIN_BUTTONS = {
  running: { label: 'timer.pause', icon: 'pause', action: pause },
  paused: { label: 'timer.resume', icon: 'play', action: resume },
  break: SKIP,
  longBreak: SKIP,
  breakOver: { label: 'timer.nextRound', icon: 'play', action: nextRound },
};

function JottedNotes() {
  const t = useT();
  const [values, setValues] = useDraft(RECORD_DRAFT, {});
  return (
    <Field
      label={t('timer.jot')}
      placeholder={t('timer.jotHint')}
      lines={2}
      limit={SESSION_LIMITS.notes}
      value={values.notes}
      onChange={(notes) => setValues({ ...values, notes })}
    />
  );
}

export function RunningTimer({ timer: { mode, subjectId, alertNotice } }) {
  const t = useT();
  const phase = useTimer(phaseOf);
  const { label, icon, action } = MAIN_BUTTONS[phase] ?? MAIN_BUTTONS.running;
  useFocusEffect(useCallback(() => onSpaceBar(() => act(action)), [action]));

  const controls = (
    <ButtonRow inline>
      <Button large kind="outlined" icon="stop" label={t('timer.stop')} onPress={stopTimer} />
      <Button large icon={icon} label={t(label)} onPress={() => act(action)} />
    </ButtonRow>
  );
  return (
    <Screen wide title={t(`timer.modes.${mode}`)} footer={controls}>
      <Columns
        left={
          <>
            <Stage mode={mode} phase={phase} />
            <Adjustments mode={mode} subjectId={subjectId} />
          </>
        }
        right={
          <>
            {alertNotice && (
              <Notice icon="notifications-off-outline" message={t(`timer.alertNotices.${alertNotice}`)} />
            )}
            {subjectId ? <SubjectMemory subjectId={subjectId} /> : null}
            <JottedNotes />
          </>
        }
      />
    </Screen>
  );
}
