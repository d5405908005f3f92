import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { RowGroup } from '../../../components/RowGroup';
import { Text } from '../../../components/Text';
import { useAccount } from '../../../context/AccountContext';
import { ConnectionHelp } from '../ConnectionHelp';
import { FailureSheet } from '../failure/FailureSheet';

import { ScannedMeterRow } from './ScannedMeterRow';
import { ScanPulse } from './ScanPulse';

type ScanStage = 'searching' | 'choosing' | 'not_found' | 'pairing';

export function ScanResults(): ReactNode {
  const { t } = useTranslation();
  const { scanStore, pairingStore } = useAccount().meter;
  const { meters, hasTimedOut } = useStore(scanStore);
  const { status, pairMeter, resetPairing } = useStore(pairingStore);

  function getStage(): ScanStage {
    if (status.kind === 'pairing') return 'pairing';
    if (meters.length > 0) return 'choosing';
    return hasTimedOut ? 'not_found' : 'searching';
  }

  const stage = getStage();
  return (
    <>
      <ScanPulse size={stage === 'not_found' ? 176 : 240} />
      <View aria-live="polite" style={styles.texts}>
        <Text role="heading" variant="value" align="center">
          {t(`meter.pairing.stages.${stage}.title`)}
        </Text>
        <Text color="textSecondary" align="center">
          {t(`meter.pairing.stages.${stage}.hint`)}
        </Text>
      </View>
      {stage === 'not_found' && <ConnectionHelp />}
      {meters.length > 0 && (
        <RowGroup>
          {meters.map((meter) => (
            <ScannedMeterRow
              key={meter.deviceId}
              meter={meter}
              pairingDeviceId={status.kind === 'pairing' ? status.deviceId : null}
              onPress={() => pairMeter(meter)}
            />
          ))}
        </RowGroup>
      )}
      {status.kind === 'failed' && (
        <FailureSheet
          failure={status.failure}
          onRetry={() => pairMeter(status.target)}
          onClose={resetPairing}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  texts: { gap: 2, marginBottom: 8, marginTop: 4 },
});
