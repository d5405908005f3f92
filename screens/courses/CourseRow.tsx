import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { MenuAction } from '../../components/ActionSheet';
import type { Course } from '../../domain/entities';
import { TransferFailureSheet } from '../meter/transfer/TransferFailureSheet';
import { PlanRow } from '../plans/PlanRow';
import { PlanStatus } from '../plans/PlanStatus';

import { CourseMenu } from './CourseMenu';
import { CourseSummary } from './CourseSummary';
import { MeterFullSheet } from './MeterFullSheet';
import { useCoursePublishing } from './useCoursePublishing';
import { useHasPoolOnlyMeter } from './useHasPoolOnlyMeter';

export function CourseRow({ course }: { course: Course }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const publishing = useCoursePublishing(course.id);
  const hasPoolOnlyMeter = useHasPoolOnlyMeter();
  const publishAction: MenuAction = {
    label: t('courses.publish'),
    subtitle: hasPoolOnlyMeter ? t('courses.poolOnly.title') : t('courses.menu.publishHint'),
    icon: 'bluetooth',
    isDisabled: hasPoolOnlyMeter,
    onPress: publishing.publishCourse,
  };

  return (
    <PlanRow
      summary={
        <CourseSummary course={course}>
          <PlanStatus kind="courses" id={course.id} transfer={publishing.transfer} />
        </CourseSummary>
      }
      onPress={() => navigation.navigate('CourseEditor', { courseId: course.id })}
    >
      <CourseMenu name={course.name} publishing={publishing} actions={[publishAction]} />
      <MeterFullSheet publishing={publishing} />
      <TransferFailureSheet transfer={publishing.transfer} />
    </PlanRow>
  );
}
