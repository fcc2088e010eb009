import { RECORD_TYPES } from '#domain/records/index.js';
import { useFormik } from 'formik';
import omit from 'lodash/omit.js';
import { useRef, useState } from 'react';
import { ValidationError } from 'yup';
import { draft as draftStore } from '../stores/drafts';
import { useT } from './i18n';
import { trySaving } from './messages';

function errorsOf(schema, data, t) {
  try {
    schema.validateSync(data, { abortEarly: false, strict: true });
    return {};
  } catch (error) {
    if (!ValidationError.isError(error)) throw error;
    const words = ({ type, params }) => t(`errors.${type}`, { ...params, defaultValue: t('errors.invalid') });
    return Object.fromEntries(error.inner.reverse().map((issue) => [issue.path || 'form', words(issue)]));
  }
}

/** What a record's texts among `fields` say before they are typed over. */
function textsBefore(record, fields) {
  const texts = (RECORD_TYPES[record?.type]?.keptFields ?? []).filter((name) => name in fields);
  return Object.fromEntries(texts.map((name) => [name, record.data[name] ?? null]));
}

/**
 * Formik over a yup schema from `domain/`. `toData` turns the typed values into what the schema checks and `onSubmit`
 * gets. A failed yup test is shown as `errors.<its name>`, and `validate(values)` may add or replace messages.
 *
 * With a `draft` name the values survive a kill, until `onSubmit` resolves to anything but false. If it throws, the
 * student is told that saving failed, and nothing typed is lost. Spread `form.field('name')` on a control.
 *
 * A form that edits a stored `record` passes it, and hands `form.opened` to `records.save` and `records.remove`: the
 * record as the student saw it, which for a draft's texts may be days ago.
 */
export function useForm({ initialValues, schema, toData = (values) => values, validate, draft, record, onSubmit }) {
  const t = useT();
  const stored = draft ? draftStore(draft) : null;
  const submitting = useRef(false);
  const [shown] = useState(record);
  const opened = shown && { ...shown, data: { ...shown.data, ...stored?.get()?.typedOver } };

  const formik = useFormik({
    initialValues: { ...initialValues, ...omit(stored?.get(), 'typedOver') },
    validate: (values) => ({ ...errorsOf(schema, toData(values), t), ...validate?.(values) }),
    onSubmit: (values, helpers) =>
      trySaving(async () => {
        if ((await onSubmit(toData(values), { ...helpers, values, opened })) !== false) await stored?.set(null);
      }),
  });

  function set(fields) {
    // Only what was changed is kept, so that a draft does not hide another device's edit of the other fields.
    const typedOver = { ...textsBefore(shown, fields), ...stored?.get()?.typedOver };
    stored?.set({ ...stored.get(), ...fields, ...(shown && { typedOver }) });
    for (const [name, value] of Object.entries(fields)) formik.setFieldValue(name, value, false);
    if (formik.submitCount) formik.validateForm({ ...formik.values, ...fields });
  }

  return {
    ...formik,
    set,
    opened,
    field: (name) => ({
      value: formik.values[name],
      onChange: (value) => set({ [name]: value }),
      error: formik.errors[name],
    }),
    /** Whether there is a draft, which `discard` forgets. */
    edited: Boolean(stored?.get()),
    discard: () => stored?.set(null),
    /** A second tap while the first is at work does nothing. */
    async submit() {
      if (submitting.current) return;
      submitting.current = true;
      await formik.submitForm().finally(() => (submitting.current = false));
    },
  };
}
