import { PIN_LENGTH } from '#domain/journal/pin.js';
import { useIsFocused } from '@react-navigation/native';
import { useEffectEvent, useLayoutEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { onKeyPress } from '../../device/keys';
import { IconButton, Inline, Stack, Tap, Text, useColors, useInsetColor, useT } from '../../ui';

const ERASE = 'Backspace';
const ROWS = [[...'123'], [...'456'], [...'789'], [null, '0', ERASE]];

/** A keypad of the app's own, as a password field would be filled in and saved by the browser. */
export function PinPad({ title, message, problem, disabled, onEnter, onBiometrics }) {
  const t = useT();
  const colors = useColors();
  const ground = useInsetColor();
  const onScreen = useIsFocused();
  const digits = useRef('');
  const [count, setCount] = useState(0);

  function press(key) {
    if (disabled || !/^(\d|Backspace)$/.test(key)) return;
    const typed = key === ERASE ? digits.current.slice(0, -1) : digits.current + key;
    digits.current = typed.length < PIN_LENGTH ? typed : '';
    setCount(digits.current.length);
    if (typed.length === PIN_LENGTH) onEnter(typed);
  }

  const hear = useEffectEvent(press);
  // Before the pad is drawn, or a quick first digit would be missed.
  useLayoutEffect(() => (onScreen ? onKeyPress((key) => hear(key)) : undefined), [onScreen]);

  function drawKey(key) {
    if (!key && onBiometrics) {
      const label = t('privacy.biometrics.title');
      return (
        <IconButton key="gap" icon="finger-print" size={30} label={label} style={styles.key} onPress={onBiometrics} />
      );
    }
    if (!key) return <View key="gap" style={styles.key} />;
    // The last digit opens something, which a second tap must not reach.
    const shared = { disabled, repeats: key === ERASE || count < PIN_LENGTH - 1, onPress: () => press(key) };
    return key === ERASE ? (
      <IconButton key={key} icon="backspace-outline" label={t('privacy.erase')} style={styles.key} {...shared} />
    ) : (
      <Tap key={key} label={key} style={[styles.key, { backgroundColor: ground }]} {...shared}>
        <Text variant="title" maxScale={1.5}>
          {key}
        </Text>
      </Tap>
    );
  }

  return (
    <Stack gap={10} style={styles.pad}>
      <Text heading center variant="headline">
        {title}
      </Text>
      <Text center role={problem ? 'alert' : undefined} variant="callout" tone={problem ? 'error' : 'secondary'}>
        {problem ?? message}
      </Text>
      <Inline
        accessible
        role="img"
        aria-label={t('privacy.typed', { typed: count, all: PIN_LENGTH })}
        gap={16}
        style={styles.dots}
      >
        {Array.from({ length: PIN_LENGTH }, (_, index) => (
          <View
            key={index}
            style={[styles.dot, { borderColor: colors.text }, index < count && { backgroundColor: colors.text }]}
          />
        ))}
      </Inline>
      {ROWS.map((row, index) => (
        <Inline key={index} gap={18}>
          {row.map(drawKey)}
        </Inline>
      ))}
    </Stack>
  );
}

const styles = StyleSheet.create({
  pad: { alignItems: 'center' },
  dots: { paddingVertical: 8 },
  dot: { width: 14, height: 14, borderRadius: 7, borderWidth: 1.5 },
  key: { width: 64, height: 64, borderRadius: 32, alignItems: 'center', justifyContent: 'center' },
});
