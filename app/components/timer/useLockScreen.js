import { isUnderWay, pause, resume } from '#domain/timer/timer.js';
import noop from 'lodash/noop.js';
import { useEffect } from 'react';
import { RUNNING, setRunningNotice } from '../../device/alerts';
import { onAlertTap, onQuickAction, setQuickActions } from '../../device/entrances';
import { currentAccountKey } from '../../stores/account';
import { storedTimer } from '../../stores/timer';
import { go, useT, whenNavigable } from '../../ui';
import { useSubjects } from '../subjects';
import { act, startTimer, stopTimer } from './actions';

const BUTTONS = { pause: () => act(pause), resume: () => act(resume), stop: stopTimer };

/** Every action changes this, so the buttons of a notification that is out of date do nothing. */
const stateOf = ({ id, status, startedAt }) => `${id} ${status} ${startedAt}`;

function answerTap({ id, button, data }) {
  if (id === 'focus-lock') return go('/settings/focus-lock');
  const timer = storedTimer.get();
  go(timer.status === 'stopped' ? '/record' : '/timer');
  if (id === RUNNING && data?.state === stateOf(timer)) BUTTONS[button]?.();
}

const answerQuickAction = (id) => (id === 'timer' ? startTimer() : go('/companion'));

/** Shows a timer that is under way in a notification, offers the icon's quick actions, and answers taps on both. */
export function useLockScreen(timer) {
  const t = useT();
  const { name } = useSubjects().of(timer.subjectId);
  const state = isUnderWay(timer) && stateOf(timer);
  const paused = timer.status === 'paused';

  useEffect(() => {
    const notice = state && {
      title: t(paused ? 'timer.notice.paused' : 'timer.notice.running'),
      body: name,
      channel: t('timer.notice.running'),
      buttons: [paused ? 'resume' : 'pause', 'stop'].map((id) => ({ id, title: t(`timer.${id}`) })),
      data: { state },
    };
    setRunningNotice(notice).catch(noop);
  }, [state, paused, name, t]);

  useEffect(() => {
    setQuickActions([
      { id: 'timer', title: t('timer.quickStart'), symbol: 'timer' },
      { id: 'journal', title: t('journal.title'), symbol: 'square.and.pencil' },
    ]).catch(noop);
  }, [t]);

  useEffect(() => {
    const owner = currentAccountKey();
    const stops = [onAlertTap(whenNavigable(answerTap)), onQuickAction(whenNavigable(answerQuickAction))];
    return () => {
      stops.forEach((stop) => stop());
      // Android also unmounts the app when it is swiped away, and then the notice must stand.
      if (currentAccountKey() !== owner) Promise.all([setRunningNotice(null), setQuickActions([])]).catch(noop);
    };
  }, []);
}
