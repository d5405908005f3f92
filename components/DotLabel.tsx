import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { type ColorName, SIZES, type TextVariant } from '../context/theme';
import { useTheme } from '../context/ThemeContext';

import { Text } from './Text';

interface DotLabelProps {
  /** A status colour or a swim style. */
  dotColor: ColorName;
  label: string;
  variant?: TextVariant;
  color?: ColorName;
}

export function DotLabel({
  dotColor,
  label,
  variant = 'caption',
  color = 'textSecondary',
}: DotLabelProps): ReactNode {
  const { colors } = useTheme();

  return (
    <View style={styles.row}>
      <View style={[styles.dot, { backgroundColor: colors[dotColor] }]} />
      <Text variant={variant} color={color} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'center', flexDirection: 'row', flexShrink: 1, gap: 5 },
  dot: { borderRadius: SIZES.pillRadius, height: 8, width: 8 },
  label: { flexShrink: 1 },
});
