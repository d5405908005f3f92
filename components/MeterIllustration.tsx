import type { ReactNode } from 'react';
import Svg, { Path, Rect } from 'react-native-svg';

import { DARK_THEME } from '../context/theme';
import { useTheme } from '../context/ThemeContext';

/** The hardware's own colours, which are the same in both themes. */
const BODY_COLOR = '#26282C';
const RIM_COLOR = '#4A4D54';
const ASPECT_RATIO = 140 / 72;

export function MeterIllustration({ width }: { width: number }): ReactNode {
  const { colors } = useTheme();

  return (
    <Svg aria-hidden width={width} height={width / ASPECT_RATIO} viewBox="0 0 140 72">
      <Rect y={24.5} width={140} height={23} rx={11.5} fill={colors.inactive} opacity={0.5} />
      <Rect
        x={26}
        y={1}
        width={88}
        height={70}
        rx={29}
        fill={BODY_COLOR}
        stroke={RIM_COLOR}
        strokeWidth={2}
      />
      <Path
        d="M52.5 32v8M64.2 25v22M75.8 20v32M87.5 30v12"
        stroke={DARK_THEME.colors.accent}
        strokeWidth={5.5}
        strokeLinecap="round"
      />
    </Svg>
  );
}
