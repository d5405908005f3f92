import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl, type RefreshControlProps } from 'react-native';

import { useAccount } from '../context/AccountContext';
import { useTheme } from '../context/ThemeContext';

import { useToast } from './useToast';

/** Pull to refresh for a list of synced records. An automatic backup shows no spinner. */
export function useBackupRefreshControl(): ReactElement<RefreshControlProps> {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { backupStore } = useAccount();
  const showToast = useToast();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refreshRecords(): Promise<void> {
    setIsRefreshing(true);
    await backupStore.getState().runBackup();
    setIsRefreshing(false);

    const { failure } = backupStore.getState();
    if (failure === null) return;
    showToast({
      tone: 'error',
      title: t('backup.refreshFailed'),
      message: t(`backup.failures.${failure}`),
    });
  }

  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={refreshRecords}
      colors={[colors.accent]}
      progressBackgroundColor={colors.surface}
      tintColor={colors.textSecondary}
    />
  );
}
