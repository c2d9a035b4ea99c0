import { inBothLanguages } from '@logbook/core/translations';

export const deadlines = inBothLanguages(
  {
    title: 'Deadlines',
    allDone: 'All deadlines are done',
    add: 'Add deadline',
    edit: 'Edit deadline',
    name: 'Title',
    date: 'Date',
    trainingHint:
      'Enter your appointment to be reminded of it. Changing your date of birth or course date resets it.',
    examHint:
      'Calculated from your date of birth. Changing that or the course date calculates it again.',
    resetDate: 'Reset the date',
    state: { label: 'Status', open: 'Open', done: 'Done' },
    reminders: {
      how: 'You are reminded before each date, and before you reach a training’s kilometres.',
      refused:
        'Notifications are not allowed yet; see Settings. Your next deadline still shows on Home.',
      off: 'Reminders are switched off in Settings.',
      kmAhead: 'Due in %{km} km. Book it with your driving school.',
      kmReached: 'You have reached %{km} km. Book it with your driving school.',
    },
  },
  {
    title: 'Termine',
    allDone: 'Alle Termine sind erledigt',
    add: 'Termin hinzufügen',
    edit: 'Termin bearbeiten',
    name: 'Titel',
    date: 'Datum',
    trainingHint:
      'Trag deinen Termin ein, um erinnert zu werden. Ein neues Geburts- oder Kursdatum setzt ihn zurück.',
    examHint:
      'Aus deinem Geburtsdatum berechnet. Änderst du dieses oder das Kursdatum, wird neu gerechnet.',
    resetDate: 'Datum zurücksetzen',
    state: { label: 'Status', open: 'Offen', done: 'Erledigt' },
    reminders: {
      how: 'Du wirst vor jedem Datum erinnert, und bevor du die Kilometer für eine Schulung erreichst.',
      refused:
        'Mitteilungen sind noch nicht erlaubt, siehe Einstellungen. Deinen nächsten Termin siehst du trotzdem in der Übersicht.',
      off: 'Erinnerungen sind in den Einstellungen ausgeschaltet.',
      kmAhead: 'In %{km} km fällig. Mach mit deiner Fahrschule einen Termin aus.',
      kmReached: 'Du hast %{km} km erreicht. Mach mit deiner Fahrschule einen Termin aus.',
    },
  },
);
