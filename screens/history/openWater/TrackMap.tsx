import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ThemedMap } from '../../../components/map/ThemedMap';
import { SIZES } from '../../../context/theme';
import { useTheme } from '../../../context/ThemeContext';
import type { Coordinate, Course } from '../../../domain/entities';
import { fitRegion } from '../../../domain/map/region';
import type { Split } from '../../../domain/tracks/splits';

import { createTrackLines } from './trackLines';
import { useTrackMarkers } from './useTrackMarkers';

const FIT_OPTIONS = { scale: 1.4, minSpanM: 250 };
/** With more splits, one stretch is too short to see on the whole track, so the map zooms to it. */
const MAX_OVERVIEW_SPLIT_COUNT = 40;

interface TrackMapProps {
  track: Coordinate[];
  course: Course | undefined;
  splits: Split[];
  selectedIndex: number | null;
}

export function TrackMap({ track, course, splits, selectedIndex }: TrackMapProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const markers = useTrackMarkers(splits, selectedIndex !== null);
  const waypoints = course?.waypoints;
  const selection = selectedIndex === null ? undefined : splits[selectedIndex]?.coordinates;
  const zoomTarget = splits.length > MAX_OVERVIEW_SPLIT_COUNT ? selection : undefined;
  const region = useMemo(
    () => fitRegion(zoomTarget ?? track.concat(waypoints ?? []), FIT_OPTIONS),
    [track, waypoints, zoomTarget],
  );

  return (
    <View style={styles.frame}>
      <ThemedMap
        label={course ? t('openWater.mapWithCourse', { name: course.name }) : t('openWater.map')}
        region={region}
        lines={createTrackLines({ track, course: waypoints, selection }, colors)}
        markers={markers}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { borderRadius: SIZES.inverseCardRadius, flex: 1, overflow: 'hidden' },
});
