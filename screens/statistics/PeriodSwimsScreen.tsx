import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import { EmptyState } from '../../components/EmptyState';
import { Quantity } from '../../components/Quantity';
import { RowGroupItem } from '../../components/RowGroup';
import { LIST_CONTENT_STYLE, Screen } from '../../components/Screen';
import { StackHeader } from '../../components/StackHeader';
import { Text } from '../../components/Text';
import { WorkoutRow } from '../../components/WorkoutRow';
import { useAccountData } from '../../context/AccountContext';
import { useFormatters } from '../../context/FormatterContext';
import { SIZES } from '../../context/theme';
import { usePersonalBestIds } from '../../context/usePersonalBestIds';
import { filterByMode, filterByRange, type ModeFilter } from '../../domain/statistics/filters';
import { calculateTotals } from '../../domain/statistics/totals';
import type { WorkoutSummary } from '../../domain/workouts/summary';
import type { ScreenProps } from '../../navigation/routes';

import { formatRangeTitle } from './rangeLabels';
import { TotalsCard } from './TotalsCard';

/** The swims behind a bar or a calendar day. */
export function PeriodSwimsScreen({
  navigation,
  route: { params },
}: ScreenProps<'PeriodSwims'>): ReactNode {
  const { t } = useTranslation();
  const { dates } = useFormatters();
  const allSummaries = useAccountData((data) => data.summaries);
  const summaries = useMemo(
    () => filterByMode(filterByRange(allSummaries, params), params.mode),
    [allSummaries, params],
  );
  const personalBestIds = usePersonalBestIds();

  return (
    <Screen isScrollable={false} header={<StackHeader title={formatRangeTitle(params, dates)} />}>
      <FlatList
        data={summaries}
        ListHeaderComponent={
          summaries.length > 0 ? <ListTotals summaries={summaries} mode={params.mode} /> : null
        }
        renderItem={({ item, index }) => (
          <RowGroupItem isFirst={index === 0} isLast={index === summaries.length - 1}>
            <WorkoutRow summary={item} hasPersonalBest={personalBestIds.has(item.id)} />
          </RowGroupItem>
        )}
        ListEmptyComponent={
          <EmptyState
            icon="calendar"
            title={t('statistics.noSwims')}
            message={t('statistics.swimsDeleted')}
            action={{ label: t('common.done'), onPress: navigation.goBack }}
          />
        }
        contentContainerStyle={LIST_CONTENT_STYLE}
      />
    </Screen>
  );
}

function ListTotals({
  summaries,
  mode,
}: {
  summaries: WorkoutSummary[];
  mode: ModeFilter;
}): ReactNode {
  const { t } = useTranslation();
  const { quantities } = useFormatters();
  const totals = calculateTotals(summaries);

  return (
    <View style={styles.totals}>
      <View>
        {mode !== 'all' && (
          <Text variant="caption" color="textSecondary">
            {t(`statistics.only.${mode}`)}
          </Text>
        )}
        <Quantity variant="display" value={quantities.formatTotalDistanceParts(totals.distanceM)} />
      </View>
      <TotalsCard totals={totals} metric="durationS" />
    </View>
  );
}

const styles = StyleSheet.create({
  totals: { gap: SIZES.gap, marginBottom: SIZES.gap },
});
