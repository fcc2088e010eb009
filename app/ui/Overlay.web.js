import { Modal, StyleSheet, View } from 'react-native';
import { useColors } from './theme';

export const BehindOverlays = ({ children }) => children;

// react-native-web's modal traps the focus and closes on Escape, which Paper's does not.
export function Overlay({ label, onClose, children }) {
  const { scrim } = useColors();
  return (
    <Modal transparent aria-label={label} onRequestClose={onClose}>
      <View style={styles.centre}>
        <View style={[StyleSheet.absoluteFill, { backgroundColor: scrim }]} onClick={onClose} />
        <View style={styles.box}>{children}</View>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  centre: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  box: { width: '92%', maxWidth: 440, maxHeight: '90%' },
});
