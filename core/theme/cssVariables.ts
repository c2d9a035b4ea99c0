import { corner, palettes, space, TOUCH_TARGET, typeSize, type Scheme } from './tokens';

const kebab = (name: string) => name.replace(/[A-Z]/g, (letter) => `-${letter.toLowerCase()}`);

const declare = <Value>(
  prefix: string,
  tokens: Record<string, Value>,
  write: (value: Value) => string,
) =>
  Object.entries(tokens)
    .map(([name, value]) => `--${prefix}${kebab(name)}:${write(value)};`)
    .join('');

const colours = (scheme: Scheme) =>
  `color-scheme:${scheme};${declare('', palettes[scheme], String)}`;
const pixels = (value: number) => `${value}px`;
const sizes =
  declare('space-', space, pixels) +
  declare('corner-', corner, pixels) +
  declare('type-', typeSize, (value) => `${value / 16}rem`) +
  `--touch-target:${pixels(TOUCH_TARGET)};`;

/**
 * The tokens for web pages, such as `--quiet-ink` and `--space-wide`. `data-scheme` on the root
 * overrides the system's theme.
 */
export const cssVariables =
  `:root{${sizes}${colours('light')}}` +
  `:root[data-scheme=dark]{${colours('dark')}}` +
  `@media (prefers-color-scheme:dark){:root:not([data-scheme=light]){${colours('dark')}}}`;
