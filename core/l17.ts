/** The thresholds of the L17 scheme. docs/l17-rules.md holds them beside the official rules. */
export const L17 = {
  targetKm: 3000,
  minAgeAtCourseMonths: 15 * 12 + 6,
  maxCourseDaysAhead: 30,
  examAgeYears: 17,
  /** In the order in which they are taken. Each needs both its total and its km since the last. */
  trainings: [
    { kind: 'trainingDrive1000', dueAtKm: 1000, kmAfterPrevious: 0 },
    { kind: 'trainingDrive2000', dueAtKm: 2000, kmAfterPrevious: 1000 },
    { kind: 'trainingDrive3000', dueAtKm: 3000, kmAfterPrevious: 0 },
  ],
  permitMonths: 18,
  maxCompanions: 2,
  remindKmBefore: 100,
  remindDaysBefore: [7, 1],
  /** The km and trainings that are still missing then take months. */
  remindDaysBeforePermitEnds: [90, 30, 7, 1],
  remindAtHour: 17,
} as const;
