import assert from 'node:assert/strict';
import { test } from 'node:test';
import { traceOf } from './errorTrace.js';

test('a trace has the kind of error and its place, and none of its message', () => {
  const trace = traceOf(new TypeError('Dear diary,\n    at secret (diary.js:1:2)\nmet Aiko 10:30:00'));
  assert.equal(trace.name, 'TypeError');
  assert.match(trace.frames[0], / errorTrace\.test\.js:6:\d+$/);
  assert.doesNotMatch(JSON.stringify(trace), /diary|secret|Aiko|10:30|\//);
});

test('it reads the stacks of Hermes and Safari, without the server’s address', () => {
  const stack =
    'Error: x\n    at save (address at index.android.bundle:1:4821)\nrun@https://school.example/app.js:12:7';
  assert.deepEqual(traceOf({ name: 'Error', message: 'x', stack }).frames, [
    'save index.android.bundle:1:4821',
    'run app.js:12:7',
  ]);
});

test('a thrown text leaves only its type', () =>
  assert.deepEqual(traceOf('my essay'), { name: 'string', code: undefined, frames: [] }));
