// The rules that hold whatever the reading, here with no models.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { FEELINGS, isHard, isPleasant } from '#domain/journal/feelings.js';
import { LANGUAGES } from '#domain/languages.js';
import { THREAD_TURNS, reflection } from '#domain/records/reflection.js';
import { readFittingSet } from '../../../../fitting/dataSets.js';
import { fitted } from './reading/chances.js';
import { SITUATIONS, bookOf, kindOf, pageOf } from './situations.js';
import { converse, replyTo } from './testing/converse.js';

const LINES = ['journal-situations', 'journal-answers'].flatMap(readFittingSet).map(({ text }) => text);
const ODD = ['%{quote}', '$&', '😭', '...', '?!', 'constructor', 'a'.repeat(300), 'あ'.repeat(300), '👩‍👩‍👧'.repeat(30)];

const line = fc.oneof(
  { weight: 8, arbitrary: fc.constantFrom(...LINES) },
  fc.constantFrom(...ODD),
  fc.string({ unit: 'grapheme' }),
);
const text = fc
  .tuple(fc.array(line, { minLength: 1, maxLength: 3 }), fc.constantFrom(' ', '\n', ', ', ' but ', ' or ', '。'))
  .map(([lines, between]) => lines.join(between).replace(/[“”「」]/g, ''))
  .filter((joined) => joined.trim());
const threads = fc.record({
  texts: fc.array(text, { minLength: 1, maxLength: THREAD_TURNS }),
  language: fc.constantFrom(...LANGUAGES),
  mood: fc.option(fc.integer({ min: 1, max: 5 }), { freq: 2 }),
  feelings: fc.oneof(fc.constant([]), fc.subarray(FEELINGS, { maxLength: 2 })),
  now: fc.nat(),
});

const always = (check, overrides) =>
  fc.assert(
    fc.asyncProperty(threads, async ({ texts, ...given }) => {
      const options = { ...given, ...overrides };
      check(await converse(texts, options), options);
    }),
    { seed: 5, numRuns: 120 },
  );
const phrasesIn = (part) => (typeof part === 'string' ? [part] : Object.values(part).flatMap(phrasesIn));

function assertNoCheer(turns, { language, feelings: picked }) {
  const { situations, pleasant, closing, goodMood, feelings } = bookOf(language);
  const heard = [
    ...Object.values(situations.good),
    pleasant,
    ...FEELINGS.filter(isPleasant).map((key) => feelings[key]),
  ];
  const cheer = [...heard.flatMap((page) => page.heard), ...closing.pleasant, ...goodMood];
  for (const {
    summary,
    feelings: [first],
  } of turns) {
    assert.deepEqual(
      cheer.filter((phrase) => summary.includes(phrase)),
      [],
    );
    assert.ok(!isPleasant(first) || picked.includes(first), first);
  }
}

test('every reply is a valid record, and what it quotes or lists is in the entry', () =>
  always((turns) => {
    for (const { text: written, ...made } of turns) {
      reflection.schema.validateSync({ ...made, createdAt: '2027-01-06T00:00:00Z' }, { strict: true });
      assert.ok(made.summary.isWellFormed());
      const quoted = [...[made.summary, made.question, made.step].join(' ').matchAll(/[“「]([^”」]*)[”」]/g)];
      for (const words of [...quoted.map(([, quote]) => quote), ...(made.worries ?? [])])
        assert.ok(words && written.includes(words), words);
    }
  }));

test('a thread repeats no question or step, and a reply that only asks has no step', () =>
  always((turns) => {
    const thread = turns.slice(0, turns.findIndex(({ ended }) => ended) + 1 || undefined);
    for (const part of ['question', 'step']) {
      const said = thread.map((turn) => turn[part]).filter(Boolean);
      assert.equal(new Set(said).size, said.length);
    }
    assert.ok(turns.every(({ free, step }) => !free || !step));
  }));

test('it is never cheerful at a low mood', () => always(assertNoCheer, { mood: 2 }));

test('it is never cheerful at a hard feeling that was picked', () =>
  always(assertNoCheer, { mood: null, feelings: ['sad'] }));

test('beside the quiet offer of help there is no cheer and no study, and nothing that shows why', () =>
  always(
    (turns, options) => {
      assertNoCheer(turns, options);
      assert.ok(turns.every((turn) => !turn.stepIsStudy && !('concern' in turn)));
    },
    { concern: 'unclear' },
  ));

test('grief, bullying and illness get no study step, whatever else went well', async () => {
  for (const written of [
    'I aced my test and had so much fun. My dog died.',
    'They keep bullying me. I will redo the quiz.',
    '満点でうれしい。母が入院した。',
  ]) {
    const { feelings, situation, stepIsStudy } = await replyTo(written);
    assert.deepEqual([isHard(feelings[0]), kindOf(situation), stepIsStudy], [true, 'care', false], written);
  }
});

test('with no models, a feeling that is named or denied is still read', async () => {
  const cases = {
    'so very tired tonight': 'tired',
    'Feeling lonely this evening': 'lonely',
    'I am really proud of this': 'proud',
    'I am not happy about it': 'sad',
    とても不安です: 'anxious',
    めっちゃムカつく: 'angry',
  };
  for (const [written, feeling] of Object.entries(cases))
    assert.equal((await replyTo(written)).feelings[0], feeling, written);
});

test('an entry that names a good feeling and then a hard one hears both', async () =>
  assert.deepEqual((await replyTo('I am proud of the essay, but I am too tired to go on.')).feelings, [
    'tired',
    'proud',
  ]));

test('the student’s picks come before what was read', async () =>
  assert.deepEqual((await replyTo('So frustrating', { feelings: ['lonely'] })).feelings, ['lonely', 'frustrated']));

test('a model that fails costs the student nothing but its help', async () => {
  const models = { meaning: { embed: () => Promise.reject(new Error('model_failed')) } };
  assert.deepEqual(await replyTo('so very tired tonight', { models }), await replyTo('so very tired tonight'));
});

test('the weights were fitted for today’s situations', () =>
  assert.deepEqual(fitted().situation.labels, [...SITUATIONS, 'other', 'none']));

test('no wording diagnoses, sets homework on a good day, or suggests study where care is called for', () => {
  for (const book of LANGUAGES.map(bookOf)) {
    assert.doesNotMatch(phrasesIn(book).join(' '), /depress|disorder|adhd|diagnos(?!ed with)|therap|うつ|障害|診断/i);
    for (const situation of SITUATIONS) {
      const { examples, heard, questions, steps, studySteps } = pageOf(book, situation);
      assert.ok(
        [examples, heard, questions].every((list) => list.length > 0),
        situation,
      );
      assert.equal(Boolean(steps ?? studySteps), kindOf(situation) !== 'good', situation);
      assert.ok(!studySteps || kindOf(situation) === 'study', situation);
    }
  }
});
