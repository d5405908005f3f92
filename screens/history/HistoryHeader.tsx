import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip, ChipGroup } from '../../components/Chip';
import { IconButton } from '../../components/IconButton';
import { CONTENT_COLUMN_STYLE } from '../../components/Screen';
import { TabHeader } from '../../components/TabHeader';
import { SIZES } from '../../context/theme';
import { MODE_FILTERS, type ModeFilter } from '../../domain/statistics/filters';

interface HistoryHeaderProps {
  hasWorkouts: boolean;
  modeFilter: ModeFilter;
  onChangeFilter: (modeFilter: ModeFilter) => void;
}

export function HistoryHeader({
  hasWorkouts,
  modeFilter,
  onChangeFilter,
}: HistoryHeaderProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const title = <TabHeader icon="time" title={t('common.tabs.History')} />;
  if (!hasWorkouts) return title;

  return (
    <View style={CONTENT_COLUMN_STYLE}>
      {title}
      <IconButton
        isFilled
        icon="stats-chart"
        label={t('common.statistics')}
        onPress={() => navigation.navigate('Statistics')}
        style={styles.statisticsButton}
      />
      <View style={styles.filters}>
        <ChipGroup label={t('history.filter')}>
          {MODE_FILTERS.map((filter) => (
            <Chip
              key={filter}
              label={t(`common.modes.${filter}`)}
              isSelected={filter === modeFilter}
              onPress={() => onChangeFilter(filter)}
            />
          ))}
        </ChipGroup>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  statisticsButton: {
    position: 'absolute',
    right: SIZES.gutter,
    top: (SIZES.headerHeight - SIZES.touchTarget) / 2,
  },
  // The chips may use the right gutter, which keeps Spanish on one line at 320 pt.
  filters: { marginRight: -SIZES.gutter, paddingVertical: 8 },
});
