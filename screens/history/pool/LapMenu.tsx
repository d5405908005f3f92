import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet, type MenuAction } from '../../../components/ActionSheet';
import { useFormatters } from '../../../context/FormatterContext';
import { canMergeLaps, MIN_PART_COUNT } from '../../../domain/laps/lapEdits';

import type { LapSheetProps } from './LapEditSheet';
import type { SheetRequest } from './SheetRequest';
import { useLapTexts } from './useLapTexts';

interface LapMenuProps extends LapSheetProps {
  onOpen: (request: SheetRequest) => void;
}

export function LapMenu({ workout, lap, onOpen, onClose }: LapMenuProps): ReactNode {
  const { t } = useTranslation();
  const { quantities } = useFormatters();
  const texts = useLapTexts(lap, workout.poolUnit);
  const { turnError } = lap;
  const canMerge = canMergeLaps(workout, lap.lapIndex);
  const canSplit = lap.lengths >= MIN_PART_COUNT;

  const actions: MenuAction[] = [
    {
      icon: 'git-merge-outline',
      label: t('workout.merge.action'),
      subtitle: canMerge ? t('workout.merge.hint') : t('workout.merge.unavailable'),
      isDisabled: !canMerge,
      onPress: () => onOpen({ kind: 'merge', workout, lap }),
    },
    {
      icon: 'cut-outline',
      label: t('workout.split.action'),
      subtitle: canSplit ? t('workout.split.hint') : t('workout.split.unavailable'),
      isDisabled: !canSplit,
      onPress: () => onOpen({ kind: 'split', workout, lap }),
    },
    {
      icon: 'swap-horizontal-outline',
      label: t('workout.lengths.action'),
      subtitle: t('workout.lengths.hint'),
      onPress: () => onOpen({ kind: 'lengths', workout, lap }),
    },
    {
      icon: 'water-outline',
      label: t('workout.style.action'),
      subtitle: texts.style,
      onPress: () => onOpen({ kind: 'style', workout, lap }),
    },
    {
      icon: 'resize-outline',
      label: t('workout.pool.title'),
      subtitle: quantities.formatPoolLength(workout.poolLength, workout.poolUnit),
      onPress: () => onOpen({ kind: 'poolLength', workout }),
    },
  ];
  if (turnError) {
    actions.unshift({
      icon: 'sparkles',
      label: t('workout.turnErrors.action'),
      subtitle: t(`workout.turnErrors.${turnError.kind}.mark`),
      onPress: () => onOpen({ kind: 'turnError', workout, turnError }),
    });
  }

  return (
    <ActionSheet
      title={t('workout.lap.title', texts)}
      subtitle={[t('workout.lengthCount', { count: lap.lengths }), texts.distance, texts.time].join(
        ' · ',
      )}
      actions={actions}
      onClose={onClose}
    />
  );
}
