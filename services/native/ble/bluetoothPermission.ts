import { type Permission, PermissionsAndroid, Platform } from 'react-native';

import type { KeyValueStore } from '../../storage/KeyValueStore';

/** Android 12, which replaced the location permission with Bluetooth's own. */
const NEARBY_DEVICES_API_LEVEL = 31;
const IOS_REQUEST_KEY = 'hasRequestedBluetooth';

type PermissionStatus = 'granted' | 'permission_not_requested' | 'permission_denied';

interface BluetoothPermission {
  getStatus: () => Promise<PermissionStatus>;
  requestPermission: () => Promise<void>;
}

export function createBluetoothPermission(keyValueStore: KeyValueStore): BluetoothPermission {
  return Platform.OS === 'android' ? createAndroidPermission() : createIosPermission(keyValueStore);
}

/** From Android 12 on, the manifest's `neverForLocation` flag lifts this requirement. */
export function requiresLocation(): boolean {
  return Platform.OS === 'android' && Platform.Version < NEARBY_DEVICES_API_LEVEL;
}

function createAndroidPermission(): BluetoothPermission {
  const permissions: Permission[] = requiresLocation()
    ? ['android.permission.ACCESS_FINE_LOCATION']
    : ['android.permission.BLUETOOTH_SCAN', 'android.permission.BLUETOOTH_CONNECT'];
  // Android reveals that it will not prompt again only in its answer to a request.
  let isBlocked = false;

  return {
    async getStatus() {
      const results = await Promise.all(permissions.map((name) => PermissionsAndroid.check(name)));
      if (results.every(Boolean)) return 'granted';
      return isBlocked ? 'permission_denied' : 'permission_not_requested';
    },
    async requestPermission() {
      const results = await PermissionsAndroid.requestMultiple(permissions);
      isBlocked = Object.values(results).includes('never_ask_again');
    },
  };
}

/**
 * iOS prompts when the first BleManager is created, and ble-plx cannot read the status before that.
 * `granted` therefore only allows creating the manager, whose state then reports a refusal.
 */
function createIosPermission(keyValueStore: KeyValueStore): BluetoothPermission {
  return {
    async getStatus() {
      const hasRequested = (await keyValueStore.getItem(IOS_REQUEST_KEY)) !== null;
      return hasRequested ? 'granted' : 'permission_not_requested';
    },
    requestPermission: () => keyValueStore.setItem(IOS_REQUEST_KEY, 'true'),
  };
}
