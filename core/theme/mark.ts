import { palettes } from './tokens';

/** The learner's L, drawn as a road with its centre line. */
export const MARK = {
  size: 64,
  cornerRadius: 14,
  road: 'M25 13V35a9 9 0 0 0 9 9H48',
  roadWidth: 13,
  lineWidth: 1.8,
  dashes: '0 3 5.5 1',
} as const;

const { brand, onFill } = palettes.light;

export const markSvg =
  `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${MARK.size} ${MARK.size}" fill="none">` +
  `<rect width="${MARK.size}" height="${MARK.size}" rx="${MARK.cornerRadius}" fill="${brand}"/>` +
  `<path d="${MARK.road}" stroke="${onFill}" stroke-width="${MARK.roadWidth}"/>` +
  `<path d="${MARK.road}" stroke="${brand}" stroke-width="${MARK.lineWidth}" stroke-dasharray="${MARK.dashes}"/></svg>`;
