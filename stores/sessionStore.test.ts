import { StorageWriteError } from '../services/storage/UserStorage';
import { listSummaryDistances, saveProgram } from '../test/actions/syncActions';
import { buildPoolWorkout } from '../test/builders/recordBuilders';
import { createTestServices, setOnline, type TestServices } from '../test/createTestServices';
import { RESET_CODE } from '../test/fakeApi/authRoutes';
import { CREDENTIALS } from '../test/FakeApiServer';
import { MemoryKeyValueStore } from '../test/MemoryKeyValueStore';
import { getSignedInAccount, startPhone } from '../test/startPhone';

import { createSessionStore } from './sessionStore';

const SIGNED_OUT = { kind: 'signed_out', expiredEmail: null };
const OTHER_CREDENTIALS = { email: 'other@example.com', password: 'open-water-750' };

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

async function startSignedInPhone() {
  const services = createTestServices();
  const serverAccount = services.server.apiServer.createAccount();
  const { sessionStore, account } = await startPhone(services);
  await jest.advanceTimersByTimeAsync(0);
  return { services, serverAccount, sessionStore, account, ...sessionStore.getState() };
}

/** A signed-in phone that is online again, with a program that it has not pushed yet. */
async function startPhoneWithQueue() {
  const phone = await startSignedInPhone();
  phone.services.server.setOffline(true);
  await saveProgram(phone.account.database);
  await jest.advanceTimersByTimeAsync(0);
  phone.services.server.setOffline(false);
  return phone;
}

async function restartApp(services: TestServices) {
  const sessionStore = createSessionStore(services);
  await sessionStore.getState().restoreSession();
  return sessionStore;
}

describe('restoreSession', () => {
  it("opens the last user's data without a network", async () => {
    const { services, account } = await startSignedInPhone();
    setOnline(services, false);
    await account.database.insertWorkout(buildPoolWorkout());

    const sessionStore = await restartApp(services);

    expect(listSummaryDistances(getSignedInAccount(sessionStore).database)).toEqual([500]);
  });

  it('discards a token that an earlier installation left in the keychain', async () => {
    const { services } = await startSignedInPhone();

    const sessionStore = await restartApp({
      ...services,
      keyValueStore: new MemoryKeyValueStore(),
    });

    expect(sessionStore.getState().status).toEqual(SIGNED_OUT);
    expect(await services.secureStore.getItem('session')).toBeNull();
  });
});

describe('signUp', () => {
  it('sends the chosen language and the regional settings', async () => {
    const services = createTestServices({
      getRegionalSettings: () =>
        ({ language: 'en', units: 'imperial', weightUnit: 'lb', firstWeekday: 0 }) as const,
    });

    await createSessionStore(services).getState().signUp(CREDENTIALS, 'es');

    expect(services.server.apiServer.getAccount().listRecords('settings')).toMatchObject([
      { language: 'es', units: 'imperial', weightUnit: 'lb', firstWeekday: 0 },
    ]);
  });
});

describe('a 401', () => {
  it('ends the session as expired', async () => {
    const { services, sessionStore, account } = await startSignedInPhone();
    services.server.forcedStatus = 401;

    await account.backupStore.getState().runBackup();
    await jest.advanceTimersByTimeAsync(0);

    expect(sessionStore.getState().status).toEqual({
      kind: 'signed_out',
      expiredEmail: 'swimmer@example.com',
    });
  });

  it('keeps the queue for the next sign-in', async () => {
    const { services, serverAccount, account, signIn } = await startPhoneWithQueue();
    services.server.apiServer.accounts.revokeTokens(serverAccount);
    await account.backupStore.getState().runBackup();

    await signIn(CREDENTIALS);
    await jest.advanceTimersByTimeAsync(0);

    expect(serverAccount.listRecords('programs')).toHaveLength(1);
  });

  it('for an earlier session does not end the current one', async () => {
    const { sessionStore, account, signIn, signOut } = await startSignedInPhone();
    await signOut();
    await signIn(CREDENTIALS);

    await expect(account.http.get('/sync')).rejects.toMatchObject({ status: 401 });
    await jest.advanceTimersByTimeAsync(0);

    expect(sessionStore.getState().status.kind).toBe('signed_in');
  });
});

