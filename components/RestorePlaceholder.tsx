import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useBackup } from '../context/AccountContext';

import { EmptyState } from './EmptyState';
import { Skeleton } from './Skeleton';

/** Replaces a list's empty state until this phone has pulled the account's records once. */
export function RestorePlaceholder(): ReactNode {
  const { t } = useTranslation();
  const isInterrupted = useBackup(({ failure, isRunning }) => failure !== null && !isRunning);
  const runBackup = useBackup((backup) => backup.runBackup);

  if (!isInterrupted) return <Skeleton heights={[68, 68, 68, 68, 68]} />;
  return (
    <EmptyState
      icon="cloud-offline"
      title={t('common.notRestored.title')}
      message={t('common.notRestored.message')}
      action={{ label: t('common.retry'), onPress: runBackup }}
    />
  );
}
