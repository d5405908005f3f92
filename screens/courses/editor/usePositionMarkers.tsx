import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SIZES } from '../../../context/theme';
import { useTheme } from '../../../context/ThemeContext';
import type { Coordinate } from '../../../domain/entities';
import type { MapMarker } from '../../../services/map';

/** The dot at the user's position, or no marker while `position` is null. */
export function usePositionMarkers(position: Coordinate | null): MapMarker[] {
  const { t } = useTranslation();
  const { colors } = useTheme();

  if (!position) return [];
  const view = (
    <View
      style={[styles.dot, { backgroundColor: colors.accent, borderColor: colors.background }]}
    />
  );
  return [{ id: 'position', coordinate: position, label: t('courses.locate.position'), view }];
}

const styles = StyleSheet.create({
  dot: { borderRadius: SIZES.pillRadius, borderWidth: 3, height: 20, width: 20 },
});
