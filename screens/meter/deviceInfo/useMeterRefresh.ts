import { useEffect, useState } from 'react';

import { useAccount } from '../../../context/AccountContext';
import type { MeterFailure } from '../../../stores/meter/meterFailure';

interface MeterRefresh {
  isRefreshing: boolean;
  /** Set only by `refreshMeter`. The automatic refresh fails silently. */
  failure: MeterFailure | null;
  refreshMeter: () => Promise<void>;
  dismissFailure: () => void;
}

/** Reads a connected meter's status on mount, and any active meter's on request. */
export function useMeterRefresh(): MeterRefresh {
  const { connectionStore } = useAccount().meter;
  const [isRefreshing, setIsRefreshing] = useState(false);
  const [failure, setFailure] = useState<MeterFailure | null>(null);

  useEffect(() => {
    const connection = connectionStore.getState();
    if (connection.status === 'connected') void connection.refreshMeter();
  }, [connectionStore]);

  async function refreshMeter(): Promise<void> {
    setFailure(null);
    setIsRefreshing(true);
    const outcome = await connectionStore.getState().refreshMeter();
    setIsRefreshing(false);
    if (outcome !== 'refreshed' && outcome !== 'cancelled') setFailure(outcome);
  }

  return { isRefreshing, failure, refreshMeter, dismissFailure: () => setFailure(null) };
}
