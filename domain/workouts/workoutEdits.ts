import type { DistanceUnit, Segment, Style, Workout } from '../entities';
import type { Pool } from '../laps/lapFigures';
import { calculatePace } from '../pace';
import { MAX_POOL_LENGTH, MIN_POOL_LENGTH } from '../pool';
import { convertToMetres } from '../units';

import { recalculateTotals } from './totals';

/** The fields that the user can change. The totals follow from them. */
type EditableFields = NonNullable<Workout['originalRecording']>;

export type WorkoutEdit = (workout: Workout) => Workout;

/** Applies `changes` and recalculates the totals. The first edit saves the original recording. */
export function editWorkout(workout: Workout, changes: Partial<EditableFields>): Workout {
  const originalRecording = workout.originalRecording ?? getEditableFields(workout);
  return recalculateTotals({ ...workout, ...changes, originalRecording });
}

/** Changes the calories too, but no lap's style. */
export function changeWorkoutStyle(workout: Workout, style: Style): Workout {
  return editWorkout(workout, { style });
}

export function changePool(workout: Workout, { poolLength, poolUnit }: Pool): Workout {
  if (!(poolLength >= MIN_POOL_LENGTH && poolLength <= MAX_POOL_LENGTH)) {
    throw new RangeError(
      `poolLength must be ${MIN_POOL_LENGTH}..${MAX_POOL_LENGTH}, got ${poolLength}`,
    );
  }
  const segments = workout.segments.map((segment) =>
    convertTargetPace(segment, workout.poolUnit, poolUnit),
  );
  return editWorkout(workout, { poolLength, poolUnit, segments });
}

export function restoreOriginal(workout: Workout): Workout {
  return recalculateTotals({ ...workout, ...workout.originalRecording, originalRecording: null });
}

/** Undoes the edits made since `previous`, and keeps other changes, such as export statuses. */
export function revertWorkout(workout: Workout, previous: Workout): Workout {
  const { originalRecording } = previous;
  return recalculateTotals({ ...workout, ...getEditableFields(previous), originalRecording });
}

function getEditableFields({ poolLength, poolUnit, style, segments }: Workout): EditableFields {
  return { poolLength, poolUnit, style, segments };
}

/** A target is per 100 of the pool's unit, and stays the same speed when that unit changes. */
function convertTargetPace(
  segment: Segment,
  fromUnit: DistanceUnit,
  toUnit: DistanceUnit,
): Segment {
  if (segment.kind === 'rest' || segment.targetPaceS100 === null) return segment;
  const targetPaceS100 = calculatePace(
    segment.targetPaceS100,
    convertToMetres(100, fromUnit),
    toUnit,
  );
  return { ...segment, targetPaceS100 };
}
