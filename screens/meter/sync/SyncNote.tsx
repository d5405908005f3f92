import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { SIZES } from '../../../context/theme';

/** Says what happens to the listed swims if the sync does not complete. */
export function SyncNote({ isRunning }: { isRunning: boolean }): ReactNode {
  const { t } = useTranslation();

  return (
    <View style={styles.note}>
      <Icon name="shield-checkmark-outline" size={22} color="textSecondary" />
      <Text variant="caption" color="textSecondary" style={styles.text}>
        {isRunning ? t('sync.dropNote') : t('sync.remainderNote')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  note: { alignItems: 'center', flexDirection: 'row', gap: 10, marginTop: SIZES.gap, padding: 6 },
  text: { flex: 1 },
});
