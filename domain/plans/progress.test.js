import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { studied, subjectId, subjectsNamed } from '../stats/testing/study.js';
import { activePlans, planProgress, planStatus } from './progress.js';

process.env.TZ = 'Asia/Tokyo';

const subjects = subjectsNamed('English', 'ENGLISH', 'Math');
const planOf = (fields) => ({
  data: { subjectId: subjectId('English'), weeklyTargetMin: 120, endDate: '2026-03-31', status: 'active', ...fields },
});
const progress = (sessions, fields) => planProgress(planOf(fields), { sessions, subjects, day: '2026-03-04' });

test('30 min of a 120 min plan is 25%', () => {
  assert.deepEqual(progress([studied('English', 30), studied('Math', 45)]), {
    seconds: 1800,
    minutes: 30,
    targetMin: 120,
    percent: 25,
    filled: 0.25,
  });
});

test('the week runs from Monday through a session that starts late on Sunday', () => {
  const starts = ['2026-03-01T23:40', '2026-03-02T00:00', '2026-03-08T23:40', '2026-03-09T00:00'];
  assert.equal(progress(starts.map((start, at) => studied('English', 10 * 2 ** at, { start }))).minutes, 60);
});

test('sessions of a same-name subject count, and progress passes 100% while the bar stops', () => {
  const { percent, filled } = progress([studied('English', 120), studied('ENGLISH', 60)]);
  assert.deepEqual([percent, filled], [150, 1]);
});

test('100% shows exactly when the minutes shown reach the target', () => {
  const agrees = (weeklyTargetMin, gap) => {
    const { minutes, percent } = progress([studied('English', weeklyTargetMin + gap / 60)], { weeklyTargetMin });
    assert.equal(percent >= 100, minutes >= weeklyTargetMin);
  };
  fc.assert(fc.property(fc.integer({ min: 10, max: 3000 }), fc.integer({ min: -300, max: 300 }), agrees), { seed: 1 });
});

test('a plan runs through its end date and is done the day after', () => {
  assert.equal(planStatus(planOf(), '2026-03-31'), 'active');
  assert.equal(planStatus(planOf(), '2026-04-01'), 'done');
  assert.equal(planStatus(planOf({ status: 'archived' }), '2026-04-01'), 'archived');
  const plans = [planOf({ endDate: '2026-03-03' }), planOf(), planOf({ status: 'archived' })];
  assert.deepEqual(activePlans(plans, '2026-03-04'), [plans[1]]);
});
