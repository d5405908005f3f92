import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet, type MenuAction } from '../../../components/ActionSheet';
import { IconButton } from '../../../components/IconButton';
import { useFormatters } from '../../../context/FormatterContext';
import { getStartTime } from '../../../domain/calendar';
import type { Workout } from '../../../domain/entities';

import { DeleteWorkoutDialog } from './DeleteWorkoutDialog';
import { RestoreOriginalSheet } from './RestoreOriginalSheet';
import { WorkoutStyleSheet } from './WorkoutStyleSheet';

type OverlayName = 'menu' | 'style' | 'restore' | 'delete';

/** The header's menu button, with the sheets and the dialog that it opens. */
export function WorkoutMenu({ workout }: { workout: Workout }): ReactNode {
  const { t } = useTranslation();
  const { dates } = useFormatters();
  const [overlay, setOverlay] = useState<OverlayName | null>(null);
  const closeOverlay = (): void => setOverlay(null);
  const isEdited = workout.originalRecording !== null;

  const actions: MenuAction[] = [
    {
      icon: 'water-outline',
      label: t('workout.style.action'),
      subtitle: t(`common.styles.${workout.style}`),
      onPress: () => setOverlay('style'),
    },
    {
      icon: 'arrow-undo-outline',
      label: t('workout.restore.action'),
      subtitle: isEdited ? t('workout.restore.hint') : t('workout.restore.unavailable'),
      isDisabled: !isEdited,
      onPress: () => setOverlay('restore'),
    },
    {
      icon: 'trash-outline',
      label: t('workout.delete.action'),
      isDestructive: true,
      onPress: () => setOverlay('delete'),
    },
  ];

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label={t('common.moreOptions')}
        onPress={() => setOverlay('menu')}
      />
      {overlay === 'menu' && (
        <ActionSheet
          title={t(`workout.titles.${workout.mode}`)}
          subtitle={dates.formatDayAndTime(getStartTime(workout))}
          actions={actions}
          onClose={closeOverlay}
        />
      )}
      {overlay === 'style' && <WorkoutStyleSheet workout={workout} onClose={closeOverlay} />}
      {overlay === 'restore' && <RestoreOriginalSheet workout={workout} onClose={closeOverlay} />}
      {overlay === 'delete' && <DeleteWorkoutDialog workout={workout} onCancel={closeOverlay} />}
    </>
  );
}
