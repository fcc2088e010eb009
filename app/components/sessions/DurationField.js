import { nudgeDuration } from '#domain/sessions/form.js';
import { StyleSheet } from 'react-native';
import { Field, IconButton, useT } from '../../ui';

const STEP = 5;

/** Minutes, typed in any of the ways that `parseMinutes` reads, or stepped by five. */
export function DurationField({ label, value, onChange, limits, ...props }) {
  const t = useT();
  const nudge = (icon, name, minutes) => (
    <IconButton
      repeats
      icon={icon}
      label={t(name, { label, count: STEP })}
      onPress={() => onChange(nudgeDuration(value, minutes, limits))}
    />
  );
  return (
    <Field
      selectTextOnFocus
      label={label}
      keyboardType="numbers-and-punctuation"
      autoCapitalize="none"
      autoCorrect={false}
      value={value}
      onChange={onChange}
      left={nudge('remove', 'sessions.shorter', -STEP)}
      right={nudge('add', 'sessions.longer', STEP)}
      inputStyle={styles.number}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ number: { textAlign: 'center', fontWeight: '600', paddingHorizontal: 0 } });
