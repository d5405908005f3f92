import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import { Banner } from '../../components/Banner';
import { type Action, Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { TabHeader } from '../../components/TabHeader';
import { useAccountData } from '../../context/AccountContext';
import { SIZES } from '../../context/theme';
import { selectActiveCourse, selectCourses } from '../../stores/courses';
import { PlanList } from '../plans/PlanList';

import { ActiveCourseCard } from './ActiveCourseCard';
import { CourseRow } from './CourseRow';
import { OpenWaterModeBanner } from './OpenWaterModeBanner';
import { useHasPoolOnlyMeter } from './useHasPoolOnlyMeter';

export function CoursesScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const courses = useAccountData(useShallow(selectCourses));
  const activeCourse = useAccountData(selectActiveCourse);
  const hasPoolOnlyMeter = useHasPoolOnlyMeter();

  const hasCourses = courses.length > 0;
  const createAction: Action = {
    label: t('courses.create'),
    icon: 'add',
    onPress: () => navigation.navigate('CourseEditor'),
  };
  const listHeader =
    hasPoolOnlyMeter && hasCourses ? (
      <Banner
        icon="water"
        title={t('courses.poolOnly.title')}
        message={t('courses.poolOnly.message')}
      />
    ) : (
      activeCourse && (
        <View style={styles.activeCourse}>
          <ActiveCourseCard course={activeCourse} />
          <OpenWaterModeBanner />
        </View>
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
  activeCourse: { gap: SIZES.gap },
  emptyButton: { minWidth: 220 },
});
