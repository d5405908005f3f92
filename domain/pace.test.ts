import { calculatePace } from './pace';

it.each([
  [1000, 1000, 'm', 100],
  [5160, 3500, 'm', 147.4],
  [900, 914.4, 'yd', 90],
])('gives %d s over %d m a pace per 100 %s of %d s', (durationS, distanceM, unit, expected) => {
  expect(calculatePace(durationS, distanceM, unit)).toBe(expected);
});

it.each([
  [0, 25],
  [30, 0],
])('returns null for %d s over %d m', (durationS, distanceM) => {
  expect(calculatePace(durationS, distanceM, 'm')).toBeNull();
});
