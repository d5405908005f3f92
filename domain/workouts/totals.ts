import { sum } from 'd3-array';

import { isPoolWorkout, type PoolWorkout, type Workout } from '../entities';
import { calculatePoolDistanceM, listLaps, sumLaps } from '../laps/lapFigures';
import { roundHalfUp } from '../rounding';

import { calculateCalories } from './calories';

type Totals = Pick<Workout, 'durationS' | 'elapsedDurationS' | 'distanceM'>;

/** Derives a pool workout's time and distance from its segments, and any workout's calories. */
export function recalculateTotals(workout: Workout): Workout {
  const updated = isPoolWorkout(workout)
    ? { ...workout, ...calculatePoolTotals(workout) }
    : workout;
  return { ...updated, calories: roundHalfUp(calculateCalories(updated, null), 1) };
}

/** True for an open water workout without a GPS track, whose `distanceM` of 0 is no measurement. */
export function isDistanceUnknown(workout: Pick<Workout, 'mode' | 'distanceM'>): boolean {
  return workout.mode === 'open_water' && workout.distanceM === 0;
}

function calculatePoolTotals(workout: PoolWorkout): Totals {
  const { durationS, lengths } = sumLaps(listLaps(workout.segments));
  const restDurationS = sum(workout.segments, (segment) =>
    segment.kind === 'rest' ? segment.durationS : 0,
  );
  return {
    durationS: roundHalfUp(durationS),
    elapsedDurationS: roundHalfUp(durationS + restDurationS),
    distanceM: calculatePoolDistanceM(lengths, workout),
  };
}
