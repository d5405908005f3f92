import { range } from 'd3-array';

import { getLocalDay } from '../../domain/calendar';
import type { Workout } from '../../domain/entities';
import { MS_PER_SECOND, SECONDS_PER_HOUR } from '../../domain/units';
import { importWorkout } from '../../domain/workouts/importWorkout';

import { createRandom } from './random';
import { generateSeasonalSwim } from './seasonalSwim';

const SECONDS_PER_DAY = 24 * SECONDS_PER_HOUR;
const MAX_SPAN_S = 3650 * SECONDS_PER_DAY;
const MAX_INTERVAL_S = 2 * SECONDS_PER_DAY;
const LAST_START_MS = Date.parse('2026-09-27T09:00:00Z');
const IMPORT_CONTEXT = { serial: 'LC-00BE01', utcOffsetMin: 0, weightKg: 72 };

/** The date of the newest swim of every benchmark history. */
export const BENCHMARK_END_DAY = getLocalDay({ timestampMs: LAST_START_MS, utcOffsetMin: 0 });

interface BenchmarkHistoryOptions {
  seed: number;
  count: number;
}

/** Exactly `count` swims, oldest first: one every other day, or more often to fit ten years. */
export function generateWorkouts({ seed, count }: BenchmarkHistoryOptions): Workout[] {
  const random = createRandom(seed);
  const intervalS = Math.min(MAX_INTERVAL_S, Math.floor(MAX_SPAN_S / count));

  return range(count).map((index) => {
    const startTs = LAST_START_MS / MS_PER_SECOND - (count - 1 - index) * intervalS;
    const day = getLocalDay({ timestampMs: startTs * MS_PER_SECOND, utcOffsetMin: 0 });
    const recording = generateSeasonalSwim({ day, startTs, progress: index / count }, random);
    return importWorkout(recording, IMPORT_CONTEXT);
  });
}
