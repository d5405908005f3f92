import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { Icon } from '../../../components/Icon';
import { MeterIllustration } from '../../../components/MeterIllustration';
import { Ripples } from '../../../components/Ripples';
import { Text } from '../../../components/Text';
import { useServices } from '../../../context/ServicesContext';
import type { Meter } from '../../../domain/entities';
import { MeterFacts } from '../MeterFacts';

const MIN_RIPPLES_SIZE = 96;
const MAX_RIPPLES_SIZE = 240;
const ILLUSTRATION_SCALE = 0.6;

export function PairedMeter({ meter }: { meter: Meter }): ReactNode {
  const { t } = useTranslation();
  const { haptics } = useServices();

  useEffect(() => {
    haptics.playSuccess();
    AccessibilityInfo.announceForAccessibility(t('meter.pairing.paired'));
  }, [haptics, t]);

  return (
    <>
      <FlexibleIllustration />
      <View style={styles.texts}>
        <Text role="heading" variant="headline" align="center">
          {meter.name}
        </Text>
        <View style={styles.status}>
          <Icon name="checkmark-circle" color="success" />
          <Text variant="label" color="success">
            {t('meter.pairing.paired')}
          </Text>
        </View>
      </View>
      <MeterFacts meter={meter} />
    </>
  );
}

/** Takes the height that is left over, so that the serial stays in view on a short phone. */
function FlexibleIllustration(): ReactNode {
  const [size, setSize] = useState(MAX_RIPPLES_SIZE);

  return (
    <View
      onLayout={({ nativeEvent }) => setSize(nativeEvent.layout.height)}
      style={styles.illustration}
    >
      <View style={StyleSheet.absoluteFill}>
        <Ripples size={size}>
          <MeterIllustration width={size * ILLUSTRATION_SCALE} />
        </Ripples>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  illustration: { flexGrow: 1, maxHeight: MAX_RIPPLES_SIZE, minHeight: MIN_RIPPLES_SIZE },
  texts: { alignItems: 'center', gap: 4, marginBottom: 8, marginTop: 2 },
  status: { alignItems: 'center', flexDirection: 'row', gap: 5 },
});
