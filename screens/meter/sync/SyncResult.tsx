import { type ComponentProps, type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import { useAccount } from '../../../context/AccountContext';
import { useSync } from '../../../context/useMeterStores';
import type { MeterFailure } from '../../../stores/meter/meterFailure';
import type { SyncOutcome } from '../../../stores/meter/syncStore';
import { useFailureNotice } from '../failure/useFailureNotice';

import { SyncCard } from './SyncCard';
import { useBackupStatus } from './useBackupStatus';

type CardProps = ComponentProps<typeof SyncCard>;

export function SyncResult({ outcome }: { outcome: SyncOutcome }): ReactNode {
  const { t } = useTranslation();
  const { rows, fraction } = useSync((state) => state);
  const backupStatus = useBackupStatus();
  const savedCount = rows.filter(({ status }) => status === 'saved').length;
  const savedText = t('sync.savedCount', { saved: savedCount, total: rows.length });

  switch (outcome) {
    case 'synced':
      return (
        <ResultCard
          downloadStatus="done"
          backupStatus={backupStatus}
          title={t('sync.synced', { count: savedCount })}
          message={t(`sync.backup.${backupStatus}`)}
        />
      );
    case 'nothing_new':
      return (
        <ResultCard
          downloadStatus="done"
          backupStatus={backupStatus}
          title={t('sync.nothingNew.title')}
          message={t('sync.nothingNew.message')}
        />
      );
    case 'unreadable':
      return (
        <ResultCard
          downloadStatus="failed"
          backupStatus={savedCount > 0 ? backupStatus : 'waiting'}
          title={t('sync.unreadable.title', { count: rows.length - savedCount })}
          titleVariant="headline"
          message={t('sync.unreadable.message', { savedText })}
        />
      );
    default:
      return (
        <FailureCard
          failure={outcome}
          backupStatus={savedCount > 0 ? backupStatus : 'waiting'}
          progress={rows.length > 0 ? { fraction, detail: savedText } : undefined}
        />
      );
  }
}

function FailureCard({
  failure,
  ...cardProps
}: { failure: MeterFailure } & Pick<CardProps, 'backupStatus' | 'progress'>): ReactNode {
  const { title, message } = useFailureNotice(failure);

  return (
    <ResultCard
      downloadStatus={failure === 'cancelled' ? 'waiting' : 'failed'}
      title={title}
      titleVariant="headline"
      message={message}
      {...cardProps}
    />
  );
}

/** Also announces its title to screen readers. */
function ResultCard({ title, ...cardProps }: CardProps): ReactNode {
  const { syncStore } = useAccount().meter;

  useEffect(() => {
    // The screen's first render has the previous sync's result, and the next sync has started since.
    if (syncStore.getState().phase !== 'finished') return;
    AccessibilityInfo.announceForAccessibility(title);
  }, [syncStore, title]);

  return <SyncCard title={title} {...cardProps} />;
}
