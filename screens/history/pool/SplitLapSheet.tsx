import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FieldMessage } from '../../../components/FieldMessage';
import {
  getMaxPartCount,
  listEvenPartCounts,
  MIN_PART_COUNT,
  splitLap,
} from '../../../domain/laps/lapEdits';

import { CountStepper } from './CountStepper';
import { LapEditSheet, type LapSheetProps } from './LapEditSheet';

export function SplitLapSheet({
  lap: { lapIndex, lengths },
  ...sheetProps
}: LapSheetProps): ReactNode {
  const { t } = useTranslation();
  const evenPartCounts = listEvenPartCounts(lengths);
  const [partCount, setPartCount] = useState(evenPartCounts[0] ?? MIN_PART_COUNT);

  const control = (
    <>
      {!evenPartCounts.includes(partCount) && (
        <FieldMessage tone="warning" message={t('workout.split.uneven', { lengths, partCount })} />
      )}
      <CountStepper
        label={t('workout.figures.lapCount')}
        value={partCount}
        valueText={t('workout.lapCount', { count: partCount })}
        min={MIN_PART_COUNT}
        max={getMaxPartCount(lengths)}
        onChange={setPartCount}
      />
    </>
  );

  return (
    <LapEditSheet
      {...sheetProps}
      title={t('workout.split.title', { number: lapIndex + 1 })}
      subtitle={t('workout.preview.sameTotals')}
      lapIndex={lapIndex}
      control={control}
      action={{
        label: t('workout.split.action'),
        successTitle: t('workout.split.done'),
        edit: (stored) => splitLap(stored, lapIndex, partCount),
      }}
    />
  );
}
