import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Icon } from '../../../components/Icon';
import { MeterIllustration } from '../../../components/MeterIllustration';
import { TitleBlock } from '../../../components/TitleBlock';
import { Touchable } from '../../../components/Touchable';
import { SIZES } from '../../../context/theme';
import { useTheme } from '../../../context/ThemeContext';
import type { SignalStrength } from '../../../domain/meter/device';
import type { ScannedMeter } from '../../../stores/meter/scanStore';

const BAR_HEIGHTS = [5, 9, 13, 17];
const FILLED_BAR_COUNTS: Record<SignalStrength, number> = { strong: 4, fair: 2, weak: 1 };

interface ScannedMeterRowProps {
  meter: ScannedMeter;
  /** Null while no meter is being paired. */
  pairingDeviceId: string | null;
  onPress: () => void;
}

export function ScannedMeterRow({
  meter,
  pairingDeviceId,
  onPress,
}: ScannedMeterRowProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isPairing = meter.deviceId === pairingDeviceId;

  return (
    <Touchable
      aria-busy={isPairing}
      disabled={pairingDeviceId !== null}
      onPress={onPress}
      style={[styles.row, isPairing && styles.opaque]}
    >
      <MeterIllustration width={42} />
      <TitleBlock
        variant="rowTitle"
        title={meter.name}
        caption={
          isPairing ? t('meter.status.connecting') : t(`meter.pairing.signal.${meter.signal}`)
        }
      />
      {isPairing ? (
        <ActivityIndicator aria-hidden color={colors.textPrimary} />
      ) : (
        <>
          <SignalBars filledCount={FILLED_BAR_COUNTS[meter.signal]} />
          <Icon name="chevron-forward" size={18} color="textSecondary" />
        </>
      )}
    </Touchable>
  );
}

function SignalBars({ filledCount }: { filledCount: number }): ReactNode {
  const { colors } = useTheme();

  return (
    <View style={styles.bars}>
      {BAR_HEIGHTS.map((height, index) => {
        const backgroundColor = index < filledCount ? colors.primary : colors.divider;
        return <View key={height} style={[styles.bar, { backgroundColor, height }]} />;
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'center', flexDirection: 'row', gap: SIZES.gap, paddingVertical: 14 },
  opaque: { opacity: 1 },
  bars: { alignItems: 'flex-end', flexDirection: 'row', gap: 2 },
  bar: { borderRadius: 1.5, width: 4 },
});
