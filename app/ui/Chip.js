import { StyleSheet, View } from 'react-native';
import { useInsetColor } from './Card';
import { Icon } from './Icon';
import { Tap } from './Tap';
import { Text } from './Text';
import { RADIUS, TOUCH, useColors } from './theme';

/** A small choice or shortcut. With `checked` it is a checkbox, unless `role` says radio. `lit` only colours it. */
export function Chip({ label, name, icon, left, right, lines, checked, lit = checked, ...props }) {
  const colors = useColors();
  const ground = useInsetColor();
  const look = lit ? { backgroundColor: colors.tint, borderColor: colors.primary } : { backgroundColor: ground };
  return (
    <Tap
      role={checked == null ? 'button' : 'checkbox'}
      label={name ?? label}
      checked={checked}
      style={[styles.chip, look]}
      {...props}
    >
      {icon ? <Icon name={icon} size={16} /> : left}
      <Text variant="callout" tone={lit ? 'primary' : 'text'} numberOfLines={lines}>
        {label}
      </Text>
      {right && <Icon name={right} size={14} tone={lit ? 'primary' : 'secondary'} />}
    </Tap>
  );
}

/** One of a few short options, `{value, label, name?}`, on one strip that wraps at large text. */
export function Segments({ label, options, value, onChange, tabs }) {
  const colors = useColors();
  const ground = useInsetColor();
  return (
    <View role={tabs ? 'tablist' : 'radiogroup'} aria-label={label} style={[styles.strip, { backgroundColor: ground }]}>
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Tap
            key={String(option.value)}
            {...(tabs ? { role: 'tab', selected: chosen } : { role: 'radio', checked: chosen })}
            label={option.name ?? option.label}
            onPress={() => onChange(option.value)}
            style={[styles.segment, chosen && { backgroundColor: colors.tint, borderColor: colors.primary }]}
          >
            <Text center variant="callout" tone={chosen ? 'primary' : 'text'}>
              {option.label}
            </Text>
          </Tap>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: TOUCH,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: 6,
    borderRadius: TOUCH / 2,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  strip: { flexDirection: 'row', flexWrap: 'wrap', borderRadius: RADIUS.group },
  segment: {
    flexGrow: 1,
    minWidth: TOUCH,
    maxWidth: '100%',
    minHeight: TOUCH,
    justifyContent: 'center',
    paddingHorizontal: 5,
    paddingVertical: 4,
    borderRadius: RADIUS.group,
    borderWidth: 1,
    borderColor: 'transparent',
  },
});
