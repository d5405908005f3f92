import { buildAntimeridianWaypoints, buildWaypoints } from '../../test/builders/courseBuilders';

import {
  calculateCourseDistanceM,
  calculateDistanceDifference,
  calculateLegDistancesM,
} from './distances';

describe('calculateLegDistancesM', () => {
  it('measures each leg in order', () => {
    const waypoints = [
      { lat: 45, lon: 7 },
      { lat: 45.001, lon: 7 },
      { lat: 45.001, lon: 7.001 },
    ];

    expect(calculateLegDistancesM(waypoints)).toEqual([
      expect.closeTo(111.2, 1),
      expect.closeTo(78.6, 1),
    ]);
  });
});

describe('calculateCourseDistanceM', () => {
  it.each([
    [0, 0],
    [1, 0],
    [3, 222.4],
  ])('sums %d waypoints to %d m', (waypointCount, expectedM) => {
    expect(calculateCourseDistanceM(buildWaypoints(waypointCount))).toBeCloseTo(expectedM, 1);
  });

  it('measures 20 waypoints across the antimeridian along the shorter arc', () => {
    expect(calculateCourseDistanceM(buildAntimeridianWaypoints())).toBeCloseTo(2112.7, 1);
  });
});

describe('calculateDistanceDifference', () => {
  it.each([
    [1000.6, 900.4, 'm', 101],
    [900, 1000, 'm', -100],
    [1005.84, 914.4, 'yd', 100],
  ])('compares %d m with %d m in %s as %d', (actualM, plannedM, unit, expected) => {
    expect(calculateDistanceDifference(actualM, plannedM, unit)).toBe(expected);
  });
});
