import { isLinkDown } from '../../domain/meter/connectionStatus';
import { combineSubscriptions } from '../../services/combineSubscriptions';
import { scanForDeviceIds } from '../../services/meter/findMeter';
import { waitForDelay } from '../../services/meter/waitForDelay';
import type { Services, Unsubscribe } from '../../services/Services';
import type { AccountDependencies } from '../AccountDependencies';

import { type BluetoothStore, selectCanScan } from './bluetoothStore';
import { classifyFailure } from './meterFailure';
import type { MeterSession } from './MeterSession';
import { selectActiveMeter } from './selectors';

/** Saves battery, and leaves the user two of the five scans that Android allows in 30 s. */
const SCAN_INTERVAL_MS = 8000;

/** Calls `onFound` when the active meter advertises while the app is visible and not connected. */
export function watchForMeter(
  { services, database }: AccountDependencies,
  session: MeterSession,
  bluetoothStore: BluetoothStore,
  onFound: () => void,
): Unsubscribe {
  let abortController = new AbortController();

  function restartScans(): void {
    abortController.abort();
    const meter = selectActiveMeter(database.cache.getState());
    const canScan = selectCanScan(bluetoothStore.getState());
    if (!meter || !canScan || !isLinkDown(session.store.getState().status)) return;

    abortController = new AbortController();
    void scanPeriodically(services, meter.name, abortController.signal, onFound);
  }

  return combineSubscriptions([
    session.store.subscribe(restartScans),
    bluetoothStore.subscribe(restartScans),
    () => abortController.abort(),
  ]);
}

async function scanPeriodically(
  { meterLink, crashReporter }: Services,
  meterName: string,
  signal: AbortSignal,
  onFound: () => void,
): Promise<void> {
  await waitForDelay(SCAN_INTERVAL_MS, signal);
  while (!signal.aborted) {
    try {
      const deviceIds = await scanForDeviceIds(meterLink, meterName, signal);
      if (deviceIds.length > 0) onFound();
    } catch (error) {
      // Reports a defect. The user did not start this scan, so no failure is shown.
      classifyFailure(error, crashReporter);
    }
    await waitForDelay(SCAN_INTERVAL_MS, signal);
  }
}
