import { inBothLanguages } from '@logbook/core/translations';

export const examRoutes = inBothLanguages(
  {
    noFaults: 'No faults',
    faults: { one: '1 fault', other: '%{count} faults' },
  },
  {
    noFaults: 'Keine Fehler',
    faults: { one: '1 Fehler', other: '%{count} Fehler' },
  },
);
