import font from '@expo/vector-icons/build/vendor/react-native-vector-icons/Fonts/Ionicons.ttf';
import codes from '@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/Ionicons.json';
import { StyleSheet, Text } from 'react-native';

// Expo's component waits for the font in every icon, and then draws each one again. A browser can do the waiting.
document.fonts.add(new FontFace('Ionicons', `url("${font}")`, { display: 'block' }));

export const Glyph = ({ name, size, color, style, ...props }) => (
  <Text style={[styles.glyph, { fontSize: size, width: size, lineHeight: size, color }, style]} {...props}>
    {codes[name] && String.fromCodePoint(codes[name])}
  </Text>
);

const styles = StyleSheet.create({ glyph: { fontFamily: 'Ionicons', fontWeight: 'normal', fontStyle: 'normal' } });
