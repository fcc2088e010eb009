import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { TRAITS } from '#domain/essay/grading.js';
import { modelFailed } from '../../errors.js';
import { setUp, setUpWithModel } from '../../testing/calls.js';
import { testModels } from '../../testing/models.js';
import { says } from '../../testing/scriptedModel.js';
import { CLEAN, FAULTY } from './testing/essays.js';

const models = await testModels();
const options = (using) => ({ env: { FREE_CREDITS: '100' }, config: { models: using, aiTimeLimitMs: 120_000 } });
const grade = async (user, fields) =>
  (await user.post('/ai/essay', { requestId: randomUUID(), ...fields })).body.result;

test('pasted text gets the grade of typed text, and corrections that point into it', async (t) => {
  const { user } = await setUp(t, options(models));
  const essay = FAULTY.middling.essay
    .replace(/(.{50,60}) /g, '$1\r\n')
    .replace('smartphone', 'smart-\r\nphone')
    .replace('popular', 'pop\u00adu\u200blar')
    .replaceAll(', ', '，');
  const [typed, pasted] = [await grade(user, FAULTY.middling), await grade(user, { ...FAULTY.middling, essay })];
  const gist = ({ score, traits, corrections }) => [score, traits, corrections.map(({ replacement }) => replacement)];
  assert.deepEqual(gist(pasted), gist(typed));
  for (const { start, end, quote } of pasted.corrections) assert.equal(essay.slice(start, end), quote);
  assert.equal(pasted.meaningChecked, true);
});

test('when a model dies during a grade, the language is still graded', async (t) => {
  const meaning = { embed: () => Promise.reject(modelFailed()) };
  const { user } = await setUp(t, options({ ...models, meaning }));
  const { meaningChecked, corrections } = await grade(user, FAULTY.story);
  assert.equal(meaningChecked, false);
  assert.ok(corrections.length > 5);
});

test('a connected model may overrule a notice about meaning, or agree with it', async (t) => {
  const { model, user } = await setUpWithModel(t, options(models));
  const gradeAs = (score, prompt) => {
    const traits = Object.fromEntries(TRAITS.map((trait) => [trait, { comment: 'Fine.', score }]));
    model.answer = says({
      edits: [],
      traits,
      strengths: ['Clear.'],
      nextSteps: ['1.', '2.', '3.'],
      comments: 'Good.',
      score,
    });
    return grade(user, { prompt, essay: CLEAN.advanced.essay });
  };
  const overruled = await gradeAs(90, 'Do you agree that zoos should be closed?');
  assert.deepEqual([overruled.score, overruled.notices], [90, []]);
  const upheld = await gradeAs(40, 'Should zoos be closed?');
  assert.deepEqual([upheld.score, upheld.notices[0].kind], [40, 'offTopic']);
});
