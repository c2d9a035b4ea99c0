import { inBothLanguages } from '@logbook/core/translations';

export const settings = inBothLanguages({}, {});
