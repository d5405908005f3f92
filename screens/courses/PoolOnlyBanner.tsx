import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';
import { MODE_ICONS } from '../../components/modeIcons';

export function PoolOnlyBanner(): ReactNode {
  const { t } = useTranslation();

  return (
    <Banner
      icon={MODE_ICONS.pool}
      title={t('courses.poolOnly.title')}
      message={t('courses.poolOnly.message')}
    />
  );
}
