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

function asOne(members) {
  const { name, color } = maxBy(members, 'updatedAt')?.data ?? members[0].data;
  const ids = members.map(({ id }) => id).sort();
  return {
    id: ids[0],
    ids,
    name: name.trim(),
    color: HEX_COLOR.test(color) ? color : SUBJECT_COLORS.grey,
    archived: members.every(({ data }) => data.archived),
  };
}

/**
 * The subjects that a student sees. Records with the same name are one subject, `{id, ids, name, color, archived}`,
 * which is also how merging works: no session is ever rewritten.
 *
 * `of(subjectId)` always answers, with an empty name for a subject whose record has not arrived.
 */
export function indexSubjects(records) {
  const groups = groupBy(records, ({ data }) => nameKey(data.name));
  const byName = new Map(Object.entries(groups).map(([key, members]) => [key, asOne(members)]));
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
export const subjectChanges = ({ ids, name, color, archived }, fields) =>
  ids.map((id) => ({ type: 'subject', id, data: { name, color, archived, ...fields } }));

export const mergeChanges = (source, { name, color, archived }) => subjectChanges(source, { name, color, archived });
