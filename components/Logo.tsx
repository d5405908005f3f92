import type { ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';

import { useTheme } from '../context/ThemeContext';

export function Logo({ size }: { size: number }): ReactNode {
  const { colors } = useTheme();

  return (
    <Svg
      aria-hidden
      width={size}
      height={size}
      viewBox="0 0 48 48"
      fill="none"
      strokeWidth={5}
      strokeLinecap="round"
    >
      <Path d="M4 39q5-5 10 0t10 0 10 0 10 0" stroke={colors.accent} />
      <Path d="M9 17v4M19 10v18M29 5v23M39 14v10" stroke={colors.textPrimary} />
    </Svg>
  );
}
