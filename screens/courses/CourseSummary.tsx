import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../components/Text';
import { TrackOutline } from '../../components/TrackOutline';
import { useSettings } from '../../context/AccountContext';
import { useFormatters } from '../../context/FormatterContext';
import { SIZES } from '../../context/theme';
import { useControlColor } from '../../context/ThemeContext';
import type { Course } from '../../domain/entities';
import { getDistanceUnit } from '../../domain/units';

/** A course's outline, name and size. `children` are a further line of text. */
export function CourseSummary({
  course,
  children,
}: PropsWithChildren<{ course: Course }>): ReactNode {
  const { t } = useTranslation();
  const { quantities } = useFormatters();
  const backgroundColor = useControlColor();
  const unit = getDistanceUnit(useSettings().units);

  return (
    <View style={styles.row}>
      <TrackOutline
        coordinates={course.waypoints}
        style={[styles.thumbnail, { backgroundColor }]}
      />
      <View style={styles.texts}>
        <Text variant="rowTitle" numberOfLines={2}>
          {course.name}
        </Text>
        <Text variant="caption" color="textSecondary">
          {t('courses.summary', {
            distance: quantities.formatDistance(course.distanceM, unit),
            waypointCount: course.waypoints.length,
          })}
        </Text>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'center', flexDirection: 'row', gap: SIZES.gap },
  thumbnail: { borderRadius: SIZES.controlRadius, height: 64, padding: 5, width: 64 },
  texts: { flex: 1, gap: 1 },
});
