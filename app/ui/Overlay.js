import { KeyboardAvoidingView, StyleSheet } from 'react-native';
import { Modal, Portal } from 'react-native-paper';
import { useT } from './i18n';

// Paper's modal rather than React Native's, as iOS cannot show one of those over another.
export function Overlay({ onClose, children }) {
  const t = useT();
  return (
    <Portal>
      <Modal
        visible
        onDismiss={onClose}
        overlayAccessibilityLabel={t('common.close')}
        contentContainerStyle={styles.box}
      >
        <KeyboardAvoidingView behavior="padding" style={styles.fit}>
          {children}
        </KeyboardAvoidingView>
      </Modal>
    </Portal>
  );
}

const styles = StyleSheet.create({
  box: { width: '92%', maxWidth: 440, maxHeight: '90%', alignSelf: 'center' },
  fit: { flexShrink: 1 },
});
