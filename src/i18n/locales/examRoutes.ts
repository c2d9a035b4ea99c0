import { inBothLanguages } from '@logbook/core/translations';

export const examRoutes = inBothLanguages({}, {});
