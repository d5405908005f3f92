import { rollups } from 'd3-array';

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
import { countCorrectedLengths, detectFalseTurns } from '../laps/turnErrors';
import { createValuesByStyle, type ValuesByStyle } from '../valuesByStyle';

import { type BestDurationsS, findBestDurationsS } from './bestEfforts';

/** The parts of a workout that were swum in each style. They sum to the workout's totals. */
interface StyleTotals {
  distanceM: ValuesByStyle;
  durationS: ValuesByStyle;
}

type AggregateField =
  'mode' | 'durationS' | 'distanceM' | 'poolLength' | 'poolUnit' | 'style' | 'weightKg';

/** What totals and trends need of one workout, or of several that `aggregateByMonth` summed. */
export interface WorkoutAggregate extends Pick<Workout, AggregateField> {
  /** Absent for one workout. */
  swimCount?: number;
  /** The day of the newest workout. */
  localDay: EpochDay;
  styleTotals: StyleTotals;
  /** Without kicks and drills, for the pace and SWOLF trends. Empty for open water. */
  fullStrokeTotals: Partial<Record<Style, LapTotals>>;
}

type SummaryField =
  'id' | 'serial' | 'startAt' | 'utcOffsetMin' | 'elapsedDurationS' | 'programId' | 'courseId';

/** The figures that personal bests compare. */
interface BestFigures {
  /** Empty for open water. */
  bestDurationsS: BestDurationsS;
  /** `distanceM` without the lengths that flagged false turns added. Absent without such a flag. */
  correctedDistanceM?: number;
}

/** What lists, Statistics and the CSV export need of a workout, so that they read no laps or tracks. */
export type WorkoutSummary = WorkoutAggregate & BestFigures & Pick<Workout, SummaryField>;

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
    fullStrokeTotals: Object.fromEntries(sumLapsByStyle(laps.filter(hasSwolf))),
    ...calculateBestFigures(workout, laps),
  };
}

function calculateBestFigures(workout: Workout, laps: Lap[]): BestFigures {
  if (!isPoolWorkout(workout)) return { bestDurationsS: {} };

  const falseTurns = detectFalseTurns(workout.segments);
  const bestDurationsS = findBestDurationsS(workout, falseTurns);
  if (falseTurns.length === 0) return { bestDurationsS };

  const lengthCount = countCorrectedLengths(laps, falseTurns);
  return { bestDurationsS, correctedDistanceM: calculatePoolDistanceM(lengthCount, workout) };
}

/** A pool swim counts by lap, and an open water swim by workout. */
function calculateStyleTotals(workout: Workout, laps: Lap[]): StyleTotals {
  const distanceM = createValuesByStyle(() => 0);
  const durationS = createValuesByStyle(() => 0);
  if (!isPoolWorkout(workout) || laps.length === 0) {
    distanceM[workout.style] = workout.distanceM;
    durationS[workout.style] = workout.durationS;
    return { distanceM, durationS };
  }

  const lapTotals = sumLapsByStyle(laps);
  const wholeDurationsS = apportionInteger(
    workout.durationS,
    lapTotals.map(([, totals]) => totals.durationS),
  );
  lapTotals.forEach(([style, { lengths }], index) => {
    distanceM[style] = calculatePoolDistanceM(lengths, workout);
    durationS[style] = wholeDurationsS[index] ?? 0;
  });
  return { distanceM, durationS };
}

function sumLapsByStyle(laps: Lap[]): [Style, LapTotals][] {
  return rollups(laps, sumLaps, ({ style }) => style);
}
