import { deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';

import type { SecureStore } from '../Services';

export const secureStore: SecureStore = {
  getItem: getItemAsync,
  setItem: setItemAsync,
  deleteItem: deleteItemAsync,
};
