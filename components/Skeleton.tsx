import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { SIZES } from '../context/theme';
import { useControlColor } from '../context/ThemeContext';

const PULSE_DURATION_MS = 800;

/** Pulsing blocks, one for each of `heights`, in the shape of the content that is loading. */
export function Skeleton({ heights }: { heights: number[] }): ReactNode {
  const { t } = useTranslation();
  const backgroundColor = useControlColor();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.45, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={[styles.container, pulseStyle]}
    >
      {heights.map((height, index) => (
        <View key={index} style={[styles.block, { backgroundColor, height }]} />
      ))}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SIZES.gap },
  block: { borderRadius: SIZES.cardRadius },
});
