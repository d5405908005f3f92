import { combineSubscriptions } from '../services/combineSubscriptions';
import type { Session } from '../services/storage/sessionStorage';
import { startLiveUpdates } from '../services/sync/liveUpdates';

import type { AccountDependencies } from './AccountDependencies';
import { type BackupStore, createBackupStore } from './backupStore';
import { createMeterStores, type MeterStores } from './meter/meterStores';

/** A signed-in user's stores. They are created at sign-in and dropped at sign-out. */
export interface Account extends Session, AccountDependencies {
  backupStore: BackupStore;
  meter: MeterStores;
  stopBackgroundWork: () => void;
}

export function startAccount(session: Session, dependencies: AccountDependencies): Account {
  const backupStore = createBackupStore(dependencies);
  const meter = createMeterStores(dependencies);
  const stopBackgroundWork = combineSubscriptions([
    backupStore.getState().startAutomaticBackup(),
    startLiveUpdates(dependencies.services, session.token, backupStore.getState().runBackup),
    meter.startMeterStores(),
  ]);

  return { ...session, ...dependencies, backupStore, meter, stopBackgroundWork };
}
