import { createWorkoutTombstone } from '../../domain/workouts/tombstone';
import type { LocalDatabase } from '../../services/storage/LocalDatabase';
import { pullChanges } from '../../services/sync/pullChanges';
import { pushChanges } from '../../services/sync/pushChanges';
import type { AccountDependencies } from '../../stores/AccountDependencies';
import { buildPoolWorkout, buildProgram, START_TS } from '../builders/recordBuilders';

const SECONDS_PER_DAY = 86_400;

/** Workouts of 500 m, newest first, `intervalDays` apart. */
export function buildWorkouts(workoutCount: number, intervalDays = 1) {
  return Array.from({ length: workoutCount }, (_, index) =>
    buildPoolWorkout({ startTs: START_TS - index * intervalDays * SECONDS_PER_DAY }),
  );
}

export async function insertWorkouts(database: LocalDatabase, workoutCount: number) {
  const workouts = buildWorkouts(workoutCount);
  for (const workout of workouts) await database.insertWorkout(workout);
  return workouts;
}

export function editDistance(database: LocalDatabase, workoutId: string, distanceM: number) {
  return database.editRecord('workouts', workoutId, (stored) => ({ ...stored, distanceM }));
}

export function deleteWorkout(database: LocalDatabase, workoutId: string) {
  return database.editRecord('workouts', workoutId, createWorkoutTombstone);
}

export function saveProgram(database: LocalDatabase, program = buildProgram()) {
  return database.saveRecord('programs', program.id, () => program);
}

export async function pushAndPull({ database, http }: Omit<AccountDependencies, 'services'>) {
  await pushChanges(database, http);
  await pullChanges(database, http);
}

export function listSummaryDistances(database: LocalDatabase) {
  return database.cache.getState().summaries.map(({ distanceM }) => distanceM);
}

export function listQueuedIds(database: LocalDatabase) {
  return database.cache.getState().queue.map(({ id }) => id);
}
