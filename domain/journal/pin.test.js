import assert from 'node:assert/strict';
import { pbkdf2Sync } from 'node:crypto';
import { test } from 'node:test';
import { pinWait, sealPin, tryPin } from './pin.js';

const NOW = Date.parse('2026-03-10T10:00:00Z');
const YEAR_MS = 365 * 86_400_000;
const sealed = sealPin('2580', 'salt');

test('a PIN is kept as its salted PBKDF2 hash', () => {
  assert.equal(sealed.hash, pbkdf2Sync('2580', 'salt', 1000, 32, 'sha256').toString('hex'));
  assert.notEqual(sealPin('2580', 'pepper').hash, sealed.hash);
});

test('five wrong tries start a wait, in which the right PIN does not open', () => {
  let kept = sealed;
  for (let tries = 0; tries < 5; tries++) {
    assert.equal(pinWait(kept, NOW), 0);
    kept = tryPin(kept, '0000', NOW).sealed;
  }
  assert.deepEqual(tryPin(kept, '2580', NOW + 29_999), { opens: false, sealed: kept });
  assert.deepEqual(tryPin(kept, '2580', NOW + 30_000), { opens: true, sealed });
});

test('the wait doubles, up to an hour', () => {
  const waits = [5, 6, 7, 12, 5000].map((failures) => pinWait({ failures, failedAt: NOW }, NOW) / 1000);
  assert.deepEqual(waits, [30, 60, 120, 3600, 3600]);
});

test('a clock that was years ahead does not shut the owner out', () => {
  assert.equal(pinWait({ failures: 5, failedAt: NOW + 20 * YEAR_MS }, NOW), 0);
});
