import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { RowGroup } from '../../components/RowGroup';
import { SectionHeader } from '../../components/SectionHeader';
import { WorkoutRow } from '../../components/WorkoutRow';
import { useAccountData } from '../../context/AccountContext';
import { SIZES } from '../../context/theme';
import { filterByMode, type ModeFilter } from '../../domain/statistics/filters';
import { findLongestSwims } from '../../domain/statistics/personalBests';

export function LongestSwimCard({ mode }: { mode: ModeFilter }): ReactNode {
  const { t } = useTranslation();
  const candidates = useAccountData((data) => data.bestCandidates);
  const longestSwims = useMemo(
    () => filterByMode(findLongestSwims(candidates), mode),
    [candidates, mode],
  );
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
