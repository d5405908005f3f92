import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/Card';
import { Quantity } from '../../components/Quantity';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { TrackOutline } from '../../components/TrackOutline';
import { useSettings } from '../../context/AccountContext';
import { useFormatters } from '../../context/FormatterContext';
import type { Course } from '../../domain/entities';
import { getDistanceUnit } from '../../domain/units';
import { ActivePlanTitle } from '../plans/ActivePlanTitle';

export function ActiveCourseCard({ course }: { course: Course }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { quantities } = useFormatters();
  const unit = getDistanceUnit(useSettings().units);

  return (
    <Touchable onPress={() => navigation.navigate('CourseEditor', { courseId: course.id })}>
      <Card isInverse style={styles.card}>
        <View style={styles.texts}>
          <ActivePlanTitle kind="courses" plan={course} />
          <Quantity
            variant="display"
            value={quantities.formatDistanceParts(course.distanceM, unit)}
          />
          <Text variant="caption" color="textSecondary">
            {t('courses.waypointCount', { waypointCount: course.waypoints.length })}
          </Text>
        </View>
        <TrackOutline coordinates={course.waypoints} style={styles.outline} />
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: 4 },
  texts: { flex: 1, gap: 2 },
  outline: { width: '33%' },
});
