import {
  type DistanceUnit,
  isPoolWorkout,
  type PoolWorkout,
  type UnitSystem,
  type Workout,
} from '../entities';
import { analyzePoolWorkout } from '../laps/poolAnalysis';
import { roundHalfUp } from '../rounding';
import { calculateSplits } from '../tracks/splits';
import { convertFromMetres, getDistanceUnit } from '../units';

import { type CsvLocale, formatCsv } from './csv';

const SPLIT_DISTANCE = 100;

const LAP_COLUMNS = [
  'set',
  'lap',
  'style',
  'lengths',
  'distance',
  'unit',
  'time',
  'pace',
  'strokes',
  'swolf',
  'restAfter',
] as const;
const SPLIT_COLUMNS = ['split', 'distance', 'totalDistance', 'unit', 'time', 'pace'] as const;

export type WorkoutColumn = (typeof LAP_COLUMNS | typeof SPLIT_COLUMNS)[number];

/** The laps of a pool swim, or the splits of an open water swim. */
export function buildWorkoutCsv(
  workout: Workout,
  units: UnitSystem,
  locale: CsvLocale<WorkoutColumn>,
): string {
  return isPoolWorkout(workout)
    ? buildLapsCsv(workout, locale)
    : buildSplitsCsv(workout, getDistanceUnit(units), locale);
}

function buildLapsCsv(workout: PoolWorkout, locale: CsvLocale<WorkoutColumn>): string {
  const { sets, initialRestDurationS } = analyzePoolWorkout(workout);
  // A rest is written on the lap before it, so one before the first lap needs a row of its own.
  const restRows =
    initialRestDurationS > 0 ? [{ restAfter: roundHalfUp(initialRestDurationS) }] : [];
  const lapRows = sets.flatMap((set) =>
    set.laps.map((lap) => ({
      set: set.setIndex + 1,
      lap: lap.lapIndex + 1,
      style: locale.styles[lap.style],
      lengths: lap.lengths,
      distance: roundHalfUp(convertFromMetres(lap.distanceM, workout.poolUnit), 2),
      unit: workout.poolUnit,
      time: roundHalfUp(lap.durationS, 1),
      pace: lap.paceS100,
      strokes: lap.strokes,
      swolf: lap.swolf && roundHalfUp(lap.swolf),
      restAfter: lap === set.laps.at(-1) ? roundHalfUp(set.restDurationS) : 0,
    })),
  );
  return formatCsv(LAP_COLUMNS, [...restRows, ...lapRows], locale);
}

function buildSplitsCsv(
  workout: Workout,
  unit: DistanceUnit,
  locale: CsvLocale<WorkoutColumn>,
): string {
  const rows = calculateSplits(workout, SPLIT_DISTANCE, unit).map((split, splitIndex) => ({
    split: splitIndex + 1,
    distance: roundHalfUp(convertFromMetres(split.distanceM, unit)),
    totalDistance: roundHalfUp(convertFromMetres(split.endDistanceM, unit)),
    unit,
    time: roundHalfUp(split.durationS, 1),
    pace: split.paceS100,
  }));
  return formatCsv(SPLIT_COLUMNS, rows, locale);
}
