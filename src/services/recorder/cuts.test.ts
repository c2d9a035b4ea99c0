import { simulateDrive, type Leg } from '@logbook/core/test/drives';
import { seededRuns } from '@logbook/core/test/seededRuns';
import { SECOND } from '@logbook/core/time/units';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { ACCOUNT, RecorderRig } from '@/test/recorderRig';
import { testDatabase } from '@/test/sqlite';

const between = (min: number, max: number) => fc.integer({ min, max });

/** The road is straight, so that a gap's line is as long as the way. */
const road = fc.array(
  fc.oneof(
    fc.tuple(between(30, 200), between(6, 35)),
    fc.tuple(between(10, 90), fc.constant(0)),
    fc.tuple(between(10, 60), fc.constant(2.5)),
  ),
  { minLength: 3, maxLength: 10, size: 'max' },
);
const cut = fc.record({
  by: fc.constantFrom('stop', 'kill', 'silence'),
  afterSeconds: between(15, 300),
  forSeconds: between(1, 600),
});

/** A car does not leap from one speed to another. */
function withRamps(legs: readonly Leg[]): Leg[] {
  let speed = 0;
  return legs.flatMap((leg) => {
    const [from, steps] = [speed, Math.ceil(Math.abs(leg[1] - speed) / 3)];
    speed = leg[1];
    const ramp = Array.from({ length: steps }, (_, i): Leg => [
      1,
      from + ((speed - from) * i) / steps,
    ]);
    return [...ramp, leg];
  });
}

test('Stop, kills and silences lose no km, make no walk, and let no doubt be saved', async () => {
  const cuts = fc.array(cut, { minLength: 1, maxLength: 4 });
  const property = fc.asyncProperty(
    road,
    cuts,
    fc.nat(),
    fc.boolean(),
    async (legs, planned, seed, isFinished) => {
      const { fixes, metres } = simulateDrive(withRamps([[40, 12], ...legs, [40, 12]]), { seed });
      let rig = new RecorderRig(await testDatabase());
      await rig.start();
      let next = 0;
      const take = (seconds: number) => fixes.slice(next, (next += seconds));
      const metresBetween = (from: number, to: number) =>
        (fixes[to]!.lon - fixes[from]!.lon) * (metres / (fixes.at(-1)!.lon - fixes[0]!.lon));

      let mustAsk = false;
      for (const { by, afterSeconds, forSeconds } of planned) {
        if (next + afterSeconds + forSeconds > fixes.length - 20) break;
        await rig.drive(take(afterSeconds), 5);
        const missed = take(forSeconds);
        const isFar = metresBetween(next - forSeconds, next - 1) > 300;
        mustAsk ||= isFar && (by === 'stop' || (by === 'kill' && forSeconds > 31));
        if (by === 'stop') {
          await rig.recorder.stop(ACCOUNT);
          await rig.drive(missed, 5);
          await rig.recorder.resume(ACCOUNT);
        } else if (by === 'kill') {
          rig = new RecorderRig(rig.database, missed.at(-1)!.t);
          await rig.recorder.pulse();
        } else rig.sleep(forSeconds * SECOND);
      }
      await rig.drive(take(fixes.length), 5);

      if (isFinished) await rig.recorder.stop(ACCOUNT);
      const { stretches, hasOpenDoubt } = rig.view;
      expect(stretches.filter(({ kind }) => kind === 'onFoot')).toEqual([]);
      if (mustAsk) expect(hasOpenDoubt).toBe(true);
      if (hasOpenDoubt) {
        rig.sleep(3600 * SECOND);
        await rig.wait(11 * SECOND);
        await expect(rig.recorder.save(ACCOUNT)).rejects.toThrow();
        expect(await rig.logbook.trips()).toEqual([]);
      }
      while (rig.view.hasOpenDoubt) await rig.answer(true);
      await rig.recorder.save(ACCOUNT);
      expect(await rig.logbook.trips()).toHaveLength(1);
      expect(Math.abs((await rig.logbook.totalKm()) * 1000 - metres)).toBeLessThan(100);
    },
  );
  await fc.assert(property, { seed: 11, numRuns: seededRuns(40, 1000) });
}, 600_000);
