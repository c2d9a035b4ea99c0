import { Bar, BarChart, XAxis, YAxis } from 'recharts';
import { AXIS, FRAME, SHAPE } from './chartStyle';
import type { SeriesProps } from './series';

const ROW_HEIGHT = 40;
const LONGEST_LABEL = 16;

/** The table has the whole name. */
const shortened = (label: string) =>
  label.length > LONGEST_LABEL ? `${label.slice(0, LONGEST_LABEL - 1)}…` : label;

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
      <YAxis
        {...AXIS}
        type="category"
        dataKey="label"
        width={112}
        interval={0}
        tickFormatter={shortened}
      />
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
