/** The app's own GPX export of its longest trip has about half of this. */
export const MAX_TRACE_CHARACTERS = 100_000_000;

export interface TraceProblem {
  /** The line of a CSV file or the number of a GPX point, from 1. */
  row?: number;
  value?: string;
}

const where = ({ row }: TraceProblem) => (row === undefined ? '' : `Row ${row}: `);

const MESSAGES = {
  empty: () => 'The file holds no GPS points.',
  noTime: () => 'Its points have no times, so it is no recording. A planned route has none.',
  noPosition: () => 'None of its points has both a time and a position. The receiver had no fix.',
  tooLarge: () => `The file is larger than ${MAX_TRACE_CHARACTERS / 1e6} MB.`,
  missingColumn: ({ value }) =>
    `No "${value}" column was found. Expected GPX, or CSV in UTF-8 with the columns t, lat and lon.`,
  duplicateColumn: ({ value }) => `There is more than one column for "${value}". Keep one.`,
  badRow: (problem) =>
    `${where(problem)}the cells do not match the header. Check its quotes and separators.`,
  badNumber: (problem) =>
    `${where(problem)}"${problem.value}" is not a number or a position that can be read.`,
  badTime: (problem) =>
    `${where(problem)}"${problem.value}" is not a time. Use milliseconds since 1970 with all digits, or 2026-05-09T08:00:00Z.`,
  badGpx: (problem) => `${where(problem)}this is not well-formed GPX.`,
} satisfies Record<string, (problem: TraceProblem) => string>;

export type TraceErrorCode = keyof typeof MESSAGES;

/**
 * Why a file cannot be read. The message is English; `code`, `row` and `value` let a screen word it
 * in its own language.
 */
export class TraceError extends Error {
  override readonly name = 'TraceError';
  readonly row: number | undefined;
  readonly value: string | undefined;

  constructor(
    readonly code: TraceErrorCode,
    { row, value }: TraceProblem = {},
  ) {
    const shown = value?.slice(0, 40);
    super(MESSAGES[code]({ row, value: shown }));
    this.row = row;
    this.value = shown;
  }
}
