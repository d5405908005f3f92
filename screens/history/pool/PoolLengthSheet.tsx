import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PoolLengthPicker } from '../../../components/PoolLengthPicker';
import type { PoolWorkout } from '../../../domain/entities';
import { changePool, type WorkoutEdit } from '../../../domain/workouts/workoutEdits';
import { EditSheet } from '../workout/EditSheet';
import { TotalsPreview } from '../workout/TotalsPreview';

interface PoolLengthSheetProps {
  workout: PoolWorkout;
  onClose: () => void;
}

export function PoolLengthSheet({ workout, onClose }: PoolLengthSheetProps): ReactNode {
  const { t } = useTranslation();
  const { poolLength, poolUnit } = workout;
  const [pool, setPool] = useState({ poolLength, poolUnit });
  const [isValid, setIsValid] = useState(true);
  const isChanged = pool.poolLength !== poolLength || pool.poolUnit !== poolUnit;
  const edit: WorkoutEdit = (stored) => changePool(stored, pool);

  return (
    <EditSheet
      title={t('workout.pool.title')}
      subtitle={t('workout.pool.hint')}
      workout={workout}
      action={{
        label: t('common.save'),
        successTitle: t('workout.pool.done'),
        edit,
        isDisabled: !isValid || !isChanged,
      }}
      onClose={onClose}
    >
      <PoolLengthPicker
        pool={pool}
        onChange={(changes) => setPool({ ...pool, ...changes })}
        onValidityChange={setIsValid}
      />
      <TotalsPreview
        before={workout}
        after={isValid ? edit(workout) : workout}
        figureNames={['distance', 'paceWithUnit']}
      />
    </EditSheet>
  );
}
