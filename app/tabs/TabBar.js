import { StyleSheet, View } from 'react-native';
import { TimerBar } from '../components/timer';
import { Icon, RADIUS, Tap, Text, useColors, useLayout, useT } from '../ui';

/** Along the foot of a phone, and down the side of a tablet. */
export function TabBar({ tabs, state, navigation, insets }) {
  const t = useT();
  const colors = useColors();
  const { rail } = useLayout();
  const ground = { backgroundColor: colors.card, borderColor: colors.border, paddingBottom: insets.bottom };

  function open({ key, name }) {
    // A stack goes back to its root when its own tab is pressed.
    navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
    navigation.navigate(name);
  }

  return (
    <View
      role="navigation"
      style={[ground, rail ? [styles.rail, { paddingTop: insets.top + 12, paddingLeft: insets.left }] : styles.bar]}
    >
      {!rail && <TimerBar />}
      <View role="tablist" style={rail ? styles.down : styles.across}>
        {state.routes.map((route, index) => {
          const selected = index === state.index;
          const tone = selected ? 'primary' : 'secondary';
          const label = t(`tabs.${route.name}`);
          return (
            <Tap
              key={route.key}
              role="tab"
              label={label}
              selected={selected}
              onPress={() => open(route)}
              style={[styles.tab, rail ? styles.railTab : styles.barTab]}
            >
              <Icon name={tabs[index].icon + (selected ? '' : '-outline')} size={23} tone={tone} />
              <Text center variant="caption" tone={tone} maxScale={rail ? 1.4 : 1}>
                {label}
              </Text>
            </Tap>
          );
        })}
      </View>
      {rail && <TimerBar upright />}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: StyleSheet.hairlineWidth },
  rail: { minWidth: 96, borderRightWidth: StyleSheet.hairlineWidth, justifyContent: 'space-between' },
  across: { flexDirection: 'row' },
  down: { gap: 6, paddingHorizontal: 6 },
  tab: { minHeight: 52, alignItems: 'center', justifyContent: 'center', gap: 2, borderRadius: RADIUS.group },
  barTab: { flexGrow: 1, flexBasis: 0, paddingVertical: 4 },
  railTab: { padding: 8 },
});
