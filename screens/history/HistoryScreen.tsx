import { useScrollToTop } from '@react-navigation/native';
import { type ReactNode, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList } from 'react-native';

import { RowGroupItem } from '../../components/RowGroup';
import { LIST_CONTENT_STYLE, Screen } from '../../components/Screen';
import { useBackupRefreshControl } from '../../components/useBackupRefreshControl';
import { WorkoutRow } from '../../components/WorkoutRow';
import { useAccountData, useSettings } from '../../context/AccountContext';
import { usePersonalBestIds } from '../../context/usePersonalBestIds';
import { filterByMode, type ModeFilter } from '../../domain/statistics/filters';

import { EmptyHistory } from './EmptyHistory';
import { groupByWeek } from './groupByWeek';
import { HistoryHeader } from './HistoryHeader';
import { WeekHeader } from './WeekHeader';

/** The rows that stay mounted, in screen heights. */
const WINDOW_SIZE = 7;
/** Fills a tablet. A week counts as two cells plus its swims. */
const INITIAL_CELL_COUNT = 20;

export function HistoryScreen(): ReactNode {
  const { t } = useTranslation();
  const { firstWeekday } = useSettings();
  const summaries = useAccountData((data) => data.summaries);
  const refreshControl = useBackupRefreshControl();
  const [modeFilter, setModeFilter] = useState<ModeFilter>('all');
  const listRef = useRef(null);
  useScrollToTop(listRef);

  const weeks = useMemo(
    () => groupByWeek(filterByMode(summaries, modeFilter), firstWeekday),
    [firstWeekday, modeFilter, summaries],
  );
  const personalBestIds = usePersonalBestIds();

  return (
    <Screen
      isScrollable={false}
      header={
        <HistoryHeader
          hasWorkouts={summaries.length > 0}
          modeFilter={modeFilter}
          onChangeFilter={setModeFilter}
        />
      }
    >
      <SectionList
        key={modeFilter}
        ref={listRef}
        sections={weeks}
        renderSectionHeader={({ section }) => <WeekHeader week={section} />}
        renderItem={({ item, index, section }) => (
          <RowGroupItem isFirst={index === 0} isLast={index === section.data.length - 1}>
            <WorkoutRow
              sectionDay={section.startDay}
              summary={item}
              hasPersonalBest={personalBestIds.has(item.id)}
            />
          </RowGroupItem>
        )}
        ListEmptyComponent={
          <EmptyHistory
            modeFilter={modeFilter}
            message={t('history.empty.message')}
            onClearFilter={() => setModeFilter('all')}
          />
        }
        initialNumToRender={INITIAL_CELL_COUNT}
        refreshControl={refreshControl}
        stickySectionHeadersEnabled={false}
        windowSize={WINDOW_SIZE}
        contentContainerStyle={LIST_CONTENT_STYLE}
      />
    </Screen>
  );
}
