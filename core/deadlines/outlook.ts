import { totalKm } from '../distance/total';
import { deriveDeadlines, type DeadlineSources } from './derive';
import { forecast, kmPastTarget } from './forecast';
import { comingUp } from './order';

/** Where the learner stands and what lies ahead. Home and the website show the same one. */
export function outlookOf(sources: DeadlineSources) {
  const { profile, trips, today } = sources;
  const deadlines = deriveDeadlines(sources);
  return {
    today,
    totalKm: totalKm(trips),
    targetKm: profile.targetKm,
    deadlines,
    comingUp: comingUp(deadlines, today),
    forecast: forecast(sources, deadlines),
    kmPastTarget: kmPastTarget(sources, deadlines),
  };
}
export type Outlook = ReturnType<typeof outlookOf>;
