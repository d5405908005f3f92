import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '../../../components/IconButton';
import { MeterIllustration } from '../../../components/MeterIllustration';
import { Screen } from '../../../components/Screen';
import { StackHeader } from '../../../components/StackHeader';
import { Text } from '../../../components/Text';
import { useFormatters } from '../../../context/FormatterContext';
import { useActiveMeter } from '../../../context/useMeterStores';
import type { Meter } from '../../../domain/entities';
import { ConnectionLabel } from '../ConnectionLabel';
import { FailureSheet } from '../failure/FailureSheet';
import { NoMeterScreen } from '../failure/NoMeterScreen';
import { FactRow, MeterFacts } from '../MeterFacts';

import { ClearFlashDialogs } from './ClearFlashDialogs';
import { ConnectionBanner } from './ConnectionBanner';
import { ForgetMeterButton } from './ForgetMeterButton';
import { MeterActions } from './MeterActions';
import { MeterGauges } from './MeterGauges';
import { OtherMeters } from './OtherMeters';
import { useMeterRefresh } from './useMeterRefresh';

export function DeviceInfoScreen(): ReactNode {
  const { t } = useTranslation();
  const meter = useActiveMeter();

  if (!meter) return <NoMeterScreen title={t('meter.device.title')} />;
  return <DeviceInfo key={meter.serial} meter={meter} />;
}

function DeviceInfo({ meter }: { meter: Meter }): ReactNode {
  const { t } = useTranslation();
  const { dates } = useFormatters();
  const { isRefreshing, failure, refreshMeter, dismissFailure } = useMeterRefresh();
  const { lastSyncAt } = meter;

  return (
    <Screen
      header={
        <StackHeader title={t('meter.device.title')}>
          <IconButton
            icon="refresh"
            label={t('meter.device.refresh')}
            isDisabled={isRefreshing}
            onPress={refreshMeter}
          />
        </StackHeader>
      }
    >
      <MeterIdentity name={meter.name} />
      <ConnectionBanner onConnect={refreshMeter} />
      <MeterGauges meter={meter} />
      <MeterFacts meter={meter}>
        <FactRow
          label={t('meter.facts.lastSync')}
          value={lastSyncAt ? dates.formatTimestamp(lastSyncAt) : t('meter.facts.neverSynced')}
        />
      </MeterFacts>
      <MeterActions serial={meter.serial} />
      <OtherMeters activeSerial={meter.serial} />
      <ForgetMeterButton meter={meter} />
      <ClearFlashDialogs meterName={meter.name} />
      {failure && (
        <FailureSheet failure={failure} onRetry={refreshMeter} onClose={dismissFailure} />
      )}
    </Screen>
  );
}

function MeterIdentity({ name }: { name: string }): ReactNode {
  return (
    <View style={styles.identity}>
      <MeterIllustration width={136} />
      <Text role="heading" variant="headline" align="center" style={styles.name}>
        {name}
      </Text>
      <ConnectionLabel variant="body" />
    </View>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center', paddingBottom: 4, paddingTop: 14 },
  name: { marginTop: 16 },
});
