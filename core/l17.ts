/** The thresholds of the L17 scheme. docs/l17-rules.md holds them beside the official rules. */
export const L17 = {
  targetKm: 3000,
  minAgeAtCourseMonths: 15 * 12 + 6,
  maxCourseDaysAhead: 30,
  examAgeYears: 17,
  trainings: [
    { kind: 'trainingDrive1000', dueAtKm: 1000, remindAtKm: 900 },
    { kind: 'trainingDrive2000', dueAtKm: 2000, remindAtKm: 1900 },
  ],
  remindDaysBefore: [7, 1],
  remindAtHour: 17,
} as const;
