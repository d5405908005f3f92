import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '../../components/Screen';
import { TabHeader } from '../../components/TabHeader';
import { useBackupRefreshControl } from '../../components/useBackupRefreshControl';
import { useAccountData, useSettings } from '../../context/AccountContext';
import { useActiveMeter } from '../../context/useMeterStores';
import { ExpiredLinkBanners } from '../exports/ExpiredLinkBanners';

import { GettingStartedCard } from './GettingStartedCard';
import { LastSwimCard } from './LastSwimCard';
import { MeterCard } from './MeterCard';
import { PairingPrompt } from './PairingPrompt';
import { RestoreCard } from './RestoreCard';
import { useBackupFailureToast } from './useBackupFailureToast';
import { WeekCard } from './WeekCard';

export function HomeScreen(): ReactNode {
  const { t } = useTranslation();
  const refreshControl = useBackupRefreshControl();
  const { homeChart, weeklyGoalM } = useSettings();
  const lastSummary = useAccountData(({ summaries }) => summaries[0]);
  const isRestored = useAccountData(({ pullState }) => pullState.isRestored);
  const meter = useActiveMeter();
  useBackupFailureToast();

  const hasWeekCard = lastSummary !== undefined || homeChart || weeklyGoalM !== null;

  return (
    <Screen
      header={<TabHeader icon="logo" title={t('common.appName')} />}
      refreshControl={refreshControl}
    >
      {!isRestored && <RestoreCard />}
      {meter && <MeterCard meter={meter} />}
      <ExpiredLinkBanners />
      {isRestored && (
        <>
          {!meter && <PairingPrompt isCompact={lastSummary !== undefined} />}
          {lastSummary ? (
            <LastSwimCard key={lastSummary.id} summary={lastSummary} />
          ) : (
            <GettingStartedCard />
          )}
          {hasWeekCard && <WeekCard />}
        </>
      )}
    </Screen>
  );
}
