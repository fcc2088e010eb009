import { array, mixed, number, string } from 'yup';
import { isDay } from '../dates.js';
import { textLength } from '../text.js';

// A failed test's name and params are what the app translates; its message is what the API returns.

const ID = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/i;
const INSTANT = /^\d{4}-(?:0[1-9]|1[0-2])-(0[1-9]|[12]\d|3[01])T(?:[01]\d|2[0-3])(?::[0-5]\d){2}(?:\.\d{1,9})?Z$/;

export const isId = (value) => typeof value === 'string' && ID.test(value);

/** `Date` rolls 30 February over into March, so a late day of the month must come back from it unchanged. */
export function isInstant(value) {
  const dayOfMonth = Number(typeof value === 'string' && INSTANT.exec(value)?.[1]);
  return dayOfMonth > 0 && (dayOfMonth <= 28 || new Date(value).getUTCDate() === dayOfMonth);
}

const checked = (name, message, isValid, params) =>
  string()
    .typeError('${path} must be text')
    .test({ name, message, params, test: (value) => value == null || isValid(value) });

export const id = () => checked('id', '${path} must be a UUID', isId);
export const instant = () => checked('instant', '${path} must be an ISO 8601 time in UTC', isInstant);
export const day = () => checked('day', '${path} must be a date as YYYY-MM-DD', isDay);

/** Optional text of at most `max` code points. */
export const text = (max) =>
  checked(
    'tooLong',
    '${path} must be at most ${max} characters',
    (value) => value.length <= max || textLength(value) <= max,
    { max },
  );

/** Text that is more than spaces. */
export const requiredText = (max) =>
  text(max).test('required', '${path} is required', (value) => typeof value === 'string' && value.trim() !== '');

export const whole = (min, max) =>
  number()
    .typeError('${path} must be a number')
    .test({
      name: 'range',
      message: '${path} must be a whole number from ${min} to ${max}',
      params: { min, max },
      test: (value) => value == null || (Number.isInteger(value) && value >= min && value <= max),
    });

export const choice = (values) => mixed().oneOf(values, '${path} must be one of: ${values}');

export const list = (of, max) => array(of).typeError('${path} must be a list').max(max);
