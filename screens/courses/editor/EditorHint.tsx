import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Banner } from '../../../components/Banner';
import { Card } from '../../../components/Card';
import { Text } from '../../../components/Text';
import { useServices } from '../../../context/ServicesContext';
import { MIN_WAYPOINT_COUNT } from '../../../domain/courses/limits';
import { useHasPoolOnlyMeter } from '../useHasPoolOnlyMeter';

/** Says what to do next, or why the course cannot be published. */
export function EditorHint({ waypointCount }: { waypointCount: number }): ReactNode {
  const { t } = useTranslation();
  const { MapView } = useServices();
  const hasPoolOnlyMeter = useHasPoolOnlyMeter();

  function getHint(): string {
    if (!MapView) return t('courses.hints.noMap');
    if (waypointCount === 0) return t('courses.hints.first');
    return waypointCount < MIN_WAYPOINT_COUNT
      ? t('courses.hints.second')
      : t('courses.hints.gestures');
  }

  if (hasPoolOnlyMeter) {
    return (
      <Banner
        icon="water"
        title={t('courses.poolOnly.title')}
        message={t('courses.poolOnly.message')}
      />
    );
  }
  if (!MapView && waypointCount >= MIN_WAYPOINT_COUNT) return null;
  return (
    <Card style={styles.card}>
      <Text variant="caption" color="textSecondary">
        {getHint()}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: 14, paddingVertical: 9 },
});
