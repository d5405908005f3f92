import { StorageWriteError } from '../services/storage/UserStorage';
import { listQueuedIds, listSummaryDistances, saveProgram } from '../test/actions/syncActions';
import { buildPoolWorkout, buildProgram } from '../test/builders/recordBuilders';
import { createTestDependencies } from '../test/createTestDependencies';
import { setOnline } from '../test/createTestServices';

import { createBackupStore } from './backupStore';

beforeEach(() => {
  jest.useFakeTimers();
  // The backoff is then 1 s, 2 s, 4 s and so on.
  jest.spyOn(Math, 'random').mockReturnValue(0);
});

afterEach(() => jest.restoreAllMocks());

async function startBackup() {
  const dependencies = await createTestDependencies();
  const store = createBackupStore(dependencies);
  const stopBackup = store.getState().startAutomaticBackup();
  await jest.advanceTimersByTimeAsync(0);
  dependencies.services.server.requests.length = 0;
  return { ...dependencies, store, stopBackup };
}

describe('automatic backup', () => {
  it('pushes a local change at once', async () => {
    const { database, serverAccount } = await startBackup();

    await saveProgram(database);
    await jest.advanceTimersByTimeAsync(0);

    expect(serverAccount.listRecords('programs')).toHaveLength(1);
  });

  it('pushes at once when the network returns', async () => {
    const { services, database, serverAccount } = await startBackup();
    setOnline(services, false);
    await saveProgram(database);
    await jest.advanceTimersByTimeAsync(0);

    setOnline(services, true);
    await jest.advanceTimersByTimeAsync(0);

    expect(serverAccount.listRecords('programs')).toHaveLength(1);
  });

  it('pulls on returning to the foreground', async () => {
    const { services, database, serverAccount } = await startBackup();
    serverAccount.writeRecords('programs', [buildProgram()]);

    services.deviceEvents.emitForeground(true);
    await jest.advanceTimersByTimeAsync(0);

    expect(Object.keys(database.cache.getState().programs)).toEqual(['program-1']);
  });

  it('retries with a delay that doubles', async () => {
    const { services, store } = await startBackup();
    services.server.forcedStatus = 503;

    await store.getState().runBackup();
    await jest.advanceTimersByTimeAsync(1000 + 2000 + 4000);

    expect(services.server.requests).toHaveLength(4);
  });

  it('does not retry once stopped', async () => {
    const { services, store, stopBackup } = await startBackup();
    services.server.forcedStatus = 503;
    await store.getState().runBackup();

    stopBackup();
    await jest.advanceTimersByTimeAsync(60_000);

    expect(services.server.requests).toHaveLength(1);
  });

  it('sends a rejected record only once', async () => {
    const { services, database } = await startBackup();
    services.server.apiServer.rejectedIds.add('program-1');

    await saveProgram(database);
    await jest.advanceTimersByTimeAsync(60_000);

    expect(services.server.requests.map(({ method }) => method)).toEqual(['post', 'get']);
  });
});

describe('runBackup', () => {
  it('times out after 10 s and keeps the queue', async () => {
    const { services, database, store } = await startBackup();
    services.server.delayMs = 60_000;

    await saveProgram(database);
    await jest.advanceTimersByTimeAsync(10_000);

    expect(store.getState().failure).toBe('timeout');
    expect(listQueuedIds(database)).toEqual(['program-1']);
  });

  it('accepts a response just under the timeout', async () => {
    const { services, database } = await startBackup();
    services.server.delayMs = 9999;

    await saveProgram(database);
    await jest.advanceTimersByTimeAsync(9999);

    expect(listQueuedIds(database)).toEqual([]);
  });

  it('clears the failure after a run that succeeds', async () => {
    const { services, store } = await startBackup();
    services.server.lostResponseCount = 1;
    await store.getState().runBackup();

    await store.getState().runBackup();

    expect(store.getState().failure).toBeNull();
  });

  it('reports a failed write', async () => {
    const { services, serverAccount, store } = await startBackup();
    serverAccount.writeRecords('programs', [buildProgram()]);
    services.keyValueStore.isFull = true;

    await store.getState().runBackup();

    expect(store.getState().failure).toBe('storage');
    expect(services.crashReporter.recordError).toHaveBeenCalledWith(expect.any(StorageWriteError));
  });

  it('does not report a malformed page as a failed write', async () => {
    const { services, store } = await startBackup();
    services.server.forcedStatus = 200;

    await store.getState().runBackup();

    expect(store.getState().failure).toBe('unexpected');
  });

  it('shares one further run between the calls that arrive during a run', async () => {
    const { services, store } = await startBackup();
    services.server.delayMs = 100;
    void store.getState().runBackup();
    await jest.advanceTimersByTimeAsync(50);

    void store.getState().runBackup();
    void store.getState().runBackup();
    await jest.advanceTimersByTimeAsync(1000);

    expect(services.server.requests).toHaveLength(2);
  });

  it('ends without a failure when the database has been closed', async () => {
    const { database, store } = await startBackup();
    await database.close();

    await store.getState().runBackup();

    expect(store.getState()).toMatchObject({ isRunning: false, failure: null });
  });
});

describe('a push that keeps failing', () => {
  async function startFailingBackup() {
    const backup = await startBackup();
    backup.services.server.apiServer.arePushesFailing = true;
    await saveProgram(backup.database);
    await jest.advanceTimersByTimeAsync(0);
    return backup;
  }

  it('does not block the pull', async () => {
    const { database, serverAccount, store } = await startFailingBackup();
    serverAccount.writeRecords('workouts', [buildPoolWorkout()]);

    await store.getState().runBackup();

    expect(listSummaryDistances(database)).toEqual([500]);
  });

  it('stays reported after the pull has succeeded', async () => {
    const { store } = await startFailingBackup();

    expect(store.getState()).toMatchObject({ isRunning: false, failure: 'status' });
  });

  it('is retried with a delay that doubles', async () => {
    const { services } = await startFailingBackup();

    await jest.advanceTimersByTimeAsync(1000 + 2000 + 4000);

    expect(services.server.requests.filter(({ method }) => method === 'post')).toHaveLength(4);
  });
});

describe('retryBackup', () => {
  it('sends a rejected record again', async () => {
    const { services, database, store } = await startBackup();
    services.server.apiServer.rejectedIds.add('program-1');
    await saveProgram(database);
    await jest.advanceTimersByTimeAsync(0);
    services.server.apiServer.rejectedIds.clear();

    await store.getState().retryBackup();

    expect(listQueuedIds(database)).toEqual([]);
  });
});
