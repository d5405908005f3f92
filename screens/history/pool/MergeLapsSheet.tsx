import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { mergeLaps } from '../../../domain/laps/lapEdits';

import { LapEditSheet, type LapSheetProps } from './LapEditSheet';

export function MergeLapsSheet({ lap: { lapIndex }, ...sheetProps }: LapSheetProps): ReactNode {
  const { t } = useTranslation();
  return (
    <LapEditSheet
      {...sheetProps}
      title={t('workout.merge.title', { number: lapIndex + 1, nextNumber: lapIndex + 2 })}
      subtitle={t('workout.preview.sameTotals')}
      lapIndex={lapIndex}
      lapCount={2}
      action={{
        label: t('workout.merge.confirm'),
        successTitle: t('workout.merge.done'),
        edit: (stored) => mergeLaps(stored, lapIndex),
      }}
    />
  );
}
