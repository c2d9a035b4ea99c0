import { expect, test } from 'vitest';
import { SECOND } from '../time/units';
import { SourceKeeper } from './SourceKeeper';

/** The seconds at which the source was started, in two minutes of one turn a second. */
async function startsOf({ fixAt = (_second: number) => true, refusedUntil = 0 }) {
  let second = 0;
  const starts: number[] = [];
  const source = {
    async start() {
      if (second < refusedUntil) throw new Error('The app is not in front');
      starts.push(second);
    },
    async stop() {},
  };
  const clock = { now: () => 0, steady: () => second * SECOND, utcOffset: () => 0 };
  const keeper = new SourceKeeper(clock, source);
  for (; second < 120; second++) {
    if (fixAt(second)) keeper.noteDelivery();
    await keeper.keep(source, 'recording');
  }
  return starts;
}

test('a source is started, and once more, although it delivers from the first moment', async () => {
  expect(await startsOf({})).toEqual([0, 3]);
});

test('a refused start is repeated until it succeeds, whatever is delivered meanwhile', async () => {
  expect(await startsOf({ refusedUntil: 10 })).toEqual([12, 15]);
});

test('a source is restarted after a minute of silence', async () => {
  expect(await startsOf({ fixAt: (second) => second <= 20 })).toEqual([0, 3, 80]);
});
