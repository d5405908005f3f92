import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../../components/Card';
import { StatGrid } from '../../../components/StatGrid';
import { Text } from '../../../components/Text';
import { useFormatters } from '../../../context/FormatterContext';
import { SIZES } from '../../../context/theme';
import { useTheme } from '../../../context/ThemeContext';
import { calculateDistanceDifference } from '../../../domain/courses/distances';
import type { Course, DistanceUnit, Workout } from '../../../domain/entities';
import { MS_PER_SECOND } from '../../../domain/units';

import { getCourseColor } from './trackLines';

interface CourseComparisonProps {
  workout: Workout;
  course: Course;
  unit: DistanceUnit;
}

/** The distance swum against the distance of the course that the meter followed. */
export function CourseComparison({ workout, course, unit }: CourseComparisonProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { quantities } = useFormatters();
  const difference = calculateDistanceDifference(workout.distanceM, course.distanceM, unit);
  const differenceText = `${difference < 0 ? '−' : '+'}${quantities.formatNumber(Math.abs(difference))}`;
  const swimEndMs = Date.parse(workout.startAt) + workout.durationS * MS_PER_SECOND;
  const isEditedSinceSwim = !course.deleted && Date.parse(course.updatedAt) > swimEndMs;

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <Text role="heading" variant="section" style={styles.name}>
          {course.name}
        </Text>
        <View style={[styles.swatch, { backgroundColor: getCourseColor(colors) }]} />
        <Text variant="caption" color="textSecondary">
          {t('openWater.course.legend')}
        </Text>
      </View>
      <StatGrid
        stats={[
          {
            label: t('openWater.course.planned'),
            value: quantities.formatDistanceParts(course.distanceM, unit),
          },
          {
            label: t('openWater.course.swum'),
            value: quantities.formatDistanceParts(workout.distanceM, unit),
          },
          { label: t('openWater.course.difference'), value: [{ value: differenceText, unit }] },
        ]}
      />
      {isEditedSinceSwim && (
        <Text variant="caption" color="textSecondary">
          {t('openWater.course.editedSinceSwim')}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 8 },
  header: { alignItems: 'center', flexDirection: 'row', gap: 8 },
  name: { flex: 1 },
  swatch: { borderRadius: SIZES.pillRadius, height: 10, width: 24 },
});
