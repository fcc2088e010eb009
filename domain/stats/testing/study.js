import { toInstant } from '../../dates.js';
import { derivedId } from '../../ids.js';
import { indexSubjects } from '../../subjects.js';

export const subjectId = (name) => derivedId('subject', name);

export const subjectsNamed = (...names) =>
  indexSubjects(names.map((name) => ({ type: 'subject', id: subjectId(name), data: { name } })));

/** `start` is a local time, such as `2026-03-02T09:00`. */
export const studied = (name, minutes, { depth = 3, start = '2026-03-02T09:00' } = {}) => ({
  type: 'session',
  data: { subjectId: subjectId(name), startAt: toInstant(start), durationSec: Math.round(minutes * 60), depth },
});
