import { DateInput } from './DateInput';
import { Labelled } from './Field';

const pickerOf = (mode) =>
  function Picker({ label, hint, error, style, ...props }) {
    return (
      <Labelled label={label} hint={hint} error={error} style={style}>
        <DateInput mode={mode} label={label} {...props} />
      </Labelled>
    );
  };

/** The platform's picker for a `YYYY-MM-DD`, with optional `min` and `max` days. It never reports an empty value. */
export const DateField = pickerOf('date');

/** The platform's picker for an `HH:mm`. */
export const TimeField = pickerOf('time');
