import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Language } from '../domain/entities';
import { createDefaultSettings } from '../domain/settings';
import {
  type Credentials,
  type PasswordReset,
  postDeleteAccount,
  postLogin,
  postRequestPasswordReset,
  postResetPassword,
  postSignup,
  type SessionResponse,
} from '../services/api/authApi';
import { createHttpClient } from '../services/api/httpClient';
import type { Services } from '../services/Services';
import type { PullState } from '../services/storage/AccountData';
import { LocalDatabase } from '../services/storage/LocalDatabase';
import {
  deleteSession,
  deleteSessionAndData,
  readSession,
  type Session,
  writeSession,
} from '../services/storage/sessionStorage';
import { UserStorage } from '../services/storage/UserStorage';
import { storeRemoteRecords } from '../services/sync/pullChanges';
import { TokenRevoker } from '../services/sync/TokenRevoker';

import { type Account, startAccount } from './account';

/** A new account has nothing to restore. */
const NEW_ACCOUNT_PULL_STATE: PullState = { cursor: null, isRestored: true, exportLinks: [] };

type SessionStatus =
  | { kind: 'loading' }
  | { kind: 'signed_out'; expiredEmail: string | null }
  | { kind: 'account_deleted' }
  | { kind: 'signed_in'; account: Account };

export interface SessionState {
  status: SessionStatus;
  restoreSession: () => Promise<void>;
  signUp: (credentials: Credentials, language: Language) => Promise<void>;
  signIn: (credentials: Credentials) => Promise<void>;
  /** Keeps the user's data and queue on the phone for their next sign-in. */
  signOut: () => Promise<void>;
  /** Asks the server to email a reset code. It succeeds whether or not the account exists. */
  requestPasswordReset: (email: string) => Promise<void>;
  /** Sets the new password and signs in. */
  resetPassword: (reset: PasswordReset) => Promise<void>;
  /** Deletes the account on the server, and then its data on this phone. */
  deleteAccount: (password: string) => Promise<void>;
}

export type SessionStore = StoreApi<SessionState>;

export function selectAccount({ status }: SessionState): Account | null {
  return status.kind === 'signed_in' ? status.account : null;
}

export function selectExpiredEmail({ status }: SessionState): string | null {
  return status.kind === 'signed_out' ? status.expiredEmail : null;
}

export function createSessionStore(services: Services): SessionStore {
  const anonymousHttp = createHttpClient(services.server);
  const tokenRevoker = new TokenRevoker(services);
  // A session ends completely before the next starts, so a user's storage never has two writers.
  const mutex = new Mutex();

  const store = createStore<SessionState>(() => ({
    status: { kind: 'loading' },
    restoreSession,
    signUp,
    signIn: async (credentials) => startSession(await postLogin(anonymousHttp, credentials)),
    signOut,
    requestPasswordReset: (email) => postRequestPasswordReset(anonymousHttp, { email }),
    resetPassword: async (reset) => startSession(await postResetPassword(anonymousHttp, reset)),
    deleteAccount,
  }));

  function getAccount(): Account | null {
    return selectAccount(store.getState());
  }

  function openDatabase(userId: string): Promise<LocalDatabase> {
    return LocalDatabase.open(new UserStorage(services.keyValueStore, userId), services.clock);
  }

  function restoreSession(): Promise<void> {
    void tokenRevoker.revokeTokens();
    return mutex.runExclusive(async () => {
      if (getAccount()) return;

      const session = await readSession(services);
      if (session) activateAccount(session, await openDatabase(session.user.id));
      else store.setState({ status: { kind: 'signed_out', expiredEmail: null } });
    });
  }

  async function signUp(credentials: Credentials, language: Language): Promise<void> {
    const settings = createDefaultSettings({ ...services.getRegionalSettings(), language });
    const response = await postSignup(anonymousHttp, { ...credentials, settings });
    await startSession(response, { isNewAccount: true });
  }

  function startSession(
    { settings, ...session }: SessionResponse,
    { isNewAccount = false } = {},
  ): Promise<void> {
    return mutex.runExclusive(async () => {
      if (getAccount()) return;

      const database = await openDatabase(session.user.id);
      await database.runExclusive(async (records) => {
        await storeRemoteRecords(records, 'settings', [settings]);
        if (isNewAccount) await records.writeState('pullState', NEW_ACCOUNT_PULL_STATE);
      });
      await writeSession(services, session);
      activateAccount(session, database);
    });
  }

  function activateAccount(session: Session, database: LocalDatabase): void {
    const http = createHttpClient(services.server, {
      token: session.token,
      onUnauthorized: (reason) => {
        const sessionEnd =
          reason === 'account_deleted'
            ? eraseAccount(account)
            : endSession(account, session.user.email);
        sessionEnd.catch(services.crashReporter.recordError);
      },
    });
    const account = startAccount(session, { services, database, http });
    store.setState({ status: { kind: 'signed_in', account } });
  }

  async function signOut(): Promise<void> {
    const account = getAccount();
    if (!account) return;

    await endSession(account, null);
    await tokenRevoker.revokeTokens([account.token]);
  }

  async function deleteAccount(password: string): Promise<void> {
    const account = getAccount();
    if (!account) return;

    await postDeleteAccount(account.http, { password });
    await eraseAccount(account);
  }

  function endSession(account: Account, expiredEmail: string | null): Promise<void> {
    return mutex.runExclusive(async () => {
      // A late 401 for an earlier session must not end the current one.
      if (getAccount() !== account) return;

      await deleteSession(services);
      await deactivateAccount(account, { kind: 'signed_out', expiredEmail });
    });
  }

  function eraseAccount(account: Account): Promise<void> {
    return mutex.runExclusive(async () => {
      if (getAccount() !== account) return;

      await deactivateAccount(account, { kind: 'account_deleted' });
      await deleteSessionAndData(services, account).finally(services.deleteSharedFiles);
    });
  }

  function deactivateAccount(account: Account, status: SessionStatus): Promise<void> {
    account.stopBackgroundWork();
    store.setState({ status });
    return account.database.close();
  }

  return store;
}
