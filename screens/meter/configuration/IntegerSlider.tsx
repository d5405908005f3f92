import Slider from '@react-native-community/slider';
import { type ReactNode, useRef } from 'react';
import { StyleSheet } from 'react-native';

import { SIZES } from '../../../context/theme';
import { useTheme } from '../../../context/ThemeContext';

interface IntegerSliderProps {
  /** Read by screen readers. */
  label: string;
  value: number;
  min: number;
  max: number;
  /** Receives each value that a drag passes, and null when the drag ends. */
  onDrag: (value: number | null) => void;
  onChange: (value: number) => void;
}

export function IntegerSlider({
  label,
  value,
  min,
  max,
  onDrag,
  onChange,
}: IntegerSliderProps): ReactNode {
  const { colors } = useTheme();
  const isDraggingRef = useRef(false);

  function startDrag(): void {
    isDraggingRef.current = true;
  }

  // A screen reader changes the value without a drag.
  function changeValue(nextValue: number): void {
    if (isDraggingRef.current) onDrag(nextValue);
    else onChange(nextValue);
  }

  function finishDrag(nextValue: number): void {
    isDraggingRef.current = false;
    onChange(nextValue);
    onDrag(null);
  }

  return (
    <Slider
      tapToSeek
      accessibilityLabel={label}
      aria-valuemin={min}
      aria-valuemax={max}
      aria-valuenow={value}
      value={value}
      minimumValue={min}
      maximumValue={max}
      step={1}
      minimumTrackTintColor={colors.primary}
      maximumTrackTintColor={colors.divider}
      thumbTintColor={colors.primary}
      onSlidingStart={startDrag}
      onValueChange={changeValue}
      onSlidingComplete={finishDrag}
      style={styles.slider}
    />
  );
}

const styles = StyleSheet.create({
  slider: { height: SIZES.touchTarget },
});
