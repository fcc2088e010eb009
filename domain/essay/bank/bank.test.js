import assert from 'node:assert/strict';
import { test } from 'node:test';
import { countWords, essayRequest, placeInRange } from '../grading.js';
import { PROMPTS } from '../prompts.js';
import { guideFor } from './index.js';

test('every sample answer is one that its own prompt would take', () => {
  const misfits = PROMPTS.filter(({ prompt, wordRange }) => {
    const essay = guideFor(prompt).sampleAnswer;
    return placeInRange(countWords(essay), wordRange) !== 'within' || !essayRequest.isValidSync({ prompt, essay });
  });
  assert.deepEqual(
    misfits.map(({ id, prompt }) => [id, countWords(guideFor(prompt).sampleAnswer)]),
    [],
  );
});

test('every prompt asks for at least two things, each with more than one way to meet it', () => {
  for (const { id, prompt } of PROMPTS) {
    const { checklist } = guideFor(prompt);
    assert.ok(checklist.length >= 2, id);
    for (const { key, count, like } of checklist) assert.ok(like.length > count, `${id}: ${key}`);
  }
});

test('a pasted prompt is found whatever its case and spacing, and another is not', () => {
  assert.equal(guideFor(' which season do you like best？\nGive two reasons').id, 'season');
  assert.equal(guideFor('Which season do you like least?'), undefined);
  assert.equal(guideFor(''), undefined);
});
