import type { User } from '../services/api/authApi';
import type { AccountDependencies } from './AccountDependencies';
import { type BackupStore, createBackupStore } from './backupStore';

/** A signed-in user's stores. They are created at sign-in and dropped at sign-out. */
export interface Account extends AccountDependencies {
  user: User;
  backupStore: BackupStore;
  stopBackgroundWork: () => void;
}

export function startAccount(user: User, dependencies: AccountDependencies): Account {
  const backupStore = createBackupStore(dependencies);
  const subscriptions = [backupStore.getState().startAutomaticBackup()];

  return {
    ...dependencies,
    user,
    backupStore,
    stopBackgroundWork: () => subscriptions.forEach((unsubscribe) => unsubscribe()),
  };
}
