import { alertTimes, isBreakOver, isTicking, isUnderWay } from '#domain/timer/timer.js';
import noop from 'lodash/noop.js';
import { useEffect, useRef } from 'react';
import { prepareAlerts, setAlert } from '../../device/alerts';
import { keepAwake } from '../../device/awake';
import { haptics } from '../../device/haptics';
import { showInTitle } from '../../device/page';
import { currentAccountKey } from '../../stores/account';
import { useDeviceValue } from '../../stores/deviceValues';
import { useSetting } from '../../stores/settings';
import { runClock, storedTimer, useTimer } from '../../stores/timer';
import { useT } from '../../ui';
import { faceOf, phaseOf } from './Digits';
import { useLockScreen } from './useLockScreen';

/** Keeps one alert scheduled, `at` a time or `daily`, for as long as it is wanted. */
function useAlert(id, { at, daily }) {
  const t = useT();
  useEffect(() => {
    const wanted = daily || at > Date.now();
    const words = { title: t(`timer.alerts.${id}.title`), body: t(`timer.alerts.${id}.body`) };
    // An alert that the system refuses changes nothing about the timer, and the student has been told.
    setAlert(id, wanted ? { ...words, at, daily } : null).catch(noop);
  }, [id, at, daily, t]);

  // Android also unmounts the app when it is swiped away, and then the alert must stand.
  useEffect(() => {
    const owner = currentAccountKey();
    return () => void (currentAccountKey() === owner || setAlert(id, null).catch(noop));
  }, [id]);
}

function useAlerts(timer) {
  const t = useT();
  const { roundEnd, breakEnd, timeUp, longRun } = alertTimes(timer);
  const breakAlerts = useSetting('breakAlerts');
  useEffect(() => void prepareAlerts(t('timer.title')).catch(noop), [t]);
  useAlert('roundEnd', { at: breakAlerts && roundEnd });
  useAlert('breakEnd', { at: breakAlerts && breakEnd });
  useAlert('timeUp', { at: timeUp });
  useAlert('longRun', { at: useSetting('longTimerAlert') && longRun });
  useAlert('daily', { daily: useSetting('dailyReminder') });
}

function TabTitle() {
  const t = useT();
  const note = useTimer((timer) => {
    if (!isUnderWay(timer)) return '';
    return phaseOf(timer) === 'running' ? faceOf(timer) : `${faceOf(timer)} ${t(`timer.phases.${phaseOf(timer)}`)}`;
  });
  useEffect(() => {
    showInTitle(note);
    return () => showInTitle('');
  }, [note]);
  return null;
}

/** What the timer does whichever screen is in front: the clock, alerts, the screen kept on and the tab's title. */
export function TimerKeeper() {
  const stored = useDeviceValue(storedTimer);
  const phase = useTimer(phaseOf);
  const counting = useTimer((timer) => isTicking(timer) && !isBreakOver(timer));
  const lastPhase = useRef(phase);

  useEffect(runClock, [stored]);
  useEffect(() => (counting ? keepAwake() : undefined), [counting]);
  useEffect(() => {
    if (phase !== lastPhase.current && /break|timeUp/i.test(phase)) haptics.success();
    lastPhase.current = phase;
  }, [phase]);
  useAlerts(stored);
  useLockScreen(stored);

  return <TabTitle />;
}
