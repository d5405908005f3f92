import { hasServicesEnabledAsync } from 'expo-location';
import { AppState } from 'react-native';
import { BleManager, State } from 'react-native-ble-plx';

import { ListenerSet } from '../../meter/ListenerSet';
import { MeterError } from '../../meter/MeterError';
import { allowsConnection, type BluetoothState, type MeterLink } from '../../meter/MeterLink';
import { waitForDelay } from '../../meter/waitForDelay';
import type { KeyValueStore } from '../../storage/KeyValueStore';

import { BleScanner } from './BleScanner';
import { createBluetoothPermission, requiresLocation } from './bluetoothPermission';
import { connectToDevice } from './connectToDevice';

const UNKNOWN_STATE_TIMEOUT_MS = 5000;

const BLUETOOTH_STATES: Record<State, BluetoothState> = {
  [State.Unknown]: 'unknown',
  [State.Resetting]: 'unknown',
  [State.Unsupported]: 'unsupported',
  [State.Unauthorized]: 'permission_denied',
  [State.PoweredOff]: 'powered_off',
  [State.PoweredOn]: 'ready',
};

interface Radio {
  manager: BleManager;
  scanner: BleScanner;
}

/** `MeterLink` on react-native-ble-plx. */
export function createBleMeterLink(keyValueStore: KeyValueStore): MeterLink {
  const permission = createBluetoothPermission(keyValueStore);
  const stateListeners = new ListenerSet();
  let radio: Radio | undefined;

  // Location services can be switched in quick settings, without the app leaving the foreground.
  if (requiresLocation()) AppState.addEventListener('focus', () => stateListeners.emit());

  /** The first call shows the permission prompt on iOS. */
  function getRadio(): Radio {
    if (!radio) {
      const manager = new BleManager();
      manager.onStateChange(() => stateListeners.emit());
      radio = { manager, scanner: new BleScanner(manager) };
    }
    return radio;
  }

  async function getBluetoothState(): Promise<BluetoothState> {
    const permissionStatus = await permission.getStatus();
    if (permissionStatus !== 'granted') return permissionStatus;

    const state = BLUETOOTH_STATES[await getRadio().manager.state()];
    if (state !== 'ready' || !requiresLocation()) return state;
    return (await hasServicesEnabledAsync()) ? 'ready' : 'location_off';
  }

  async function waitForKnownState(): Promise<BluetoothState> {
    const stateChange = new AbortController();
    const unsubscribe = stateListeners.subscribe(() => stateChange.abort());
    try {
      const state = await getBluetoothState();
      if (state !== 'unknown') return state;
      await waitForDelay(UNKNOWN_STATE_TIMEOUT_MS, stateChange.signal);
      return await getBluetoothState();
    } finally {
      unsubscribe();
    }
  }

  async function requireRadio(isSufficient: (state: BluetoothState) => boolean): Promise<Radio> {
    const state = await waitForKnownState();
    if (isSufficient(state)) return getRadio();
    throw new MeterError('bluetooth_unavailable', `The Bluetooth state is ${state}`);
  }

  return {
    getBluetoothState,
    subscribeToBluetoothState: stateListeners.subscribe,
    async requestPermission() {
      await permission.requestPermission();
      getRadio();
    },
    async scanForMeters(options) {
      const { scanner } = await requireRadio((state) => state === 'ready');
      await scanner.scanForMeters(options);
    },
    async connect(deviceId, signal) {
      const { manager, scanner } = await requireRadio(allowsConnection);
      await scanner.waitForStop();
      return connectToDevice(manager, deviceId, signal);
    },
  };
}
