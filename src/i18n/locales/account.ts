import { inBothLanguages } from '@logbook/core/translations';

export const account = inBothLanguages({}, {});
