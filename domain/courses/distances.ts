import { pairs, sum } from 'd3-array';

import type { Coordinate, DistanceUnit } from '../entities';
import { calculateDistanceM } from '../geo';
import { roundHalfUp } from '../rounding';
import { convertFromMetres } from '../units';

/** Leg `index` runs from waypoint `index` to the next. */
export function calculateLegDistancesM(waypoints: Coordinate[]): number[] {
  return pairs(waypoints, calculateDistanceM);
}

export function calculateCourseDistanceM(waypoints: Coordinate[]): number {
  return sum(calculateLegDistancesM(waypoints));
}

/** In whole `unit`s. It rounds before subtracting, so that the three displayed figures agree. */
export function calculateDistanceDifference(
  actualM: number,
  plannedM: number,
  unit: DistanceUnit,
): number {
  return (
    roundHalfUp(convertFromMetres(actualM, unit)) - roundHalfUp(convertFromMetres(plannedM, unit))
  );
}
