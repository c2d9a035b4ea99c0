import { inBothLanguages } from '@logbook/core/translations';

export const protocol = inBothLanguages({}, {});
