import { useTranslation } from 'react-i18next';

import { useGuardedAction } from '../../../components/useGuardedAction';
import { useToast } from '../../../components/useToast';
import { useAccount } from '../../../context/AccountContext';
import { useFormatters } from '../../../context/FormatterContext';
import type { Workout } from '../../../domain/entities';
import { revertWorkout, type WorkoutEdit } from '../../../domain/workouts/workoutEdits';
import { editWorkoutVersion, WorkoutConflictError } from '../../../stores/workouts';

type SaveEdit = (workout: Workout, edit: WorkoutEdit, successTitle: string) => Promise<boolean>;

/**
 * Returns a function that saves an edit of `workout` and offers Undo. It resolves to false after a
 * failure that a retry could fix, and to true once the edit is saved or has become obsolete.
 */
export function useSaveEdit(): SaveEdit {
  const { t } = useTranslation();
  const { database } = useAccount();
  const { quantities } = useFormatters();
  const runGuarded = useGuardedAction();
  const showToast = useToast();

  function runEdit(
    workout: Workout,
    edit: WorkoutEdit,
    onSaved: (saved: Workout) => void,
  ): Promise<boolean> {
    return runGuarded(async () => {
      try {
        onSaved(await editWorkoutVersion(database, workout, edit));
      } catch (error) {
        if (!(error instanceof WorkoutConflictError)) throw error;
        showToast({
          tone: 'error',
          title: t('workout.conflict.title'),
          message: t('workout.conflict.message'),
        });
      }
    });
  }

  function undoEdit(saved: Workout, previous: Workout): Promise<boolean> {
    return runEdit(
      saved,
      (stored) => revertWorkout(stored, previous),
      () => showToast({ tone: 'success', title: t('workout.undone') }),
    );
  }

  function showUndoToast(title: string, saved: Workout, previous: Workout): void {
    const distance = quantities.formatDistance(saved.distanceM, saved.poolUnit);
    const hasNewDistance = saved.distanceM !== previous.distanceM;
    showToast({
      tone: 'success',
      title,
      message: hasNewDistance ? t('workout.newDistance', { distance }) : undefined,
      action: { label: t('common.undo'), onPress: () => undoEdit(saved, previous) },
    });
  }

  return (workout, edit, successTitle) =>
    runEdit(workout, edit, (saved) => showUndoToast(successTitle, saved, workout));
}
