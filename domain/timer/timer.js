const MINUTE = 60_000;
const EXTRA_MS = 5 * MINUTE;
const LONG_BREAK_FACTOR = 3;
const REMIND_AFTER_MS = 180 * MINUTE;

export const ROUNDS_PER_SET = 4;
export const POMODORO = { workMin: 25, breakMin: 5, min: 5, max: 90 };

/**
 * A timer says how things stood at `startedAt`; nothing counts ticks.
 * - `status`: idle, running, paused, break or stopped;
 * - `accumulatedMs`: study time, without pauses and breaks;
 * - `phaseMs` of `lengthMs`: how far the round or break has got. A count-up timer has no length;
 * - `cycle`: rounds finished;
 * - `id` and `sessionStart`: those of the session that it will become.
 *
 * Every action takes a timer that `catchUp` has brought to the present, and ignores one in the wrong status.
 */
export const IDLE = { status: 'idle' };

export const isTicking = ({ status }) => status === 'running' || status === 'break';
export const isUnderWay = (timer) => isTicking(timer) || timer.status === 'paused';
export const isLongBreak = ({ cycle }) => cycle % ROUNDS_PER_SET === 0;
export const isBreakOver = ({ status, phaseMs, lengthMs }) => status === 'break' && phaseMs >= lengthMs;
export const studiedSeconds = ({ accumulatedMs }) => Math.floor(accumulatedMs / 1000);

const freshRound = ({ mode, workMin }) => ({
  status: 'running',
  phaseMs: 0,
  lengthMs: mode === 'pomodoro' ? workMin * MINUTE : null,
});

export function start(timer, { id, now, mode, subjectId, workMin = POMODORO.workMin, breakMin = POMODORO.breakMin }) {
  if (timer.status !== 'idle') return timer;
  const run = { id, mode, subjectId, workMin, breakMin, sessionStart: now, startedAt: now, accumulatedMs: 0, cycle: 0 };
  return { ...run, ...freshRound(run) };
}

const roundLeft = ({ lengthMs, phaseMs }) => (lengthMs === null ? Infinity : Math.max(0, lengthMs - phaseMs));

function pass(timer, ms) {
  if (timer.status === 'break') return { ...timer, phaseMs: timer.phaseMs + ms };
  if (timer.status !== 'running') return timer;
  const left = roundLeft(timer);
  if (ms < left) return { ...timer, accumulatedMs: timer.accumulatedMs + ms, phaseMs: timer.phaseMs + ms };

  const rested = { ...timer, status: 'break', cycle: timer.cycle + 1, accumulatedMs: timer.accumulatedMs + left };
  const breakMin = isLongBreak(rested) ? Math.min(POMODORO.max, timer.breakMin * LONG_BREAK_FACTOR) : timer.breakMin;
  return { ...rested, phaseMs: ms - left, lengthMs: breakMin * MINUTE };
}

/**
 * The timer as it stands `now`. `seenAt` is the latest time at which it was seen: if the clock has since been set
 * back, the time up to then is kept, and the session's start moves with the clock.
 */
export function catchUp(timer, now, seenAt = -Infinity) {
  if (!isUnderWay(timer)) return timer;
  const latest = Math.max(now, seenAt, timer.startedAt);
  return {
    ...pass(timer, latest - timer.startedAt),
    startedAt: now,
    sessionStart: timer.sessionStart - (latest - now),
  };
}

export const pause = (timer) => (timer.status === 'running' ? { ...timer, status: 'paused' } : timer);
export const resume = (timer) => (timer.status === 'paused' ? { ...timer, status: 'running' } : timer);

/** Ends a break, early or late. */
export const nextRound = (timer) => (timer.status === 'break' ? { ...timer, ...freshRound(timer) } : timer);

/** The time since the round ended was study after all. */
export const keptStudying = (timer) =>
  timer.status === 'break' ? nextRound({ ...timer, accumulatedMs: timer.accumulatedMs + timer.phaseMs }) : timer;

export const addFiveMinutes = (timer) =>
  isUnderWay(timer) && timer.lengthMs !== null
    ? { ...timer, lengthMs: Math.max(timer.lengthMs, timer.phaseMs) + EXTRA_MS }
    : timer;

/** The minutes count as study, and belong to the first round if that is still going. */
export function startedEarlier(timer, minutes) {
  if (!isUnderWay(timer)) return timer;
  const ms = minutes * MINUTE;
  return {
    ...timer,
    sessionStart: timer.sessionStart - ms,
    accumulatedMs: timer.accumulatedMs + ms,
    phaseMs: timer.phaseMs + (timer.cycle === 0 ? ms : 0),
  };
}

export const stop = (timer) => (isUnderWay(timer) ? { ...timer, status: 'stopped', stoppedIn: timer.status } : timer);

/** Takes back a Stop. The time since then is a pause. */
export function unstop({ stoppedIn, ...timer }, now) {
  if (timer.status !== 'stopped') return timer;
  return resume(nextRound({ ...timer, status: stoppedIn, startedAt: now }));
}

/** The seconds on the timer's face: study so far, or what is left of the round or break. */
export const faceSeconds = (timer) =>
  timer.lengthMs === null ? studiedSeconds(timer) : Math.ceil(roundLeft(timer) / 1000);

/** When the round ends, the break ends and three hours of study have passed. A time that will not come is null. */
export function alertTimes(timer) {
  const times = { roundEnd: null, breakEnd: null, longRun: null };
  const after = (ms) => (ms > 0 && ms < Infinity ? timer.startedAt + ms : null);
  if (timer.status === 'break') return { ...times, breakEnd: after(roundLeft(timer)) };
  if (timer.status !== 'running') return times;

  const left = roundLeft(timer);
  const untilLong = REMIND_AFTER_MS - timer.accumulatedMs;
  return {
    roundEnd: after(left),
    breakEnd: left < Infinity ? after(left + pass(timer, left).lengthMs) : null,
    longRun: untilLong <= left ? after(untilLong) : null,
  };
}

/** Seconds as `07:05` or `1:07:05`. */
export function digitsOf(seconds) {
  const [minutes, rest] = [Math.floor(seconds / 60) % 60, seconds % 60].map((part) => String(part).padStart(2, '0'));
  return seconds < 3600 ? `${minutes}:${rest}` : `${Math.floor(seconds / 3600)}:${minutes}:${rest}`;
}
