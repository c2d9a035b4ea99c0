import type { Coordinate } from '@logbook/core/model/fields';
import type { Palette } from '@/theme';
import type { MapContent } from './mapContent';

interface MapLine {
  id: string;
  parts: readonly { points: readonly Coordinate[] }[];
  ink: keyof Palette;
  width: number;
  /** As SVG writes them. */
  dashes?: string;
}

/** The lines that either kind of map draws, from the lowest to the topmost. */
export function mapLines({ route, leftOut = [], doubtful = [], track = [] }: MapContent) {
  const gaps = track.filter(({ bridged }) => bridged);
  const driven = track.filter(({ bridged }) => !bridged);
  const lines: MapLine[] = [
    { id: 'route', parts: route ? [{ points: route }] : [], ink: 'fieldEdge', width: 6 },
    { id: 'left-out', parts: leftOut, ink: 'fieldEdge', width: 3, dashes: '1 7' },
    { id: 'doubtful', parts: doubtful, ink: 'caution', width: 4, dashes: '8 8' },
    { id: 'track', parts: driven, ink: 'brand', width: 4 },
    { id: 'gaps', parts: gaps, ink: 'brand', width: 3, dashes: '4 8' },
  ];
  return lines.filter(({ parts }) => parts.length > 0);
}
