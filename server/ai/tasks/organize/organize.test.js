import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { reviewSummary } from '#domain/records/review.js';
import organize from './index.js';
import { sortDay } from './builtIn.js';

const sort = (fields, language = 'en') => sortDay({ wentWell: '', improve: '', sessions: [], ...fields }, language);

// Model-labelled: the field that a line is typed in, and the list that it belongs in.
const LINES = [
  ['wentWell', 'Read p. 42 to 60 and scored 8.5', 'done'],
  ['wentWell', 'I didn’t get distracted', 'done'],
  ['wentWell', 'I didn’t make any mistakes', 'done'],
  ['wentWell', 'I was tired and still did an hour', 'done'],
  ['wentWell', 'The quiz went so well', 'done'],
  ['wentWell', 'Couldn’t put the book down', 'done'],
  ['wentWell', 'Asked about the part that confused me', 'done'],
  ['wentWell', 'Packed my bag for tomorrow', 'done'],
  ['wentWell', 'Haven’t finished chapter 4', 'open'],
  ['wentWell', 'I’ll start chapter 5 next', 'tomorrow'],
  ['improve', 'Less time on my phone', 'open'],
  ['improve', 'I should have finished earlier', 'open'],
  ['improve', 'Only solved 3 of 10', 'open'],
  ['improve', 'Finally started at 11 pm', 'open'],
  ['improve', 'Not ready for tomorrow’s test', 'open'],
  ['improve', 'Redo question 7 tomorrow', 'tomorrow'],
  ['improve', 'Next time, start with the hard one', 'tomorrow'],
  ['wentWell', '単語を50個覚えた', 'done'],
  ['wentWell', 'わからなかった問題が解けた', 'done'],
  ['wentWell', '明日の予習をした', 'done'],
  ['wentWell', '長文はまだ途中', 'open'],
  ['improve', 'スマホを見すぎた', 'open'],
  ['improve', '3問しか解けなかった', 'open'],
  ['improve', '早く寝るつもりだった', 'open'],
  ['improve', '明日は朝に単語をやる', 'tomorrow'],
  ['notes', 'Why is the sign negative?', 'open'],
  ['notes', 'Finished the exercises', 'done'],
  ['notes', 'Not finished with the exercises', 'open'],
  ['notes', 'Check what I learned here', 'open'],
  ['notes', '次回は42ページから', 'tomorrow'],
];

test('a line goes where its words point, or else where its field does', () => {
  const listOf = (field, text) => {
    const sorted = sort(
      field === 'notes' ? { sessions: [{ subject: '', content: '', notes: text }] } : { [field]: text },
    );
    return Object.keys(sorted).find((name) => sorted[name].includes(text));
  };
  assert.deepEqual(
    LINES.map(([field, text]) => [field, text, listOf(field, text)]),
    LINES,
  );
});

test('a sentence is split only where its halves belong apart', () => {
  assert.deepEqual(
    sort({ wentWell: '- Slow but steady.\n- Read it all, but I still mix up the dates, so I’ll make cards.' }),
    {
      done: ['Slow but steady', 'Read it all'],
      open: ['I still mix up the dates'],
      tomorrow: ['I’ll make cards'],
    },
  );
  assert.deepEqual(sort({ wentWell: '数学は終わったけど、英語はまだ。' }, 'ja'), {
    done: ['数学は終わった'],
    open: ['英語はまだ'],
    tomorrow: ['まずはここから：「英語はまだ」'],
  });
});

test('session notes carry their subject, nothing is listed twice, and slots in a user’s text stay text', () => {
  const session = { subject: '%{text}', content: 'Chapter $&', notes: '' };
  assert.deepEqual(sort({ sessions: [session, session] }).done, ['%{text}: Chapter $&']);
});

test('any day gives a record that can be stored', () => {
  const piece = fc.oneof(
    fc.constantFrom('. ', '。', '\n', ' but ', 'still ', '明日', '- ', '😀'),
    fc.string({ unit: 'binary' }),
  );
  const text = fc.array(piece, { maxLength: 40, size: 'max' }).map((pieces) => pieces.join(''));
  const storable = (wentWell, improve, notes) => {
    const { data } = organize.record(
      {},
      sort({ wentWell, improve, sessions: [{ subject: 'Math', content: '', notes }] }),
    );
    reviewSummary.schema.validateSync({ ...data, createdAt: '2026-03-02T00:00:00Z' }, { strict: true });
  };
  fc.assert(fc.property(text, text, text, storable), { seed: 1 });
});

test('a note that has been ticked off is done, and is not offered for tomorrow', () => {
  const sessions = [{ subject: '', content: '', notes: 'Redo question 8', followedUp: 'Ask about question 7' }];
  const { done, open, tomorrow } = sort({ sessions });
  assert.deepEqual([done, open], [['Ask about question 7'], ['Redo question 8']]);
  assert.doesNotMatch(tomorrow.join(), /question 7/);
});
