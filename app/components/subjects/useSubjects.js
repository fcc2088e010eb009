import { freshColor, indexSubjects, subjectChanges } from '#domain/subjects.js';
import { records, useRecords } from '../../stores/records';
import { useT } from '../../ui';

const indexes = new WeakMap();

function indexOf(list) {
  if (!indexes.has(list)) indexes.set(list, indexSubjects(list));
  return indexes.get(list);
}

/** The account's `indexSubjects`: `{all, active, named(name), of(id)}`. It is the same object until one changes. */
export const useSubjects = () => indexOf(useRecords('subject'));
export const currentSubjects = () => indexOf(records.list('subject'));

/** Names a subject, also one whose record has not arrived. */
export function useSubjectName() {
  const t = useT();
  return (subject) => subject.name || t('subjects.unknown');
}

/** Resolves to the id of the subject with this name, which is made or brought back from the archive if need be. */
export async function ensureSubject(name) {
  const subjects = currentSubjects();
  const known = subjects.named(name);
  if (known?.archived) await records.save(subjectChanges(known, { archived: false }));
  if (known) return known.id;
  const data = { name: name.trim(), color: freshColor(subjects.active), archived: false };
  return (await records.save({ type: 'subject', data })).id;
}
