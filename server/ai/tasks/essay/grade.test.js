import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import meanBy from 'lodash/meanBy.js';
import { TRAITS, applyCorrections, countWords } from '#domain/essay/grading.js';
import { essayGrade } from '#domain/records/essayGrade.js';
import { isEnglish } from './english/isEnglish.js';
import { gradeEssay } from './grade.js';
import { readEssay } from './read.js';
import { CLEAN, FAULTY } from './testing/essays.js';

const ALL = Object.values({ ...CLEAN, ...FAULTY });
const grade = (request, language = 'en') => gradeEssay(request, language);
const scoreOf = async (request) => (await grade(request)).score;
const kindsOf = ({ notices }) => notices.map(({ kind }) => kind);
const sentencesOf = ({ comments, traits, strengths, nextSteps, notices, corrections }) => [
  comments,
  ...TRAITS.map((trait) => traits[trait].comment),
  ...strengths,
  ...nextSteps,
  ...notices.map(({ text }) => text),
  ...corrections.map(({ reason }) => reason),
];

test('every grade is a valid record with three steps, in the language asked for, and the same in both', async () => {
  for (const request of ALL) {
    const [en, ja] = [await grade(request), await grade(request, 'ja')];
    for (const result of [en, ja]) {
      essayGrade.schema.validateSync({ ...request, ...result, createdAt: '2027-01-01T00:00:00Z' }, { strict: true });
      assert.equal(result.nextSteps.length, 3);
      assert.ok(result.strengths.length > 0);
    }
    for (const sentence of sentencesOf(en)) assert.doesNotMatch(sentence, /undefined|NaN|%\{|[ぁ-ん]/);
    for (const sentence of sentencesOf(ja)) assert.match(sentence, /[ぁ-ん]/);
    assert.deepEqual([ja.score, ja.revision], [en.score, en.revision]);
  }
});

test('the comments quote this essay', async () => {
  for (const request of ALL) {
    const { traits, revision } = await grade(request);
    const text = `${request.essay} ${revision}`.replace(/\s+/g, ' ').toLowerCase();
    for (const trait of ['organisation', 'vocabulary', 'grammar']) {
      const quotes = [...traits[trait].comment.matchAll(/“(.+?)…?”/g)].map(([, quote]) => quote.toLowerCase());
      assert.ok(
        quotes.some((quote) => text.includes(quote)),
        traits[trait].comment,
      );
    }
  }
});

test('better writing scores higher, and mending the errors raises the score and the grammar trait', async () => {
  const ranked = [FAULTY.beginner, FAULTY.middling, CLEAN.plain, CLEAN.short, CLEAN.advanced];
  const scores = await Promise.all(ranked.map(scoreOf));
  assert.deepEqual(
    scores,
    scores.toSorted((a, b) => a - b),
  );
  const first = await grade(FAULTY.long);
  const second = await grade({ ...FAULTY.long, essay: first.revision });
  assert.ok(second.score > first.score + 20);
  assert.ok(second.traits.grammar.score > first.traits.grammar.score + 20);
});

test('the score lies between the lowest trait and the highest', async () => {
  for (const request of ALL) {
    const { score, traits } = await grade(request);
    const scores = TRAITS.map((trait) => traits[trait].score);
    assert.ok(Math.min(...scores) <= score && score <= Math.max(...scores), `${score}: ${scores}`);
  }
});

test('inside the word range, length neither gains nor loses', async () => {
  const more =
    ' Parents like uniforms because they are easy to wash. However, teachers often choose simple colors. Every child looks smart in the class photo, so families feel proud.';
  const [short, long] = [CLEAN.short.essay, CLEAN.short.essay + more];
  const inRange = await Promise.all(
    [short, long].map((essay) => grade({ ...CLEAN.short, essay, wordRange: { min: 60, max: 120 } })),
  );
  assert.ok(countWords(long) > countWords(short) * 1.3);
  assert.ok(Math.abs(inRange[0].score - inRange[1].score) <= 1);
  assert.deepEqual(inRange.flatMap(kindsOf), []);
});

test('outside the word range the score falls, and a notice says by how much it is missed', async () => {
  const ranges = [
    { min: 60, max: 100 },
    { min: 120, max: null },
    { min: null, max: 50 },
  ];
  const [within, under, over] = await Promise.all(ranges.map((wordRange) => grade({ ...CLEAN.short, wordRange })));
  assert.ok(under.score < within.score && over.score < within.score);
  assert.deepEqual([under, over].map(kindsOf), [['tooShort'], ['tooLong']]);
  assert.match(under.nextSteps[0], /at least 42\b/);
});

test('a range that the prompt states counts as the word range', async () => {
  const { essay } = CLEAN.short;
  const stated = [
    ['Write 60-100 words.', 60, 100],
    ['６０～１００語の英語で書きなさい。', 60, 100],
    ['80語程度で書きなさい。', 68, 92],
  ];
  for (const [prompt, min, max] of stated) {
    assert.equal(await scoreOf({ essay, prompt }), await scoreOf({ essay, wordRange: { min, max } }), prompt);
  }
});

test('a clean 80-word answer beats a faulty 200-word one, with or without a range', async () => {
  for (const wordRange of [undefined, { min: 60, max: 220 }]) {
    const scores = await Promise.all([CLEAN.plain, FAULTY.long].map((request) => scoreOf({ ...request, wordRange })));
    assert.ok(scores[0] > scores[1] + 10, `${scores}`);
  }
});

const ERRORS = [
  [/\b(is|has|was)\b/g, (word) => ({ is: 'are', has: 'have', was: 'were' })[word]],
  [/\b(are|have)\b/g, (word) => ({ are: 'is', have: 'has' })[word]],
  [/\b(a|an|the) /g, () => ''],
  [/\b(in|on|at|for|of)\b/g, (word) => (word === 'at' ? 'in' : 'at')],
  [/\b[a-z]{4,}s\b/g, (word) => word.slice(0, -1)],
  [/\b[a-z]{6,}\b/g, (word) => word.slice(0, 2) + word[3] + word[2] + word.slice(4)],
  [/\b[a-z]{6,}\b/g, (word) => word.slice(0, 3) + word.slice(4)],
  [/\b[A-Z][a-z]*\b/g, (word) => word.toLowerCase()],
  [/,/g, () => ''],
];

function withError(essay, [kind, place]) {
  const [pattern, spoil] = ERRORS[kind];
  const found = [...essay.matchAll(pattern)];
  const { 0: word, index } = found[place % found.length] ?? { 0: '', index: 0 };
  return word ? essay.slice(0, index) + spoil(word) + essay.slice(index + word.length) : essay;
}

test('adding errors never raises a score', async () => {
  const errors = fc.array(fc.tuple(fc.nat(ERRORS.length - 1), fc.nat(200)), { minLength: 1, maxLength: 8 });
  const clean = await Promise.all(
    Object.values(CLEAN).map(async (request) => ({ request, score: await scoreOf(request) })),
  );
  const property = fc.asyncProperty(fc.constantFrom(...clean), errors, async ({ request, score }, added) => {
    const essay = added.reduce(withError, request.essay);
    assert.ok((await scoreOf({ ...request, essay })) <= score, essay);
  });
  await fc.assert(property, { seed: 4, numRuns: Number(process.env.RUNS ?? 120) });
});

test('with no errors to pull them apart, the score is near the mean of the traits', async () => {
  for (const request of Object.values(CLEAN)) {
    const { score, traits } = await grade(request);
    const middle = meanBy(Object.values(traits), 'score');
    assert.ok(Math.abs(middle - score) <= 8, `${score} beside ${middle}: ${request.essay}`);
  }
});

test('leaving the articles out of an overlong sentence does not improve its shape', async () => {
  const essay = `The boy left the house, crossed the bridge, passed the bakery, greeted the owner, bought the bread, missed the bus, \
climbed the hill, found the gate, opened the door, dropped the bag, took the seat and started the test.`;
  const [whole, bare] = await Promise.all(
    [essay, essay.replace(/(?<=ed) the /g, ' ')].map((text) => readEssay({ essay: text })),
  );
  assert.ok(whole.measures.shape < 1);
  assert.equal(bare.measures.shape, whole.measures.shape);
});

test('whatever the text, each correction quotes it, none overlap, and the revision is their result', async () => {
  const pieces = [
    ...FAULTY.long.essay.split(' ').slice(0, 90),
    '😀',
    '𠮷',
    '日本語',
    'é',
    'e\u0301',
    'İ',
    '\n',
    '\r\n',
    ',',
    '。',
    '"',
    "'s",
    '..',
    '%{to}',
    '$&',
    '\ud83d',
    '\0',
    'constructor',
    '__proto__',
  ];
  const text = fc.array(fc.tuple(fc.constantFrom(...pieces), fc.constantFrom(' ', ' ', ' ', '')), {
    minLength: 1,
    maxLength: 40,
    size: 'max',
  });
  const property = fc.asyncProperty(text, fc.boolean(), async (words, afterAnEssay) => {
    const essay = words.flat().join('') + (afterAnEssay ? ` ${FAULTY.story.essay}` : '');
    const result = await grade({ essay });
    result.corrections.forEach(({ start, end, quote, replacement }, index) => {
      assert.equal(essay.slice(start, end), quote);
      assert.ok(quote !== '' && quote !== replacement && start >= (result.corrections[index - 1]?.end ?? 0));
    });
    assert.equal(result.revision, applyCorrections(essay, result.corrections));
    assert.ok(Number.isInteger(result.score) && result.score >= 0 && result.score <= 100);
    for (const sentence of sentencesOf(result)) assert.doesNotMatch(sentence, /undefined|NaN/);
  });
  await fc.assert(property, { seed: 4, numRuns: Number(process.env.RUNS ?? 120) });
});

test('English is told from other languages in Latin letters, however it is spelt', () => {
  const english = [
    ...ALL.map(({ essay }) => essay),
    'I has pen.',
    'My famly is smal. I hav a big borther, Kenji.',
    'ubiquitous ephemeral quixotic',
  ];
  const others = [
    'Je pense que les étudiants doivent porter un uniforme, car il est important pour la discipline.',
    'Creo que los estudiantes deben usar uniforme porque es más barato y no hay problemas.',
    'Ich denke, dass die Schüler in der Schule eine Uniform tragen sollten.',
    'Saya pikir siswa harus memakai seragam di sekolah.',
    'Watashi wa mainichi gakkou ni ikimasu. Tomodachi to asobu no ga suki desu.',
    'asdf qwer zxcv',
  ];
  for (const text of english) assert.ok(isEnglish(text), text);
  for (const text of others) assert.ok(!isEnglish(text), text);
});
