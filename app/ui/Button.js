import { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { Icon } from './Icon';
import { useLayout } from './layout';
import { Tap } from './Tap';
import { Text } from './Text';
import { RADIUS, TOUCH, useColors } from './theme';

/** `kind` is filled, outlined or plain. `name` is a fuller accessible name, where the label alone is ambiguous. */
export function Button({ label, name, icon, kind = 'filled', destructive, large, busy, disabled, style, ...props }) {
  const colors = useColors();
  const { cramped } = useLayout();
  const filled = kind === 'filled' && !destructive;
  const tone = filled ? 'onButton' : destructive ? 'error' : 'primary';
  const ground = filled ? { backgroundColor: colors.button } : kind !== 'plain' && { borderColor: colors.border };

  return (
    <Tap
      label={name ?? label}
      meaning={label}
      disabled={disabled || busy}
      aria-busy={busy}
      style={[styles.button, large && styles.large, kind === 'plain' && styles.plain, ground, style]}
      {...props}
    >
      {busy && <ActivityIndicator aria-hidden size={16} color={colors[tone]} />}
      {icon && !busy && !cramped && <Icon name={icon} size={large ? 22 : 18} tone={tone} />}
      <Text control center tone={tone} variant={kind === 'plain' ? 'body' : 'headline'}>
        {label}
      </Text>
    </Tap>
  );
}

export function IconButton({ label, icon, tone, color, size, style, ...props }) {
  return (
    <Tap label={label} style={[styles.iconButton, style]} {...props}>
      <Icon name={icon} tone={tone} color={color} size={size} />
    </Tap>
  );
}

/**
 * Buttons side by side with equal widths, or stacked when the text is too large for that. `inline` keeps them on one
 * line for as long as they fit, for a footer, whose height is taken from the form.
 */
export function ButtonRow({ inline, children }) {
  const { cramped } = useLayout();
  const share = !cramped ? styles.share : inline && styles.grow;
  return (
    <View style={[styles.buttons, share && styles.across]}>
      {Children.map(children, (child) => child && <View style={share}>{child}</View>)}
    </View>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: TOUCH,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: 9,
    borderRadius: RADIUS.button,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  large: { minHeight: 54 },
  plain: { paddingHorizontal: 8 },
  iconButton: { minWidth: TOUCH, minHeight: TOUCH, alignItems: 'center', justifyContent: 'center', borderRadius: 22 },
  buttons: { gap: 12 },
  across: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  share: { flex: 1 },
  grow: { flexGrow: 1, maxWidth: '100%' },
});
