import { createWorkoutTombstone } from '../../domain/workouts/tombstone';
import {
  buildWorkouts,
  deleteWorkout,
  editDistance,
  listQueuedIds,
  listSummaryDistances,
  pushAndPull,
  saveProgram,
} from '../../test/actions/syncActions';
import { buildProgram } from '../../test/builders/recordBuilders';
import { createTestDependencies, type TestDependencies } from '../../test/createTestDependencies';
import { pullChanges } from '../sync/pullChanges';
import { pushChanges } from '../sync/pushChanges';

import { StorageWriteError } from './UserStorage';

const [WORKOUT, AUGUST_WORKOUT, JULY_WORKOUT] = buildWorkouts(3, 30);

async function createPhone(workouts = [WORKOUT]) {
  const phone = await createTestDependencies();
  phone.serverAccount.writeRecords('workouts', workouts);
  await pushAndPull(phone);
  return phone;
}

/** Runs `task` in a process that is killed after `writeCount` writes, and starts the app again. */
async function killAndRestart(
  { services }: TestDependencies,
  writeCount: number,
  task: () => Promise<unknown>,
) {
  services.keyValueStore.killProcessAfter(writeCount);
  await Promise.allSettled([task()]);
  services.keyValueStore.restartProcess();
  return createTestDependencies(services);
}

/** The distance of `WORKOUT` in History, in its detail, and on the server after a push. */
async function readDistances({ database, http, serverAccount }: TestDependencies) {
  const [summaryDistanceM] = listSummaryDistances(database);
  const workout = await database.readWorkout(WORKOUT.id);
  await pushChanges(database, http);
  const pushed = serverAccount.listRecords('workouts').find(({ deleted }) => !deleted);
  return [summaryDistanceM, workout?.distanceM, pushed?.distanceM];
}

describe('a killed process', () => {
  it.each([
    [0, [undefined, undefined, undefined]],
    [1, [undefined, undefined, undefined]],
    [2, [500, 500, 500]],
    [3, [500, 500, 500]],
  ])('applies an import wholly or not at all after %i writes', async (writeCount, expected) => {
    const phone = await createPhone([]);

    const restarted = await killAndRestart(phone, writeCount, () =>
      phone.database.insertWorkout(WORKOUT),
    );

    expect(await readDistances(restarted)).toEqual(expected);
  });

  it.each([
    [0, [500, 500, 500]],
    [1, [500, 500, 500]],
    [2, [1000, 1000, 1000]],
    [3, [1000, 1000, 1000]],
  ])('applies an edit wholly or not at all after %i writes', async (writeCount, expected) => {
    const phone = await createPhone();

    const restarted = await killAndRestart(phone, writeCount, () =>
      editDistance(phone.database, WORKOUT.id, 1000),
    );

    expect(await readDistances(restarted)).toEqual(expected);
  });

  it.each([
    [0, [500, 500, 500]],
    [1, [500, 500, 500]],
    [2, [undefined, undefined, undefined]],
    [3, [undefined, undefined, undefined]],
  ])('applies a delete wholly or not at all after %i writes', async (writeCount, expected) => {
    const phone = await createPhone();

    const restarted = await killAndRestart(phone, writeCount, () =>
      deleteWorkout(phone.database, WORKOUT.id),
    );

    expect(await readDistances(restarted)).toEqual(expected);
  });

  it('sends a record again if it was pushed but not yet dequeued', async () => {
    const phone = await createPhone();
    await editDistance(phone.database, WORKOUT.id, 1000);

    const restarted = await killAndRestart(phone, 0, () => pushChanges(phone.database, phone.http));

    expect(listQueuedIds(restarted.database)).toEqual([WORKOUT.id]);
  });
});

describe('a pull of an edit, a delete, a new workout and a program', () => {
  const PULL_WRITE_COUNT = 8;
  const WRITE_COUNTS = Array.from({ length: PULL_WRITE_COUNT }, (_, index) => index);

  async function createPhoneBehindServer() {
    const phone = await createPhone([WORKOUT, AUGUST_WORKOUT]);
    phone.serverAccount.writeRecords('workouts', [
      { ...WORKOUT, distanceM: 1000, updatedAt: '2026-09-11T11:00:00.000Z' },
      createWorkoutTombstone(AUGUST_WORKOUT),
      JULY_WORKOUT,
    ]);
    phone.serverAccount.writeRecords('programs', [buildProgram()]);
    return phone;
  }

  it(`makes ${PULL_WRITE_COUNT} writes, so the tests below interrupt each`, async () => {
    const { services, database, http } = await createPhoneBehindServer();
    services.keyValueStore.writtenKeys.length = 0;

    await pullChanges(database, http);

    expect(services.keyValueStore.writtenKeys).toHaveLength(PULL_WRITE_COUNT);
  });

  it.each(WRITE_COUNTS)('is completed after a kill that follows write %i', async (writeCount) => {
    const phone = await createPhoneBehindServer();
    const restarted = await killAndRestart(phone, writeCount, () => pushAndPull(phone));

    await pushAndPull(restarted);

    const { database } = await createTestDependencies(phone.services);
    expect(listSummaryDistances(database)).toEqual([1000, 500]);
    expect(Object.keys(database.cache.getState().programs)).toEqual(['program-1']);
  });

  it.each(WRITE_COUNTS)(
    'is completed after a failure that follows write %i',
    async (writeCount) => {
      const phone = await createPhoneBehindServer();
      phone.services.keyValueStore.failWriteAfter(writeCount);
      await expect(pushAndPull(phone)).rejects.toThrow(StorageWriteError);

      await pushAndPull(phone);

      const { database } = await createTestDependencies(phone.services);
      expect(listSummaryDistances(database)).toEqual([1000, 500]);
      expect(Object.keys(database.cache.getState().programs)).toEqual(['program-1']);
    },
  );
});

describe('a failed write', () => {
  it.each([
    ['queue entry', 0],
    ['record', 1],
  ])('of the %s rejects the edit and changes nothing', async (_name, writeCount) => {
    const phone = await createPhone();
    phone.services.keyValueStore.failWriteAfter(writeCount);

    await expect(editDistance(phone.database, WORKOUT.id, 1000)).rejects.toThrow(StorageWriteError);

    expect(await readDistances(phone)).toEqual([500, 500, 500]);
  });

  it('of the summary is repeated before the edit leaves the queue', async () => {
    const { services, database, http } = await createPhone();
    services.keyValueStore.failWriteAfter(2);
    await editDistance(database, WORKOUT.id, 1000);

    await pushChanges(database, http);

    expect(await readDistances(await createTestDependencies(services))).toEqual([1000, 1000, 1000]);
  });

  it('of the summary is reported by the push while storage stays full', async () => {
    const { services, database, http } = await createPhone();
    services.keyValueStore.failWriteAfter(2);
    await editDistance(database, WORKOUT.id, 1000);
    services.keyValueStore.isFull = true;

    await expect(pushChanges(database, http)).rejects.toThrow(StorageWriteError);

    expect(listQueuedIds(database)).toEqual([WORKOUT.id]);
  });

  it('does not show a new program as saved', async () => {
    const { services, database } = await createPhone();
    services.keyValueStore.isFull = true;

    await expect(saveProgram(database)).rejects.toThrow(StorageWriteError);

    expect(database.cache.getState().programs).toEqual({});
  });
});
