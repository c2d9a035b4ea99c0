import fc from 'fast-check';
import { expect, it } from 'vitest';
import { inBatches } from './batches';

const sum = (sizes: number[]) => sizes.reduce((total, size) => total + size, 0);

it('keeps every item in order, in batches that are as full as the limits allow', () => {
  const fits = (batch: number[]) => batch.length <= 4 && sum(batch) <= 10;
  const property = fc.property(fc.array(fc.nat(12), { maxLength: 30 }), (sizes) => {
    const batches = inBatches(sizes, (size) => size, { count: 4, size: 10 });
    expect(batches.flat()).toEqual(sizes);
    for (const [index, batch] of batches.entries()) {
      expect(batch.length === 1 || fits(batch)).toBe(true);
      const next = batches[index + 1]?.[0];
      if (next !== undefined) expect(fits([...batch, next])).toBe(false);
    }
  });
  fc.assert(property, { seed: 17 });
});
