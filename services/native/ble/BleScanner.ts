import { Platform } from 'react-native';
import { type BleError, type BleManager, type Device, ScanMode } from 'react-native-ble-plx';

import type { Advertisement, ScanOptions } from '../../meter/MeterLink';
import { waitForDelay } from '../../meter/waitForDelay';

import { translateBleError } from './bleErrors';
import { METER_SERVICE_UUID } from './gattProfile';

/** Android refuses the sixth start within 30 s. The extra second is a margin. */
const ANDROID_THROTTLE = { startCount: 5, windowMs: 31_000 };
/** What iOS reports when it has no reading. */
const UNAVAILABLE_RSSI = 127;
/** The server's limit, in code points. */
const MAX_NAME_LENGTH = 100;

type ScanListener = (error: BleError | null, device: Device | null) => void;

/** Shares the one scan that ble-plx supports between any number of callers. */
export class BleScanner {
  private readonly listeners = new Set<ScanListener>();
  private startTimesMs: number[] = [];
  private isScanning = false;
  private lastStop = Promise.resolve();

  constructor(private readonly manager: BleManager) {}

  async scanForMeters({
    onAdvertisement,
    signal,
    durationMs = Infinity,
  }: ScanOptions): Promise<void> {
    if (!this.isScanning) await waitForDelay(this.getThrottleDelayMs(), signal);
    if (signal.aborted) return;

    let scanError: BleError | null = null;
    const abortController = new AbortController();
    const endScan = (): void => abortController.abort();
    const listener: ScanListener = (error, device) => {
      const advertisement = device && parseAdvertisement(device);
      if (advertisement) onAdvertisement(advertisement);
      scanError ??= error;
      if (error) endScan();
    };

    signal.addEventListener('abort', endScan);
    this.listeners.add(listener);
    try {
      await this.startNativeScan();
      await waitForDelay(durationMs, abortController.signal);
    } finally {
      signal.removeEventListener('abort', endScan);
      this.listeners.delete(listener);
      if (this.listeners.size === 0) await this.stopNativeScan();
    }
    if (scanError) throw translateBleError(scanError, 'unreachable');
  }

  /** Connecting while a scan is still stopping is a common cause of GATT 133. */
  waitForStop(): Promise<void> {
    return this.lastStop;
  }

  private async startNativeScan(): Promise<void> {
    if (this.isScanning) return;

    this.isScanning = true;
    this.startTimesMs = [...this.startTimesMs, Date.now()].slice(-ANDROID_THROTTLE.startCount);
    // Without these options, iOS reports each meter once and Android scans a tenth of the time.
    const options = { allowDuplicates: true, scanMode: ScanMode.LowLatency };
    await this.manager.startDeviceScan([METER_SERVICE_UUID], options, (error, device) =>
      this.listeners.forEach((listener) => listener(error, device)),
    );
  }

  private stopNativeScan(): Promise<void> {
    this.isScanning = false;
    this.lastStop = this.manager.stopDeviceScan();
    return this.lastStop;
  }

  private getThrottleDelayMs(): number {
    const oldestStartMs = this.startTimesMs.at(-ANDROID_THROTTLE.startCount);
    if (Platform.OS !== 'android' || oldestStartMs === undefined) return 0;
    return oldestStartMs + ANDROID_THROTTLE.windowMs - Date.now();
  }
}

/** Null for a packet without a name or signal reading. A later packet has them. */
function parseAdvertisement({ id, localName, name, rssi }: Device): Advertisement | null {
  // `name` comes from the system's cache and can be out of date.
  const advertisedName = (localName ?? name)?.replaceAll('\0', '');
  if (!advertisedName || rssi === null || rssi === UNAVAILABLE_RSSI) return null;

  return {
    deviceId: id,
    name: [...advertisedName].slice(0, MAX_NAME_LENGTH).join(''),
    rssiDbm: rssi,
  };
}
