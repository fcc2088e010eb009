import intersection from 'lodash/intersection.js';
import sortedIndex from 'lodash/sortedIndex.js';
import { addBookChanges } from '../../books/changes.js';
import { toInstant } from '../../dates.js';
import { linesOf, tickChange } from '../../followUps.js';
import { isId } from '../../records/fields.js';
import { SESSION_LIMITS } from '../../records/session.js';
import { endOf, startOf } from '../../sessions/range.js';
import { nameKey, textLength } from '../../text.js';
import { addChange, emptyPlan, reasonKnown, shorten, subjectFinder, takeRows } from '../plan.js';
import { describeColumns, fieldsOf } from '../table.js';
import { firstSubjectColumn, missingColumn, SESSION_FIELDS, sessionColumns } from './columns.js';
import { findReading } from './findReading.js';
import { createNamer, likeness } from './identity.js';
import { readRow } from './readRow.js';
import { hasRange } from './readSpan.js';

const HOUR_MS = 3_600_000;

/** What the account has recorded: whether it `has` a session like this, and whether any `overlaps` one. */
async function indexRecorded({ list, subjects }, { each }) {
  const [alike, starts, ends] = [new Set(), [], []];
  await each(list('session'), (session) => {
    alike.add(likeness(subjects.of(session.data.subjectId).name, startOf(session), session.data.durationSec));
    starts.push(startOf(session));
    ends.push(endOf(session));
  });
  for (const times of [starts, ends]) times.sort((a, b) => a - b);
  return {
    has: (name, { time, durationSec }) => alike.has(likeness(name, time, durationSec)),
    // A span is overlapped when more sessions start before its end than end by its start.
    overlaps: (session) => sortedIndex(starts, endOf(session)) > sortedIndex(ends, startOf(session) + 1),
  };
}

/** Gives each session that has no time of day one: they follow each other from noon, as far as the day and `now` allow. */
function createTimetable(now) {
  const filled = new Map();
  return ({ time: midnight, durationSec }) => {
    const next = filled.get(midnight) ?? midnight + 12 * HOUR_MS;
    filled.set(midnight, next + durationSec * 1000);
    return Math.max(midnight, Math.min(next, midnight + 22 * HOUR_MS, now - durationSec * 1000));
  };
}

/** Gives a subject's name as it is to be stored. Those that are too long go into `shortened`, each with a name of its own. */
function createShortener(shortened, chosen = new Map()) {
  const uses = new Map();
  return (name) => {
    if (textLength(name) <= SESSION_LIMITS.name) return name;
    if (!shortened.has(name)) {
      const cut = shorten(name, SESSION_LIMITS.name);
      uses.set(cut, (uses.get(cut) ?? 0) + 1);
      const number = uses.get(cut) > 1 ? ` ${uses.get(cut)}` : '';
      shortened.set(name, chosen.get(name) ?? shorten(name, SESSION_LIMITS.name - number.length) + number);
    }
    return shortened.get(name);
  };
}

function bookFinder(plan, shelf) {
  const created = new Map();
  return (subjectId, title) => {
    const known = shelf.named(subjectId, title);
    if (known?.records.length) return known.id;
    const key = `${subjectId} ${nameKey(title)}`;
    if (!created.has(key)) {
      created.set(key, addBookChanges(shelf, { subjectId, title })[0]);
      addChange(plan, created.get(key));
    }
    return created.get(key).id;
  };
}

/**
 * A sheet of sessions. `choices` may hold `columns`, `order`, `year`, `unit`, and `shortNames` for subjects that are too long.
 * The plan also has the `columns` and what is `missing` from them, the `shortened` names, and a summary of the sessions.
 */
export async function planSessions({ header, rows }, choices, account, pacer) {
  const { now } = account;
  const taken = choices.columns ?? sessionColumns(header);
  const hasRanges = rows.slice(0, 20).some(({ cells }) => hasRange(fieldsOf(cells, taken)));
  const plan = {
    ...emptyPlan(),
    columns: { taken, fields: SESSION_FIELDS, all: describeColumns(header, rows) },
    missing: hasRanges ? undefined : missingColumn(taken),
    shortened: new Map(),
    ...{ seconds: 0, first: Infinity, last: -Infinity, overlapping: 0, untimed: 0 },
  };
  if (plan.missing) return { ...plan, isReady: false };
  const reading = await findReading(rows, taken, choices, now, pacer);
  plan.questions = reading.questions;
  if (plan.questions.some(({ name }) => choices[name] === undefined)) return { ...plan, isReady: false };

  const recorded = await indexRecorded(account, pacer);
  const [subjectIdOf, bookIdOf] = [subjectFinder(plan, account), bookFinder(plan, account.shelf)];
  const [storedName, placeUntimed] = [createShortener(plan.shortened, choices.shortNames), createTimetable(now)];
  const [idFor, firstIdFor, firstColumn] = [createNamer(), createNamer(), firstSubjectColumn(header)];

  /** An earlier import may have taken another column for the subject, or none. */
  function idOf(session, cells, ownId) {
    const id = idFor(session, cells[taken.subject] ?? '', ownId);
    if (!id || ownId || session.untimed || firstColumn === taken.subject) return id;
    const firstId = firstIdFor(session, cells[firstColumn] ?? '');
    return account.knows(firstId) && !account.knows(id) ? firstId : id;
  }

  function add(id, { time, written, untimed, subject, book, ticked = '', ...fields }, hasNoBook) {
    const subjectId = subjectIdOf(subject);
    const data = { ...fields, subjectId, startAt: toInstant(time) };
    if (book || hasNoBook) data.bookId = book ? bookIdOf(subjectId, book) : false;
    addChange(plan, { type: 'session', id, data });
    for (const text of ticked ? intersection(linesOf(ticked), linesOf(data.notes)) : []) {
      addChange(plan, tickChange({ text, session: { id } }, true, now));
    }
    plan.seconds += data.durationSec;
    [plan.first, plan.last] = [Math.min(plan.first, time), Math.max(plan.last, time)];
    if (untimed) plan.untimed += 1;
    else if (recorded.overlaps({ data })) plan.overlapping += 1;
  }

  function take({ cells }) {
    const fields = fieldsOf(cells, taken);
    const session = readRow(fields, reading);
    if (session.reason) return session;
    const ownId = isId(fields.id?.trim()) ? fields.id.trim() : undefined;
    const id = idOf(session, cells, ownId);
    if (!id) return { reason: 'repeated' };
    if (session.untimed) session.time = placeUntimed(session);
    const reason = reasonKnown(id, plan, choices, account);
    if (reason) return { reason };
    session.subject = storedName(session.subject || account.words.subject);
    if (!ownId && !session.untimed && recorded.has(session.subject, session)) return { reason: 'known' };
    // Our own export names every session's book, so there an empty cell means none.
    return add(id, session, ownId && 'book' in fields);
  }

  await takeRows(rows, plan, take, pacer);
  return plan;
}
