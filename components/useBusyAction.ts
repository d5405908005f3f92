import { useState } from 'react';

import { useGuardedAction } from './useGuardedAction';

interface BusyAction {
  isBusy: boolean;
  runAction: (action: () => Promise<void>) => Promise<void>;
}

/** `useGuardedAction` for a slow action, whose control shows that it is running. */
export function useBusyAction(): BusyAction {
  const runGuarded = useGuardedAction();
  const [isBusy, setIsBusy] = useState(false);

  async function runAction(action: () => Promise<void>): Promise<void> {
    setIsBusy(true);
    await runGuarded(action);
    setIsBusy(false);
  }

  return { isBusy, runAction };
}
