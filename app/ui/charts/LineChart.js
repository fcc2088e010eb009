import { Circle, G, Line } from 'react-native-svg';
import { useColors } from '../theme';
import { percent } from './geometry';
import { Plot } from './Plot';

/** Evenly spaced points, `{label, value, text?, name?}`. A null value leaves a gap. See Plot for the other props. */
export function LineChart({ points, color, ...props }) {
  const { primaryFill } = useColors();
  const ink = color ?? primaryFill;
  const draw = (marks, yAt) =>
    marks.map(({ index, x, y }, at) => {
      const before = marks[at - 1];
      return (
        <G key={index}>
          {before?.index === index - 1 && (
            <Line x1={percent(before.x)} y1={yAt(before.y)} x2={percent(x)} y2={yAt(y)} stroke={ink} strokeWidth={2} />
          )}
          <Circle cx={percent(x)} cy={yAt(y)} r={points.length > 20 ? 3 : 4} fill={ink} />
        </G>
      );
    });
  return <Plot ends data={points} draw={draw} {...props} />;
}
