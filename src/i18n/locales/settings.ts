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
      deactivate: 'Stop offering for new trips',
      activate: 'Offer for new trips again',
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
    account: 'Account',
    sync: {
      done: 'Everything is saved on the server.',
      pending: 'Some changes are only on this phone so far.',
      refused: 'The server did not accept some changes. They are only on this phone.',
      unreachable: 'The server cannot be reached. Nothing is waiting to be sent.',
      now: 'Sync now',
    },
    licences: 'Third-party licences',
    signOut: {
      action: 'Sign out',
      title: 'Sign out?',
      body: 'You need your password and a connection to sign in again.',
      unsyncedTrips: {
        one: '1 trip has not reached the server.',
        other: '%{count} trips have not reached the server.',
      },
      unsyncedChanges: 'Some changes have not reached the server.',
      kept: 'What is missing there stays on this phone and is sent when you sign in here again. Deleting the app before then would lose it.',
      failed: 'You could not be signed out. Try again.',
    },
    deleteAccount: {
      action: 'Delete account',
      title: 'Delete your account?',
      body: 'Your profile and all trips and tracks are deleted from the server and from this phone. This cannot be undone, so export your protocol first.',
      confirm: 'Delete everything',
      failed: 'The deletion could not be completed. Check your connection and try again.',
    },
  },
  {
    title: 'Einstellungen',
    profile: { title: 'Profil', saved: 'Dein Profil ist gespeichert.' },
    companions: {
      title: 'Begleitpersonen',
      add: 'Begleitperson hinzufügen',
      edit: '%{name} bearbeiten',
      inactive: '%{relation} · nicht für neue Fahrten',
      deactivate: 'Nicht mehr für neue Fahrten anbieten',
      activate: 'Wieder für neue Fahrten anbieten',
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
    account: 'Konto',
    sync: {
      done: 'Alles ist am Server gespeichert.',
      pending: 'Manche Änderungen sind bisher nur auf diesem Handy.',
      refused: 'Der Server hat manche Änderungen abgelehnt. Sie sind nur auf diesem Handy.',
      unreachable: 'Der Server ist nicht erreichbar. Es wartet nichts aufs Senden.',
      now: 'Jetzt synchronisieren',
    },
    licences: 'Lizenzen Dritter',
    signOut: {
      action: 'Abmelden',
      title: 'Abmelden?',
      body: 'Zum Anmelden brauchst du wieder dein Passwort und eine Verbindung.',
      unsyncedTrips: {
        one: '1 Fahrt ist noch nicht am Server.',
        other: '%{count} Fahrten sind noch nicht am Server.',
      },
      unsyncedChanges: 'Manche Änderungen sind noch nicht am Server.',
      kept: 'Was dort fehlt, bleibt auf diesem Handy und wird gesendet, wenn du dich hier wieder anmeldest. Löschst du vorher die App, ist es verloren.',
      failed: 'Du konntest nicht abgemeldet werden. Versuch es noch einmal.',
    },
    deleteAccount: {
      action: 'Konto löschen',
      title: 'Dein Konto löschen?',
      body: 'Dein Profil und alle Fahrten und Strecken werden am Server und auf diesem Handy gelöscht. Das ist endgültig. Exportiere also zuerst dein Protokoll.',
      confirm: 'Alles löschen',
      failed:
        'Das Löschen konnte nicht abgeschlossen werden. Prüfe deine Verbindung und versuch es noch einmal.',
    },
  },
);
