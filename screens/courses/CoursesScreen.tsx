import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import { type Action, Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { TabHeader } from '../../components/TabHeader';
import { useAccountData } from '../../context/AccountContext';
import { selectCourses } from '../../stores/courses';
import { selectActivePlan } from '../../stores/plans';
import { MeterModeBanner } from '../plans/MeterModeBanner';
import { PlanList } from '../plans/PlanList';

import { ActiveCourseCard } from './ActiveCourseCard';
import { CourseRow } from './CourseRow';
import { PoolOnlyBanner } from './PoolOnlyBanner';
import { useHasPoolOnlyMeter } from './useHasPoolOnlyMeter';

export function CoursesScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const courses = useAccountData(useShallow(selectCourses));
  const activeCourse = useAccountData((data) => selectActivePlan(data, 'courses'));
  const hasPoolOnlyMeter = useHasPoolOnlyMeter();

  const hasCourses = courses.length > 0;
  const createAction: Action = {
    label: t('courses.create'),
    icon: 'add',
    onPress: () => navigation.navigate('CourseEditor'),
  };
  const listHeader =
    hasPoolOnlyMeter && hasCourses ? (
      <PoolOnlyBanner />
    ) : (
      activeCourse && (
        <>
          <ActiveCourseCard course={activeCourse} />
          <MeterModeBanner kind="courses" id={activeCourse.id} />
        </>
      )
    );

  return (
    <Screen
      isScrollable={false}
      header={<TabHeader icon="map" title={t('common.tabs.Courses')} />}
      footer={hasCourses && <Button {...createAction} isDisabled={hasPoolOnlyMeter} />}
    >
      <PlanList
        plans={courses}
        renderRow={(course) => <CourseRow course={course} />}
        header={listHeader}
        emptyState={<EmptyCourses createAction={createAction} />}
      />
    </Screen>
  );
}

function EmptyCourses({ createAction }: { createAction: Action }): ReactNode {
  const { t } = useTranslation();
  const hasPoolOnlyMeter = useHasPoolOnlyMeter();
  const reason = hasPoolOnlyMeter ? 'poolOnly' : 'empty';

  return (
    <EmptyState
      icon="map"
      title={t(`courses.${reason}.title`)}
      message={t(`courses.${reason}.message`)}
    >
      <Button {...createAction} isDisabled={hasPoolOnlyMeter} style={styles.emptyButton} />
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  emptyButton: { minWidth: 220 },
});
