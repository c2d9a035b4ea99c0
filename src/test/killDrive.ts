import type { Fix } from '@logbook/core/model/fix';
import { repeated, seededRandom, simulateDrive } from '@logbook/core/test/drives';

const { fixes } = simulateDrive(
  repeated(28, [
    [90, 14],
    [10, 6, 9],
    [20, 0],
    [30, 20, -2],
  ]),
  { noiseM: 1.5 },
);
const random = seededRandom(5);

/** A drive of three chunks, in deliveries of 1 to 60 fixes. */
export const KILL_DRIVE_DELIVERIES: Fix[][] = [];
while (fixes.length > 0) KILL_DRIVE_DELIVERIES.push(fixes.splice(0, 1 + Math.floor(random() * 60)));
