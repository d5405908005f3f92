import type { Coordinate } from '../entities';

import { wrapLongitude } from './longitude';
import { calculateLongitudeScale, type Region } from './region';

/** A position in a view, in points from its top left corner. */
export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

export interface Projection {
  convertToPoint: (coordinate: Coordinate) => Point;
  convertToCoordinate: (point: Point) => Coordinate;
}

/**
 * Centres `region` in a view of `size`, as large as it fits. The projection is equirectangular at
 * the region's latitude, which preserves shapes at the scale of a swim.
 */
export function createProjection({ center, latSpan, lonSpan }: Region, size: Size): Projection {
  const longitudeScale = calculateLongitudeScale(center.lat);
  const pointsPerLat = Math.min(size.height / latSpan, size.width / (lonSpan * longitudeScale));
  const pointsPerLon = pointsPerLat * longitudeScale;

  return {
    convertToPoint: ({ lat, lon }) => ({
      x: size.width / 2 + wrapLongitude(lon - center.lon) * pointsPerLon,
      y: size.height / 2 - (lat - center.lat) * pointsPerLat,
    }),
    convertToCoordinate: ({ x, y }) => ({
      lat: center.lat - (y - size.height / 2) / pointsPerLat,
      lon: wrapLongitude(center.lon + (x - size.width / 2) / pointsPerLon),
    }),
  };
}
