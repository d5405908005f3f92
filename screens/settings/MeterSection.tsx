import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../components/ListRow';
import { useActiveMeter } from '../../context/useMeterStores';

import { SettingsSection } from './SettingsSection';

export function MeterSection(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const meter = useActiveMeter();

  return (
    <SettingsSection title={t('settings.sections.meter')}>
      {meter && (
        <ListRow
          icon="hardware-chip-outline"
          title={t('meter.device.title')}
          value={meter.name}
          onPress={() => navigation.navigate('DeviceInfo')}
        />
      )}
      {meter && (
        <ListRow
          icon="options-outline"
          title={t('configuration.title')}
          onPress={() => navigation.navigate('Configuration')}
        />
      )}
      <ListRow
        icon="bluetooth"
        title={meter ? t('settings.meter.pairAnother') : t('settings.meter.pair')}
        onPress={() => navigation.navigate('PairMeter')}
      />
    </SettingsSection>
  );
}
