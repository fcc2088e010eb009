import { textLength } from '#domain/text.js';
import { useLayoutEffect, useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { IconButton } from './Button';
import { useInsetColor } from './Card';
import { useT } from './i18n';
import { Icon } from './Icon';
import { useLayout, useTextScale } from './layout';
import { Text, TYPE } from './Text';
import { RADIUS, TOUCH, useColors } from './theme';

/** The label above a control, and its hint or error and counter below. */
export function Labelled({ label, hint, error, counter, style, children }) {
  return (
    <View style={[styles.field, style]}>
      {label ? (
        <Text bold variant="footnote" tone="secondary">
          {label}
        </Text>
      ) : null}
      {children}
      {error || hint || counter ? (
        <View style={styles.below}>
          <Text role={error ? 'alert' : undefined} variant="footnote" tone={error ? 'error' : 'secondary'}>
            {error || hint}
          </Text>
          {counter}
        </View>
      ) : null}
    </View>
  );
}

/**
 * In a Sheet on a phone, `value` comes back one render after the key. The input would be set to the old text in
 * between, which ends an IME's composition, so what was typed stands in for that one render.
 */
function useEcho(value, onChange) {
  const [typed, setTyped] = useState(null);
  useLayoutEffect(() => setTyped(null), [typed]);
  return { value: typed ?? value, onChangeText: (text) => (setTyped(text), onChange(text)) };
}

/**
 * A text input. `limit` counts code points and shows a counter near the limit, and an error past it; text is never
 * cut. `lines` makes it multi-line. `onSubmit` is not called for the Enter that confirms an IME's composition.
 * Other props, and `ref`, go to the TextInput.
 */
export function Field({ label, hideLabel, value = '', onChange, onSubmit, error, hint, limit, lines, ...rest }) {
  const { left, right, style, inputStyle, ...props } = rest;
  const t = useT();
  const colors = useColors();
  const ground = useInsetColor();
  const fontSize = TYPE.body.size * useTextScale();
  const [focused, setFocused] = useState(false);
  const echo = useEcho(value, onChange);
  const length = limit ? textLength(value) : 0;
  const problem = length > limit ? t('errors.tooLong', { max: limit }) : error;
  const counter = length >= limit * 0.8 && (
    <Text tabular variant="footnote" tone={length > limit ? 'error' : 'secondary'} style={styles.counter}>
      {`${length} / ${limit}`}
    </Text>
  );
  const borderColor = problem ? colors.error : focused ? colors.primary : ground;

  return (
    <Labelled label={!hideLabel && label} hint={hint} error={problem} counter={counter} style={style}>
      <View style={[styles.box, { backgroundColor: ground, borderColor }]}>
        {left}
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(problem)}
          {...echo}
          onSubmitEditing={onSubmit && (() => onSubmit())}
          multiline={Boolean(lines)}
          placeholderTextColor={colors.secondary}
          keyboardAppearance={colors.dark ? 'dark' : 'light'}
          style={[
            styles.input,
            { color: colors.text, fontSize },
            lines && [styles.lines, { minHeight: Math.max(TOUCH, lines * fontSize * TYPE.body.leading + 20) }],
            inputStyle,
          ]}
          {...props}
          onFocus={(event) => (setFocused(true), props.onFocus?.(event))}
          onBlur={(event) => (setFocused(false), props.onBlur?.(event))}
        />
        {right}
      </View>
    </Labelled>
  );
}

export function SearchField({ label, value, onChange, ...props }) {
  const t = useT();
  const { cramped } = useLayout();
  return (
    <Field
      hideLabel
      role="searchbox"
      label={label}
      placeholder={cramped ? t('common.search') : label}
      value={value}
      onChange={onChange}
      enterKeyHint="search"
      autoCapitalize="none"
      left={<Icon name="search" size={18} tone="secondary" style={styles.glass} />}
      right={
        value ? (
          <IconButton icon="close-circle" tone="secondary" label={t('common.clear')} onPress={() => onChange('')} />
        ) : null
      }
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  below: { flexDirection: 'row', justifyContent: 'space-between', gap: 12 },
  counter: { flexShrink: 0 },
  box: { flexDirection: 'row', alignItems: 'center', borderRadius: RADIUS.group, borderWidth: 1.5 },
  // The box's border shows the focus, in place of the browser's outline.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH,
    paddingHorizontal: 12,
    paddingVertical: 10,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  lines: { textAlignVertical: 'top', fieldSizing: 'content' },
  glass: { marginLeft: 12, marginRight: -4 },
});
