import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Icon, type IconName } from '../../components/Icon';
import { MeterIllustration } from '../../components/MeterIllustration';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { SIZES } from '../../context/theme';
import { useTheme } from '../../context/ThemeContext';
import { useConnection } from '../../context/useMeterStores';
import type { Meter } from '../../domain/entities';
import { isBatteryLow } from '../../domain/meter/device';
import { ConnectionLabel } from '../meter/ConnectionLabel';

export function MeterCard({ meter }: { meter: Meter }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const newWorkoutCount = useConnection((state) => state.newWorkoutCount);
  const unreadableCount = useConnection((state) => state.unreadableWorkoutCount);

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
      {newWorkoutCount > 0 && (
        <MeterAlert
          tone="accent"
          icon="arrow-down-circle"
          label={t('meter.newSwims', { count: newWorkoutCount })}
        />
      )}
      {unreadableCount > 0 && (
        <MeterAlert
          tone="warning"
          icon="alert-circle"
          label={t('sync.unreadable.title', { count: unreadableCount })}
        />
      )}
      {isBatteryLow(meter) && (
        <MeterAlert tone="warning" icon="battery-dead" label={t('meter.lowBattery')} />
      )}
    </Card>
  );
}

interface MeterAlertProps {
  tone: 'accent' | 'warning';
  icon: IconName;
  label: string;
}

function MeterAlert({ tone, icon, label }: MeterAlertProps): ReactNode {
  const { colors } = useTheme();

  return (
    <View aria-live="polite" style={[styles.alert, { backgroundColor: colors[`${tone}Surface`] }]}>
      <Icon name={icon} size={18} color={tone} />
      <Text variant="captionStrong" style={styles.fill}>
        {label}
      </Text>
    </View>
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
  alert: {
    alignItems: 'center',
    borderRadius: SIZES.controlRadius,
    flexDirection: 'row',
    gap: 8,
    paddingHorizontal: SIZES.gap,
    paddingVertical: 9,
  },
});
