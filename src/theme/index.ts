export { corner, space, TOUCH_TARGET, typeSize, type Palette } from '@logbook/core/theme/tokens';

/** Android does not derive weights from a bundled font, so each weight is its own family. */
export const typeface = { regular: 'Inter_400Regular', strong: 'Inter_600SemiBold' } as const;

/** On a tablet or in a desktop browser, the app keeps to a phone's width. */
export const COLUMN_WIDTH = 560;

/** iOS would go on to 3.6 times the size, where a screen's buttons leave no room for the rest. */
export const LARGEST_TEXT = 2;
