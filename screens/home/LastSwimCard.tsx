import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/Card';
import { Quantity } from '../../components/Quantity';
import { StatGrid } from '../../components/StatGrid';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useSettings } from '../../context/AccountContext';
import { useFormatters } from '../../context/FormatterContext';
import { SIZES } from '../../context/theme';
import { getStartTime } from '../../domain/calendar';
import { calculatePace } from '../../domain/pace';
import { getWorkoutUnit } from '../../domain/units';
import { calculateCalories } from '../../domain/workouts/calories';
import type { WorkoutSummary } from '../../domain/workouts/summary';
import { isDistanceUnknown } from '../../domain/workouts/totals';

import { LastSwimLaps, LastSwimTrack } from './LastSwimPicture';

export function LastSwimCard({ summary }: { summary: WorkoutSummary }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { dates, quantities } = useFormatters();
  const { units, weightKg } = useSettings();
  const { distanceM, durationS, poolLength } = summary;
  const unit = getWorkoutUnit(summary, units);

  const distance = isDistanceUnknown(summary)
    ? t('history.noDistance')
    : quantities.formatDistanceParts(distanceM, unit);
  const venue =
    poolLength === null
      ? t('common.modes.open_water')
      : t('common.poolName', { length: quantities.formatPoolLength(poolLength, unit) });
  const subtitle = `${dates.formatDayAndTime(getStartTime(summary))} · ${venue}`;
  const stats = [
    { label: t('common.figures.swimTime'), value: quantities.formatClockTime(durationS) },
    {
      label: t('common.figures.pacePer100', { unit }),
      value: quantities.formatPace(calculatePace(durationS, distanceM, unit)),
    },
    {
      label: t('common.figures.calories'),
      value: quantities.formatCaloriesParts(calculateCalories(summary, weightKg)),
    },
  ];

  return (
    <Touchable onPress={() => navigation.navigate('WorkoutDetail', { workoutId: summary.id })}>
      <Card isInverse>
        <View>
          <View style={styles.header}>
            <Text variant="label">{t('home.lastSwim')}</Text>
            <Text variant="caption" color="textSecondary">
              {subtitle}
            </Text>
          </View>
          <View style={styles.distanceRow}>
            <Quantity variant="display" value={distance} />
            {summary.mode === 'open_water' && <LastSwimTrack workoutId={summary.id} />}
          </View>
        </View>
        {summary.mode === 'pool' && <LastSwimLaps workoutId={summary.id} />}
        <StatGrid stats={stats} />
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  header: {
    alignItems: 'center',
    columnGap: SIZES.gap,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
  },
  distanceRow: { alignItems: 'center', flexDirection: 'row', justifyContent: 'space-between' },
});
