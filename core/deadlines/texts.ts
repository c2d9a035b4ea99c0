import { inBothLanguages } from '../translations';

/** What the app and the website say about deadlines. */
export const deadlineTexts = {
  title: inBothLanguages(
    {
      trainingDrive1000: 'First training drive',
      trainingDrive2000: 'Second training drive',
      trainingDrive3000: 'Final training (Perfektionsschulung)',
      examEarliest: 'Earliest exam date',
      permitEnd: 'End of your permit',
    },
    {
      trainingDrive1000: 'Erste begleitende Schulung',
      trainingDrive2000: 'Zweite begleitende Schulung',
      trainingDrive3000: 'Perfektionsschulung',
      examEarliest: 'Frühester Prüfungstermin',
      permitEnd: 'Ende deiner Bewilligung',
    },
  ),
  status: inBothLanguages(
    {
      done: 'Done on %{date}',
      kmLeft: '%{km} km to go',
      kmReached: 'Kilometres reached',
      today: 'today',
      inDays: { one: 'tomorrow', other: 'in %{count} days' },
      dueNow: 'Due now',
      dueSince: 'Due since %{date}',
      wasBooked: 'Was booked for %{date}',
      possibleSince: 'Possible since %{date}',
      ended: 'Ended on %{date}',
    },
    {
      done: 'Erledigt am %{date}',
      kmLeft: 'Noch %{km} km',
      kmReached: 'Kilometer erreicht',
      today: 'heute',
      inDays: { one: 'morgen', other: 'in %{count} Tagen' },
      dueNow: 'Jetzt fällig',
      dueSince: 'Fällig seit %{date}',
      wasBooked: 'War für %{date} ausgemacht',
      possibleSince: 'Möglich seit %{date}',
      ended: 'Abgelaufen am %{date}',
    },
  ),
  note: inBothLanguages(
    {
      after: {
        trainingDrive1000: 'Only after the first training.',
        trainingDrive2000: 'Only after the second training.',
        trainingDrive3000: 'Only after the final training.',
      },
      book: 'Book it with your driving school.',
      markDone: 'Mark it as done if it took place, or enter the new date.',
      countedFrom:
        'The law asks for %{further} km after the first training. You had it at %{km} km.',
      countsFromPaper:
        'Check your paper protocol before you book: the law asks for %{further} km after the first training.',
      pastTarget:
        'You need at least %{km} km in all, not %{target}: the kilometres for the second training count from the first.',
      birthday: 'You turn 17 on %{date}.',
      permit: 'Finish your kilometres by then.',
      ended: 'Do not drive on it any more, and ask your driving school how to go on.',
    },
    {
      after: {
        trainingDrive1000: 'Erst nach der ersten Schulung.',
        trainingDrive2000: 'Erst nach der zweiten Schulung.',
        trainingDrive3000: 'Erst nach der Perfektionsschulung.',
      },
      book: 'Mach dir einen Termin aus.',
      markDone: 'Hak sie ab, wenn sie stattgefunden hat, oder trag den neuen Termin ein.',
      countedFrom:
        'Vorgeschrieben sind %{further} km nach der ersten Schulung. Die hattest du bei %{km} km.',
      countsFromPaper:
        'Schau vor dem Termin ins Papierprotokoll: Vorgeschrieben sind %{further} km nach der ersten Schulung.',
      pastTarget:
        'Du brauchst insgesamt mindestens %{km} km statt %{target}: Die Kilometer für die zweite Schulung zählen ab der ersten.',
      birthday: 'Dein 17. Geburtstag: %{date}',
      permit: 'Fahr deine Kilometer bis dahin fertig.',
      ended: 'Fahr damit nicht mehr und frag deine Fahrschule, wie es weitergeht.',
    },
  ),
  forecast: inBothLanguages(
    {
      around: 'Around %{date}',
      atPace: 'you reach %{goal} km, at your %{pace} km a week',
      perWeek: '%{pace} km a week',
      examEarliest: 'to get there by your 17th birthday',
      permitEnd: 'to get there before your permit ends',
    },
    {
      around: 'Um den %{date}',
      atPace: 'hast du %{goal} km, bei %{pace} km pro Woche',
      perWeek: '%{pace} km pro Woche',
      examEarliest: 'brauchst du bis zum 17. Geburtstag',
      permitEnd: 'brauchst du bis zum Ende der Bewilligung',
    },
  ),
};
