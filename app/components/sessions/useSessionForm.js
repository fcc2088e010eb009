import { dayOf } from '#domain/dates.js';
import { session } from '#domain/records/session.js';
import { DURATION_LIMITS, endsInFuture, findOverlap, toFormValues, toSessionData } from '#domain/sessions/form.js';
import { endOf } from '#domain/sessions/range.js';
import { records } from '../../stores/records';
import { confirm, useForm, useFormat, useT } from '../../ui';
import { currentSubjects, useSubjectName } from '../subjects';

const { fields } = session.schema;

/** The one form behind Quick Record, adding by hand and editing. `original` is the data that it starts from. */
export function useSessionForm({ id, original, draft, onSave }) {
  const t = useT();
  const format = useFormat();
  const nameOf = useSubjectName();
  const toData = (values) => toSessionData(values, original, Date.now());

  function validate(values) {
    const data = toData(values);
    return {
      ...(!data.subjectId && { subjectId: t('sessions.errors.subject') }),
      ...(!fields.durationSec.isValidSync(data.durationSec) && {
        duration: t('sessions.errors.duration', DURATION_LIMITS),
      }),
      ...(endsInFuture(data, original, Date.now()) && { clock: t('sessions.errors.future') }),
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

  const form = useForm({
    initialValues: toFormValues(original),
    schema: session.schema,
    toData,
    validate,
    draft,
    async onSubmit(data) {
      const other = findOverlap(records.list('session'), { id, data });
      if (other && !(await acceptsOverlap(other))) return false;
      return onSave(data);
    },
  });

  return { ...form, data: toData(form.values) };
}
