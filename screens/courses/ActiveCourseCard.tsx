import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/Card';
import { DotLabel } from '../../components/DotLabel';
import { Quantity } from '../../components/Quantity';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { TrackOutline } from '../../components/TrackOutline';
import { useAccountData, useSettings } from '../../context/AccountContext';
import { useFormatters } from '../../context/FormatterContext';
import type { Course } from '../../domain/entities';
import { getDistanceUnit } from '../../domain/units';
import { selectTransferStatus } from '../../stores/meter/selectors';

export function ActiveCourseCard({ course }: { course: Course }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { quantities } = useFormatters();
  const unit = getDistanceUnit(useSettings().units);
  const status = useAccountData((data) => selectTransferStatus(data, 'course', course.id).kind);

  return (
    <Touchable onPress={() => navigation.navigate('CourseEditor', { courseId: course.id })}>
      <Card isInverse style={styles.card}>
        <View style={styles.row}>
          <View style={styles.texts}>
            <DotLabel dotColor="success" label={t('courses.active.title')} />
            <Text variant="section" numberOfLines={2}>
              {course.name}
            </Text>
            <Quantity
              variant="display"
              value={quantities.formatDistanceParts(course.distanceM, unit)}
            />
          </View>
          <TrackOutline coordinates={course.waypoints} style={styles.outline} />
        </View>
        <Text variant="caption" color="textSecondary">
          {status === 'changed' ? t('courses.active.changed') : t('courses.active.message')}
        </Text>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { gap: 4 },
  row: { flexDirection: 'row', gap: 4 },
  texts: { flex: 1, gap: 2 },
  outline: { width: '33%' },
});
