import { type ReactElement, useState } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';

import { useBackup } from '../context/AccountContext';
import { useTheme } from '../context/ThemeContext';

/** Pull to refresh for a list of synced records. It spins only for a refresh that the user asked for. */
export function useBackupRefreshControl(): ReactElement<RefreshControlProps> {
  const { colors } = useTheme();
  const runBackup = useBackup((backup) => backup.runBackup);
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refreshRecords(): Promise<void> {
    setIsRefreshing(true);
    await runBackup();
    setIsRefreshing(false);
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
