import { createHttpClient } from '../services/api/httpClient';
import type { Services } from '../services/Services';
import { LocalDatabase } from '../services/storage/LocalDatabase';
import { UserStorage } from '../services/storage/UserStorage';
import { storeRemoteRecords } from '../services/sync/pullChanges';

import { createTestServices, type TestServices } from './createTestServices';
import { CREDENTIALS } from './FakeApiServer';

/**
 * The `AccountDependencies` of the user with `CREDENTIALS`, without automatic backup.
 * A second call with the same `services` is a restart of the app.
 */
export async function createTestDependencies<
  PhoneServices extends Services & Pick<TestServices, 'server'> = TestServices,
>(services = createTestServices() as Services as PhoneServices) {
  const { apiServer } = services.server;
  const serverAccount =
    apiServer.accounts.findByEmail(CREDENTIALS.email) ?? apiServer.createAccount();
  const { token, user, settings } = apiServer.accounts.createSession(serverAccount);

  const storage = new UserStorage(services.keyValueStore, user.id);
  const isFirstStart = (await storage.listKeys()).length === 0;
  const database = await LocalDatabase.open(storage, services.clock);
  if (isFirstStart) {
    await database.runExclusive((records) => storeRemoteRecords(records, 'settings', [settings]));
  }

  const http = createHttpClient(services.server, { token, onUnauthorized: jest.fn() });
  return { services, database, http, serverAccount };
}

export type TestDependencies = Awaited<ReturnType<typeof createTestDependencies<TestServices>>>;
