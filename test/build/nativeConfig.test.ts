import { readFileSync } from 'node:fs';

import { runExpo } from './runExpo';

const config = JSON.parse(runExpo(['config', '--type=introspect', '--json']));
const { android, ios } = config._internal.modResults;
const { manifest } = android.manifest;
const androidPermissions = [
  ...manifest['uses-permission'],
  ...(manifest['uses-permission-sdk-23'] ?? []),
]
  .map(({ $: attributes }) => attributes)
  .filter((attributes) => attributes['tools:node'] !== 'remove');

describe('Android', () => {
  it('requests only Bluetooth, location, network and vibration', () => {
    const names = androidPermissions.map((attributes) => attributes['android:name']);

    expect(names.sort()).toEqual([
      'android.permission.ACCESS_COARSE_LOCATION',
      'android.permission.ACCESS_FINE_LOCATION',
      'android.permission.BLUETOOTH',
      'android.permission.BLUETOOTH_ADMIN',
      'android.permission.BLUETOOTH_CONNECT',
      'android.permission.BLUETOOTH_SCAN',
      'android.permission.INTERNET',
      'android.permission.VIBRATE',
    ]);
  });

  it('declares that scanning never derives a location', () => {
    expect(androidPermissions).toContainEqual(
      expect.objectContaining({
        'android:name': 'android.permission.BLUETOOTH_SCAN',
        'android:usesPermissionFlags': 'neverForLocation',
      }),
    );
  });

  it("raises AsyncStorage's size limit", () => {
    expect(android.gradleProperties).toContainEqual({
      type: 'property',
      key: 'AsyncStorage_db_size_in_MB',
      value: '1024',
    });
  });
});

describe('iOS', () => {
  it('requests only Bluetooth and location while in use', () => {
    const usageKeys = Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription'));

    expect(usageKeys.sort()).toEqual([
      'NSBluetoothAlwaysUsageDescription',
      // For finding Metro. A build phase of expo-dev-client removes it from release builds.
      'NSLocalNetworkUsageDescription',
      'NSLocationWhenInUseUsageDescription',
    ]);
  });

  it('requests no background mode', () => {
    expect(ios.infoPlist.UIBackgroundModes).toBeUndefined();
  });

  it.each([
    ['en', /swim meter/, /course/],
    ['ja', /スイムメーター/, /コース/],
    ['es', /medidor/, /recorrido/],
  ])('explains both permissions in %s', (language, bluetoothText, locationText) => {
    const texts = JSON.parse(readFileSync(config.locales[language], 'utf8')).ios;

    expect(texts).toEqual({
      NSBluetoothAlwaysUsageDescription: expect.stringMatching(bluetoothText),
      NSLocationWhenInUseUsageDescription: expect.stringMatching(locationText),
    });
  });
});
