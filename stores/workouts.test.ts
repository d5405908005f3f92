import { changeWorkoutStyle } from '../domain/workouts/workoutEdits';
import { RecordDeletedError } from '../services/storage/LocalDatabase';
import { buildPoolWorkout } from '../test/builders/recordBuilders';
import { createTestDependencies } from '../test/createTestDependencies';

import { deleteWorkout, editWorkoutVersion, WorkoutConflictError } from './workouts';

const WORKOUT = buildPoolWorkout();

const changeStyleToFly = (workout) => changeWorkoutStyle(workout, 'fly');

async function createDatabase(storedWorkout) {
  const { database } = await createTestDependencies();
  await database.insertWorkout(storedWorkout);
  return database;
}

it('applies an edit to the stored record, not to the base version', async () => {
  const database = await createDatabase({ ...WORKOUT, exports: { strava: 'done' } });

  await editWorkoutVersion(database, WORKOUT, changeStyleToFly);

  expect(await database.readWorkout(WORKOUT.id)).toMatchObject({
    style: 'fly',
    exports: { strava: 'done' },
  });
});

it('rejects an edit of an outdated version', async () => {
  const database = await createDatabase({ ...WORKOUT, updatedAt: '2026-09-11T11:00:00.000Z' });

  await expect(editWorkoutVersion(database, WORKOUT, changeStyleToFly)).rejects.toThrow(
    WorkoutConflictError,
  );
});

it('rejects an edit of a deleted workout', async () => {
  const database = await createDatabase(WORKOUT);
  await deleteWorkout(database, WORKOUT.id);

  await expect(editWorkoutVersion(database, WORKOUT, changeStyleToFly)).rejects.toThrow(
    RecordDeletedError,
  );
});
