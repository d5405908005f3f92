import type { User } from '../api/authApi';
import type { Services } from '../Services';

import { UserStorage } from './UserStorage';

const SESSION_KEY = 'session';
const UNREVOKED_TOKENS_KEY = 'unrevokedTokens';
const INSTALL_MARKER_KEY = 'installMarker';

export interface Session {
  token: string;
  user: User;
}

interface StoredSession extends Session {
  isAccountDeleted?: boolean;
}

type Stores = Pick<Services, 'keyValueStore' | 'secureStore'>;

/** The iOS keychain outlives the app, so a session without the install marker is discarded. */
export async function readSession(stores: Stores): Promise<Session | null> {
  if ((await stores.keyValueStore.getItem(INSTALL_MARKER_KEY)) === null) {
    await deleteSession(stores);
    return null;
  }
  const json = await stores.secureStore.getItem(SESSION_KEY);
  if (json === null) return null;

  const session: StoredSession = JSON.parse(json);
  if (!session.isAccountDeleted) return session;
  await deleteSessionAndData(stores, session);
  return null;
}

export async function writeSession(stores: Stores, session: Session): Promise<void> {
  await stores.secureStore.setItem(SESSION_KEY, JSON.stringify(session));
  await stores.keyValueStore.setItem(INSTALL_MARKER_KEY, 'true');
}

export function deleteSession(stores: Stores): Promise<void> {
  return stores.secureStore.deleteItem(SESSION_KEY);
}

/** Marks the session first, so that `readSession` completes an interrupted deletion. */
export async function deleteSessionAndData(
  stores: Stores,
  { token, user }: Session,
): Promise<void> {
  const markedSession: StoredSession = { token, user, isAccountDeleted: true };
  await stores.secureStore.setItem(SESSION_KEY, JSON.stringify(markedSession));
  await new UserStorage(stores.keyValueStore, user.id).removeAllValues();
  await deleteSession(stores);
}

export async function readUnrevokedTokens(stores: Stores): Promise<string[]> {
  return JSON.parse((await stores.secureStore.getItem(UNREVOKED_TOKENS_KEY)) ?? '[]');
}

export function writeUnrevokedTokens(stores: Stores, tokens: string[]): Promise<void> {
  return stores.secureStore.setItem(UNREVOKED_TOKENS_KEY, JSON.stringify(tokens));
}
