import type { ReactNode } from 'react';

import { TYPOGRAPHY } from '../../context/theme';
import { Text, type TextProps } from '../Text';

export const AXIS_TEXT_HEIGHT = TYPOGRAPHY.small.lineHeight;

/** An axis label. It keeps its size, because the chart's geometry depends on it. */
export function AxisText(props: TextProps): ReactNode {
  return (
    <Text
      variant="small"
      color="textSecondary"
      allowFontScaling={false}
      numberOfLines={1}
      {...props}
    />
  );
}
