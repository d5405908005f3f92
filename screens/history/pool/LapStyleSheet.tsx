import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { changeLapStyle } from '../../../domain/laps/lapEdits';
import { StyleChips } from '../workout/StyleChips';

import { LapEditSheet, type LapSheetProps } from './LapEditSheet';

export function LapStyleSheet({ lap, ...sheetProps }: LapSheetProps): ReactNode {
  const { t } = useTranslation();
  const [style, setStyle] = useState(lap.style);

  return (
    <LapEditSheet
      {...sheetProps}
      title={t('workout.style.lapTitle', { number: lap.lapIndex + 1 })}
      lapIndex={lap.lapIndex}
      control={<StyleChips value={style} onChange={setStyle} />}
      action={{
        label: t('common.save'),
        successTitle: t('workout.style.done'),
        edit: (stored) => changeLapStyle(stored, lap.lapIndex, style),
        isDisabled: style === lap.style,
      }}
    />
  );
}
