import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconTile } from '../../../components/IconTile';
import { ListRow } from '../../../components/ListRow';
import { RowGroup } from '../../../components/RowGroup';
import type { DistanceUnit } from '../../../domain/entities';

/** `poolUnit` is read-only here: changing it would also turn a 25 yd pool into a 25 m pool. */
export function OpenWaterCard({ poolUnit }: { poolUnit: DistanceUnit }): ReactNode {
  const { t } = useTranslation();

  return (
    <RowGroup>
      <ListRow
        leading={<IconTile icon="locate" />}
        title={t('configuration.openWater.title')}
        subtitle={t('configuration.openWater.hint', { unit: poolUnit })}
      />
    </RowGroup>
  );
}
