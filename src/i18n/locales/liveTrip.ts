import { inBothLanguages } from '@logbook/core/translations';

export const liveTrip = inBothLanguages({}, {});
