import { inBothLanguages } from '@logbook/core/translations';

export const deadlines = inBothLanguages(
  {
    title: 'Deadlines',
    allDone: 'All deadlines are done',
    add: 'Add deadline',
    name: 'Title',
    date: 'Date',
    trainingHint: 'Enter your appointment to be reminded of it. Without one, it is due at %{km} km.',
    examHint: 'Calculated from your date of birth. Changing that or the course date calculates it again.',
    useCalculated: 'Reset the date',
    done: 'Done',
    reminders: {
      how: 'You are reminded a week and a day before each date, and 100 km before each training.',
      refused: 'This phone does not let the app remind you. Your next deadline still shows on Home.',
      allow: 'Allow notifications',
      off: 'Reminders are switched off in Settings.',
      kmAhead: 'Due in %{km} km. Book it with your driving school.',
      kmReached: 'You have reached %{km} km. Book it with your driving school.',
    },
  },
  {
    title: 'Termine',
    allDone: 'Alle Termine sind erledigt',
    add: 'Termin hinzufügen',
    name: 'Titel',
    date: 'Datum',
    trainingHint: 'Trag deinen Termin ein, um erinnert zu werden. Ohne Termin ist sie bei %{km} km fällig.',
    examHint: 'Aus deinem Geburtsdatum berechnet. Änderst du dieses oder das Kursdatum, wird neu gerechnet.',
    useCalculated: 'Datum zurücksetzen',
    done: 'Erledigt',
    reminders: {
      how: 'Du wirst eine Woche und einen Tag vor jedem Datum erinnert, und 100 km vor jeder Schulung.',
      refused: 'Dieses Handy lässt keine Erinnerungen der App zu. Deinen nächsten Termin siehst du trotzdem in der Übersicht.',
      allow: 'Mitteilungen erlauben',
      off: 'Erinnerungen sind in den Einstellungen ausgeschaltet.',
      kmAhead: 'In %{km} km fällig. Mach mit deiner Fahrschule einen Termin aus.',
      kmReached: 'Du hast %{km} km erreicht. Mach mit deiner Fahrschule einen Termin aus.',
    },
  },
);
