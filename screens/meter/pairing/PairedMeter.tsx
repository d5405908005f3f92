import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { Icon } from '../../../components/Icon';
import { MeterIllustration } from '../../../components/MeterIllustration';
import { Ripples } from '../../../components/Ripples';
import { Text } from '../../../components/Text';
import { useServices } from '../../../context/ServicesContext';
import type { Meter } from '../../../domain/entities';
import { MeterFacts } from '../MeterFacts';

export function PairedMeter({ meter }: { meter: Meter }): ReactNode {
  const { t } = useTranslation();
  const { haptics } = useServices();

  useEffect(() => {
    haptics.playSuccess();
    AccessibilityInfo.announceForAccessibility(t('meter.pairing.paired'));
  }, [haptics, t]);

  return (
    <>
      <Ripples size={200}>
        <MeterIllustration width={120} />
      </Ripples>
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

const styles = StyleSheet.create({
  texts: { alignItems: 'center', gap: 4, marginBottom: 8, marginTop: 2 },
  status: { alignItems: 'center', flexDirection: 'row', gap: 5 },
});
