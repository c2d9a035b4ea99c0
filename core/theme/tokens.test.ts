import { expect, test } from 'vitest';
import { palettes, type Palette } from './tokens';

function luminance(hex: string): number {
  const [r, g, b] = [1, 3, 5].map((at) => {
    const channel = parseInt(hex.slice(at, at + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * r! + 0.7152 * g! + 0.0722 * b!;
}

function contrast(first: string, second: string): number {
  const [darker, lighter] = [luminance(first), luminance(second)].sort((a, b) => a - b);
  return (lighter! + 0.05) / (darker! + 0.05);
}

const inks = ['ink', 'quietInk', 'brandInk', 'danger', 'caution', 'good'] as const;
const grounds = [
  'page',
  'bar',
  'raised',
  'card',
  'brandTint',
  'dangerTint',
  'cautionTint',
] as const;
const pairs: (readonly [keyof Palette, keyof Palette])[] = [
  ...inks.flatMap((ink) => grounds.map((ground) => [ink, ground] as const)),
  ['onFill', 'brandFill'],
  ['onFill', 'dangerFill'],
];

test.each(Object.entries(palettes))(
  'all text in the %s theme has a contrast of 4.5',
  (_, palette) => {
    expect(pairs.filter(([ink, ground]) => contrast(palette[ink], palette[ground]) < 4.5)).toEqual(
      [],
    );
  },
);
