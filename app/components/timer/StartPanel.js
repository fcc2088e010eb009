import { lastChoices, usualBook } from '#domain/sessions/recent.js';
import { useMemo } from 'react';
import { useDeviceValue } from '../../stores/deviceValues';
import { useRecords } from '../../stores/records';
import { storedTimer, useTimer } from '../../stores/timer';
import { Button, Chip, go, Inline, Stack, Text, useT } from '../../ui';
import { useShelf } from '../books';
import { SubjectDot, useSubjects } from '../subjects';
import { startTimer } from './actions';
import { Digits, phaseOf } from './Digits';

function Start() {
  const t = useT();
  const shelf = useShelf();
  const sessions = useRecords('session');
  const subjects = useSubjects();
  const { subjectId, mode } = useMemo(() => lastChoices(sessions, subjects), [sessions, subjects]);
  const subject = subjectId && subjects.of(subjectId);
  const book = useMemo(() => subject && usualBook(sessions, shelf, subject), [sessions, shelf, subject]);
  const choices = [book?.title ?? subject?.name, t(`timer.modes.${mode}`)].filter(Boolean).join(' · ');
  return (
    <Stack gap={10}>
      <Inline>
        <Chip
          label={choices}
          lines={2}
          name={t('timer.change', { choices })}
          left={subject && <SubjectDot subject={subject} />}
          right="chevron-down"
          onPress={() => go('/timer')}
        />
      </Inline>
      <Button large icon="play" label={t('timer.start')} onPress={() => startTimer()} />
    </Stack>
  );
}

/** Home's main action: Start, or the way back to a timer that is under way or a session that is not yet saved. */
export function StartPanel() {
  const t = useT();
  const phase = useTimer(phaseOf);
  const { name } = useSubjects().of(useDeviceValue(storedTimer, (timer) => timer.subjectId));
  if (phase === 'idle') return <Start />;

  const stopped = phase === 'stopped';
  return (
    <Stack gap={10}>
      <Inline spread wrap>
        <Text tone="secondary">{[name, t(`timer.phases.${phase}`)].filter(Boolean).join(' · ')}</Text>
        {!stopped && <Digits variant="title" tone="primary" />}
      </Inline>
      <Button
        large
        icon={stopped ? 'create-outline' : 'timer-outline'}
        label={t(stopped ? 'timer.recordIt' : 'timer.backToTimer')}
        onPress={() => go(stopped ? '/record' : '/timer')}
      />
    </Stack>
  );
}
