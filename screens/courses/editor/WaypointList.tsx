import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '../../../components/IconButton';
import { ListRow } from '../../../components/ListRow';
import { MarkerBadge } from '../../../components/map/MarkerBadge';
import { RowGroup } from '../../../components/RowGroup';
import { useSettings } from '../../../context/AccountContext';
import { useFormatters } from '../../../context/FormatterContext';
import { calculateLegDistancesM } from '../../../domain/courses/distances';
import { getDistanceUnit } from '../../../domain/units';

import type { CourseDraft } from './useCourseDraft';

/** About 1 m. */
const DISPLAYED_FRACTION_DIGITS = 5;

interface WaypointListProps {
  draft: CourseDraft;
  onEdit: (index: number) => void;
}

export function WaypointList({ draft, onEdit }: WaypointListProps): ReactNode {
  const { t } = useTranslation();
  const { quantities } = useFormatters();
  const unit = getDistanceUnit(useSettings().units);
  const legDistancesM = calculateLegDistancesM(draft.waypoints);

  function describeLeg(index: number): string {
    const distanceM = legDistancesM[index - 1];
    if (distanceM === undefined) return t('courses.waypoints.start');
    return t('courses.waypoints.leg', {
      distance: quantities.formatDistance(distanceM, unit),
      number: index,
    });
  }

  function formatDegrees(degrees: number): string {
    return `${quantities.formatNumber(degrees, DISPLAYED_FRACTION_DIGITS)}°`;
  }

  return (
    <RowGroup>
      {draft.waypoints.length === 0 && (
        <ListRow
          icon="location-outline"
          title={t('courses.waypoints.emptyTitle')}
          subtitle={t('courses.waypoints.emptyMessage')}
        />
      )}
      {draft.waypoints.map(({ lat, lon }, index) => (
        <View key={index} style={styles.row}>
          <View style={styles.details}>
            <ListRow
              leading={<MarkerBadge text={String(index + 1)} isStart={index === 0} />}
              title={describeLeg(index)}
              subtitle={`${formatDegrees(lat)} · ${formatDegrees(lon)}`}
              trailing={null}
              onPress={() => onEdit(index)}
            />
          </View>
          <IconButton
            isFilled
            icon="trash-outline"
            label={t('courses.waypoints.delete', { number: index + 1 })}
            onPress={() => draft.editWaypoints({ kind: 'delete', index })}
          />
        </View>
      ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'center', flexDirection: 'row', gap: 4 },
  details: { flex: 1 },
});
