import { useNavigation, useScrollToTop } from '@react-navigation/native';
import { type ReactNode, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, SectionList, StyleSheet, View } from 'react-native';

import { Chip, ChipGroup } from '../../components/Chip';
import { IconButton } from '../../components/IconButton';
import { RowGroupItem } from '../../components/RowGroup';
import { CONTENT_COLUMN_STYLE, LIST_CONTENT_STYLE, Screen } from '../../components/Screen';
import { TabHeader } from '../../components/TabHeader';
import { useBackupRefreshControl } from '../../components/useBackupRefreshControl';
import { WorkoutRow } from '../../components/WorkoutRow';
import { useAccountData, useSettings } from '../../context/AccountContext';
import { filterByMode, MODE_FILTERS, type ModeFilter } from '../../domain/statistics/filters';
import { findPersonalBestWorkoutIds } from '../../domain/statistics/personalBests';

import { EmptyHistory } from './EmptyHistory';
import { groupByWeek } from './groupByWeek';
import { WeekHeader } from './WeekHeader';

/** The rows that stay mounted, in screen heights. */
const WINDOW_SIZE = 7;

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
  const personalBestIds = useMemo(() => findPersonalBestWorkoutIds(summaries), [summaries]);

  return (
    <Screen
      isScrollable={false}
      header={<TabHeader icon="time" title={t('common.tabs.History')} />}
    >
      {summaries.length > 0 && <FilterBar modeFilter={modeFilter} onChange={setModeFilter} />}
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
        initialNumToRender={20}
        refreshControl={refreshControl}
        stickySectionHeadersEnabled={false}
        windowSize={WINDOW_SIZE}
        contentContainerStyle={LIST_CONTENT_STYLE}
      />
    </Screen>
  );
}

interface FilterBarProps {
  modeFilter: ModeFilter;
  onChange: (modeFilter: ModeFilter) => void;
}

function FilterBar({ modeFilter, onChange }: FilterBarProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <View style={styles.filterBar}>
      <ScrollView
        horizontal
        alwaysBounceHorizontal={false}
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.chips}
      >
        <ChipGroup label={t('history.filter')}>
          {MODE_FILTERS.map((filter) => (
            <Chip
              key={filter}
              label={t(`common.modes.${filter}`)}
              isSelected={filter === modeFilter}
              onPress={() => onChange(filter)}
            />
          ))}
        </ChipGroup>
      </ScrollView>
      <IconButton
        isFilled
        icon="stats-chart"
        label={t('common.statistics')}
        onPress={() => navigation.navigate('Statistics')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  filterBar: {
    ...CONTENT_COLUMN_STYLE,
    alignItems: 'center',
    flexDirection: 'row',
    gap: 4,
    paddingVertical: 4,
  },
  // Room for the touch targets, which are taller than the chips.
  chips: { paddingVertical: 4 },
});
