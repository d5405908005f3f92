import { delMany, get, getMany, keys, set, setMany } from 'idb-keyval';

import type {
  DeviceEvents,
  SecureStore,
  SharedFile,
  Speech,
  Unsubscribe,
} from '../../services/Services';
import type { KeyValueStore } from '../../services/storage/KeyValueStore';

/** On IndexedDB, because AsyncStorage's web version is localStorage, which holds only 5 MiB. */
export const browserKeyValueStore: KeyValueStore = {
  getItem: async (key) => (await get<string>(key)) ?? null,
  async multiGet(storageKeys) {
    const values = await getMany<string>(storageKeys);
    return storageKeys.map((key, index) => [key, values[index] ?? null]);
  },
  setItem: set,
  multiSet: setMany,
  multiRemove: delMany,
  getAllKeys: keys<string>,
};

export const browserSecureStore: SecureStore = {
  getItem: async (key) => localStorage.getItem(key),
  setItem: async (key, value) => localStorage.setItem(key, value),
  deleteItem: async (key) => localStorage.removeItem(key),
};

export const browserEvents: DeviceEvents = {
  subscribeToNetwork: (listener) =>
    subscribeToWindow(['online', 'offline'], () => listener(navigator.onLine)),
  subscribeToForeground: (listener) =>
    subscribeToWindow(['visibilitychange'], () => listener(!document.hidden)),
};

/** A browser without voices ends every utterance with an error, which counts as spoken here. */
export const browserSpeech: Speech = {
  speakText: (text, language) =>
    new Promise((resolve) => {
      const utterance = new SpeechSynthesisUtterance(text);
      utterance.lang = language;
      utterance.onend = () => resolve();
      utterance.onerror = () => resolve();
      speechSynthesis.speak(utterance);
    }),
  stopSpeaking: () => speechSynthesis.cancel(),
};

export async function downloadFile({ name, mimeType, content }: SharedFile): Promise<void> {
  const link = document.createElement('a');
  link.download = name;
  link.href = URL.createObjectURL(new Blob([content.slice()], { type: mimeType }));
  link.click();
  URL.revokeObjectURL(link.href);
}

function subscribeToWindow(eventNames: string[], listener: () => void): Unsubscribe {
  eventNames.forEach((name) => window.addEventListener(name, listener));
  return () => eventNames.forEach((name) => window.removeEventListener(name, listener));
}
