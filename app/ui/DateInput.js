import { clockOf, dayOf, timeAt } from '#domain/dates.js';
import DateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { Platform } from 'react-native';
import { useLanguage } from '../stores/language';
import { Button } from './Button';
import { useFormat } from './format';
import { useT } from './i18n';
import { useColors } from './theme';

export function DateInput({ mode, label, value, onChange, min, max }) {
  const t = useT();
  const format = useFormat();
  const language = useLanguage();
  const { dark } = useColors();
  const [open, setOpen] = useState(false);
  const today = dayOf(Date.now());
  const time = mode === 'date' ? timeAt(value || today, '12:00') : timeAt(today, value || '12:00');
  const shown = !value ? t('common.choose') : mode === 'date' ? format.fullDay(value) : format.time(time);

  function pick(_event, date) {
    // Android's picker is a dialog that has closed by now. The wheels on iOS stay until the button is pressed again.
    setOpen(Platform.OS === 'ios');
    onChange(mode === 'date' ? dayOf(date) : clockOf(date));
  }

  return (
    <>
      <Button kind="outlined" label={shown} name={`${label}, ${shown}`} onPress={() => setOpen(!open)} />
      {open && (
        <DateTimePicker
          mode={mode}
          display={Platform.OS === 'ios' ? 'spinner' : 'default'}
          locale={language}
          themeVariant={dark ? 'dark' : 'light'}
          value={new Date(time)}
          minimumDate={min ? new Date(timeAt(min)) : undefined}
          maximumDate={max ? new Date(timeAt(max, '23:59')) : undefined}
          onValueChange={pick}
          onDismiss={() => setOpen(false)}
        />
      )}
    </>
  );
}
