import axios, { AxiosError, getAdapter } from 'axios';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { combineSubscriptions } from '../../services/combineSubscriptions';
import type { DeviceEvents, ServerConnection, Services } from '../../services/Services';
import type { KeyValueStore } from '../../services/storage/KeyValueStore';

export type PhoneFaultStore = StoreApi<{ isOffline: boolean; isStorageFull: boolean }>;

export function createPhoneFaultStore(): PhoneFaultStore {
  return createStore(() => ({ isOffline: false, isStorageFull: false }));
}

/** Returns `services` with a network and a storage that fail while `faultStore` says so. */
export function applyPhoneFaults(services: Services, faultStore: PhoneFaultStore): Services {
  return {
    ...services,
    server: wrapServer(services.server, faultStore),
    keyValueStore: wrapStorage(services.keyValueStore, faultStore),
    deviceEvents: wrapEvents(services.deviceEvents, faultStore),
  };
}

function wrapServer(server: ServerConnection, faultStore: PhoneFaultStore): ServerConnection {
  const sendRequest = getAdapter(axios.defaults.adapter);
  return {
    ...server,
    async httpAdapter(config) {
      if (!faultStore.getState().isOffline) return sendRequest(config);
      throw new AxiosError('isOffline is true', AxiosError.ERR_NETWORK, config);
    },
  };
}

function wrapStorage(storage: KeyValueStore, faultStore: PhoneFaultStore): KeyValueStore {
  function checkFreeSpace(): void {
    if (faultStore.getState().isStorageFull) throw new Error('isStorageFull is true');
  }

  return {
    ...storage,
    async setItem(key, value) {
      checkFreeSpace();
      await storage.setItem(key, value);
    },
    async multiSet(entries) {
      checkFreeSpace();
      await storage.multiSet(entries);
    },
  };
}

function wrapEvents(events: DeviceEvents, faultStore: PhoneFaultStore): DeviceEvents {
  return {
    ...events,
    subscribeToNetwork(listener) {
      return combineSubscriptions([
        events.subscribeToNetwork(listener),
        faultStore.subscribe(({ isOffline }, previous) => {
          if (isOffline !== previous.isOffline) listener(!isOffline);
        }),
      ]);
    },
  };
}
