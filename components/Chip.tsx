import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SIZES } from '../context/theme';
import { useTheme } from '../context/ThemeContext';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const TOUCH_PADDING = (SIZES.touchTarget - SIZES.chipHeight) / 2;

interface ChipProps {
  label: string;
  onPress: () => void;
  role?: 'radio' | 'checkbox' | 'button';
  isSelected?: boolean;
  isDisabled?: boolean;
  trailingIcon?: IconName;
}

export function Chip({
  label,
  onPress,
  role = 'radio',
  isSelected,
  isDisabled,
  trailingIcon,
}: ChipProps): ReactNode {
  const { colors } = useTheme();
  const contentColor = isSelected ? 'onPrimary' : 'textPrimary';
  const pillColors = isSelected
    ? { backgroundColor: colors.primary, borderColor: colors.primary }
    : { borderColor: colors.divider };

  return (
    <Touchable
      role={role}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={styles.touchTarget}
    >
      <View style={[styles.pill, pillColors]}>
        <Text variant="label" color={contentColor}>
          {label}
        </Text>
        {trailingIcon && <Icon name={trailingIcon} size={15} color={contentColor} />}
      </View>
    </Touchable>
  );
}

export function ChipGroup({ label, children }: PropsWithChildren<{ label: string }>): ReactNode {
  return (
    <View role="group" aria-label={label} style={styles.group}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  group: {
    columnGap: 7,
    flexDirection: 'row',
    flexShrink: 1,
    flexWrap: 'wrap',
    marginVertical: -TOUCH_PADDING,
  },
  touchTarget: { paddingVertical: TOUCH_PADDING },
  pill: {
    alignItems: 'center',
    borderRadius: SIZES.pillRadius,
    borderWidth: 1,
    flexDirection: 'row',
    gap: 6,
    justifyContent: 'center',
    minHeight: SIZES.chipHeight,
    minWidth: 48,
    paddingHorizontal: 12,
  },
});
