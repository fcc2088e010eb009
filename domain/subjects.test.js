import assert from 'node:assert/strict';
import { test } from 'node:test';
import omit from 'lodash/omit.js';
import { freshColor, indexSubjects, mergeChanges, SUBJECT_COLORS, subjectChanges, undoChanges } from './subjects.js';
import { subjectRecord } from './testing/sessions.js';

const applied = (records, changes) =>
  records.map((record) => ({
    ...record,
    data: { ...record.data, ...changes.find(({ id }) => id === record.id)?.data },
  }));
const shown = (records) => indexSubjects(records).all.map((subject) => omit(subject, 'members'));

test('two devices that each made Math show and edit it as one', () => {
  const records = [subjectRecord('b', 'Math'), subjectRecord('a', 'ＭＡＴＨ ', {}, '2025-01-01T00:00:00.000Z')];
  const subjects = indexSubjects(records);
  assert.deepEqual(shown(records), [{ id: 'a', ids: ['a', 'b'], name: 'Math', color: '#007AFF', archived: false }]);
  assert.equal(subjects.of('b'), subjects.named('math'));

  const renamed = indexSubjects(applied(records, subjectChanges(subjects.of('b'), { name: 'Algebra' })));
  assert.deepEqual(
    renamed.all.map(({ name, ids }) => [name, ids]),
    [['Algebra', ['a', 'b']]],
  );
});

test('a merge joins two subjects, and writing the old fields back parts them', () => {
  const records = [subjectRecord('a', 'Maths', { color: '#D96C00' }), subjectRecord('b', 'Math')];
  const before = indexSubjects(records);
  const merged = applied(records, mergeChanges(before.of('a'), before.of('b')));
  assert.deepEqual(shown(merged), [{ id: 'a', ids: ['a', 'b'], name: 'Math', color: '#007AFF', archived: false }]);
  assert.deepEqual(shown(applied(merged, undoChanges(before.of('a')))), shown(records));
});

test('two subjects that were each merged into the other are one', () => {
  const records = [subjectRecord('b', 'Art', { mergedInto: 'a' }), subjectRecord('a', 'Music', { mergedInto: 'b' })];
  assert.deepEqual(
    shown(records).map(({ name, ids }) => [name, ids]),
    [['Music', ['a', 'b']]],
  );
});

test('odd names, colours and unknown ids are safe to show', () => {
  const subjects = indexSubjects([
    subjectRecord('a', '__proto__', { color: 'url(x)' }),
    subjectRecord('b', 'constructor'),
  ]);
  assert.equal(subjects.all.length, 2);
  assert.equal(subjects.of('a').color, SUBJECT_COLORS.grey);
  assert.equal(subjects.of('missing').name, '');
});

test('a new subject gets a colour that is not in use', () => {
  assert.equal(freshColor([{ color: SUBJECT_COLORS.blue }, { color: SUBJECT_COLORS.green }]), SUBJECT_COLORS.orange);
});
