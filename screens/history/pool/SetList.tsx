import { type ReactNode, useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList, StyleSheet, View } from 'react-native';

import { Chip } from '../../../components/Chip';
import { EmptyState } from '../../../components/EmptyState';
import { LIST_CONTENT_STYLE } from '../../../components/Screen';
import { SectionHeader } from '../../../components/SectionHeader';
import { Text } from '../../../components/Text';
import { useFormatters } from '../../../context/FormatterContext';
import { SIZES } from '../../../context/theme';
import type { DistanceUnit } from '../../../domain/entities';
import type { AnalyzedLap, PoolAnalysis } from '../../../domain/laps/poolAnalysis';
import { roundHalfUp } from '../../../domain/rounding';

import { LapRow } from './LapRow';
import { SetHeader } from './SetHeader';

/** The rows that stay mounted, in screen heights. */
const WINDOW_SIZE = 7;

interface SetListProps {
  /** Scrolls with the list. */
  header: ReactNode;
  analysis: PoolAnalysis;
  unit: DistanceUnit;
  selectedLap: AnalyzedLap | undefined;
  onPressLap: (lap: AnalyzedLap) => void;
}

export function SetList({
  header,
  analysis,
  unit,
  selectedLap,
  onPressLap,
}: SetListProps): ReactNode {
  const { t } = useTranslation();
  const { sets } = analysis;
  const [collapsedIndexes, setCollapsedIndexes] = useState<number[]>([]);
  const areAllCollapsed = collapsedIndexes.length === sets.length;
  const sections = useMemo(
    () =>
      sets.map((set) => ({ set, data: collapsedIndexes.includes(set.setIndex) ? [] : set.laps })),
    [collapsedIndexes, sets],
  );

  const toggleSet = useCallback((setIndex: number) => {
    setCollapsedIndexes((indexes) =>
      indexes.includes(setIndex)
        ? indexes.filter((index) => index !== setIndex)
        : [...indexes, setIndex],
    );
  }, []);
  const toggleAllSets = (): void => setCollapsedIndexes(areAllCollapsed ? [] : [...sets.keys()]);

  return (
    <SectionList
      sections={sections}
      keyExtractor={(lap) => String(lap.lapIndex)}
      ListHeaderComponent={
        <View style={styles.header}>
          {header}
          {sets.length > 0 && (
            <ListTitle
              analysis={analysis}
              areAllCollapsed={areAllCollapsed}
              onToggle={toggleAllSets}
            />
          )}
        </View>
      }
      renderSectionHeader={({ section }) => (
        <SetHeader
          set={section.set}
          unit={unit}
          isExpanded={section.data.length > 0}
          onToggle={toggleSet}
        />
      )}
      renderItem={({ item, section }) => (
        <LapRow
          lap={item}
          unit={unit}
          isLast={item === section.data.at(-1)}
          isSelected={item === selectedLap}
          onPress={onPressLap}
        />
      )}
      ListEmptyComponent={
        <EmptyState
          icon="water-outline"
          title={t('workout.noLaps.title')}
          message={t('workout.noLaps.message')}
        />
      }
      keyboardShouldPersistTaps="handled"
      stickySectionHeadersEnabled={false}
      windowSize={WINDOW_SIZE}
      contentContainerStyle={LIST_CONTENT_STYLE}
    />
  );
}

interface ListTitleProps {
  analysis: PoolAnalysis;
  areAllCollapsed: boolean;
  onToggle: () => void;
}

function ListTitle({ analysis, areAllCollapsed, onToggle }: ListTitleProps): ReactNode {
  const { t } = useTranslation();
  const { quantities } = useFormatters();
  const { sets, initialRestDurationS } = analysis;

  return (
    <View style={styles.title}>
      <SectionHeader title={t('workout.sets.count', { count: sets.length })}>
        <Chip
          role="button"
          label={areAllCollapsed ? t('workout.sets.showLaps') : t('workout.sets.hideLaps')}
          onPress={onToggle}
        />
      </SectionHeader>
      {roundHalfUp(initialRestDurationS) > 0 && (
        <Text variant="caption" color="textSecondary">
          {t('workout.sets.restBefore', { rest: quantities.formatClockTime(initialRestDurationS) })}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: SIZES.gap },
  title: { marginBottom: -6, paddingLeft: 2 },
});
