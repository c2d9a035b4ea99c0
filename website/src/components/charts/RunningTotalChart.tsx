import { formatDate, formatWhole } from '@logbook/core/format';
import { L17 } from '@logbook/core/l17';
import { DAY } from '@logbook/core/time/units';
import { wallTime } from '@logbook/core/time/wallTime';
import { Area, AreaChart, ReferenceLine, Tooltip, XAxis, YAxis } from 'recharts';
import { useTexts } from '../../contexts/TextsContext';
import { AXIS, FRAME, SHAPE, TOOLTIP } from './chartStyle';
import type { Datum, SeriesProps } from './series';

const MARKS_KM = L17.trainings.map((training) => training.dueAtKm);
const DATE_TICKS = 5;

export function RunningTotalChart({ rows, format }: SeriesProps<Datum & { date: string }>) {
  const { language } = useTexts();
  const days = rows.map(({ date, value }) => ({ day: Date.parse(date) / DAY, value }));
  // It starts a day early, so that the first step can be seen.
  const [first, last] = [(days[0]?.day ?? 0) - 1, days.at(-1)?.day ?? 0];
  const steps = [{ day: first, value: 0 }, ...days];
  const ticks = new Set(
    Array.from({ length: DATE_TICKS }, (_, step) =>
      Math.round(first + ((last - first) * step) / (DATE_TICKS - 1)),
    ),
  );
  const dateOf = (day: unknown) => formatDate(wallTime(Number(day) * DAY, 0).date, language);
  return (
    <AreaChart {...FRAME} height={260} data={steps} margin={{ top: 12, right: 4 }}>
      <XAxis
        {...AXIS}
        type="number"
        dataKey="day"
        domain={[first, last]}
        ticks={[...ticks]}
        interval="preserveStartEnd"
        tickFormatter={dateOf}
      />
      <YAxis
        {...AXIS}
        width="auto"
        domain={[0, L17.targetKm]}
        ticks={[0, ...MARKS_KM]}
        tickFormatter={(km: number) => formatWhole(km, language)}
      />
      {MARKS_KM.map((km) => (
        <ReferenceLine key={km} y={km} stroke="var(--field-edge)" strokeDasharray="4 4" />
      ))}
      <Tooltip
        {...TOOLTIP}
        labelFormatter={dateOf}
        formatter={(value) => [format(Number(value)), '']}
      />
      <Area {...SHAPE} type="stepAfter" stroke="var(--brand)" strokeWidth={2} fillOpacity={0.15} />
    </AreaChart>
  );
}
