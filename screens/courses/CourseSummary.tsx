import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { TrackOutline } from '../../components/TrackOutline';
import { useSettings } from '../../context/AccountContext';
import { useFormatters } from '../../context/FormatterContext';
import type { Course } from '../../domain/entities';
import { getDistanceUnit } from '../../domain/units';
import { PlanSummary } from '../plans/PlanSummary';

/** A course's outline, name and size. `children` are a further line of text. */
export function CourseSummary({
  course,
  children,
}: PropsWithChildren<{ course: Course }>): ReactNode {
  const { t } = useTranslation();
  const { quantities } = useFormatters();
  const unit = getDistanceUnit(useSettings().units);
  const distance = quantities.formatDistance(course.distanceM, unit);
  const waypoints = t('courses.waypointCount', { waypointCount: course.waypoints.length });

  return (
    <PlanSummary
      name={course.name}
      details={`${distance} · ${waypoints}`}
      thumbnail={<TrackOutline coordinates={course.waypoints} style={styles.outline} />}
    >
      {children}
    </PlanSummary>
  );
}

const styles = StyleSheet.create({
  outline: { flex: 1 },
});
