import { createWorkoutTombstone } from '../domain/workouts/tombstone';
import { editDistance } from '../test/actions/syncActions';
import { buildLink } from '../test/builders/exportBuilders';
import { buildPoolWorkout } from '../test/builders/recordBuilders';
import { createTestDependencies } from '../test/createTestDependencies';
import { mockConsentPage } from '../test/mockConsentPage';

import { createBackupStore } from './backupStore';
import { connectPlatform, disconnectPlatform, downloadFitFile, sendWorkout } from './exports';

const WORKOUT = buildPoolWorkout();

/** A phone that has pulled `WORKOUT` and `links`, and gets no live updates. */
async function createAccount(links = [buildLink()]) {
  const dependencies = await createTestDependencies();
  const backupStore = createBackupStore(dependencies);
  dependencies.serverAccount.writeRecords('workouts', [WORKOUT]);
  dependencies.serverAccount.writeExportLinks(links);
  await backupStore.getState().runBackup();
  return { ...dependencies, backupStore };
}

describe('connectPlatform', () => {
  it('stores the link on the phone', async () => {
    const account = await createAccount([]);
    mockConsentPage(account.services, 'authorized');

    await connectPlatform(account, 'strava');

    expect(account.database.cache.getState().pullState.exportLinks).toMatchObject([
      { platform: 'strava', status: 'connected' },
    ]);
  });

  it('posts the decoded query of the redirect URL, without its fragment', async () => {
    const account = await createAccount([]);
    account.services.browser.openAuthorizationPage.mockResolvedValue(
      'lanecall://exports?code=a%2Bb&scope=read+activity%3Awrite&state=gAA%3D%3D#_=_',
    );

    await connectPlatform(account, 'strava');

    expect(account.services.server.requests.at(-1).body).toEqual({
      code: 'a+b',
      scope: 'read activity:write',
      state: 'gAA==',
    });
  });
});

describe('disconnectPlatform', () => {
  it('removes the link from the phone', async () => {
    const account = await createAccount();

    await disconnectPlatform(account, 'strava');

    expect(account.database.cache.getState().pullState.exportLinks).toEqual([]);
  });
});

describe('sendWorkout', () => {
  it('stores the pending status on the phone', async () => {
    const account = await createAccount();

    await sendWorkout(account, WORKOUT.id, 'strava');

    expect((await account.database.readWorkout(WORKOUT.id)).exports).toEqual({ strava: 'pending' });
  });

  it('does not export the previous version of a workout whose edit is rejected', async () => {
    const account = await createAccount();
    account.services.server.apiServer.rejectedIds.add(WORKOUT.id);
    await editDistance(account.database, WORKOUT.id, 1000);

    await sendWorkout(account, WORKOUT.id, 'strava');

    expect(account.serverAccount.getRecord('workouts', WORKOUT.id).exports).toEqual({});
  });

  it('pulls the removal of a link that another phone has deleted', async () => {
    const account = await createAccount();
    account.serverAccount.writeExportLinks([]);

    await sendWorkout(account, WORKOUT.id, 'strava');

    expect(account.database.cache.getState().pullState.exportLinks).toEqual([]);
  });
});

describe('downloadFitFile', () => {
  it('includes an edit that was still queued', async () => {
    const account = await createAccount();
    await editDistance(account.database, WORKOUT.id, 1000);

    const bytes = await downloadFitFile(account, WORKOUT.id);

    expect(new TextDecoder().decode(bytes)).toBe('.FIT 1000 m');
  });

  it('does not download the previous version of a workout whose edit is rejected', async () => {
    const account = await createAccount();
    account.services.server.apiServer.rejectedIds.add(WORKOUT.id);
    await editDistance(account.database, WORKOUT.id, 1000);

    expect(await downloadFitFile(account, WORKOUT.id)).toBe('backup_rejected');
  });

  it('rejects for a workout that another phone has deleted', async () => {
    const account = await createAccount();
    account.serverAccount.writeRecords('workouts', [createWorkoutTombstone(WORKOUT)]);

    await expect(downloadFitFile(account, WORKOUT.id)).rejects.toMatchObject({
      name: 'RecordDeletedError',
    });
  });
});
