import type { Unsubscribe } from '../Services';

export type BluetoothState =
  | 'ready'
  /** Transient: iOS reports it at start-up and while its Bluetooth stack resets. */
  | 'unknown'
  | 'powered_off'
  | 'permission_not_requested'
  | 'permission_denied'
  /** Android 11 and lower cannot scan without location services, but can still connect. */
  | 'location_off'
  | 'unsupported';

export function allowsConnection(bluetoothState: BluetoothState): boolean {
  return bluetoothState === 'ready' || bluetoothState === 'location_off';
}

export interface Advertisement {
  /** Differs between phones and can change, so it is an address and never an identity. */
  deviceId: string;
  name: string;
  rssiDbm: number;
}

export interface ScanOptions {
  /** Called for every advertisement, so repeatedly for one meter. */
  onAdvertisement: (advertisement: Advertisement) => void;
  signal: AbortSignal;
  durationMs?: number;
}

export interface MeterConnection {
  /** The largest frame that the negotiated MTU carries, in UTF-8 bytes. */
  maxFrameBytes: number;
  readSerial: () => Promise<string>;
  /** Resolves when the meter has acknowledged the write. A failure counts as a drop. */
  writeFrame: (frame: string) => Promise<void>;
  subscribeToFrames: (listener: (frame: string) => void) => Unsubscribe;
  /** `listener` is called when the link is lost, but not after `disconnect`. */
  subscribeToDrop: (listener: () => void) => Unsubscribe;
  /** Never rejects, and does nothing if the link is already closed. */
  disconnect: () => Promise<void>;
}

/** Frame-level access to meters. Failures are `MeterError`s. */
export interface MeterLink {
  getBluetoothState: () => Promise<BluetoothState>;
  /** `listener` is called when `getBluetoothState` may have a new result. */
  subscribeToBluetoothState: (listener: () => void) => Unsubscribe;
  /** The only method that may show a system prompt. */
  requestPermission: () => Promise<void>;
  /** Resolves once the scan has stopped, after `signal` aborts or `durationMs` elapses. */
  scanForMeters: (options: ScanOptions) => Promise<void>;
  connect: (deviceId: string, signal: AbortSignal) => Promise<MeterConnection>;
}
