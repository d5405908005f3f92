import { useEffect } from 'react';

import { useAccount } from '../../../context/AccountContext';

/** Resumes a sync that lost or could not find the meter, as soon as the app has reconnected. */
export function useAutomaticResume(): void {
  const { connectionStore, syncStore } = useAccount().meter;

  useEffect(
    () =>
      connectionStore.subscribe(({ status }, previous) => {
        if (status !== 'connected' || previous.status === 'connected') return;

        const { outcome, resumeSync } = syncStore.getState();
        if (outcome === 'link_dropped' || outcome === 'unreachable') void resumeSync();
      }),
    [connectionStore, syncStore],
  );
}
