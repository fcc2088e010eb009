import { useEffect } from 'react';
import { BackHandler, KeyboardAvoidingView, Pressable, StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useT } from './i18n';
import { useColors } from './theme';

// A portal, as iOS cannot show one of React Native's modals over another, and Paper's modal does not keep to a
// `maxHeight` there. The keyboard is measured against a view's own frame, so the one that avoids it fills the window.
export function Overlay({ onClose, children }) {
  const t = useT();
  const { scrim } = useColors();
  const { top, bottom } = useSafeAreaInsets();

  useEffect(() => {
    const back = BackHandler.addEventListener('hardwareBackPress', () => (onClose(), true));
    return () => back.remove();
  }, [onClose]);

  return (
    <Portal>
      <KeyboardAvoidingView
        aria-modal
        behavior="padding"
        onAccessibilityEscape={onClose}
        style={[StyleSheet.absoluteFill, { backgroundColor: scrim }]}
      >
        <Pressable aria-label={t('common.close')} onPress={onClose} style={StyleSheet.absoluteFill} />
        <View style={[styles.centre, { marginTop: top, marginBottom: bottom }]}>
          <View aria-live="polite" style={styles.box}>
            {children}
          </View>
        </View>
      </KeyboardAvoidingView>
    </Portal>
  );
}

const styles = StyleSheet.create({
  centre: { flex: 1, alignItems: 'center', justifyContent: 'center', pointerEvents: 'box-none' },
  box: { width: '92%', maxWidth: 440, maxHeight: '94%' },
});
