import { addDays, addMonths, monthOf, weekOf } from '../dates.js';

// A period is `{unit, from, to}`: a range of days, and how it was chosen.

export const PERIOD_UNITS = ['week', 'month', 'custom'];

const RANGE_OF = { week: weekOf, month: monthOf };

export const periodAt = (unit, day) => ({ unit, ...RANGE_OF[unit](day) });

/** The day of a range that is nearest to `day`. */
export const nearestDay = ({ from, to }, day) => [from, day, to].sort()[1];

/** Changing the unit stays around the same days. A custom range starts as the one on screen. */
export const withUnit = (period, unit, today) =>
  unit === 'custom' ? { ...period, unit } : periodAt(unit, nearestDay(period, today));

export const stepPeriod = ({ unit, from }, steps) =>
  periodAt(unit, unit === 'week' ? addDays(from, 7 * steps) : addMonths(from, steps));

/** Moving one end past the other takes the other along, so that a range is never backwards. */
export const withStart = (period, from) => ({ ...period, from, to: period.to < from ? from : period.to });
export const withEnd = (period, to) => ({ ...period, from: period.from > to ? to : period.from, to });
