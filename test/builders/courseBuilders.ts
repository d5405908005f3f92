import { range } from 'd3-array';

import { FOLLOWED_DEMO_COURSE } from '../../dev/demo/demoCourses';
import { generateOpenWaterSwim, type OpenWaterSwimOptions } from '../../dev/demo/openWaterSwim';
import type { Coordinate, Workout } from '../../domain/entities';
import { importWorkout } from '../../domain/workouts/importWorkout';

import { SERIAL, START_TS } from './recordBuilders';

/** Due north from (45, 7), 111.2 m apart. */
export function buildWaypoints(waypointCount: number): Coordinate[] {
  return range(waypointCount).map((index) => ({ lat: (45_000 + index) / 1000, lon: 7 }));
}

/** 20 waypoints on the equator, 0.001° apart, from 179.9905° E to 179.9905° W. */
export function buildAntimeridianWaypoints(): Coordinate[] {
  const eastLongitudes = range(10).map((index) => (1_799_905 + 10 * index) / 10_000);
  const westLongitudes = eastLongitudes.map((lon) => -lon).reverse();
  return [...eastLongitudes, ...westLongitudes].map((lon) => ({ lat: 0, lon }));
}

/** A swim with GPS noise along `course`. */
export function buildLakeWorkout(
  course: OpenWaterSwimOptions['course'] = FOLLOWED_DEMO_COURSE,
): Workout {
  const recording = generateOpenWaterSwim({ seed: 3, startTs: START_TS, course });
  return importWorkout(recording, { serial: SERIAL, utcOffsetMin: 0, weightKg: 72 });
}
