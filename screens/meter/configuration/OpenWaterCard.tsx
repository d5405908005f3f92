import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../../../components/Card';
import { SectionHeader } from '../../../components/SectionHeader';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { Text } from '../../../components/Text';
import { DISTANCE_UNITS } from '../../../domain/entities';

import type { ConfigEditor } from './useConfigEditor';

export function OpenWaterCard({ config, changeConfig }: ConfigEditor): ReactNode {
  const { t } = useTranslation();

  return (
    <Card>
      <SectionHeader title={t('common.figures.distance')}>
        <SegmentedControl
          label={t('configuration.openWater.unit')}
          options={DISTANCE_UNITS.map((unit) => ({ value: unit, label: unit }))}
          value={config.poolUnit}
          onChange={(poolUnit) => changeConfig({ poolUnit })}
        />
      </SectionHeader>
      <Text variant="caption" color="textSecondary">
        {t('configuration.openWater.hint', { unit: config.poolUnit })}
      </Text>
    </Card>
  );
}
