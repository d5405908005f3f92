import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { PoolWorkout } from '../../../domain/entities';
import { applySuggestedFix, dismissTurnError } from '../../../domain/laps/lapEdits';
import { listLaps } from '../../../domain/laps/lapFigures';
import type { TurnError } from '../../../domain/laps/turnErrors';

import { describeTurnError } from './describeTurnError';
import { LapEditSheet } from './LapEditSheet';

interface TurnErrorSheetProps {
  workout: PoolWorkout;
  turnError: TurnError;
  onClose: () => void;
}

export function TurnErrorSheet({ workout, turnError, onClose }: TurnErrorSheetProps): ReactNode {
  const { t } = useTranslation();
  const { title, message } = describeTurnError(turnError, listLaps(workout.segments), t);

  return (
    <LapEditSheet
      title={title}
      subtitle={message}
      workout={workout}
      lapIndex={turnError.lapIndex}
      lapCount={turnError.lapCount}
      action={{
        label: t('workout.turnErrors.apply'),
        successTitle: t('workout.turnErrors.applied'),
        edit: (stored) => applySuggestedFix(stored, turnError),
      }}
      secondaryAction={{
        label: t('workout.turnErrors.dismiss'),
        successTitle: t('workout.turnErrors.dismissed'),
        edit: (stored) => dismissTurnError(stored, turnError),
      }}
      onClose={onClose}
    />
  );
}
