import {
  Accuracy,
  getCurrentPositionAsync,
  requestForegroundPermissionsAsync,
} from 'expo-location';

import type { LocationProvider } from '../Services';

/** With a lower accuracy Android may not use GPS, which is the only source at a remote lake. */
const POSITION_OPTIONS = { accuracy: Accuracy.High };

export const locationProvider: LocationProvider = {
  async getCurrentLocation() {
    const permission = await requestForegroundPermissionsAsync();
    if (!permission.granted) return 'permission_denied';

    // The request rejects when location services are off or there is no fix.
    const position = await getCurrentPositionAsync(POSITION_OPTIONS).catch(() => null);
    return position
      ? { lat: position.coords.latitude, lon: position.coords.longitude }
      : 'unavailable';
  },
};
