/** A4 landscape. Every measure of the protocol is in points. */
export const PAPER = { width: 842, height: 595 } as const;
const MARGIN = 30;

export const COLUMN_WIDTHS = {
  number: 25,
  date: 56,
  times: 54,
  route: 108,
  km: 43,
  runningKm: 42,
  odometerFrom: 44,
  odometerTo: 44,
  plate: 56,
  roadTypes: 64,
  conditions: 74,
  companionSignature: 85,
  learnerSignature: 85,
} as const;
export type Column = keyof typeof COLUMN_WIDTHS;
export const COLUMNS = Object.keys(COLUMN_WIDTHS) as Column[];

export const TABLE_WIDTH = COLUMNS.reduce((sum, column) => sum + COLUMN_WIDTHS[column], 0);
export const CELL_PADDING = 2.5;

/** `tiny` fits a trip's longest texts onto one page, and is as small as a long word is set. */
export const TYPE = {
  header: { size: 10, line: 13.5 },
  row: { size: 8, line: 9.75 },
  tiny: { size: 5.5, line: 6.75 },
} as const;

export const HEIGHTS = {
  /** What a page may hold. The rest is a reserve for an engine that prints a little larger. */
  content: PAPER.height - 2 * MARGIN - 10,
  title: 24,
  headerGap: 6,
  columnHeads: 27,
  /** Free room for a signature, under the companion's name. */
  signature: 30,
  rowFrame: 6.75,
  sumRow: 18,
  signatures: 66,
} as const;

// The margins are the sheet's padding, because iOS and Android treat those of @page differently.
export const STYLES = `
@page { size: A4 landscape; margin: 0 }
* { box-sizing: border-box; margin: 0 }
html { -webkit-text-size-adjust: none; text-size-adjust: none }
body { color: #000; background: #fff; font-family: Helvetica, Arial, Roboto, sans-serif }
section { width: ${TABLE_WIDTH + 2 * MARGIN}pt; padding: ${MARGIN}pt ${MARGIN}pt 0 }
section + section { page-break-before: always }
header { padding-bottom: ${HEIGHTS.headerGap}pt; font-size: ${TYPE.header.size}pt; line-height: ${TYPE.header.line}pt; white-space: pre }
.title { display: flex; justify-content: space-between; align-items: baseline; height: ${HEIGHTS.title}pt }
h1 { font-size: 15pt }
table { width: ${TABLE_WIDTH}pt; table-layout: fixed; border-collapse: collapse; font-size: ${TYPE.row.size}pt; line-height: ${TYPE.row.line}pt }
tr { page-break-inside: avoid }
th, td { border: 0.75pt solid #000; padding: 1.5pt ${CELL_PADDING}pt; text-align: left }
th { height: ${HEIGHTS.columnHeads}pt; font-size: 7pt }
td { white-space: pre }
.number, .km, .runningKm, .odometerFrom, .odometerTo { text-align: right }
td.companionSignature, td.learnerSignature { vertical-align: top }
.tiny { font-size: ${TYPE.tiny.size}pt; line-height: ${TYPE.tiny.line}pt }
.sum { height: ${HEIGHTS.sumRow}pt; font-weight: bold }
footer { display: flex; justify-content: space-between; align-items: flex-end; height: ${HEIGHTS.signatures}pt; font-size: 9pt }
footer p { width: 45%; padding-top: 3pt; border-top: 0.75pt solid #000 }
`;
