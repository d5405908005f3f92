import type { Coordinate } from './entities';

export const EARTH_RADIUS_M = 6_371_000;
export const RADIANS_PER_DEGREE = Math.PI / 180;

/** The great-circle distance by the haversine formula. */
export function calculateDistanceM(from: Coordinate, to: Coordinate): number {
  const latitudeTerm = Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2) ** 2;
  const longitudeTerm =
    Math.cos(from.lat * RADIANS_PER_DEGREE) *
    Math.cos(to.lat * RADIANS_PER_DEGREE) *
    Math.sin(((to.lon - from.lon) * RADIANS_PER_DEGREE) / 2) ** 2;
  // Rounding error can push the sum above 1 for antipodal points.
  return 2 * EARTH_RADIUS_M * Math.asin(Math.sqrt(Math.min(1, latitudeTerm + longitudeTerm)));
}
