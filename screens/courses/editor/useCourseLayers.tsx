import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { createCasedLine } from '../../../components/map/casedLine';
import { MarkerBadge } from '../../../components/map/MarkerBadge';
import { SIZES } from '../../../context/theme';
import { useTheme } from '../../../context/ThemeContext';
import { isLoop } from '../../../domain/courses/waypointEdits';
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
  const markers = waypoints.map((coordinate, index) => {
    const number = index + 1;
    const coversStart = number === waypoints.length && isLoop(waypoints);
    const text = coversStart ? `1/${number}` : String(number);
    return {
      id: `waypoint-${text}`,
      coordinate,
      label: t('courses.waypoints.name', { number }),
      gestures: createGestures?.(index),
      view: (
        <View collapsable={false} style={styles.touchTarget}>
          <MarkerBadge text={text} isStart={index === 0 || coversStart} />
        </View>
      ),
    };
  });

  return { lines: waypoints.length > 1 ? createCasedLine(line, colors.background) : [], markers };
}

const styles = StyleSheet.create({
  touchTarget: {
    alignItems: 'center',
    height: SIZES.touchTarget,
    justifyContent: 'center',
    minWidth: SIZES.touchTarget,
  },
});
