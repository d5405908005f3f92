import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '../../../components/Card';
import { Text } from '../../../components/Text';
import { useServices } from '../../../context/ServicesContext';
import { MIN_WAYPOINT_COUNT } from '../../../domain/courses/limits';
import { MeterModeBanner } from '../../plans/MeterModeBanner';
import { PoolOnlyBanner } from '../PoolOnlyBanner';
import { useHasPoolOnlyMeter } from '../useHasPoolOnlyMeter';

import type { CourseDraft } from './useCourseDraft';

/** Says why the meter cannot follow the course, or else what to do next. */
export function EditorHint({ draft: { id, waypoints } }: { draft: CourseDraft }): ReactNode {
  const { t } = useTranslation();
  const { MapView } = useServices();
  const hasPoolOnlyMeter = useHasPoolOnlyMeter();

  function getHint(): string {
    const isComplete = waypoints.length >= MIN_WAYPOINT_COUNT;
    if (!MapView) return isComplete ? t('courses.hints.list') : t('courses.hints.noMap');
    if (isComplete) return t('courses.hints.gestures');
    return waypoints.length === 0 ? t('courses.hints.first') : t('courses.hints.second');
  }

  if (hasPoolOnlyMeter) return <PoolOnlyBanner />;
  const hint = (
    <Card style={styles.card}>
      <Text variant="caption" color="textSecondary">
        {getHint()}
      </Text>
    </Card>
  );
  return <MeterModeBanner kind="courses" id={id} fallback={hint} />;
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: 14, paddingVertical: 9 },
});
