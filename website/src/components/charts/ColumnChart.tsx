import { formatWhole } from '@logbook/core/format';
import { Bar, BarChart, CartesianGrid, Tooltip, XAxis, YAxis } from 'recharts';
import { useTexts } from '../../contexts/TextsContext';
import { AXIS, FRAME, GRID, SHAPE, TOOLTIP } from './chartStyle';
import type { SeriesProps } from './series';

export function ColumnChart({ rows, format }: SeriesProps) {
  const { language } = useTexts();
  return (
    <BarChart {...FRAME} height={200} data={rows} margin={{ top: 12 }}>
      <CartesianGrid {...GRID} />
      <XAxis {...AXIS} dataKey="label" interval="preserveStartEnd" minTickGap={16} />
      <YAxis
        {...AXIS}
        width="auto"
        allowDecimals={false}
        tickFormatter={(value: number) => formatWhole(value, language)}
      />
      <Tooltip {...TOOLTIP} formatter={(value) => [format(Number(value)), '']} />
      <Bar {...SHAPE} maxBarSize={40} radius={[4, 4, 0, 0]} />
    </BarChart>
  );
}
