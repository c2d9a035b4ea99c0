import { RouteLine } from '../practice/RouteLine';
import { readGpx, type GpxPoint } from '../traces/gpx';
import { TraceError } from '../traces/TraceError';
import { draftOf, waypointsOf, type DraftCue } from './routeDraft';
import { RouteFileError } from './RouteFileError';

/** A `<wpt>` is set by hand, somewhere on its junction. */
const ON_THE_LINE_M = 50;

function parse(text: string) {
  try {
    return readGpx(text);
  } catch (error) {
    throw error instanceof TraceError ? new RouteFileError(error.message) : error;
  }
}

/** The nearest spot of each time that the line comes by, in their order. */
function passesOf(line: RouteLine, point: GpxPoint): number[] {
  const passes: number[] = [];
  for (const { along } of line.spotsNear(point, ON_THE_LINE_M))
    if (passes.every((pass) => Math.abs(pass - along) > 3 * ON_THE_LINE_M)) passes.push(along);
  return passes.sort((a, b) => a - b);
}

/** The routes of a GPX file, each with the instructions of its points and of the `<wpt>` on it. */
export function gpxRoutes(text: string) {
  const gpx = parse(text);
  const paths = (gpx.routes.length > 0 ? gpx.routes : gpx.tracks).map(({ name, points }) => {
    const waypoints = points.map(({ lat, lon, desc }) => ({ lat, lon, instruction: desc }));
    return { name, waypoints, draft: draftOf(waypoints), added: [] as DraftCue[] };
  });
  // Without a line there is nothing to attach to, and the missing line is the error to name.
  const hasLines = paths.some(({ waypoints }) => waypoints.length >= 2);

  for (const [index, point] of (hasLines ? gpx.waypoints : []).entries()) {
    const instruction = point.desc || point.cmt || point.name;
    if (!instruction) continue;
    const [found, ...others] = paths
      .map((path) => ({ path, passes: passesOf(path.draft.line, point) }))
      .filter(({ passes }) => passes.length > 0);
    const which = `<wpt> ${index + 1} (${JSON.stringify(instruction.slice(0, 40))})`;
    if (!found)
      throw new RouteFileError(
        `${which} is more than ${ON_THE_LINE_M} m from the line. Move or remove it.`,
      );
    if (others.length > 0)
      throw new RouteFileError(`${which} lies on several routes. Give each a file of its own.`);
    const { path, passes } = found;
    const previous = path.added.at(-1)?.along ?? -1;
    const along = passes.find((pass) => pass > previous) ?? Math.min(...passes);
    // Some programs write an instruction both ways.
    const isRepeat = path.draft.cues.some(
      (cue) => cue.instruction === instruction && Math.abs(cue.along - along) <= ON_THE_LINE_M,
    );
    if (!isRepeat) path.added.push({ along, instruction });
  }

  return paths.map(({ name, waypoints, draft, added }) => ({
    ...(name && { name }),
    waypoints:
      added.length > 0 ? waypointsOf({ ...draft, cues: [...draft.cues, ...added] }) : waypoints,
  }));
}
