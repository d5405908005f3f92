import { getSignalStrength, isBatteryLow, isFlashLow } from './device';

it.each([
  [-65, 'strong'],
  [-66, 'fair'],
  [-80, 'fair'],
  [-81, 'weak'],
])('rates %i dBm as %s', (rssiDbm, expected) => {
  expect(getSignalStrength(rssiDbm)).toBe(expected);
});

it.each([
  [20, true],
  [21, false],
])('reports a battery of %i percent as low: %s', (battery, expected) => {
  expect(isBatteryLow({ battery })).toBe(expected);
});

it.each([
  [10, true],
  [11, false],
])('reports %i percent of free flash as low: %s', (flashFreePct, expected) => {
  expect(isFlashLow({ flashFreePct })).toBe(expected);
});
