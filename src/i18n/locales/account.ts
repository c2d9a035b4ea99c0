import { inBothLanguages } from '@logbook/core/translations';

export const account = inBothLanguages(
  {
    signIn: {
      headline: 'Every kilometre counts',
      pitch:
        'Record your accompanied drives, watch the total grow and print the protocol for your driving school.',
      action: 'Sign in',
      hint: 'New here? You can create your account on the next page.',
      failed: 'You are not signed in. Check your connection and try again.',
      stillRecording: 'A trip is still being recorded. Sign in again to stop and save it.',
      noServer: 'This build has no server address. Set EXPO_PUBLIC_SERVER_URL and build it again.',
    },
    restore: {
      title: 'Fetching your logbook',
      failed: 'Your logbook could not be fetched. Check your connection and try again.',
    },
    onboarding: {
      title: 'Set up your logbook',
      you: 'About you',
      companion: 'Who rides with you',
      more: 'You can add more companions in Settings.',
    },
    profile: {
      name: 'Your name',
      nameHint: 'As it should stand in the protocol.',
      birthDate: 'Date of birth',
      courseDate: 'Course date',
      courseDateHint: 'The day on which your L17 course finished.',
      region: 'Region',
      regionHint: 'Where you will take the exam.',
    },
    companion: {
      name: 'Companion’s name',
      relation: 'Relation',
      relationExample: 'Mother, uncle, neighbour',
      save: 'Save companion',
    },
    problems: {
      notADate: 'Enter the full date: day, month and year.',
      tooYoung: 'You must be at least 15 years and 6 months old on the course date.',
      courseTooFarAhead: 'The course date can be at most 30 days from today.',
    },
  },
  {
    signIn: {
      headline: 'Jeder Kilometer zählt',
      pitch:
        'Zeichne deine Ausbildungsfahrten auf, behalte die Summe im Blick und druck das Fahrtenprotokoll für die Fahrschule.',
      action: 'Anmelden',
      hint: 'Neu hier? Auf der nächsten Seite kannst du dein Konto erstellen.',
      failed: 'Du bist nicht angemeldet. Prüfe deine Verbindung und versuch es noch einmal.',
      stillRecording:
        'Eine Fahrt wird noch aufgezeichnet. Melde dich wieder an, um sie zu beenden und zu speichern.',
      noServer:
        'Diesem Build fehlt die Serveradresse. Setz EXPO_PUBLIC_SERVER_URL und bau ihn neu.',
    },
    restore: {
      title: 'Dein Fahrtenbuch wird geladen',
      failed:
        'Dein Fahrtenbuch konnte nicht geladen werden. Prüfe deine Verbindung und versuch es noch einmal.',
    },
    onboarding: {
      title: 'Fahrtenbuch einrichten',
      you: 'Über dich',
      companion: 'Wer mit dir fährt',
      more: 'Weitere Begleitpersonen kannst du in den Einstellungen eintragen.',
    },
    profile: {
      name: 'Dein Name',
      nameHint: 'So, wie er im Protokoll stehen soll.',
      birthDate: 'Geburtsdatum',
      courseDate: 'Kursdatum',
      courseDateHint: 'Der Tag, an dem dein L17-Kurs geendet hat.',
      region: 'Region',
      regionHint: 'Wo du zur Prüfung antrittst.',
    },
    companion: {
      name: 'Name der Begleitperson',
      relation: 'Naheverhältnis',
      relationExample: 'Mutter, Onkel, Nachbarin',
      save: 'Begleitperson speichern',
    },
    problems: {
      notADate: 'Gib das ganze Datum ein: Tag, Monat und Jahr.',
      tooYoung: 'Am Kursdatum musst du mindestens 15 Jahre und 6 Monate alt sein.',
      courseTooFarAhead: 'Das Kursdatum darf höchstens 30 Tage in der Zukunft liegen.',
    },
  },
);
