import { summarizeWorkout } from '../../domain/workouts/summary';
import {
  buildWorkouts,
  deleteWorkout,
  editDistance,
  listQueuedIds,
  listSummaryDistances,
  pushAndPull,
  saveProgram,
} from '../../test/actions/syncActions';
import { buildPoolWorkout, buildProgram } from '../../test/builders/recordBuilders';
import { createTestDependencies } from '../../test/createTestDependencies';

import { DatabaseClosedError, LocalDatabase, RecordDeletedError } from './LocalDatabase';
import { StorageWriteError, UserStorage } from './UserStorage';

const WORKOUT = buildPoolWorkout();

async function createPhoneWithWorkout() {
  const phone = await createTestDependencies();
  await phone.database.insertWorkout(WORKOUT);
  await pushAndPull(phone);
  return phone;
}

describe('opening', () => {
  it('reads no full workout that has been pushed', async () => {
    const { services } = await createPhoneWithWorkout();
    const multiGet = jest.spyOn(services.keyValueStore, 'multiGet');

    await createTestDependencies(services);

    expect(multiGet.mock.calls.flat(2)).toEqual([
      'users/user-1/summaries/2026-09',
      'users/user-1/settings/settings',
    ]);
  });

  it('lists summaries newest first across shards', async () => {
    const { services, database } = await createTestDependencies();
    const [newest, middle, oldest] = buildWorkouts(3, 20);
    for (const workout of [middle, oldest, newest]) await database.insertWorkout(workout);

    const restarted = await createTestDependencies(services);

    expect(restarted.database.cache.getState().summaries.map(({ startAt }) => startAt)).toEqual([
      '2026-09-11T07:05:00.000Z',
      '2026-08-22T07:05:00.000Z',
      '2026-08-02T07:05:00.000Z',
    ]);
  });

  it('succeeds with a queued workout while storage is full', async () => {
    const { services, database } = await createTestDependencies();
    await database.insertWorkout(WORKOUT);
    services.keyValueStore.isFull = true;

    const restarted = await createTestDependencies(services);

    expect(listSummaryDistances(restarted.database)).toEqual([500]);
  });

  it('shows another user nothing', async () => {
    const { services, database } = await createTestDependencies();
    await database.insertWorkout(WORKOUT);
    const otherStorage = new UserStorage(services.keyValueStore, 'user-2');

    const otherDatabase = await LocalDatabase.open(otherStorage, services.clock);

    expect(otherDatabase.cache.getState()).toMatchObject({ summaries: [], queue: [] });
  });

  it('refuses storage of a later format version', async () => {
    const { services } = await createTestDependencies();
    await services.keyValueStore.setItem('users/user-1/formatVersion', '2');

    await expect(createTestDependencies(services)).rejects.toThrow(
      'formatVersion must be 1, got 2',
    );
  });
});

describe('opening a shard without derived fields', () => {
  const SHARD_KEY = 'users/user-1/summaries/2026-09';

  async function createOutdatedServices() {
    const { services } = await createPhoneWithWorkout();
    const shard = { summaries: [summarizeWorkout(WORKOUT)], deletedIds: ['deleted-id'] };
    await services.keyValueStore.setItem(SHARD_KEY, JSON.stringify(shard));
    return services;
  }

  it('keeps every ID, even while storage is full', async () => {
    const services = await createOutdatedServices();
    services.keyValueStore.isFull = true;

    const { database } = await createTestDependencies(services);

    expect(database.getKnownWorkoutIds()).toEqual(new Set([WORKOUT.id, 'deleted-id']));
  });

  it('stores the derived fields with the next pull', async () => {
    const phone = await createTestDependencies(await createOutdatedServices());

    await pushAndPull(phone);

    expect(JSON.parse(await phone.services.keyValueStore.getItem(SHARD_KEY))).toMatchObject({
      bestIndexes: [0],
      aggregates: [{ swimCount: 1, distanceM: 500 }],
    });
  });
});

describe('insertWorkout', () => {
  it('keeps an edited workout with the same ID', async () => {
    const { database } = await createPhoneWithWorkout();
    await editDistance(database, WORKOUT.id, 1000);

    await database.insertWorkout(WORKOUT);

    expect(listSummaryDistances(database)).toEqual([1000]);
  });

  it('does not restore a deleted workout', async () => {
    const { database } = await createPhoneWithWorkout();
    await deleteWorkout(database, WORKOUT.id);

    await database.insertWorkout(WORKOUT);

    expect(await database.readWorkout(WORKOUT.id)).toBeUndefined();
  });
});

describe('editRecord', () => {
  it('writes the queue entry, then the record, then one shard', async () => {
    const { services, database } = await createPhoneWithWorkout();
    services.keyValueStore.writtenKeys.length = 0;

    await editDistance(database, WORKOUT.id, 1000);

    expect(services.keyValueStore.writtenKeys).toEqual([
      `users/user-1/queue/workouts/${WORKOUT.id}`,
      `users/user-1/workouts/${WORKOUT.id}`,
      'users/user-1/summaries/2026-09',
    ]);
  });

  it('applies concurrent edits one after the other', async () => {
    const { database } = await createPhoneWithWorkout();
    const addLength = () =>
      database.editRecord('workouts', WORKOUT.id, (stored) => ({
        ...stored,
        distanceM: stored.distanceM + 25,
      }));

    await Promise.all([addLength(), addLength()]);

    expect(listSummaryDistances(database)).toEqual([550]);
  });

  it('queues a record once however often it is edited', async () => {
    const { database } = await createPhoneWithWorkout();
    await editDistance(database, WORKOUT.id, 750);

    await editDistance(database, WORKOUT.id, 1000);

    expect(listQueuedIds(database)).toEqual([WORKOUT.id]);
  });

  it('keeps the ID of a deleted workout known', async () => {
    const { database } = await createPhoneWithWorkout();

    await deleteWorkout(database, WORKOUT.id);

    expect(database.getKnownWorkoutIds()).toEqual(new Set([WORKOUT.id]));
  });

  it('refuses to edit a tombstone', async () => {
    const { database } = await createPhoneWithWorkout();
    await deleteWorkout(database, WORKOUT.id);

    await expect(editDistance(database, WORKOUT.id, 1000)).rejects.toThrow(RecordDeletedError);
  });

  it('refuses to edit a missing record', async () => {
    const { database } = await createTestDependencies();

    await expect(editDistance(database, WORKOUT.id, 1000)).rejects.toThrow(RecordDeletedError);
  });
});

describe('saveRecord', () => {
  it('refuses a value that Android could not read back', async () => {
    const { database } = await createTestDependencies();
    const program = buildProgram({ name: 'x'.repeat(2_000_000) });

    await expect(saveProgram(database, program)).rejects.toThrow(StorageWriteError);
  });
});

describe('close', () => {
  it('completes a write that was requested before it', async () => {
    const { database } = await createTestDependencies();
    void database.insertWorkout(WORKOUT);

    await database.close();

    expect(listSummaryDistances(database)).toEqual([500]);
  });

  it('refuses a later write', async () => {
    const { database } = await createTestDependencies();
    await database.close();

    await expect(database.insertWorkout(WORKOUT)).rejects.toThrow(DatabaseClosedError);
  });
});
