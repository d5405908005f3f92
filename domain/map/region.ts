import { extent } from 'd3-array';

import type { Coordinate } from '../entities';
import { EARTH_RADIUS_M, RADIANS_PER_DEGREE } from '../geo';

import { wrapLongitude } from './longitude';

const METRES_PER_DEGREE = EARTH_RADIUS_M * RADIANS_PER_DEGREE;

/** The area that a view must contain. Spans are in degrees, and may cross the antimeridian. */
export interface Region {
  center: Coordinate;
  latSpan: number;
  lonSpan: number;
}

export interface FitOptions {
  /** The region's size as a multiple of the coordinates' bounding box. */
  scale: number;
  minSpanM: number;
}

/** The length of a degree of longitude at `lat`, relative to a degree of latitude. */
export function calculateLongitudeScale(lat: number): number {
  return Math.cos(lat * RADIANS_PER_DEGREE);
}

/** The region around `coordinates`, or null if there are none. */
export function fitRegion(
  coordinates: Coordinate[],
  { scale, minSpanM }: FitOptions,
): Region | null {
  const [origin] = coordinates;
  if (!origin) return null;

  const [south = 0, north = 0] = extent(coordinates, ({ lat }) => lat);
  // Offsets from one coordinate stay continuous across the antimeridian.
  const [west = 0, east = 0] = extent(coordinates, ({ lon }) => wrapLongitude(lon - origin.lon));
  const center = { lat: (south + north) / 2, lon: wrapLongitude(origin.lon + (west + east) / 2) };
  const minLatSpan = minSpanM / METRES_PER_DEGREE;

  return {
    center,
    latSpan: Math.max((north - south) * scale, minLatSpan),
    lonSpan: Math.max((east - west) * scale, minLatSpan / calculateLongitudeScale(center.lat)),
  };
}
