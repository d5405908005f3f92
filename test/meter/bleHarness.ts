import { AppState, PermissionsAndroid, Platform } from 'react-native';
import { BleManager } from 'react-native-ble-plx';

import { createBleMeterLink } from '../../services/native/ble/createBleMeterLink';
import { MemoryKeyValueStore } from '../MemoryKeyValueStore';

import { MockBleModule } from './MockBleModule';

let mockBleModule: MockBleModule;

jest.mock('expo-location', () => ({ hasServicesEnabledAsync: jest.fn() }));
jest.mock('react-native', () => ({
  AppState: { addEventListener: jest.fn() },
  Platform: {},
  PermissionsAndroid: { check: jest.fn(), requestMultiple: jest.fn() },
}));
jest.mock('react-native-ble-plx/src/BleModule', () => ({
  get BleModule() {
    return mockBleModule;
  },
  EventEmitter: jest.fn(() => mockBleModule),
}));

/** The ble-plx adapter on a new phone. On iOS, `isPermitted` means that the user has been asked. */
export async function createBlePhone(
  platform: 'ios' | 'android',
  { apiLevel = 34, isPermitted = true, isLocationOn = true } = {},
) {
  await BleManager.sharedInstance?.destroy();
  mockBleModule = new MockBleModule(platform);
  Object.assign(Platform, { OS: platform, Version: apiLevel });
  const permissions = jest.mocked(PermissionsAndroid);
  permissions.check.mockResolvedValue(isPermitted);
  permissions.requestMultiple.mockReset().mockResolvedValue({});
  jest.requireMock('expo-location').hasServicesEnabledAsync.mockResolvedValue(isLocationOn);

  const keyValueStore = new MemoryKeyValueStore();
  if (platform === 'ios' && isPermitted) {
    await createBleMeterLink(keyValueStore).requestPermission();
  }
  return {
    link: createBleMeterLink(keyValueStore),
    native: mockBleModule,
    permissions,
    appState: jest.mocked(AppState),
  };
}
