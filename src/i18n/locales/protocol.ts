import { inBothLanguages } from '@logbook/core/translations';

export const protocol = inBothLanguages(
  {
    title: 'Export',
    from: 'From',
    to: 'To',
    allTrips: 'All trips',
    trips: { one: '1 trip', other: '%{number} trips' },
    carried: 'Includes %{km} carried forward from earlier trips.',
    about:
      'The protocol has one row for each trip, with room to sign. Your notes stay private and are not printed.',
    create: 'Create PDF',
    backwards: 'This date is before the first one.',
    noneInRange: 'There is no trip between these dates.',
    failed: 'The PDF could not be created. Check that your phone has free storage, then try again.',
    offline: {
      title: 'Offline or not synced yet',
      body: 'You can still create the PDF. It holds every trip on this phone, but may lack changes from another one.',
    },
    empty: { title: 'Nothing to export yet', body: 'The protocol needs at least one saved trip.' },
  },
  {
    title: 'Export',
    from: 'Von',
    to: 'Bis',
    allTrips: 'Alle Fahrten',
    trips: { one: '1 Fahrt', other: '%{number} Fahrten' },
    carried: 'Enthält %{km} Übertrag aus früheren Fahrten.',
    about:
      'Das Protokoll hat für jede Fahrt eine Zeile mit Platz zum Unterschreiben. Deine Notizen bleiben privat und werden nicht gedruckt.',
    create: 'PDF erstellen',
    backwards: 'Dieses Datum liegt vor dem ersten.',
    noneInRange: 'In diesem Zeitraum gibt es keine Fahrt.',
    failed:
      'Das PDF konnte nicht erstellt werden. Prüfe, ob dein Handy freien Speicher hat, und versuch es noch einmal.',
    offline: {
      title: 'Offline oder noch nicht synchronisiert',
      body: 'Du kannst das PDF trotzdem erstellen. Es enthält alle Fahrten auf diesem Handy. Änderungen von einem anderen können fehlen.',
    },
    empty: {
      title: 'Noch nichts zu exportieren',
      body: 'Das Protokoll braucht mindestens eine gespeicherte Fahrt.',
    },
  },
);
