import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import * as timer from './timer.js';

const { alertTimes, catchUp, digitsOf, faceSeconds, IDLE, studiedSeconds } = timer;
const MINUTE = 60_000;

/** Starts a timer at time 0 and plays steps on it: a number is minutes passing, a function an action. */
function play(mode, ...steps) {
  let [now, state] = [0, timer.start(IDLE, { id: 'run', now: 0, mode })];
  for (const step of steps) {
    if (typeof step === 'number') now += step * MINUTE;
    state = catchUp(state, now);
    if (typeof step === 'function') state = step(state, now);
  }
  return state;
}
const minutesOf = (state) => studiedSeconds(state) / 60;
const faceOf = (state) => digitsOf(faceSeconds(state));

test('forty minutes with no tick read 40:00', () => {
  assert.equal(faceOf(play('direct', 40)), '40:00');
  assert.equal(faceOf(play('campfire', 61.5)), '1:01:30');
});

test('a second Start changes nothing', () => {
  const running = play('direct', 1);
  assert.equal(timer.start(running, { id: 'other', now: MINUTE, mode: 'pomodoro' }), running);
});

test('a round that ends while the app sleeps leaves 25 min of study and the rest of the break', () => {
  const state = play('pomodoro', 29);
  assert.deepEqual([state.status, minutesOf(state), faceOf(state)], ['break', 25, '01:00']);
});

test('breaks and the wait for a tap are not study', () => {
  assert.equal(minutesOf(play('pomodoro', 25, 5, timer.nextRound, 10, timer.stop, 60)), 35);
  assert.ok(timer.isBreakOver(play('pomodoro', 200)));
  assert.equal(minutesOf(play('pomodoro', 200)), 25);
});

test('a pause, and the time between Stop and resuming, are not study', () => {
  assert.equal(minutesOf(play('direct', 10, timer.pause, 30, timer.resume, 5)), 15);
  assert.equal(minutesOf(play('direct', 10, timer.stop, 30, timer.unstop, 5)), 15);
});

test('"I kept studying" counts all the time since the round ended', () => {
  const state = play('pomodoro', 47, timer.keptStudying);
  assert.deepEqual([state.status, minutesOf(state), faceOf(state)], ['running', 47, '25:00']);
});

test('every fourth break is long', () => {
  const rounds = (count) =>
    Array(count - 1)
      .fill([25, timer.nextRound])
      .flat();
  assert.deepEqual(
    [3, 4, 5, 8].map((count) => faceOf(play('pomodoro', ...rounds(count), 25))),
    ['05:00', '15:00', '05:00', '15:00'],
  );
});

test('five more minutes lengthen this round or break only, also a break that is over', () => {
  assert.equal(minutesOf(play('pomodoro', 20, timer.addFiveMinutes, 60)), 30);
  assert.equal(faceOf(play('pomodoro', 20, timer.addFiveMinutes, 10, timer.nextRound)), '25:00');
  assert.equal(faceOf(play('pomodoro', 50, timer.addFiveMinutes)), '05:00');
});

test('"I started earlier" moves the start back and keeps every minute, past the end of a round too', () => {
  const earlier = (minutes) => (state) => timer.startedEarlier(state, minutes);
  const state = play('direct', 2, earlier(10));
  assert.deepEqual([state.sessionStart, minutesOf(state)], [-10 * MINUTE, 12]);
  assert.equal(faceOf(play('pomodoro', 2, earlier(10))), '13:00');
  const over = play('pomodoro', 2, earlier(40), 1);
  assert.deepEqual([over.status, minutesOf(over), faceOf(over)], ['break', 42, '04:00']);
});

test('setting the clock back keeps the time seen so far, and counting goes on from there', () => {
  const state = catchUp(play('direct'), -50 * MINUTE, 10 * MINUTE);
  assert.deepEqual([minutesOf(state), state.sessionStart], [10, -60 * MINUTE]);
  assert.equal(minutesOf(catchUp(state, -45 * MINUTE)), 15);
});

test('alerts come at the end of the round and of the break, and after three hours of study', () => {
  assert.deepEqual(alertTimes(play('pomodoro', 10)), {
    roundEnd: 25 * MINUTE,
    breakEnd: 30 * MINUTE,
    timeUp: null,
    longRun: null,
  });
  assert.deepEqual(alertTimes(play('pomodoro', 26)), {
    roundEnd: null,
    breakEnd: 30 * MINUTE,
    timeUp: null,
    longRun: null,
  });
  assert.equal(alertTimes(play('direct', 60, timer.pause, 20, timer.resume)).longRun, 200 * MINUTE);
  assert.deepEqual(Object.values(alertTimes(play('pomodoro', 10, timer.pause))), [null, null, null, null]);
});

test('study time never shrinks or outruns the clock, and does not depend on how often the timer is looked at', () => {
  const { pause, resume, nextRound, keptStudying, addFiveMinutes, stop, unstop } = timer;
  const step = fc.oneof(
    fc.nat(40),
    fc.constantFrom(pause, resume, nextRound, keptStudying, addFiveMinutes, stop, unstop),
  );
  fc.assert(
    fc.property(fc.constantFrom('direct', 'pomodoro'), fc.array(step, { maxLength: 25 }), (mode, steps) => {
      const studied = steps.map((_, index) => minutesOf(play(mode, ...steps.slice(0, index + 1))));
      assert.deepEqual(
        studied,
        studied.toSorted((a, b) => a - b),
      );
      const byTheMinute = steps.flatMap((each) => (typeof each === 'number' ? Array(each).fill(1) : each));
      assert.deepEqual(play(mode, ...byTheMinute), play(mode, ...steps));
      assert.ok((studied.at(-1) ?? 0) <= byTheMinute.filter((each) => each === 1).length);
    }),
    { seed: 1 },
  );
});

test('a session ends at Stop, breaks included, unless Stop came long after the studying', () => {
  const minutes = (...steps) => {
    const { durationSec, pausedSec = 0 } = timer.sessionTimes(play(...steps, timer.stop, 90));
    return [durationSec / 60, pausedSec / 60];
  };
  const round = [30, timer.nextRound];
  assert.deepEqual(minutes('pomodoro', ...round, ...round, ...round, 34), [100, 24]);
  assert.deepEqual(minutes('pomodoro', ...round, 600), [50, 5]);
  assert.deepEqual(minutes('direct', 10, timer.pause, 5, timer.resume, 10, timer.pause, 480), [20, 5]);
  assert.deepEqual(minutes('direct', 10), [10, 0]);
});

test('a timer that ran for hours without a tap seems forgotten', () => {
  const forgotten = (...steps) => timer.seemsForgotten(play(...steps));
  assert.deepEqual(
    [forgotten('direct', 570), forgotten('campfire', 180), forgotten('pomodoro', 570)],
    [true, false, false],
  );
});

test('a time limit counts down, waits through a pause, alerts, and then counts on', () => {
  const limited = (_, now) => timer.start(IDLE, { id: 'run', now, mode: 'direct', limitMin: 60 });
  const state = play('direct', limited, 15, timer.pause, 10, timer.resume);
  assert.deepEqual([faceOf(state), timer.shareDone(state), alertTimes(state).timeUp], ['45:00', 0.25, 70 * MINUTE]);
  const over = play('direct', limited, 62);
  assert.deepEqual([timer.isOverLimit(over), faceOf(over), alertTimes(over).timeUp], [true, '1:02:00', null]);
  assert.equal(faceOf(timer.addFiveMinutes(over)), '05:00');
});
