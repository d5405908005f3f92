import { max, tickStep } from 'd3-array';

import type { Coordinate } from '../entities';
import { calculateDistanceM } from '../geo';

import type { Split } from './splits';

const TARGET_SPLIT_MARKER_COUNT = 6;
/** Markers that are closer than this share of the track's extent would overlap. */
const MIN_SEPARATION_FRACTION = 0.16;

export type TrackMarker =
  | { kind: 'start' | 'finish' | 'start_and_finish'; coordinate: Coordinate }
  | { kind: 'split'; coordinate: Coordinate; splitNumber: number };

/** The start, the finish, and the ends of splits at a round interval, without overlaps. */
export function listTrackMarkers(splits: Split[]): TrackMarker[] {
  const start = splits[0]?.coordinates[0];
  const lastSplit = splits.at(-1);
  if (!start || !lastSplit) return [];

  const coordinates = splits.flatMap((split) => split.coordinates);
  const extentM = max(coordinates, (coordinate) => calculateDistanceM(start, coordinate)) ?? 0;
  const minSeparationM = extentM * MIN_SEPARATION_FRACTION;
  const markers = listEndpointMarkers(start, lastSplit.endCoordinate, minSeparationM);
  const interval = Math.max(1, tickStep(0, splits.length, TARGET_SPLIT_MARKER_COUNT));

  splits.forEach(({ endCoordinate: coordinate }, index) => {
    const splitNumber = index + 1;
    if (splitNumber % interval !== 0) return;
    const hasOverlap = markers.some(
      (marker) => calculateDistanceM(marker.coordinate, coordinate) < minSeparationM,
    );
    if (!hasOverlap) markers.push({ kind: 'split', coordinate, splitNumber });
  });
  return markers;
}

function listEndpointMarkers(
  start: Coordinate,
  finish: Coordinate,
  minSeparationM: number,
): TrackMarker[] {
  if (calculateDistanceM(start, finish) < minSeparationM) {
    return [{ kind: 'start_and_finish', coordinate: start }];
  }
  return [
    { kind: 'start', coordinate: start },
    { kind: 'finish', coordinate: finish },
  ];
}
