import { createI18n } from './i18n';
import { QuantityFormatter } from './QuantityFormatter';

function createFormatter(language = 'en', units = 'metric') {
  return new QuantityFormatter(createI18n(language).t, language, units);
}

it.each([
  [100, '1:40.0'],
  [119.96, '2:00.0'],
  [58.05, '0:58.1'],
  [null, '–'],
])('formats a pace of %s s as %s', (paceS100, expected) => {
  expect(createFormatter().formatPace(paceS100)).toBe(expected);
});

it('uses a decimal comma in Spanish', () => {
  expect(createFormatter('es').formatPace(106.5)).toBe('1:46,5');
});

it.each([
  [0, '0.0'],
  [47.2, '47.2'],
  [59.95, '1:00.0'],
])('formats a lap of %d s as %s', (durationS, expected) => {
  expect(createFormatter().formatLapTime(durationS)).toBe(expected);
});

it.each([
  [45, '0:45'],
  [3599.5, '1:00:00'],
  [3862, '1:04:22'],
])('formats %d s on a clock as %s', (durationS, expected) => {
  expect(createFormatter().formatClockTime(durationS)).toBe(expected);
});

it.each([
  ['en', 7740, '2 h 9 min'],
  ['en', 3590, '1 h'],
  ['en', 0, '0 min'],
  ['ja', 7740, '2時間9分'],
])('formats a duration in %s: %d s as %s', (language, durationS, expected) => {
  expect(createFormatter(language).formatDuration(durationS)).toBe(expected);
});

it('formats 914.4 m as 1,000 yd', () => {
  expect(createFormatter().formatDistance(914.4, 'yd')).toBe('1,000 yd');
});

it.each([
  ['metric', 500, '500 m'],
  ['metric', 6414, '6.4 km'],
  ['imperial', 9144, '10,000 yd'],
  ['imperial', 160_934.4, '100.0 mi'],
])('formats a %s total of %d m as %s', (units, distanceM, expected) => {
  expect(createFormatter('en', units).formatTotalDistance(distanceM)).toBe(expected);
});

it.each([
  [25, 'yd', '25\u00a0yd'],
  [100 / 3, 'm', '33⅓\u00a0m'],
  [16.67, 'm', '16.67\u00a0m'],
])('formats a pool of %d %s as %s', (poolLength, unit, expected) => {
  expect(createFormatter().formatPoolLength(poolLength, unit)).toBe(expected);
});
