import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { SIZES } from '../../../context/theme';
import type { SyncOutcome } from '../../../stores/meter/syncStore';

/** Says what happens to the listed swims if the sync does not complete. */
export function SyncNote({ outcome }: { outcome: SyncOutcome | null }): ReactNode {
  const { t } = useTranslation();

  function getNote(): string {
    if (outcome === null) return t('sync.dropNote');
    return outcome === 'unreadable' ? t('sync.unreadable.note') : t('sync.remainderNote');
  }

  return (
    <View style={styles.note}>
      <Icon name="shield-checkmark-outline" size={22} color="textSecondary" />
      <Text variant="caption" color="textSecondary" style={styles.text}>
        {getNote()}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  note: { alignItems: 'center', flexDirection: 'row', gap: 10, marginTop: SIZES.gap, padding: 6 },
  text: { flex: 1 },
});
