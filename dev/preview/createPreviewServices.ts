import { randomUUID } from 'expo-crypto';
import { maybeCompleteAuthSession } from 'expo-web-browser';

import { systemClock } from '../../services/clock';
import type { MeterLink } from '../../services/meter/MeterLink';
import { createBrowser } from '../../services/native/browser';
import { locationProvider } from '../../services/native/locationProvider';
import type { Services } from '../../services/Services';
import { DEVELOPMENT_PORTS, getLoopbackUrl } from '../ports';

import { getBrowserRegionalSettings, isBrowserClock24Hour } from './browserRegion';
import {
  browserEvents,
  browserKeyValueStore,
  browserSecureStore,
  browserSpeech,
  downloadFile,
} from './browserServices';
import { PreviewMap } from './map/PreviewMap';

/** Set it to `false` and reload to see the app as on Android without a Google Maps key. */
const HAS_MAP_STORAGE_KEY = 'preview.hasMap';

function doNothing(): void {}

export function createPreviewServices(meterLink: MeterLink): Services {
  // In the pop-up that an authorization page returns to, this posts the result to the opener.
  maybeCompleteAuthSession();

  return {
    server: {
      baseUrl: process.env.EXPO_PUBLIC_PREVIEW_API_URL ?? getLoopbackUrl(DEVELOPMENT_PORTS.api),
      openSocket: (url) => new WebSocket(url),
    },
    keyValueStore: browserKeyValueStore,
    secureStore: browserSecureStore,
    meterLink,
    clock: systemClock,
    generateId: randomUUID,
    getRegionalSettings: getBrowserRegionalSettings,
    uses24HourClock: isBrowserClock24Hour,
    deviceEvents: browserEvents,
    crashReporter: { recordError: (error) => console.error(error) },
    speech: browserSpeech,
    haptics: { playSuccess: doNothing, playTick: doNothing },
    locationProvider,
    MapView: localStorage.getItem(HAS_MAP_STORAGE_KEY) === 'false' ? null : PreviewMap,
    browser: createBrowser(`${window.location.origin}/`),
    shareFile: downloadFile,
    deleteSharedFiles: doNothing,
    setSystemAppearance: doNothing,
    keepScreenAwake: () => doNothing,
    openSystemSettings: async (page) => console.info(`A phone opens its ${page} settings here`),
  };
}
