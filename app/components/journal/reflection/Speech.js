import { StyleSheet } from 'react-native';
import { Card } from '../../../ui';

export const SPEECH = { maxWidth: '94%', alignSelf: 'flex-start', borderRadius: 18, borderTopLeftRadius: 5 };

/** One bubble of what the companion says. `wide` is for one that holds controls. */
export const Speech = ({ wide, style, ...props }) => (
  <Card style={[SPEECH, styles.speech, wide && styles.wide, style]} {...props} />
);

const styles = StyleSheet.create({
  speech: { gap: 8, paddingHorizontal: 14, paddingVertical: 10 },
  wide: { width: '94%' },
});
