import assert from 'node:assert/strict';
import { test } from 'node:test';
import { indexAttempts, relinking, scoreChanges } from './attempts.js';
import { EMPTY_DRAFT, losesText, requestOf, taskFields } from './draft.js';
import { countWords, essayRequest, placeInRange } from './grading.js';
import { returningKinds, searchGrades } from './progress.js';
import { PROMPTS } from './prompts.js';
import { SAMPLE } from './sample.js';
import { gradeRecord } from './testing/grades.js';

const draftOf = (fields) => ({ ...EMPTY_DRAFT, ...fields });

test('attempts are grouped by essay, two revisions of one attempt included', () => {
  const grades = [gradeRecord(1), gradeRecord(2), gradeRecord(3, { revises: 1 }), gradeRecord(4, { revises: 1 })];
  const attemptsOf = indexAttempts(grades);
  assert.deepEqual(attemptsOf.get(grades[2].id), [grades[0], grades[2], grades[3]]);
  assert.deepEqual(attemptsOf.get(grades[1].id), [grades[1]]);
});

test('deleting a middle attempt links its neighbours, and undo links them back', () => {
  const [first, second, third] = [gradeRecord(1), gradeRecord(2, { revises: 1 }), gradeRecord(3, { revises: 2 })];
  const link = (previousId) => [{ type: 'essayGrade', id: third.id, data: { previousId } }];
  assert.deepEqual(relinking([first, second, third], second), { apply: link(first.id), undo: link(second.id) });
});

test('the change in each trait is given where both attempts have traits', () => {
  const [from, to] = [gradeRecord(1, { score: 60 }).data, gradeRecord(2, { score: 55 }).data];
  assert.equal(scoreChanges(from, to).traits.grammar, -5);
  assert.deepEqual(scoreChanges({ score: 50 }, to), { score: 5, traits: {} });
});

test('a draft is linked to the shown grade only when it is the same essay', () => {
  const shown = gradeRecord(1, SAMPLE);
  const linked = (fields) => requestOf(draftOf(fields), shown).previousId === shown.id;
  assert.ok(linked({ prompt: SAMPLE.prompt, essay: 'All of it is new.' }));
  assert.ok(linked({ essay: SAMPLE.essay.replaceAll('friends', 'classmates') }));
  assert.ok(
    !linked({ essay: 'I think that summer is the best season, because I can swim in the sea with my family.' }),
  );
});

test('a word range takes full-width digits and one open end', () => {
  assert.deepEqual(requestOf(draftOf({ min: ' ８０ ' })).wordRange, { min: 80, max: null });
  assert.equal(requestOf(EMPTY_DRAFT).wordRange, null);
});

test('only text that is kept nowhere else counts as lost', () => {
  const grades = [gradeRecord(1, { essay: 'Graded.' })];
  assert.ok(losesText(draftOf({ essay: 'Mine.' }), EMPTY_DRAFT, grades));
  assert.ok(losesText(draftOf({ prompt: 'My own prompt' }), taskFields(PROMPTS[0]), grades));
  assert.ok(!losesText(draftOf({ essay: 'Mine.', prompt: PROMPTS[1].prompt }), taskFields(PROMPTS[0]), grades));
  assert.ok(!losesText(draftOf({ essay: 'Graded.' }), EMPTY_DRAFT, grades));
});

test('a kind of error returns when different essays have it and it was not dismissed', () => {
  const essay = 'He go to a old shop at Monday.';
  const [verb, article, preposition] = [
    ['go', 'goes', 'agreement'],
    ['a old', 'an old', 'article'],
    ['at', 'on', 'preposition'],
  ];
  const grades = [
    gradeRecord(1, { essay, edits: [verb, article, preposition] }),
    gradeRecord(2, { essay, edits: [article], revises: 1 }),
    gradeRecord(3, { essay, edits: [['He go', 'He goes', 'agreement'], preposition] }),
  ];
  const { of, kinds } = returningKinds(grades, (id) =>
    id === grades[2].id ? { [essay.indexOf('at')]: 'dismissed' } : {},
  );
  assert.deepEqual(
    [of, kinds.map(({ kind, essays, errors }) => [kind, essays, errors[0].correction.quote])],
    [2, [['agreement', 2, 'He go']]],
  );
});

test('search looks in prompts and essays, in Japanese too, newest first', () => {
  const grades = [
    gradeRecord(1, { prompt: 'タブレットの是非', essay: 'Paper is best.' }),
    gradeRecord(2, { essay: 'PAPER cranes.' }),
  ];
  assert.deepEqual(searchGrades(grades, 'paper'), [grades[1], grades[0]]);
  assert.deepEqual(searchGrades(grades, 'たぶれっと best'), [grades[0]]);
});

test('the bank has different prompts that the server takes, and the sample fits its range', () => {
  assert.equal(new Set(PROMPTS.map(({ prompt }) => prompt)).size, PROMPTS.length);
  for (const task of PROMPTS) essayRequest.validateSync(requestOf(draftOf({ ...taskFields(task), essay: 'Yes.' })));
  assert.equal(placeInRange(countWords(SAMPLE.essay), SAMPLE.wordRange), 'within');
});
