/** One bar or point, which is also one row of the chart's table. */
export interface Datum {
  label: string;
  value: number;
}

export interface SeriesProps<Row extends Datum = Datum> {
  rows: readonly Row[];
  format: (value: number) => string;
}
