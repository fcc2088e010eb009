import { PERIOD_UNITS, stepPeriod, withEnd, withStart, withUnit } from '#domain/stats/period.js';
import { ButtonRow, DateField, IconButton, Inline, Segments, Stack, Text, useFormat, useT, useToday } from '../../ui';
import { useSpanName } from './useSpanName';

function Stepper({ period, onChange }) {
  const t = useT();
  const format = useFormat();
  const spanName = useSpanName();
  const { unit, from } = period;
  const step = (steps) => () => onChange(stepPeriod(period, steps));
  return (
    <Inline spread>
      <IconButton repeats icon="chevron-back" label={t(`stats.previous.${unit}`)} onPress={step(-1)} />
      <Text center variant="headline" aria-live="polite">
        {unit === 'month' ? format.month(from) : spanName(period)}
      </Text>
      <IconButton repeats icon="chevron-forward" label={t(`stats.next.${unit}`)} onPress={step(1)} />
    </Inline>
  );
}

/** Week, month or custom. `steps` shows the week or month with arrows to the ones beside it. */
export function RangePicker({ period, onChange, steps }) {
  const t = useT();
  const today = useToday();
  return (
    <Stack gap={8}>
      <Segments
        label={t('stats.range')}
        options={PERIOD_UNITS.map((value) => ({ value, label: t(`stats.units.${value}`) }))}
        value={period.unit}
        onChange={(unit) => onChange(withUnit(period, unit, today))}
      />
      {period.unit === 'custom' ? (
        <ButtonRow>
          <DateField label={t('stats.from')} value={period.from} onChange={(day) => onChange(withStart(period, day))} />
          <DateField label={t('stats.to')} value={period.to} onChange={(day) => onChange(withEnd(period, day))} />
        </ButtonRow>
      ) : (
        steps && <Stepper period={period} onChange={onChange} />
      )}
    </Stack>
  );
}
