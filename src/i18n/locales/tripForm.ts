import { inBothLanguages } from '@logbook/core/translations';

export const tripForm = inBothLanguages({}, {});
