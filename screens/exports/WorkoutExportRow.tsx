import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useBusyAction } from '../../components/useBusyAction';
import { useAccount, useAccountData } from '../../context/AccountContext';
import type { ExportPlatform, Workout } from '../../domain/entities';
import { type ExportState, getExportState } from '../../domain/exports/exportState';
import { selectIsBackedUp, sendWorkout } from '../../stores/exports';

import { ConnectionFailureDialog } from './ConnectionFailureDialog';
import { PLATFORMS, type StatusIcon } from './platforms';
import { type StatusAction, StatusRow } from './StatusRow';
import { useBackupRejectedToast } from './useBackupRejectedToast';
import { usePlatformConnection } from './usePlatformConnection';

const STATE_ICONS: Record<ExportState, StatusIcon> = {
  not_backed_up: { name: 'cloud-upload-outline', color: 'textSecondary' },
  not_sent: { name: 'paper-plane-outline', color: 'textSecondary' },
  pending: { name: 'time', color: 'accent' },
  done: { name: 'checkmark-circle', color: 'success' },
  edited: { name: 'information-circle', color: 'accent' },
  link_expired: { name: 'unlink', color: 'warning' },
  rejected: { name: 'alert-circle', color: 'error' },
  unavailable: { name: 'alert-circle', color: 'error' },
};

interface WorkoutExportRowProps {
  workout: Workout;
  platform: ExportPlatform;
}

export function WorkoutExportRow({ workout, platform }: WorkoutExportRowProps): ReactNode {
  const { t } = useTranslation();
  const account = useAccount();
  const connection = usePlatformConnection(platform);
  const showBackupRejectedToast = useBackupRejectedToast();
  const { isBusy, runAction } = useBusyAction();
  const isBackedUp = useAccountData((data) => selectIsBackedUp(data, workout.id));
  const state = getExportState(workout, platform, { isBackedUp });
  const hasMessage = state !== 'not_sent' && state !== 'done';
  const { name } = PLATFORMS[platform];

  function startExport(): void {
    void runAction(async () => {
      const outcome = await sendWorkout(account, workout.id, platform);
      if (outcome === 'backup_rejected') showBackupRejectedToast();
    });
  }

  const retryAction = { label: t('common.retry'), isBusy, onPress: startExport };
  const actions: Partial<Record<ExportState, StatusAction>> = {
    not_sent: { label: t('exports.send'), variant: 'secondary', isBusy, onPress: startExport },
    rejected: retryAction,
    unavailable: retryAction,
    link_expired: {
      label: t('exports.link.reconnect'),
      isBusy: connection.isConnecting,
      onPress: connection.startConnection,
    },
  };

  return (
    <>
      <StatusRow
        icon={STATE_ICONS[state]}
        title={t(`exports.states.${state}.title`, { name })}
        message={hasMessage ? t(`exports.states.${state}.message`, { name }) : undefined}
        action={actions[state]}
      />
      <ConnectionFailureDialog connection={connection} />
    </>
  );
}
