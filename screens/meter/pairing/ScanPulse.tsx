import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { MeterIllustration } from '../../../components/MeterIllustration';
import { Ripples } from '../../../components/Ripples';
import { SIZES } from '../../../context/theme';
import { useTheme } from '../../../context/ThemeContext';

const ILLUSTRATION_SCALE = 0.42;
const WAVE_DURATION_MS = 2400;
const WAVE_DELAYS_MS = [0, WAVE_DURATION_MS / 2];
const WAVE_KEYFRAMES = {
  from: { opacity: 0.28, transform: [{ scale: 0.3 }] },
  to: { opacity: 0, transform: [{ scale: 1 }] },
};

/** A meter with waves that spread from it. */
export function ScanPulse({ size }: { size: number }): ReactNode {
  const isMotionReduced = useReducedMotion();

  return (
    <View style={styles.container}>
      {!isMotionReduced &&
        WAVE_DELAYS_MS.map((delayMs) => <Wave key={delayMs} delayMs={delayMs} />)}
      <Ripples size={size}>
        <MeterIllustration width={size * ILLUSTRATION_SCALE} />
      </Ripples>
    </View>
  );
}

function Wave({ delayMs }: { delayMs: number }): ReactNode {
  const { colors } = useTheme();

  return (
    <Animated.View
      style={[
        styles.wave,
        {
          animationDelay: delayMs,
          animationDuration: WAVE_DURATION_MS,
          animationIterationCount: 'infinite',
          animationName: WAVE_KEYFRAMES,
          animationTimingFunction: 'ease-out',
          backgroundColor: colors.accent,
        },
      ]}
    />
  );
}

const styles = StyleSheet.create({
  container: { alignSelf: 'center' },
  wave: { borderRadius: SIZES.pillRadius, inset: 0, opacity: 0, position: 'absolute' },
});
