import { clockOf, dayOf, timeAt } from '#domain/dates.js';
import DateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { useLanguage } from '../stores/language';
import { Button } from './Button';
import { useFormat } from './format';
import { useT } from './i18n';
import { Sheet } from './Sheet';
import { useColors } from './theme';

export function DateInput({ mode, label, value, onChange, min, max }) {
  const t = useT();
  const format = useFormat();
  const language = useLanguage();
  const { dark } = useColors();
  const [open, setOpen] = useState(false);
  const today = dayOf(Date.now());
  const time = mode === 'date' ? timeAt(value || today, '12:00') : timeAt(today, value || '12:00');
  const earliest = min ? new Date(timeAt(min)) : undefined;
  const latest = max ? new Date(timeAt(max, '23:59')) : undefined;
  const shown = !value ? t('common.choose') : mode === 'date' ? format.fullDay(value) : format.time(time);

  function pick(_event, date) {
    // Android's picker is a dialog that has closed by now. The wheels on iOS stay until Done.
    setOpen(Platform.OS === 'ios');
    onChange(mode === 'date' ? dayOf(date) : clockOf(date));
  }

  const close = () => setOpen(false);
  function done() {
    // Wheels that were never turned have reported nothing.
    if (!value) pick(null, new Date(Math.min(Math.max(time, earliest ?? time), latest ?? time)));
    close();
  }

  const picker = (
    <DateTimePicker
      mode={mode}
      display={Platform.OS === 'ios' ? 'spinner' : 'default'}
      locale={language}
      themeVariant={dark ? 'dark' : 'light'}
      value={new Date(time)}
      minimumDate={earliest}
      maximumDate={latest}
      onValueChange={pick}
      onDismiss={close}
      style={styles.wheels}
    />
  );
  // The wheels need a phone's whole width, which a field that shares its row does not have.
  const inSheet = (
    <Sheet title={label} onClose={close} footer={<Button label={t('common.done')} onPress={done} />}>
      {picker}
    </Sheet>
  );
  return (
    <>
      <Button kind="outlined" label={shown} name={`${label}, ${shown}`} onPress={() => setOpen(true)} />
      {open && (Platform.OS === 'ios' ? inSheet : picker)}
    </>
  );
}

const styles = StyleSheet.create({ wheels: { alignSelf: 'center', marginHorizontal: -18 } });
