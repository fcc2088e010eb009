import { object } from 'yup';
import { toInstant } from '../dates.js';
import { MAX_PAUSED_SEC, MAX_SESSION_SEC } from '../records/session.js';
import { whole } from '../records/fields.js';
import { DURATION_LIMITS } from '../sessions/form.js';

const MINUTE = 60_000;
const EXTRA_MS = 5 * MINUTE;
const LONG_BREAK_FACTOR = 3;
const REMIND_AFTER_MS = 180 * MINUTE;
const FORGOTTEN_AFTER_MS = 240 * MINUTE;
const LONGEST_CLOSING_REST_MS = 30 * MINUTE;

export const ROUNDS_PER_SET = 4;
export const POMODORO = { workMin: 25, breakMin: 5, min: 5, max: 90 };

/**
 * A timer says how things stood at `startedAt`; nothing counts ticks.
 * - `status`: idle, running, paused, break or stopped;
 * - `accumulatedMs`: study time, without pauses and breaks;
 * - `phaseMs` of `lengthMs`: how far the round or break has got. A count-up timer has no length;
 * - `limitMs`: the time allowed for a direct session, if any. The timer goes on past it;
 * - `pausedMs`: how long the present pause has lasted;
 * - `cycle`: rounds finished;
 * - `id`, `subjectId`, `bookId` and `sessionStart`: those of the session that it will become.
 *
 * Every action takes a timer that `catchUp` has brought to the present, and ignores one in the wrong status.
 */
export const IDLE = { status: 'idle' };

export const isTicking = ({ status }) => status === 'running' || status === 'break';
export const isUnderWay = (timer) => isTicking(timer) || timer.status === 'paused';
export const isLongBreak = ({ cycle }) => cycle % ROUNDS_PER_SET === 0;
export const isBreakOver = ({ status, phaseMs, lengthMs }) => status === 'break' && phaseMs >= lengthMs;
export const isOverLimit = ({ limitMs, accumulatedMs }) => Boolean(limitMs) && accumulatedMs >= limitMs;
export const studiedSeconds = ({ accumulatedMs }) => Math.floor(accumulatedMs / 1000);

const freshRound = ({ mode, workMin }) => ({
  status: 'running',
  phaseMs: 0,
  lengthMs: mode === 'pomodoro' ? workMin * MINUTE : null,
});

export function start(timer, { now, limitMin, workMin = POMODORO.workMin, breakMin = POMODORO.breakMin, ...session }) {
  if (timer.status !== 'idle') return timer;
  const run = { ...session, workMin, breakMin, sessionStart: now, startedAt: now, accumulatedMs: 0, cycle: 0 };
  return { ...run, ...freshRound(run), ...(limitMin && run.mode === 'direct' && { limitMs: limitMin * MINUTE }) };
}

const roundLeft = ({ lengthMs, phaseMs }) => (lengthMs === null ? Infinity : Math.max(0, lengthMs - phaseMs));

