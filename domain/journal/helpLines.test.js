import assert from 'node:assert/strict';
import { test } from 'node:test';
import { HELP_LINES, helpRegion, linkTo } from './helpLines.js';

for (const [timeZone, regionCode, region] of [
  ['America/Chicago', 'US', 'US'],
  ['America/Toronto', 'CA', 'CA'],
  ['Asia/Tokyo', 'US', 'JP'],
  ['Asia/Tokyo', null, 'JP'],
  ['Australia/Perth', 'GB', 'AU'],
  ['Europe/Berlin', 'US', 'elsewhere'],
  ['America/Sao_Paulo', 'BR', 'elsewhere'],
  [null, 'KR', 'KR'],
  [null, null, 'elsewhere'],
]) {
  test(`a device in ${timeZone} set to ${regionCode} gets the lines for ${region}`, () => {
    assert.equal(helpRegion({ timeZone, regionCode }), region);
  });
}

test('callers from Fukushima are given よりそいホットライン’s own number', () => {
  assert.equal(HELP_LINES.JP.find(({ note }) => note === 'from.fukushima').number, '0120-279-226');
});

test('a link dials digits alone', () => {
  assert.equal(linkTo('tel', HELP_LINES.JP[2]), 'tel:0120078310');
  assert.equal(linkTo('sms', HELP_LINES.US[0]), 'sms:988');
});
