import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Mode } from '../../../domain/entities';
import { restoreOriginal } from '../../../domain/workouts/workoutEdits';

import { EditSheet, type WorkoutSheetProps } from './EditSheet';
import { TotalsPreview } from './TotalsPreview';
import type { FigureName } from './useWorkoutFigures';

const EDITABLE_FIGURES: Record<Mode, FigureName[]> = {
  pool: ['distance', 'paceWithUnit', 'lapCount', 'style', 'calories'],
  open_water: ['style', 'calories'],
};

export function RestoreOriginalSheet({ workout, onClose }: WorkoutSheetProps): ReactNode {
  const { t } = useTranslation();
  return (
    <EditSheet
      title={t('workout.restore.action')}
      subtitle={t('workout.restore.hint')}
      workout={workout}
      action={{
        label: t('workout.restore.confirm'),
        successTitle: t('workout.restore.done'),
        edit: restoreOriginal,
      }}
      onClose={onClose}
    >
      <TotalsPreview
        before={workout}
        after={restoreOriginal(workout)}
        figureNames={EDITABLE_FIGURES[workout.mode]}
      />
    </EditSheet>
  );
}
