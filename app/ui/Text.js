import { createContext, useContext } from 'react';
import { Text as NativeText, StyleSheet } from 'react-native';
import { useTextScale } from './layout';
import { useReadOut } from './live';
import { useColors } from './theme';

export const TYPE = {
  display: { size: 64, weight: '200', leading: 1.15 },
  large: { size: 34, weight: '700', leading: 1.2 },
  title: { size: 22, weight: '600', leading: 1.3 },
  headline: { size: 17, weight: '600', leading: 1.35 },
  body: { size: 17, weight: '400', leading: 1.35 },
  callout: { size: 15, weight: '400', leading: 1.35 },
  footnote: { size: 13, weight: '400', leading: 1.35 },
  caption: { size: 11, weight: '500', leading: 1.3 },
};

/** Only what is there to be read shrinks all the way to 50%. Captions, headings and a `control`'s label stop here. */
const SMALLEST = 12;
const READING = [TYPE.display, TYPE.large, TYPE.title, TYPE.body];

const InText = createContext(false);

/**
 * All of the app's text, so that the text size setting reaches all of it. `tone` names a colour of the theme.
 * Inside another Text it keeps the outer size and colour unless it names its own. `maxScale` is only for text in a
 * box that cannot grow, such as a calendar cell.
 */
export function Text({ variant, tone, bold, center, tabular, heading, maxScale, control, style, children, ...props }) {
  const colors = useColors();
  const scale = Math.min(useTextScale(), maxScale ?? Infinity);
  const nested = useContext(InText);
  const type = TYPE[variant] ?? (nested ? null : TYPE.body);
  const fontSize =
    type && Math.max(type.size * scale, control || !READING.includes(type) ? Math.min(type.size, SMALLEST) : 0);
  const readOutProps = useReadOut(props, children);
  const color = colors[tone] ?? (nested ? null : colors.text);

  return (
    <NativeText
      role={heading ? 'heading' : undefined}
      aria-level={heading ? 2 : undefined}
      maxFontSizeMultiplier={maxScale ? maxScale / scale : undefined}
      style={[
        type && { fontSize, lineHeight: fontSize * type.leading, fontWeight: type.weight },
        color && { color },
        bold && styles.bold,
        center && styles.center,
        tabular && styles.tabular,
        styles.fit,
        style,
      ]}
      {...readOutProps}
    >
      {nested || typeof children === 'string' ? children : <InText value>{children}</InText>}
    </NativeText>
  );
}

const styles = StyleSheet.create({
  bold: { fontWeight: '600' },
  center: { textAlign: 'center' },
  tabular: { fontVariant: ['tabular-nums'] },
  fit: { flexShrink: 1, maxWidth: '100%' },
});
