import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Language } from '../domain/entities';
import { createDefaultSettings } from '../domain/settings';
import { ApiError } from '../services/api/ApiError';
import {
  type Credentials,
  postLogin,
  postLogout,
  postSignup,
  type SessionResponse,
} from '../services/api/authApi';
import { createHttpClient } from '../services/api/httpClient';
import type { Services } from '../services/Services';
import { LocalDatabase } from '../services/storage/LocalDatabase';
import {
  deleteSession,
  readSession,
  type Session,
  writeSession,
} from '../services/storage/sessionStorage';
import { UserStorage } from '../services/storage/UserStorage';
import { storeRemoteRecords } from '../services/sync/pullChanges';
import { type Account, startAccount } from './account';

export type SessionStatus =
  | { kind: 'loading' }
  | { kind: 'signed_out'; expiredEmail: string | null }
  | { kind: 'signed_in'; account: Account };

export interface SessionState {
  status: SessionStatus;
  restoreSession: () => Promise<void>;
  signUp: (credentials: Credentials, language: Language) => Promise<void>;
  signIn: (credentials: Credentials) => Promise<void>;
  /** Keeps the user's data and queue on the phone for their next sign-in. */
  signOut: () => Promise<void>;
}

export type SessionStore = StoreApi<SessionState>;

export function selectAccount({ status }: SessionState): Account | null {
  return status.kind === 'signed_in' ? status.account : null;
}

export function createSessionStore(services: Services): SessionStore {
  const anonymousHttp = createHttpClient(services.server);

  const store = createStore<SessionState>(() => ({
    status: { kind: 'loading' },
    restoreSession,
    signUp,
    signIn: async (credentials) => startSession(await postLogin(anonymousHttp, credentials)),
    signOut,
  }));

  function openDatabase(userId: string): Promise<LocalDatabase> {
    return LocalDatabase.open(new UserStorage(services.keyValueStore, userId), services.clock);
  }

  async function restoreSession(): Promise<void> {
    const session = await readSession(services);
    if (session) {
      activateAccount(session, await openDatabase(session.user.id));
    } else {
      store.setState({ status: { kind: 'signed_out', expiredEmail: null } });
    }
  }

  async function signUp(credentials: Credentials, language: Language): Promise<void> {
    const settings = createDefaultSettings({ ...services.getRegionalSettings(), language });
    await startSession(await postSignup(anonymousHttp, { ...credentials, settings }));
  }

  async function startSession({ settings, ...session }: SessionResponse): Promise<void> {
    const database = await openDatabase(session.user.id);
    await database.runExclusive((records) => storeRemoteRecords(records, 'settings', [settings]));
    await writeSession(services, session);
    activateAccount(session, database);
  }

  function activateAccount({ token, user }: Session, database: LocalDatabase): void {
    const http = createHttpClient(services.server, {
      token,
      onUnauthorized: () =>
        void endSession(account, user.email).catch(services.crashReporter.recordError),
    });
    const account = startAccount(user, { services, database, http });
    store.setState({ status: { kind: 'signed_in', account } });
  }

  async function signOut(): Promise<void> {
    const account = selectAccount(store.getState());
    if (!account) return;

    await endSession(account, null);
    try {
      await postLogout(account.http);
    } catch (error) {
      // Signing out works offline: the phone has discarded the token, and the server's copy expires.
      if (!(error instanceof ApiError)) throw error;
    }
  }

  async function endSession(account: Account, expiredEmail: string | null): Promise<void> {
    // A late 401 for an earlier session must not end the current one.
    if (selectAccount(store.getState()) !== account) return;

    account.stopBackgroundWork();
    store.setState({ status: { kind: 'signed_out', expiredEmail } });
    await deleteSession(services);
  }

  return store;
}
