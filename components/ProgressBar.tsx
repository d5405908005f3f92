import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { type ColorName, MOTION_DURATION_MS, SIZES } from '../context/theme';
import { useTheme } from '../context/ThemeContext';

interface ProgressBarProps {
  /** Read by screen readers. */
  label: string;
  /** From 0; anything above 1 fills the bar. */
  fraction: number;
  color?: ColorName;
}

export function ProgressBar({ label, fraction, color = 'accent' }: ProgressBarProps): ReactNode {
  const { colors } = useTheme();
  const percent = Math.round(Math.min(fraction, 1) * 100);
  const fillStyle = useAnimatedStyle(() => ({
    width: withTiming(`${percent}%`, { duration: MOTION_DURATION_MS }),
  }));

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, { backgroundColor: colors.divider }]}
    >
      <Animated.View style={[styles.fill, { backgroundColor: colors[color] }, fillStyle]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { alignSelf: 'stretch', borderRadius: SIZES.pillRadius, height: 8, overflow: 'hidden' },
  fill: { borderRadius: SIZES.pillRadius, height: '100%' },
});
