import { useIsFocused } from '@react-navigation/native';
import pick from 'lodash/pick.js';
import { useEffect } from 'react';
import { review } from '#domain/records/review.js';
import { reviewId } from '#domain/reviews/day.js';
import { draft } from '../../stores/drafts';
import { records, useRecord } from '../../stores/records';
import { useForm } from '../../ui';

const EMPTY = { wentWell: '', improve: '', mood: null };
const FIELDS = Object.keys(EMPTY);

const valuesOf = (record) => ({ ...EMPTY, ...pick(record?.data, FIELDS), opened: record ?? null });

/**
 * The form of one date's review. It follows the stored review, under whatever has been typed and not yet saved. The
 * draft remembers which version the typing began on, so that text from another device is offered back and not lost.
 * `save()` resolves to whether it saved.
 */
export function useReviewForm(date) {
  const id = reviewId(date);
  const record = useRecord(id);
  const draftName = `review/${date}`;

  const form = useForm({
    initialValues: valuesOf(record),
    schema: review.schema,
    draft: draftName,
    toData: (values) => ({ date, ...pick(values, FIELDS) }),
    async onSubmit(data, { values, setFieldValue }) {
      setFieldValue('opened', await records.save({ type: 'review', id, data, opened: values.opened }), false);
    },
  });

  const { setValues } = form;
  // The same day may have been typed in on a screen in front of this one.
  const focused = useIsFocused();
  useEffect(
    () => void setValues({ ...valuesOf(record), ...draft(draftName).get() }, false),
    [record, draftName, setValues, focused],
  );

  const set = (fields) => form.set({ ...fields, opened: form.values.opened });

  async function save() {
    const before = records.get(id);
    await form.submit();
    return records.get(id) !== before;
  }

  /** Resolves to the function that undoes it. */
  async function remove() {
    const { opened } = form.values;
    await form.discard();
    return records.remove(id, { opened });
  }

  return {
    id,
    record,
    values: pick(form.values, FIELDS),
    field: (name) => ({ ...form.field(name), onChange: (value) => set({ [name]: value }) }),
    set,
    save,
    remove,
  };
}
