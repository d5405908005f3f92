import { createStore, type StoreApi } from 'zustand/vanilla';

import { getSignalStrength, type SignalStrength } from '../../domain/meter/device';
import { combineSubscriptions } from '../../services/combineSubscriptions';
import type { Advertisement } from '../../services/meter/MeterLink';
import { waitForDelay } from '../../services/meter/waitForDelay';
import type { Services, Unsubscribe } from '../../services/Services';

import { type BluetoothStore, selectCanScan } from './bluetoothStore';
import { classifyFailure } from './meterFailure';
import type { PairingStore } from './pairingStore';

const SCAN_TIMEOUT_MS = 10_000;
const SCAN_RETRY_DELAY_MS = 10_000;
/** A meter advertises several times a second, and its RSSI fluctuates by several dB. */
const SIGNAL_UPDATE_INTERVAL_MS = 1000;

export interface ScannedMeter {
  deviceId: string;
  name: string;
  signal: SignalStrength;
}

export interface ScanState {
  /** In order of discovery, so that a row does not move just before a tap. */
  meters: ScannedMeter[];
  /** A meter in range would have been found by now. The scan itself continues. */
  hasTimedOut: boolean;
  /** Until stopped, scans whenever Bluetooth is ready, the app is visible and nothing is pairing. */
  startScan: () => Unsubscribe;
}

export type ScanStore = StoreApi<ScanState>;

export function createScanStore(
  { meterLink, clock, crashReporter }: Services,
  bluetoothStore: BluetoothStore,
  pairingStore: PairingStore,
): ScanStore {
  const entriesByDeviceId = new Map<string, { meter: ScannedMeter; updatedAtMs: number }>();
  const store = createStore<ScanState>(() => ({ meters: [], hasTimedOut: false, startScan }));

  function handleAdvertisement({ deviceId, name, rssiDbm }: Advertisement): void {
    const nowMs = clock.getNowMs();
    const signal = getSignalStrength(rssiDbm);
    const entry = entriesByDeviceId.get(deviceId);
    if (entry?.meter.signal === signal) return;
    if (entry && nowMs - entry.updatedAtMs < SIGNAL_UPDATE_INTERVAL_MS) return;

    entriesByDeviceId.set(deviceId, { meter: { deviceId, name, signal }, updatedAtMs: nowMs });
    store.setState({ meters: [...entriesByDeviceId.values()].map(({ meter }) => meter) });
  }

  /** A scan ends before `signal` aborts only if it fails. */
  async function scanUntilAborted(signal: AbortSignal): Promise<void> {
    store.setState({ hasTimedOut: false });
    while (!signal.aborted) {
      await runScan(signal);
      await waitForDelay(SCAN_RETRY_DELAY_MS, signal);
    }
  }

  async function runScan(signal: AbortSignal): Promise<void> {
    const timer = setTimeout(() => store.setState({ hasTimedOut: true }), SCAN_TIMEOUT_MS);
    try {
      await meterLink.scanForMeters({ signal, onAdvertisement: handleAdvertisement });
    } catch (error) {
      // Unavailable Bluetooth has its own explainer, through `bluetoothStore`.
      const failure = classifyFailure(error, crashReporter);
      store.setState({ hasTimedOut: failure !== 'bluetooth_unavailable' });
    } finally {
      clearTimeout(timer);
    }
  }

  function canScan(): boolean {
    const { kind } = pairingStore.getState().status;
    return selectCanScan(bluetoothStore.getState()) && (kind === 'idle' || kind === 'failed');
  }

  function startScan(): Unsubscribe {
    let abortController: AbortController | null = null;

    function updateScan(): void {
      if (!canScan()) {
        abortController?.abort();
        abortController = null;
      } else if (!abortController) {
        abortController = new AbortController();
        void scanUntilAborted(abortController.signal);
      }
    }

    entriesByDeviceId.clear();
    store.setState({ meters: [], hasTimedOut: false });
    updateScan();
    return combineSubscriptions([
      bluetoothStore.subscribe(updateScan),
      pairingStore.subscribe(updateScan),
      () => abortController?.abort(),
    ]);
  }

  return store;
}
