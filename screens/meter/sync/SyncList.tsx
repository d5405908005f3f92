import type { ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { RowGroupItem } from '../../../components/RowGroup';
import { LIST_CONTENT_STYLE } from '../../../components/Screen';
import { Skeleton } from '../../../components/Skeleton';
import { SIZES } from '../../../context/theme';
import { useSync } from '../../../context/useMeterStores';
import { ConnectionHelp } from '../ConnectionHelp';

import { BackupProblemBanner } from './BackupProblemBanner';
import { RecentSwims } from './RecentSwims';
import { SyncNote } from './SyncNote';
import { SyncProgress } from './SyncProgress';
import { SyncResult } from './SyncResult';
import { SyncRow } from './SyncRow';

const SKELETON_HEIGHTS = [68, 68];

/** The status of the sync, and of each workout in download order. */
export function SyncList(): ReactNode {
  const rows = useSync((state) => state.rows);
  const outcome = useSync((state) => state.outcome);
  const isRunning = outcome === null;

  return (
    <FlatList
      data={rows}
      keyExtractor={({ workoutId }) => workoutId}
      renderItem={({ item, index }) => (
        <RowGroupItem isFirst={index === 0} isLast={index === rows.length - 1}>
          <SyncRow row={item} />
        </RowGroupItem>
      )}
      ListHeaderComponent={
        <View style={styles.header}>
          {isRunning ? <SyncProgress /> : <SyncResult outcome={outcome} />}
          {outcome === 'unreachable' && <ConnectionHelp />}
          {!isRunning && <BackupProblemBanner />}
          {outcome === 'nothing_new' && <RecentSwims />}
        </View>
      }
      ListEmptyComponent={isRunning ? <Skeleton heights={SKELETON_HEIGHTS} /> : null}
      ListFooterComponent={rows.length > 0 ? <SyncNote outcome={outcome} /> : null}
      contentContainerStyle={LIST_CONTENT_STYLE}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: SIZES.gap, marginBottom: SIZES.gap },
});
