import { useWindowDimensions, View } from 'react-native';
import { useTextScale } from '../layout';
import { Text, TYPE } from '../Text';

const LARGEST_SCALE = 1.3;

export const textOf = ({ text, value }) => text ?? String(value);

/** A chart is one picture to a screen reader, which hears its name and then each `{label, name?, value, text?}`. */
export function Figure({ label, data, style, children, ...props }) {
  const entries = data.map((entry) => `${entry.name ?? entry.label}: ${textOf(entry)}`);
  return (
    <View accessible role="img" aria-label={`${label}. ${entries.join('; ')}`} style={style} {...props}>
      {children}
    </View>
  );
}

/** Words inside a chart, where room is fixed. What they say is also in the text alternative. */
export const ChartText = (props) => (
  <Text tabular variant="footnote" tone="secondary" maxScale={LARGEST_SCALE} {...props} />
);

/** The size of a ChartText's letters. */
export const useChartEm = () =>
  TYPE.footnote.size * Math.min(LARGEST_SCALE, useTextScale() * useWindowDimensions().fontScale);
