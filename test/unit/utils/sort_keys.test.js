import fc from 'fast-check';
import {
  createAppendedSortKey,
  createSortKeys,
} from '../../../src/utils/sort_keys';

test('keeps keys strictly ascending under random insertions', () => {
  const insertions = fc.array(
    fc.tuple(fc.nat(), fc.integer({min: 1, max: 70})),
    {
      maxLength: 40,
      size: 'max',
    },
  );
  fc.assert(
    fc.property(insertions, steps => {
      const keys = [];
      for (const [position, count] of steps) {
        const index = position % (keys.length + 1);
        keys.splice(
          index,
          0,
          ...createSortKeys(
            keys[index - 1] ?? null,
            keys[index] ?? null,
            count,
          ),
        );
      }
      expect(keys).toEqual([...new Set(keys)].sort());
    }),
    {seed: 1, numRuns: 50},
  );
});

test('orders appends from two devices by time', () => {
  const sharedKey = createAppendedSortKey(null, 1000);
  const laterKey = createAppendedSortKey(sharedKey, 3000);
  const earlierKey = createAppendedSortKey(sharedKey, 2000);
  expect([laterKey, earlierKey, sharedKey].sort()).toEqual([
    sharedKey,
    earlierKey,
    laterKey,
  ]);
});

test('appends after the last key when the clock moves back', () => {
  const lastKey = createAppendedSortKey(null, 5000);
  expect(createAppendedSortKey(lastKey, 10) > lastKey).toBe(true);
});
