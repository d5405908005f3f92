import { useAccountData, useBackup } from '../../../context/AccountContext';

/** Whether the server has every workout of this phone, including those of earlier syncs. */
export function useBackupStatus(): 'running' | 'done' | 'failed' {
  const queue = useAccountData((data) => data.queue);
  const failure = useBackup((state) => state.failure);
  const entries = queue.filter(({ kind }) => kind === 'workouts');

  if (entries.length === 0) return 'done';
  return failure || entries.some(({ isRejected }) => isRejected) ? 'failed' : 'running';
}
