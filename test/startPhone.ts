import type { Services } from '../services/Services';
import { createSessionStore, selectAccount, type SessionStore } from '../stores/sessionStore';

import { CREDENTIALS } from './FakeApiServer';

export function getSignedInAccount(sessionStore: SessionStore) {
  const account = selectAccount(sessionStore.getState());
  if (!account) throw new Error('status.kind must be signed_in');
  return account;
}

/** The app without its screens: signed in, backed up once, and with its background work running. */
export async function startPhone(services: Services, credentials = CREDENTIALS) {
  const sessionStore = createSessionStore(services);
  await sessionStore.getState().signIn(credentials);
  const account = getSignedInAccount(sessionStore);
  await account.backupStore.getState().runBackup();
  return { sessionStore, account };
}

/** Leaves a session and the account's data in the phone's storage, as an earlier launch would. */
export async function signInOnce(services: Services, credentials = CREDENTIALS) {
  const { account } = await startPhone(services, credentials);
  account.stopBackgroundWork();
  await account.database.close();
}
