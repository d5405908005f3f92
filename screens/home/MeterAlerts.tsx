import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { SIZES } from '../../context/theme';
import { useTheme } from '../../context/ThemeContext';
import { useConnection } from '../../context/useMeterStores';
import type { Meter } from '../../domain/entities';
import { isBatteryLow, isFlashLow } from '../../domain/meter/device';
import { useHasUnsentConfig } from '../meter/transfer/useTransferStatus';

const ALERT_HEIGHT = 36;
const HIT_SLOP = (SIZES.touchTarget - ALERT_HEIGHT) / 2;

/** One row for each condition of the active meter that needs an action. */
export function MeterAlerts({ meter }: { meter: Meter }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const newWorkoutCount = useConnection((state) => state.newWorkoutCount);
  const unreadableCount = useConnection((state) => state.unreadableWorkoutCount);
  const hasUnsentConfig = useHasUnsentConfig(meter.serial);

  return (
    <>
      {newWorkoutCount > 0 && (
        <MeterAlert
          tone="accent"
          icon="arrow-down-circle"
          label={t('meter.newSwims', { count: newWorkoutCount })}
        />
      )}
      {unreadableCount > 0 && (
        <MeterAlert
          icon="alert-circle"
          label={t('sync.unreadable.title', { count: unreadableCount })}
        />
      )}
      {isBatteryLow(meter) && <MeterAlert icon="battery-dead" label={t('meter.lowBattery')} />}
      {isFlashLow(meter) && (
        <MeterAlert
          icon="hardware-chip-outline"
          label={t('meter.lowFlash')}
          onPress={() => navigation.navigate('DeviceInfo')}
        />
      )}
      {hasUnsentConfig && (
        <MeterAlert
          icon="options-outline"
          label={t('meter.unsentConfig')}
          onPress={() => navigation.navigate('Configuration')}
        />
      )}
    </>
  );
}

interface MeterAlertProps {
  tone?: 'accent' | 'warning';
  icon: IconName;
  label: string;
  onPress?: () => void;
}

function MeterAlert({ tone = 'warning', icon, label, onPress }: MeterAlertProps): ReactNode {
  const { colors } = useTheme();
  const row = (
    <View aria-live="polite" style={[styles.alert, { backgroundColor: colors[`${tone}Surface`] }]}>
      <Icon name={icon} size={18} color={tone} />
      <Text variant="captionStrong" style={styles.label}>
        {label}
      </Text>
      {onPress && <Icon name="chevron-forward" size={16} color={tone} />}
    </View>
  );

  if (!onPress) return row;
  return (
    <Touchable hitSlop={HIT_SLOP} onPress={onPress}>
      {row}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  alert: {
    alignItems: 'center',
    borderRadius: SIZES.controlRadius,
    flexDirection: 'row',
    gap: 8,
    minHeight: ALERT_HEIGHT,
    paddingHorizontal: SIZES.gap,
    paddingVertical: 8,
  },
  label: { flex: 1 },
});
