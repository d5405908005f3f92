import { Ionicons, type IoniconsIconName } from '@react-native-vector-icons/ionicons/static';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { ColorName } from '../context/theme';
import { useTheme } from '../context/ThemeContext';

export type IconName = IoniconsIconName;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
  /** Without a label the icon is decorative, and screen readers skip it. */
  label?: string;
}

export function Icon({ name, size = 20, color = 'textPrimary', label }: IconProps): ReactNode {
  const { colors } = useTheme();
  const glyph = <Ionicons aria-hidden name={name} size={size} color={colors[color]} />;

  if (label === undefined) return glyph;
  return (
    <View accessible role="img" aria-label={label}>
      {glyph}
    </View>
  );
}
