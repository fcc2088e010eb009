import { createListeners, subscribeToAll } from '#domain/listeners.js';
import { catchUp, IDLE, isTicking, isUnderWay, POMODORO } from '#domain/timer/timer.js';
import noop from 'lodash/noop.js';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { accountValue } from './account';

const CHECKPOINT_MS = 10_000;

/** The timer as of its last action. The passing of time changes nothing here. */
export const storedTimer = accountValue('timer', IDLE);
export const pomodoroLengths = accountValue('pomodoro', { workMin: POMODORO.workMin, breakMin: POMODORO.breakMin });

// When the timer was last seen, as `{of, at}`, where `of` is the `startedAt` that it was seen with. It is stored every
// few seconds, and kept in memory in between.
const checkpoint = accountValue('timerCheckpoint', {});
let seen = {};

const seenAt = ({ startedAt }) =>
  Math.max(...[seen, checkpoint.get()].filter(({ of }) => of === startedAt).map(({ at }) => at));

export const timerNow = () => catchUp(storedTimer.get(), Date.now(), seenAt(storedTimer.get()));

/** Applies an action of `domain/timer` to the timer as it stands now. */
export const changeTimer = (action) => storedTimer.set(action(timerNow(), Date.now()));

const listeners = createListeners();
let snapshot = {};

function read() {
  if (snapshot.of !== storedTimer.get()) snapshot = { of: storedTimer.get(), timer: timerNow() };
  return snapshot.timer;
}

const subscribe = subscribeToAll(listeners, storedTimer);

/** One plain value of the ticking timer. Only a component that picks the seconds is drawn every second. */
export const useTimer = (select) => useSyncExternalStore(subscribe, () => select(read()));

function look({ leaving }) {
  const stored = storedTimer.get();
  if (!isUnderWay(stored)) return;
  const now = Date.now();
  if (now < Math.max(seenAt(stored), stored.startedAt)) changeTimer((timer) => timer).catch(noop);

  seen = { of: storedTimer.get().startedAt, at: now };
  const kept = checkpoint.get();
  if (leaving || kept.of !== seen.of || now - kept.at >= CHECKPOINT_MS) checkpoint.set(seen).catch(noop);
  snapshot = {};
  listeners.tell();
}

/** Keeps `useTimer` current until the function that it returns is called. Run it again after each action. */
export function runClock() {
  let timeout;
  function tick(appState = 'active') {
    clearTimeout(timeout);
    look({ leaving: appState !== 'active' });
    const timer = read();
    if (isTicking(timer)) timeout = setTimeout(() => tick(), 1000 - (timer.phaseMs % 1000));
  }
  tick();
  const appState = AppState.addEventListener('change', tick);
  return () => {
    clearTimeout(timeout);
    appState.remove();
  };
}
