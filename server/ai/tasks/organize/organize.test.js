import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { reviewSummary } from '#domain/records/review.js';
import organize from './index.js';
import { LINES } from './testing/lines.js';
import { sortFields, sortLine } from './testing/sortLine.js';

test('a line goes where its main clause points, or else stays where it was written', async () => {
  for (const [field, text, list] of LINES) assert.equal(await sortLine(field, text), list, text);
});

test('a sentence is split only where its halves belong apart', async () => {
  const wentWell = '- Slow but steady.\n- Read it all, but I still mix up the dates, so I’ll make cards.';
  assert.deepEqual(await sortFields({ wentWell }), {
    done: ['Slow but steady', 'Read it all'],
    open: ['I still mix up the dates'],
    tomorrow: ['I’ll make cards'],
  });
  assert.deepEqual(await sortFields({ wentWell: '数学は終わったけど、英語はまだ。' }), {
    done: ['数学は終わった'],
    open: ['英語はまだ'],
    tomorrow: [],
  });
});

test('“nothing” alone is refused before a credit is spent', () => {
  const day = { wentWell: 'None.', improve: '特になし', sessions: [] };
  assert.throws(() => organize.precheck(day, {}), { code: 'nothing_to_organize' });
});

test('when the meaning model fails, grammar sorts the day', async () => {
  const embed = () => Promise.reject(Object.assign(new Error('It died.'), { code: 'model_failed' }));
  assert.equal(await sortLine('improve', 'Redo question 7 tomorrow', { meaning: { embed } }), 'tomorrow');
});

test('session notes carry their subject, nothing is listed twice, and slots in a user’s text stay text', async () => {
  const session = { subject: '%{text}', content: 'Chapter $&', notes: '' };
  assert.deepEqual((await sortFields({ sessions: [session, session] })).done, ['%{text}: Chapter $&']);
});

test('any day gives a record that can be stored', async () => {
  const piece = fc.oneof(
    fc.constantFrom('. ', '。', '\n', ' but ', 'still ', '明日', '- ', '😀'),
    fc.string({ unit: 'binary' }),
  );
  const text = fc.array(piece, { maxLength: 40, size: 'max' }).map((pieces) => pieces.join(''));
  const isStorable = async (wentWell, improve, notes) => {
    const day = { wentWell, improve, sessions: [{ subject: 'Math', content: '', notes }] };
    const { data } = organize.record(day, await sortFields(day));
    reviewSummary.schema.validateSync({ ...data, createdAt: '2026-03-02T00:00:00Z' }, { strict: true });
  };
  await fc.assert(fc.asyncProperty(text, text, text, isStorable), { seed: 1 });
});

test('a note that has been ticked off is done', async () => {
  const sessions = [{ subject: '', content: '', notes: 'Redo question 8', followedUp: 'Ask about question 7' }];
  assert.deepEqual(await sortFields({ sessions }), {
    done: ['Ask about question 7'],
    open: ['Redo question 8'],
    tomorrow: [],
  });
});
