/** One bar or point, which is also one row of the chart's table. */
export interface Datum {
  label: string;
  /** For an axis, where the whole label has no room. */
  shortLabel?: string;
  value: number;
}

export interface SeriesProps<Row extends Datum = Datum> {
  rows: readonly Row[];
  format: (value: number) => string;
}
