import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { compareVersions, type Version } from './merge';

const version: fc.Arbitrary<Version> = fc.record({
  updatedAt: fc.integer({ min: 0, max: 2 }),
  body: fc.option(
    fc.record({ note: fc.constantFrom('', 'a', 'Z', 'ä'), km: fc.constantFrom(1, 10, 9.5) }),
  ),
});
const survivor = (versions: Version[]) =>
  versions.reduce((held, offered) => (compareVersions(offered, held) > 0 ? offered : held));

describe('compareVersions', () => {
  it('lets the later edit win', () => {
    expect(
      compareVersions({ updatedAt: 2, body: { note: 'a' } }, { updatedAt: 1, body: { note: 'z' } }),
    ).toBe(1);
  });

  it('lets a deletion beat a later edit', () => {
    expect(
      compareVersions({ updatedAt: 1, body: null }, { updatedAt: 2, body: { note: 'a' } }),
    ).toBe(1);
  });

  it('breaks a tie by content, the same way in every release', () => {
    expect(
      compareVersions(
        { updatedAt: 1, body: { b: 1, a: 'a' } },
        { updatedAt: 1, body: { b: 2, a: 'Z' } },
      ),
    ).toBe(1);
  });

  it('ignores the order of keys', () => {
    const a = { updatedAt: 1, body: { note: '', at: { lat: 1, lon: 2 } } };
    const b = { updatedAt: 1, body: { at: { lon: 2, lat: 1 }, note: '' } };
    expect(compareVersions(a, b)).toBe(0);
  });

  it('ends with the same version in any order of arrival', () => {
    const arrivals = fc
      .array(version, { minLength: 1, maxLength: 6 })
      .chain((all) =>
        fc.tuple(fc.constant(all), fc.shuffledSubarray(all, { minLength: all.length })),
      );
    fc.assert(
      fc.property(
        arrivals,
        ([first, second]) => void expect(survivor(first)).toEqual(survivor(second)),
      ),
      { seed: 17, numRuns: 500 },
    );
  });
});
