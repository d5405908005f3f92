import { type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip, ChipGroup } from '../../components/Chip';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/StackHeader';
import { useBackupRefreshControl } from '../../components/useBackupRefreshControl';
import { useAccountData } from '../../context/AccountContext';
import { filterByMode, type ModeFilter } from '../../domain/statistics/filters';
import { EmptyHistory } from '../history/EmptyHistory';

import { ModeFilterSheet } from './ModeFilterSheet';
import { StatisticsCards } from './StatisticsCards';

export function StatisticsScreen(): ReactNode {
  const { t } = useTranslation();
  const allSummaries = useAccountData((data) => data.summaries);
  const refreshControl = useBackupRefreshControl();
  const [mode, setMode] = useState<ModeFilter>('all');
  const [isFilterOpen, setIsFilterOpen] = useState(false);
  const summaries = useMemo(() => filterByMode(allSummaries, mode), [allSummaries, mode]);
  const isFiltered = mode !== 'all';

  const header = (
    <StackHeader title={t('common.statistics')}>
      {allSummaries.length > 0 && (
        <IconButton
          icon={isFiltered ? 'funnel' : 'funnel-outline'}
          color={isFiltered ? 'accent' : 'textPrimary'}
          label={t('history.filter')}
          onPress={() => setIsFilterOpen(true)}
        />
      )}
    </StackHeader>
  );

  return (
    <Screen header={header} refreshControl={refreshControl}>
      {isFiltered && (
        <ChipGroup label={t('statistics.activeFilter')}>
          <Chip
            role="button"
            label={t(`statistics.only.${mode}`)}
            trailingIcon="close"
            onPress={() => setMode('all')}
          />
        </ChipGroup>
      )}
      {summaries.length > 0 ? (
        <StatisticsCards summaries={summaries} mode={mode} />
      ) : (
        <EmptyHistory
          message={t('statistics.empty')}
          modeFilter={mode}
          onClearFilter={() => setMode('all')}
        />
      )}
      {isFilterOpen && (
        <ModeFilterSheet mode={mode} onChange={setMode} onClose={() => setIsFilterOpen(false)} />
      )}
    </Screen>
  );
}
