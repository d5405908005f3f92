import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../../../components/Card';
import { EmptyState } from '../../../components/EmptyState';

export function NoTrackCard(): ReactNode {
  const { t } = useTranslation();

  return (
    <Card>
      <EmptyState
        icon="navigate"
        title={t('openWater.noTrack.title')}
        message={t('openWater.noTrack.message')}
      />
    </Card>
  );
}
