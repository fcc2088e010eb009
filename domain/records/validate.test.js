import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import attempt from 'lodash/attempt.js';
import { array, boolean, lazy, mixed, number, object, ref, string } from 'yup';
import { choice, day, id, instant, isInstant, list, requiredText, text, whole } from './fields.js';
import { RECORD_TYPES } from './index.js';
import { quickCheck } from './quickCheck.js';

const ID = '5d0f1f0e-7a0b-4c58-9c39-2f6f3f7a1b11';
const NOON = '2026-03-02T12:00:00.000Z';
const VALUES = [
  undefined,
  null,
  '',
  ' ',
  'a',
  'abcd',
  '😀😀😀',
  '3',
  ID,
  NOON,
  '2026-03-02',
  0,
  1.5,
  3,
  9,
  true,
  [],
  ['a'],
  [1],
  [null],
  ['a', 'a', 'a'],
  {},
  { n: 3 },
  { n: 9 },
];

const PLAIN = [
  id(),
  instant(),
  day(),
  text(3),
  requiredText(3),
  whole(1, 5),
  choice(['a', 3]),
  boolean(),
  number().min(1.3),
  list(text(1).defined(), 2).min(1),
  object({ n: whole(1, 5).required() }),
];
const variants = (field) => [field, field.required(), field.nullable(), field.defined()];
const accepts = (schema, value) => attempt(() => schema.isValidSync(value, { strict: true })) === true;

test('the quick check agrees with yup on every kind of field that records are made of', () => {
  for (const schema of PLAIN.flatMap(variants).map((field) => object({ field }))) {
    for (const field of VALUES)
      assert.equal(
        quickCheck(schema)({ field }),
        accepts(schema, { field }),
        JSON.stringify([schema.describe(), field]),
      );
  }
});

test('the quick check never passes what yup refuses, however the schema is built', () => {
  const unusual = [
    lazy(() => whole(1, 5)),
    mixed().when('other', { is: 5, then: (field) => field.required() }),
    number().max(ref('other')),
    mixed().oneOf([ref('other')]),
    string().notOneOf(['a']),
    string().trim().uppercase(),
    array().length(1),
    object().noUnknown(),
    mixed().test((value, context) => context.parent.other === value),
    mixed().test((_value, context) => context.createError()),
  ];
  const fields = Object.values(RECORD_TYPES).flatMap(({ schema }) => Object.values(schema.fields));
  for (const schema of [...unusual, ...fields].map((field) => object({ field, other: mixed() }))) {
    const passes = quickCheck(schema);
    for (const data of VALUES.map((field) => ({ field, other: 5 }))) assert.ok(!passes(data) || accepts(schema, data));
  }
});

test('an instant is a time that comes back from Date unchanged', () => {
  const part = (max) => fc.nat(max).map((value) => String(value).padStart(2, '0'));
  const written = fc
    .tuple(fc.constantFrom('2024', '2026', '2100'), part(13), part(32), part(25), part(61), part(61))
    .map(([year, month, date, ...time]) => `${year}-${month}-${date}T${time.join(':')}.000Z`);
  fc.assert(
    fc.property(written, (value) => isInstant(value) === (new Date(value).toJSON() === value)),
    { seed: 2026, numRuns: 5000 },
  );
  assert.deepEqual(['2026-03-02T12:00:00Z', '2026-03-02T12:00:00+09:00', '2026-03-02', 0].map(isInstant), [
    true,
    false,
    false,
    false,
  ]);
});
