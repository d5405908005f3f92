import { SETTINGS_ID } from '../../domain/records';
import { editDistance, insertWorkouts, listQueuedIds } from '../../test/actions/syncActions';
import {
  buildLaps,
  buildPoolWorkout,
  buildSet,
  START_TS,
} from '../../test/builders/recordBuilders';
import { createTestDependencies } from '../../test/createTestDependencies';
import { ApiError } from '../api/ApiError';

import { pushChanges } from './pushChanges';

describe('pushChanges', () => {
  it('sends the queued records and empties the queue', async () => {
    const { database, http, serverAccount } = await createTestDependencies();
    const workouts = await insertWorkouts(database, 3);

    await pushChanges(database, http);

    expect(serverAccount.listRecords('workouts')).toEqual(workouts);
    expect(listQueuedIds(database)).toEqual([]);
  });

  it('sends nothing from a fresh phone', async () => {
    const { services, database, http } = await createTestDependencies();

    await pushChanges(database, http);

    expect(services.server.requests).toEqual([]);
  });

  it('sends the settings as one object', async () => {
    const { services, database, http } = await createTestDependencies();
    await database.editRecord('settings', SETTINGS_ID, (stored) => ({ ...stored, weightKg: 61 }));

    await pushChanges(database, http);

    expect(services.server.requests[0].body).toMatchObject({ settings: { weightKg: 61 } });
  });

  it('sends at most 50 records in a batch', async () => {
    const { services, database, http } = await createTestDependencies();
    await insertWorkouts(database, 51);

    await pushChanges(database, http);

    expect(services.server.requests.map(({ body }) => body.workouts.length)).toEqual([50, 1]);
  });

  it('closes a batch early when its records are large', async () => {
    const { services, database, http } = await createTestDependencies();
    const segments = [buildSet(buildLaps(3000))];
    for (const startTs of [START_TS, START_TS + 1, START_TS + 2]) {
      await database.insertWorkout(buildPoolWorkout({ startTs, segments }));
    }

    await pushChanges(database, http);

    expect(services.server.requests.map(({ body }) => body.workouts.length)).toEqual([2, 1]);
  });

  it('keeps the queue when the response is lost', async () => {
    const { services, database, http } = await createTestDependencies();
    const [workout] = await insertWorkouts(database, 1);
    services.server.lostResponseCount = 1;

    await expect(pushChanges(database, http)).rejects.toThrow(ApiError);

    expect(listQueuedIds(database)).toEqual([workout.id]);
  });

  it('keeps the queue when a proxy answers 200 in place of the server', async () => {
    const { services, database, http } = await createTestDependencies();
    const [workout] = await insertWorkouts(database, 1);
    services.server.forcedStatus = 200;

    await expect(pushChanges(database, http)).rejects.toThrow(ApiError);

    expect(listQueuedIds(database)).toEqual([workout.id]);
  });

  it('sends a record again if it was edited while its request was in flight', async () => {
    const { database, http, serverAccount } = await createTestDependencies();
    const [workout] = await insertWorkouts(database, 1);
    const interceptorId = http.interceptors.response.use(async (response) => {
      http.interceptors.response.eject(interceptorId);
      await editDistance(database, workout.id, 1000);
      return response;
    });

    await pushChanges(database, http);

    expect(serverAccount.getRecord('workouts', workout.id)?.distanceM).toBe(1000);
  });
});

describe('a record that the server rejects', () => {
  async function createPhoneWithRejectedWorkout() {
    const phone = await createTestDependencies();
    const workouts = await insertWorkouts(phone.database, 5);
    const rejectedId = workouts[1].id;
    phone.services.server.apiServer.rejectedIds.add(rejectedId);
    return { ...phone, rejectedId };
  }

  it('does not block the other records', async () => {
    const { database, http, serverAccount } = await createPhoneWithRejectedWorkout();

    await pushChanges(database, http);

    expect(serverAccount.listRecords('workouts')).toHaveLength(4);
  });

  it('stays in the queue, marked', async () => {
    const { database, http, rejectedId } = await createPhoneWithRejectedWorkout();

    await pushChanges(database, http);

    expect(database.cache.getState().queue).toEqual([
      { kind: 'workouts', id: rejectedId, isRejected: true },
    ]);
  });

  it('is not sent by the next push', async () => {
    const { services, database, http } = await createPhoneWithRejectedWorkout();
    await pushChanges(database, http);
    services.server.requests.length = 0;

    await pushChanges(database, http);

    expect(services.server.requests).toEqual([]);
  });

  it('is sent again after an edit', async () => {
    const { services, database, http, rejectedId } = await createPhoneWithRejectedWorkout();
    await pushChanges(database, http);
    services.server.apiServer.rejectedIds.clear();
    await editDistance(database, rejectedId, 1000);

    await pushChanges(database, http);

    expect(listQueuedIds(database)).toEqual([]);
  });
});
