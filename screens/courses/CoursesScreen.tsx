import { useNavigation, useScrollToTop } from '@react-navigation/native';
import { type ReactNode, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import { ActiveCourseCard } from './ActiveCourseCard';
import { CourseRow } from './CourseRow';
import { useHasPoolOnlyMeter } from './useHasPoolOnlyMeter';
import { Banner } from '../../components/Banner';
import { type Action, Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { RestorePlaceholder } from '../../components/RestorePlaceholder';
import { LIST_CONTENT_STYLE, Screen } from '../../components/Screen';
import { TabHeader } from '../../components/TabHeader';
import { useBackupRefreshControl } from '../../components/useBackupRefreshControl';
import { useAccountData } from '../../context/AccountContext';
import { SIZES } from '../../context/theme';
import { selectActiveCourse, selectCourses } from '../../stores/courses';

export function CoursesScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const courses = useAccountData(useShallow(selectCourses));
  const activeCourse = useAccountData(selectActiveCourse);
  const hasPoolOnlyMeter = useHasPoolOnlyMeter();
  const refreshControl = useBackupRefreshControl();
  const listRef = useRef(null);
  useScrollToTop(listRef);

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
      activeCourse && <ActiveCourseCard course={activeCourse} />
    );

  return (
    <Screen
      isScrollable={false}
      header={<TabHeader icon="map" title={t('common.tabs.Courses')} />}
      footer={hasCourses && <Button {...createAction} isDisabled={hasPoolOnlyMeter} />}
    >
      <FlatList
        ref={listRef}
        data={courses}
        renderItem={({ item }) => <CourseRow course={item} />}
        ListHeaderComponent={listHeader}
        ListEmptyComponent={<EmptyCourses createAction={createAction} />}
        refreshControl={refreshControl}
        contentContainerStyle={styles.list}
      />
    </Screen>
  );
}

function EmptyCourses({ createAction }: { createAction: Action }): ReactNode {
  const { t } = useTranslation();
  const isRestored = useAccountData(({ pullState }) => pullState.isRestored);
  const hasPoolOnlyMeter = useHasPoolOnlyMeter();
  const reason = hasPoolOnlyMeter ? 'poolOnly' : 'empty';

  if (!isRestored) return <RestorePlaceholder />;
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
  list: { ...LIST_CONTENT_STYLE, gap: SIZES.gap },
  emptyButton: { minWidth: 220 },
});
