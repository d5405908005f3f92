import { createWorkoutTombstone } from '../../domain/workouts/tombstone';
import {
  buildWorkouts,
  deleteWorkout,
  editDistance,
  listQueuedIds,
  listSummaryDistances,
} from '../../test/actions/syncActions';
import { buildPoolWorkout } from '../../test/builders/recordBuilders';
import { createTestDependencies } from '../../test/createTestDependencies';
import { ApiError } from '../api/ApiError';

import { pullChanges } from './pullChanges';

const WORKOUT = buildPoolWorkout();
const BEFORE_EDIT = '2026-09-11T11:00:00.000Z';
const TIME_OF_EDIT = '2026-09-11T12:00:00.000Z';
const AFTER_EDIT = '2026-09-11T13:00:00.000Z';

describe('paging', () => {
  /** The server has three pages: the settings and five workouts. */
  async function createNewPhone() {
    const phone = await createTestDependencies();
    phone.services.server.apiServer.pageSize = 2;
    phone.serverAccount.writeRecords('workouts', buildWorkouts(5));
    return phone;
  }

  async function createPhoneWithOnePage() {
    const { services, database, http } = await createNewPhone();
    const pull = pullChanges(database, http, () => services.server.setOffline(true));
    await expect(pull).rejects.toThrow(ApiError);
    services.server.setOffline(false);
    return createTestDependencies(services);
  }

  it('stores every page and marks the phone as restored', async () => {
    const { database, http } = await createNewPhone();

    await pullChanges(database, http);

    expect(database.cache.getState().summaries).toHaveLength(5);
    expect(database.cache.getState().pullState.isRestored).toBe(true);
  });

  it('does not mark the phone as restored before the last page', async () => {
    const { database } = await createPhoneWithOnePage();

    expect(database.cache.getState().pullState.isRestored).toBe(false);
  });

  it('resumes after the last stored page', async () => {
    const { database, http } = await createPhoneWithOnePage();
    const remainingCounts: number[] = [];

    await pullChanges(database, http, (page) => remainingCounts.push(page.remainingCount));

    expect(remainingCounts).toEqual([2, 0]);
  });
});

describe('conflicts with a local edit to 1000 m', () => {
  async function createPhoneWithEdit() {
    const phone = await createTestDependencies();
    await phone.database.insertWorkout(WORKOUT);
    await editDistance(phone.database, WORKOUT.id, 1000);
    return phone;
  }

  it.each([
    ['keeps the edit over an older version', BEFORE_EDIT, 1000],
    ["takes the server's version on a tie", TIME_OF_EDIT, 750],
    ['takes a newer version', AFTER_EDIT, 750],
  ])('%s', async (_name, updatedAt, expectedDistanceM) => {
    const { database, http, serverAccount } = await createPhoneWithEdit();
    serverAccount.writeRecords('workouts', [{ ...WORKOUT, distanceM: 750, updatedAt }]);

    await pullChanges(database, http);

    expect(listSummaryDistances(database)).toEqual([expectedDistanceM]);
  });

  it.each([
    ['keeps a winning edit in the queue', BEFORE_EDIT, [WORKOUT.id]],
    ['removes an overwritten edit from the queue', AFTER_EDIT, []],
  ])('%s', async (_name, updatedAt, expectedIds) => {
    const { database, http, serverAccount } = await createPhoneWithEdit();
    serverAccount.writeRecords('workouts', [{ ...WORKOUT, updatedAt }]);

    await pullChanges(database, http);

    expect(listQueuedIds(database)).toEqual(expectedIds);
  });

  it('takes an older tombstone', async () => {
    const { database, http, serverAccount } = await createPhoneWithEdit();
    serverAccount.writeRecords('workouts', [createWorkoutTombstone(WORKOUT)]);

    await pullChanges(database, http);

    expect(listSummaryDistances(database)).toEqual([]);
  });

  it('keeps a local tombstone over a newer live version', async () => {
    const { database, http, serverAccount } = await createPhoneWithEdit();
    await deleteWorkout(database, WORKOUT.id);
    serverAccount.writeRecords('workouts', [{ ...WORKOUT, updatedAt: AFTER_EDIT }]);

    await pullChanges(database, http);

    expect(listSummaryDistances(database)).toEqual([]);
  });

  it('takes the export status of a version that loses', async () => {
    const { database, http, serverAccount } = await createPhoneWithEdit();
    serverAccount.writeRecords('workouts', [{ ...WORKOUT, exports: { strava: 'done' } }]);

    await pullChanges(database, http);

    expect(await database.readWorkout(WORKOUT.id)).toMatchObject({
      distanceM: 1000,
      exports: { strava: 'done' },
    });
  });
});

it('writes the workouts of a page in batches of 25', async () => {
  const { services, database, http, serverAccount } = await createTestDependencies();
  serverAccount.writeRecords('workouts', buildWorkouts(60));
  const multiSet = jest.spyOn(services.keyValueStore, 'multiSet');

  await pullChanges(database, http);

  const batchSizes = multiSet.mock.calls.map(([entries]) => entries.length);
  expect(batchSizes.slice(0, 3)).toEqual([25, 25, 10]);
});

it('replaces the export links with those of the last page', async () => {
  const { database, http, serverAccount } = await createTestDependencies();
  serverAccount.writeExportLinks([{ platform: 'strava', status: 'connected', expiresAt: null }]);
  await pullChanges(database, http);
  serverAccount.writeExportLinks([]);

  await pullChanges(database, http);

  expect(database.cache.getState().pullState.exportLinks).toEqual([]);
});
