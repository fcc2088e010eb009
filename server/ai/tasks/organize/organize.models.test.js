import assert from 'node:assert/strict';
import { test } from 'node:test';
import { testModels } from '../../testing/models.js';
import organize from './index.js';
import { LINES } from './testing/lines.js';
import { sortFields, sortLine } from './testing/sortLine.js';

const models = await testModels(['meaning']);

test('the meaning model keeps what grammar alone gets right', async () => {
  for (const [field, text, list] of LINES) assert.equal(await sortLine(field, text, models), list, text);
});

test('a plan is told from a worry that is worded like one', async () => {
  const improve = 'I’m going to reread the notes.\nI’m going to embarrass myself tomorrow.';
  assert.deepEqual(await sortFields({ improve }, { models }), {
    done: [],
    open: ['I’m going to embarrass myself tomorrow'],
    tomorrow: ['I’m going to reread the notes'],
  });
});

test('with no plan written, tomorrow starts with work that is left, and never with a feeling', async () => {
  const tomorrowOf = async (improve) => (await sortFields({ improve }, { models, language: 'ja' })).tomorrow;
  assert.deepEqual(await tomorrowOf('もう無理。英語のワークがまだ。'), ['まずはここから：「英語のワークがまだ」']);
  assert.deepEqual(await tomorrowOf('I’m going to fail. I feel useless.'), []);
});

test('a review that only says that there is nothing to say is not charged', async () => {
  assert.equal(organize.isFree(await sortFields({ improve: 'I can’t think of anything to add' }, { models })), true);
});
