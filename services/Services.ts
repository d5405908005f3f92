import type { AxiosAdapter } from 'axios';
import type { ComponentType } from 'react';

import type { Coordinate, Language, Settings } from '../domain/entities';
import type { RegionalSettings } from '../domain/settings';

import type { Clock } from './clock';
import type { MapViewProps } from './map';
import type { MeterLink } from './meter/MeterLink';
import type { KeyValueStore } from './storage/KeyValueStore';

export type Unsubscribe = () => void;

/** The subset of the standard WebSocket that live updates use. */
export type Socket = Pick<WebSocket, 'send' | 'close' | 'onopen' | 'onmessage' | 'onclose'>;

export interface ServerConnection {
  baseUrl: string;
  /** Replaces axios's HTTP transport. */
  httpAdapter?: AxiosAdapter;
  openSocket: (url: string) => Socket;
}

/** The keychain. On iOS its values can outlive the app's installation. */
export interface SecureStore {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  deleteItem: (key: string) => Promise<void>;
}

export interface CrashReporter {
  /** Records a non-fatal error, without user content. */
  recordError: (error: unknown) => void;
}

export interface DeviceEvents {
  subscribeToNetwork: (listener: (isOnline: boolean) => void) => Unsubscribe;
  subscribeToForeground: (listener: (isForeground: boolean) => void) => Unsubscribe;
}

export interface Speech {
  /** Resolves when the text has been spoken or stopped. */
  speakText: (text: string, language: Language) => Promise<void>;
  stopSpeaking: () => void;
}

export interface Haptics {
  playSuccess: () => void;
  playTick: () => void;
}

export interface LocationProvider {
  /** Asks for permission if it has not been asked yet. */
  getCurrentLocation: () => Promise<Coordinate | 'permission_denied' | 'unavailable'>;
}

export interface Browser {
  openPage: (url: string) => Promise<void>;
  /** The redirect URL that returns from an authorization page to the app. */
  returnUrl: string;
  /** Resolves to `returnUrl` with its query, or to null if the user closed the page. */
  openAuthorizationPage: (url: string) => Promise<string | null>;
}

export interface SharedFile {
  name: string;
  mimeType: string;
  content: string | Uint8Array;
}

/** Everything outside JavaScript that the app depends on. An entry point passes it to `App`. */
export interface Services {
  server: ServerConnection;
  keyValueStore: KeyValueStore;
  secureStore: SecureStore;
  meterLink: MeterLink;
  clock: Clock;
  generateId: () => string;
  getRegionalSettings: () => RegionalSettings;
  uses24HourClock: () => boolean;
  deviceEvents: DeviceEvents;
  crashReporter: CrashReporter;
  speech: Speech;
  haptics: Haptics;
  locationProvider: LocationProvider;
  /** Null where the platform's map is unavailable. */
  MapView: ComponentType<MapViewProps> | null;
  browser: Browser;
  shareFile: (file: SharedFile) => Promise<void>;
  /** Deletes the copies that `shareFile` leaves in the app's cache. */
  deleteSharedFiles: () => void;
  /** Sets the appearance of system views inside the app, such as the keyboard and pickers. */
  setSystemAppearance: (appearance: Settings['appearance']) => void;
  /** Keeps the screen on until the returned function is called. */
  keepScreenAwake: () => Unsubscribe;
  /** iOS can open only the app's own page, whichever `page` is. */
  openSystemSettings: (page: 'app' | 'bluetooth' | 'location') => Promise<void>;
}
