import { Rect } from 'react-native-svg';
import { useColors } from '../theme';
import { percent } from './geometry';
import { Plot } from './Plot';

const THINNEST = 2;

/**
 * Upright bars, `{label, value, text?, name?, color?, quiet?}`. `text` words the value and `name` is a fuller label,
 * both for the text alternative, which leaves out a `quiet` bar. See Plot for the other props.
 */
export function BarChart({ bars, ...props }) {
  const { primaryFill } = useColors();
  const width = 0.66 / bars.length;
  const draw = (marks, yAt) =>
    marks.map(({ index, x, y, color }) => {
      const height = y < 1 ? Math.max(THINNEST, yAt(1) - yAt(y)) : 0;
      return (
        <Rect
          key={index}
          x={percent(x - width / 2)}
          y={yAt(1) - height}
          width={percent(width)}
          height={height}
          rx={2}
          fill={color ?? primaryFill}
        />
      );
    });
  return <Plot data={bars} draw={draw} {...props} />;
}
