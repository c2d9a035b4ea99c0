import type { Coordinate } from '../model/fields';
import { Leads, type Lead } from '../practice/Leads';
import { RouteLine } from '../practice/RouteLine';

const STEP_M = 20;
/** Two noisy recordings of one street stay this close. The next street is further away. */
const SAME_STREET_M = 40;
/** A report may lack this share of a route, since a home address is cut off, or add as much. */
const SPARE_SHARE = 0.25;
/** Two drives of one route do not start and stop at the very same spot. */
const LOOSE_ENDS_M = 200;

/**
 * Whether a reported line is a drive of the route: the same streets in the same order and
 * direction, without a break. It may be shorter or longer at its ends, but not go another way.
 */
export function followsRoute(report: readonly Coordinate[], route: readonly Coordinate[]): boolean {
  const [reported, known] = [new RouteLine(report), new RouteLine(route)];
  const [shorterM = 0, longerM = 0] = [reported.lengthM, known.lengthM].sort((a, b) => a - b);
  // Loose, since noise lengthens a line. It only saves the walk below.
  if (shorterM < longerM / 2) return false;

  const { isLoop } = known;
  /** `reportedM` is how far the report has come, with this lead. */
  function isMatch({ along, followedM, movedM }: Lead, reportedM: number): boolean {
    const [missingM, addedM] = [known.lengthM - followedM, reported.lengthM - movedM];
    // The two go different ways where both go on past the same end of what they share.
    const apartM = isLoop
      ? Math.min(missingM, addedM)
      : Math.min(along - followedM, reportedM - movedM) +
        Math.min(known.lengthM - along, reported.lengthM - reportedM);
    return (
      missingM <= SPARE_SHARE * known.lengthM &&
      addedM <= SPARE_SHARE * reported.lengthM &&
      apartM <= LOOSE_ENDS_M
    );
  }

  // A loop can be begun anywhere, so it is laid out twice.
  const leads = new Leads(isLoop ? new RouteLine([...route, ...route]) : known, SAME_STREET_M);
  for (let along = 0; along < reported.lengthM + STEP_M; along += STEP_M) {
    // A lead that began any later could not match.
    if (along <= SPARE_SHARE * reported.lengthM) leads.add(reported.pointAt(along), STEP_M);
    else leads.advance(reported.pointAt(along), STEP_M);
    if (leads.all.some((lead) => isMatch(lead, along))) return true;
  }
  return false;
}
