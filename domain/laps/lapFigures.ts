import type { Lap, PoolWorkout, Segment } from '../entities';
import { calculatePace } from '../pace';
import { roundHalfUp } from '../rounding';
import { convertToMetres } from '../units';

/** Lap times are recorded to the millisecond. */
const DURATION_FRACTION_DIGITS = 3;
/** Exact for any pool in yards, and removes the floating-point error of 30 × 33⅓. */
const DISTANCE_FRACTION_DIGITS = 6;

export type Pool = Pick<PoolWorkout, 'poolLength' | 'poolUnit'>;
export type LapTotals = Pick<Lap, 'durationS' | 'strokes' | 'lengths'>;

/** All laps in order. A `lapIndex` is an index into this list. */
export function listLaps(segments: Segment[]): Lap[] {
  return segments.flatMap((segment) => (segment.kind === 'set' ? segment.laps : []));
}

export function sumLaps(laps: LapTotals[]): LapTotals {
  let durationS = 0;
  let strokes = 0;
  let lengths = 0;
  for (const lap of laps) {
    durationS += lap.durationS;
    strokes += lap.strokes;
    lengths += lap.lengths;
  }
  return { durationS: roundHalfUp(durationS, DURATION_FRACTION_DIGITS), strokes, lengths };
}

export function calculatePoolDistanceM(lengthCount: number, pool: Pool): number {
  const distanceM = convertToMetres(lengthCount * pool.poolLength, pool.poolUnit);
  return roundHalfUp(distanceM, DISTANCE_FRACTION_DIGITS);
}

/** Seconds per 100 of the pool's unit. Null when `durationS` is 0. */
export function calculateLapPace(
  { durationS, lengths }: Pick<Lap, 'durationS' | 'lengths'>,
  pool: Pool,
): number | null {
  const distanceM = convertToMetres(lengths * pool.poolLength, pool.poolUnit);
  return calculatePace(durationS, distanceM, pool.poolUnit);
}

/** A lap without strokes is a kick or a drill, and a lap without time is a recording fault. */
export function hasSwolf(lap: LapTotals): boolean {
  return lap.strokes > 0 && lap.durationS > 0;
}

/** (seconds + strokes) ÷ lengths over those of `laps` that have a SWOLF. Null if none has. */
export function calculateSwolf(laps: LapTotals[]): number | null {
  const { durationS, strokes, lengths } = sumLaps(laps.filter(hasSwolf));
  return lengths > 0 ? (durationS + strokes) / lengths : null;
}

/** Over the same laps as `calculateSwolf`. */
export function calculateStrokesPerLength(laps: LapTotals[]): number | null {
  const { strokes, lengths } = sumLaps(laps.filter(hasSwolf));
  return lengths > 0 ? strokes / lengths : null;
}
