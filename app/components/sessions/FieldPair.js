import { Children, cloneElement } from 'react';
import { StyleSheet } from 'react-native';
import { Inline, Stack, useLayout } from '../../ui';

/** Fields that share a line, unless the text is too large for that. */
export function FieldPair({ children }) {
  const { cramped } = useLayout();
  if (cramped) return <Stack gap={20}>{children}</Stack>;
  return (
    <Inline gap={12} style={styles.pair}>
      {Children.map(children, (field) => field && cloneElement(field, { style: styles.half }))}
    </Inline>
  );
}

const styles = StyleSheet.create({ pair: { alignItems: 'flex-start' }, half: { flex: 1 } });
