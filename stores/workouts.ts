import type { Workout } from '../domain/entities';
import { createWorkoutTombstone } from '../domain/workouts/tombstone';
import type { WorkoutEdit } from '../domain/workouts/workoutEdits';
import type { LocalDatabase } from '../services/storage/LocalDatabase';

/** The stored workout is not the version that an edit was prepared for. */
export class WorkoutConflictError extends Error {
  override readonly name = 'WorkoutConflictError';
}

/**
 * Applies `edit` to the stored workout, provided that it is still `baseVersion`. After an edit on
 * another phone, a lap index may name another lap, and an undo would erase that edit.
 */
export function editWorkoutVersion(
  database: LocalDatabase,
  baseVersion: Workout,
  edit: WorkoutEdit,
): Promise<Workout> {
  return database.editRecord('workouts', baseVersion.id, (stored) => {
    if (stored.updatedAt !== baseVersion.updatedAt) {
      throw new WorkoutConflictError(
        `updatedAt must be ${baseVersion.updatedAt}, got ${stored.updatedAt}`,
      );
    }
    return edit(stored);
  });
}

export async function deleteWorkout(database: LocalDatabase, workoutId: string): Promise<void> {
  await database.editRecord('workouts', workoutId, createWorkoutTombstone);
}
