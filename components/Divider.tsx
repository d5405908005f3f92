import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useTheme } from '../context/ThemeContext';

export function Divider(): ReactNode {
  const { colors } = useTheme();
  return <View style={{ backgroundColor: colors.divider, height: 1 }} />;
}
