import { groups } from 'd3-array';

import { apportionInteger } from '../apportion';
import { type EpochDay, getLocalDay, getStartTime } from '../calendar';
import { isPoolWorkout, type Lap, type Style, type Workout } from '../entities';
import {
  calculatePoolDistanceM,
  hasSwolf,
  type LapTotals,
  listLaps,
  sumLaps,
} from '../laps/lapFigures';

import { type BestEffort, findBestEfforts } from './bestEfforts';

/** The part of a workout that was swum in one style. The parts sum to the workout's totals. */
interface StyleTotals {
  style: Style;
  distanceM: number;
  durationS: number;
}

export interface StyleLapTotals extends LapTotals {
  style: Style;
}

type CopiedField =
  | 'id'
  | 'serial'
  | 'mode'
  | 'startAt'
  | 'utcOffsetMin'
  | 'durationS'
  | 'elapsedDurationS'
  | 'distanceM'
  | 'poolLength'
  | 'poolUnit'
  | 'style'
  | 'weightKg'
  | 'programId'
  | 'courseId';

/** What lists, Statistics and the CSV export need of a workout, so that they read no laps or tracks. */
export interface WorkoutSummary extends Pick<Workout, CopiedField> {
  localDay: EpochDay;
  styleTotals: StyleTotals[];
  /** Without kicks and drills, for the pace and SWOLF trends. Empty for open water. */
  fullStrokeTotals: StyleLapTotals[];
  /** Empty for open water. */
  bestEfforts: BestEffort[];
}

export function summarizeWorkout(workout: Workout): WorkoutSummary {
  const laps = listLaps(workout.segments);
  return {
    id: workout.id,
    serial: workout.serial,
    mode: workout.mode,
    startAt: workout.startAt,
    utcOffsetMin: workout.utcOffsetMin,
    durationS: workout.durationS,
    elapsedDurationS: workout.elapsedDurationS,
    distanceM: workout.distanceM,
    poolLength: workout.poolLength,
    poolUnit: workout.poolUnit,
    style: workout.style,
    weightKg: workout.weightKg,
    programId: workout.programId,
    courseId: workout.courseId,
    localDay: getLocalDay(getStartTime(workout)),
    styleTotals: calculateStyleTotals(workout, laps),
    fullStrokeTotals: sumLapsByStyle(laps.filter(hasSwolf)),
    bestEfforts: isPoolWorkout(workout) ? findBestEfforts(workout) : [],
  };
}

/** A pool swim counts by lap, and an open water swim by workout. */
function calculateStyleTotals(workout: Workout, laps: Lap[]): StyleTotals[] {
  if (!isPoolWorkout(workout) || laps.length === 0) {
    return [{ style: workout.style, distanceM: workout.distanceM, durationS: workout.durationS }];
  }

  const lapTotals = sumLapsByStyle(laps);
  const durationsS = apportionInteger(
    workout.durationS,
    lapTotals.map(({ durationS }) => durationS),
  );
  return lapTotals.map(({ style, lengths }, index) => ({
    style,
    distanceM: calculatePoolDistanceM(lengths, workout),
    durationS: durationsS[index] ?? 0,
  }));
}

function sumLapsByStyle(laps: Lap[]): StyleLapTotals[] {
  return groups(laps, ({ style }) => style).map(([style, styleLaps]) => ({
    style,
    ...sumLaps(styleLaps),
  }));
}
