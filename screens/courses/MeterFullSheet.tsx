import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import { BottomSheet } from '../../components/BottomSheet';
import { IconButton } from '../../components/IconButton';
import { RowGroup } from '../../components/RowGroup';
import { Text } from '../../components/Text';
import { useAccountData } from '../../context/AccountContext';
import { SIZES } from '../../context/theme';
import { selectPublishedCourses } from '../../stores/meter/selectors';
import { FailureSheet } from '../meter/failure/FailureSheet';

import { CourseSummary } from './CourseSummary';
import type { CoursePublishing } from './useCoursePublishing';

/** After a FULL reply, lists the published courses. Deleting one from the meter retries. */
export function MeterFullSheet({ publishing }: { publishing: CoursePublishing }): ReactNode {
  const { t } = useTranslation();
  const { courseId, isMeterFull, publishCourse, dismissMeterFull } = publishing;
  const publishedCourses = useAccountData(useShallow(selectPublishedCourses));
  const otherCourses = publishedCourses.filter(({ id }) => id !== courseId);

  if (!isMeterFull) return null;
  if (otherCourses.length === 0) {
    return (
      <FailureSheet failure="full" onRetry={() => publishCourse()} onClose={dismissMeterFull} />
    );
  }
  return (
    <BottomSheet title={t('meter.failures.full.title')} onClose={dismissMeterFull}>
      <Text color="textSecondary" style={styles.message}>
        {t('courses.full.message')}
      </Text>
      <RowGroup>
        {otherCourses.map((course) => (
          <View key={course.id} style={styles.row}>
            <View style={styles.summary}>
              <CourseSummary course={course} />
            </View>
            <IconButton
              isFilled
              icon="trash-outline"
              color="error"
              label={t('courses.full.delete', { name: course.name })}
              onPress={() => publishCourse(course.id)}
            />
          </View>
        ))}
      </RowGroup>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  message: { paddingHorizontal: 4 },
  row: { alignItems: 'center', flexDirection: 'row', gap: 8, paddingVertical: SIZES.gap },
  summary: { flex: 1 },
});
