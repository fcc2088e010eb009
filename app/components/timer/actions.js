import { MIN_SESSION_SEC } from '#domain/records/session.js';
import { lastChoices } from '#domain/sessions/recent.js';
import { IDLE, isUnderWay, start, stop, studiedSeconds } from '#domain/timer/timer.js';
import { alertsMayBeLate, askForAlerts } from '../../device/alerts';
import { haptics } from '../../device/haptics';
import { newId } from '../../device/newId';
import { deviceValue } from '../../stores/deviceValues';
import { draft } from '../../stores/drafts';
import { records } from '../../stores/records';
import { settings } from '../../stores/settings';
import { changeTimer, pomodoroLengths, storedTimer, timerNow } from '../../stores/timer';
import { confirm, go, toast, translate, trySaving } from '../../ui';
import { usualBookId } from '../sessions';
import { currentSubjects } from '../subjects';

/** Notes jotted beside the timer are the start of Quick Record's draft. */
export const RECORD_DRAFT = 'quickRecord';

const toldAboutAlerts = deviceValue(() => 'toldAboutAlerts', {});

/** Applies an action of `domain/timer`, with a tap that can be felt. */
export function act(action) {
  haptics.tap();
  return trySaving(() => changeTimer(action));
}

/** A timer that was started without a word on its book is in its subject's usual one. */
export const bookIdOf = ({ bookId, subjectId }) => (bookId === undefined ? usualBookId(subjectId) : bookId);

export function clearTimer() {
  draft(RECORD_DRAFT).set(null);
  return trySaving(() => storedTimer.set(IDLE));
}

/** Says once on this device, beside one run's timer, that alerts are off or may be late. */
async function checkAlerts(id) {
  const alertNotice = !(await askForAlerts()) ? 'off' : alertsMayBeLate && 'late';
  if (!alertNotice || toldAboutAlerts.get()[alertNotice] || storedTimer.get().id !== id) return;
  await Promise.all([
    changeTimer((timer) => ({ ...timer, alertNotice })),
    toldAboutAlerts.merge({ [alertNotice]: true }),
  ]);
}

/**
 * Starts the timer and shows it. What is left out repeats the last session; `minutes` makes one short Pomodoro round.
 * A timer that is under way, or a session that is not yet saved, is shown instead and never replaced.
 */
export function startTimer({ subjectId, bookId, mode, minutes, limitMin } = {}) {
  const current = storedTimer.get();
  if (current.status === 'idle') {
    const last = lastChoices(records.list('session'), currentSubjects(), subjectId);
    const run = { ...pomodoroLengths.get(), id: newId(), subjectId: last.subjectId, mode: mode ?? last.mode };
    if (minutes) Object.assign(run, { mode: 'pomodoro', workMin: minutes });
    draft(RECORD_DRAFT).set(null);
    act((timer, now) => start(timer, { ...run, bookId, limitMin, now }));
    if (limitMin || (run.mode === 'pomodoro' && settings.get().breakAlerts)) trySaving(() => checkAlerts(run.id));
  } else if (Date.now() - current.sessionStart > 2000) {
    toast(translate(current.status === 'stopped' ? 'timer.saveFirst' : 'timer.alreadyRunning'));
  }
  go(current.status === 'stopped' ? '/record' : '/timer');
}

export async function stopTimer() {
  const timer = timerNow();
  if (!isUnderWay(timer)) return;
  if (studiedSeconds(timer) >= MIN_SESSION_SEC) {
    await act(stop);
    return go('/record', { replace: true });
  }
  const discards = await confirm({
    title: translate('timer.tooShort.title'),
    message: translate('timer.tooShort.message'),
    action: translate('common.discard'),
    cancel: translate('timer.tooShort.keepGoing'),
    destructive: true,
  });
  if (!discards || timerNow().id !== timer.id) return;
  // The timer ran on while the question was open. What has grown into a session is shown before it can be dropped.
  if (studiedSeconds(timerNow()) >= MIN_SESSION_SEC) {
    toast(translate('timer.tooShort.ranOn'));
    return stopTimer();
  }
  go('/', { replace: true });
  await clearTimer();
}
