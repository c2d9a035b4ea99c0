import { typeSize } from '@logbook/core/theme/tokens';

export const FRAME = {
  responsive: true,
  width: '100%',
  accessibilityLayer: false,
  tabIndex: -1,
} as const;
export const AXIS = {
  tick: { fill: 'var(--quiet-ink)', fontSize: typeSize.caption },
  tickLine: false,
  axisLine: false,
} as const;
export const GRID = { vertical: false, stroke: 'var(--hairline)' } as const;
export const SHAPE = { dataKey: 'value', fill: 'var(--brand)', isAnimationActive: false } as const;
export const TOOLTIP = {
  isAnimationActive: false,
  separator: '',
  cursor: { fill: 'var(--raised)', stroke: 'var(--hairline)' },
  contentStyle: {
    // A label can hold a long name, which would leave a phone's screen.
    maxWidth: 220,
    whiteSpace: 'normal',
    overflowWrap: 'anywhere',
    background: 'var(--bar)',
    borderColor: 'var(--hairline)',
    borderRadius: 'var(--corner-control)',
  },
  itemStyle: { color: 'var(--ink)', fontWeight: 600 },
} as const;
