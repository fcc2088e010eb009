import { MAX_SESSION_SEC } from '#domain/records/session.js';
import { DURATION_LIMITS } from '#domain/sessions/form.js';
import { lastChoices } from '#domain/sessions/recent.js';
import { seemsForgotten, sessionTimes, studiedSeconds, unstop } from '#domain/timer/timer.js';
import { useIsFocused } from '@react-navigation/native';
import omit from 'lodash/omit.js';
import pick from 'lodash/pick.js';
import { useState } from 'react';
import { haptics } from '../../device/haptics';
import { useDeviceValue } from '../../stores/deviceValues';
import { draft } from '../../stores/drafts';
import { records } from '../../stores/records';
import { storedTimer } from '../../stores/timer';
import { Button, confirm, Empty, FormFooter, go, Notice, Screen, useFormat, useT } from '../../ui';
import { SessionFields, useSessionForm } from '../sessions';
import { currentSubjects } from '../subjects';
import { act, bookIdOf, clearTimer, RECORD_DRAFT } from './actions';

function sessionOf(run) {
  const { subjectId, depth } = lastChoices(records.list('session'), currentSubjects(), run.subjectId);
  return { subjectId, depth, mode: run.mode, bookId: bookIdOf({ ...run, subjectId }), ...sessionTimes(run) };
}

function backToTimer() {
  const typed = draft(RECORD_DRAFT);
  const chosen = pick(typed.get(), 'subjectId', 'bookId');
  typed.set(omit(typed.get(), 'duration', 'subjectId', 'bookId'));
  act((timer, now) => ({ ...unstop(timer, now), ...chosen }));
  go('/timer', { replace: true });
}

function QuickRecord({ run }) {
  const t = useT();
  const format = useFormat();
  const [original] = useState(() => sessionOf(run));
  const forgotten = seemsForgotten(run);
  const howLong = t(studiedSeconds(run) > MAX_SESSION_SEC ? 'record.long.capped' : 'record.long.message', {
    ran: format.duration(studiedSeconds(run)),
    max: DURATION_LIMITS.max,
  });

  function leave() {
    go('/', { replace: true });
    return clearTimer();
  }

  const form = useSessionForm({
    // The id is the timer's, so a second Save, here or in another tab, writes the same session.
    id: run.id,
    original,
    timed: true,
    draft: RECORD_DRAFT,
    mayBeSaved: ({ durationSec }) =>
      !forgotten ||
      durationSec !== original.durationSec ||
      confirm({
        title: t('record.long.title'),
        message: howLong,
        action: t('record.long.save', { time: format.duration(durationSec) }),
        cancel: t('record.long.correct'),
      }),
    async onSaved() {
      haptics.success();
      await leave();
    },
  });

  const question = { title: t('record.discardQuestion'), message: t('record.discardNote') };
  return (
    <Screen footer={<FormFooter form={form} question={question} onDiscard={leave} />}>
      {forgotten && <Notice tone="warning" title={t('record.long.title')} message={howLong} />}
      <SessionFields form={form} />
      <Button kind="plain" icon="play-outline" label={t('record.resume')} onPress={backToTimer} />
    </Screen>
  );
}

export function QuickRecordScreen() {
  const t = useT();
  const timer = useDeviceValue(storedTimer);
  const stopped = timer.status === 'stopped';
  // The form stays as it was while it slides away.
  const [run, setRun] = useState(null);
  const inFront = useIsFocused();
  if (stopped && run !== timer) setRun(timer);
  if (run && (stopped || !inFront)) return <QuickRecord key={`${run.id} ${run.accumulatedMs}`} run={run} />;

  return (
    <Screen>
      <Empty icon="create-outline" title={t('record.nothing')} message={t('record.nothingHint')}>
        <Button label={t('timer.title')} onPress={() => go('/timer', { replace: true })} />
        <Button kind="plain" label={t('sessions.add')} onPress={() => go('/sessions/new', { replace: true })} />
      </Empty>
    </Screen>
  );
}
