import { startTransition, useOptimistic } from 'react';
import { shallow } from 'zustand/vanilla/shallow';

import { useGuardedAction } from '../../../components/useGuardedAction';
import { useAccount } from '../../../context/AccountContext';
import { useConfig } from '../../../context/useMeterStores';
import type { ConfigValues } from '../../../domain/meter/config';

export interface ConfigEditor {
  config: ConfigValues;
  changeConfig: (changes: Partial<ConfigValues>) => void;
}

/**
 * Saves each change at once. `config` includes changes that are still being written, so that
 * rapid taps build on each other, and drops a change whose write fails.
 */
export function useConfigEditor(serial: string): ConfigEditor {
  const { transferStore } = useAccount().meter;
  const runGuarded = useGuardedAction();
  const [config, applyPendingChanges] = useOptimistic(
    useConfig(serial),
    (current, changes: Partial<ConfigValues>) => ({ ...current, ...changes }),
  );

  function changeConfig(changes: Partial<ConfigValues>): void {
    // Saving equal values would mark a sent configuration as changed.
    if (shallow(config, { ...config, ...changes })) return;

    startTransition(async () => {
      applyPendingChanges(changes);
      await runGuarded(() => transferStore.getState().saveConfig(serial, changes));
    });
  }

  return { config, changeConfig };
}
