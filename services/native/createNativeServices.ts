import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { Appearance } from 'react-native';

import { systemClock } from '../clock';
import type { Services } from '../Services';

import { createBleMeterLink } from './ble/createBleMeterLink';
import { createBrowser } from './browser';
import { createCrashReporter } from './crashReporter';
import { deviceEvents } from './deviceEvents';
import { haptics } from './haptics';
import { keepScreenAwake } from './keepScreenAwake';
import { locationProvider } from './locationProvider';
import { selectMapView } from './map/selectMapView';
import { getRegionalSettings, uses24HourClock } from './region';
import { secureStore } from './secureStore';
import { deleteSharedFiles, shareFile } from './sharedFiles';
import { speech } from './speech';
import { openSystemSettings } from './systemSettings';

export function createNativeServices(apiUrl: string): Services {
  return {
    server: { baseUrl: apiUrl, openSocket: (url) => new WebSocket(url) },
    keyValueStore: AsyncStorage,
    secureStore,
    meterLink: createBleMeterLink(AsyncStorage),
    clock: systemClock,
    generateId: randomUUID,
    getRegionalSettings,
    uses24HourClock,
    deviceEvents,
    crashReporter: createCrashReporter(),
    speech,
    haptics,
    locationProvider,
    MapView: selectMapView(),
    browser: createBrowser(),
    shareFile,
    deleteSharedFiles,
    setSystemAppearance: (appearance) =>
      Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance),
    keepScreenAwake,
    openSystemSettings,
  };
}
