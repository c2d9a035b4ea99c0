import { inBothLanguages } from '@logbook/core/translations';

export const settings = inBothLanguages(
  {
    title: 'Settings',
    profile: { title: 'Profile', saved: 'Your profile is saved.' },
    companions: {
      title: 'Companions',
      add: 'Add companion',
      edit: 'Edit %{name}',
      inactive: '%{relation} · not offered for new trips',
      offer: 'Offer for new trips',
      yes: 'Yes',
      no: 'No',
      remove: 'Remove companion',
      removeQuestion: 'Remove %{name}?',
      removeText: 'None of your trips names this companion.',
    },
    notifications: {
      title: 'Deadline reminders',
      on: 'On',
      off: 'Off',
      blocked: 'This phone does not let the app send notifications. Deadlines still show on Home.',
      allow: 'Allow notifications',
    },
    language: 'Language',
    theme: { title: 'Theme', system: 'System', light: 'Light', dark: 'Dark' },
    app: 'App',
    account: 'Account',
    sync: {
      done: 'Everything is saved on the server.',
      pending: 'Some changes are only on this phone so far.',
      refused:
        'The server did not accept some changes. They are only on this phone. “Sync now” offers them again.',
      unreachable: 'The server cannot be reached. Nothing is waiting to be sent.',
      now: 'Sync now',
    },
    licences: 'Third-party licences',
  },
  {
    title: 'Einstellungen',
    profile: { title: 'Profil', saved: 'Dein Profil ist gespeichert.' },
    companions: {
      title: 'Begleitpersonen',
      add: 'Begleitperson hinzufügen',
      edit: '%{name} bearbeiten',
      inactive: '%{relation} · nicht für neue Fahrten',
      offer: 'Für neue Fahrten anbieten',
      yes: 'Ja',
      no: 'Nein',
      remove: 'Begleitperson entfernen',
      removeQuestion: '%{name} entfernen?',
      removeText: 'Diese Begleitperson steht bei keiner deiner Fahrten.',
    },
    notifications: {
      title: 'Erinnerungen an Termine',
      on: 'Ein',
      off: 'Aus',
      blocked:
        'Dieses Handy erlaubt der App keine Mitteilungen. Deine Termine stehen trotzdem in der Übersicht.',
      allow: 'Mitteilungen erlauben',
    },
    language: 'Sprache',
    theme: { title: 'Darstellung', system: 'System', light: 'Hell', dark: 'Dunkel' },
    app: 'App',
    account: 'Konto',
    sync: {
      done: 'Alles ist am Server gespeichert.',
      pending: 'Manche Änderungen sind bisher nur auf diesem Handy.',
      refused:
        'Der Server hat manche Änderungen abgelehnt. Sie sind nur auf diesem Handy. „Jetzt synchronisieren“ sendet sie noch einmal.',
      unreachable: 'Der Server ist nicht erreichbar. Deine Änderungen sind aber schon dort.',
      now: 'Jetzt synchronisieren',
    },
    licences: 'Lizenzen Dritter',
  },
);
