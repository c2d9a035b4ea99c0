/** The look of the app, the website and the sign-in page. LOOK.md says how to use it. */
const dark = {
  page: '#0a0b14',
  bar: '#111320',
  raised: '#1a1d2e',
  card: '#0d0e18',
  hairline: '#1e2038',
  fieldEdge: '#5b6485',
  ink: '#e2e8f0',
  quietInk: '#94a3b8',
  brand: '#6366f1',
  /**
   * The accent under white text, and as text: each a shade off `brand` to reach a contrast of 4.5.
   */
  brandFill: '#5b5eec',
  brandInk: '#a5b4fc',
  brandTint: '#171935',
  onFill: '#ffffff',
  danger: '#f87171',
  dangerFill: '#dc2626',
  dangerTint: '#2e1a22',
  caution: '#fbbf24',
  cautionTint: '#2e2616',
  good: '#10b981',
  scrim: '#000000',
};

export type Palette = typeof dark;

const light: Palette = {
  page: '#ffffff',
  bar: '#f8f8fd',
  raised: '#f0f0f8',
  card: '#ffffff',
  hairline: '#e5e7eb',
  fieldEdge: '#8b92a5',
  ink: '#1a1b2e',
  quietInk: '#4b5563',
  brand: '#6366f1',
  brandFill: '#5b5eec',
  brandInk: '#4f46e5',
  brandTint: '#ecedfd',
  onFill: '#ffffff',
  danger: '#c81e1e',
  dangerFill: '#dc2626',
  dangerTint: '#fdeeee',
  caution: '#a14a08',
  cautionTint: '#fdf3e3',
  good: '#047857',
  scrim: '#000000',
};

export const palettes = { dark, light };
export type Scheme = keyof typeof palettes;

export const space = { hair: 4, tight: 8, normal: 16, wide: 24, section: 32, vast: 48 } as const;
export const corner = { control: 8, card: 12, pill: 999 } as const;
export const typeSize = {
  caption: 12,
  small: 14,
  body: 16,
  lead: 18,
  title: 22,
  headline: 26,
  figure: 36,
  hero: 48,
} as const;

/** The smallest control that a thumb hits in a moving car. */
export const TOUCH_TARGET = 48;

export const THEME_CHOICES = ['system', 'light', 'dark'] as const;
export type ThemeChoice = (typeof THEME_CHOICES)[number];
