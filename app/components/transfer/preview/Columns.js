import findKey from 'lodash/findKey.js';
import omitBy from 'lodash/omitBy.js';
import { Section, useT } from '../../../ui';
import { ChoiceRow } from './ChoiceRow';

/** Each column of a file and the field that it is `taken` for. A field has one column, so choosing it moves it there. */
export function Columns({ columns: { all, fields }, taken, onChange }) {
  const t = useT();
  const options = [
    { value: null, label: t('transfer.columns.unused') },
    ...fields.map((field) => ({ value: field, label: t(`transfer.fields.${field}`) })),
  ];
  const take = (position, field) =>
    onChange({ ...omitBy(taken, (at) => at === position), ...(field && { [field]: position }) });

  return (
    <Section title={t('transfer.columns.title')} note={t('transfer.columns.note')}>
      {all.map(({ position, heading, sample }) => (
        <ChoiceRow
          key={position}
          title={heading || t('transfer.columns.numbered', { number: position + 1 })}
          titleLines={2}
          detail={sample}
          options={options}
          value={findKey(taken, (at) => at === position) ?? null}
          onChange={(field) => take(position, field)}
        />
      ))}
    </Section>
  );
}
