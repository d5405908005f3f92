import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { SIZES } from '../context/theme';
import { useControlColor, useTheme } from '../context/ThemeContext';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const TRACK_PADDING = (SIZES.touchTarget - SIZES.chipHeight) / 2;

interface SegmentedControlProps<Value> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly { value: Value; label: string; icon?: IconName; isDisabled?: boolean }[];
  value: Value;
  onChange: (value: Value) => void;
  style?: StyleProp<ViewStyle>;
}

export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  style,
}: SegmentedControlProps<Value>): ReactNode {
  const { colors } = useTheme();
  const backgroundColor = useControlColor();

  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, { backgroundColor }, style]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        const contentColor = isSelected ? 'onPrimary' : 'textPrimary';
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            disabled={option.isDisabled}
            onPress={() => !isSelected && onChange(option.value)}
            style={styles.touchTarget}
          >
            <View style={[styles.segment, isSelected && { backgroundColor: colors.primary }]}>
              {option.icon && <Icon name={option.icon} size={16} color={contentColor} />}
              <Text
                variant="label"
                color={contentColor}
                numberOfLines={1}
                adjustsFontSizeToFit
                style={styles.label}
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { borderRadius: SIZES.pillRadius, flexDirection: 'row', paddingHorizontal: TRACK_PADDING },
  touchTarget: { flexGrow: 1, flexShrink: 1, minWidth: 50, paddingVertical: TRACK_PADDING },
  segment: {
    alignItems: 'center',
    borderRadius: SIZES.pillRadius,
    flexDirection: 'row',
    gap: 6,
    justifyContent: 'center',
    minHeight: SIZES.chipHeight,
    overflow: 'hidden',
    paddingHorizontal: 10,
  },
  label: { flexShrink: 1 },
});
