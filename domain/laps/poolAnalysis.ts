import type { Lap, PoolWorkout, SetSegment, Style } from '../entities';
import { roundHalfUp } from '../rounding';

import {
  calculateLapPace,
  calculatePoolDistanceM,
  calculateStrokesPerLength,
  calculateSwolf,
  type Pool,
  sumLaps,
} from './lapFigures';
import { detectTurnErrors, type TurnError } from './turnErrors';

export interface AnalyzedLap extends Lap {
  lapIndex: number;
  distanceM: number;
  paceS100: number | null;
  swolf: number | null;
  strokesPerLength: number | null;
  turnError?: TurnError;
}

export interface AnalyzedSet {
  setIndex: number;
  laps: AnalyzedLap[];
  /** `mixed` unless all laps share one style. */
  style: Style;
  distanceM: number;
  durationS: number;
  paceS100: number | null;
  /** The program's pace. `differenceS` is negative when the set was faster. */
  target: { paceS100: number; differenceS: number } | null;
  /** All rests between this set and the next. */
  restDurationS: number;
}

/** The figures of each set and lap. Paces are per 100 of the pool's unit. */
export interface PoolAnalysis {
  sets: AnalyzedSet[];
  laps: AnalyzedLap[];
  turnErrors: TurnError[];
  /** All rests before the first set. */
  initialRestDurationS: number;
}

export function analyzePoolWorkout(workout: PoolWorkout): PoolAnalysis {
  const turnErrors = detectTurnErrors(workout.segments);
  const analysis: PoolAnalysis = { sets: [], laps: [], turnErrors, initialRestDurationS: 0 };
  for (const segment of workout.segments) {
    if (segment.kind === 'rest') {
      const previousSet = analysis.sets.at(-1);
      if (previousSet) previousSet.restDurationS += segment.durationS;
      else analysis.initialRestDurationS += segment.durationS;
    } else if (segment.laps.length > 0) {
      const laps = analyzeLaps(segment.laps, analysis.laps.length, workout);
      analysis.sets.push({
        ...calculateSetFigures(segment, workout),
        setIndex: analysis.sets.length,
        laps,
        restDurationS: 0,
      });
      analysis.laps.push(...laps);
    }
  }

  for (const turnError of turnErrors) {
    const { lapIndex, lapCount } = turnError;
    for (const lap of analysis.laps.slice(lapIndex, lapIndex + lapCount)) lap.turnError = turnError;
  }
  return analysis;
}

/** The figures of consecutive `laps`, the first of which has the index `firstLapIndex`. */
export function analyzeLaps(laps: Lap[], firstLapIndex: number, pool: Pool): AnalyzedLap[] {
  return laps.map((lap, index) => ({
    lapIndex: firstLapIndex + index,
    distanceM: calculatePoolDistanceM(lap.lengths, pool),
    paceS100: calculateLapPace(lap, pool),
    swolf: calculateSwolf([lap]),
    strokesPerLength: calculateStrokesPerLength([lap]),
    ...lap,
  }));
}

function calculateSetFigures(
  { laps, targetPaceS100 }: SetSegment,
  pool: Pool,
): Omit<AnalyzedSet, 'setIndex' | 'laps' | 'restDurationS'> {
  const totals = sumLaps(laps);
  const paceS100 = calculateLapPace(totals, pool);
  const firstStyle = laps[0]?.style ?? 'mixed';
  const hasTarget = paceS100 !== null && targetPaceS100 !== null;
  return {
    style: laps.every((lap) => lap.style === firstStyle) ? firstStyle : 'mixed',
    distanceM: calculatePoolDistanceM(totals.lengths, pool),
    durationS: totals.durationS,
    paceS100,
    target: hasTarget
      ? { paceS100: targetPaceS100, differenceS: roundHalfUp(paceS100 - targetPaceS100, 1) }
      : null,
  };
}
