import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { applyCorrections } from '#domain/essay/grading.js';
import { kindOf } from '../scoring/measures.js';
import { CLEAN } from '../testing/essays.js';
import { CORRECT_SENTENCES, FAULTY_SENTENCES } from '../testing/sentences.js';
import { draftOf, revise } from './draft.js';
import { correct } from './index.js';

for (const { kind, wrong, right } of FAULTY_SENTENCES) {
  test(`${kind}: ${wrong}`, async () => {
    const { text, changes } = await correct(wrong);
    assert.equal(text, right);
    assert.equal(kindOf(changes[0].faults[0]), kind);
    assert.equal((await correct(right)).text, right);
  });
}

for (const sentence of CORRECT_SENTENCES) {
  test(`left alone: ${sentence}`, async () => assert.equal((await correct(sentence)).text, sentence));
}

test('clean essays are left alone, with their names, loan words and British spelling', async () => {
  for (const { essay, prompt } of Object.values(CLEAN)) assert.equal((await correct(essay, { prompt })).text, essay);
});

test('a word that the prompt uses is not a misspelling', async () => {
  assert.equal(
    (await correct('I like glamping and frolf.', { prompt: 'Write about frolf or glamping.' })).changes.length,
    0,
  );
});

test('two faults in one word become one change to the essay as it was written', async () => {
  const { changes } = await correct('Many studnet think so.');
  assert.deepEqual(
    changes.map(({ start, end, replacement, faults }) => [start, end, replacement, faults.map(kindOf)]),
    [[5, 12, 'students', ['spelling', 'nounNumber']]],
  );
});

test('after any passes of edits, the changes lead from the essay to the text', () => {
  const edit = fc.record({
    at: fc.nat(),
    length: fc.integer({ min: 1, max: 6 }),
    replacement: fc.string({ minLength: 1 }),
  });
  const property = fc.property(fc.string({ minLength: 1 }), fc.array(fc.array(edit)), (essay, passes) => {
    let draft = draftOf(essay);
    for (const edits of passes) {
      const { length: size } = draft.text;
      const inText = ({ at, length, replacement }) => ({
        start: at % size,
        end: Math.min(size, (at % size) + length),
        replacement,
      });
      draft = revise(draft, edits.map(inText));
    }
    assert.equal(applyCorrections(essay, draft.changes), draft.text);
  });
  fc.assert(property, { seed: 4 });
});
