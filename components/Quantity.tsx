import { Fragment, type ReactNode } from 'react';

import type { QuantityPart } from '../utils/QuantityFormatter';

import { Text } from './Text';

const UNIT_VARIANTS = { display: 'value', tabTitle: 'section', value: 'captionStrong' } as const;

export interface QuantityProps {
  value: string | QuantityPart[];
  variant?: keyof typeof UNIT_VARIANTS;
}

/** A heavy figure with its unit small and secondary. It shrinks to stay on one line. */
export function Quantity({ value, variant = 'value' }: QuantityProps): ReactNode {
  return (
    <Text variant={variant} numberOfLines={1} adjustsFontSizeToFit>
      {typeof value === 'string'
        ? value
        : value.map((part, index) => (
            <Fragment key={part.unit}>
              {index > 0 && ' '}
              {part.value}
              {/* The unit inherits the figure's line height and scale, or it would resize the line. */}
              <Text
                variant={UNIT_VARIANTS[variant]}
                color="textSecondary"
                maxFontSizeMultiplier={undefined}
                style={{ lineHeight: undefined }}
              >
                {` ${part.unit}`}
              </Text>
            </Fragment>
          ))}
    </Text>
  );
}
