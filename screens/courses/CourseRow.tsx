import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CourseMenu } from './CourseMenu';
import { CourseSummary } from './CourseSummary';
import { MeterFullSheet } from './MeterFullSheet';
import { useCoursePublishing } from './useCoursePublishing';
import { useHasPoolOnlyMeter } from './useHasPoolOnlyMeter';
import type { MenuAction } from '../../components/ActionSheet';
import { BackupMark } from '../../components/BackupMark';
import { Card } from '../../components/Card';
import { DotLabel } from '../../components/DotLabel';
import { Touchable } from '../../components/Touchable';
import { SIZES } from '../../context/theme';
import type { Course } from '../../domain/entities';
import { TransferFailureSheet } from '../meter/transfer/TransferFailureSheet';

const STATUS_COLORS = {
  not_sent: 'inactive',
  sent: 'success',
  changed: 'warning',
  running: 'accent',
} as const;

export function CourseRow({ course }: { course: Course }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const publishing = useCoursePublishing(course.id);
  const hasPoolOnlyMeter = useHasPoolOnlyMeter();
  const status = publishing.transfer.attempt.kind === 'running' ? 'running' : publishing.status;
  const publishAction: MenuAction = {
    label: t('courses.publish'),
    subtitle: hasPoolOnlyMeter ? t('courses.poolOnly.title') : t('courses.menu.publishHint'),
    icon: 'bluetooth',
    isDisabled: hasPoolOnlyMeter,
    onPress: publishing.publishCourse,
  };

  return (
    <Card style={styles.card}>
      <Touchable
        onPress={() => navigation.navigate('CourseEditor', { courseId: course.id })}
        style={styles.summary}
      >
        <CourseSummary course={course}>
          <View style={styles.status}>
            <DotLabel dotColor={STATUS_COLORS[status]} label={t(`courses.status.${status}`)} />
            <BackupMark kind="courses" id={course.id} />
          </View>
        </CourseSummary>
      </Touchable>
      <CourseMenu name={course.name} publishing={publishing} actions={[publishAction]} />
      <MeterFullSheet publishing={publishing} />
      <TransferFailureSheet transfer={publishing.transfer} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', flexDirection: 'row', gap: 0, padding: 0, paddingRight: 4 },
  summary: { flex: 1, padding: SIZES.gap, paddingRight: 0 },
  status: { alignItems: 'center', flexDirection: 'row', gap: 6 },
});
