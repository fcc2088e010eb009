import { ScrollView, StyleSheet } from 'react-native';
import { Overlay } from './Overlay';
import { Text } from './Text';
import { useColors } from './theme';

/** A dialog with content of its own. It is open while it is rendered. */
export function Sheet({ title, onClose, children }) {
  const { background, border } = useColors();
  return (
    <Overlay label={title} onClose={onClose}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        style={[styles.sheet, { backgroundColor: background, borderColor: border }]}
        contentContainerStyle={styles.content}
      >
        <Text heading center variant="headline" maxScale={1.5}>
          {title}
        </Text>
        {children}
      </ScrollView>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  sheet: { flexGrow: 0, borderRadius: 14, borderWidth: 1 },
  content: { padding: 18, gap: 14 },
});
