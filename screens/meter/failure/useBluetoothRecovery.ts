import { useEffect, useEffectEvent } from 'react';

import { useAccount } from '../../../context/AccountContext';
import type { MeterFailure } from '../../../stores/meter/meterFailure';

/** Calls `onRetry` when Bluetooth becomes ready, if its absence caused `failure`. */
export function useBluetoothRecovery(failure: MeterFailure, onRetry: () => void): void {
  const { bluetoothStore } = useAccount().meter;
  const retryOperation = useEffectEvent(onRetry);

  useEffect(() => {
    if (failure !== 'bluetooth_unavailable') return undefined;
    return bluetoothStore.subscribe((state, previous) => {
      if (state.bluetoothState === 'ready' && previous.bluetoothState !== 'ready') retryOperation();
    });
  }, [bluetoothStore, failure]);
}
