import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Dialog } from '../../../components/Dialog';
import { useBusyAction } from '../../../components/useBusyAction';
import { useToast } from '../../../components/useToast';
import { useAccount, useSettings } from '../../../context/AccountContext';
import { useFormatters } from '../../../context/FormatterContext';
import { getLocalDay, getStartTime } from '../../../domain/calendar';
import type { Workout } from '../../../domain/entities';
import { getWorkoutUnit } from '../../../domain/units';
import { isDistanceUnknown } from '../../../domain/workouts/totals';
import { deleteWorkout } from '../../../stores/workouts';

interface DeleteWorkoutDialogProps {
  workout: Workout;
  onCancel: () => void;
}

export function DeleteWorkoutDialog({ workout, onCancel }: DeleteWorkoutDialogProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { database } = useAccount();
  const { units } = useSettings();
  const { dates, quantities } = useFormatters();
  const showToast = useToast();
  const { isBusy, runAction } = useBusyAction();
  const total = isDistanceUnknown(workout)
    ? quantities.formatDuration(workout.durationS)
    : quantities.formatDistance(workout.distanceM, getWorkoutUnit(workout, units));

  async function confirmDeletion(): Promise<void> {
    await deleteWorkout(database, workout.id);
    navigation.goBack();
    showToast({ tone: 'success', title: t('workout.delete.done') });
  }

  return (
    <Dialog
      isDestructive
      isBusy={isBusy}
      title={t('workout.delete.title')}
      message={t('workout.delete.message', {
        total,
        day: dates.formatDay(getLocalDay(getStartTime(workout)), 'long'),
      })}
      confirmLabel={t('workout.delete.action')}
      onConfirm={() => runAction(confirmDeletion)}
      onCancel={onCancel}
    />
  );
}
