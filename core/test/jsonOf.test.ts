import fc from 'fast-check';
import { expect, it } from 'vitest';
import { jsonOf } from '../src/work/jsonOf';
import { atOnce } from '../src/work/slices';

it('writes what JSON.stringify writes', () => {
  const field = fc.oneof(fc.jsonValue(), fc.constant(undefined), fc.array(fc.nat(), { maxLength: 900, size: 'max' }));
  fc.assert(
    fc.property(fc.dictionary(fc.string(), field), (data) => {
      expect(atOnce(jsonOf({ data }))).toBe(JSON.stringify({ data }));
    }),
    { seed: 1 },
  );
});

it('pauses within a long list', () => {
  expect([...jsonOf({ review: { sets: Array(10_000).fill({}) } })].length).toBeGreaterThan(10);
});
