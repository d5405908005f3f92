import { groups, min } from 'd3-array';

import type { DistanceUnit, Lap, PoolWorkout, Segment, Style } from '../entities';
import { hasSwolf } from '../laps/lapFigures';
import { listAffectedLapIndexes, type TurnError } from '../laps/turnErrors';
import { roundHalfUp } from '../rounding';

/**
 * The distances that have a personal best, in the pool's own unit. Stored summaries are indexed by
 * these lists, so changing one changes the storage format.
 */
export const BEST_EFFORT_DISTANCES: Record<DistanceUnit, number[]> = {
  m: [50, 100, 200, 400, 800, 1000, 1500],
  yd: [50, 100, 200, 400, 500, 1000, 1650],
};

/** Removes the floating-point error of 100 ÷ 33⅓, and of sums of lap times. */
const FRACTION_DIGITS = 3;

/**
 * A workout's fastest times in each style that it has: one for each of `BEST_EFFORT_DISTANCES`, and
 * null where it has no unbroken swim of that distance.
 */
export type BestDurationsS = Partial<Record<Style, (number | null)[]>>;

/** Consecutive laps of one set and one style, each of which may count towards a best. */
interface LapSequence {
  style: Style;
  laps: Lap[];
  lengthCount: number;
}

/** An effort starts and ends on a lap boundary, so its time is measured and never interpolated. */
export function findBestDurationsS(workout: PoolWorkout, falseTurns: TurnError[]): BestDurationsS {
  const lengthCounts = BEST_EFFORT_DISTANCES[workout.poolUnit].map((distance) =>
    roundHalfUp(distance / workout.poolLength, FRACTION_DIGITS),
  );
  const sequencesByStyle = groups(
    listLapSequences(workout.segments, falseTurns),
    ({ style }) => style,
  );

  return Object.fromEntries(
    sequencesByStyle.map(([style, sequences]) => [
      style,
      lengthCounts.map((lengthCount) => findBestDurationS(sequences, lengthCount)),
    ]),
  );
}

function findBestDurationS(sequences: LapSequence[], lengthCount: number): number | null {
  const longSequences = sequences.filter((sequence) => sequence.lengthCount >= lengthCount);
  const durationS = min(longSequences, ({ laps }) => findMinDurationS(laps, lengthCount));
  return durationS === undefined ? null : roundHalfUp(durationS, FRACTION_DIGITS);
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
function listLapSequences(segments: Segment[], falseTurns: TurnError[]): LapSequence[] {
  const falseTurnLapIndexes = new Set(falseTurns.flatMap(listAffectedLapIndexes));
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
