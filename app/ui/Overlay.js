import { createListeners } from '#domain/listeners.js';
import { useEffect, useId, useSyncExternalStore } from 'react';
import { BackHandler, KeyboardAvoidingView, Pressable, StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useT } from './i18n';
import { announce } from './live';
import { useColors } from './theme';

const open = { ids: [], listeners: createListeners() };
const useTopmost = () => useSyncExternalStore(open.listeners.subscribe, () => open.ids.at(-1));

/** `aria-modal` keeps only VoiceOver inside a dialog. For TalkBack, all that lies behind it has to be hidden. */
export const BehindOverlays = ({ children }) => (
  <View aria-hidden={Boolean(useTopmost())} collapsable={false} style={styles.fill}>
    {children}
  </View>
);

// A portal, as iOS cannot show one of React Native's modals over another, and Paper's modal does not keep to a
// `maxHeight` there. The keyboard is measured against a view's own frame, so the one that avoids it fills the window.
export function Overlay({ label, onClose, children }) {
  const t = useT();
  const { scrim } = useColors();
  const { top, bottom } = useSafeAreaInsets();
  const id = useId();
  const topmost = useTopmost();

  useEffect(() => {
    open.ids.push(id);
    open.listeners.tell();
    return () => {
      open.ids = open.ids.filter((other) => other !== id);
      open.listeners.tell();
    };
  }, [id]);
  useEffect(() => void (label && announce(label)), [label]);

  useEffect(() => {
    const back = BackHandler.addEventListener('hardwareBackPress', () => (onClose(), true));
    return () => back.remove();
  }, [onClose]);

  return (
    <Portal>
      <KeyboardAvoidingView
        aria-modal={topmost === id}
        aria-hidden={topmost !== id}
        behavior="padding"
        onAccessibilityEscape={onClose}
        style={[StyleSheet.absoluteFill, { backgroundColor: scrim }]}
      >
        <Pressable aria-label={t('common.close')} onPress={onClose} style={StyleSheet.absoluteFill} />
        <View style={[styles.centre, { marginTop: top, marginBottom: bottom }]}>
          <View style={styles.box}>{children}</View>
        </View>
      </KeyboardAvoidingView>
    </Portal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  centre: { flex: 1, alignItems: 'center', justifyContent: 'center', pointerEvents: 'box-none' },
  box: { width: '92%', maxWidth: 440, maxHeight: '94%' },
});
