import { metresToKm } from '@logbook/core/distance/total';
import { trackOf } from '@logbook/core/distance/Track';
import { repeated, simulateDrive, type Leg } from '@logbook/core/test/drives';
import { readTrace } from '@logbook/core/traces/readTrace';
import { writeGpx } from '@logbook/core/traces/writeGpx';
import { expect, it } from 'vitest';
import { ACCOUNT, RecorderRig } from '@/test/recorderRig';
import { testDatabase } from '@/test/sqlite';

const TOWN = repeated(6, [
  [60, 13, 1],
  [30, 0],
]);

it.each<[string, Leg[]]>([
  ['a drive through town', TOWN],
  ['a drive with a walk at its end', [...TOWN, [300, 1.4]]],
  [
    'a drive with a walk to a shop and back',
    [...TOWN, [150, 1.4], [6, 1.4, 30], [150, 1.4], ...TOWN],
  ],
])('the GPX of %s measures what the saved trip says', async (_, legs) => {
  const rig = new RecorderRig(await testDatabase());
  await rig.start();
  await rig.drive(simulateDrive(legs, { noiseM: 3 }).fixes, 30);
  await rig.recorder.stop(ACCOUNT);
  await rig.recorder.save(ACCOUNT);
  const [trip] = await rig.logbook.trips();
  const fixes = readTrace(writeGpx('A drive', await rig.logbook.track(trip!.id)));
  expect(trip!.distanceKm).toBeGreaterThan(4);
  expect(metresToKm(trackOf(fixes).reading().metres)).toBe(trip!.distanceKm);
});
