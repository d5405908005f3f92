import type { ReactNode } from 'react';

import { TYPOGRAPHY } from '../../context/theme';
import { Text, type TextProps } from '../Text';

export const AXIS_TEXT_HEIGHT = TYPOGRAPHY.small.lineHeight;

/** Larger labels would overlap. A selected value is shown beside its chart at full size. */
const MAX_FONT_SCALE = 1.25;

export function AxisText(props: TextProps): ReactNode {
  return (
    <Text
      variant="small"
      color="textSecondary"
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      numberOfLines={1}
      {...props}
    />
  );
}
