import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { createCasedLine } from '../../../components/map/casedLine';
import { MarkerBadge } from '../../../components/map/MarkerBadge';
import { SIZES } from '../../../context/theme';
import { useTheme } from '../../../context/ThemeContext';
import type { Coordinate } from '../../../domain/entities';
import type { MapViewProps, MarkerGestures } from '../../../services/map';

const LINE_WIDTH = 4;

/** A course's line and numbered markers. */
export function useCourseLayers(
  waypoints: Coordinate[],
  createGestures?: (index: number) => MarkerGestures,
): Pick<MapViewProps, 'lines' | 'markers'> {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const line = { id: 'course', coordinates: waypoints, color: colors.accent, width: LINE_WIDTH };
  const markers = waypoints.map((coordinate, index) => ({
    id: `waypoint-${index}`,
    coordinate,
    label: t('courses.waypoints.name', { number: index + 1 }),
    gestures: createGestures?.(index),
    view: (
      <View collapsable={false} style={styles.touchTarget}>
        <MarkerBadge text={String(index + 1)} isStart={index === 0} />
      </View>
    ),
  }));

  return {
    lines: waypoints.length > 1 ? createCasedLine(line, colors.background) : [],
    // Reversed, so that the start of a loop covers its finish.
    markers: markers.reverse(),
  };
}

const styles = StyleSheet.create({
  touchTarget: {
    alignItems: 'center',
    height: SIZES.touchTarget,
    justifyContent: 'center',
    width: SIZES.touchTarget,
  },
});
