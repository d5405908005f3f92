import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../../components/Card';
import { Icon, type IconName } from '../../../components/Icon';
import { ProgressBar } from '../../../components/ProgressBar';
import { Quantity } from '../../../components/Quantity';
import { Text } from '../../../components/Text';
import { type ColorName, SIZES } from '../../../context/theme';
import type { Meter } from '../../../domain/entities';
import { isBatteryLow, isFlashLow } from '../../../domain/meter/device';

export function MeterGauges({ meter }: { meter: Meter }): ReactNode {
  const { t } = useTranslation();
  const hasLowBattery = isBatteryLow(meter);

  return (
    <View style={styles.gauges}>
      <Gauge
        icon={hasLowBattery ? 'battery-dead' : 'battery-half'}
        label={hasLowBattery ? t('meter.device.batteryLow') : t('meter.device.battery')}
        color={hasLowBattery ? 'error' : 'success'}
        percent={meter.battery}
      />
      <Gauge
        icon="hardware-chip-outline"
        label={t('meter.device.freeFlash')}
        color={isFlashLow(meter) ? 'error' : 'accent'}
        percent={meter.flashFreePct}
      />
    </View>
  );
}

interface GaugeProps {
  icon: IconName;
  label: string;
  color: ColorName;
  percent: number;
}

function Gauge({ icon, label, color, percent }: GaugeProps): ReactNode {
  return (
    <Card style={styles.gauge}>
      <View style={styles.header}>
        <Icon name={icon} size={18} color="textSecondary" />
        <Text variant="caption" color="textSecondary" style={styles.label}>
          {label}
        </Text>
      </View>
      <Quantity variant="tabTitle" value={[{ value: String(percent), unit: '%' }]} />
      <ProgressBar label={label} color={color} fraction={percent / 100} />
    </Card>
  );
}

const styles = StyleSheet.create({
  gauges: { flexDirection: 'row', gap: SIZES.gap },
  gauge: { flex: 1, gap: 4 },
  header: { alignItems: 'center', flexDirection: 'row', flexGrow: 1, gap: 6 },
  label: { flex: 1 },
});
