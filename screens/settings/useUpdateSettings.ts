import { useGuardedAction } from '../../components/useGuardedAction';
import { useAccount } from '../../context/AccountContext';
import type { RecordDraft } from '../../domain/records';
import { updateSettings } from '../../stores/settings';

/** The returned function resolves to whether the changes were saved. */
export function useUpdateSettings(): (
  changes: Partial<RecordDraft<'settings'>>,
) => Promise<boolean> {
  const { database } = useAccount();
  const runAction = useGuardedAction();
  return (changes) => runAction(() => updateSettings(database, changes));
}
