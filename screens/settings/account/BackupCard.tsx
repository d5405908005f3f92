import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import type { IconName } from '../../../components/Icon';
import { IconTile } from '../../../components/IconTile';
import { ListRow } from '../../../components/ListRow';
import { useAccountData, useBackup } from '../../../context/AccountContext';
import { type ColorName, SIZES } from '../../../context/theme';

import { RejectedRecordRow } from './RejectedRecordRow';

const MAX_LISTED_RECORD_COUNT = 5;

interface BackupStatus {
  icon: IconName;
  color: ColorName;
  title: string;
  message: string;
}

export function BackupCard(): ReactNode {
  const { t } = useTranslation();
  const queue = useAccountData((data) => data.queue);
  const { failure, isRunning, retryBackup } = useBackup((backup) => backup);
  const rejectedEntries = queue.filter(({ isRejected }) => isRejected);
  const status = useBackupStatus(queue.length - rejectedEntries.length, rejectedEntries.length);

  return (
    <Card style={styles.card}>
      <View aria-live="polite">
        <ListRow
          leading={<IconTile icon={status.icon} color={status.color} />}
          title={status.title}
          subtitle={failure ? t(`backup.failures.${failure}`) : status.message}
        />
      </View>
      {rejectedEntries.slice(0, MAX_LISTED_RECORD_COUNT).map(({ kind, id }) => (
        <RejectedRecordRow key={`${kind}/${id}`} kind={kind} id={id} />
      ))}
      {(failure !== null || rejectedEntries.length > 0) && (
        <Button
          isCompact
          label={t('common.retry')}
          icon="refresh"
          variant="secondary"
          isBusy={isRunning}
          onPress={retryBackup}
          style={styles.retryButton}
        />
      )}
    </Card>
  );
}

function useBackupStatus(pendingCount: number, rejectedCount: number): BackupStatus {
  const { t } = useTranslation();
  const isRestored = useAccountData(({ pullState }) => pullState.isRestored);
  const hasFailed = useBackup(({ failure }) => failure !== null);

  if (pendingCount > 0) {
    return {
      icon: hasFailed ? 'cloud-offline' : 'cloud-upload',
      color: hasFailed ? 'warning' : 'accent',
      title: t('backup.waiting', { count: pendingCount }),
      message: t('backup.running'),
    };
  }
  if (rejectedCount > 0) {
    const title = t('backup.rejected.title', { count: rejectedCount });
    return { icon: 'alert-circle', color: 'error', title, message: t('backup.rejected.message') };
  }
  if (!isRestored) {
    const title = hasFailed ? t('backup.restore.paused') : t('backup.restore.title');
    return { icon: 'cloud-download', color: 'accent', title, message: t('backup.restore.message') };
  }
  const title = t('backup.allBackedUp');
  return { icon: 'cloud-done', color: 'success', title, message: t('backup.upToDate') };
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: 4 },
  retryButton: { marginBottom: SIZES.gap },
});
