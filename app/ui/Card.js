import { createContext, useContext } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLayout } from './layout';
import { withLiveRegion } from './live';
import { GUTTER, RADIUS, useColors } from './theme';

const OnCard = createContext(false);

/** The ground that sets a field or a chip off from whatever it stands on. */
export function useInsetColor() {
  const colors = useColors();
  return useContext(OnCard) ? colors.raised : colors.card;
}

export function Card({ tinted, style, children, ...props }) {
  const colors = useColors();
  return (
    <View style={[styles.card, { backgroundColor: tinted ? colors.tint : colors.card }, style]} {...props}>
      <OnCard value>{withLiveRegion(props, children)}</OnCard>
    </View>
  );
}

/** Children one under another. */
export const Stack = ({ gap = 12, style, children, ...props }) => (
  <View style={[{ gap }, style]} {...props}>
    {withLiveRegion(props, children)}
  </View>
);

/** Children on one line. `wrap` lets them flow on to more, and `spread` pushes them apart. */
export const Inline = ({ gap = 8, wrap, spread, style, ...props }) => (
  <View style={[styles.inline, { gap }, wrap && styles.wrap, spread && styles.spread, style]} {...props} />
);

/** Two columns on a tablet, and one under the other on a phone. */
export function Columns({ left, right }) {
  const { wide } = useLayout();
  return (
    <View style={[styles.columns, wide && styles.sideBySide]}>
      <View style={[styles.columns, wide && styles.column]}>{left}</View>
      <View style={[styles.columns, wide && styles.column]}>{right}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADIUS.card, padding: GUTTER, gap: 12 },
  inline: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  spread: { justifyContent: 'space-between' },
  columns: { gap: 20 },
  sideBySide: { flexDirection: 'row', alignItems: 'flex-start' },
  column: { flex: 1 },
});
