import { START_TS } from '../../test/builders/recordBuilders';
import { buildFixes, METRES_PER_DEGREE } from '../../test/builders/workoutBuilders';

import { buildTrack } from './trackFilter';

function measureTrack(fixes) {
  return buildTrack(fixes, START_TS).at(-1).distanceM;
}

/** 100 m in 100 s, with `overrides` applied to the fixes from `startS` to `endS`. */
function buildFaultyFixes(startS, endS, overrides) {
  return buildFixes(100).map((fix) =>
    fix.offsetS >= startS && fix.offsetS <= endS ? { ...fix, ...overrides } : fix,
  );
}

it('gives each point its time and cumulative distance', () => {
  expect(buildTrack(buildFixes(30), START_TS)).toMatchObject([
    { ts: '2026-09-11T07:05:00.000Z', distanceM: 0 },
    { ts: '2026-09-11T07:05:20.000Z', distanceM: 20 },
    { ts: '2026-09-11T07:05:30.000Z', distanceM: 30 },
  ]);
});

it('drops an outlier between two fixes', () => {
  const fixes = [
    { offsetS: 0, lat: 45, lon: 7 },
    { offsetS: 10, lat: 45.0001, lon: 7.002 },
    { offsetS: 20, lat: 45.0002, lon: 7 },
  ];

  expect(measureTrack(fixes)).toBe(22.2);
});

it.each([
  ['the first fix', 0, 0, 99],
  ['the first ten fixes', 0, 9, 90],
  ['twenty fixes in the middle', 40, 59, 100],
  ['the last fix', 100, 100, 99],
])('drops %s when 800 m off course', (_, startS, endS, expected) => {
  expect(measureTrack(buildFaultyFixes(startS, endS, { lon: 7.01 }))).toBe(expected);
});

it('drops a stale position that outlasts the real fixes', () => {
  expect(measureTrack(buildFaultyFixes(0, 59, { lat: 46 }))).toBe(40);
});

it('drops fixes whose time runs backwards', () => {
  expect(measureTrack(buildFaultyFixes(60, 62, { offsetS: 5 }))).toBe(100);
});

it.each([{ lat: 0, lon: 0 }, { lat: 91 }, { lon: -181 }, { lat: NaN }])(
  'drops invalid fixes with %o',
  (overrides) => {
    expect(buildTrack(buildFaultyFixes(0, 100, overrides), START_TS)).toEqual([]);
  },
);

it('adds no distance for ten minutes of jitter around one position', () => {
  const fixes = buildFixes(600).map(({ offsetS }) => ({
    offsetS,
    lat: 45 + (4 * Math.sin(offsetS)) / METRES_PER_DEGREE,
    lon: 7,
  }));

  expect(measureTrack(fixes)).toBeLessThan(5);
});

it('bridges a gap in the signal with a straight line', () => {
  const fixes = buildFixes(600).filter(({ offsetS }) => offsetS < 100 || offsetS > 400);

  expect(measureTrack(fixes)).toBe(600);
});

it('measures across the antimeridian', () => {
  const fixes = [
    { offsetS: 0, lat: 0, lon: 179.9995 },
    { offsetS: 100, lat: 0, lon: -179.9995 },
  ];

  expect(measureTrack(fixes)).toBe(111.2);
});

it.each([0, 1])('returns %d points for as many fixes', (fixCount) => {
  expect(buildTrack(buildFixes(1).slice(0, fixCount), START_TS)).toHaveLength(fixCount);
});
