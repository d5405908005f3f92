import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ActionSheet, type MenuAction } from '../../components/ActionSheet';
import { IconButton } from '../../components/IconButton';
import { useBusyAction } from '../../components/useBusyAction';
import { useFormatters } from '../../context/FormatterContext';
import { SIZES } from '../../context/theme';
import { getStartTime } from '../../domain/calendar';
import type { Workout } from '../../domain/entities';
import { isDistanceUnknown } from '../../domain/workouts/totals';

import { Spinner } from './Spinner';
import { useWorkoutSharing } from './useWorkoutSharing';

/** The header's share button, with its sheet of file formats. */
export function ShareWorkoutButton({ workout }: { workout: Workout }): ReactNode {
  const { t } = useTranslation();
  const { dates } = useFormatters();
  const sharing = useWorkoutSharing(workout);
  const { isBusy, runAction } = useBusyAction();
  const [isOpen, setIsOpen] = useState(false);
  const { mode } = workout;

  const fitAction: MenuAction = {
    icon: 'stopwatch-outline',
    label: t('exports.share.fit.label'),
    subtitle: t('exports.share.fit.hint'),
    onPress: () => runAction(sharing.fit),
  };
  const gpxAction: MenuAction = {
    icon: 'map-outline',
    label: t('exports.share.gpx.label'),
    subtitle: t('exports.share.gpx.hint'),
    onPress: () => runAction(sharing.gpx),
  };
  const csvAction: MenuAction = {
    icon: 'document-text-outline',
    label: t('exports.share.csv.label'),
    subtitle: t(`exports.share.csv.hints.${mode}`),
    onPress: () => runAction(sharing.csv),
  };
  const trackActions = isDistanceUnknown(workout) ? [] : [gpxAction, csvAction];

  if (isBusy) return <Spinner style={styles.spinner} />;
  return (
    <>
      <IconButton
        icon="share-outline"
        label={t('exports.share.title')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ActionSheet
          title={t('exports.share.title')}
          subtitle={dates.formatDayAndTime(getStartTime(workout))}
          actions={mode === 'pool' ? [fitAction, csvAction] : [fitAction, ...trackActions]}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  spinner: { width: SIZES.touchTarget },
});
