import { StyleSheet, View } from 'react-native';
import { useColors } from '../../ui';

/** Two halves of a tablet's screen, each of which scrolls by itself. */
export function Panes({ left, right }) {
  const { border } = useColors();
  return (
    <View style={styles.panes}>
      <View style={[styles.left, { borderColor: border }]}>{left}</View>
      <View style={styles.right}>{right}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row' },
  left: { flex: 5, borderRightWidth: StyleSheet.hairlineWidth },
  right: { flex: 6 },
});
