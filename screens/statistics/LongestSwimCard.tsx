import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { RowGroup } from '../../components/RowGroup';
import { SectionHeader } from '../../components/SectionHeader';
import { WorkoutRow } from '../../components/WorkoutRow';
import { SIZES } from '../../context/theme';
import { findLongestSwims } from '../../domain/statistics/personalBests';
import type { WorkoutSummary } from '../../domain/workouts/summary';

export function LongestSwimCard({ summaries }: { summaries: WorkoutSummary[] }): ReactNode {
  const { t } = useTranslation();
  const longestSwims = useMemo(() => findLongestSwims(summaries), [summaries]);
  if (longestSwims.length === 0) return null;

  return (
    <RowGroup>
      <SectionHeader title={t('statistics.bests.longestSwim')} style={styles.header} />
      {longestSwims.map((summary) => (
        <WorkoutRow key={summary.id} summary={summary} hasPersonalBest />
      ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: SIZES.gap, paddingTop: SIZES.cardPadding },
});
