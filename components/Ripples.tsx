import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { type ColorName, SIZES } from '../context/theme';
import { useTheme } from '../context/ThemeContext';

const RING_SCALES = [1, 0.75, 0.51];

interface RipplesProps {
  size: number;
  color?: ColorName;
}

/** Concentric translucent circles behind an icon or a picture. */
export function Ripples({
  size,
  color = 'accent',
  children,
}: PropsWithChildren<RipplesProps>): ReactNode {
  const { colors } = useTheme();

  return (
    <View style={[styles.container, { height: size, width: size }]}>
      {RING_SCALES.map((scale) => (
        <View
          key={scale}
          style={[
            styles.ring,
            { backgroundColor: colors[color], height: size * scale, width: size * scale },
          ]}
        />
      ))}
      <View>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', alignSelf: 'center', justifyContent: 'center' },
  ring: { borderRadius: SIZES.pillRadius, opacity: 0.085, position: 'absolute' },
});
