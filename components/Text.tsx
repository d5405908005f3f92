import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps, StyleSheet } from 'react-native';

import {
  type ColorName,
  FONT_FAMILY,
  MAX_FONT_SCALE,
  type TextVariant,
  TYPOGRAPHY,
} from '../context/theme';
import { useTheme } from '../context/ThemeContext';

const LARGE_FONT_SIZE = 20;

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'center' | 'right';
  /** Gives all digits one width, for columns and for figures that change in place. */
  isTabular?: boolean;
}

export function Text({
  variant = 'body',
  color = 'textPrimary',
  align,
  isTabular,
  style,
  ...textProps
}: TextProps): ReactNode {
  const { colors } = useTheme();
  const typography = TYPOGRAPHY[variant];

  return (
    <NativeText
      maxFontSizeMultiplier={
        typography.fontSize >= LARGE_FONT_SIZE ? MAX_FONT_SCALE.large : MAX_FONT_SCALE.small
      }
      style={[
        styles.text,
        typography,
        { color: colors[color], textAlign: align },
        isTabular && styles.tabular,
        style,
      ]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  text: { fontFamily: FONT_FAMILY, includeFontPadding: false },
  tabular: { fontVariant: ['tabular-nums'] },
});
