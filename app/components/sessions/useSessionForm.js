import { changesAfterSession, recordIfNeeded } from '#domain/books/changes.js';
import { lengthOf } from '#domain/books/progress.js';
import { dayOf } from '#domain/dates.js';
import { session } from '#domain/records/session.js';
import {
  changedFields,
  DURATION_LIMITS,
  endsInFuture,
  findOverlap,
  toFormValues,
  toSessionData,
} from '#domain/sessions/form.js';
import { endOf } from '#domain/sessions/range.js';
import { useState } from 'react';
import { records } from '../../stores/records';
import { confirm, useForm, useFormat, useT } from '../../ui';
import { currentShelf, useShelf } from '../books';
import { currentSubjects, useSubjectName } from '../subjects';

const { fields } = session.schema;

/**
 * The one form behind Quick Record (`timed`), adding by hand and editing (the record that was `opened`). `original` is
 * the data that it starts from. `mayBeSaved(data)` can ask a last question.
 */
export function useSessionForm({ id, opened, original = opened.data, timed, draft, mayBeSaved, onSaved }) {
  const t = useT();
  const format = useFormat();
  const nameOf = useSubjectName();
  const shelf = useShelf();
  const [initialValues] = useState(() =>
    toFormValues(original, opened ? shelf.of(opened) : shelf.get(original.bookId)),
  );
  const toData = (values) => toSessionData(values, original, { now: Date.now(), shelf: currentShelf(), timed });

  const endOfBook = ({ bookId }) => bookId && lengthOf(currentShelf().get(bookId));
  const finishes = (values) =>
    values.finished ?? (Boolean(values.page) && toData(values).page === endOfBook(toData(values)));

  function validate(values) {
    const data = toData(values);
    const length = endOfBook(data);
    return {
      ...(!data.subjectId && { subjectId: t('sessions.errors.subject') }),
      ...(!fields.durationSec.isValidSync(data.durationSec) && {
        duration: t('sessions.errors.duration', DURATION_LIMITS),
      }),
      ...(endsInFuture(data, original, Date.now()) && { clock: t('sessions.errors.future') }),
      ...(length && data.page > length && data.page !== original.page && { page: t('books.pastTheEnd', { length }) }),
    };
  }

  function acceptsOverlap(other) {
    const { subjectId, startAt } = other.data;
    const message = t('sessions.overlap.message', {
      subject: nameOf(currentSubjects().of(subjectId)),
      day: format.day(dayOf(startAt)),
      from: format.time(startAt),
      to: format.time(endOf(other)),
    });
    return confirm({ title: t('sessions.overlap.title'), message, action: t('sessions.overlap.save') });
  }

  function changesFor(data, values, seen) {
    const book = currentShelf().get(data.bookId);
    if (!opened)
      return [{ type: 'session', id, data }, ...(book ? changesAfterSession(book, data, finishes(values)) : [])];
    // If another device deleted it meanwhile, saving brings the whole of it back.
    const changed = records.get(id) ? changedFields(data, toData(initialValues)) : { ...original, ...data };
    if (!Object.keys(changed).length) return [];
    return [{ type: 'session', id, data: changed, opened: seen }, ...(book ? recordIfNeeded(book, data) : [])];
  }

  const form = useForm({
    initialValues,
    schema: session.schema,
    toData,
    validate,
    draft,
    record: opened,
    async onSubmit(data, { values, opened: seen }) {
      if (mayBeSaved && !(await mayBeSaved(data))) return false;
      const other = findOverlap(records.list('session'), { id, data });
      if (other && !(await acceptsOverlap(other))) return false;
      const changes = changesFor(data, values, seen);
      if (changes.length) await records.save(changes);
      await onSaved();
    },
  });

  const book = shelf.get(form.values.bookId);
  return { ...form, data: toData(form.values), original, book, timed, isNew: !opened, finishes: finishes(form.values) };
}
