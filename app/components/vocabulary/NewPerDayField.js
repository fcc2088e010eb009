import { DECK_LIMITS } from '#domain/records/vocabulary.js';
import { USUAL_NEW_PER_DAY } from '#domain/vocabulary/schedule.js';
import { Labelled, Segments, useT } from '../../ui';

const NUMBERS = [5, 10, 20, 30, 50, 100];

/** A deck's `newPerDay`. */
export function NewPerDayField({ value = USUAL_NEW_PER_DAY, onChange }) {
  const t = useT();
  const label = t('vocabulary.newPerDay.label');
  const options = [
    ...NUMBERS.map((number) => ({ value: number, label: String(number) })),
    { value: DECK_LIMITS.newPerDay, label: t('vocabulary.newPerDay.all') },
  ];
  return (
    <Labelled label={label} hint={t('vocabulary.newPerDay.hint')}>
      <Segments label={label} options={options} value={value} onChange={onChange} />
    </Labelled>
  );
}
