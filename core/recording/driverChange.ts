import { agreesWithOdometer } from '../tripForm/readings';
import type { EndedTrip } from './finishedTrip';
import { suggestedRoadTypes } from './measured';
import type { OpenTrip, TripData } from './OpenTrip';
import { newRecording, planOf, RECORDING_RULES, type Recording } from './recording';
import { overlaps, summaryOf, type Summary } from './summary';
import type { Clock } from './TripClock';

/**
 * What was typed before the trip became two. While it still runs, that was at the first Stop. On
 * the last summary it is about the whole way, so the reading at the end goes to the second trip,
 * and the first keeps only the road types that were measured on it.
 */
function dividedDetails({ recording: { details, end }, fixes }: OpenTrip, first: Summary) {
  if (!details || !end) return { first: details, next: null };
  const { odometerFrom: from, odometerTo: to } = details;
  const endsFirst = from !== null && to !== null && agreesWithOdometer(first.km, to - from);
  const measured = suggestedRoadTypes(first, fixes);
  const roadTypes = details.roadTypes.filter((type) => measured.includes(type));
  return {
    first: { ...details, roadTypes, odometerTo: endsFirst ? to : null },
    next: { ...details, roadTypes: [], odometerFrom: null, odometerTo: endsFirst ? null : to },
  };
}

/**
 * The two trips that one becomes when someone else drove during a break, since a protocol row has
 * one pair of odometer readings. Null while that is not so, or while a side of the break is too
 * short to be a trip or still has a question: the ride is then merely left out.
 */
export function splitAtDriverChange(
  trip: OpenTrip,
  clock: Clock,
  newId: () => string,
): { first: EndedTrip; next: TripData } | null {
  const { recording, fixes } = trip;
  if (recording.answers.every(({ counts }) => counts)) return null;
  const { stretches } = trip.summary;
  for (const ride of stretches.filter(
    ({ kind, counts }) => kind === 'doubtful' && counts === false,
  )) {
    const pause = recording.breaks.findLast((candidate) => overlaps(candidate, ride));
    if (!pause) continue;
    const end = { at: pause.startAt, reason: 'stopped' } as const;
    const first: Recording = {
      ...recording,
      end,
      chosenEndAt: null,
      breaks: recording.breaks.filter(({ startAt }) => startAt < pause.startAt),
      faults: recording.faults.filter(({ at }) => at <= end.at),
    };
    const startAt = Math.max(pause.endAt, ride.endAt);
    const before = summaryOf(first, trip.track, end.at);
    const after = summaryOf({ ...recording, chosenStartAt: startAt }, trip.track, trip.now());
    const goesOn = trip.isRunning || after.km >= RECORDING_RULES.shortBelowKm;
    if (before.isShort || before.hasOpenDoubt || !goesOn) continue;

    const typed = dividedDetails(trip, before);
    const { tripId, startUtcOffset, details } = newRecording(planOf(recording), {
      tripId: newId(),
      simulated: recording.simulated,
      startAt,
      startUtcOffset: clock.utcOffset(startAt),
    });
    const next: Recording = {
      ...recording,
      ...{ tripId, startAt, startUtcOffset, details: typed.next ?? details },
      confirmedAt: Math.max(startAt, recording.confirmedAt),
      chosenStartAt: null,
      breaks: recording.breaks.filter((later) => later.startAt >= startAt),
      answers: recording.answers.filter((later) => later.startAt >= startAt),
      faults: recording.faults.filter(({ at }) => at > end.at),
    };
    return {
      first: { recording: { ...first, details: typed.first }, fixes, track: trip.track },
      next: { recording: next, fixes: fixes.filter(({ t }) => t >= startAt) },
    };
  }
  return null;
}
