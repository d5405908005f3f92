import type { PropsWithChildren, ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { DARK_THEME, SIZES } from '../context/theme';
import { OnSurfaceContext, ThemeContext, useTheme } from '../context/ThemeContext';

interface CardProps {
  /** A black card, whose content takes the dark palette. */
  isInverse?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Card({ isInverse, style, children }: PropsWithChildren<CardProps>): ReactNode {
  const theme = useTheme();
  const backgroundColor = isInverse ? theme.colors.surfaceInverse : theme.colors.surface;

  return (
    <View style={[styles.card, isInverse && styles.inverse, { backgroundColor }, style]}>
      <ThemeContext value={isInverse ? DARK_THEME : theme}>
        <OnSurfaceContext value>{children}</OnSurfaceContext>
      </ThemeContext>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: SIZES.cardRadius, gap: SIZES.gap, padding: SIZES.cardPadding },
  inverse: { borderRadius: SIZES.inverseCardRadius, padding: SIZES.gutter },
});
