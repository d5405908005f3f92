import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccountData } from '../context/AccountContext';
import type { RecordKind } from '../domain/records';

import { Icon } from './Icon';

/** Marks a record that is queued for backup or that the server rejected. */
export function BackupMark({ kind, id }: { kind: RecordKind; id: string }): ReactNode {
  const { t } = useTranslation();
  const queueEntry = useAccountData(({ queue }) =>
    queue.find((entry) => entry.kind === kind && entry.id === id),
  );

  if (!queueEntry) return null;
  if (queueEntry.isRejected) {
    return <Icon name="cloud-offline" size={16} color="error" label={t('common.backupRejected')} />;
  }
  return (
    <Icon
      name="cloud-upload-outline"
      size={16}
      color="textSecondary"
      label={t('common.notBackedUp')}
    />
  );
}
