import { type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useShallow } from 'zustand/react/shallow';

import { Chip, ChipGroup } from '../../components/Chip';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/StackHeader';
import { useBackupRefreshControl } from '../../components/useBackupRefreshControl';
import { useAccountData } from '../../context/AccountContext';
import type { ModeFilter } from '../../domain/statistics/filters';
import { filterListsByMode } from '../../domain/statistics/summaryLists';
import { EmptyHistory } from '../history/EmptyHistory';

import { ModeFilterSheet } from './ModeFilterSheet';
import { StatisticsCards } from './StatisticsCards';

export function StatisticsScreen(): ReactNode {
  const { t } = useTranslation();
  const allLists = useAccountData(
    useShallow(({ summaries, bestCandidates, monthlyAggregates }) => ({
      summaries,
      bestCandidates,
      monthlyAggregates,
    })),
  );
  const refreshControl = useBackupRefreshControl();
  const [mode, setMode] = useState<ModeFilter>('all');
  const [isFilterOpen, setIsFilterOpen] = useState(false);
  const lists = useMemo(() => filterListsByMode(allLists, mode), [allLists, mode]);
  const isFiltered = mode !== 'all';

  const header = (
    <StackHeader title={t('common.statistics')}>
      {allLists.summaries.length > 0 && (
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
      {lists.summaries.length > 0 ? (
        <StatisticsCards lists={lists} mode={mode} />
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
