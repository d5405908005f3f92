import { openSettings, sendIntent } from 'expo-linking';
import { Platform } from 'react-native';

import type { Services } from '../Services';

const ANDROID_INTENTS = {
  bluetooth: 'android.settings.BLUETOOTH_SETTINGS',
  location: 'android.settings.LOCATION_SOURCE_SETTINGS',
};

export const openSystemSettings: Services['openSystemSettings'] = (page) => {
  if (Platform.OS === 'android' && page !== 'app') return sendIntent(ANDROID_INTENTS[page]);
  return openSettings();
};
