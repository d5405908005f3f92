import {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  deleteItemAsync,
  getItemAsync,
  setItemAsync,
} from 'expo-secure-store';

import type { SecureStore } from '../Services';

/** By default, iOS denies access while the phone is locked, and copies the token to a new device. */
const WRITE_OPTIONS = { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const secureStore: SecureStore = {
  getItem: getItemAsync,
  setItem: (key, value) => setItemAsync(key, value, WRITE_OPTIONS),
  deleteItem: deleteItemAsync,
};