function pass(timer, ms) {
  if (timer.status === 'break') return { ...timer, phaseMs: timer.phaseMs + ms };
  if (timer.status === 'paused') return { ...timer, pausedMs: (timer.pausedMs ?? 0) + ms };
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

export const pause = (timer) => (timer.status === 'running' ? { ...timer, status: 'paused', pausedMs: 0 } : timer);
export const resume = (timer) => (timer.status === 'paused' ? { ...timer, status: 'running' } : timer);

/** Ends a break, early or late. */
export const nextRound = (timer) => (timer.status === 'break' ? { ...timer, ...freshRound(timer) } : timer);

/** The time since the round ended was study after all. */
export const keptStudying = (timer) =>
  timer.status === 'break' ? nextRound({ ...timer, accumulatedMs: timer.accumulatedMs + timer.phaseMs }) : timer;

/** Lengthens the round, the break or the time limit. */
export function addFiveMinutes(timer) {
  if (!isUnderWay(timer)) return timer;
  if (timer.limitMs) return { ...timer, limitMs: Math.max(timer.limitMs, timer.accumulatedMs) + EXTRA_MS };
  return timer.lengthMs === null ? timer : { ...timer, lengthMs: Math.max(timer.lengthMs, timer.phaseMs) + EXTRA_MS };
}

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

/**
 * The `{startAt, durationSec, pausedSec}` of a stopped timer's session. It ends at Stop, unless that came long after the
 * studying did.
 */
export function sessionTimes(timer) {
  const restMs = { break: timer.phaseMs, paused: timer.pausedMs }[timer.stoppedIn] ?? 0;
  const end = timer.startedAt - (restMs > LONGEST_CLOSING_REST_MS ? restMs : 0);
  const pausedSec = Math.min(MAX_PAUSED_SEC, Math.floor((end - timer.sessionStart - timer.accumulatedMs) / 1000));
  return {
    startAt: toInstant(timer.sessionStart),
    durationSec: Math.min(studiedSeconds(timer), MAX_SESSION_SEC),
    ...(pausedSec > 0 && { pausedSec }),
  };
}

/** Whether it ran for so long that nobody may have been there. A Pomodoro waits for a tap after each round. */
export const seemsForgotten = ({ mode, accumulatedMs, limitMs = 0 }) =>
  accumulatedMs > MAX_SESSION_SEC * 1000 ||
  (mode !== 'pomodoro' && accumulatedMs > Math.max(FORGOTTEN_AFTER_MS, limitMs + LONGEST_CLOSING_REST_MS));

const limitLeft = ({ limitMs = 0, accumulatedMs }) => limitMs - accumulatedMs;

/** The seconds on the timer's face: what is left of the round, the break or the limit, or else the study so far. */
export function faceSeconds(timer) {
  if (timer.lengthMs !== null) return Math.ceil(roundLeft(timer) / 1000);
  return limitLeft(timer) > 0 ? Math.ceil(limitLeft(timer) / 1000) : studiedSeconds(timer);
}

/** How much of the round, the break or the limit has passed, from 0 to 1. Null when there is none. */
export function shareDone({ lengthMs, phaseMs, limitMs, accumulatedMs }) {
  if (lengthMs) return Math.min(1, phaseMs / lengthMs);
  return limitMs ? Math.min(1, accumulatedMs / limitMs) : null;
}

/** When the round, the break and the limit end, and three hours of study have passed. A time that will not come is null. */
export function alertTimes(timer) {
  const times = { roundEnd: null, breakEnd: null, timeUp: null, longRun: null };
  const after = (ms) => (ms > 0 && ms < Infinity ? timer.startedAt + ms : null);
  if (timer.status === 'break') return { ...times, breakEnd: after(roundLeft(timer)) };
  if (timer.status !== 'running') return times;

  const left = roundLeft(timer);
  const untilLong = REMIND_AFTER_MS - timer.accumulatedMs;
  return {
    roundEnd: after(left),
    breakEnd: left < Infinity ? after(left + pass(timer, left).lengthMs) : null,
    timeUp: after(limitLeft(timer)),
    longRun: untilLong <= left ? after(untilLong) : null,
  };
}

/** Seconds as `07:05` or `1:07:05`. */
export function digitsOf(seconds) {
  const [minutes, rest] = [Math.floor(seconds / 60) % 60, seconds % 60].map((part) => String(part).padStart(2, '0'));
  return seconds < 3600 ? `${minutes}:${rest}` : `${Math.floor(seconds / 3600)}:${minutes}:${rest}`;
}

const minutes = ({ min, max }) => whole(min, max).required();

export const pomodoroSchema = object({ workMin: minutes(POMODORO), breakMin: minutes(POMODORO) });
export const limitSchema = object({ limitMin: minutes(DURATION_LIMITS) });
export const earlierSchema = object({ minutes: minutes(DURATION_LIMITS) });
