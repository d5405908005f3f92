import {
  Accuracy,
  getCurrentPositionAsync,
  requestForegroundPermissionsAsync,
} from 'expo-location';

import type { LocationProvider } from '../Services';

export const locationProvider: LocationProvider = {
  async getCurrentLocation() {
    const permission = await requestForegroundPermissionsAsync();
    if (!permission.granted) return 'permission_denied';

    // The request rejects when location services are off or there is no fix.
    const position = await getCurrentPositionAsync({ accuracy: Accuracy.Balanced }).catch(
      () => null,
    );
    return position
      ? { lat: position.coords.latitude, lon: position.coords.longitude }
      : 'unavailable';
  },
};
