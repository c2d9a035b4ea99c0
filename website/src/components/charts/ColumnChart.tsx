import { formatWhole } from '@logbook/core/format';
import { Bar, BarChart, CartesianGrid, Tooltip, XAxis, YAxis } from 'recharts';
import { useTexts } from '../../contexts/TextsContext';
import { AXIS, FRAME, GRID, SHAPE, TOOLTIP } from './chartStyle';
import type { SeriesProps } from './series';

/** How many labels fit side by side on a small phone. Of more, each second or third is shown. */
const [LEVEL_LABELS, UPRIGHT_LABELS] = [4, 19];
const UPRIGHT = { angle: -90, textAnchor: 'end', height: 56, dx: -4 } as const;

export function ColumnChart({ rows, format }: SeriesProps) {
  const { language } = useTexts();
  return (
    <BarChart {...FRAME} height={220} data={rows} margin={{ top: 12 }}>
      <CartesianGrid {...GRID} />
      <XAxis
        {...AXIS}
        {...(rows.length > LEVEL_LABELS && UPRIGHT)}
        dataKey="label"
        interval={Math.floor((rows.length - 1) / UPRIGHT_LABELS)}
        tickFormatter={(label: string) =>
          rows.find((row) => row.label === label)?.shortLabel ?? label
        }
      />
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
