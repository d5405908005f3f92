import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useSync } from '../../../context/useMeterStores';
import { SECONDS_PER_MINUTE } from '../../../domain/units';

import { SyncCard } from './SyncCard';

export function SyncProgress(): ReactNode {
  const { t } = useTranslation();
  const { phase, rows, fraction, remainingS } = useSync((state) => state);

  if (phase !== 'downloading') {
    return (
      <SyncCard
        downloadStatus="running"
        backupStatus="waiting"
        title={t('meter.status.connecting')}
        message={t('sync.connectingHint')}
      />
    );
  }

  const position = rows.filter(({ status }) => status !== 'waiting').length;
  return (
    <SyncCard
      downloadStatus="running"
      backupStatus="waiting"
      title={t('sync.position', { position, total: rows.length })}
      titleVariant="display"
      message={t('sync.downloading')}
      progress={{ fraction, detail: remainingS ? formatTimeLeft(t, remainingS) : '' }}
    />
  );
}

function formatTimeLeft(t: TFunction, remainingS: number): string {
  if (remainingS < SECONDS_PER_MINUTE) return t('sync.secondsLeft', { count: remainingS });
  return t('sync.minutesLeft', { count: Math.round(remainingS / SECONDS_PER_MINUTE) });
}
