import { Card, Text } from '../../ui';
import { BarChart, LineChart } from '../../ui/charts';

/** The texts or the chart that a question is about. */
export function Material({ texts, chart }) {
  return (
    <>
      {texts?.map(({ title, body }, at) => (
        <Card tinted key={at}>
          {title ? <Text variant="headline">{title}</Text> : null}
          <Text selectable>{body}</Text>
        </Card>
      ))}
      {chart && (
        <Card tinted>
          <Text variant="headline">{chart.title}</Text>
          {chart.kind === 'line' ? (
            <LineChart showValues everyLabel label={chart.title} points={chart.points} />
          ) : (
            <BarChart showValues everyLabel label={chart.title} bars={chart.points} />
          )}
        </Card>
      )}
    </>
  );
}
