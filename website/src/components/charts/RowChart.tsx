import { Bar, BarChart, Text, useChartWidth, XAxis, YAxis } from 'recharts';
import { AXIS, FRAME, SHAPE } from './chartStyle';
import type { SeriesProps } from './series';

const ROW_HEIGHT = 40;

/**
 * Names take two lines and two fifths of the width at most. The table has the whole of any name.
 */
function NameAxis() {
  const width = 0.4 * (useChartWidth() ?? 0);
  return (
    <YAxis
      {...AXIS}
      tick={({ x, y, payload }) => (
        <Text
          x={x}
          y={y}
          width={width - 8}
          maxLines={2}
          textAnchor="end"
          verticalAnchor="middle"
          fill={AXIS.tick.fill}
          style={{ fontSize: AXIS.tick.fontSize }}
        >
          {String(payload.value)}
        </Text>
      )}
      type="category"
      dataKey="label"
      width={width}
      interval={0}
    />
  );
}

export function RowChart({ rows, format }: SeriesProps) {
  const figureOf = (_: unknown, index: number) =>
    format(rows[index]?.value ?? 0).replace(' ', '\u00a0');
  return (
    <BarChart
      {...FRAME}
      layout="vertical"
      height={rows.length * ROW_HEIGHT}
      data={rows}
      margin={{}}
    >
      <XAxis hide type="number" domain={[0, 'dataMax']} />
      <NameAxis />
      <YAxis
        {...AXIS}
        type="category"
        dataKey="label"
        width={76}
        interval={0}
        tickFormatter={figureOf}
        yAxisId="figures"
        orientation="right"
      />
      <Bar {...SHAPE} barSize={16} radius={[0, 4, 4, 0]} />
    </BarChart>
  );
}
