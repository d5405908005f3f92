import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useShallow } from 'zustand/react/shallow';

import { Banner } from '../../../components/Banner';
import { useAccountData } from '../../../context/AccountContext';
import { useFormatters } from '../../../context/FormatterContext';
import { selectConfiguredPool } from '../../../stores/programs';

import type { ProgramDraft } from './useProgramDraft';

/** Warns that the program and the configured pool have different units. */
export function PoolUnitBanner({ draft }: { draft: ProgramDraft }): ReactNode {
  const { t } = useTranslation();
  const { quantities } = useFormatters();
  const pool = useAccountData(useShallow(selectConfiguredPool));

  if (!pool || pool.poolUnit === draft.content.distanceUnit) return null;
  return (
    <Banner
      icon="alert-circle"
      title={t('programs.notices.unit.title', {
        pool: quantities.formatPoolLength(pool.poolLength, pool.poolUnit),
      })}
      message={t(`programs.notices.unit.message.${draft.content.distanceUnit}`)}
      action={{
        label: t(`programs.menu.useUnit.${pool.poolUnit}`),
        onPress: () => draft.setDistanceUnit(pool.poolUnit),
      }}
    />
  );
}
