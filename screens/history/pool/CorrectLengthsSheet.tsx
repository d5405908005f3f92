import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { correctLengths, MAX_LAP_LENGTHS } from '../../../domain/laps/lapEdits';

import { CountStepper } from './CountStepper';
import { LapEditSheet, type LapSheetProps } from './LapEditSheet';

export function CorrectLengthsSheet({ lap, ...sheetProps }: LapSheetProps): ReactNode {
  const { t } = useTranslation();
  const [lengths, setLengths] = useState(lap.lengths);

  return (
    <LapEditSheet
      {...sheetProps}
      title={t('workout.lengths.title', { number: lap.lapIndex + 1 })}
      subtitle={t('workout.lengths.hint')}
      lapIndex={lap.lapIndex}
      control={
        <CountStepper
          label={t('workout.lengths.label')}
          value={lengths}
          valueText={t('workout.lengthCount', { count: lengths })}
          min={1}
          max={MAX_LAP_LENGTHS}
          onChange={setLengths}
        />
      }
      action={{
        label: t('common.save'),
        successTitle: t('workout.lengths.done'),
        edit: (stored) => correctLengths(stored, lap.lapIndex, lengths),
        isDisabled: lengths === lap.lengths,
      }}
    />
  );
}
