import { FakeMeterLink } from '../dev/meter/FakeMeterLink';
import type { Clock } from '../services/clock';
import type { DeviceEvents, SecureStore, Services } from '../services/Services';

import { FakeApiServer, REGIONAL_SETTINGS } from './FakeApiServer';
import { FakeMapView } from './FakeMapView';
import { MemoryKeyValueStore } from './MemoryKeyValueStore';

/** Friday. */
const DEFAULT_NOW = '2026-09-11T12:00:00.000Z';

/** Advances only when a test sets `nowMs`. */
export class TestClock implements Clock {
  nowMs = Date.parse(DEFAULT_NOW);
  utcOffsetMin = 0;

  readonly getNowMs = () => this.nowMs;
  readonly getUtcOffsetMin = () => this.utcOffsetMin;
}

function createEventSource() {
  const listeners = new Set<(value: boolean) => void>();
  return {
    subscribe(listener: (value: boolean) => void) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    emit: (value: boolean) => [...listeners].forEach((listener) => listener(value)),
  };
}

function createDeviceEvents() {
  const network = createEventSource();
  const foreground = createEventSource();
  const deviceEvents: DeviceEvents = {
    subscribeToNetwork: network.subscribe,
    subscribeToForeground: foreground.subscribe,
  };
  return { ...deviceEvents, emitNetwork: network.emit, emitForeground: foreground.emit };
}

function createSecureStore(): SecureStore {
  const values = new Map<string, string>();
  return {
    getItem: async (key) => values.get(key) ?? null,
    setItem: async (key, value) => void values.set(key, value),
    deleteItem: async (key) => void values.delete(key),
  };
}

function createDefaultServices() {
  let idCount = 0;
  return {
    server: new FakeApiServer().createConnection(),
    keyValueStore: new MemoryKeyValueStore(),
    secureStore: createSecureStore(),
    meterLink: new FakeMeterLink([]),
    clock: new TestClock(),
    generateId: () => `generated-${++idCount}`,
    getRegionalSettings: () => REGIONAL_SETTINGS,
    uses24HourClock: () => true,
    setSystemAppearance: jest.fn(),
    deviceEvents: createDeviceEvents(),
    crashReporter: { recordError: jest.fn() },
    speech: { speakText: jest.fn().mockResolvedValue(undefined), stopSpeaking: jest.fn() },
    haptics: { playSuccess: jest.fn(), playTick: jest.fn() },
    locationProvider: { getCurrentLocation: jest.fn().mockResolvedValue('unavailable') },
    browser: {
      openPage: jest.fn().mockResolvedValue(undefined),
      returnUrl: 'lanecall://exports',
      openAuthorizationPage: jest.fn().mockResolvedValue(null),
    },
    MapView: FakeMapView as Services['MapView'],
    shareFile: jest.fn().mockResolvedValue(undefined),
    deleteSharedFiles: jest.fn(),
    keepScreenAwake: jest.fn(() => jest.fn()),
    openSystemSettings: jest.fn().mockResolvedValue(undefined),
  } satisfies Services;
}

export type TestServices = ReturnType<typeof createDefaultServices>;

/** The services of one phone. Native services without state are Jest mocks. */
export function createTestServices<Overrides extends Partial<Services> = object>(
  overrides?: Overrides,
) {
  return { ...createDefaultServices(), ...overrides } as Omit<TestServices, keyof Overrides> &
    Overrides;
}

/** Changes the phone's network state, and reports the change as the operating system does. */
export function setOnline(services: TestServices, isOnline: boolean): void {
  services.server.setOffline(!isOnline);
  services.deviceEvents.emitNetwork(isOnline);
}
