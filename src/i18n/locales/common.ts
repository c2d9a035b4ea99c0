import { inBothLanguages } from '@logbook/core/translations';

export const common = inBothLanguages(
  {
    appName: 'L17 Logbook',
    back: 'Back',
    save: 'Save',
    cancel: 'Cancel',
    retry: 'Try again',
    loading: 'Loading',
    km: '%{km} km',
    choose: 'Choose',
    saveFailed: 'Not saved. Check that your phone has free storage, then try again.',
    deletedElsewhere: 'Not saved: this has been deleted on another phone.',
    loadFailed: 'Your logbook could not be read. Nothing has been changed.',
    toHome: 'Go to Home',
    notFound: { title: 'Nothing here', body: 'This page does not exist.' },
    crashed: {
      title: 'Something went wrong',
      body: 'Your trips are safe, and a running trip keeps recording.',
    },
    cannotOpen: {
      title: 'The logbook cannot be opened',
      otherTab: 'It is open in another tab. Close that tab, then try again.',
      newerData: 'It was written by a newer version of the app. Update the app to open it.',
      storage:
        'Check that this device has free storage and allows the app to store data, then try again.',
    },
    leave: {
      title: 'Leave without saving?',
      body: 'What you typed will be lost.',
      confirm: 'Leave',
      cancel: 'Stay',
    },
  },
  {
    appName: 'L17-Fahrtenbuch',
    back: 'Zurück',
    save: 'Speichern',
    cancel: 'Abbrechen',
    retry: 'Noch einmal versuchen',
    loading: 'Wird geladen',
    km: '%{km} km',
    choose: 'Auswählen',
    saveFailed:
      'Nicht gespeichert. Prüfe, ob dein Handy freien Speicher hat, und versuch es noch einmal.',
    deletedElsewhere: 'Nicht gespeichert: Das wurde auf einem anderen Handy gelöscht.',
    loadFailed: 'Dein Fahrtenbuch konnte nicht gelesen werden. Es wurde nichts verändert.',
    toHome: 'Zur Übersicht',
    notFound: { title: 'Hier ist nichts', body: 'Diese Seite gibt es nicht.' },
    crashed: {
      title: 'Da ist etwas schiefgegangen',
      body: 'Deine Fahrten sind sicher, und eine laufende Fahrt wird weiter aufgezeichnet.',
    },
    cannotOpen: {
      title: 'Das Fahrtenbuch lässt sich nicht öffnen',
      otherTab: 'Es ist in einem anderen Tab offen. Schließ diesen Tab und versuch es noch einmal.',
      newerData:
        'Es stammt von einer neueren Version der App. Aktualisiere die App, um es zu öffnen.',
      storage:
        'Prüfe, ob dieses Gerät freien Speicher hat und die App Daten speichern darf, und versuch es noch einmal.',
    },
    leave: {
      title: 'Ohne Speichern verlassen?',
      body: 'Deine Eingaben gehen verloren.',
      confirm: 'Verlassen',
      cancel: 'Bleiben',
    },
  },
);
