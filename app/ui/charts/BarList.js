import Svg, { Rect } from 'react-native-svg';
import { Inline, Stack } from '../Card';
import { Text } from '../Text';
import { useColors } from '../theme';
import { textOf } from './Figure';
import { percent } from './geometry';

const THICKNESS = 8;

/** A named bar for each `{label, value, text?, color?}`. Its words are its text alternative. */
export function BarList({ rows, max = Math.max(1, ...rows.map(({ value }) => value)) }) {
  const colors = useColors();
  const bar = { height: THICKNESS, rx: THICKNESS / 2 };
  return (
    <Stack role="list">
      {rows.map((row, index) => (
        <Stack key={index} accessible role="listitem" gap={4}>
          <Inline spread wrap gap={0} style={{ columnGap: 12 }}>
            <Text>{row.label}</Text>
            <Text tabular tone="secondary">
              {textOf(row)}
            </Text>
          </Inline>
          <Svg aria-hidden width="100%" height={THICKNESS}>
            <Rect {...bar} width="100%" fill={colors.pressed} />
            <Rect {...bar} width={percent(row.value / max)} fill={row.color ?? colors.primaryFill} />
          </Svg>
        </Stack>
      ))}
    </Stack>
  );
}
