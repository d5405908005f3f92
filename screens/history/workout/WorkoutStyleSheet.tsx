import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { changeWorkoutStyle, type WorkoutEdit } from '../../../domain/workouts/workoutEdits';

import { EditSheet, type WorkoutSheetProps } from './EditSheet';
import { StyleChips } from './StyleChips';
import { TotalsPreview } from './TotalsPreview';

export function WorkoutStyleSheet({ workout, onClose }: WorkoutSheetProps): ReactNode {
  const { t } = useTranslation();
  const [style, setStyle] = useState(workout.style);
  const edit: WorkoutEdit = (stored) => changeWorkoutStyle(stored, style);

  return (
    <EditSheet
      title={t('workout.style.action')}
      subtitle={t(`workout.style.hint.${workout.mode}`)}
      workout={workout}
      control={<StyleChips value={style} onChange={setStyle} />}
      action={{
        label: t('common.save'),
        successTitle: t('workout.style.done'),
        edit,
        isDisabled: style === workout.style,
      }}
      onClose={onClose}
    >
      <TotalsPreview before={workout} after={edit(workout)} figureNames={['style', 'calories']} />
    </EditSheet>
  );
}
