import type { ReactNode } from 'react';
import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { type ColorName, SIZES } from '../context/theme';
import { useTheme } from '../context/ThemeContext';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

type ButtonVariant = 'primary' | 'secondary' | 'plain' | 'destructive';

const VARIANT_COLORS: Record<
  ButtonVariant,
  { content: ColorName; fill?: ColorName; border?: ColorName }
> = {
  primary: { content: 'onPrimary', fill: 'primary' },
  secondary: { content: 'textPrimary', border: 'primary' },
  plain: { content: 'textPrimary' },
  destructive: { content: 'onPrimary', fill: 'error' },
};

/** A labelled command, for components that draw their own button. */
export interface Action {
  label: string;
  icon?: IconName;
  onPress: () => void;
}

interface ButtonProps extends Action {
  variant?: ButtonVariant;
  isCompact?: boolean;
  isDisabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  /** False keeps a press that has begun from being taken over by a parent's pan gesture. */
  isCancelable?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  icon,
  onPress,
  variant = 'primary',
  isCompact,
  isDisabled,
  isBusy,
  isCancelable,
  style,
}: ButtonProps): ReactNode {
  const { colors } = useTheme();
  const { content, fill, border } = VARIANT_COLORS[variant];
  const isSmall = isCompact || variant === 'plain';

  return (
    <Touchable
      aria-busy={isBusy}
      cancelable={isCancelable}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      style={[
        styles.button,
        isSmall && styles.small,
        isBusy && styles.busy,
        fill && { backgroundColor: colors[fill] },
        border && { borderColor: colors[border] },
        style,
      ]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[content]} />}
      {icon && !isBusy && <Icon name={icon} color={content} />}
      <Text
        variant={isSmall ? 'label' : 'rowTitle'}
        color={content}
        align="center"
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    borderColor: 'transparent',
    borderRadius: SIZES.pillRadius,
    borderWidth: 1,
    flexDirection: 'row',
    gap: 8,
    justifyContent: 'center',
    minHeight: SIZES.buttonHeight,
    paddingHorizontal: 20,
    paddingVertical: 4,
  },
  small: { minHeight: SIZES.touchTarget, paddingHorizontal: 15 },
  busy: { opacity: 0.8 },
  label: { flexShrink: 1 },
});
