import { Children, Fragment } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from './Card';
import { Text } from './Text';
import { GUTTER, RADIUS, useColors } from './theme';

export const SectionTitle = ({ children, style }) => (
  <Text heading variant="footnote" tone="secondary" style={[styles.title, style]}>
    {children}
  </Text>
);

function Divider() {
  const { border } = useColors();
  return <View style={[styles.divider, { backgroundColor: border }]} />;
}

/** Grouped inset rows, with a heading above and a note below. */
export function Section({ title, note, role, children }) {
  return (
    <View style={styles.section}>
      {title ? <SectionTitle>{title}</SectionTitle> : null}
      <Card role={role} aria-label={role && title} style={styles.group}>
        {Children.toArray(children).map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
      </Card>
      {note ? (
        <Text variant="footnote" tone="secondary" style={styles.note}>
          {note}
        </Text>
      ) : null}
    </View>
  );
}

/** One row of a List in a Section's look, for groups too long to draw at once. */
export const Grouped = ({ first, last, children }) => (
  <Card style={[styles.group, !first && styles.notFirst, !last && styles.notLast]}>
    {!first && <Divider />}
    {children}
  </Card>
);

const styles = StyleSheet.create({
  section: { gap: 6 },
  title: { marginHorizontal: GUTTER, textTransform: 'uppercase', letterSpacing: 0.4 },
  note: { marginHorizontal: GUTTER },
  group: { padding: 0, gap: 0, borderRadius: RADIUS.group, overflow: 'hidden' },
  notFirst: { borderTopLeftRadius: 0, borderTopRightRadius: 0 },
  notLast: { borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
  divider: { height: StyleSheet.hairlineWidth, marginLeft: GUTTER },
});
