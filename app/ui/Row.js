import { StyleSheet, View } from 'react-native';
import { Icon } from './Icon';
import { useLayout } from './layout';
import { go } from './links';
import { Section } from './Section';
import { Tap } from './Tap';
import { Text } from './Text';
import { GUTTER, TOUCH, useColors } from './theme';

/**
 * A row of a Section. `to` opens a link and adds the chevron. `left` and `right` are drawn inside the row; `aside`
 * is a control of its own beside it. `lines` cuts the detail short and `titleLines` the title, for a row that opens the
 * whole of them.
 */
export function Row({ title, detail, value, icon, left, right, aside, to, onPress, chevron = Boolean(to), ...rest }) {
  const { tone, lines, titleLines, active, children, ...props } = rest;
  const { cramped } = useLayout();
  const colors = useColors();
  const press = to ? () => go(to) : onPress;
  const Box = press ? Tap : View;
  const shownValue = value != null && (
    <Text control tabular tone="secondary" style={!cramped && styles.value}>
      {value}
    </Text>
  );

  const row = (
    <Box
      {...(press && { onPress: press })}
      style={[styles.row, aside && styles.words, active && { backgroundColor: colors.tint }]}
      {...props}
    >
      {icon ? !cramped && <Icon name={icon} tone={tone} /> : left}
      <View style={styles.words}>
        <Text control tone={tone} numberOfLines={titleLines}>
          {title}
        </Text>
        {detail ? (
          <Text variant="callout" tone="secondary" numberOfLines={lines}>
            {detail}
          </Text>
        ) : null}
        {cramped && shownValue}
        {children}
      </View>
      {!cramped && shownValue}
      {right}
      {chevron && <Icon name="chevron-forward" size={16} tone="secondary" />}
    </Box>
  );

  return aside ? (
    <View style={styles.withAside}>
      {row}
      {aside}
    </View>
  ) : (
    row
  );
}

/** The whole row is the switch, so the knob is only drawn. */
export function SwitchRow({ value, onChange, ...props }) {
  const colors = useColors();
  const knob = (
    <View style={[styles.track, value && styles.on, { backgroundColor: value ? colors.goodFill : colors.secondary }]}>
      <View style={[styles.knob, { backgroundColor: colors.onButton }]} />
    </View>
  );
  return <Row role="switch" checked={Boolean(value)} onPress={() => onChange(!value)} right={knob} {...props} />;
}

/** A pick-one list with a tick. Options are `{value, label, detail?, left?}`. */
export function PickList({ title, note, options, value, onChange }) {
  return (
    <Section role="radiogroup" title={title} note={note}>
      {options.map((option) => (
        <Row
          key={String(option.value)}
          role="radio"
          checked={option.value === value}
          title={option.label}
          detail={option.detail}
          left={option.left}
          right={option.value === value && <Icon name="checkmark" />}
          onPress={() => onChange(option.value)}
        />
      ))}
    </Section>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: TOUCH,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: GUTTER,
    paddingVertical: 10,
  },
  words: { flex: 1 },
  value: { maxWidth: '50%', textAlign: 'right' },
  withAside: { flexDirection: 'row', alignItems: 'center', paddingRight: 4 },
  track: { width: 48, padding: 2, borderRadius: 14 },
  on: { alignItems: 'flex-end' },
  knob: { width: 24, height: 24, borderRadius: 12 },
});
