import { range } from 'd3-array';

import type { Lap, Segment, SetSegment, Style, Workout } from '../entities';
import { MS_PER_SECOND } from '../units';
import { editWorkout } from '../workouts/workoutEdits';

import { sumLaps } from './lapFigures';
import { detectFalseTurns, listAffectedLapIndexes, type TurnError } from './turnErrors';

export const MIN_PART_COUNT = 2;
const MAX_PART_COUNT = 10;
/** The server's limit. */
export const MAX_LAP_LENGTHS = 10_000;

interface LapLocation {
  lap: Lap;
  set: SetSegment;
  segmentIndex: number;
  indexInSet: number;
}

/** False for the last lap of a set: laps are never merged across a rest. */
export function canMergeLaps(workout: Workout, lapIndex: number): boolean {
  const { set, indexInSet } = locateLap(workout.segments, lapIndex);
  return indexInSet + 1 < set.laps.length;
}

/** Merges a lap with the next one, in the style of the first. The totals do not change. */
export function mergeLaps(workout: Workout, lapIndex: number): Workout {
  const location = locateLap(workout.segments, lapIndex);
  const { lap, set, indexInSet } = location;
  const nextLap = set.laps[indexInSet + 1];
  if (!nextLap) throw new RangeError(`lapIndex must not be the last of a set, got ${lapIndex}`);

  const mergedLap: Lap = { style: lap.style, ...sumLaps([lap, nextLap]) };
  if (lap.isEstimated || nextLap.isEstimated) mergedLap.isEstimated = true;
  if (lap.isConfirmed && nextLap.isConfirmed) mergedLap.isConfirmed = true;
  return spliceLaps(workout, location, 2, [mergedLap]);
}

/** Below `MIN_PART_COUNT` for a lap of one length, which cannot be split. */
export function getMaxPartCount(lengths: number): number {
  return Math.min(lengths, MAX_PART_COUNT);
}

/** The part counts that give each part the same number of lengths, in ascending order. */
export function listEvenPartCounts(lengths: number): number[] {
  return range(MIN_PART_COUNT, getMaxPartCount(lengths) + 1).filter(
    (partCount) => lengths % partCount === 0,
  );
}

/** Divides a lap evenly, with remainders to the first parts. The totals do not change. */
export function splitLap(workout: Workout, lapIndex: number, partCount: number): Workout {
  const location = locateLap(workout.segments, lapIndex);
  const { lap } = location;
  assertIntegerInRange('partCount', partCount, MIN_PART_COUNT, getMaxPartCount(lap.lengths));

  const durationMs = Math.round(lap.durationS * MS_PER_SECOND);
  // Equal times over unequal lengths are not real paces.
  const isUneven = lap.lengths % partCount !== 0;
  // A false turn that is spread over several parts is no longer detected, and would set a best.
  const hasFalseTurn = detectFalseTurns(workout.segments)
    .flatMap(listAffectedLapIndexes)
    .includes(lapIndex);
  const baseLap = isUneven || hasFalseTurn ? { ...lap, isEstimated: true } : lap;
  const parts = range(partCount).map((partIndex) => ({
    ...baseLap,
    durationS: calculateShare(durationMs, partCount, partIndex) / MS_PER_SECOND,
    strokes: calculateShare(lap.strokes, partCount, partIndex),
    lengths: calculateShare(lap.lengths, partCount, partIndex),
  }));
  return spliceLaps(workout, location, 1, parts);
}

/** Sets a lap's length count, and so changes the distance. Turn detection then skips the lap. */
export function correctLengths(workout: Workout, lapIndex: number, lengths: number): Workout {
  assertIntegerInRange('lengths', lengths, 1, MAX_LAP_LENGTHS);
  return updateLap(workout, lapIndex, { lengths, isConfirmed: true });
}

export function changeLapStyle(workout: Workout, lapIndex: number, style: Style): Workout {
  return updateLap(workout, lapIndex, { style });
}

/** A false turn is merged, then corrected. A missed turn is corrected, then split. */
export function applySuggestedFix(workout: Workout, turnError: TurnError): Workout {
  const { kind, lapIndex, lapCount, suggestedLengths } = turnError;
  const merged = lapCount === 2 ? mergeLaps(workout, lapIndex) : workout;
  const corrected = correctLengths(merged, lapIndex, suggestedLengths);
  if (kind === 'false_turn') return corrected;

  const partCount = listEvenPartCounts(suggestedLengths).at(-1);
  return partCount ? splitLap(corrected, lapIndex, partCount) : corrected;
}

/** Confirms the flagged laps as counted, so that they can set a personal best. */
export function dismissTurnError(workout: Workout, turnError: TurnError): Workout {
  return listAffectedLapIndexes(turnError).reduce(
    (edited, lapIndex) => updateLap(edited, lapIndex, { isConfirmed: true }),
    workout,
  );
}

function updateLap(workout: Workout, lapIndex: number, changes: Partial<Lap>): Workout {
  const location = locateLap(workout.segments, lapIndex);
  return spliceLaps(workout, location, 1, [{ ...location.lap, ...changes }]);
}

function spliceLaps(
  workout: Workout,
  { set, segmentIndex, indexInSet }: LapLocation,
  deleteCount: number,
  insertedLaps: Lap[],
): Workout {
  const laps = [...set.laps];
  laps.splice(indexInSet, deleteCount, ...insertedLaps);
  const segments = [...workout.segments];
  segments[segmentIndex] = { ...set, laps };
  return editWorkout(workout, { segments });
}

function locateLap(segments: Segment[], lapIndex: number): LapLocation {
  let firstLapIndex = 0;
  for (const [segmentIndex, segment] of segments.entries()) {
    if (segment.kind === 'rest') continue;
    const indexInSet = lapIndex - firstLapIndex;
    const lap = segment.laps[indexInSet];
    if (lap) return { lap, set: segment, segmentIndex, indexInSet };
    firstLapIndex += segment.laps.length;
  }
  throw new RangeError(`lapIndex must be 0..${firstLapIndex - 1}, got ${lapIndex}`);
}

function calculateShare(total: number, partCount: number, partIndex: number): number {
  return Math.floor(total / partCount) + (partIndex < total % partCount ? 1 : 0);
}

function assertIntegerInRange(name: string, value: number, min: number, max: number): void {
  if (!Number.isInteger(value) || value < min || value > max) {
    throw new RangeError(`${name} must be ${min}..${max}, got ${value}`);
  }
}
