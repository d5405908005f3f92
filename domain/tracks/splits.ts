import { bisector, pairs, range } from 'd3-array';

import type { Coordinate, DistanceUnit, TrackPoint, Workout } from '../entities';
import { wrapLongitude } from '../map/longitude';
import { calculatePace } from '../pace';
import { convertToMetres, MS_PER_SECOND } from '../units';

export const SPLIT_DISTANCES = [100, 250, 500] as const;

/** A shorter remainder is within GPS error and has no meaningful pace, so the last split takes it. */
const MIN_SPLIT_DISTANCE_M = 5;

export interface Split {
  /** Cumulative from the start of the workout. */
  endDistanceM: number;
  distanceM: number;
  durationS: number;
  /** Per 100 of the unit that the splits were calculated in. */
  paceS100: number | null;
  /** The stretch of the track, with both interpolated ends. */
  coordinates: Coordinate[];
  endCoordinate: Coordinate;
}

type TrackedWorkout = Pick<Workout, 'startAt' | 'durationS' | 'track'>;

/** A position on the track between two splits. */
interface Boundary {
  distanceM: number;
  offsetS: number;
  coordinate: Coordinate;
  /** The index of the first track point at or beyond the boundary. */
  nextPointIndex: number;
}

const distanceBisector = bisector((point: TrackPoint) => point.distanceM);

/** Splits of `splitDistance` in `unit`, then the remainder. They sum to the workout's totals. */
export function calculateSplits(
  workout: TrackedWorkout,
  splitDistance: number,
  unit: DistanceUnit,
): Split[] {
  const boundaries = listBoundaries(workout, convertToMetres(splitDistance, unit));
  return pairs(boundaries, (start, end) => {
    const distanceM = end.distanceM - start.distanceM;
    const durationS = end.offsetS - start.offsetS;
    const innerPoints = workout.track.slice(start.nextPointIndex, end.nextPointIndex);
    return {
      endDistanceM: end.distanceM,
      distanceM,
      durationS,
      paceS100: calculatePace(durationS, distanceM, unit),
      coordinates: [start.coordinate, ...innerPoints, end.coordinate],
      endCoordinate: end.coordinate,
    };
  });
}

function listBoundaries(workout: TrackedWorkout, splitDistanceM: number): Boundary[] {
  const totalDistanceM = workout.track.at(-1)?.distanceM ?? 0;
  if (totalDistanceM === 0) return [];

  const finish = interpolateBoundary(workout, totalDistanceM);
  // The track's clock runs on while the meter is paused, and the recording does not say when.
  const swimTimeShare = Math.min(1, workout.durationS / finish.offsetS);
  const innerBoundaries = range(
    splitDistanceM,
    totalDistanceM - MIN_SPLIT_DISTANCE_M,
    splitDistanceM,
  )
    .map((distanceM) => interpolateBoundary(workout, distanceM))
    .map((boundary) => ({ ...boundary, offsetS: boundary.offsetS * swimTimeShare }));

  // The time before the first fix and after the last one belongs to the first and last split.
  return [
    { ...interpolateBoundary(workout, 0), offsetS: 0 },
    ...innerBoundaries,
    { ...finish, offsetS: workout.durationS },
  ];
}

function interpolateBoundary({ startAt, track }: TrackedWorkout, distanceM: number): Boundary {
  const nextPointIndex = distanceBisector.left(track, distanceM, 1);
  const from = track[nextPointIndex - 1];
  const to = track[nextPointIndex];
  if (!from || !to) throw new RangeError(`distanceM must be within the track, got ${distanceM}`);

  const fraction = (distanceM - from.distanceM) / (to.distanceM - from.distanceM);
  const timestampMs = Date.parse(from.ts) + (Date.parse(to.ts) - Date.parse(from.ts)) * fraction;
  return {
    distanceM,
    offsetS: (timestampMs - Date.parse(startAt)) / MS_PER_SECOND,
    coordinate: {
      lat: from.lat + (to.lat - from.lat) * fraction,
      lon: wrapLongitude(from.lon + wrapLongitude(to.lon - from.lon) * fraction),
    },
    nextPointIndex,
  };
}
