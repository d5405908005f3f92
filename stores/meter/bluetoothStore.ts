import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { combineSubscriptions } from '../../services/combineSubscriptions';
import { allowsConnection, type BluetoothState } from '../../services/meter/MeterLink';
import type { Services, Unsubscribe } from '../../services/Services';

/** Whether the app may use the radio now. */
export interface BluetoothStoreState {
  bluetoothState: BluetoothState;
  isForeground: boolean;
  /** Shows the system prompt, so call it only from a tap. */
  requestPermission: () => Promise<void>;
  startMonitoring: () => Unsubscribe;
}

export type BluetoothStore = StoreApi<BluetoothStoreState>;

export function selectCanConnect({ bluetoothState, isForeground }: BluetoothStoreState): boolean {
  return isForeground && allowsConnection(bluetoothState);
}

export function selectCanScan({ bluetoothState, isForeground }: BluetoothStoreState): boolean {
  return isForeground && bluetoothState === 'ready';
}

export function createBluetoothStore(services: Services): BluetoothStore {
  const { meterLink, deviceEvents, crashReporter } = services;
  // Keeps a slow read from overwriting the result of a later one.
  const mutex = new Mutex();

  const store = createStore<BluetoothStoreState>(() => ({
    bluetoothState: 'unknown',
    isForeground: true,
    requestPermission,
    startMonitoring,
  }));

  function refreshState(): Promise<void> {
    return mutex
      .runExclusive(async () =>
        store.setState({ bluetoothState: await meterLink.getBluetoothState() }),
      )
      .catch(crashReporter.recordError);
  }

  async function requestPermission(): Promise<void> {
    await meterLink.requestPermission().catch(crashReporter.recordError);
    await refreshState();
  }

  function startMonitoring(): Unsubscribe {
    void refreshState();
    return combineSubscriptions([
      meterLink.subscribeToBluetoothState(refreshState),
      deviceEvents.subscribeToForeground((isForeground) => {
        store.setState({ isForeground });
        // No event reports a permission or location setting that was changed in system settings.
        if (isForeground) void refreshState();
      }),
    ]);
  }

  return store;
}
