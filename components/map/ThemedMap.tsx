import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useServices } from '../../context/ServicesContext';
import { useTheme } from '../../context/ThemeContext';
import type { MapViewProps } from '../../services/map';

import { OutlineMap } from './OutlineMap';

/** Fills its parent with the platform's map, or with an outline where there is none. */
export function ThemedMap(mapProps: Omit<MapViewProps, 'isDark'>): ReactNode {
  const { MapView } = useServices();
  const { colors, isDark } = useTheme();

  if (MapView) return <MapView {...mapProps} isDark={isDark} />;
  return (
    <View
      accessible
      role="img"
      aria-label={mapProps.label}
      style={[styles.fallback, { backgroundColor: colors.accentSurface }]}
    >
      <OutlineMap {...mapProps} />
    </View>
  );
}

const styles = StyleSheet.create({
  fallback: { flex: 1 },
});
