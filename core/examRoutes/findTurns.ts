import { metresBetween } from '../distance/haversine';
import { heading, turnBetween } from '../practice/headings';
import type { RouteLine } from '../practice/RouteLine';

/** The way in and the way out are judged over this distance: above GPS noise, below a block. */
const ARM_M = 35;
const STEP_M = 5;
const TURN_DEGREES = 50;
const TURN_ROUND_DEGREES = 155;

export interface Turn {
  along: number;
  side: 'left' | 'right' | 'round';
}

/** Where a line turns sharply. Its shape cannot tell a junction from a bend or a roundabout. */
export function findTurns(line: RouteLine): Turn[] {
  const points = Array.from({ length: Math.floor(line.lengthM / STEP_M) + 1 }, (_, step) =>
    line.pointAt(step * STEP_M),
  );
  const degrees = points.map((here, at) => {
    // Measured directly and not along the line, which a waiting car's jitter lengthens.
    const armEnd = (direction: number) => {
      for (let step = 1; step * STEP_M <= 5 * ARM_M; step++) {
        const point = points[at + direction * step];
        if (!point || metresBetween(point, here) >= ARM_M) return point;
      }
      return undefined;
    };
    const [before, after] = [armEnd(-1), armEnd(1)];
    return before && after ? turnBetween(heading(before, here), heading(here, after)) : 0;
  });

  const turns: (Turn & { sharpness: number })[] = [];
  degrees.forEach((angle, at) => {
    const sharpness = Math.abs(angle);
    if (sharpness < TURN_DEGREES) return;
    const side = sharpness > TURN_ROUND_DEGREES ? 'round' : angle > 0 ? 'right' : 'left';
    const turn = { along: at * STEP_M, side, sharpness } as const;
    // One corner is sharp at several steps, of which the sharpest stands for it.
    const last = turns.at(-1);
    const isSameCorner =
      last &&
      metresBetween(line.pointAt(last.along), line.pointAt(turn.along)) < ARM_M &&
      (last.side === side || last.side === 'round' || side === 'round');
    if (!isSameCorner) turns.push(turn);
    else if (sharpness > last.sharpness) turns[turns.length - 1] = turn;
  });
  return turns.map(({ along, side }) => ({ along, side }));
}
