import { type ReactNode, useCallback, useLayoutEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import { BackupProblemBanner } from './BackupProblemBanner';
import { RecentSwims } from './RecentSwims';
import { SyncActions } from './SyncActions';
import { SyncNote } from './SyncNote';
import { SyncProgress } from './SyncProgress';
import { SyncResult } from './SyncResult';
import { SyncRow } from './SyncRow';
import { RowGroupItem } from '../../../components/RowGroup';
import { LIST_CONTENT_STYLE, Screen } from '../../../components/Screen';
import { StackHeader } from '../../../components/StackHeader';
import { useAccount } from '../../../context/AccountContext';
import { useServices } from '../../../context/ServicesContext';
import { SIZES } from '../../../context/theme';
import { useSync } from '../../../context/useMeterStores';
import { ConnectionHelp } from '../ConnectionHelp';

/** Opening the screen starts a sync, or joins the running one. Leaving it stops nothing. */
export function SyncScreen(): ReactNode {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const { syncStore } = useAccount().meter;

  const startSync = useCallback(async () => {
    await syncStore.getState().startSync();
    if (syncStore.getState().outcome === 'synced') haptics.playSuccess();
  }, [haptics, syncStore]);

  // A layout effect, so that the previous sync's result is never painted.
  useLayoutEffect(() => {
    void startSync();
  }, [startSync]);

  return (
    <Screen
      isScrollable={false}
      header={<StackHeader title={t('sync.title')} />}
      footer={<SyncActions onStart={startSync} />}
    >
      <SyncList />
    </Screen>
  );
}

function SyncList(): ReactNode {
  const rows = useSync((state) => state.rows);
  const outcome = useSync((state) => state.outcome);
  const hasNote = rows.length > 0 && outcome !== 'synced';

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
          {outcome ? <SyncResult outcome={outcome} /> : <SyncProgress />}
          {outcome && <BackupProblemBanner />}
          {outcome === 'nothing_new' && <RecentSwims />}
          {outcome === 'unreachable' && <ConnectionHelp />}
        </View>
      }
      ListFooterComponent={hasNote ? <SyncNote isRunning={outcome === null} /> : null}
      contentContainerStyle={LIST_CONTENT_STYLE}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: SIZES.gap, marginBottom: SIZES.gap },
});
