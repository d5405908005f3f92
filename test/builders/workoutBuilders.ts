import fc from 'fast-check';

import { type Lap, STYLES, type Workout } from '../../domain/entities';
import { POOL_LENGTH_PRESETS } from '../../domain/pool';
import { encodeTrack, type Fix } from '../../domain/tracks/trackEncoding';
import { importWorkout } from '../../domain/workouts/importWorkout';
import type { OpenWaterRecording } from '../../domain/workouts/recording';

import { buildPoolWorkout, buildRest, buildSet, SERIAL, START_TS } from './recordBuilders';

export const METRES_PER_DEGREE = 111_194.93;

/** A 25 m pool workout of one set. */
export function buildWorkoutFromLaps(laps: Lap[]): Workout {
  return buildPoolWorkout({ segments: [buildSet(laps)] });
}

/** One fix per second, due north from (45, 7) at 1 m/s. */
export function buildFixes(durationS: number): Fix[] {
  return Array.from({ length: durationS + 1 }, (_, offsetS) => ({
    offsetS,
    lat: 45 + offsetS / METRES_PER_DEGREE,
    lon: 7,
  }));
}

/** By default, the swim lasts until the last fix. */
export function buildOpenWaterRecording(
  fixes: Fix[],
  overrides: Partial<OpenWaterRecording> = {},
): OpenWaterRecording {
  const durationS = overrides.durationS ?? fixes.at(-1)?.offsetS ?? 0;
  return {
    mode: 'open_water',
    startTs: START_TS,
    endTs: START_TS + durationS,
    durationS,
    style: 'free',
    courseId: null,
    encodedTrack: encodeTrack(fixes),
    ...overrides,
  };
}

export function buildWorkoutFromFixes(
  fixes: Fix[],
  overrides: Partial<OpenWaterRecording> = {},
): Workout {
  const recording = buildOpenWaterRecording(fixes, overrides);
  return importWorkout(recording, { serial: SERIAL, utcOffsetMin: 0, weightKg: null });
}

const lapArbitrary = fc.record({
  style: fc.constantFrom(...STYLES),
  durationS: fc.nat(600_000).map((durationMs) => durationMs / 1000),
  strokes: fc.nat(300),
  lengths: fc.integer({ min: 1, max: 12 }),
});

export const poolWorkoutArbitrary = fc
  .record({
    poolLength: fc.constantFrom(...POOL_LENGTH_PRESETS),
    poolUnit: fc.constantFrom('m', 'yd'),
    segments: fc
      .array(fc.array(lapArbitrary, { minLength: 1 }), { minLength: 1 })
      .map((sets) => sets.flatMap((laps) => [buildSet(laps), buildRest(20.25)])),
  })
  .map((overrides) => buildPoolWorkout(overrides));
