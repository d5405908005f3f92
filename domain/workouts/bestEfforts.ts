import { min } from 'd3-array';

import type { DistanceUnit, Lap, PoolWorkout, Segment, Style } from '../entities';
import { hasSwolf } from '../laps/lapFigures';
import { findFalseTurnLapIndexes } from '../laps/turnErrors';
import { roundHalfUp } from '../rounding';

/** The distances that have a personal best, in the pool's own unit. */
const BEST_EFFORT_DISTANCES: Record<DistanceUnit, number[]> = {
  m: [50, 100, 200, 400, 800, 1000, 1500],
  yd: [50, 100, 200, 400, 500, 1000, 1650],
};

/** Removes the floating-point error of 100 ÷ 33⅓, and of sums of lap times. */
const FRACTION_DIGITS = 3;

/** A workout's fastest time over one distance in one style. */
export interface BestEffort {
  style: Style;
  /** In the workout's `poolUnit`. */
  distance: number;
  durationS: number;
}

/** Consecutive laps of one set and one style, each of which may count towards a best. */
interface LapSequence {
  style: Style;
  laps: Lap[];
  lengthCount: number;
}

/** An effort starts and ends on a lap boundary, so its time is measured and never interpolated. */
export function findBestEfforts(workout: PoolWorkout): BestEffort[] {
  const sequences = listLapSequences(workout.segments);
  const styles = [...new Set(sequences.map(({ style }) => style))];

  return BEST_EFFORT_DISTANCES[workout.poolUnit].flatMap((distance) => {
    const lengthCount = roundHalfUp(distance / workout.poolLength, FRACTION_DIGITS);
    return styles.flatMap((style) => {
      const durationS = min(
        sequences.filter(
          (sequence) => sequence.style === style && sequence.lengthCount >= lengthCount,
        ),
        ({ laps }) => findMinDurationS(laps, lengthCount),
      );
      return durationS === undefined
        ? []
        : { style, distance, durationS: roundHalfUp(durationS, FRACTION_DIGITS) };
    });
  });
}

/** The shortest time of consecutive `laps` that cover exactly `lengthCount` lengths. */
function findMinDurationS(laps: Lap[], lengthCount: number): number | undefined {
  const elapsedSByLengthCount = new Map([[0, 0]]);
  const durationsS: number[] = [];
  let totalLengthCount = 0;
  let elapsedS = 0;

  for (const lap of laps) {
    totalLengthCount += lap.lengths;
    elapsedS += lap.durationS;
    elapsedSByLengthCount.set(totalLengthCount, elapsedS);
    const startS = elapsedSByLengthCount.get(totalLengthCount - lengthCount);
    if (startS !== undefined) durationsS.push(elapsedS - startS);
  }
  return min(durationsS);
}

/** Excludes laps without a SWOLF, estimated laps and the laps of false turns. */
function listLapSequences(segments: Segment[]): LapSequence[] {
  const falseTurnLapIndexes = findFalseTurnLapIndexes(segments);
  const sequences: LapSequence[] = [];
  let lapIndex = 0;

  for (const set of segments.filter((segment) => segment.kind === 'set')) {
    let sequence: LapSequence | undefined;
    for (const lap of set.laps) {
      if (!hasSwolf(lap) || lap.isEstimated || falseTurnLapIndexes.has(lapIndex)) {
        sequence = undefined;
      } else if (sequence?.style === lap.style) {
        sequence.laps.push(lap);
        sequence.lengthCount += lap.lengths;
      } else {
        sequence = { style: lap.style, laps: [lap], lengthCount: lap.lengths };
        sequences.push(sequence);
      }
      lapIndex += 1;
    }
  }
  return sequences;
}
