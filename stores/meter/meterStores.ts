import { combineSubscriptions } from '../../services/combineSubscriptions';
import type { Unsubscribe } from '../../services/Services';
import type { AccountDependencies } from '../AccountDependencies';

import { type BluetoothStore, createBluetoothStore } from './bluetoothStore';
import { type ClearFlashStore, createClearFlashStore } from './clearFlashStore';
import { type ConnectionStore, createConnectionStore } from './connectionStore';
import { MeterSession } from './MeterSession';
import { createPairingStore, type PairingStore } from './pairingStore';
import { createScanStore, type ScanStore } from './scanStore';
import { createSyncStore, type SyncStore } from './syncStore';
import { createTransferStore, type TransferStore } from './transferStore';

/** One store for each concern, so that progress re-renders only the screen that shows it. */
export interface MeterStores {
  bluetoothStore: BluetoothStore;
  scanStore: ScanStore;
  pairingStore: PairingStore;
  connectionStore: ConnectionStore;
  syncStore: SyncStore;
  clearFlashStore: ClearFlashStore;
  transferStore: TransferStore;
  /** Follows Bluetooth and keeps the active meter connected. Stopping also releases the meter. */
  startMeterStores: () => Unsubscribe;
}

export function createMeterStores(dependencies: AccountDependencies): MeterStores {
  const session = new MeterSession(dependencies);
  const bluetoothStore = createBluetoothStore(dependencies.services);
  const pairingStore = createPairingStore(dependencies, session);
  const connectionStore = createConnectionStore(dependencies, session, bluetoothStore);

  function startMeterStores(): Unsubscribe {
    return combineSubscriptions([
      bluetoothStore.getState().startMonitoring(),
      connectionStore.getState().startAutomaticConnection(),
    ]);
  }

  return {
    bluetoothStore,
    scanStore: createScanStore(dependencies.services, bluetoothStore, pairingStore),
    pairingStore,
    connectionStore,
    syncStore: createSyncStore(dependencies, session),
    clearFlashStore: createClearFlashStore(dependencies, session, connectionStore),
    transferStore: createTransferStore(dependencies, session),
    startMeterStores,
  };
}
