import { addBookChanges, bookChanges } from '#domain/books/changes.js';
import { book as bookType } from '#domain/records/book.js';
import { optionalNumber, typedNumber } from '#domain/numbers.js';
import isEqual from 'lodash/isEqual.js';
import pickBy from 'lodash/pickBy.js';
import { useState } from 'react';
import { records } from '../../stores/records';
import { useForm, useT, useToday } from '../../ui';
import { currentShelf } from './useShelf';

const toValues = (
  { title = '', author = '', subjectId, color, unit = 'pages', state = 'reading', ...book },
  today,
) => ({
  title,
  author,
  subjectId,
  color,
  unit,
  state,
  length: typedNumber(book.length),
  startPage: typedNumber(book.startPage),
  finishedOn: book.finishedOn ?? today,
});

const toData = ({ title, author, length, startPage, finishedOn, ...values }) => ({
  ...values,
  title: title.trim(),
  author: author.trim(),
  length: values.unit === 'percent' ? null : optionalNumber(length),
  startPage: optionalNumber(startPage),
  finishedOn: values.state === 'finished' ? finishedOn : null,
});

/** Edits a `book`, or adds one that starts from `initial`. `onSaved` gets its id. */
export function useBookForm({ book, initial, draft, onSaved }) {
  const t = useT();
  const today = useToday();
  const [initialValues] = useState(() => toValues(book ?? initial, today));

  function validate(values) {
    const { subjectId, startPage, length, unit } = toData(values);
    const end = unit === 'percent' ? 100 : length;
    return {
      ...(!subjectId && { subjectId: t('sessions.errors.subject') }),
      ...(end && startPage > end && { startPage: t('books.pastTheEnd', { length: end }) }),
    };
  }

  return useForm({
    initialValues,
    schema: bookType.schema,
    toData,
    validate,
    draft,
    record: book?.records[0],
    async onSubmit(data, { opened }) {
      // Only what was filled in or changed is written, so that another device's edit of the rest stands.
      const before = toData(initialValues);
      const changed = pickBy(data, (value, name) => !isEqual(value, before[name]));
      const { subjectId, state } = data;
      const changes = book
        ? bookChanges(book, changed)
        : addBookChanges(currentShelf(), { ...changed, subjectId, state });
      await records.save(changes.map((change) => (change.id === opened?.id ? { ...change, opened } : change)));
      onSaved(changes[0].id);
    },
  });
}
