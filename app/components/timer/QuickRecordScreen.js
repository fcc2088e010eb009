import { toInstant } from '#domain/dates.js';
import { MAX_SESSION_SEC } from '#domain/records/session.js';
import { DURATION_LIMITS } from '#domain/sessions/form.js';
import { lastChoices } from '#domain/sessions/recent.js';
import { studiedSeconds, unstop } from '#domain/timer/timer.js';
import { useIsFocused } from '@react-navigation/native';
import omit from 'lodash/omit.js';
import { useState } from 'react';
import { haptics } from '../../device/haptics';
import { useDeviceValue } from '../../stores/deviceValues';
import { draft } from '../../stores/drafts';
import { records } from '../../stores/records';
import { storedTimer } from '../../stores/timer';
import { Button, confirm, Empty, FormFooter, go, Notice, Screen, useFormat, useT } from '../../ui';
import { SessionFields, useSessionForm } from '../sessions';
import { currentSubjects } from '../subjects';
import { act, clearTimer, RECORD_DRAFT } from './actions';

function sessionOf(run) {
  const { subjectId, depth } = lastChoices(records.list('session'), currentSubjects(), run.subjectId);
  const durationSec = Math.min(studiedSeconds(run), MAX_SESSION_SEC);
  return { subjectId, depth, mode: run.mode, startAt: toInstant(run.sessionStart), durationSec };
}

function backToTimer() {
  const typed = draft(RECORD_DRAFT);
  const { subjectId = storedTimer.get().subjectId } = typed.get() ?? {};
  typed.set(omit(typed.get(), 'duration', 'subjectId'));
  act((timer, now) => ({ ...unstop(timer, now), subjectId }));
  go('/timer', { replace: true });
}

function QuickRecord({ run }) {
  const t = useT();
  const format = useFormat();
  const [original] = useState(() => sessionOf(run));
  const capped = studiedSeconds(run) > MAX_SESSION_SEC;
  const cap = { ran: format.duration(studiedSeconds(run)), max: DURATION_LIMITS.max };

  function leave() {
    go('/', { replace: true });
    return clearTimer();
  }

  const form = useSessionForm({
    id: run.id,
    original,
    draft: RECORD_DRAFT,
    async onSave(data) {
      if (capped && data.durationSec === MAX_SESSION_SEC) {
        const question = {
          title: t('record.cap.question', cap),
          action: t('record.cap.save'),
          cancel: t('record.cap.correct'),
        };
        if (!(await confirm(question))) return false;
      }
      // The id is the timer's, so a second Save, here or in another tab, writes the same session.
      await records.save({ type: 'session', id: run.id, data });
      haptics.success();
      await leave();
    },
  });

  const question = { title: t('record.discardQuestion'), message: t('record.discardNote') };
  return (
    <Screen footer={<FormFooter form={form} question={question} onDiscard={leave} />}>
      {capped && <Notice tone="warning" title={t('record.cap.title')} message={t('record.cap.message', cap)} />}
      <SessionFields timed form={form} />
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
