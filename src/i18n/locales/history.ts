import { inBothLanguages } from '@logbook/core/translations';

export const history = inBothLanguages({}, {});
