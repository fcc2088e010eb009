import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { CLOCK_MINUTES, readClock } from './clock.js';
import { EMPTY_DRAFT, gradeOfDraft, isInAnotherScript } from './draft.js';
import { drillSentences, isMended } from './drill.js';
import { trendOf } from './progress.js';
import { PROMPTS } from './prompts.js';
import { gradeRecord } from './testing/grades.js';

const undecided = () => ({});
const asked = (sentences) => sentences.map(({ before, quote, after }) => `${before}[${quote}]${after}`);

const GRADES = [
  gradeRecord(1, {
    essay: 'He go to a old shop. It is beatiful.',
    edits: [
      ['go', 'goes', 'agreement'],
      ['a old', 'an old', 'article'],
      ['beatiful', 'beautiful', 'spelling'],
    ],
  }),
  gradeRecord(2, { essay: 'He go to an old shop. It is beautiful.', edits: [['go', 'goes', 'agreement']], revises: 1 }),
  gradeRecord(3, {
    essay: 'We has time. I ate a egg.',
    edits: [
      ['has', 'have', 'agreement'],
      ['a egg', 'an egg', 'article'],
    ],
  }),
];

test('a drill asks each returning error once, the kinds in turn, with the rest of its sentence mended', () => {
  assert.deepEqual(asked(drillSentences(GRADES, undecided)), [
    'We [has] time.',
    'I ate [a egg].',
    'He [go] to an old shop.',
    'He goes to [a old] shop.',
  ]);
});

test('a drill puts practised sentences last, the longest ago first', () => {
  const [a, b, c, d] = drillSentences(GRADES, undecided);
  assert.deepEqual(drillSentences(GRADES, undecided, [b.id, a.id]), [c, d, b, a]);
});

test('a drill leaves out dismissed corrections, rewordings and changes of spacing', () => {
  const edits = [
    ['has', 'have', 'agreement'],
    ['very big', 'huge', 'style'],
    ['  ', ' ', 'punctuation'],
  ];
  const grades = [1, 2].map((number) => gradeRecord(number, { essay: `I has ${number} very big  pens.`, edits }));
  assert.equal(drillSentences(grades, undecided).length, 2);
  assert.deepEqual(
    drillSentences(grades, () => ({ 2: 'dismissed' })),
    [],
  );
});

test("an answer may have a keyboard's curls, widths and spaces, but not another case", () => {
  assert.ok(isMended({ replacement: "doesn't" }, ' doesn’t '));
  assert.ok(isMended({ replacement: 'an egg' }, 'ａｎ　ｅｇｇ'));
  assert.ok(isMended({ replacement: '' }, ' '));
  assert.ok(!isMended({ replacement: 'Monday' }, 'monday'));
});

test('the trend joins first attempts to each other, and a revision to what it revises', () => {
  assert.deepEqual(
    trendOf(GRADES).map(({ isRevision, joins }) => [isRevision, joins]),
    [
      [false, null],
      [true, 0],
      [false, 0],
    ],
  );
});

test('a free regrade of the first text is a first attempt by a new grader', () => {
  const [, regrade] = trendOf([
    gradeRecord(1, { meaningChecked: false }),
    gradeRecord(2, { meaningChecked: true, revises: 1 }),
  ]);
  assert.deepEqual([regrade.isRevision, regrade.isNewGrader, regrade.joins], [false, true, null]);
});

test('no line of the trend crosses a change of grader, or runs from a revision to a first attempt', () => {
  const attempt = fc.record({ grader: fc.constantFrom(undefined, '2', '2', '2'), revises: fc.nat(30) });
  fc.assert(
    fc.property(fc.array(attempt, { maxLength: 28 }), (attempts) => {
      const points = trendOf(
        attempts.map(({ grader, revises }, at) =>
          gradeRecord(at + 1, { grader, essay: `Text ${at}.`, revises: revises <= at && revises }),
        ),
      );
      points.forEach(({ joins, isRevision, grade }, at) => {
        if (joins === null) return;
        assert.ok(points.slice(joins, at).every((point) => point.grade.data.grader === grade.data.grader));
        assert.ok(joins < at && (isRevision || !points[joins].isRevision));
      });
    }),
    { seed: 1, numRuns: 60 },
  );
});

test('a draft shows the grade of its own text, and never that of another essay', () => {
  const shownFor = (essay, revised) => gradeOfDraft({ ...EMPTY_DRAFT, essay }, GRADES, revised);
  assert.equal(shownFor(GRADES[2].data.essay), GRADES[2]);
  assert.equal(shownFor('We have time. I ate an egg.', GRADES[2]), GRADES[2]);
  assert.equal(shownFor('Autumn is my favourite season.', GRADES[2]), undefined);
  assert.equal(shownFor('', GRADES[2]), undefined);
});

test('Japanese is told from its first few characters, and English that quotes it is not', () => {
  for (const essay of ['私は秋が', '私はYouTubeを見るのが好きです。', '나는 가을을 좋아한다'])
    assert.ok(isInAnotherScript(essay), essay);
  for (const essay of ['', 'あ', '😀😀😀😀😀', 'We say いただきます before a meal.', 'Café déjà vu'])
    assert.ok(!isInAnotherScript(essay), essay);
});

test('the exam clock stops at zero, stands still once stopped, and gains nothing when the time is set back', () => {
  const clock = { minutes: 10, startedAt: 1_000_000 };
  assert.deepEqual(readClock(clock, 1_061_500), { secondsUsed: 61, secondsLeft: 539 });
  assert.deepEqual(readClock(clock, 1_700_000), { secondsUsed: 700, secondsLeft: 0 });
  assert.deepEqual(readClock({ ...clock, stoppedAt: 1_120_000 }, 9_000_000), { secondsUsed: 120, secondsLeft: 480 });
  assert.deepEqual(readClock(clock, 0), { secondsUsed: 0, secondsLeft: 600 });
  assert.ok(PROMPTS.every(({ minutes }) => CLOCK_MINUTES.includes(minutes)));
});
