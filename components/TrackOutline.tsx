import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { SIZES } from '../context/theme';
import { useTheme } from '../context/ThemeContext';
import type { Coordinate } from '../domain/entities';
import { fitRegion } from '../domain/map/region';

import { OutlineMap } from './map/OutlineMap';

const FIT_OPTIONS = { scale: 1.25, minSpanM: 20 };
const LINE_WIDTH = 2.5;

interface TrackOutlineProps {
  coordinates: Coordinate[];
  /** Must give the outline its size. */
  style: StyleProp<ViewStyle>;
}

/** The shape of a track or course, with a dot at its start. Screen readers skip it. */
export function TrackOutline({ coordinates, style }: TrackOutlineProps): ReactNode {
  const { colors } = useTheme();
  const [start] = coordinates;
  const startDot = <View style={[styles.dot, { backgroundColor: colors.success }]} />;

  return (
    <View style={style}>
      <OutlineMap
        region={fitRegion(coordinates, FIT_OPTIONS)}
        lines={[{ id: 'outline', coordinates, color: colors.accent, width: LINE_WIDTH }]}
        markers={start ? [{ id: 'start', coordinate: start, view: startDot }] : []}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  dot: { borderRadius: SIZES.pillRadius, height: 8, width: 8 },
});
