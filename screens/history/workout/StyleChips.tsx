import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../../../components/Card';
import { Chip, ChipGroup } from '../../../components/Chip';
import { type Style, STYLES } from '../../../domain/entities';

interface StyleChipsProps {
  value: Style;
  onChange: (style: Style) => void;
}

export function StyleChips({ value, onChange }: StyleChipsProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Card>
      <ChipGroup label={t('common.figures.style')}>
        {STYLES.map((style) => (
          <Chip
            key={style}
            label={t(`common.styles.${style}`)}
            isSelected={style === value}
            onPress={() => onChange(style)}
          />
        ))}
      </ChipGroup>
    </Card>
  );
}
