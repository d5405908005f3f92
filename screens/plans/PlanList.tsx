import { useScrollToTop } from '@react-navigation/native';
import { type ReactElement, type ReactNode, useRef } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { RestorePlaceholder } from '../../components/RestorePlaceholder';
import { LIST_CONTENT_STYLE } from '../../components/Screen';
import { useBackupRefreshControl } from '../../components/useBackupRefreshControl';
import { useAccountData } from '../../context/AccountContext';
import { SIZES } from '../../context/theme';
import type { Plan } from '../../domain/plans';

interface PlanListProps<Item> {
  plans: Item[];
  renderRow: (plan: Item) => ReactElement;
  header?: ReactElement;
  /** Shown only once the backup is restored, because until then the account may have plans. */
  emptyState: ReactElement;
}

export function PlanList<Item extends Plan>({
  plans,
  renderRow,
  header,
  emptyState,
}: PlanListProps<Item>): ReactNode {
  const isRestored = useAccountData(({ pullState }) => pullState.isRestored);
  const refreshControl = useBackupRefreshControl();
  const listRef = useRef(null);
  useScrollToTop(listRef);

  return (
    <FlatList
      ref={listRef}
      data={plans}
      renderItem={({ item }) => renderRow(item)}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.header}
      ListEmptyComponent={isRestored ? emptyState : <RestorePlaceholder />}
      refreshControl={refreshControl}
      contentContainerStyle={styles.list}
    />
  );
}

const styles = StyleSheet.create({
  list: { ...LIST_CONTENT_STYLE, gap: SIZES.gap },
  header: { gap: SIZES.gap },
});
