import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { selectMapView } from './selectMapView';

jest.mock('expo-constants', () => ({}));
jest.mock('react-native', () => ({ Platform: {} }));
jest.mock('./NativeMap', () => ({ NativeMap: 'NativeMap' }));

it.each([
  ['ios', undefined, 'NativeMap'],
  ['android', true, 'NativeMap'],
  ['android', false, null],
  ['android', undefined, null],
])('on %s with hasGoogleMapsKey %s selects %s', (platform, hasGoogleMapsKey, expected) => {
  Platform.OS = platform;
  Constants.expoConfig = { extra: { hasGoogleMapsKey } };

  expect(selectMapView()).toBe(expected);
});
