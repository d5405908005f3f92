import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { BackupMark } from '../../../components/BackupMark';
import { Quantity } from '../../../components/Quantity';
import { StatGrid } from '../../../components/StatGrid';
import { Text } from '../../../components/Text';
import { useFormatters } from '../../../context/FormatterContext';
import { getLocalDay, getStartTime } from '../../../domain/calendar';
import type { Workout } from '../../../domain/entities';
import { isDistanceUnknown } from '../../../domain/workouts/totals';

import { type FigureName, useWorkoutFigures } from './useWorkoutFigures';

function selectFigureNames(workout: Workout): { headline: FigureName; grid: FigureName[] } {
  if (isDistanceUnknown(workout)) {
    return { headline: 'swimTime', grid: ['distance', 'pace', 'calories'] };
  }
  if (workout.mode === 'open_water') {
    return { headline: 'distance', grid: ['swimTime', 'pace', 'calories'] };
  }
  return {
    headline: 'distance',
    grid: ['swimTime', 'elapsedTime', 'pace', 'swolf', 'strokesPerLength', 'calories'],
  };
}

/** The date and totals of a workout. `children` go beside the headline figure. */
export function WorkoutOverview({
  workout,
  children,
}: PropsWithChildren<{ workout: Workout }>): ReactNode {
  const { t } = useTranslation();
  const { dates } = useFormatters();
  const figures = useWorkoutFigures(workout);
  const { headline, grid } = selectFigureNames(workout);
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
      <View style={styles.headlineRow}>
        <Quantity variant="display" value={figures[headline].value} />
        {children}
      </View>
      <StatGrid stats={grid.map((name) => figures[name])} />
    </View>
  );
}

const styles = StyleSheet.create({
  captionRow: { alignItems: 'center', flexDirection: 'row', gap: 6 },
  caption: { flexShrink: 1 },
  headlineRow: {
    alignItems: 'center',
    columnGap: 8,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    marginBottom: 8,
  },
});
