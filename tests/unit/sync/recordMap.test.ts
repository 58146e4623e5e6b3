import fc from 'fast-check';

import { RecordMap } from '@/state/library/RecordMap';

const edit = fc.record({
  sourceIndex: fc.nat(),
  id: fc.constantFrom('a', 'b', 'c', 'd'),
  isDeletion: fc.boolean(),
});

test('every copy holds what a copied Map would, whichever copy was edited', () => {
  fc.assert(
    fc.property(fc.array(edit), (edits) => {
      const versions = [{ actual: new RecordMap<object>(), expected: new Map<string, object>() }];
      for (const [step, { sourceIndex, id, isDeletion }] of edits.entries()) {
        const source = versions[sourceIndex % versions.length];
        const version = {
          actual: RecordMap.copy(source.actual),
          expected: new Map(source.expected),
        };
        Object.values(version).forEach((map) =>
          isDeletion ? map.delete(id) : map.set(id, { step }),
        );
        versions.push(version);
      }

      for (const { actual, expected } of versions) {
        expect([
          new Map(actual),
          actual.size,
          new Set(actual.keys()),
          new Set(actual.values()),
        ]).toEqual([expected, expected.size, new Set(expected.keys()), new Set(expected.values())]);
      }
    }),
    { seed: 7 },
  );
});
