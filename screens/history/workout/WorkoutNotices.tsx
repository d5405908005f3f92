import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../../components/Banner';
import { useGuardedAction } from '../../../components/useGuardedAction';
import { useAccountData, useBackup, useSettings } from '../../../context/AccountContext';
import { useFormatters } from '../../../context/FormatterContext';
import type { Workout } from '../../../domain/entities';
import { DEFAULT_WEIGHT_KG } from '../../../domain/workouts/calories';
import { WorkoutExportsCard } from '../../exports/WorkoutExportsCard';
import { WeightSheet } from '../../settings/WeightSheet';

/** The notices that both kinds of workout can have. */
export function WorkoutNotices({ workout }: { workout: Workout }): ReactNode {
  const { t } = useTranslation();
  const { quantities } = useFormatters();
  const { weightKg, weightUnit } = useSettings();
  const [isEditingWeight, setIsEditingWeight] = useState(false);
  const isRejected = useAccountData(({ queue }) =>
    queue.some((entry) => entry.isRejected && entry.id === workout.id),
  );

  return (
    <>
      {isRejected && <BackupRejectedBanner />}
      {workout.weightKg === null && weightKg === null && (
        <Banner
          tone="accent"
          icon="flame"
          title={t('workout.weightPrompt.title')}
          message={t('workout.weightPrompt.message', {
            weight: quantities.formatWeight(DEFAULT_WEIGHT_KG, weightUnit),
          })}
          action={{
            label: t('workout.weightPrompt.action'),
            onPress: () => setIsEditingWeight(true),
          }}
        />
      )}
      <WorkoutExportsCard workout={workout} />
      {isEditingWeight && <WeightSheet onClose={() => setIsEditingWeight(false)} />}
    </>
  );
}

function BackupRejectedBanner(): ReactNode {
  const { t } = useTranslation();
  const retryBackup = useBackup((backup) => backup.retryBackup);
  const runGuarded = useGuardedAction();

  return (
    <Banner
      icon="cloud-offline"
      title={t('common.backupRejected')}
      message={t('workout.backupRejected')}
      action={{ label: t('common.retry'), onPress: () => runGuarded(retryBackup) }}
    />
  );
}
