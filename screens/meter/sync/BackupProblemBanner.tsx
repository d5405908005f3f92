import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../../components/Banner';
import { useGuardedAction } from '../../../components/useGuardedAction';
import { useBackup } from '../../../context/AccountContext';

import { useBackupStatus } from './useBackupStatus';

/** Empty unless workouts are waiting for a backup that has failed. */
export function BackupProblemBanner(): ReactNode {
  const { t } = useTranslation();
  const runGuarded = useGuardedAction();
  const backupStatus = useBackupStatus();
  const isOffline = useBackup(({ failure }) => failure === 'offline');
  const retryBackup = useBackup((state) => state.retryBackup);

  if (backupStatus !== 'failed') return null;
  if (isOffline) {
    return (
      <Banner
        icon="cloud-offline"
        title={t('sync.backupProblems.offline.title')}
        message={t('sync.backupProblems.offline.message')}
      />
    );
  }
  return (
    <Banner
      icon="cloud-offline"
      title={t('sync.backupProblems.delayed.title')}
      message={t('sync.backupProblems.delayed.message')}
      action={{ label: t('common.retry'), onPress: () => runGuarded(retryBackup) }}
    />
  );
}
