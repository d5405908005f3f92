import fc from 'fast-check';

import { roundHalfUp } from './rounding';

it.each([
  [95.25, 1, 95.3],
  [95.35, 1, 95.4],
  [95.34999, 1, 95.3],
  [1.005, 2, 1.01],
  [2.5, 0, 3],
  [0.04, 1, 0],
])('rounds %d at %d fraction digits to %d', (value, fractionDigits, expected) => {
  expect(roundHalfUp(value, fractionDigits)).toBe(expected);
});

it('rounds every decimal that ends in 5 upwards', () => {
  const property = fc.property(fc.nat(), fc.nat(3), (digits, fractionDigits) => {
    const value = Number(`${digits}.5e-${fractionDigits}`);

    expect(roundHalfUp(value, fractionDigits)).toBe(Number(`${digits + 1}e-${fractionDigits}`));
  });

  fc.assert(property, { seed: 1, numRuns: 1000 });
});
