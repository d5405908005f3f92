import Constants from 'expo-constants';
import { Platform } from 'react-native';

import type { Services } from '../../Services';

import { NativeMap } from './NativeMap';

/** Google Maps crashes the app when it mounts without an API key. Apple Maps needs none. */
export function selectMapView(): Services['MapView'] {
  const hasGoogleMapsKey = Constants.expoConfig?.extra?.hasGoogleMapsKey === true;
  return Platform.OS === 'android' && !hasGoogleMapsKey ? null : NativeMap;
}
