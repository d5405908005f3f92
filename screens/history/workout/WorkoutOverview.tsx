import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { BackupMark } from '../../../components/BackupMark';
import { Quantity } from '../../../components/Quantity';
import { StatGrid } from '../../../components/StatGrid';
import { Text } from '../../../components/Text';
import { useFormatters } from '../../../context/FormatterContext';
import { getLocalDay, getStartTime } from '../../../domain/calendar';
import type { Mode, Workout } from '../../../domain/entities';

import { type FigureName, useWorkoutFigures } from './useWorkoutFigures';

const GRID_FIGURES: Record<Mode, FigureName[]> = {
  pool: ['swimTime', 'elapsedTime', 'pace', 'swolf', 'strokesPerLength', 'calories'],
  open_water: ['swimTime', 'pace', 'calories'],
};

/** The date, distance and totals of a workout. `children` go beside the distance. */
export function WorkoutOverview({
  workout,
  children,
}: PropsWithChildren<{ workout: Workout }>): ReactNode {
  const { t } = useTranslation();
  const { dates } = useFormatters();
  const figures = useWorkoutFigures(workout);
  const startTime = getStartTime(workout);
  const captionParts = [
    dates.formatDay(getLocalDay(startTime), 'long'),
    dates.formatTimeOfDay(startTime),
    t(`common.styles.${workout.style}`),
    ...(workout.originalRecording ? [t('workout.edited')] : []),
  ];

  return (
    <View>
      <View style={styles.captionRow}>
        <Text variant="caption" color="textSecondary" style={styles.caption}>
          {captionParts.join(' · ')}
        </Text>
        <BackupMark kind="workouts" id={workout.id} />
      </View>
      <View style={styles.distanceRow}>
        <Quantity variant="display" value={figures.distance.value} />
        {children}
      </View>
      <StatGrid stats={GRID_FIGURES[workout.mode].map((name) => figures[name])} />
    </View>
  );
}

const styles = StyleSheet.create({
  captionRow: { alignItems: 'center', flexDirection: 'row', gap: 6 },
  caption: { flexShrink: 1 },
  distanceRow: {
    alignItems: 'center',
    columnGap: 8,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    marginBottom: 8,
  },
});