describe('signOut', () => {
  it('revokes the token', async () => {
    const { services, signOut } = await startSignedInPhone();

    await signOut();

    expect(services.server.apiServer.accounts.findByToken('token-1')).toBeUndefined();
  });

  it('works without a network', async () => {
    const { services, signOut } = await startSignedInPhone();
    setOnline(services, false);

    await signOut();

    expect((await restartApp(services)).getState().status).toEqual(SIGNED_OUT);
  });

  it('revokes the token when the network returns', async () => {
    const { services, signOut } = await startSignedInPhone();
    setOnline(services, false);
    await signOut();

    setOnline(services, true);
    await jest.advanceTimersByTimeAsync(0);

    expect(services.server.apiServer.accounts.findByToken('token-1')).toBeUndefined();
  });

  it('revokes the token at the next launch after a server error', async () => {
    const { services, signOut } = await startSignedInPhone();
    services.server.forcedStatus = 503;
    await signOut();
    services.server.forcedStatus = null;

    await restartApp(services);
    await jest.advanceTimersByTimeAsync(0);

    expect(services.server.apiServer.accounts.findByToken('token-1')).toBeUndefined();
  });

  it.each([204, 401])('keeps no token in the keychain after status %i', async (status) => {
    const { services, signOut } = await startSignedInPhone();
    services.server.forcedStatus = status;

    await signOut();

    expect(await services.secureStore.getItem('unrevokedTokens')).toBe('[]');
  });

  it("keeps the queue for that user's next sign-in", async () => {
    const { serverAccount, signIn, signOut } = await startPhoneWithQueue();
    await signOut();

    await signIn(CREDENTIALS);
    await jest.advanceTimersByTimeAsync(0);

    expect(serverAccount.listRecords('programs')).toHaveLength(1);
  });

  it('gives the next user nothing of the queue', async () => {
    const { services, signIn, signOut } = await startPhoneWithQueue();
    const otherAccount = services.server.apiServer.createAccount(OTHER_CREDENTIALS);
    await signOut();

    await signIn(OTHER_CREDENTIALS);
    await jest.advanceTimersByTimeAsync(60_000);

    expect(otherAccount.listRecords('programs')).toEqual([]);
  });

  it('stops a pull that is in flight from writing to storage', async () => {
    const { services, serverAccount, account, signOut } = await startSignedInPhone();
    services.server.delayMs = 5000;
    serverAccount.writeRecords('workouts', [buildPoolWorkout()]);
    void account.backupStore.getState().runBackup();
    await jest.advanceTimersByTimeAsync(1000);
    services.keyValueStore.writtenKeys.length = 0;

    void signOut();
    await jest.advanceTimersByTimeAsync(60_000);

    expect(services.keyValueStore.writtenKeys).toEqual([]);
  });
});

describe('resetPassword', () => {
  it('signs in', async () => {
    const services = createTestServices();
    const { email } = services.server.apiServer.createAccount().user;
    const sessionStore = await restartApp(services);
    await sessionStore.getState().requestPasswordReset(email);

    await sessionStore
      .getState()
      .resetPassword({ email, code: RESET_CODE, newPassword: 'new-pass' });

    expect(getSignedInAccount(sessionStore).user.email).toBe('swimmer@example.com');
  });
});

describe('deleteAccount', () => {
  it("erases that user's data on the phone and no other user's", async () => {
    const { services, deleteAccount } = await startPhoneWithQueue();
    await services.keyValueStore.setItem('users/user-2/formatVersion', '1');

    await deleteAccount(CREDENTIALS.password);
    await jest.advanceTimersByTimeAsync(60_000);

    expect(await services.keyValueStore.getAllKeys()).toEqual([
      'installMarker',
      'users/user-2/formatVersion',
    ]);
  });

  it('does not report an expired session when a 401 arrives before its response', async () => {
    const { services, sessionStore, account, deleteAccount } = await startPhoneWithQueue();
    services.server.delayMs = 500;
    void deleteAccount(CREDENTIALS.password);
    await jest.advanceTimersByTimeAsync(0);
    services.server.delayMs = 0;

    await account.backupStore.getState().runBackup();
    await jest.advanceTimersByTimeAsync(500);

    expect(sessionStore.getState().status).toEqual({ kind: 'account_deleted' });
  });

  it('erases the data on another signed-in phone', async () => {
    const { services, serverAccount } = await startSignedInPhone();

    services.server.apiServer.accounts.deleteAccount(serverAccount);
    await jest.advanceTimersByTimeAsync(0);

    expect(await services.keyValueStore.getAllKeys()).toEqual(['installMarker']);
  });

  it('deletes the shared files', async () => {
    const { services, deleteAccount } = await startSignedInPhone();

    await deleteAccount(CREDENTIALS.password);

    expect(services.deleteSharedFiles).toHaveBeenCalledTimes(1);
  });

  it('completes an interrupted erasure at the next launch', async () => {
    const { services, account, deleteAccount } = await startSignedInPhone();
    account.stopBackgroundWork();
    services.keyValueStore.killProcessAfter(1);
    await expect(deleteAccount(CREDENTIALS.password)).rejects.toThrow(StorageWriteError);
    services.keyValueStore.restartProcess();

    await restartApp(services);

    expect(await services.keyValueStore.getAllKeys()).toEqual(['installMarker']);
  });

  it('keeps the session after an incorrect password', async () => {
    const { sessionStore, deleteAccount } = await startSignedInPhone();

    await expect(deleteAccount('incorrect')).rejects.toMatchObject({ status: 403 });

    expect(sessionStore.getState().status.kind).toBe('signed_in');
  });
});
