import { type PropsWithChildren, type ReactNode, useEffect } from 'react';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { MOTION_DURATION_MS } from '../../context/theme';

/** Grows `children` upwards from `baselineY` on mount. Reanimated skips it under reduced motion. */
export function BarGrowth({
  baselineY,
  children,
}: PropsWithChildren<{ baselineY: number }>): ReactNode {
  const scaleY = useSharedValue(0);
  const growthStyle = useAnimatedStyle(() => ({ transform: [{ scaleY: scaleY.get() }] }));

  useEffect(() => {
    scaleY.set(withTiming(1, { duration: MOTION_DURATION_MS }));
  }, [scaleY]);

  return (
    <Animated.View style={[{ transformOrigin: [0, baselineY, 0] }, growthStyle]}>
      {children}
    </Animated.View>
  );
}
