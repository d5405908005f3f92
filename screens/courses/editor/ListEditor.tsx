import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { ThemedMap } from '../../../components/map/ThemedMap';
import { LIST_CONTENT_STYLE } from '../../../components/Screen';
import { SIZES } from '../../../context/theme';
import type { Coordinate } from '../../../domain/entities';
import { fitRegion } from '../../../domain/map/region';

import { useCourseLayers } from './useCourseLayers';

const FIT_OPTIONS = { scale: 1.45, minSpanM: 50 };

/** Replaces the map on a phone that has none: the course's outline, then `children`. */
export function ListEditor({
  waypoints,
  children,
}: PropsWithChildren<{ waypoints: Coordinate[] }>): ReactNode {
  const { t } = useTranslation();
  const layers = useCourseLayers(waypoints);
  const region = fitRegion(waypoints, FIT_OPTIONS);

  return (
    <ScrollView contentContainerStyle={styles.content}>
      {region && (
        <View style={styles.outline}>
          <ThemedMap label={t('courses.editor.map')} region={region} {...layers} />
        </View>
      )}
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { ...LIST_CONTENT_STYLE, gap: SIZES.gap },
  outline: { borderRadius: SIZES.inverseCardRadius, height: 180, overflow: 'hidden' },
});
