import groupBy from 'lodash/groupBy.js';
import maxBy from 'lodash/maxBy.js';
import minBy from 'lodash/minBy.js';
import { nameKey } from './text.js';

/** Each keeps a contrast of 3 against both the light and the dark ground. */
export const SUBJECT_COLORS = {
  blue: '#007AFF',
  orange: '#D96C00',
  green: '#1F9D46',
  purple: '#AF52DE',
  pink: '#FF2D55',
  teal: '#1596AB',
  indigo: '#6A68E8',
  brown: '#A2845E',
  olive: '#8A8F00',
  grey: '#85858B',
};

const HEX_COLOR = /^#[0-9a-f]{6}$/i;

/** The record at the end of a chain of merges. Where two devices merged in opposite directions, the lower id is. */
function targetOf(record, byId) {
  const chain = [];
  let next = record;
  for (; next && !chain.includes(next); next = byId.get(next.data.mergedInto)) chain.push(next);
  return next ? minBy(chain.slice(chain.indexOf(next)), 'id') : chain.at(-1);
}

function asOne(members, targets) {
  const { name, color } = (maxBy(targets, 'updatedAt') ?? targets[0]).data;
  const ids = members.map(({ id }) => id).sort();
  return {
    id: ids[0],
    ids,
    members,
    name: name.trim(),
    color: HEX_COLOR.test(color) ? color : SUBJECT_COLORS.grey,
    archived: targets.every(({ data }) => data.archived),
  };
}

/**
 * The subjects that a student sees. Records with the same name, and those merged into them, are the `members` of one
 * subject, `{id, ids, members, name, color, archived}`. No session is ever rewritten.
 *
 * `of(subjectId)` always answers, with an empty name for a subject whose record has not arrived.
 */
export function indexSubjects(records) {
  const recordsById = new Map(records.map((record) => [record.id, record]));
  const target = (record) => targetOf(record, recordsById);
  const groups = Object.entries(groupBy(records, (record) => nameKey(target(record).data.name)));
  const byName = new Map(groups.map(([key, members]) => [key, asOne(members, members.map(target))]));
  const all = [...byName.values()].sort((a, b) => a.name.localeCompare(b.name));
  const byId = new Map(all.flatMap((subject) => subject.ids.map((id) => [id, subject])));
  return {
    all,
    active: all.filter(({ archived }) => !archived),
    named: (name) => byName.get(nameKey(name)),
    of: (id) => byId.get(id) ?? { id, ids: [id], name: '', color: SUBJECT_COLORS.grey, archived: false },
  };
}

/** The colour that the fewest of these subjects have. */
export const freshColor = (subjects) =>
  minBy(Object.values(SUBJECT_COLORS), (color) => subjects.filter((subject) => subject.color === color).length);

/** The changes that give every record of a subject these fields. */
export const subjectChanges = ({ ids }, fields) => ids.map((id) => ({ type: 'subject', id, data: fields }));

/** The target's name is copied too, for apps that know a merge only by equal names. */
export const mergeChanges = (source, { id, name, color, archived }) =>
  subjectChanges(source, { mergedInto: id, name, color, archived });

/** The changes that put a subject's records back as they were when it was read. */
export const undoChanges = ({ members }) =>
  members.map(({ id, data }) => ({ type: 'subject', id, data: { mergedInto: null, archived: false, ...data } }));
