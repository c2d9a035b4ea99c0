import { inBothLanguages } from '@logbook/core/translations';

export const home = inBothLanguages({}, {});
