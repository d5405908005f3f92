import type { User } from '../api/authApi';
import type { Services } from '../Services';

const SESSION_KEY = 'session';
const INSTALL_MARKER_KEY = 'installMarker';

export interface Session {
  token: string;
  user: User;
}

type Stores = Pick<Services, 'keyValueStore' | 'secureStore'>;

/** The iOS keychain outlives the app, so a session without the install marker is discarded. */
export async function readSession(stores: Stores): Promise<Session | null> {
  if ((await stores.keyValueStore.getItem(INSTALL_MARKER_KEY)) === null) {
    await deleteSession(stores);
    return null;
  }
  const json = await stores.secureStore.getItem(SESSION_KEY);
  return json === null ? null : JSON.parse(json);
}

export async function writeSession(stores: Stores, session: Session): Promise<void> {
  await stores.secureStore.setItem(SESSION_KEY, JSON.stringify(session));
  await stores.keyValueStore.setItem(INSTALL_MARKER_KEY, 'true');
}

export function deleteSession(stores: Stores): Promise<void> {
  return stores.secureStore.deleteItem(SESSION_KEY);
}
