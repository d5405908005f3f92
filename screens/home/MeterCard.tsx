import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { MeterIllustration } from '../../components/MeterIllustration';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { SIZES } from '../../context/theme';
import type { Meter } from '../../domain/entities';
import { ConnectionLabel } from '../meter/ConnectionLabel';

import { MeterAlerts } from './MeterAlerts';

export function MeterCard({ meter }: { meter: Meter }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <Touchable onPress={() => navigation.navigate('DeviceInfo')} style={styles.identity}>
          <MeterIllustration width={44} />
          <View style={styles.fill}>
            <Text variant="label" numberOfLines={1}>
              {meter.name}
            </Text>
            <ConnectionLabel batteryPct={meter.battery} />
          </View>
        </Touchable>
        <Button
          isCompact
          icon="sync"
          label={t('sync.action')}
          onPress={() => navigation.navigate('Sync')}
          style={styles.button}
        />
      </View>
      <MeterAlerts meter={meter} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 8, paddingHorizontal: SIZES.gap, paddingVertical: 11 },
  row: { alignItems: 'center', flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  // The button keeps its own width beside this, and fills its line once it has wrapped.
  identity: {
    alignItems: 'center',
    flexBasis: 200,
    flexDirection: 'row',
    flexGrow: 100,
    gap: 10,
    minHeight: SIZES.touchTarget,
  },
  button: { flexGrow: 1 },
  fill: { flex: 1 },
});
