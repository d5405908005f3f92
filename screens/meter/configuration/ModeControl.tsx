import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MODE_ICONS } from '../../../components/modeIcons';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { Text } from '../../../components/Text';
import type { Meter, Mode } from '../../../domain/entities';
import { supportsOpenWater } from '../../../domain/meter/device';

interface ModeControlProps {
  meter: Meter;
  mode: Mode;
  onChange: (mode: Mode) => void;
}

export function ModeControl({ meter, mode, onChange }: ModeControlProps): ReactNode {
  const { t } = useTranslation();
  const isPoolOnly = !supportsOpenWater(meter);

  return (
    <View style={styles.container}>
      <SegmentedControl
        label={t('configuration.mode')}
        options={[
          { value: 'pool', label: t('common.modes.pool'), icon: MODE_ICONS.pool },
          {
            value: 'open_water',
            label: t('common.modes.open_water'),
            icon: isPoolOnly ? 'lock-closed' : MODE_ICONS.open_water,
            isDisabled: isPoolOnly,
          },
        ]}
        value={mode}
        onChange={onChange}
      />
      {isPoolOnly && (
        <Text variant="caption" color="textSecondary" align="center">
          {t('configuration.poolOnly')}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: 8 },
});
