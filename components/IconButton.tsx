import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { type ColorName, SIZES } from '../context/theme';
import { useControlColor } from '../context/ThemeContext';

import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  onPress: () => void;
  color?: ColorName;
  isFilled?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon,
  label,
  onPress,
  color,
  isFilled,
  isDisabled,
  style,
}: IconButtonProps): ReactNode {
  const backgroundColor = useControlColor();

  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, isFilled && { backgroundColor }, style]}
    >
      <Icon name={icon} size={isFilled ? 20 : 24} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    borderRadius: SIZES.pillRadius,
    height: SIZES.touchTarget,
    justifyContent: 'center',
    width: SIZES.touchTarget,
  },
});
