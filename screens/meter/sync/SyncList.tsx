import { type ReactNode, useMemo } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { RowGroupItem } from '../../../components/RowGroup';
import { LIST_CONTENT_STYLE } from '../../../components/Screen';
import { Skeleton } from '../../../components/Skeleton';
import { useAccountData } from '../../../context/AccountContext';
import { SIZES } from '../../../context/theme';
import { useSync } from '../../../context/useMeterStores';
import { findPersonalBestWorkoutIds } from '../../../domain/statistics/personalBests';
import { ConnectionHelp } from '../ConnectionHelp';

import { BackupProblemBanner } from './BackupProblemBanner';
import { RecentSwims } from './RecentSwims';
import { SyncNote } from './SyncNote';
import { SyncProgress } from './SyncProgress';
import { SyncResult } from './SyncResult';
import { SyncRow } from './SyncRow';
import { SyncTotals } from './SyncTotals';

const SKELETON_HEIGHTS = [68, 68];

export function SyncList(): ReactNode {
  const rows = useSync((state) => state.rows);
  const outcome = useSync((state) => state.outcome);
  const summaries = useAccountData((data) => data.summaries);
  const isRunning = outcome === null;
  const hasNote = rows.length > 0 && outcome !== 'synced';
  // A later workout of the same sync can take a best away, so trophies wait for the end.
  const personalBestIds = useMemo(
    () => (outcome === 'synced' ? findPersonalBestWorkoutIds(summaries) : null),
    [outcome, summaries],
  );

  return (
    <FlatList
      data={rows}
      keyExtractor={({ workoutId }) => workoutId}
      renderItem={({ item, index }) => (
        <RowGroupItem isFirst={index === 0} isLast={index === rows.length - 1}>
          <SyncRow row={item} hasPersonalBest={personalBestIds?.has(item.workoutId)} />
        </RowGroupItem>
      )}
      ListHeaderComponent={
        <View style={styles.header}>
          {isRunning ? <SyncProgress /> : <SyncResult outcome={outcome} />}
          {!isRunning && <BackupProblemBanner />}
          {outcome === 'synced' && <SyncTotals workoutIds={rows.map((row) => row.workoutId)} />}
          {outcome === 'nothing_new' && <RecentSwims />}
          {outcome === 'unreachable' && <ConnectionHelp />}
        </View>
      }
      ListEmptyComponent={isRunning ? <Skeleton heights={SKELETON_HEIGHTS} /> : null}
      ListFooterComponent={hasNote ? <SyncNote outcome={outcome} /> : null}
      contentContainerStyle={LIST_CONTENT_STYLE}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: SIZES.gap, marginBottom: SIZES.gap },
});
