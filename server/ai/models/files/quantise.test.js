import assert from 'node:assert/strict';
import { test } from 'node:test';
import { getFloat16 } from '@petamoriken/float16';
import fc from 'fast-check';
import { FORMATS } from './quantise.js';

// How llama.cpp reads the integer at `i` of a block, and how far off a weight may then be, as a share of the largest.
const READERS = {
  Q8_0: [(view, i) => view.getInt8(2 + i), 1 / 200],
  Q4_0: [(view, i) => ((view.getUint8(2 + (i % 16)) >> (i < 16 ? 0 : 4)) & 15) - 8, 1 / 7.9],
};

for (const [name, [integerAt, share]] of Object.entries(READERS)) {
  test(`${name} gives every weight back within its precision`, () => {
    const blocks = fc.array(fc.integer({ min: -500, max: 500 }), { minLength: 32, maxLength: 32 });
    const property = fc.property(blocks, (block) => {
      const weights = Float32Array.from(block, (value) => value / 100);
      const view = FORMATS[name].encode(weights);
      const allowed = share * Math.max(...weights.map(Math.abs));
      assert.equal(view.byteLength, FORMATS[name].bytesFor(32));
      weights.forEach((weight, i) =>
        assert.ok(Math.abs(getFloat16(view, 0, true) * integerAt(view, i) - weight) <= allowed),
      );
    });
    fc.assert(property, { seed: 1, examples: [[Array(32).fill(0)]] });
  });
}
