import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Dialog } from '../../../components/Dialog';
import { useGuardedAction } from '../../../components/useGuardedAction';
import { useToast } from '../../../components/useToast';
import { useAccount, useSettings } from '../../../context/AccountContext';
import { useFormatters } from '../../../context/FormatterContext';
import { getLocalDay, getStartTime } from '../../../domain/calendar';
import type { Workout } from '../../../domain/entities';
import { getWorkoutUnit } from '../../../domain/units';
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
  const runGuarded = useGuardedAction();
  const showToast = useToast();
  const [isDeleting, setIsDeleting] = useState(false);

  async function confirmDeletion(): Promise<void> {
    setIsDeleting(true);
    if (await runGuarded(() => deleteWorkout(database, workout.id))) {
      navigation.goBack();
      showToast({ tone: 'success', title: t('workout.delete.done') });
    } else {
      setIsDeleting(false);
    }
  }

  return (
    <Dialog
      isDestructive
      isBusy={isDeleting}
      title={t('workout.delete.title')}
      message={t('workout.delete.message', {
        distance: quantities.formatDistance(workout.distanceM, getWorkoutUnit(workout, units)),
        day: dates.formatDay(getLocalDay(getStartTime(workout)), 'long'),
      })}
      confirmLabel={t('workout.delete.action')}
      onConfirm={confirmDeletion}
      onCancel={onCancel}
    />
  );
}
