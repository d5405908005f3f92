import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { MOTION_DURATION_MS, SIZES } from '../context/theme';
import { useTheme } from '../context/ThemeContext';

import { Touchable } from './Touchable';

const TRACK_WIDTH = 50;
const TRACK_HEIGHT = 30;
const THUMB_SIZE = 24;

interface ToggleProps {
  /** Read by screen readers. */
  label: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** A themed switch. React Native's `Switch` has a different shape and size on each platform. */
export function Toggle({ label, isOn, onChange }: ToggleProps): ReactNode {
  const { colors } = useTheme();
  const thumbOffset = isOn ? TRACK_WIDTH - TRACK_HEIGHT : 0;
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(thumbOffset, { duration: MOTION_DURATION_MS }) }],
  }));

  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      hitSlop={(SIZES.touchTarget - TRACK_HEIGHT) / 2}
      onPress={() => onChange(!isOn)}
      style={[styles.track, { backgroundColor: isOn ? colors.primary : colors.inactive }]}
    >
      <Animated.View style={[styles.thumb, { backgroundColor: colors.onPrimary }, thumbStyle]} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  track: {
    borderRadius: SIZES.pillRadius,
    height: TRACK_HEIGHT,
    padding: (TRACK_HEIGHT - THUMB_SIZE) / 2,
    width: TRACK_WIDTH,
  },
  thumb: { borderRadius: SIZES.pillRadius, height: THUMB_SIZE, width: THUMB_SIZE },
});
