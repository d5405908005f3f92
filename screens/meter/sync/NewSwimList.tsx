import type { ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { RowGroupItem } from '../../../components/RowGroup';
import { LIST_CONTENT_STYLE } from '../../../components/Screen';
import { WorkoutRow } from '../../../components/WorkoutRow';
import { useAccountData } from '../../../context/AccountContext';
import { SIZES } from '../../../context/theme';
import { useSync } from '../../../context/useMeterStores';
import { usePersonalBestIds } from '../../../context/usePersonalBestIds';

import { BackupProblemBanner } from './BackupProblemBanner';
import { SyncResult } from './SyncResult';
import { SyncTotals } from './SyncTotals';

/** The result of a complete sync: its workouts as History lists them, newest first. */
export function NewSwimList(): ReactNode {
  const rows = useSync((state) => state.rows);
  const allSummaries = useAccountData((data) => data.summaries);
  const personalBestIds = usePersonalBestIds();
  const workoutIds = new Set(rows.map(({ workoutId }) => workoutId));
  const summaries = allSummaries.filter(({ id }) => workoutIds.has(id));

  return (
    <FlatList
      data={summaries}
      renderItem={({ item, index }) => (
        <RowGroupItem isFirst={index === 0} isLast={index === summaries.length - 1}>
          <WorkoutRow summary={item} hasPersonalBest={personalBestIds.has(item.id)} />
        </RowGroupItem>
      )}
      ListHeaderComponent={
        <View style={styles.header}>
          <SyncResult outcome="synced" />
          <BackupProblemBanner />
          {summaries.length > 0 && <SyncTotals summaries={summaries} />}
        </View>
      }
      contentContainerStyle={LIST_CONTENT_STYLE}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: SIZES.gap, marginBottom: SIZES.gap },
});
