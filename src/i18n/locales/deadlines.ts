import { inBothLanguages } from '@logbook/core/translations';

export const deadlines = inBothLanguages({}, {});
