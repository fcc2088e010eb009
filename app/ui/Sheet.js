import { ScrollView, StyleSheet, View } from 'react-native';
import { Overlay } from './Overlay';
import { Text } from './Text';
import { useColors } from './theme';

/** A dialog with content of its own. It is open while it is rendered. A `footer` stays in view as the rest scrolls. */
export function Sheet({ title, onClose, footer, children }) {
  const { background, border } = useColors();
  return (
    <Overlay label={title} onClose={onClose}>
      <View style={[styles.sheet, { backgroundColor: background, borderColor: border }]}>
        <ScrollView keyboardShouldPersistTaps="handled" style={styles.scroll} contentContainerStyle={styles.content}>
          <Text heading center variant="headline" maxScale={1.5}>
            {title}
          </Text>
          {children}
        </ScrollView>
        {footer && <View style={[styles.footer, { borderColor: border }]}>{footer}</View>}
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  sheet: { flexShrink: 1, overflow: 'hidden', borderRadius: 14, borderWidth: 1 },
  scroll: { flexGrow: 0 },
  footer: { paddingHorizontal: 18, paddingVertical: 10, borderTopWidth: 1 },
  content: { padding: 18, gap: 14 },
});
